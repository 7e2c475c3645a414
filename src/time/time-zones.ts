import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import type { Coordinate } from '@/geometry/coordinates';

// All zone arithmetic uses moment-timezone's bundled data. A phone's own data may predate British Columbia's
// permanent UTC−7 and would be an hour off there in winter.

export function getTimeZone({ lat, lon }: Coordinate): string {
  return lookUpTimeZone(lat, lon);
}

export function getDeviceTimeZone(): string {
  return moment.tz.guess(true);
}

/** Formats with moment's tokens, such as 'ddd, MMM D'. */
export function formatLocalTime(timeMs: number, timeZone: string, pattern: string): string {
  return moment.tz(timeMs, timeZone).format(pattern);
}

export function formatClockTime(timeMs: number, timeZone: string): string {
  return formatLocalTime(timeMs, timeZone, 'h:mm A');
}

/** Returns "2:20 PM" on the day of `nowMs`, else "Jan 9, 2:20 PM". */
export function formatDayAndTime(timeMs: number, timeZone: string, nowMs: number): string {
  const isSameDay = moment.tz(timeMs, timeZone).isSame(nowMs, 'day');
  return formatLocalTime(timeMs, timeZone, isSameDay ? 'h:mm A' : 'MMM D, h:mm A');
}

/** Converts HH:mm to "9:00 PM", with a no-break space. */
export function formatTimeOfDay(value: string): string {
  return moment.utc(value, 'HH:mm').format('h:mm\u00A0A');
}
