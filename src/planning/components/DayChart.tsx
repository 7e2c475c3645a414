import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { formatCompassPoint } from '@/geometry/compass';
import { type ForecastDay, type ForecastHour, getHourSpan, getSpanOfHours, isInSpan } from '@/planning/week';
import type { Spot } from '@/spots/spot';
import { useTides } from '@/tides/hooks/useTides';
import { getTideReading } from '@/tides/tide-reading';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import type { UnitFormat } from '@/units/measurements';
import { useUnitFormat } from '@/units/useUnits';
import { getWindLevel } from '@/wind/wind-verdict';
import { DAY_PLOT_HEIGHT, DayPlot } from './DayPlot';

const CURSOR_STEP_MS = 5 * MINUTE_MS;
/** A drag must move this far sideways to move the cursor, so that a vertical one scrolls the page. */
const DRAG_THRESHOLD = 6;
const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'One hour later' },
  { name: 'decrement', label: 'One hour earlier' },
];

interface DayChartProps {
  spot: Spot;
  day: ForecastDay;
  hours: ForecastHour[];
  cursorTimeMs: number;
  onCursorChange: (timeMs: number) => void;
}

export function DayChart({ spot, day, hours, cursorTimeMs, onCursorChange }: DayChartProps): ReactElement {
  const theme = useTheme();
  const units = useUnitFormat();
  const { timeline } = useTides(spot);
  const [width, setWidth] = useState(0);
  const timeZone = getTimeZone(spot);
  const { startMs, endMs } = getSpanOfHours(hours);
  const time = formatClockTime(cursorTimeMs, timeZone);
  const reading = timeline && getTideReading(timeline, cursorTimeMs);
  const tide = reading ? `${units.formatHeight(reading.heightM).text} ${reading.trend}` : 'No tide data';
  const wind = describeWind(
    hours.find((hour) => isInSpan(cursorTimeMs, getHourSpan(hour))),
    units,
  );

  function moveCursor(timeMs: number): void {
    onCursorChange(
      clamp(Math.round(timeMs / CURSOR_STEP_MS) * CURSOR_STEP_MS, startMs, endMs - CURSOR_STEP_MS),
    );
  }

  const handleTouch = ({ x }: { x: number }): void => moveCursor(startMs + (x / width) * (endMs - startMs));
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).runOnJS(true).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.readout}>
        <Text variant="title" isTabular>
          {time}
        </Text>
        <View>
          <Text color="labelSecondary" align="right" maxFontSizeMultiplier={1.5}>
            {tide}
          </Text>
          <Text color="labelSecondary" align="right" maxFontSizeMultiplier={1.5}>
            {wind}
          </Text>
        </View>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Wakes, tide and wind"
          aria-valuetext={`${time}. Tide ${tide}. ${wind}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveCursor(cursorTimeMs + (nativeEvent.actionName === 'increment' ? HOUR_MS : -HOUR_MS))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && <DayPlot day={day} hours={hours} tide={timeline} timeZone={timeZone} width={width} />}
          <View
            style={[
              styles.cursor,
              {
                backgroundColor: theme.label,
                left: ((cursorTimeMs - startMs) / (endMs - startMs)) * width - 1,
              },
            ]}
          />
        </View>
      </GestureDetector>
      <Text variant="footnote" color="labelTertiary">
        Bars: timetabled ferries. Gray: typical ships.
      </Text>
    </Card>
  );
}

/** Returns "5 kn SW, light". */
function describeWind(hour: ForecastHour | undefined, units: UnitFormat): string {
  if (!hour || hour.windKn === null) return 'No wind forecast';
  const direction = hour.windDirectionDeg === null ? '' : ` ${formatCompassPoint(hour.windDirectionDeg)}`;
  return `${units.formatSpeed(hour.windKn, 0).text}${direction}, ${getWindLevel(hour.windKn).label.toLowerCase()}`;
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  plot: { height: DAY_PLOT_HEIGHT },
  cursor: { position: 'absolute', top: 0, bottom: 22, width: 2, borderRadius: 1, pointerEvents: 'none' },
});
