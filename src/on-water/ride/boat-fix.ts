import { createProjection, getVectorBearingDeg, getVectorLength } from '@/on-water/geometry/vectors';
import type { BoatFix } from '@/on-water/types';
import type { PositionFix } from '@/services/location';
import { SECOND_MS } from '@/time/durations';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';

/** A phone reports a fix each second. */
export const GPS_TIMEOUT_MS = 8 * SECOND_MS;
/** A coarser fix comes from cell towers or an "approximate location" permission, and counts as no fix. */
const MAX_FIX_ERROR_M = 50;
/** Below this speed a GPS course is noise. */
const MIN_COURSE_SPEED_M_PER_S = 0.5;
const MAX_DERIVATION_INTERVAL_S = 10;

type Motion = Pick<BoatFix, 'speedMPerS' | 'courseDeg'>;

function getReportedMotion({ speedKn, courseDeg }: PositionFix): Motion | null {
  // Android reports an unknown speed and course as two zeros.
  if (speedKn === null || courseDeg === null || (speedKn === 0 && courseDeg === 0)) return null;
  return { speedMPerS: speedKn * METERS_PER_SECOND_PER_KNOT, courseDeg };
}

function deriveMotion(previous: BoatFix | null, fix: PositionFix): Motion | null {
  if (!previous) return null;
  const intervalS = (fix.timeMs - previous.timeMs) / SECOND_MS;
  if (intervalS <= 0 || intervalS > MAX_DERIVATION_INTERVAL_S) return null;
  const displacement = createProjection(previous)(fix);
  const speedMPerS = fix.speedKn
    ? fix.speedKn * METERS_PER_SECOND_PER_KNOT
    : getVectorLength(displacement) / intervalS;
  return { speedMPerS, courseDeg: getVectorBearingDeg(displacement) };
}

/** Android can date a fix by the satellites' clock, which agrees with the server's and not always with the device's. */
function getFixAgeMs({ timeMs }: PositionFix, nowMs: number, serverClockOffsetMs: number): number {
  const deviceAgeMs = nowMs - timeMs;
  return Math.max(0, deviceAgeMs > GPS_TIMEOUT_MS ? deviceAgeMs + serverClockOffsetMs : deviceAgeMs);
}

/** Returns the boat's fix after `fix`: `previous` if `fix` is unusable, and with a velocity even if it has none. */
export function mergeBoatFix(
  previous: BoatFix | null,
  fix: PositionFix,
  nowMs: number,
  serverClockOffsetMs = 0,
): BoatFix | null {
  const ageMs = getFixAgeMs(fix, nowMs, serverClockOffsetMs);
  // A new subscription often starts with a cached position.
  if (ageMs > GPS_TIMEOUT_MS) return previous;
  if (fix.accuracyM !== null && fix.accuracyM > MAX_FIX_ERROR_M) return previous;
  if (fix.timeMs === previous?.timeMs) return previous;
  const timeMs = nowMs - ageMs;
  const motion = getReportedMotion(fix) ?? deriveMotion(previous, { ...fix, timeMs });
  const isMoving = motion !== null && motion.speedMPerS >= MIN_COURSE_SPEED_M_PER_S;
  return {
    lat: fix.lat,
    lon: fix.lon,
    timeMs,
    ...(isMoving ? motion : { speedMPerS: 0, courseDeg: previous?.courseDeg ?? null }),
  };
}
