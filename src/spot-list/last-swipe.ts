const PRESS_SUPPRESSION_MS = 500;

let lastSwipeTimeMs = -Infinity;

export function markSwipe(): void {
  lastSwipeTimeMs = performance.now();
}

/** The release that ends a swipe can also arrive as a press, which would open a second screen over the first. */
export function hasJustSwiped(): boolean {
  return performance.now() - lastSwipeTimeMs < PRESS_SUPPRESSION_MS;
}
