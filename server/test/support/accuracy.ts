import { range } from 'es-toolkit';
import type { ForecastOutcome } from '../../src/accuracy/accuracy-totals.js';
import { MINUTE_MS } from '../../src/common/units.js';

/** Returns outcomes at a 20 min lead in Puget Sound, with a window of 2 min either side. */
export function createOutcomes(count: number, overrides: Partial<ForecastOutcome> = {}): ForecastOutcome[] {
  return range(count).map(() => ({
    regionId: 'puget-sound',
    leadMin: 20,
    errorMs: MINUTE_MS,
    uncertaintyMs: 2 * MINUTE_MS,
    windowScale: 1,
    isPossible: false,
    ...overrides,
  }));
}
