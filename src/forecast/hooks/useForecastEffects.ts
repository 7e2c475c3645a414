import { useEffect } from 'react';
import { deleteCachedResponses } from '@/api/query-client';
import { useSpots } from '@/spots/hooks/useSpots';
import { getPredictionsQueryOptions, PREDICTIONS_QUERY_NAME } from './usePredictions';

/** Keeps one stored forecast per spot. Each rating and filter change makes a new key. */
export function useForecastEffects(): void {
  const spots = useSpots();
  useEffect(() => {
    const keptKeys = spots.map((spot) => getPredictionsQueryOptions(spot).queryKey);
    void deleteCachedResponses(PREDICTIONS_QUERY_NAME, keptKeys);
  }, [spots]);
}
