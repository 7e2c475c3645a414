import { skipToken, useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import { SECOND_MS } from '@/time/durations';

const POLL_INTERVAL_MS = 20 * SECOND_MS;

/** Returns where the forecast expects a ship to go, or null without a route. */
export function usePredictedRoute(mmsi: number | null, isPolling: boolean): Coordinate[] | null {
  const { data } = useQuery({
    queryKey: ['predicted-route', mmsi],
    queryFn:
      mmsi === null
        ? skipToken
        : ({ signal }) => requestApi('get', '/predicted-routes/{mmsi}', { path: { mmsi }, signal }),
    refetchInterval: POLL_INTERVAL_MS,
    subscribed: isPolling,
  });
  return data && data.points.length > 1 ? data.points : null;
}
