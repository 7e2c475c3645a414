import { usePredictions } from '@/forecast/hooks/usePredictions';
import { findNextWake, type Prediction } from '@/forecast/prediction';
import type { Spot } from '@/spots/spot';

/** Returns the spot's next wake as of its last forecast. It follows no clock, so the countdown does not render the chart. */
export function useHeadlineWake(spot: Spot | undefined, isPolling: boolean): Prediction | undefined {
  const { state, predictions, receivedTimeMs } = usePredictions(spot, { isPolling });
  return state === 'live' ? findNextWake(predictions, receivedTimeMs) : undefined;
}
