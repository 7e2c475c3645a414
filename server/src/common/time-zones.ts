import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import type { Coordinate } from './geometry.js';
import { DAY_MS } from './units.js';

// All zone arithmetic uses moment-timezone's bundled data. Node's own data predates British Columbia's
// permanent UTC−7 and would be an hour off there in winter.

export function getTimeZone({ lat, lon }: Coordinate): string {
  return lookUpTimeZone(lat, lon);
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Returns the calendar date in `timeZone` as YYYY-MM-DD. */
export function getLocalDate(timeMs: number, timeZone: string): string {
  return moment.tz(timeMs, timeZone).format('YYYY-MM-DD');
}

export function getLocalMinuteOfDay(timeMs: number, timeZone: string): number {
  const localTime = moment.tz(timeMs, timeZone);
  return localTime.hours() * 60 + localTime.minutes();
}

/** Converts a date (YYYY-MM-DD) and a wall-clock time (HH:mm) in `timeZone` to epoch milliseconds. */
export function parseLocalTime(date: string, time: string, timeZone: string): number {
  return moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', timeZone).valueOf();
}

export function formatClockTime(timeMs: number, timeZone: string): string {
  return moment.tz(timeMs, timeZone).format('h:mm A');
}

/** Adds calendar days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
