import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { FILTER_REASON_LABELS, formatCountdown, formatShipName, formatWakeSize } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useUnitFormat } from '@/units/useUnits';
import { QualityBadge } from './QualityBadge';

interface WakeRowProps {
  prediction: Prediction;
  nowMs: number;
  timeZone: string;
  /** Defaults to the ship's name. */
  title?: string;
  /** Defaults to the wake's height and period. */
  subtitle?: string;
  /** A third line, across the row. */
  note?: string;
  onPress?: () => void;
}

export function WakeRow({
  prediction,
  nowMs,
  timeZone,
  title,
  subtitle,
  note,
  onPress,
}: WakeRowProps): ReactElement {
  const units = useUnitFormat();
  const { filterReason, quality, source } = prediction;
  const color = filterReason ? 'labelSecondary' : 'label';
  const notes = [
    filterReason && FILTER_REASON_LABELS[filterReason],
    source === 'schedule' && 'Scheduled',
    note,
  ].filter(Boolean);
  const content = (
    <>
      <QualityBadge quality={quality} isDimmed={filterReason !== null} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="row" color={color} numberOfLines={1} style={styles.leading}>
            {title ?? formatShipName(prediction)}
          </Text>
          <Text variant="row" color={color} isTabular>
            {formatClockTime(getArrivalTimeMs(prediction), timeZone)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color="labelSecondary" style={styles.leading}>
            {subtitle ?? formatWakeSize(prediction, units)}
          </Text>
          <Text color="labelSecondary">{formatCountdown(prediction, nowMs)}</Text>
        </View>
        {notes.length > 0 && (
          <Text variant="footnote" color="labelSecondary">
            {notes.join(' · ')}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  lines: { flex: 1 },
  line: { flexDirection: 'row', gap: 8 },
  leading: { flex: 1 },
});
