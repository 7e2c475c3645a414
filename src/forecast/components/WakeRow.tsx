import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { FILTER_REASON_LABELS, formatCountdown, formatShipName, formatWakeSize } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const { filterReason, quality, source } = prediction;
  const color = filterReason ? 'labelSecondary' : 'label';
  const notes = [
    filterReason && FILTER_REASON_LABELS[filterReason],
    source === 'schedule' && 'Scheduled',
    note,
  ].filter(Boolean);
  const rowStyle = [styles.row, isLargeText && styles.stackedRow];
  const titleText = (
    <Text variant="row" color={color} numberOfLines={isLargeText ? undefined : 1} style={styles.leading}>
      {title ?? formatShipName(prediction)}
    </Text>
  );
  const timeText = (
    <Text variant="row" color={color} isTabular style={styles.trailing}>
      {formatClockTime(getArrivalTimeMs(prediction), timeZone)}
    </Text>
  );
  const subtitleText = (
    <Text color="labelSecondary" style={styles.leading}>
      {subtitle ?? formatWakeSize(prediction, units)}
    </Text>
  );
  const countdownText = (
    <Text color="labelSecondary" style={styles.trailing}>
      {formatCountdown(prediction, nowMs)}
    </Text>
  );
  const content = (
    <>
      <QualityBadge quality={quality} isDimmed={filterReason !== null} />
      <View style={styles.lines}>
        {isLargeText ? (
          <>
            {titleText}
            {timeText}
            {countdownText}
            {subtitleText}
          </>
        ) : (
          <>
            <View style={styles.line}>
              {titleText}
              {timeText}
            </View>
            <View style={styles.line}>
              {subtitleText}
              {countdownText}
            </View>
          </>
        )}
        {notes.length > 0 && (
          <Text variant="footnote" color="labelSecondary">
            {notes.join(' · ')}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  stackedRow: { alignItems: 'flex-start' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  leading: { flexShrink: 1 },
  trailing: { flexShrink: 0 },
});
