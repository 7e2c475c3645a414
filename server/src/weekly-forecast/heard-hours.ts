import { groupBy, range } from 'es-toolkit';
import { getLocalMinuteOfDay } from '../common/time-zones.js';
import { HOUR_MS, MINUTE_MS } from '../common/units.js';
import type { TimeInterval } from '../reception/reception.js';
import { mergeIntervals } from '../ship-history/history-tracks.js';

export const HISTORY_DAY_COUNT = 28;
export const HOURS_PER_DAY = 24;
/** With fewer days, the counts of one hour of the day are mostly noise, and all hours are pooled. */
export const MIN_HOURLY_DAY_COUNT = 7;
/** A ship stays in range for longer than this, so a shorter outage loses no pass. */
const MAX_OUTAGE_MS = 10 * MINUTE_MS;

export function getHourStartMs(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS) * HOUR_MS;
}

export function getLocalHour(timeMs: number, timeZone: string): number {
  return Math.floor((getLocalMinuteOfDay(timeMs, timeZone) * MINUTE_MS) / HOUR_MS);
}

/** Returns the starts of the latest four weeks' worth of whole hours that lie in `intervals`, in time order. */
export function selectHeardHours(intervals: readonly TimeInterval[]): number[] {
  return mergeIntervals(intervals, MAX_OUTAGE_MS)
    .flatMap(({ startMs, endMs }) =>
      range(Math.ceil(startMs / HOUR_MS), Math.floor(endMs / HOUR_MS)).map(
        (hourIndex) => hourIndex * HOUR_MS,
      ),
    )
    .slice(-HISTORY_DAY_COUNT * HOURS_PER_DAY);
}

/** Returns, for each local hour of the day from 0 to 23, the heard hours that stand for it. */
export function groupByHourOfDay(heardHoursMs: readonly number[], timeZone: string): (readonly number[])[] {
  const hoursMsByHourOfDay = groupBy(heardHoursMs, (startMs) => getLocalHour(startMs, timeZone));
  return range(HOURS_PER_DAY).map((hourOfDay) => {
    const hoursMs = hoursMsByHourOfDay[hourOfDay] ?? [];
    return hoursMs.length >= MIN_HOURLY_DAY_COUNT ? hoursMs : heardHoursMs;
  });
}
