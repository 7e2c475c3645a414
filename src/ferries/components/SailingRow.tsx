import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { countClockMinutes, formatDuration, MINUTE_MS } from '@/time/durations';
import { formatClockTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

interface SailingRowProps {
  sailing: Schemas['Sailing'];
  nowMs: number;
  /** Shows the arrival in place of the departure. */
  isUnderWay?: boolean;
}

function formatTimeUntilDeparture(departureMs: number, nowMs: number): string {
  const minuteCount = countClockMinutes(nowMs, departureMs);
  return minuteCount > 0 ? `in ${formatDuration(minuteCount * MINUTE_MS)}` : 'Due to leave';
}

export function SailingRow({ sailing, nowMs, isUnderWay = false }: SailingRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const timeMs = Date.parse(isUnderWay ? sailing.arrivalTime : sailing.departureTime);
  return (
    <View accessible style={[styles.row, !isLargeText && styles.columns]}>
      <View style={!isLargeText && styles.terminals}>
        <Text variant="row">To {sailing.destination}</Text>
        {isUnderWay ? (
          <Text weight="semibold" color="ferry">
            Under way
          </Text>
        ) : (
          <Text color="labelSecondary">From {sailing.origin}</Text>
        )}
      </View>
      <View style={isLargeText ? styles.stackedTimes : styles.times}>
        <Text variant="row" isTabular>
          {formatClockTime(timeMs, sailing.timeZone)}
        </Text>
        <Text color="labelSecondary">{isUnderWay ? 'arrival' : formatTimeUntilDeparture(timeMs, nowMs)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  columns: { flexDirection: 'row' },
  terminals: { flex: 1 },
  times: { alignItems: 'flex-end' },
  stackedTimes: { marginTop: 4 },
});
