import { round } from 'es-toolkit';
import { SECOND_MS } from '../common/units.js';
import type { VesselFix } from '../vessels/vessel.js';

/** Over a shorter interval, or at a lower speed, a change of course is mostly GPS noise. */
const MIN_INTERVAL_MS = 15 * SECOND_MS;
const MIN_SPEED_KN = 5;
const MIN_COURSE_CHANGE_DEG = 2;
/** Over a longer interval the turn may have ended. */
const MAX_INTERVAL_MS = 90 * SECOND_MS;

/** Returns the rate of turn at `latest`, positive to starboard, or 0 if none is evident. `track` is oldest first. */
export function getTurnRateDegPerS(latest: VesselFix, track: VesselFix[]): number {
  const earlier = track.findLast(({ timeMs }) => latest.timeMs - timeMs >= MIN_INTERVAL_MS);
  if (!earlier || earlier.cog === null || latest.cog === null) return 0;
  const intervalMs = latest.timeMs - earlier.timeMs;
  if (intervalMs > MAX_INTERVAL_MS || Math.min(earlier.sog ?? 0, latest.sog ?? 0) < MIN_SPEED_KN) return 0;
  const changeDeg = ((latest.cog - earlier.cog + 540) % 360) - 180;
  return Math.abs(changeDeg) < MIN_COURSE_CHANGE_DEG ? 0 : round(changeDeg / (intervalMs / SECOND_MS), 3);
}
