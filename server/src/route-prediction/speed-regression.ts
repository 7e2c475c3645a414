import { clamp } from 'es-toolkit';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { getWeightedMean, type WeightedValue } from './weighted-statistics.js';

const { speedRegression: parameters } = ROUTE_PARAMETERS;

/** One continuation's time and speed at one step. `value` is the time since the fix, in ms. */
export interface Timing extends WeightedValue {
  speedKn: number;
  /** Logarithm of the vessel's speed divided by the transit's, at the fix. */
  logSpeedRatio: number;
}

/**
 * Fits time against `logSpeedRatio` by ridge regression, and adjusts each time to a ratio of 1. This corrects for
 * waterways where a speed difference decays faster or slower than `speedDecayMs`.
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
