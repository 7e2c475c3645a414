import { clamp, median } from 'es-toolkit';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { MAX_ARRIVAL_OFFSET_MINUTES } from '../spots/spots.schemas.js';
import { getWakeDelayS } from '../wakes/wake-model.js';

/** How many of the latest timed ratings set a spot's offset. */
export const TIMED_RATING_COUNT = 5;

interface TimedWave {
  /** As the app showed it, which includes the spot's offset at that time. */
  arrivalTimeMs: number;
  lateMinutes: number;
  passTimeMs: number;
  speedKn: number;
  distanceM: number;
}

/** Returns how late the wave was against the wake model, so that an earlier offset does not cancel itself. */
export function getObservedOffsetMinutes(wave: TimedWave): number {
  const modelArrivalTimeMs = wave.passTimeMs + getWakeDelayS(wave.speedKn, wave.distanceM) * SECOND_MS;
  return Math.round((wave.arrivalTimeMs - modelArrivalTimeMs) / MINUTE_MS + wave.lateMinutes);
}

/** Returns the bounded median in whole minutes. Half a minute rounds toward zero. */
export function getArrivalOffsetMinutes(observedOffsetsMinutes: number[]): number {
  if (observedOffsetsMinutes.length === 0) return 0;
  const offsetMinutes = Math.trunc(median(observedOffsetsMinutes));
  return clamp(offsetMinutes, -MAX_ARRIVAL_OFFSET_MINUTES, MAX_ARRIVAL_OFFSET_MINUTES);
}
