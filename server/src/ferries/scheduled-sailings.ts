import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { getLocalDate, parseLocalTime } from '../common/time-zones.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../common/units.js';
import { findRouteGaps, type RouteGap } from './route-gaps.js';
import { type Crossing, isServiceRunning, MAX_SERVICE_DAY_COUNT, type Timetable } from './timetable.js';

/** The weekly forecast's days in any zone, and the earlier service days that reach into them. */
const MAX_CACHED_DAY_COUNT = 14;

/** One timetabled departure on one crossing. */
export interface ScheduledSailing {
  /** The same on every server and in every edition of the feed. */
  id: string;
  crossing: Crossing;
  departureMs: number;
  arrivalMs: number;
}

/** Expands a timetable into sailings, one service day at a time. */
export class SailingCalendar {
  private readonly sailingsByDate = new LRUCache<string, ScheduledSailing[]>({
    max: MAX_CACHED_DAY_COUNT,
    memoMethod: (date) => expandServiceDay(this.timetable, date),
  });
  private readonly gapsByDate = new LRUCache<string, RouteGap[]>({
    max: 1,
    memoMethod: (today) => findRouteGaps(this.timetable, today),
  });

  constructor(readonly timetable: Timetable) {}

  getRouteGaps(today: string): RouteGap[] {
    return this.gapsByDate.memo(today);
  }

  /** Returns the sailings that are at sea at some time from `fromMs` to `toMs`. */
  getSailings(fromMs: number, toMs: number, crossings?: ReadonlySet<Crossing>): ScheduledSailing[] {
    const { timeZone } = this.timetable;
    const firstDayMs = Date.parse(getLocalDate(fromMs, timeZone)) - (MAX_SERVICE_DAY_COUNT - 1) * DAY_MS;
    // The service day on which the clocks go forward starts at 23:00 of the day before.
    const lastDayMs = Date.parse(getLocalDate(toMs + HOUR_MS, timeZone));
    const sailings: ScheduledSailing[] = [];
    for (let dayMs = firstDayMs; dayMs <= lastDayMs; dayMs += DAY_MS) {
      for (const sailing of this.sailingsByDate.memo(getLocalDate(dayMs, 'UTC'))) {
        if (crossings && !crossings.has(sailing.crossing)) continue;
        if (sailing.arrivalMs >= fromMs && sailing.departureMs <= toMs) sailings.push(sailing);
      }
    }
    return uniqBy(sailings, ({ id }) => id);
  }
}

function expandServiceDay({ timeZone, crossings, services }: Timetable, date: string): ScheduledSailing[] {
  // GTFS counts from noon minus 12 h, which differs from midnight on the days when the clocks change.
  const dayStartMs = parseLocalTime(date, '12:00', timeZone) - 12 * HOUR_MS;
  const sailings = services
    .filter((service) => isServiceRunning(service, date))
    .flatMap(({ departures }) => departures)
    .flatMap(([crossingIndex, departureS, arrivalS]) => {
      const crossing = crossings[crossingIndex];
      if (!crossing) return [];
      const departureMs = dayStartMs + departureS * SECOND_MS;
      const id = [crossing.agencyName, crossing.origin.id, crossing.destination.id, departureMs].join('/');
      return { id, crossing, departureMs, arrivalMs: dayStartMs + arrivalS * SECOND_MS };
    });
  return sortBy(removeThroughListings(sailings), ['departureMs']);
}

/**
 * Washington State Ferries lists a boat that calls at A, B and C as the trips A–B, B–C and also A–C.
 * A–C is the same boat, and would duplicate its wake.
 */
function removeThroughListings(sailings: ScheduledSailing[]): ScheduledSailing[] {
  const getDepartureKey = (sailing: ScheduledSailing): string =>
    `${sailing.crossing.origin.id} ${sailing.departureMs}`;
  const getArrivalKey = (sailing: ScheduledSailing): string =>
    `${sailing.crossing.destination.id} ${sailing.arrivalMs}`;
  const sailingsByDeparture = groupBy(sailings, getDepartureKey);
  const sailingsByArrival = groupBy(sailings, getArrivalKey);
  return sailings.filter(
    (sailing) =>
      !sailingsByDeparture[getDepartureKey(sailing)]?.some((firstLeg) =>
        sailingsByArrival[getArrivalKey(sailing)]?.some(
          (lastLeg) => firstLeg.arrivalMs <= lastLeg.departureMs,
        ),
      ),
  );
}
