import { MINUTE_MS } from '../common/units.js';
import { interpolate } from '../wakes/track.js';
import { LEADS_MIN } from './accuracy-parameters.js';

/** Gives about 80% at beaches, where headlands and bends add error that the sample points do not have. */
const TARGET_WINDOW_FRACTION = 0.82;
/** With this many passes, half of the correction is applied. It is large because one vessel's errors are correlated. */
const PRIOR_PASS_COUNT = 100;

/** The multiples of the uncalibrated window for which arrivals are counted. A change invalidates stored counts. */
export const CANDIDATE_SCALES = [0.5, 0.6, 0.7, 0.85, 1, 1.2, 1.4, 1.7, 2, 2.5, 3] as const;

/** The multiplier of a region's arrival windows at each of `LEADS_MIN`. */
export type WindowScales = readonly number[];

export const UNCALIBRATED_SCALES: WindowScales = LEADS_MIN.map(() => 1);

/**
 * Returns the scale at which `TARGET_WINDOW_FRACTION` of `passCount` arrivals lie inside the window, shrunk toward 1
 * for a small `passCount`. `insideCounts` has the number of arrivals inside at each of `CANDIDATE_SCALES`.
 */
export function fitWindowScale(insideCounts: readonly number[], passCount: number): number {
  const scale = interpolateTable(insideCounts, CANDIDATE_SCALES, TARGET_WINDOW_FRACTION * passCount);
  return scale ** (passCount / (passCount + PRIOR_PASS_COUNT));
}

export function getWindowScale(scales: WindowScales, leadMs: number): number {
  return interpolateTable(LEADS_MIN, scales, leadMs / MINUTE_MS);
}

/** Interpolates linearly between ascending `inputs`, and returns the first or last output outside their range. */
function interpolateTable(inputs: readonly number[], outputs: readonly number[], input: number): number {
  const index = inputs.findIndex((value) => value >= input);
  if (index <= 0) return outputs.at(index) ?? NaN;
  const [fromInput = NaN, toInput = NaN] = inputs.slice(index - 1);
  const [fromOutput = NaN, toOutput = NaN] = outputs.slice(index - 1);
  return interpolate(fromOutput, toOutput, (input - fromInput) / (toInput - fromInput));
}
