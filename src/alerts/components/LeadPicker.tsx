import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEAD_MINUTES } from '@/alerts/alert-rule';
import { useServices } from '@/services/services';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/Toast';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useIsNarrow } from '@/ui/useIsNarrow';

interface LeadPickerProps {
  leadMins: number[];
  onChange: (leadMins: number[]) => void;
}

export function LeadPicker({ leadMins, onChange }: LeadPickerProps): ReactElement {
  const theme = useTheme();
  const { haptics } = useServices();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();

  function toggleLead(toggledMin: number): void {
    const nextLeadMins = LEAD_MINUTES.filter((leadMin) =>
      leadMin === toggledMin ? !leadMins.includes(leadMin) : leadMins.includes(leadMin),
    );
    if (nextLeadMins.length === 0) {
      showToast('Keep at least one time. Pick another first.');
      return;
    }
    haptics.playEffect('selection');
    onChange(nextLeadMins);
  }

  return (
    <View style={styles.chips}>
      {LEAD_MINUTES.map((leadMin) => {
        const isSelected = leadMins.includes(leadMin);
        return (
          <Touchable
            key={leadMin}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${leadMin} minutes before`}
            style={[
              styles.chip,
              (isNarrow || isLargeText) && styles.wideChip,
              { backgroundColor: isSelected ? theme.accent : theme.surfaceRaised },
            ]}
            onPress={() => toggleLead(leadMin)}
          >
            <Text weight="semibold" color={isSelected ? 'onAccent' : 'label'}>
              {leadMin} min
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideChip: { minWidth: '30%' },
});
