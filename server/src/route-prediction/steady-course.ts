import { getBearingDeg, getBearingDifferenceDeg, getDistanceM } from '../common/geometry.js';
import { RADIANS_PER_DEGREE } from '../common/units.js';
import type { TrackPoint } from '../wakes/track.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import type { MovingFix } from './route-prediction.js';

const { steadyCourse: parameters } = ROUTE_PARAMETERS;
/** Over a shorter distance, position noise dominates the bearing between two fixes. */
const MIN_BASELINE_M = 200;
/** Some feeds derive the course from the previous fix, so one earlier fix always agrees with it. */
const MIN_EARLIER_FIX_COUNT = 2;

/** The geometry of a vessel relative to an untimed route. */
export interface RouteAlignment {
  offsetM: number;
  courseDifferenceDeg: number;
  /** Whether the vessel's course reduces `offsetM`. */
  isConverging: boolean;
}

/** Whether the recent fixes of `track` lie on the line of the course of `fix`. */
export function hasSteadyCourse(track: readonly TrackPoint[], fix: MovingFix): boolean {
  const earlierFixes = track.filter(
    (point) =>
      fix.timeMs - point.timeMs <= parameters.durationMs && getDistanceM(point, fix) >= MIN_BASELINE_M,
  );
  return (
    earlierFixes.length >= MIN_EARLIER_FIX_COUNT &&
    earlierFixes.every(
      (point) => getBearingDifferenceDeg(getBearingDeg(point, fix), fix.courseDeg) <= parameters.toleranceDeg,
    )
  );
}

/** Whether a vessel on a steady course is following the route, as opposed to crossing it or running beside it. */
export function isFollowingRoute({ offsetM, courseDifferenceDeg, isConverging }: RouteAlignment): boolean {
  if (!isConverging)
    return offsetM <= parameters.maxOffsetM && courseDifferenceDeg <= parameters.maxDivergenceDeg;
  const offsetReductionM =
    parameters.convergenceDistanceM * Math.sin(courseDifferenceDeg * RADIANS_PER_DEGREE);
  return (
    offsetM - offsetReductionM <= parameters.maxOffsetM && courseDifferenceDeg <= parameters.maxConvergenceDeg
  );
}
