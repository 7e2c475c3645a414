import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { countClockMinutes, formatDuration, MINUTE_MS } from '@/time/durations';
import { formatClockTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';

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
  const timeMs = Date.parse(isUnderWay ? sailing.arrivalTime : sailing.departureTime);
  return (
    <View accessible style={styles.row}>
      <View style={styles.terminals}>
        <Text variant="row">To {sailing.destination}</Text>
        {isUnderWay ? (
          <Text weight="semibold" color="ferry">
            Under way
          </Text>
        ) : (
          <Text color="labelSecondary">From {sailing.origin}</Text>
        )}
      </View>
      <View>
        <Text variant="row" align="right" isTabular>
          {formatClockTime(timeMs, sailing.timeZone)}
        </Text>
        <Text color="labelSecondary" align="right">
          {isUnderWay ? 'Arrives' : formatTimeUntilDeparture(timeMs, nowMs)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  terminals: { flex: 1 },
});
