import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWeeklyForecasts } from '@/planning/hooks/useWeeklyForecast';
import { openWeek } from '@/planning/open-plan';
import {
  findBestDay,
  getComingDays,
  getWindowRank,
  getWindowSpan,
  MIN_WORTHWHILE_SCORE,
} from '@/planning/week';
import {
  describePlanAge,
  formatDayName,
  formatHourSpan,
  getPoorWeekTitle,
  listMissingData,
} from '@/planning/week-text';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ScoreBadge } from './ScoreBadge';

/** Names the best window of the week among `spots`. Showing it also stores each spot's week for offline use. */
export function BestOfWeekCard({ spots }: { spots: readonly Spot[] }): ReactElement | null {
  const theme = useTheme();
  const nowMs = useNow(MINUTE_MS);
  const candidates = useWeeklyForecasts(spots).flatMap(({ spot, forecast }) => {
    const day = findBestDay(getComingDays(forecast, nowMs));
    return day ? { spot, forecast, day } : [];
  });
  const best = maxBy(candidates, ({ day }) => getWindowRank(day.bestWindow));
  if (!best) return null;

  const { spot, forecast, day } = best;
  const isPoor = day.bestWindow.score < MIN_WORTHWHILE_SCORE;
  const hours = formatHourSpan(getWindowSpan(day.bestWindow), forecast.timeZone);
  const age = describePlanAge(forecast, nowMs);
  const [caveat] = listMissingData(forecast, [day], nowMs);
  return (
    <Touchable onPress={() => openWeek(spot.id)} style={styles.container}>
      <Card style={[styles.card, !isPoor && { backgroundColor: applyOpacity(theme.accent, 0.17) }]}>
        <View style={styles.text}>
          <Text variant="caption" color="labelSecondary">
            {isPoor ? `${getPoorWeekTitle(forecast, [day])} · at best` : 'Best this week'}
          </Text>
          <Text variant="row" weight="bold" color={isPoor ? 'label' : 'accent'}>
            {formatDayName(day, 'dddd', forecast.timeZone, nowMs)}, {hours}
          </Text>
          <Text color="labelSecondary">{age ? `${spot.name} · ${age}` : `at ${spot.name}`}</Text>
          {caveat && (
            <Text variant="footnote" color="labelSecondary">
              {caveat}
            </Text>
          )}
        </View>
        <ScoreBadge day={day} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: 12 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
