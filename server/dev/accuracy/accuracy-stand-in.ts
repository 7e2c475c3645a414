import { range } from 'es-toolkit';
import { LEADS_MIN } from '../../src/accuracy/accuracy-parameters.js';
import { AccuracyRecord } from '../../src/accuracy/accuracy-record.js';
import { AccuracyRepository } from '../../src/accuracy/accuracy-repository.js';
import type { ForecastOutcome } from '../../src/accuracy/accuracy-totals.js';
import { AccuracyService } from '../../src/accuracy/accuracy.service.js';
import { DAY_MS, MINUTE_MS } from '../../src/common/units.js';
import { COVERAGE_REGIONS } from '../../src/geography/coverage.js';
import type { StandIn, StandInContext } from '../stand-in.js';

const FORECAST_COUNT = 120;
const INSIDE_WINDOW_COUNT = 98;

/** Stores a day of scores for every region, so that Spot detail shows its accuracy line from the first start. */
export function createAccuracyStandIn({ hasSampleData, getApp, clock }: StandInContext): StandIn {
  async function seedData(): Promise<string[]> {
    const yesterdayMs = clock.getTimeMs() - DAY_MS;
    const outcomes = COVERAGE_REGIONS.flatMap(({ id }) =>
      LEADS_MIN.flatMap((leadMin) => createOutcomes(id, leadMin)),
    );
    const { totals } = new AccuracyRecord([], yesterdayMs).addOutcomes(outcomes, yesterdayMs);
    await getApp()
      .get(AccuracyRepository)
      .saveTotals([...totals]);
    await getApp().get(AccuracyService).loadRecord();
    return [];
  }

  return hasSampleData ? { seedData } : {};
}

/** The errors are spread evenly, over a range for which the windows need no calibration. */
function createOutcomes(regionId: string, leadMin: number): ForecastOutcome[] {
  const uncertaintyMs = (leadMin * MINUTE_MS) / 10;
  return range(FORECAST_COUNT).map((index) => ({
    regionId,
    leadMin,
    errorMs: (uncertaintyMs * index) / INSIDE_WINDOW_COUNT,
    uncertaintyMs,
    windowScale: 1,
    isPossible: false,
  }));
}
