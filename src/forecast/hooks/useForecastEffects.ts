import { useSpotCacheEviction } from '@/spots/hooks/useSpotCacheEviction';
import { getPredictionsQueryOptions, PREDICTIONS_QUERY_NAME } from './usePredictions';

export function useForecastEffects(): void {
  useSpotCacheEviction(PREDICTIONS_QUERY_NAME, getPredictionsQueryOptions);
}
