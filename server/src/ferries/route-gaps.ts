import { range, uniqBy } from 'es-toolkit';
import { addDays } from '../common/time-zones.js';
import { type Crossing, getRouteId, isServiceRunning, type Timetable } from './timetable.js';

/** A route that sails once a week has six days between its sailings. */
const MIN_GAP_DAY_COUNT = 7;
const SEARCHED_DAY_COUNT = 400;

/** Dates on which a timetable has no sailing of one of its routes. They are inclusive, as YYYY-MM-DD. */
export interface RouteGap {
  /** Either direction of the route. */
  crossing: Crossing;
  startDate: string;
  /** Null when the timetable has no later sailing of the route. */
  endDate: string | null;
}

/** Returns the gaps that include `today` or begin after it. The `startDate` of a current gap is `today`. */
export function findRouteGaps({ crossings, services }: Timetable, today: string): RouteGap[] {
  const routeIds = crossings.map(getRouteId);
  const routeServices = services.map((service) => ({
    service,
    routeIds: new Set(service.departures.map(([crossingIndex]) => routeIds[crossingIndex])),
  }));
  const dayOffsets = range(-MIN_GAP_DAY_COUNT, SEARCHED_DAY_COUNT);
  const runningServicesByDay = dayOffsets.map((dayOffset) => {
    const date = addDays(today, dayOffset);
    return routeServices.filter(({ service }) => isServiceRunning(service, date));
  });

  return uniqBy(crossings, getRouteId).flatMap((crossing) => {
    const routeId = getRouteId(crossing);
    const serviceDayOffsets = dayOffsets.filter((_dayOffset, index) =>
      runningServicesByDay[index]?.some((running) => running.routeIds.has(routeId)),
    );
    return [-Infinity, ...serviceDayOffsets].flatMap((previousOffset, index) => {
      const nextOffset = serviceDayOffsets[index] ?? SEARCHED_DAY_COUNT;
      const emptyDayCount = nextOffset - previousOffset - 1;
      if (emptyDayCount < MIN_GAP_DAY_COUNT || nextOffset <= 0) return [];
      return {
        crossing,
        startDate: addDays(today, Math.max(previousOffset + 1, 0)),
        endDate: nextOffset === SEARCHED_DAY_COUNT ? null : addDays(today, nextOffset - 1),
      };
    });
  });
}

export function isDateInGap(date: string, { startDate, endDate }: RouteGap): boolean {
  return date >= startDate && (endDate === null || date <= endDate);
}
