import type { LocationService, PositionFix } from '@/services/location';
import { SECOND_MS } from '@/time/durations';

const RESUBSCRIBE_INTERVAL_MS = 10 * SECOND_MS;

/** Reports fixes, and subscribes again whenever they stop. Returns the function that ends the watch. */
export function startPositionWatch(location: LocationService, onFix: (fix: PositionFix) => void): () => void {
  let hasRecentFix = false;
  // A refusal or an error shows as a lack of fixes, which raises the GPS warning and the next attempt.
  const subscribe = (): Promise<(() => void) | null> =>
    location
      .watchPosition(
        (fix) => {
          hasRecentFix = true;
          onFix(fix);
        },
        () => (hasRecentFix = false),
      )
      .catch(() => null);
  let subscription = subscribe();
  const unsubscribe = (): void => void subscription.then((stopWatching) => stopWatching?.());

  const timer = setInterval(() => {
    if (!hasRecentFix) {
      unsubscribe();
      subscription = subscribe();
    }
    hasRecentFix = false;
  }, RESUBSCRIBE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
