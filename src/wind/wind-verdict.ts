import { formatAge, HOUR_MS } from '@/time/durations';
import { formatClockHour } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { ColorRole } from '@/ui/theme';
import type { WindForecast, WindHour } from './wind-hours';

export const VERDICT_HOUR_COUNT = 12;

/** The server refreshes a forecast hourly, so an older one means an outage or an offline device. */
const MAX_FRESH_DOWNLOAD_AGE_MS = 3 * HOUR_MS;
/** Every model has a new run at least twice a day, so an older newest run means a stalled source. */
export const MAX_FRESH_RUN_AGE_MS = 13 * HOUR_MS;

export interface WindLevel {
  rank: number;
  label: string;
  /** What the wind does to a wake. */
  effect: string;
  color: ColorRole;
}

const LIGHT: WindLevel = { rank: 0, label: 'Light', effect: 'Clean faces', color: 'qualityGreat' };
const BREEZY: WindLevel = { rank: 1, label: 'Breezy', effect: 'Some chop', color: 'qualityGood' };
const WINDY: WindLevel = { rank: 2, label: 'Windy', effect: 'Choppy faces', color: 'warning' };
const STRONG: WindLevel = { rank: 3, label: 'Strong', effect: 'Blown out', color: 'lane' };

/** Classifies the rounded speed, so that two cells with one number have one color. */
export function getWindLevel(speedKn: number): WindLevel {
  const roundedKn = Math.round(speedKn);
  if (roundedKn < 8) return LIGHT;
  if (roundedKn < 13) return BREEZY;
  return roundedKn < 20 ? WINDY : STRONG;
}

/** Returns "Light. Clean faces until 5 PM.", or `null` without hours. */
export function getWindVerdict(hours: WindHour[], timeZone: string): string | null {
  const [present, ...later] = hours.slice(0, VERDICT_HOUR_COUNT + 1);
  if (!present) return null;
  const level = getWindLevel(present.speedKn);
  const summary = `${level.label}. ${level.effect}`;

  // A single hour over a boundary is within the models' error, so a change must last two.
  const directions = later.map(({ speedKn }) => Math.sign(getWindLevel(speedKn).rank - level.rank));
  const changeIndex = directions.findIndex(
    (direction, index) => direction !== 0 && direction === (directions[index + 1] ?? direction),
  );
  const change = later[changeIndex];
  if (!change) return later.length > 1 ? `${summary} for the next ${later.length} hours.` : `${summary}.`;

  const changeTime = preventLineBreaks(formatClockHour(change.timeMs, timeZone));
  if (level === LIGHT) return `${summary} until ${changeTime}.`;
  return `${summary}, ${change.speedKn > present.speedKn ? 'building' : 'easing'} at ${changeTime}.`;
}

/** Returns "Forecast from 5 h ago" for an old forecast, else `null`. */
export function describeForecastAge({ fetchedAt, models }: WindForecast, nowMs: number): string | null {
  const runAgeMs = nowMs - Math.max(...models.map(({ issuedAt }) => Date.parse(issuedAt)));
  const isOld = runAgeMs > MAX_FRESH_RUN_AGE_MS || nowMs - Date.parse(fetchedAt) > MAX_FRESH_DOWNLOAD_AGE_MS;
  return isOld ? `Forecast from ${formatAge(runAgeMs)}` : null;
}
