import { clamp } from 'es-toolkit';
import { createCenteredRect, getEnclosingRect, rotatePoint } from '@/map/rects';
import type { Rect, Size } from '@/services/map';
import { getHeadingDeg, hasWake, type Vessel } from './vessel';
import { getWakeSpread, type WakeModel } from './wake-shape';

const MIN_HULL_LENGTH_PT = 11;
const MAX_SYMBOLIC_HULL_LENGTH_PT = 34;
const SYMBOLIC_METERS_PER_POINT = 15;
/** Android stores each marker as a bitmap. */
const MAX_HULL_LENGTH_PT = 240;
const MIN_HULL_WIDTH_PT = 6;
const MAX_SYMBOLIC_HULL_WIDTH_PT = 11;
const TYPICAL_LENGTH_TO_BEAM = 6;
/** Symbols shrink beyond this scale, so that a whole sound does not fill with hulls. */
const FULL_SIZE_METERS_PER_POINT = 70;
const MIN_SYMBOL_SCALE = 0.5;

const MIN_WAKE_LENGTH_M = 1200;
const WAKE_LENGTH_PER_HEIGHT = 7500;
const MIN_WAKE_LENGTH_PT = 12;
const MAX_WAKE_LENGTH_PT = 240;
/** The rest has nearly faded out. */
const VISIBLE_WAKE_SHARE = 0.75;

/** Returns the hull's size on screen: a symbol that grows with the ship, or its true size once that is larger. */
export function getHullSize({ lengthM, beamM }: Vessel, metersPerPoint: number): Size {
  const knownLengthM = lengthM ?? 0;
  const scale = clamp(Math.sqrt(FULL_SIZE_METERS_PER_POINT / metersPerPoint), MIN_SYMBOL_SCALE, 1);
  const symbolicLengthPt = Math.min(
    MAX_SYMBOLIC_HULL_LENGTH_PT,
    MIN_HULL_LENGTH_PT + knownLengthM / SYMBOLIC_METERS_PER_POINT,
  );
  const symbolicWidthPt = clamp(symbolicLengthPt / 3, MIN_HULL_WIDTH_PT, MAX_SYMBOLIC_HULL_WIDTH_PT);
  const trueLengthPt = Math.min(MAX_HULL_LENGTH_PT, knownLengthM / metersPerPoint);
  const lengthToBeam = lengthM && beamM ? Math.max(2, lengthM / beamM) : TYPICAL_LENGTH_TO_BEAM;
  return {
    width: Math.max(symbolicWidthPt * scale, trueLengthPt / lengthToBeam),
    height: Math.max(symbolicLengthPt * scale, trueLengthPt),
  };
}

/** Returns the area that the turned hull covers, around the ship's position. */
export function getHullFrame(vessel: Vessel, metersPerPoint: number): Rect {
  const { width, height } = getHullSize(vessel, metersPerPoint);
  const headingDeg = getHeadingDeg(vessel);
  if (headingDeg === null) return createCenteredRect(width, width);
  const corners = [-1, 1].flatMap((side) =>
    [-1, 1].map((end) => ({ x: (side * width) / 2, y: (end * height) / 2 })),
  );
  return getEnclosingRect(corners.map((corner) => rotatePoint(corner, headingDeg)));
}

/**
 * Returns how far the drawn wake trails before it fades: farther for a higher wake, far enough to be seen at
 * `minReachM` from the track, and 0 when too small to see.
 */
export function getWakeLengthPt(
  model: WakeModel,
  vessel: Vessel,
  metersPerPoint: number,
  minReachM = 0,
): number {
  if (!hasWake(vessel)) return 0;
  const lengthM = Math.max(
    MIN_WAKE_LENGTH_M + WAKE_LENGTH_PER_HEIGHT * (vessel.wakeHeightM ?? 0),
    minReachM / getWakeSpread(model) / VISIBLE_WAKE_SHARE,
  );
  const lengthPt = lengthM / metersPerPoint;
  return lengthPt < MIN_WAKE_LENGTH_PT ? 0 : Math.round(Math.min(MAX_WAKE_LENGTH_PT, lengthPt));
}
