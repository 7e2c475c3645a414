import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDay } from '@/planning/open-plan';
import {
  type ForecastDay,
  type ForecastHour,
  getDaylightHours,
  getHourSpan,
  getWindowSpan,
  isInSpan,
} from '@/planning/week';
import { describeDay, formatDayName } from '@/planning/week-text';
import { formatLocalTime, formatTimeOfDay } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ScoreBadge } from './ScoreBadge';

const NAME_WIDTH = 52;
const BADGE_SIZE = 40;
const COLUMN_GAP = 10;
/** An hour with this score or more has the full accent color. */
const FULL_COLOR_SCORE = 7;
const MIN_CELL_OPACITY = 0.3;
const OUTSIDE_WINDOW_OPACITY = 0.45;

interface WeekTableProps {
  spotId: string;
  days: ForecastDay[];
  timeZone: string;
  nowMs: number;
}

/** A row of hour cells for each day. The columns are hours on the clock, so they line up across a clock change. */
export function WeekTable({ spotId, days, timeZone, nowMs }: WeekTableProps): ReactElement {
  const theme = useTheme();
  const getClockHour = (hour: ForecastHour): number =>
    Number(formatLocalTime(getHourSpan(hour).startMs, timeZone, 'H'));
  const daylightClockHours = days.flatMap(getDaylightHours).map(getClockHour);
  const [firstHour, lastHour] = [Math.min(...daylightClockHours), Math.max(...daylightClockHours)];

  function getCellColor(hour: ForecastHour, { bestWindow }: ForecastDay): string {
    if (hour.score === 0) return theme.surfaceRaised;
    const opacity =
      MIN_CELL_OPACITY + (1 - MIN_CELL_OPACITY) * Math.min(1, hour.score / FULL_COLOR_SCORE) ** 2;
    const isInWindow = bestWindow !== null && isInSpan(getHourSpan(hour).startMs, getWindowSpan(bestWindow));
    return applyOpacity(theme.accent, isInWindow ? opacity : opacity * OUTSIDE_WINDOW_OPACITY);
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.axis}>
        {[firstHour, lastHour + 1].map((clockHour) => (
          <Text key={clockHour} variant="footnote" color="labelTertiary" allowFontScaling={false}>
            {formatTimeOfDay(`${clockHour % 24}:00`).replace(':00', '')}
          </Text>
        ))}
      </View>
      {days.map((day, dayIndex) => (
        <Touchable
          key={day.date}
          aria-label={`${formatDayName(day, 'dddd', timeZone, nowMs)}: scores ${day.bestWindow?.score ?? 0}, ${describeDay(day, timeZone, nowMs)}`}
          onPress={() => openDay(spotId, day.date)}
          style={[styles.row, dayIndex > 0 && { borderTopWidth: 1, borderColor: theme.separator }]}
        >
          <Text weight="bold" maxFontSizeMultiplier={1.1} style={styles.name}>
            {formatDayName(day, 'ddd', timeZone, nowMs)}
          </Text>
          <View style={styles.hours}>
            <View style={styles.cells}>
              {day.hours
                .filter((hour) => getClockHour(hour) >= firstHour && getClockHour(hour) <= lastHour)
                .map((hour) => (
                  <View key={hour.time} style={[styles.cell, { backgroundColor: getCellColor(hour, day) }]} />
                ))}
            </View>
            <Text variant="footnote" color="labelSecondary" maxFontSizeMultiplier={1.5}>
              {describeDay(day, timeZone, nowMs)}
            </Text>
          </View>
          <ScoreBadge day={day} size={BADGE_SIZE} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingTop: 12, paddingBottom: 4 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: NAME_WIDTH + COLUMN_GAP,
    marginRight: BADGE_SIZE + COLUMN_GAP,
    marginBottom: -4,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP, paddingVertical: 9 },
  name: { width: NAME_WIDTH },
  hours: { flex: 1, gap: 3 },
  cells: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, height: 20, borderRadius: 4 },
});
