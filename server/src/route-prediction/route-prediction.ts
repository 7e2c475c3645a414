import { METERS_PER_SECOND_PER_KNOT, SECOND_MS } from '../common/units.js';
import { MIN_UNDER_WAY_SPEED_KN, type VesselFix } from '../vessels/vessel.js';
import type { TrackPoint } from '../wakes/track.js';

/** A fix whose speed and course are known. */
export interface MovingFix extends TrackPoint {
  courseDeg: number;
}

export interface PredictedPoint extends TrackPoint {
  /** Half the width of the time range in which the vessel is expected here. */
  uncertaintyMs: number;
  /** The standard deviation of `speedKn`, as a fraction of it. */
  speedSpreadFraction: number;
  /** Estimated probability that the vessel makes a wake here. It falls at a fork and after a stop. */
  probability: number;
}

export interface RoutePrediction {
  source: 'route' | 'dead-reckoning';
  /** Starts at the fix that the prediction was made from. */
  points: PredictedPoint[];
}

/** Omits the fixes whose speed is unknown. */
export function toTrack(fixes: readonly VesselFix[]): TrackPoint[] {
  return fixes.flatMap(({ timeMs, lat, lon, sog }) =>
    sog === null ? [] : [{ timeMs, lat, lon, speedKn: sog }],
  );
}

export function toMovingFix({ timeMs, lat, lon, sog, cog }: VesselFix): MovingFix | null {
  if (sog === null || cog === null || sog < MIN_UNDER_WAY_SPEED_KN) return null;
  return { timeMs, lat, lon, speedKn: sog, courseDeg: cog };
}

export function toObservedPoint({ timeMs, lat, lon, speedKn }: TrackPoint): PredictedPoint {
  return { timeMs, lat, lon, speedKn, uncertaintyMs: 0, speedSpreadFraction: 0, probability: 1 };
}

export function getTravelTimeMs(distanceM: number, speedKn: number): number {
  return (distanceM / (speedKn * METERS_PER_SECOND_PER_KNOT)) * SECOND_MS;
}
