import { round } from 'es-toolkit';
import { getBearingDeg, getDistanceM } from '../../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../../common/units.js';
import { MAX_PLAUSIBLE_SPEED_KN, type VesselFix, type VesselPosition } from '../vessel.js';

export const SPEED_WINDOW_MS = 3 * MINUTE_MS;
export const SPEED_WINDOW_FIX_COUNT = 3;
/** Over a shorter time, an error in the fix times dominates. Over a longer one, the vessel can have turned back. */
const MIN_WINDOW_DURATION_MS = 20 * SECOND_MS;
const MAX_WINDOW_DURATION_MS = 11 * MINUTE_MS;
/** Leaves room for turns between fixes, and for errors in their times. */
const TOLERANCE_RATIO = 1.5;
const TOLERANCE_KN = 2;
const MAX_SPEED_STEP_KN = 5;
const USUAL_ACCELERATION_KN_PER_S = 0.1;
/** That of a fast ferry. */
const MAX_ACCELERATION_KN_PER_S = 0.5;
/** Covers GPS error, and receivers that deliver the same fix some seconds apart. */
const JUMP_TOLERANCE_M = 500;

export interface PathFix {
  position: VesselPosition;
  /** Distance along the track from its first fix. */
  pathM: number;
}

export function isImpossibleJump(from: VesselFix, to: VesselFix): boolean {
  const elapsedS = Math.abs(to.timeMs - from.timeMs) / SECOND_MS;
  const reachM = MAX_PLAUSIBLE_SPEED_KN * METERS_PER_SECOND_PER_KNOT * elapsedS;
  return getDistanceM(from, to) > reachM + JUMP_TOLERANCE_M;
}

/**
 * Returns `position`, with the speed of the track in place of a reported speed that the track contradicts.
 * `recentFixes` are as reported and end with `position`. `previous` is the corrected fix before it.
 */
export function correctSpeed(
  position: VesselPosition,
  recentFixes: readonly PathFix[],
  previous: VesselPosition,
): VesselPosition {
  if (position.sog === null) return position;
  return (
    correctPersistentError(position, recentFixes) ??
    correctSpike(position, position.sog, previous) ??
    position
  );
}

/** Every speed in the window must contradict the track, so that a vessel that speeds up or stops keeps its own. */
function correctPersistentError(position: VesselPosition, fixes: readonly PathFix[]): VesselPosition | null {
  const [first, middle, last] = [fixes[0], fixes[Math.floor(fixes.length / 2)], fixes.at(-1)];
  if (!first || !middle || !last || fixes.length < SPEED_WINDOW_FIX_COUNT) return null;
  const durationMs = position.timeMs - first.position.timeMs;
  if (durationMs < MIN_WINDOW_DURATION_MS || durationMs > MAX_WINDOW_DURATION_MS) return null;

  const pathSpeedKn = toKnots(last.pathM - first.pathM, durationMs);
  if (fixes.every((fix) => exceedsTolerance(fix.position.sog ?? 0, pathSpeedKn))) {
    return { ...position, sog: round(pathSpeedKn, 1) };
  }
  if (!exceedsTolerance(pathSpeedKn, position.sog ?? Infinity)) return null;

  // GPS noise lengthens the path of a moored vessel, so a speed that is too low is judged by straight lines.
  const speedKn = Math.min(
    getSpeedKn(first.position, middle.position),
    getSpeedKn(middle.position, position),
  );
  const isTooLow = fixes.every((fix) => exceedsTolerance(speedKn, fix.position.sog ?? Infinity));
  if (!isTooLow || speedKn > MAX_PLAUSIBLE_SPEED_KN) return null;
  return {
    ...position,
    sog: round(speedKn, 1),
    cog: round(getBearingDeg(middle.position, position), 1) % 360,
  };
}

function correctSpike(
  position: VesselPosition,
  sog: number,
  previous: VesselPosition,
): VesselPosition | null {
  const elapsedS = (position.timeMs - previous.timeMs) / SECOND_MS;
  if (previous.sog === null || elapsedS < 1) return null;
  if (sog - previous.sog <= MAX_SPEED_STEP_KN) return null;
  const speedKn = getSpeedKn(previous, position);
  return speedKn < getMinTrackSpeedKn(previous.sog, sog, elapsedS)
    ? { ...position, sog: round(speedKn, 1) }
    : null;
}

/** Returns the lowest mean speed over `elapsedS` that agrees with an increase from `fromKn` to `toKn`. */
function getMinTrackSpeedKn(fromKn: number, toKn: number, elapsedS: number): number {
  const stepKn = toKn - fromKn;
  // A sudden increase fills the interval, so the distance is covered at about the mean of the two speeds.
  if (stepKn > MAX_SPEED_STEP_KN + USUAL_ACCELERATION_KN_PER_S * elapsedS) return fromKn + stepKn / 4;
  // In a long interval the vessel can have accelerated only at the end, which still takes some distance.
  const accelerationS = Math.min(elapsedS, stepKn / MAX_ACCELERATION_KN_PER_S);
  return ((stepKn / 2) * accelerationS) / elapsedS;
}

function exceedsTolerance(higherSpeedKn: number, lowerSpeedKn: number): boolean {
  return higherSpeedKn > TOLERANCE_RATIO * lowerSpeedKn + TOLERANCE_KN;
}

function getSpeedKn(from: VesselFix, to: VesselFix): number {
  return toKnots(getDistanceM(from, to), Math.max(to.timeMs - from.timeMs, SECOND_MS));
}

function toKnots(distanceM: number, durationMs: number): number {
  return (distanceM * SECOND_MS) / durationMs / METERS_PER_SECOND_PER_KNOT;
}
