import { range, round } from 'es-toolkit';
import { getBearingDifferenceDeg } from '../common/geometry.js';
import { RADIANS_PER_DEGREE } from '../common/units.js';
import type { VesselFix } from '../vessels/vessel.js';
import {
  getWakeDelayS,
  getWakeHeightM,
  MAX_PASS_DISTANCE_M,
  MIN_WAKE_SPEED_KN,
  WAKE_HALF_ANGLE_DEG,
  type WakeSource,
} from '../wakes/wake-model.js';
import { getOffsetAtBearing, type Offset, roundShape } from './offsets.js';
import type { OnWaterWake } from './vessel-shapes.schemas.js';

const HEIGHT_STEP_M = 50;
const WAKE_LINE_LENGTH_M = MAX_PASS_DISTANCE_M / Math.sin(WAKE_HALF_ANGLE_DEG * RADIANS_PER_DEGREE);
const WAIT_BAND_LENGTH_M = 500;
const WAIT_BAND_WIDTH_DEG = 7;
/** Room between the wait band and whatever it must stay out of. */
const WAIT_BAND_CLEARANCE_M = 200;
const MAX_STEADY_TURN_DEG = 20;

export interface WakeShapeOptions {
  source: WakeSource;
  courseDeg: number;
  /** Radius around the center of the hull that contains its stand-off zone and its security ring. */
  keepOutRadiusM: number;
  /** Oldest first. */
  track: VesselFix[];
  /** A tow can swing out to either side, so there is no place to wait behind it. */
  isTowing: boolean;
}

/** Returns the time of the first fix after the last one on another course or too slow to make a wake. */
function findSteadySinceMs(track: VesselFix[], courseDeg: number): number | null {
  const unsteadyIndex = track.findLastIndex(
    ({ sog, cog }) =>
      (sog !== null && sog < MIN_WAKE_SPEED_KN) ||
      (cog !== null && getBearingDifferenceDeg(cog, courseDeg) > MAX_STEADY_TURN_DEG),
  );
  if (unsteadyIndex === -1) return null;
  return (track[unsteadyIndex + 1] ?? track[unsteadyIndex])?.timeMs ?? null;
}

function getWaitBand(outerBearingDeg: number, innerBearingDeg: number, startM: number): Offset[] {
  return roundShape([
    getOffsetAtBearing(outerBearingDeg, startM),
    getOffsetAtBearing(outerBearingDeg, startM + WAIT_BAND_LENGTH_M),
    getOffsetAtBearing(innerBearingDeg, startM + WAIT_BAND_LENGTH_M),
    getOffsetAtBearing(innerBearingDeg, startM),
  ]);
}

/** Returns the wake of a ship that keeps its course and speed, which moves with the ship as one shape. */
export function getWakeShapes({
  source,
  courseDeg,
  keepOutRadiusM,
  track,
  isTowing,
}: WakeShapeOptions): OnWaterWake {
  const asternDeg = courseDeg + 180;
  const sides = [1, -1];
  const steadySinceMs = findSteadySinceMs(track, courseDeg);
  return {
    lineEnds: roundShape(
      sides.map((side) => getOffsetAtBearing(asternDeg + side * WAKE_HALF_ANGLE_DEG, WAKE_LINE_LENGTH_M)),
    ),
    heightsM: range(0, MAX_PASS_DISTANCE_M + 1, HEIGHT_STEP_M).map((distanceM) =>
      round(getWakeHeightM(source, distanceM), 3),
    ),
    durationS: round(getWakeDelayS(source.speedKn, MAX_PASS_DISTANCE_M), 1),
    formedSince: steadySinceMs === null ? null : new Date(steadySinceMs).toISOString(),
    waitBands: (isTowing ? [] : sides).map((side) =>
      getWaitBand(
        asternDeg + side * WAKE_HALF_ANGLE_DEG,
        asternDeg + side * (WAKE_HALF_ANGLE_DEG - WAIT_BAND_WIDTH_DEG),
        keepOutRadiusM + WAIT_BAND_CLEARANCE_M,
      ),
    ),
  };
}
