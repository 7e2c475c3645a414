import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { requestApi } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import { toPredictionsQuery } from '@/forecast/hooks/usePredictions';
import type { WeeklyForecast } from '@/planning/week';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';

export const WEEKLY_FORECAST_QUERY_NAME = 'weekly-forecast';

/** Hours drop out of today's window on the half hour, and the wind changes hourly. */
const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;

export function createWeeklyForecastQuery(spot: Spot): UseQueryOptions<WeeklyForecast> {
  const query = toPredictionsQuery(spot);
  return {
    queryKey: [WEEKLY_FORECAST_QUERY_NAME, query],
    queryFn: ({ signal }) => requestApi('get', '/weekly-forecast', { query, signal }),
    persister: queryPersister.persisterFn,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : REFRESH_INTERVAL_MS),
  };
}

export interface WeeklyForecastResult {
  forecast: WeeklyForecast | undefined;
  error: unknown;
  refetch: () => void;
}

export function useWeeklyForecast(spot: Spot): WeeklyForecastResult {
  const { data, error, refetch } = useQuery(createWeeklyForecastQuery(spot));
  return { forecast: data, error, refetch: () => void refetch() };
}

/** Returns the spots whose week has loaded. Of spots with one position and settings, it returns the first. */
export function useWeeklyForecasts(spots: readonly Spot[]): { spot: Spot; forecast: WeeklyForecast }[] {
  const distinctSpots = uniqBy(spots, (spot) => JSON.stringify(toPredictionsQuery(spot)));
  const results = useQueries({ queries: distinctSpots.map(createWeeklyForecastQuery) });
  return distinctSpots.flatMap((spot, index) => {
    const forecast = results[index]?.data;
    return forecast ? { spot, forecast } : [];
  });
}
