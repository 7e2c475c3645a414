import { clamp } from 'es-toolkit';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';

/** A timetable's crossing time includes leaving and entering the berth. */
const MAX_MANEUVER_DURATION_MS = 5 * MINUTE_MS;

/** Constant acceleration, then constant speed, then constant deceleration. */
export interface SpeedProfile {
  lengthM: number;
  durationMs: number;
  accelerationMs: number;
  decelerationMs: number;
}

export function createCrossingProfile(lengthM: number, durationMs: number): SpeedProfile {
  const maneuverMs = Math.min(MAX_MANEUVER_DURATION_MS, durationMs / 4);
  return { lengthM, durationMs, accelerationMs: maneuverMs, decelerationMs: maneuverMs };
}

/** Returns the distance covered and the speed after `elapsedMs`, which is clamped to `durationMs`. */
export function getProgress(
  profile: SpeedProfile,
  elapsedMs: number,
): { distanceM: number; speedKn: number } {
  const { lengthM, durationMs, accelerationMs, decelerationMs } = profile;
  const cruiseMPerMs = lengthM / (durationMs - (accelerationMs + decelerationMs) / 2);
  const cruiseKn = (cruiseMPerMs * SECOND_MS) / METERS_PER_SECOND_PER_KNOT;
  const timeMs = clamp(elapsedMs, 0, durationMs);
  const remainingMs = durationMs - timeMs;
  if (timeMs < accelerationMs) {
    const speedRatio = timeMs / accelerationMs;
    return { distanceM: (cruiseMPerMs * speedRatio * timeMs) / 2, speedKn: cruiseKn * speedRatio };
  }
  if (remainingMs < decelerationMs) {
    const speedRatio = remainingMs / decelerationMs;
    return {
      distanceM: lengthM - (cruiseMPerMs * speedRatio * remainingMs) / 2,
      speedKn: cruiseKn * speedRatio,
    };
  }
  return { distanceM: cruiseMPerMs * (timeMs - accelerationMs / 2), speedKn: cruiseKn };
}
