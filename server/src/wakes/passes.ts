import type CheapRuler from 'cheap-ruler';
import { type Coordinate, createRuler, normalizeBearingDeg, toLonLat } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { getProjectionFraction, interpolatePoint, measureDistanceM, type TrackPoint } from './track.js';
import { getWakeDelayS, MAX_PASS_DISTANCE_M, MIN_WAKE_SPEED_KN } from './wake-model.js';

/** Position noise makes several minima of one approach, so those this close in time are one pass. */
const MERGE_INTERVAL_MS = 10 * MINUTE_MS;
/** Across a longer gap between fixes, the path of the ship is unknown. */
export const MAX_FIX_GAP_MS = 20 * MINUTE_MS;
/** The slowest wake needs 49 min to cover the largest pass distance. */
export const MAX_WAKE_DELAY_MS = 50 * MINUTE_MS;
/** A search of recorded tracks with this radius includes the fixes on both sides of the farthest pass. */
export const PASS_SEARCH_RADIUS_M = MAX_PASS_DISTANCE_M + 2500;

/** A closest approach that is near and fast enough for its wake to reach the spot. */
export interface Pass {
  /** The ship at its closest approach. */
  point: TrackPoint;
  /** Index of the track point that ends the segment of the approach. */
  endIndex: number;
  distanceM: number;
  courseDeg: number;
  arrivalTimeMs: number;
}

export interface PassSearchOptions {
  /** Limits the search to the track points from `firstIndex` to `lastIndex`. */
  firstIndex?: number;
  lastIndex?: number;
  /** A ruler for the latitude of the spot, to share between tracks. */
  ruler?: CheapRuler;
}

/** Returns the passes of `spot` along an observed or predicted track, in time order. Its two ends are no passes. */
export function findPasses(
  track: readonly TrackPoint[],
  spot: Coordinate,
  { firstIndex = 0, lastIndex = track.length - 1, ruler = createRuler(spot.lat) }: PassSearchOptions = {},
): Pass[] {
  const passes: Pass[] = [];
  let wasApproaching = false;
  for (let endIndex = firstIndex + 1; endIndex <= lastIndex; endIndex++) {
    const from = track[endIndex - 1];
    const to = track[endIndex];
    if (!from || !to || to.timeMs - from.timeMs > MAX_FIX_GAP_MS) {
      wasApproaching = false;
      continue;
    }
    const fraction = getProjectionFraction(ruler, from, to, spot);
    if (Number.isNaN(fraction)) continue;

    // A minimum lies inside the segment, or at its start when the ship turned away there.
    const hasMinimum = fraction < 1 && (fraction >= 0 || wasApproaching);
    wasApproaching = fraction >= 1;
    if (!hasMinimum) continue;

    const point = interpolatePoint(from, to, Math.max(fraction, 0));
    const distanceM = measureDistanceM(ruler, point, spot);
    if (distanceM > MAX_PASS_DISTANCE_M || point.speedKn < MIN_WAKE_SPEED_KN) continue;
    addPass(passes, {
      point,
      endIndex,
      distanceM,
      courseDeg: normalizeBearingDeg(ruler.bearing(toLonLat(from), toLonLat(to))),
      arrivalTimeMs: point.timeMs + getWakeDelayS(point.speedKn, distanceM) * SECOND_MS,
    });
  }
  return passes;
}

function addPass(passes: Pass[], pass: Pass): void {
  const previous = passes.at(-1);
  if (!previous || pass.point.timeMs - previous.point.timeMs > MERGE_INTERVAL_MS) passes.push(pass);
  else if (pass.distanceM < previous.distanceM) passes[passes.length - 1] = pass;
}
