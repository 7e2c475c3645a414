import { useQueries } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { getPredictionsQueryOptions } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs, getDueWakes, type Prediction } from '@/forecast/prediction';
import type { Spot } from '@/spots/spot';

export interface ShipArrival {
  spot: Spot;
  prediction: Prediction;
}

interface ShipArrivals {
  /** `unknown` when some spot has no live forecast, so that an empty list proves nothing. */
  state: 'loading' | 'complete' | 'unknown';
  /** Soonest first. */
  arrivals: ShipArrival[];
}

/** Returns when one ship's wake reaches each of `spots`. */
export function useShipArrivals(mmsi: number, spots: readonly Spot[], nowMs: number): ShipArrivals {
  const results = useQueries({ queries: spots.map((spot) => getPredictionsQueryOptions(spot)) });

  const arrivals = spots.flatMap((spot, index) => {
    const result = results[index];
    const predictions = result?.isSuccess && result.data.feedStatus === 'live' ? result.data.predictions : [];
    return getDueWakes(predictions, nowMs)
      .filter((prediction) => prediction.mmsi === mmsi)
      .map((prediction) => ({ spot, prediction }));
  });
  const isLoading = results.some((result) => !result.isFetched);
  const isUnknown = results.some(({ isSuccess, data }) => !isSuccess || data.feedStatus === 'delayed');
  return {
    state: isLoading ? 'loading' : isUnknown ? 'unknown' : 'complete',
    arrivals: sortBy(arrivals, [({ prediction }) => getArrivalTimeMs(prediction)]),
  };
}
