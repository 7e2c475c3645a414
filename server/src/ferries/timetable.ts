import type { Coordinate, LonLat } from '../common/geometry.js';

export interface Terminal extends Coordinate {
  /** Shared by the berths of one station. */
  id: string;
  name: string;
}

/** The path from one terminal to the next, in one direction. */
export interface Crossing {
  agencyName: string;
  routeName: string;
  origin: Terminal;
  destination: Terminal;
  waypoints: LonLat[];
}

/** An arrival more than this many days after the start of its service day is invalid. */
export const MAX_SERVICE_DAY_COUNT = 3;

/** Times count seconds from the start of the service day, and can exceed 24 h. */
export type Departure = [crossingIndex: number, departureS: number, arrivalS: number];

/** The departures that run on the same days. Dates are YYYY-MM-DD. */
export interface Service {
  /** `weekdays` counts from Sunday as 0. */
  calendar: { startDate: string; endDate: string; weekdays: number[] } | null;
  addedDates: string[];
  removedDates: string[];
  departures: Departure[];
}

/** The ferry routes of one agency in a GTFS feed. */
export interface Timetable {
  agencyName: string;
  timeZone: string;
  crossings: Crossing[];
  services: Service[];
}

/** Identifies the route between two terminals, in either direction and in every edition of the feed. */
export function getRouteId({ agencyName, origin, destination }: Crossing): string {
  return [agencyName, ...[origin.id, destination.id].sort()].join('/');
}

export function getTerminalNames({ origin, destination }: Crossing): string {
  return `${origin.name} – ${destination.name}`;
}

export function isServiceRunning({ calendar, addedDates, removedDates }: Service, date: string): boolean {
  if (addedDates.includes(date)) return true;
  if (!calendar || removedDates.includes(date)) return false;
  const { startDate, endDate, weekdays } = calendar;
  return date >= startDate && date <= endDate && weekdays.includes(new Date(date).getUTCDay());
}

/** Returns the last date with a ferry service, or null when no date has one. */
export function getLastServiceDate({ services }: Timetable): string | null {
  const dates = services.flatMap(({ calendar, addedDates }) => [calendar?.endDate ?? [], addedDates].flat());
  return dates.sort().at(-1) ?? null;
}
