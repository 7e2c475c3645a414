import { type ReactElement, useEffect } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { TideCursor } from '@/tides/hooks/useTideCursor';
import { describeTide, getTideReading } from '@/tides/tide-reading';
import type { TideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { formatClockTime, formatLocalTime } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { useCardColor } from '@/ui/Card';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useUnitFormat } from '@/units/useUnits';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'One hour later' },
  { name: 'decrement', label: 'One hour earlier' },
  { name: 'nextExtreme', label: 'Next high or low' },
  { name: 'nextDay', label: 'One day later' },
  { name: 'now', label: 'Back to now' },
];

/** Lies over the chart: shows the cursor's time on the axis, and is the chart's slider for a screen reader. */
export function TideCursorControl({
  timeline,
  cursor,
}: {
  timeline: TideTimeline;
  cursor: TideCursor;
}): ReactElement {
  const theme = useTheme();
  const cardColor = useCardColor();
  const format = useUnitFormat();
  const { scrubbedTimeMs } = useSnapshot(cursor.state);
  const nowMs = useNow(MINUTE_MS);
  const timeMs = scrubbedTimeMs ?? nowMs;
  const reading = getTideReading(timeline, timeMs);
  const timeText =
    scrubbedTimeMs === null
      ? 'Now'
      : `${formatLocalTime(timeMs, timeline.timeZone, 'ddd, MMM D')} · ${formatClockTime(timeMs, timeline.timeZone)}`;

  useEffect(() => {
    if (cursor.state.scrubbedTimeMs === null) cursor.followClock();
  }, [cursor, nowMs]);

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const targetTimesMs: Record<string, number | undefined> = {
      increment: (Math.floor(timeMs / HOUR_MS) + 1) * HOUR_MS,
      decrement: (Math.ceil(timeMs / HOUR_MS) - 1) * HOUR_MS,
      nextExtreme: reading?.nextExtreme?.timeMs,
      nextDay: timeMs + DAY_MS,
    };
    const targetTimeMs = targetTimesMs[actionName];
    if (actionName === 'now') cursor.followClock();
    else if (targetTimeMs !== undefined) cursor.jumpTo(targetTimeMs);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Tide curve"
      aria-valuetext={reading ? `${timeText}. ${describeTide(reading, timeline.timeZone, format)}` : timeText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
      style={[StyleSheet.absoluteFill, styles.control]}
    >
      {scrubbedTimeMs !== null && (
        <View style={[styles.axisOverlay, { backgroundColor: cardColor }]}>
          <View style={[styles.bubble, { backgroundColor: theme.label }]}>
            <Text variant="footnote" weight="bold" color="background" isTabular allowFontScaling={false}>
              {timeText}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', justifyContent: 'flex-end' },
  // Covers the whole axis, whose labels the bubble would otherwise cut.
  axisOverlay: { alignSelf: 'stretch', alignItems: 'center', marginBottom: 1 },
  bubble: {
    minWidth: 176,
    paddingHorizontal: 10,
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});
