import { useReminderNotifications } from '@/planning/reminders/useReminderNotifications';
import { useReminderTracking } from '@/planning/reminders/useReminderTracking';
import { useSpotCacheEviction } from '@/spots/hooks/useSpotCacheEviction';
import { createWeeklyForecastQuery, WEEKLY_FORECAST_QUERY_NAME } from './useWeeklyForecast';

export function usePlanningEffects(): void {
  useReminderNotifications();
  useReminderTracking();
  useSpotCacheEviction(WEEKLY_FORECAST_QUERY_NAME, createWeeklyForecastQuery);
}
