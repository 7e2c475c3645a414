import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { deleteCachedResponses, queryPersister } from '@/api/query-client';
import { toPredictionsQuery } from '@/forecast/hooks/usePredictions';
import type { Prediction } from '@/forecast/prediction';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';

const QUERY_NAME = 'recent-waves';
const POLL_INTERVAL_MS = 2 * MINUTE_MS;

export async function fetchRecentWaves(spot: Spot, signal: AbortSignal): Promise<Prediction[]> {
  return (await requestApi('get', '/predictions/recent', { query: toPredictionsQuery(spot), signal }))
    .predictions;
}

/** Polls the waves that reached a spot in the last 24 h, newest first. */
export function useRecentWaves(spot: Spot): UseQueryResult<Prediction[]> {
  return useQuery({
    // Keyed by id alone, so that the list stays on screen when a rating changes the spot's correction.
    queryKey: [QUERY_NAME, spot.id],
    queryFn: ({ signal }) => fetchRecentWaves(spot, signal),
    persister: queryPersister.persisterFn,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Deletes the stored waves of every spot that is not in `spots`. */
export function deleteUnusedRecentWaves(spots: readonly Spot[]): Promise<void> {
  return deleteCachedResponses(
    QUERY_NAME,
    spots.map(({ id }) => [QUERY_NAME, id]),
  );
}
