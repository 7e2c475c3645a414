import { mapValues, round } from 'es-toolkit';
import type { SpotFilters } from '@/spots/spot';

export type TideLimits = Pick<SpotFilters, 'minTideFt' | 'maxTideFt'>;

/** Converts limits between the zero that filters are stored in and the chart datum that riders see. */
export function shiftTideLimits(limits: Partial<TideLimits>, offsetFt: number): Partial<TideLimits> {
  return mapValues(limits, (heightFt) =>
    typeof heightFt === 'number' ? round(heightFt + offsetFt, 3) : null,
  );
}
