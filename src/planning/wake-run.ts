import { maxBy, sumBy } from 'es-toolkit';
import { getArrivalTimeMs, getReadyTimeMs, isRideable, type Prediction } from '@/forecast/prediction';
import { getQualityLevel } from '@/forecast/quality';
import { MINUTE_MS } from '@/time/durations';
import { formatClockTime, formatLocalTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { formatCount } from '@/units/counts';

const MIN_GOOD_QUALITY = 5;
const MIN_SMALL_QUALITY = 3;
const MAX_RUN_DURATION_MS = 45 * MINUTE_MS;
/** A wake is clearly better than the headline's from this many points more. */
const CLEAR_QUALITY_MARGIN = 2;
/** The share of its quality that a wake marked "Possible" adds to a run. */
const POSSIBLE_WAKE_WEIGHT = 0.4;

/** Wakes that one visit to the spot covers. */
export interface WakeRun {
  /** In order of arrival. */
  wakes: Prediction[];
  /** The earliest time at which one of them can begin. */
  readyTimeMs: number;
  startMs: number;
  endMs: number;
}

export function getEarliestWaveTimeMs(prediction: Prediction): number {
  return Math.min(Date.parse(prediction.earliestArrivalTime), getReadyTimeMs(prediction) ?? Infinity);
}

/** Rounds down to the minute that the rider reads. */
export function getLeaveTimeMs(readyTimeMs: number, travelMinutes: number): number {
  return (Math.floor(readyTimeMs / MINUTE_MS) - travelMinutes) * MINUTE_MS;
}

/** Returns the best run that a rider who leaves now can reach: of good wakes if there is one, else of small ones. */
export function findReachableRun(
  predictions: readonly Prediction[],
  nowMs: number,
  travelMinutes: number,
): WakeRun | undefined {
  const reachableWakes = predictions.filter(
    (wake) => getLeaveTimeMs(getEarliestWaveTimeMs(wake), travelMinutes) + MINUTE_MS > nowMs,
  );
  return findBestRun(reachableWakes, MIN_GOOD_QUALITY) ?? findBestRun(reachableWakes, MIN_SMALL_QUALITY);
}

/** Returns the best run of good wakes that are clearly better than `nextWake`. */
export function findBetterRun(predictions: readonly Prediction[], nextWake: Prediction): WakeRun | undefined {
  const laterWakes = predictions.filter((wake) => getArrivalTimeMs(wake) >= getArrivalTimeMs(nextWake));
  return findBestRun(laterWakes, Math.max(MIN_GOOD_QUALITY, nextWake.quality + CLEAR_QUALITY_MARGIN));
}

/** Of equal runs, returns the first. */
function findBestRun(predictions: readonly Prediction[], minQuality: number): WakeRun | undefined {
  const candidates = predictions.filter((wake) => isRideable(wake) && wake.quality >= minQuality);
  const runs = candidates.map((first, index): WakeRun => {
    const startMs = getArrivalTimeMs(first);
    const wakes = candidates
      .slice(index)
      .filter((wake) => getArrivalTimeMs(wake) - startMs <= MAX_RUN_DURATION_MS);
    const readyTimeMs = Math.min(...wakes.map(getEarliestWaveTimeMs));
    return { wakes, readyTimeMs, startMs, endMs: Math.max(...wakes.map(getArrivalTimeMs)) };
  });
  return maxBy(runs, ({ wakes }) =>
    sumBy(wakes, ({ quality, isPossible }) => quality * (isPossible ? POSSIBLE_WAKE_WEIGHT : 1)),
  );
}

/** Returns "3 good wakes, 8:59 to 9:21 AM" or "1 great wake at 8:59 AM", followed by how many are only possible. */
export function describeRun({ wakes, startMs, endMs }: WakeRun, timeZone: string): string {
  const { label } = getQualityLevel(Math.min(...wakes.map(({ quality }) => quality)));
  const endTime = preventLineBreaks(formatClockTime(endMs, timeZone));
  const times =
    wakes.length === 1 ? ` at ${endTime}` : `, ${formatLocalTime(startMs, timeZone, 'h:mm')} to ${endTime}`;
  const description = formatCount(wakes.length, `${label.toLowerCase()} wake`) + times;
  const possibleCount = wakes.filter(({ isPossible }) => isPossible).length;
  if (possibleCount === 0) return description;
  return `${description} (${possibleCount === wakes.length ? '' : `${possibleCount} `}possible)`;
}
