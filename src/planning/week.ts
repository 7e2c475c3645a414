import { maxBy } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { HOUR_MS } from '@/time/durations';

export type WeeklyForecast = Schemas['WeeklyForecast'];
export type ForecastDay = Schemas['ForecastDay'];
export type ForecastHour = Schemas['ForecastHour'];
export type BestWindow = Schemas['BestWindow'];
export type ScheduledWake = Schemas['ScheduledWake'];

export interface DayWithWindow extends ForecastDay {
  bestWindow: BestWindow;
}

export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** A week whose best hour scores less is called poor. */
export const MIN_WORTHWHILE_SCORE = 4;

export function getHourSpan({ time }: ForecastHour): TimeSpan {
  return { startMs: Date.parse(time), endMs: Date.parse(time) + HOUR_MS };
}

export function getWindowSpan({ startTime, endTime }: BestWindow): TimeSpan {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}

/** `hours` is consecutive and not empty. */
export function getSpanOfHours(hours: readonly ForecastHour[]): TimeSpan {
  const startMs = Date.parse(hours[0]?.time ?? '');
  return { startMs, endMs: startMs + hours.length * HOUR_MS };
}

export function isInSpan(timeMs: number, { startMs, endMs }: TimeSpan): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

export function getHoursInSpan({ hours }: ForecastDay, span: TimeSpan): ForecastHour[] {
  return hours.filter(({ time }) => isInSpan(Date.parse(time), span));
}

export function getWakesInSpan({ scheduledWakes }: ForecastDay, span: TimeSpan): ScheduledWake[] {
  return scheduledWakes.filter(({ arrivalTime }) => isInSpan(Date.parse(arrivalTime), span));
}

/** Returns the daylight hours, or every hour in a polar night. */
export function getDaylightHours({ hours }: ForecastDay): ForecastHour[] {
  const daylightHours = hours.filter(({ isDaylight }) => isDaylight);
  return daylightHours.length > 0 ? daylightHours : hours;
}

/** Removes the days and windows that have ended, which a cached forecast can contain. */
export function getComingDays({ days }: WeeklyForecast, nowMs: number): ForecastDay[] {
  return days
    .filter(({ hours }) => getSpanOfHours(hours).endMs > nowMs)
    .map((day) =>
      day.bestWindow && getWindowSpan(day.bestWindow).endMs <= nowMs ? { ...day, bestWindow: null } : day,
    );
}

/** Orders windows by score, then by mean score, which is at most 10. */
export function getWindowRank({ score, meanScore }: BestWindow): number {
  return score * 100 + meanScore;
}

/** Of equal days, returns the first. */
export function findBestDay(days: readonly ForecastDay[]): DayWithWindow | undefined {
  const candidates = days.filter((day): day is DayWithWindow => day.bestWindow !== null);
  return maxBy(candidates, ({ bestWindow }) => getWindowRank(bestWindow));
}
