import { range } from 'es-toolkit';
import { AccuracyRecord } from '../../src/accuracy/accuracy-record.js';
import { AccuracyRepository } from '../../src/accuracy/accuracy-repository.js';
import type { ForecastOutcome } from '../../src/accuracy/accuracy-totals.js';
import { AccuracyService } from '../../src/accuracy/accuracy.service.js';
import { MINUTE_MS } from '../../src/common/units.js';
import type { TestServer } from './test-server.js';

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

export async function storeOutcomes(server: TestServer, outcomes: ForecastOutcome[]) {
  const { totals } = new AccuracyRecord([], 0).addOutcomes(outcomes, server.clock.timeMs);
  await server.app.get(AccuracyRepository).saveTotals([...totals]);
  await server.app.get(AccuracyService).loadRecord();
}
