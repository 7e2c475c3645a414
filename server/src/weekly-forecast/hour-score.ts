import { maxBy, mean, range, sumBy } from 'es-toolkit';

const BREEZY_WIND_KN = 8;
const CHOPPY_WIND_KN = 13;
const BLOWN_OUT_WIND_KN = 20;
const BREEZY_PENALTY = 1;
const CHOPPY_PENALTY = 3;
const MAX_WINDOW_HOUR_COUNT = 3;
/** A window includes only hours that score within this much of the day's best. */
const WINDOW_SCORE_TOLERANCE = 1;

export interface HourConditions {
  isDaylight: boolean;
  /** Of the best timetabled wake, or 0. */
  scheduledQuality: number;
  /** The best quality in this hour of the day on each day that was heard, with 0 for a day without a ship. */
  pastQualities: readonly number[];
  windKn: number | null;
}

/** Returns the expected quality of the hour's best wake, less a penalty for wind. It is not rounded. */
export function scoreHour({ isDaylight, scheduledQuality, pastQualities, windKn }: HourConditions): number {
  if (!isDaylight) return 0;
  const expectedQuality =
    pastQualities.length === 0
      ? scheduledQuality
      : mean(pastQualities.map((quality) => Math.max(quality, scheduledQuality)));
  return Math.max(0, expectedQuality - getWindPenalty(windKn));
}

/** An unknown wind costs as much as a breeze, so that it never ranks as calm. */
function getWindPenalty(windKn: number | null): number {
  if (windKn === null) return BREEZY_PENALTY;
  if (windKn >= BLOWN_OUT_WIND_KN) return Infinity;
  if (windKn >= CHOPPY_WIND_KN) return CHOPPY_PENALTY;
  return windKn >= BREEZY_WIND_KN ? BREEZY_PENALTY : 0;
}

/** Returns the indexes of the best run of up to three hours around the best hour, or null if every score rounds to 0. */
export function findBestHourIndexes(scores: readonly number[]): number[] | null {
  const bestScore = Math.max(0, ...scores);
  if (Math.round(bestScore) === 0) return null;
  const getScore = (index: number): number => scores[index] ?? 0;
  const runs = range(scores.length)
    .flatMap((start) => range(1, MAX_WINDOW_HOUR_COUNT + 1).map((length) => range(start, start + length)))
    .filter((run) => run.some((index) => getScore(index) === bestScore))
    .filter((run) =>
      run.every((index) => getScore(index) > 0 && getScore(index) >= bestScore - WINDOW_SCORE_TOLERANCE),
    );
  return maxBy(runs, (run) => sumBy(run, getScore)) ?? null;
}
