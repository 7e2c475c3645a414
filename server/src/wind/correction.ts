import { clamp, mean, sumBy } from 'es-toolkit';
import { normalizeBearingDeg } from '../common/geometry.js';
import { HOUR_MS, RADIANS_PER_DEGREE } from '../common/units.js';

/** How long a model's error persists, measured by `backtest-wind`. */
const RESIDUAL_DECAY_MS = 3 * HOUR_MS;
/** A smaller share of the residual changes nothing that a rider sees, so the hour counts as uncorrected. */
const MIN_RESIDUAL_WEIGHT = 0.1;

const FULL_WEIGHT_DISTANCE_M = 10_000;
export const MAX_BUOY_DISTANCE_M = 40_000;

/** Power law for the wind profile over water, from the 4 m mast of a moored buoy to the models' 10 m. */
const MOORED_BUOY_SPEED_FACTOR = (10 / 4) ** 0.11;
const MOORED_BUOY_ID_PATTERN = /^\d{5}$/;

/** Directions whose mean vector is shorter than this cancel out. */
const MIN_RESULTANT_LENGTH = 0.01;

/** A buoy's reading minus a model's forecast for the same position and time. */
export interface Residual {
  timeMs: number;
  speedKn: number;
  distanceWeight: number;
}

/** Returns when the weight of `residual` decays to `MIN_RESIDUAL_WEIGHT`, or `-Infinity` if it starts below it. */
export function getCorrectionEndMs({ timeMs, distanceWeight }: Residual): number {
  if (distanceWeight < MIN_RESIDUAL_WEIGHT) return -Infinity;
  return timeMs + RESIDUAL_DECAY_MS * Math.log(distanceWeight / MIN_RESIDUAL_WEIGHT);
}

/** Adds `residual`, decayed by the time between the reading and `timeMs`, to a model's speed. */
export function correctSpeedKn(speedKn: number, timeMs: number, residual: Residual): number {
  if (timeMs > getCorrectionEndMs(residual)) return speedKn;
  const timeWeight = Math.exp(-Math.abs(timeMs - residual.timeMs) / RESIDUAL_DECAY_MS);
  return Math.max(0, speedKn + residual.speedKn * residual.distanceWeight * timeWeight);
}

/** Returns the share of a buoy's residual that applies `distanceM` away. */
export function getDistanceWeight(distanceM: number): number {
  const weight = (MAX_BUOY_DISTANCE_M - distanceM) / (MAX_BUOY_DISTANCE_M - FULL_WEIGHT_DISTANCE_M);
  return clamp(weight, 0, 1);
}

/** NDBC's files give no anemometer height. Fixed stations, which have letters in their ids, are taken as 10 m. */
export function toTenMeterSpeedKn(stationId: string, speedKn: number): number {
  return MOORED_BUOY_ID_PATTERN.test(stationId) ? speedKn * MOORED_BUOY_SPEED_FACTOR : speedKn;
}

/** Averages directions as unit vectors. Returns `null` for none, and for directions that cancel out. */
export function averageDirectionsDeg(directionsDeg: number[]): number | null {
  const east = sumBy(directionsDeg, (directionDeg) => Math.sin(directionDeg * RADIANS_PER_DEGREE));
  const north = sumBy(directionsDeg, (directionDeg) => Math.cos(directionDeg * RADIANS_PER_DEGREE));
  if (Math.hypot(east, north) <= MIN_RESULTANT_LENGTH * directionsDeg.length) return null;
  return normalizeBearingDeg(Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE));
}

export function averageSpeedsKn(speedsKn: number[]): number | null {
  return speedsKn.length > 0 ? mean(speedsKn) : null;
}
