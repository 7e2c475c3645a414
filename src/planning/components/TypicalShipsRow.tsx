import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ForecastHour } from '@/planning/week';
import { describeTypicalShips } from '@/planning/week-text';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';

export function TypicalShipsRow({ hours }: { hours: ForecastHour[] }): ReactElement {
  const theme = useTheme();
  const title = describeTypicalShips(hours);
  const goodDayCount = Math.round(
    10 * Math.max(...hours.map(({ typicalShips }) => typicalShips?.goodDayRatio ?? 0)),
  );
  const detail =
    goodDayCount === 0
      ? 'Rarely a good one'
      : `A good one ${hours.length === 1 ? 'at this hour' : 'at the peak'} on ${goodDayCount} of 10 days`;
  return (
    <View accessible style={styles.row}>
      <View style={[styles.badge, { backgroundColor: theme.surfaceRaised }]}>
        <Icon name="ship" color="labelSecondary" />
      </View>
      <View style={styles.text}>
        <Text variant="row">{title ?? 'No ship history yet'}</Text>
        <Text color="labelSecondary">{title ? detail : 'Ships show up in the live forecast'}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  badge: { width: 44, height: 44, borderRadius: RADII.tile, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});
