import { type Coordinate, getBearingDeg, getDestination, getDistanceM } from '../common/geometry.js';
import { RADIANS_PER_DEGREE } from '../common/units.js';
import { findNearestWater, isOnLand, isWakeBlocked } from '../geography/land.js';

/** Gauges are on piers and pins on beaches, which the coarse shoreline maps as land. */
const MAX_SHORE_DISTANCE_M = 1000;
/** Angles off the direct line, the shortest detour first. */
const DETOUR_ANGLES_DEG = [0, 20, -20, 40, -40, 55, -55];

/**
 * Estimates the distance by water, along a straight line or one with a single turn around a headland. Returns `null`
 * when land blocks all of them. Two points in a channel that the shoreline lacks count as connected.
 */
export function getWaterDistanceM(from: Coordinate, to: Coordinate): number | null {
  const start = findNearestWater(from, MAX_SHORE_DISTANCE_M);
  const end = findNearestWater(to, MAX_SHORE_DISTANCE_M);
  const distanceM = getDistanceM(from, to);
  if (!start || !end) return start || end ? null : distanceM;

  const bearingDeg = getBearingDeg(start, end);
  const halfDistanceM = getDistanceM(start, end) / 2;
  for (const angleDeg of DETOUR_ANGLES_DEG) {
    const detourFactor = 1 / Math.cos(angleDeg * RADIANS_PER_DEGREE);
    const turn = getDestination(start, halfDistanceM * detourFactor, bearingDeg + angleDeg);
    if (!isOnLand(turn) && !isWakeBlocked(turn, start) && !isWakeBlocked(turn, end)) {
      return distanceM * detourFactor;
    }
  }
  return null;
}
