import { useQueries } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { requestApi } from '@/api/client';
import { toPredictionsQuery, usePredictions } from '@/forecast/hooks/usePredictions';
import { addPrompts, pickPromptedPredictions, prunePrompts, updatePrompts } from '@/ratings/prompts';
import { useSelectedSpot, useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { isSpotOnDevice } from '@/spots/sync/spot-owner';
import { MINUTE_MS } from '@/time/durations';
import { changePrompts, usePrompts } from './usePrompts';
import { fetchRecentWaves } from './useRecentWaves';

const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

export interface AlertedWake {
  spotId: string;
  predictionId: string;
}

/** Follows the waves that get a rating prompt: the selected spot's next one, and those that an alert announced. */
export function usePromptTracking(alertedWakes: readonly AlertedWake[]): void {
  const spots = useSpots();
  const prompts = usePrompts();
  const selectedSpot = useSelectedSpot();
  const selectedSpotId = selectedSpot?.id;
  const { state, predictions, receivedTimeMs } = usePredictions(selectedSpot);

  useEffect(() => {
    const nowMs = Date.now();
    changePrompts((current) => {
      // A spot that does not fit in the account is not listed, but its wave may be in the middle of a rating.
      const spotIds = current.map(({ spotId }) => spotId).filter(isSpotOnDevice);
      return prunePrompts(current, { spotIds, selectedSpotId }, nowMs);
    });
    if (!selectedSpotId || state !== 'live') return;
    const forecast = { spotId: selectedSpotId, predictions };
    changePrompts((current) => {
      const updated = updatePrompts(current, forecast, nowMs);
      const picked = pickPromptedPredictions(updated, forecast, nowMs);
      return addPrompts(updated, { ...forecast, predictions: picked }, 'selected');
    });
  }, [spots, selectedSpotId, state, predictions, receivedTimeMs]);

  const followedSpotIds = [...alertedWakes, ...prompts.filter((prompt) => !prompt.isDismissed)].map(
    ({ spotId }) => spotId,
  );
  useQueries({
    queries: spots
      .filter(({ id }) => followedSpotIds.includes(id))
      .map((spot) => {
        const alertedIds = alertedWakes
          .filter(({ spotId }) => spotId === spot.id)
          .map((wake) => wake.predictionId);
        return {
          queryKey: ['rating-prompts', spot.id, alertedIds],
          queryFn: ({ signal }: { signal: AbortSignal }) => refreshPrompts(spot, alertedIds, signal),
          refetchInterval: REFRESH_INTERVAL_MS,
        };
      }),
  });
}

/** Also reads the recent waves, because a wave can have arrived while the app was closed. */
async function refreshPrompts(spot: Spot, alertedIds: string[], signal: AbortSignal): Promise<null> {
  const [{ feedStatus, predictions: upcoming }, recent] = await Promise.all([
    requestApi('get', '/predictions', { query: toPredictionsQuery(spot), signal }),
    fetchRecentWaves(spot, signal),
  ]);
  const predictions = uniqBy([...recent, ...upcoming], ({ id }) => id);
  const alerted = predictions.filter(({ id }) => alertedIds.includes(id));
  changePrompts((current) => addPrompts(current, { spotId: spot.id, predictions: alerted }, 'alerted'));
  if (feedStatus === 'live') {
    changePrompts((current) => updatePrompts(current, { spotId: spot.id, predictions }, Date.now()));
  }
  return null;
}
