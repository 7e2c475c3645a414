import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StorePlan } from '@/services/billing';
import { PLAN_DETAILS } from '@/subscription/plans';
import { Choice } from '@/ui/Choice';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useIsLargeText } from '@/ui/useIsLargeText';

export const PLAN_OPTION_HEIGHT = 68;

interface PlanOptionProps {
  plan: StorePlan;
  isSelected: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, isCurrent, onPress }: PlanOptionProps): ReactElement {
  const theme = useTheme();
  const isLargeText = useIsLargeText();
  const { name, description } = PLAN_DETAILS[plan.id];
  const subtitle = isCurrent ? 'Your current plan' : description;
  return (
    <Choice
      isSelected={isSelected}
      aria-label={`${name}, ${plan.localizedPrice} a month. ${subtitle}`}
      style={[
        styles.option,
        { backgroundColor: theme.surface, borderColor: isSelected ? theme.accent : theme.surface },
      ]}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'checkCircle' : 'circle'}
        size={24}
        color={isSelected ? 'accent' : 'labelTertiary'}
      />
      <View style={styles.lines}>
        <View style={!isLargeText && styles.titleLine}>
          <Text variant="row">{name}</Text>
          <Text variant="row" weight="bold">
            {plan.localizedPrice}
            <Text color="labelSecondary">/mo</Text>
          </Text>
        </View>
        <Text color={isCurrent ? 'accent' : 'labelSecondary'}>{subtitle}</Text>
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  lines: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
