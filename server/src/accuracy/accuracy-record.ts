import { groupBy } from 'es-toolkit';
import type { Coordinate } from '../common/geometry.js';
import { DAY_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { LEADS_MIN, RECORD_DAY_COUNT } from './accuracy-parameters.js';
import {
  type AccuracyCounts,
  type AccuracyTotals,
  countOutcome,
  type ForecastOutcome,
  sumCounts,
} from './accuracy-totals.js';
import { fitWindowScale, UNCALIBRATED_SCALES, type WindowScales } from './window-calibration.js';

/** The backtest also replays traffic outside the coverage, which it calibrates as one region. */
const UNCOVERED_REGION_ID = 'uncovered';

/** An immutable snapshot of the last `RECORD_DAY_COUNT` days of scores, and the window scales fitted to them. */
export class AccuracyRecord {
  readonly totals: readonly AccuracyTotals[];
  private readonly scalesByRegionId = new Map<string, WindowScales>();

  constructor(totals: readonly AccuracyTotals[], nowMs: number) {
    const startDate = getStartDate(nowMs);
    this.totals = totals.filter(({ date }) => date >= startDate);
    for (const regionId of new Set(this.totals.map((row) => row.regionId))) {
      const scales = LEADS_MIN.map((leadMin) => {
        const { insideCountsByScale, passCount } = this.getCounts(regionId, leadMin);
        return fitWindowScale(insideCountsByScale, passCount);
      });
      this.scalesByRegionId.set(regionId, scales);
    }
  }

  /** Returns a new record, with `outcomes` counted on the date of `nowMs`. */
  addOutcomes(outcomes: readonly ForecastOutcome[], nowMs: number): AccuracyRecord {
    const date = formatUtcDate(nowMs);
    const addedTotals = outcomes.map((outcome) => ({
      date,
      regionId: outcome.regionId,
      leadMin: outcome.leadMin,
      ...countOutcome(outcome),
    }));
    const groups = groupBy(
      [...this.totals, ...addedTotals],
      (row) => `${row.date} ${row.regionId} ${row.leadMin}`,
    );
    const totals = Object.values(groups).map((rows) =>
      rows.reduce((sum, row) => ({ ...sum, ...sumCounts([sum, row]) })),
    );
    return new AccuracyRecord(totals, nowMs);
  }

  getCounts(regionId: string, leadMin: number): AccuracyCounts {
    return sumCounts(this.totals.filter((row) => row.regionId === regionId && row.leadMin === leadMin));
  }

  getWindowScales(regionId: string): WindowScales {
    return this.scalesByRegionId.get(regionId) ?? UNCALIBRATED_SCALES;
  }
}

export function getRegionId(coordinate: Coordinate): string {
  return findCoverageRegion(coordinate)?.id ?? UNCOVERED_REGION_ID;
}

/** Returns the first UTC date that a record includes at `nowMs`. */
export function getStartDate(nowMs: number): string {
  return formatUtcDate(nowMs - (RECORD_DAY_COUNT - 1) * DAY_MS);
}

export function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
