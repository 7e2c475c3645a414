import type CheapRuler from 'cheap-ruler';
import type { Coordinate } from '../common/geometry.js';

export interface TrackPoint extends Coordinate {
  timeMs: number;
  speedKn: number;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function interpolatePoint(from: TrackPoint, to: TrackPoint, fraction: number): TrackPoint {
  return {
    timeMs: interpolate(from.timeMs, to.timeMs, fraction),
    lat: interpolate(from.lat, to.lat, fraction),
    lon: interpolate(from.lon, to.lon, fraction),
    speedKn: interpolate(from.speedKn, to.speedKn, fraction),
  };
}

/** Returns the point of `track` at `timeMs`, or null outside its time range. */
export function getPointAtTime(track: readonly TrackPoint[], timeMs: number): TrackPoint | null {
  const index = track.findIndex((point) => point.timeMs >= timeMs);
  const [from, to] = [track[index - 1], track[index]];
  if (to?.timeMs === timeMs) return to;
  if (!from || !to) return null;
  return interpolatePoint(from, to, (timeMs - from.timeMs) / (to.timeMs - from.timeMs));
}

/**
 * Returns where `target` projects onto the line through `from` and `to`: 0 at `from`, 1 at `to`, and outside
 * that range beyond the ends. Returns NaN when the two coincide.
 */
export function getProjectionFraction(
  { kx, ky }: CheapRuler,
  from: Coordinate,
  to: Coordinate,
  target: Coordinate,
): number {
  return projectVector(
    (target.lon - from.lon) * kx,
    (target.lat - from.lat) * ky,
    (to.lon - from.lon) * kx,
    (to.lat - from.lat) * ky,
  );
}

/** Returns the length of a vector's projection onto an axis, as a fraction of the length of the axis. */
export function projectVector(eastM: number, northM: number, axisEastM: number, axisNorthM: number): number {
  return (eastM * axisEastM + northM * axisNorthM) / (axisEastM * axisEastM + axisNorthM * axisNorthM);
}

/** Measures with a ruler that the caller reuses, for loops where `getDistanceM` would create one per call. */
export function measureDistanceM({ kx, ky }: CheapRuler, from: Coordinate, to: Coordinate): number {
  const eastM = (to.lon - from.lon) * kx;
  const northM = (to.lat - from.lat) * ky;
  return Math.sqrt(eastM * eastM + northM * northM);
}
