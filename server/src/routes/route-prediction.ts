import { HOUR_MS, MINUTE_MS } from '../common/units.js';
import type { VesselFix } from '../vessels/vessel.js';
import type { TrackPoint } from '../wakes/track.js';

export const FORECAST_HORIZON_MS = 3 * HOUR_MS;
/** Longer than the horizon, because a prediction is used until its fix is 20 min old. */
export const ROUTE_DURATION_MS = FORECAST_HORIZON_MS + 20 * MINUTE_MS;
/** A slower vessel is moored, anchored or drifting. */
export const MIN_UNDER_WAY_SPEED_KN = 2;

/** A fix whose speed and course are known. */
export interface MovingFix extends TrackPoint {
  courseDeg: number;
}

export interface PredictedPoint extends TrackPoint {
  /** Half the width of the time range in which the vessel is expected here. */
  uncertaintyMs: number;
}

export interface RoutePrediction {
  source: 'route' | 'dead-reckoning';
  /** Starts at the fix that the prediction was made from. */
  points: PredictedPoint[];
}

/** Leaves out the fixes whose speed is unknown. */
export function toTrack(fixes: readonly VesselFix[]): TrackPoint[] {
  return fixes.flatMap(({ timeMs, lat, lon, sog }) =>
    sog === null ? [] : [{ timeMs, lat, lon, speedKn: sog }],
  );
}

export function toMovingFix({ timeMs, lat, lon, sog, cog }: VesselFix): MovingFix | null {
  if (sog === null || cog === null || sog < MIN_UNDER_WAY_SPEED_KN) return null;
  return { timeMs, lat, lon, speedKn: sog, courseDeg: cog };
}
