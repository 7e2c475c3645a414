/** Returns the time since `sinceMs`. A clock that was set back counts as time passed, so it cannot stall a ride. */
export function getElapsedMs(sinceMs: number, nowMs: number): number {
  return Math.abs(nowMs - sinceMs);
}
