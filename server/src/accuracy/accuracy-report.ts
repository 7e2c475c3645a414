import { round, uniq } from 'es-toolkit';
import { MINUTE_MS } from '../common/units.js';
import { LEADS_MIN, MAX_ACCURATE_ERROR_MS } from './accuracy-parameters.js';
import type { AccuracyRecord } from './accuracy-record.js';
import type { AccuracyReport, LocalAccuracyResponse } from './accuracy.schemas.js';
import { getWindowScale } from './window-calibration.js';

const RIDER_LEAD_MIN = 20;
/** About ten transits of a region. With fewer, a figure in tenths is mostly noise. */
export const MIN_RIDER_FORECAST_COUNT = 100;

export function createLocalAccuracy(
  record: AccuracyRecord,
  regionId: string,
): LocalAccuracyResponse['accuracy'] {
  const { forecastCount, accurateCount } = record.getCounts(regionId, RIDER_LEAD_MIN);
  if (forecastCount < MIN_RIDER_FORECAST_COUNT) return null;
  const toleranceMinutes = MAX_ACCURATE_ERROR_MS / MINUTE_MS;
  return { leadMinutes: RIDER_LEAD_MIN, toleranceMinutes, forecastCount, accurateCount };
}

export function createAccuracyReport(record: AccuracyRecord): AccuracyReport {
  const regionIds = uniq(record.totals.map(({ regionId }) => regionId)).sort();
  return regionIds.flatMap((regionId) =>
    LEADS_MIN.flatMap((leadMin) => {
      const counts = record.getCounts(regionId, leadMin);
      const { forecastCount, unmarkedCount } = counts;
      if (forecastCount === 0) return [];
      return {
        regionId,
        leadMinutes: leadMin,
        forecastCount,
        accurateFraction: getFraction(counts.accurateCount, forecastCount),
        possibleFraction: getFraction(forecastCount - unmarkedCount, forecastCount),
        unmarkedTrueFraction: getFraction(counts.unmarkedTrueCount, unmarkedCount),
        insideWindowFraction: getFraction(counts.insideWindowCount, counts.passCount),
        windowScale: round(getWindowScale(record.getWindowScales(regionId), leadMin * MINUTE_MS), 2),
      };
    }),
  );
}

function getFraction(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : round(count / totalCount, 3);
}
