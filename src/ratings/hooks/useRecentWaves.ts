import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { deleteCachedResponses, queryPersister } from '@/api/query-client';
import { toPredictionsQuery } from '@/forecast/hooks/usePredictions';
import type { Prediction } from '@/forecast/prediction';
import type { Spot } from '@/spots/spot';
import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { loadAppliedRatings } from './useRatings';

const QUERY_NAME = 'recent-waves';
const POLL_INTERVAL_MS = 2 * MINUTE_MS;
/** The server's limit. */
const MAX_PAST_CORRECTION_COUNT = 100;

/** Each wave has the height of the correction that the spot had at its arrival, so a rating rescales none. */
export async function fetchRecentWaves(spot: Spot, signal: AbortSignal): Promise<Prediction[]> {
  const pastCorrections = (await loadAppliedRatings())
    .filter(({ spotId, createdAt }) => spotId === spot.id && Date.now() - Date.parse(createdAt) < DAY_MS)
    .slice(0, MAX_PAST_CORRECTION_COUNT)
    .map(({ createdAt, previousCorrection }) => `${Date.parse(createdAt)}:${previousCorrection}`);
  const query = { ...toPredictionsQuery(spot), pastCorrections: pastCorrections.join() || undefined };
  return (await requestApi('get', '/predictions/recent', { query, signal })).predictions;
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
