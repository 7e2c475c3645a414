import { STAND_OFF_DISTANCE_TEXTS } from '@/safety/safety-distances';
import { formatStopwatch, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';
import { formatBareClockTime, formatClockTime, formatLocalTime, getTimeZone } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { UnitPreferences } from '@/units/measurements';
import type { SessionOverview, SessionPeriod, WakeMet } from './session';

export function describeFailure(
  failure: NonNullable<WakeMet['failure']>,
  lengthUnit: UnitPreferences['height'],
): string {
  const reasons = {
    'stand-off-zone': `you were within ${STAND_OFF_DISTANCE_TEXTS[lengthUnit]} of a hull or a tow around this wake`,
    'bow-zone': 'you were in the zone ahead of a bow around this wake',
    'track-gap': 'your track doesn’t cover the 30 seconds before and after this wake',
    'no-archived-wave': 'we weren’t tracking this ship when it made the wave',
  };
  return `Not verified: ${reasons[failure]}.`;
}

function formatStart(session: SessionOverview, pattern: string): string {
  return formatLocalTime(Date.parse(session.startedAt), getTimeZone(session), pattern);
}

/** Returns "Sunday off West Point". */
export function formatSessionTitle(session: SessionOverview): string {
  return `${formatStart(session, 'dddd')} ${session.placeName ? `off ${session.placeName}` : 'on the water'}`;
}

/** Returns "Jan 10", with the year if it is not that of `nowMs`. */
export function formatSessionDate(session: SessionOverview, nowMs: number): string {
  const isThisYear = formatStart(session, 'YYYY') === formatLocalTime(nowMs, getTimeZone(session), 'YYYY');
  return formatStart(session, isThisYear ? 'MMM D' : 'MMM D, YYYY');
}

/** Returns "11:04 AM to 12:46 PM". */
export function formatPeriod({ startedAt, endedAt }: SessionPeriod, timeZone: string): string {
  const start = formatBareClockTime(Date.parse(startedAt), timeZone);
  const end = formatClockTime(Date.parse(endedAt), timeZone);
  return `${preventLineBreaks(start)} to ${preventLineBreaks(end)}`;
}

export function formatGpxFileName(session: SessionOverview): string {
  return `Wakefront-${formatStart(session, 'YYYY-MM-DD-HHmm')}.gpx`;
}

/** Returns "9:20" in minutes, or "1:42" in hours. */
export function formatElapsedTime(durationS: number): { value: string; unit: string } {
  const durationMs = Math.round(durationS) * SECOND_MS;
  if (durationMs < HOUR_MS) return { value: formatStopwatch(durationMs), unit: 'min' };
  const minutes = String(Math.floor((durationMs % HOUR_MS) / MINUTE_MS)).padStart(2, '0');
  return { value: `${Math.floor(durationMs / HOUR_MS)}:${minutes}`, unit: 'h' };
}
