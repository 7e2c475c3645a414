import { type Coordinate, getDestination, getDistanceM } from '../common/geometry.js';
import type { TrackPoint } from '../wakes/track.js';
import { splitTrack } from './track-statistics.js';

export const HIDDEN_DISTANCE_M = 500;
/** Points on the edge of a circle reveal its center, so the center is moved off the end by up to this much. */
const MAX_CENTER_OFFSET_M = 100;
const HIDDEN_RADIUS_M = HIDDEN_DISTANCE_M + MAX_CENTER_OFFSET_M;

/**
 * Returns the parts of `track` that others may see. Everything near its start or end is left out, also where the
 * boat came back there in the middle of the session. `getRandom` returns values in [0, 1).
 */
export function getPublicSegments(
  track: TrackPoint[],
  getRandom: () => number = Math.random,
): TrackPoint[][] {
  const centers = [...track.slice(0, 1), ...track.slice(-1)].map((end) =>
    getDestination(end, Math.sqrt(getRandom()) * MAX_CENTER_OFFSET_M, getRandom() * 360),
  );
  const isHidden = (point: Coordinate): boolean =>
    centers.some((center) => getDistanceM(center, point) <= HIDDEN_RADIUS_M);
  const hiddenPoints = new Set(track.filter(isHidden));
  // A hidden point ends up alone in its segment, and so does a visible one between two hidden ones.
  return splitTrack(track, (from, to) => hiddenPoints.has(from) || hiddenPoints.has(to)).filter(
    (segment) => segment.length > 1,
  );
}

export function isWithinSegments(segments: TrackPoint[][], timeMs: number): boolean {
  return segments.some(
    (segment) =>
      (segment[0]?.timeMs ?? Infinity) <= timeMs && timeMs <= (segment.at(-1)?.timeMs ?? -Infinity),
  );
}
