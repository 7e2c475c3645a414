import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const BENEFITS = [
  { icon: 'bell', label: 'A push before each good wake' },
  { icon: 'ship', label: 'On-water mode for the tow boat' },
] as const;

export function PlanBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} color="accent" />
          <Text variant="row" weight="regular" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
