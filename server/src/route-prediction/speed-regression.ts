import { clamp } from 'es-toolkit';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { getWeightedMean, type WeightedValue } from './weighted-statistics.js';

const { speedRegression: parameters } = ROUTE_PARAMETERS;

/** One continuation's vote at one step. `value` is the time since the fix, in ms. */
export interface Timing extends WeightedValue {
  speedKn: number;
  /** Of the vessel's speed to the transit's at the fix. */
  logSpeedRatio: number;
}

/**
 * How long a difference in speed lasts depends on the water, but a continuation assumes one decay everywhere. This
 * fits the remaining trend of time against `logSpeedRatio` by ridge regression, and moves each time to where a
 * transit at the vessel's own speed would have it.
 */
export function removeSpeedTrend(timings: readonly Timing[]): Timing[] {
  const meanLogRatio = getWeightedMean(timings, ({ logSpeedRatio }) => logSpeedRatio);
  const meanMs = getWeightedMean(timings, ({ value }) => value);
  const variance = getWeightedMean(timings, ({ logSpeedRatio }) => (logSpeedRatio - meanLogRatio) ** 2);
  const covariance = getWeightedMean(
    timings,
    ({ logSpeedRatio, value }) =>
      (logSpeedRatio - meanLogRatio) *
      clamp(value / meanMs - 1, -parameters.maxDeviationFraction, parameters.maxDeviationFraction),
  );
  const slope = clamp(
    covariance / (variance + parameters.minSpread ** 2),
    -parameters.maxSlope,
    parameters.maxSlope,
  );
  return timings.map(({ value, speedKn, logSpeedRatio, weight }) => ({
    value: value * Math.exp(-slope * logSpeedRatio),
    speedKn,
    logSpeedRatio,
    weight,
  }));
}
