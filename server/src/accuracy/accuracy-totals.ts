import { sumBy } from 'es-toolkit';
import { MAX_ACCURATE_ERROR_MS, MAX_MATCH_ERROR_MS, MAX_TRUE_ERROR_MS } from './accuracy-parameters.js';
import { CANDIDATE_SCALES } from './window-calibration.js';

export interface ForecastOutcome {
  regionId: string;
  leadMin: number;
  /** Absolute error of the arrival time. Infinity when the vessel made no pass. */
  errorMs: number;
  /** Half the width of the arrival window, before it was multiplied by `windowScale`. */
  uncertaintyMs: number;
  windowScale: number;
  isPossible: boolean;
}

export interface AccuracyCounts {
  forecastCount: number;
  accurateCount: number;
  /** Forecasts that were not marked as possible. */
  unmarkedCount: number;
  unmarkedTrueCount: number;
  /** Forecasts for which a pass was observed. */
  passCount: number;
  /** Passes whose wake arrived inside the window as it was issued. */
  insideWindowCount: number;
  /** Passes whose wake arrived inside the uncalibrated window multiplied by each of `CANDIDATE_SCALES`. */
  insideCountsByScale: number[];
}

/** The counts of one region and lead on one UTC date. */
export interface AccuracyTotals extends AccuracyCounts {
  date: string;
  regionId: string;
  leadMin: number;
}

export function countOutcome({
  errorMs,
  uncertaintyMs,
  windowScale,
  isPossible,
}: ForecastOutcome): AccuracyCounts {
  const hasPass = errorMs <= MAX_MATCH_ERROR_MS;
  const countInside = (scale: number): number => Number(hasPass && errorMs <= scale * uncertaintyMs);
  return {
    forecastCount: 1,
    accurateCount: Number(errorMs <= MAX_ACCURATE_ERROR_MS),
    unmarkedCount: Number(!isPossible),
    unmarkedTrueCount: Number(!isPossible && errorMs <= MAX_TRUE_ERROR_MS),
    passCount: Number(hasPass),
    insideWindowCount: countInside(windowScale),
    insideCountsByScale: CANDIDATE_SCALES.map(countInside),
  };
}

export function sumCounts(counts: readonly AccuracyCounts[]): AccuracyCounts {
  return {
    forecastCount: sumBy(counts, ({ forecastCount }) => forecastCount),
    accurateCount: sumBy(counts, ({ accurateCount }) => accurateCount),
    unmarkedCount: sumBy(counts, ({ unmarkedCount }) => unmarkedCount),
    unmarkedTrueCount: sumBy(counts, ({ unmarkedTrueCount }) => unmarkedTrueCount),
    passCount: sumBy(counts, ({ passCount }) => passCount),
    insideWindowCount: sumBy(counts, ({ insideWindowCount }) => insideWindowCount),
    insideCountsByScale: CANDIDATE_SCALES.map((_, index) =>
      sumBy(counts, ({ insideCountsByScale }) => insideCountsByScale[index] ?? 0),
    ),
  };
}
