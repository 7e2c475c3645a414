import { mean, round } from 'es-toolkit';
import { getBearingDifferenceDeg, getDistanceM } from '../common/geometry.js';
import { isInDirection } from '../forecast/filters.js';
import { type ForecastTarget, getArrivalOffsetMs } from '../forecast/predictions.js';
import { getWakeQuality } from '../wakes/wake-model.js';
import { getHourStartMs } from './heard-hours.js';
import type { NearbyCrossing } from './nearby-crossings.js';
import type { PastWake } from './past-wakes.js';
import type { TypicalShips } from './weekly-forecast.schemas.js';

const MIN_GOOD_QUALITY = 5;
const MAX_COURSE_DIFFERENCE_DEG = 60;

/** The wakes that one hour of the day had in the past. */
export interface TypicalHour {
  /** The best quality in each heard hour, or 0. */
  pastQualities: number[];
  typicalShips: TypicalShips | null;
}

/**
 * Summarizes `wakes` for each group of `heardHoursMsByHourOfDay`, under the target's correction and those of its
 * filters that do not depend on the time. Ferries on `timetabledCrossings` are left to the timetable.
 */
export function getTypicalHours(
  wakes: readonly PastWake[],
  heardHoursMsByHourOfDay: readonly (readonly number[])[],
  target: ForecastTarget,
  timetabledCrossings: readonly NearbyCrossing[],
): TypicalHour[] {
  const { direction, includeFerries, minQuality } = target.filters;
  const qualitiesByHourMs = new Map<number, number[]>();
  for (const wake of wakes) {
    const quality = getWakeQuality(wake.heightM * target.correction);
    if (quality < (minQuality ?? 0) || !isInDirection(wake.courseDeg, direction)) continue;
    if (wake.vesselType === 'ferry' && (!includeFerries || isOnCrossing(wake, timetabledCrossings))) continue;
    const hourMs = getHourStartMs(wake.arrivalTimeMs + getArrivalOffsetMs(target));
    const qualities = qualitiesByHourMs.get(hourMs) ?? [];
    qualities.push(quality);
    qualitiesByHourMs.set(hourMs, qualities);
  }

  return heardHoursMsByHourOfDay.map((hoursMs) => {
    const qualitiesByHour = hoursMs.map((hourMs) => qualitiesByHourMs.get(hourMs) ?? []);
    const pastQualities = qualitiesByHour.map((qualities) => Math.max(0, ...qualities));
    if (hoursMs.length === 0) return { pastQualities, typicalShips: null };
    const count = mean(qualitiesByHour.map(({ length }) => length));
    const goodDayRatio =
      pastQualities.filter((quality) => quality >= MIN_GOOD_QUALITY).length / hoursMs.length;
    return { pastQualities, typicalShips: { count: round(count, 2), goodDayRatio: round(goodDayRatio, 2) } };
  });
}

function isOnCrossing(wake: PastWake, crossings: readonly NearbyCrossing[]): boolean {
  return crossings.some(
    ({ abeamPoint, courseDeg, corridorHalfWidthM }) =>
      getBearingDifferenceDeg(wake.courseDeg, courseDeg) <= MAX_COURSE_DIFFERENCE_DEG &&
      getDistanceM(wake, abeamPoint) <= corridorHalfWidthM,
  );
}
