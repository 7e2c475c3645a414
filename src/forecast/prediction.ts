import type { Schemas } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import type { Spot } from '@/spots/spot';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

export type Prediction = Schemas['Prediction'];
/** A cargo ship or tanker of unknown length, whose wake has a time and no quality. */
export type UnsizedShip = Schemas['UnsizedShip'];

/** A saved spot, or a pin that is not saved yet. */
export type ForecastTarget = Spot | Coordinate;

export const FORECAST_HORIZON_MS = 3 * HOUR_MS;
/** How long after its arrival a wake stays in the headline. */
export const ARRIVING_DURATION_MS = 2 * MINUTE_MS;

export function getArrivalTimeMs({ arrivalTime }: Prediction | UnsizedShip): number {
  return Date.parse(arrivalTime);
}

export function getEndTimeMs({ endTime }: Prediction): number {
  return Date.parse(endTime);
}

/** Returns when to be in the water: in a channel the long wave can come as soon as the ship is abeam. Else null. */
export function getReadyTimeMs(prediction: Prediction): number | null {
  const passTimeMs = Date.parse(prediction.passTime);
  return prediction.channel && passTimeMs <= getArrivalTimeMs(prediction) - MINUTE_MS ? passTimeMs : null;
}

/** Whether the wake is safe and passes the spot's filters. */
export function isRideable({ filterReason, isUnsafe }: Prediction | UnsizedShip): boolean {
  return filterReason === null && !isUnsafe;
}

/** Returns the wakes that are arriving or still to come, filtered ones included. */
export function getDueWakes<Wake extends Prediction | UnsizedShip>(
  wakes: readonly Wake[],
  nowMs: number,
): Wake[] {
  return wakes.filter((wake) => getArrivalTimeMs(wake) + ARRIVING_DURATION_MS > nowMs);
}

/** Returns the due wakes, and those whose set is still running. */
export function getListedWakes(predictions: readonly Prediction[], nowMs: number): Prediction[] {
  return predictions.filter((prediction) => getEndTimeMs(prediction) > nowMs);
}

export function findNextWake<Wake extends Prediction | UnsizedShip>(
  wakes: readonly Wake[],
  nowMs: number,
): Wake | undefined {
  return getDueWakes(wakes, nowMs).find(isRideable);
}
