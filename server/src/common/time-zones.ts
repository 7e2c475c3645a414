import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from './units.js';

// All zone arithmetic uses moment-timezone's bundled data. Node's own data predates British Columbia's
// permanent UTC−7 and would be an hour off there in winter.

export { getTimeZone } from './time-zone-lookup.js';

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
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone`);
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  return wallClockMs + zone.parse(wallClockMs) * MINUTE_MS;
}

/** Returns "2:20 PM", or "2:20 PM CST" when clocks in `viewerTimeZone` show another time. */
export function formatClockTime(timeMs: number, timeZone: string, viewerTimeZone = timeZone): string {
  const time = moment.tz(timeMs, timeZone);
  const clockTime = time.format('h:mm A');
  if (time.utcOffset() === moment.tz(timeMs, viewerTimeZone).utcOffset()) return clockTime;
  // The zone data calls British Columbia's permanent UTC−7 "MST". People there know it as Pacific daylight time.
  if (timeZone === 'America/Vancouver' && time.zoneAbbr() === 'MST') return `${clockTime} PDT`;
  return `${clockTime} ${time.zoneAbbr().replace(/^[+-]/, 'UTC$&')}`;
}

/** Adds calendar days to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}
