import type { Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import type { Spot } from '@/spots/spot';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

export type Prediction = Schemas['Prediction'];

/** A saved spot, or a pin that is not saved yet. */
export type ForecastTarget = Spot | Coordinate;

export const FORECAST_HORIZON_MS = 3 * HOUR_MS;
/** How long after its arrival a wake stays in the headline. */
const ARRIVING_DURATION_MS = 2 * MINUTE_MS;

export function getArrivalTimeMs(prediction: Prediction): number {
  return Date.parse(prediction.arrivalTime);
}

/** Returns the wakes that are arriving or still to come, filtered ones included. */
export function getDueWakes(predictions: readonly Prediction[], nowMs: number): Prediction[] {
  return predictions.filter((prediction) => getArrivalTimeMs(prediction) + ARRIVING_DURATION_MS > nowMs);
}

export function findNextWake(predictions: readonly Prediction[], nowMs: number): Prediction | undefined {
  return getDueWakes(predictions, nowMs).find((prediction) => prediction.filterReason === null);
}
