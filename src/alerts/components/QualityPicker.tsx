import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeQuality, getQualityLevel, MAX_QUALITY } from '@/forecast/quality';
import { Card } from '@/ui/Card';
import { Choice } from '@/ui/Choice';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useUnitFormat } from '@/units/useUnits';
import { useWakeModel } from '@/vessels/hooks/useWakeModel';

const MIN_BAR_HEIGHT = 14;
const BAR_HEIGHT_STEP = 3.4;

interface QualityPickerProps {
  value: number;
  onChange: (value: number) => void;
}

export function QualityPicker({ value, onChange }: QualityPickerProps): ReactElement {
  const theme = useTheme();
  const units = useUnitFormat();
  const wakeModel = useWakeModel();
  const level = getQualityLevel(value);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="heading" isTabular>
          {value}{' '}
          <Text variant="heading" color={level.color}>
            {level.label}
          </Text>
          {value < MAX_QUALITY ? ' or better' : ' only'}
        </Text>
        {wakeModel && (
          <Text color="labelSecondary">
            about {units.formatHeight((value / MAX_QUALITY) * wakeModel.maxQualityHeightM).text}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label="Minimum quality" style={styles.bars}>
        {range(1, MAX_QUALITY + 1).map((quality) => (
          <Choice
            key={quality}
            isSelected={quality === value}
            aria-label={describeQuality(quality)}
            style={styles.column}
            onPress={() => onChange(quality)}
          >
            <View
              style={[
                styles.bar,
                {
                  height: MIN_BAR_HEIGHT + (quality - 1) * BAR_HEIGHT_STEP,
                  backgroundColor: quality < value ? theme.separator : theme[getQualityLevel(quality).color],
                },
              ]}
            />
          </Choice>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingBottom: 0 },
  summary: {
    paddingHorizontal: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  bars: { flexDirection: 'row' },
  // Each target runs to the card's edge and touches its neighbors, since ten must share the width.
  column: { flex: 1, height: 68, paddingHorizontal: 2, paddingBottom: 16, justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
});
