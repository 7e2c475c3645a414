import { DAY_MS, MINUTE_MS } from '@/time/durations';
import { formatLocalTime } from '@/time/time-zones';

/** Returns the next time after `nowMs` at which clocks in `timeZone` read `timeOfDay` (HH:mm). */
export function getNextOccurrenceMs(timeOfDay: string, timeZone: string, nowMs: number): number {
  const getOffsetMs = (timeMs: number): number =>
    parseTimeOfDayMs(timeOfDay) - parseTimeOfDayMs(formatLocalTime(timeMs, timeZone, 'HH:mm'));
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS);
  const estimateMs = minuteStartMs + ((getOffsetMs(nowMs) + DAY_MS) % DAY_MS || DAY_MS);
  // A clock change before the estimate leaves it an hour early or late.
  const errorMs = ((getOffsetMs(estimateMs) + 1.5 * DAY_MS) % DAY_MS) - DAY_MS / 2;
  return estimateMs + errorMs > nowMs ? estimateMs + errorMs : estimateMs;
}

function parseTimeOfDayMs(timeOfDay: string): number {
  return Date.parse(`1970-01-01T${timeOfDay}:00Z`);
}
