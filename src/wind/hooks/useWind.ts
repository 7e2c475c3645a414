import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { isOfflineError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import type { Coordinate } from '@/geometry/coordinates';
import { MINUTE_MS } from '@/time/durations';
import { getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { getWindHours, type WindHour } from '@/wind/wind-hours';
import { describeForecastAge, getWindVerdict } from '@/wind/wind-verdict';

export const WIND_QUERY_NAME = 'wind';

/** How often the server reads the buoys. */
const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

export function createWindQuery({ lat, lon }: Coordinate): UseQueryOptions<Schemas['Wind']> {
  const query = { lat, lon };
  return {
    queryKey: [WIND_QUERY_NAME, query],
    queryFn: ({ signal }) => requestApi('get', '/wind', { query, signal }),
    persister: queryPersister.persisterFn,
    staleTime: MINUTE_MS,
    refetchInterval: ({ state }) => (state.error || !state.data?.forecast ? MINUTE_MS : REFRESH_INTERVAL_MS),
  };
}

export interface WindResult {
  wind: Schemas['Wind'] | undefined;
  /** From the present hour on. Empty when no forecast covers the present. */
  hours: WindHour[];
  verdict: string | null;
  /** Set when the forecast is old. */
  ageNote: string | null;
  /** Why there are no hours, in riders' words. `null` with hours and while loading. */
  problem: string | null;
  timeZone: string;
  nowMs: number;
  receivedTimeMs: number;
  error: unknown;
  refetch: () => void;
}

/** Returns a spot's wind from the device or the server, and follows the clock by the minute. */
export function useWind(spot: Coordinate): WindResult {
  const { data: wind, dataUpdatedAt, error, refetch } = useQuery(createWindQuery(spot));
  const nowMs = useNow(MINUTE_MS);
  const timeZone = getTimeZone(spot);
  const hours = wind?.forecast ? getWindHours(wind.forecast, nowMs) : [];
  const problem = isOfflineError(error) ? 'No wind saved' : 'Wind unavailable';
  return {
    wind,
    hours,
    verdict: getWindVerdict(hours, timeZone),
    ageNote: wind?.forecast ? describeForecastAge(wind.forecast, nowMs) : null,
    problem: hours.length === 0 && (wind || error) ? problem : null,
    timeZone,
    nowMs,
    receivedTimeMs: dataUpdatedAt,
    error,
    refetch: () => void refetch(),
  };
}
