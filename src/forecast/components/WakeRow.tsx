import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getArrivalTimeMs, isRideable, type Prediction, type UnsizedShip } from '@/forecast/prediction';
import { getWakeRowText } from '@/forecast/wake-row-text';
import { formatShipName } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';
import { WakeBadge } from './WakeBadge';

const COURSE_ARROWS = ['↑', '↗\uFE0E', '→', '↘\uFE0E', '↓', '↙\uFE0E', '←', '↖\uFE0E'];

interface WakeRowProps {
  wake: Prediction | UnsizedShip;
  nowMs: number;
  timeZone: string;
  /** Makes the row about a spot: its name, the distance of the pass and a countdown replace the ship's details. */
  spotName?: string;
  accessibilityHint?: string;
  onPress: () => void;
}

export function WakeRow({
  wake,
  nowMs,
  timeZone,
  spotName,
  accessibilityHint,
  onPress,
}: WakeRowProps): ReactElement {
  const units = useUnitFormat();
  const isLargeText = useIsLargeText();
  const { subtitle, timing, note, isRunning } = getWakeRowText(wake, nowMs, timeZone, units, spotName);
  const color = isRideable(wake) ? 'label' : 'labelSecondary';
  const arrow = COURSE_ARROWS[Math.round(wake.courseDeg / 45) % COURSE_ARROWS.length];
  const hasArrow = !isRunning && !wake.isUnsafe && spotName === undefined;

  const titleText = (
    <Text variant="row" color={color} numberOfLines={isLargeText ? undefined : 2} style={styles.leading}>
      {spotName ?? formatShipName(wake)}
    </Text>
  );
  const timeText = (
    <Text variant="row" color={color} isTabular style={styles.trailing}>
      {formatClockTime(getArrivalTimeMs(wake), timeZone)}
    </Text>
  );
  const subtitleText = (
    <Text color={wake.isUnsafe ? 'danger' : 'labelSecondary'} style={[styles.leading, styles.subtitle]}>
      {hasArrow ? `${arrow}\u00A0${subtitle}` : subtitle}
    </Text>
  );
  const timingText = (
    <Text
      variant={isLargeText ? 'body' : 'footnote'}
      color={isRunning && isRideable(wake) ? 'accent' : 'labelSecondary'}
      style={styles.trailing}
    >
      {timing}
    </Text>
  );
  return (
    <Touchable
      accessibilityHint={accessibilityHint}
      onPress={onPress}
      style={[styles.row, isLargeText && styles.stackedRow]}
    >
      <WakeBadge wake={wake} />
      <View style={styles.lines}>
        {isLargeText ? (
          <>
            {titleText}
            {timeText}
            {timingText}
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
              {timingText}
            </View>
          </>
        )}
        {note !== '' && (
          <Text variant="footnote" weight="semibold" color="labelSecondary">
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  stackedRow: { alignItems: 'flex-start' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'baseline', gap: 10 },
  subtitle: { letterSpacing: -0.2 },
  leading: { flexShrink: 1 },
  trailing: { flexShrink: 0 },
});
