import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

// All zone arithmetic uses moment-timezone's bundled data. A phone's own data may predate British Columbia's
// permanent UTC−7 and would be an hour off there in winter. This build has the five years on each side of its
// release, and is 0.7 MB smaller than the full one.

export { getTimeZone } from './time-zone-lookup';

export function getDeviceTimeZone(): string {
  return moment.tz.guess(true);
}

/** Formats with moment's tokens, such as 'ddd, MMM D'. For a clock time, use `formatClockTime`. */
export function formatLocalTime(timeMs: number, timeZone: string, pattern: string): string {
  return moment.tz(timeMs, timeZone).format(pattern);
}

/** Returns "CST" when the phone's clock shows another time at `timeMs` than clocks in `timeZone`, else `null`. */
export function getZoneLabel(timeMs: number, timeZone: string): string | null {
  const time = moment.tz(timeMs, timeZone);
  if (time.utcOffset() === -new Date(timeMs).getTimezoneOffset()) return null;
  // The zone data calls British Columbia's permanent UTC−7 "MST". People there know it as Pacific daylight time.
  if (timeZone === 'America/Vancouver' && time.zoneAbbr() === 'MST') return 'PDT';
  return time.zoneAbbr().replace(/^[+-]/, 'UTC$&');
}

function formatWithZoneLabel(timeMs: number, timeZone: string, pattern: string): string {
  const text = formatLocalTime(timeMs, timeZone, pattern);
  const zoneLabel = getZoneLabel(timeMs, timeZone);
  return zoneLabel ? `${text} ${zoneLabel}` : text;
}

/** Returns "2:20 PM", or "2:20 PM CST" on a phone in another zone. */
export function formatClockTime(timeMs: number, timeZone: string): string {
  return formatWithZoneLabel(timeMs, timeZone, 'h:mm A');
}

/** Returns "5 PM", or "5 PM CST" on a phone in another zone. */
export function formatClockHour(timeMs: number, timeZone: string): string {
  return formatWithZoneLabel(timeMs, timeZone, 'h A');
}

/** Returns "2:20 PM" in every zone. The caller shows `getZoneLabel` beside it, or once for a table. */
export function formatBareClockTime(timeMs: number, timeZone: string): string {
  return formatLocalTime(timeMs, timeZone, 'h:mm A');
}

/** Returns the clock time on the day of `nowMs`, else "Jan 9, 2:20 PM". */
export function formatDayAndTime(timeMs: number, timeZone: string, nowMs: number): string {
  const isSameDay = moment.tz(timeMs, timeZone).isSame(nowMs, 'day');
  return formatWithZoneLabel(timeMs, timeZone, isSameDay ? 'h:mm A' : 'MMM D, h:mm A');
}

/** Converts HH:mm to "9:00 PM", with a no-break space. */
export function formatTimeOfDay(value: string): string {
  return moment.utc(value, 'HH:mm').format('h:mm\u00A0A');
}
