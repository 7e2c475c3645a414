import { MINUTE_MS } from '../common/units.js';
import type { PredictionResponse } from './forecast.schemas.js';
import type { Prediction } from './predictions.js';

/** A wave counts as passed, and the rider is asked to rate it, this long after its arrival. */
const PASSED_DELAY_MS = 15 * MINUTE_MS;

export function toPredictionResponse(
  { passTimeMs, arrivalTimeMs, earliestArrivalTimeMs, latestArrivalTimeMs, ...fields }: Prediction,
  nowMs: number,
): PredictionResponse {
  return {
    ...fields,
    passTime: new Date(passTimeMs).toISOString(),
    arrivalTime: new Date(arrivalTimeMs).toISOString(),
    earliestArrivalTime: new Date(earliestArrivalTimeMs).toISOString(),
    latestArrivalTime: new Date(latestArrivalTimeMs).toISOString(),
    state: nowMs >= arrivalTimeMs + PASSED_DELAY_MS ? 'passed' : 'upcoming',
  };
}
