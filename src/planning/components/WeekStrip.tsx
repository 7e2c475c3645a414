import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '@/api/api-error';
import { useWeeklyForecast } from '@/planning/hooks/useWeeklyForecast';
import { openDay, openWeek } from '@/planning/open-plan';
import { findBestDay, getComingDays, getWindowSpan, MIN_WORTHWHILE_SCORE } from '@/planning/week';
import {
  describeDay,
  describePlanAge,
  formatDayName,
  getPoorWeekTitle,
  listMissingData,
} from '@/planning/week-text';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { formatClockHour, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { ScoreBadge } from './ScoreBadge';

const DAY_COUNT = 7;
const MAX_BADGE_SIZE = 40;
const MIN_BADGE_GAP = 4;

export function WeekStrip({ spot }: { spot: Spot }): ReactElement | null {
  const { forecast, error } = useWeeklyForecast(spot);
  const nowMs = useNow(MINUTE_MS);
  const [badgeSize, setBadgeSize] = useState(MAX_BADGE_SIZE);
  if (forecast?.isCovered === false) return null;

  const timeZone = getTimeZone(spot);
  const days = forecast ? getComingDays(forecast, nowMs) : [];
  const bestDay = findBestDay(days);
  const summary =
    bestDay && bestDay.bestWindow.score >= MIN_WORTHWHILE_SCORE
      ? `Best: ${formatDayName(bestDay, 'ddd', timeZone, nowMs)} ${formatClockHour(getWindowSpan(bestDay.bestWindow).startMs, timeZone)}`
      : forecast && getPoorWeekTitle(forecast, days);
  const note =
    forecast && days.length > 0
      ? (describePlanAge(forecast, nowMs) ?? listMissingData(forecast, days, nowMs)[0])
      : error
        ? toApiError(error).message
        : null;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openWeek(spot.id)} style={styles.header}>
        <Text variant="row">This week</Text>
        <View style={styles.summary}>
          {days.length > 0 && (
            <Text weight="semibold" color="accent" style={styles.summaryText}>
              {summary}
            </Text>
          )}
          <Icon name="chevronRight" size={16} color="accent" />
        </View>
      </Touchable>
      <View
        style={styles.days}
        onLayout={({ nativeEvent }) =>
          setBadgeSize(Math.min(MAX_BADGE_SIZE, nativeEvent.layout.width / DAY_COUNT - MIN_BADGE_GAP))
        }
      >
        {days.length === 0 && !error && <Skeleton height={MAX_BADGE_SIZE + 22} />}
        {days.map((day) => (
          <Touchable
            key={day.date}
            aria-label={`${formatDayName(day, 'dddd', timeZone, nowMs)}: scores ${day.bestWindow?.score ?? 0}, ${describeDay(day, timeZone, nowMs)}`}
            onPress={() => openDay(spot.id, day.date)}
            style={styles.day}
          >
            <ScoreBadge day={day} size={badgeSize} />
            <Text variant="footnote" color="labelSecondary" numberOfLines={1} allowFontScaling={false}>
              {formatDayName(day, 'ddd', timeZone, nowMs)}
            </Text>
          </Touchable>
        ))}
      </View>
      {note && (
        <Text variant="footnote" color="warning" style={styles.note}>
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 10, paddingTop: 4, paddingBottom: 12 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  summary: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  summaryText: { flexShrink: 1 },
  days: { flexDirection: 'row' },
  day: { width: `${100 / DAY_COUNT}%`, alignItems: 'center', gap: 4 },
  note: { marginTop: 8, marginHorizontal: 6 },
});
