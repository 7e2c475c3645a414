import { usePredictions } from '@/forecast/hooks/usePredictions';
import { getOutlook } from '@/forecast/outlook';
import type { Prediction } from '@/forecast/prediction';
import type { Spot } from '@/spots/spot';
import { COUNTDOWN_INTERVAL_MS, useClockValue } from '@/time/useNow';

/** Returns the wake of the spot's headline. It re-renders when that changes, and not with the countdown. */
export function useHeadlineWake(spot: Spot | undefined, isPolling: boolean): Prediction | undefined {
  const forecast = usePredictions(spot, { isPolling });
  return useClockValue(COUNTDOWN_INTERVAL_MS, (nowMs) => getOutlook(forecast, nowMs).nextWake);
}
