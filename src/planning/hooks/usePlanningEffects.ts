import { useEffect } from 'react';
import { deleteCachedResponses } from '@/api/query-client';
import { useReminderNotifications } from '@/planning/reminders/useReminderNotifications';
import { useReminderTracking } from '@/planning/reminders/useReminderTracking';
import { useSpots } from '@/spots/hooks/useSpots';
import { createWeeklyForecastQuery, WEEKLY_FORECAST_QUERY_NAME } from './useWeeklyForecast';

export function usePlanningEffects(): void {
  const spots = useSpots();
  useReminderNotifications();
  useReminderTracking();

  // Each rating and filter change makes a new key.
  useEffect(() => {
    const keptKeys = spots.map((spot) => createWeeklyForecastQuery(spot).queryKey);
    void deleteCachedResponses(WEEKLY_FORECAST_QUERY_NAME, keptKeys);
  }, [spots]);
}
