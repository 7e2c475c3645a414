import { useQueries } from '@tanstack/react-query';
import { uniq, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { getPredictionsQueryOptions, toPredictionsQuery } from '@/forecast/hooks/usePredictions';
import { FORECAST_HORIZON_MS } from '@/forecast/prediction';
import { createWeeklyForecastQuery } from '@/planning/hooks/useWeeklyForecast';
import type { Spot } from '@/spots/spot';
import { subscribeToSpotMerge } from '@/spots/sync/spot-owner';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import {
  deletePastReminders,
  moveRemindersToSpot,
  updateReminders,
  useSpotReminders,
} from './reminders-state';

/** An older response, such as one from the device's cache, can predate the reminder. */
const MAX_PREDICTIONS_AGE_MS = MINUTE_MS;
const MAX_WEEK_AGE_MS = HOUR_MS;

/** Polls the forecasts of the spots that have a reminder, and moves the reminders with them. */
export function useReminderTracking(): void {
  const spotReminders = useSpotReminders();
  const nowMs = useNow(MINUTE_MS);
  const spots = uniq(spotReminders.map(({ spot }) => spot));
  const queriedSpots = uniqBy(spots, getQueryId);
  const hasNearReminder = spotReminders.some(
    ({ reminder }) => reminder.readyTimeMs - nowMs <= FORECAST_HORIZON_MS,
  );
  const liveResults = useQueries({
    queries: queriedSpots.map((spot) => ({ ...getPredictionsQueryOptions(spot), enabled: hasNearReminder })),
  });
  const weekResults = useQueries({ queries: queriedSpots.map(createWeeklyForecastQuery) });

  useEffect(() => {
    for (const spot of spots) {
      const index = queriedSpots.findIndex((other) => getQueryId(other) === getQueryId(spot));
      const [live, week] = [liveResults[index], weekResults[index]];
      const isLive =
        live?.data?.feedStatus === 'live' && Date.now() - live.dataUpdatedAt <= MAX_PREDICTIONS_AGE_MS;
      const isWeekCurrent = week !== undefined && Date.now() - week.dataUpdatedAt <= MAX_WEEK_AGE_MS;
      const forecasts = {
        predictions: isLive ? live.data?.predictions : undefined,
        week: isWeekCurrent ? week.data : undefined,
      };
      updateReminders(spot, forecasts, Date.now());
    }
  }, [spots, queriedSpots, liveResults, weekResults]);

  useEffect(() => deletePastReminders(nowMs), [nowMs]);
  useEffect(() => subscribeToSpotMerge(moveRemindersToSpot), []);
}

/** Two spots can share a position, and a query may be listed only once. */
function getQueryId(spot: Spot): string {
  return JSON.stringify(toPredictionsQuery(spot));
}
