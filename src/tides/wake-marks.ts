import { orderBy } from 'es-toolkit';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';

/** Returns the wakes that get a dot: those that pass the spot's filters, and of two too close to tell apart the better. */
export function selectMarkedWakes(wakes: readonly Prediction[], minIntervalMs: number): Prediction[] {
  const candidates = wakes.filter(({ filterReason }) => filterReason === null);
  const markedWakes: Prediction[] = [];
  for (const wake of orderBy(candidates, ['quality'], ['desc'])) {
    const isApart = markedWakes.every(
      (marked) => Math.abs(getArrivalTimeMs(marked) - getArrivalTimeMs(wake)) >= minIntervalMs,
    );
    if (isApart) markedWakes.push(wake);
  }
  return markedWakes;
}
