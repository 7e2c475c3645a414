import { sumBy } from 'es-toolkit';
import { addDays, getLocalDate, parseLocalTime } from '../common/time-zones.js';
import { SECOND_MS } from '../common/units.js';
import type { SailingCalendar } from './scheduled-sailings.js';
import { getLastServiceDate, getRouteId, getTerminalNames } from './timetable.js';

export interface TimetableStatus {
  agencyName: string;
  lastServiceDate: string | null;
  /** Zero or negative for an expired timetable. */
  expiresInS: number;
  /** The gaps that begin on or before `lastServiceDate`. `to` is null for a route with no later sailing. */
  gaps: { routeName: string; from: string; to: string | null }[];
}

export function getTimetableStatus(calendar: SailingCalendar, nowMs: number): TimetableStatus {
  const { agencyName, timeZone } = calendar.timetable;
  const lastServiceDate = getLastServiceDate(calendar.timetable);
  if (lastServiceDate === null) return { agencyName, lastServiceDate, expiresInS: 0, gaps: [] };
  const expiryMs = parseLocalTime(addDays(lastServiceDate, 1), '00:00', timeZone);
  const gaps = calendar
    .getRouteGaps(getLocalDate(nowMs, timeZone))
    .filter(({ startDate }) => startDate <= lastServiceDate)
    .map(({ crossing, startDate, endDate }) => ({
      routeName: getTerminalNames(crossing),
      from: startDate,
      to: endDate,
    }));
  return { agencyName, lastServiceDate, expiresInS: Math.round((expiryMs - nowMs) / SECOND_MS), gaps };
}

/** Returns a line for the timetable, and an indented line for each gap. */
export function formatTimetableStatus({ timetable }: SailingCalendar, status: TimetableStatus): string {
  const { agencyName, timeZone, crossings, services } = timetable;
  const { lastServiceDate, expiresInS, gaps } = status;
  const routeCount = new Set(crossings.map(getRouteId)).size;
  const departureCount = sumBy(services, ({ departures }) => departures.length);
  const validity =
    expiresInS > 0
      ? `last sailing on ${lastServiceDate}`
      : `expired${lastServiceDate ? ` on ${lastServiceDate}` : ''}, so it gives no sailings today`;
  return [
    `${agencyName} (${timeZone}), routes: ${routeCount}, departures: ${departureCount}, ${validity}`,
    ...gaps.map(
      ({ routeName, from, to }) => `  ${routeName}: no sailing from ${from}${to ? ` to ${to}` : ' on'}`,
    ),
  ].join('\n');
}
