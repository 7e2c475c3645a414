import { compact, sumBy, uniq, upperFirst } from 'es-toolkit';
import type { TideTimeline } from '@/tides/tide-timeline';
import { DAY_MS, formatAge, HOUR_MS } from '@/time/durations';
import { formatClockHour, formatClockTime, formatLocalTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { formatCount } from '@/units/counts';
import type { UnitFormat } from '@/units/measurements';
import { getWindLevel, MAX_FRESH_RUN_AGE_MS } from '@/wind/wind-verdict';
import {
  type DayWithWindow,
  type ForecastDay,
  type ForecastHour,
  getDaylightHours,
  getHourSpan,
  getHoursInSpan,
  getSpanOfHours,
  getWakesInSpan,
  getWindowSpan,
  isInSpan,
  type TimeSpan,
  type WeeklyForecast,
} from './week';

const FULL_HISTORY_DAY_COUNT = 27;
/** History that ends earlier than this is named by its date. */
const MAX_RECENT_HISTORY_AGE_MS = 7 * DAY_MS;
const MAX_NAMED_ROUTE_COUNT = 2;

export const SCORE_EXPLANATION =
  'A daylight hour scores the best wake you can expect in it, less 1 for a breeze or unknown wind and 3 when it’s windy; blown out is 0.';

/** Returns "Today", else the day in moment's `pattern`. */
export function formatDayName(day: ForecastDay, pattern: string, timeZone: string, nowMs: number): string {
  const span = getSpanOfHours(day.hours);
  return isInSpan(nowMs, span) ? 'Today' : formatLocalTime(span.startMs, timeZone, pattern);
}

/** Returns "9 to 11 AM" or "11 AM to 2 PM". */
export function formatHourSpan({ startMs, endMs }: TimeSpan, timeZone: string): string {
  const isSameHalfOfDay = formatLocalTime(startMs, timeZone, 'A') === formatLocalTime(endMs, timeZone, 'A');
  return `${formatLocalTime(startMs, timeZone, isSameHalfOfDay ? 'h' : 'h A')} to ${formatClockHour(endMs, timeZone)}`;
}

/** Returns the day's window, or the reason that it has none. */
export function describeDay(day: ForecastDay, timeZone: string, nowMs: number): string {
  if (day.bestWindow) return formatHourSpan(getWindowSpan(day.bestWindow), timeZone);
  const hours = getDaylightHours(day).filter((hour) => getHourSpan(hour).startMs + HOUR_MS / 2 >= nowMs);
  if (hours.length === 0) return 'No daylight left';
  if (hours.every(({ isTideFiltered }) => isTideFiltered)) return 'Outside your tide range';
  const windRanks = hours.map(({ windKn }) => (windKn === null ? 0 : getWindLevel(windKn).rank));
  if (windRanks.every((rank) => rank >= 3)) return 'Blown out';
  if (windRanks.every((rank) => rank >= 2)) return 'Too windy';
  if (day.untimetabledRoutes.length > 0) return 'Ferry times unknown';
  return hours.every(({ typicalShips }) => typicalShips === null)
    ? 'No ship history yet'
    : 'No good wakes expected';
}

/** Returns "Usually 2 ships" for the sum of `hours`, or null with no history. */
export function describeTypicalShips(hours: readonly ForecastHour[]): string | null {
  if (hours.some(({ typicalShips }) => typicalShips === null)) return null;
  const shipCount = sumBy(hours, ({ typicalShips }) => typicalShips?.count ?? 0);
  if (shipCount >= 0.75) return `Usually ${formatCount(Math.round(shipCount), 'ship')}`;
  return shipCount >= 0.2 ? 'Sometimes a ship' : 'Usually no ships';
}

/** Returns "Low tide at 10:20 AM, wind up to 6 kn. 4 ferry wakes, and usually 2 ships." */
export function describeWindow(
  day: DayWithWindow,
  tide: TideTimeline | null | undefined,
  units: UnitFormat,
): string {
  const span = getWindowSpan(day.bestWindow);
  const hours = getHoursInSpan(day, span);
  const speedsKn = hours.flatMap(({ windKn }) => windKn ?? []);
  const wind =
    speedsKn.length < hours.length
      ? 'no wind forecast'
      : `wind up to ${preventLineBreaks(units.formatSpeed(Math.max(...speedsKn), 0).text)}`;
  const ferryWakeCount = getWakesInSpan(day, span).filter(
    ({ filterReason, isUnsafe }) => filterReason === null && !isUnsafe,
  ).length;
  const traffic = compact([
    ferryWakeCount > 0 && formatCount(ferryWakeCount, 'ferry wake'),
    describeTypicalShips(hours)?.toLowerCase(),
  ]);
  const sentences = [
    compact([tide && describeTideInSpan(tide, span), wind]).join(', '),
    traffic.join(', and '),
  ];
  return compact(sentences)
    .map((sentence) => `${upperFirst(sentence)}.`)
    .join(' ');
}

function describeTideInSpan({ extremes, timeZone }: TideTimeline, span: TimeSpan): string | undefined {
  const nextExtreme = extremes.find(({ timeMs }) => timeMs >= span.startMs);
  if (!nextExtreme) return undefined;
  const { isHigh, timeMs } = nextExtreme;
  if (isInSpan(timeMs, span))
    return `${isHigh ? 'high' : 'low'} tide at ${preventLineBreaks(formatClockTime(timeMs, timeZone))}`;
  return isHigh ? 'rising tide' : 'falling tide';
}

/** Returns a sentence for each kind of data that `days` lack. */
export function listMissingData(
  { timeZone, windIssuedAt }: WeeklyForecast,
  days: readonly ForecastDay[],
  nowMs: number,
): string[] {
  const windAgeMs = windIssuedAt === null ? 0 : nowMs - Date.parse(windIssuedAt);
  const hasUnsizedFerry = days.some(({ scheduledWakes }) =>
    scheduledWakes.some(({ lengthM }) => lengthM === null),
  );
  const windlessDays = days.filter((day) =>
    getDaylightHours(day).some((hour) => hour.windKn === null && getHourSpan(hour).startMs >= nowMs),
  );
  const gapDays = days.filter(({ untimetabledRoutes }) => untimetabledRoutes.length > 0);
  const routes = uniq(gapDays.flatMap(({ untimetabledRoutes }) => untimetabledRoutes));
  const routeNames =
    routes.length > MAX_NAMED_ROUTE_COUNT ? `${routes.length} ferry routes near here` : routes.join(' or ');
  const formatDays = (selectedDays: ForecastDay[]): string =>
    selectedDays.length === days.length
      ? ''
      : ` (${selectedDays.map((day) => formatDayName(day, 'ddd', timeZone, nowMs)).join(', ')})`;
  return compact([
    windlessDays.length > 0 && `No wind forecast${formatDays(windlessDays)}. Check it before you go.`,
    windAgeMs > MAX_FRESH_RUN_AGE_MS && `The wind forecast is from ${formatAge(windAgeMs)}.`,
    hasUnsizedFerry && 'A ferry’s size is unknown, so it’s scored as a small boat.',
    gapDays.length > 0 &&
      `No current timetable for ${routeNames}${formatDays(gapDays)}. Ferries may still be running.`,
  ]);
}

/** Returns the verdict on a week with no worthwhile window. It is poor only if no wakes can be missing from it. */
export function getPoorWeekTitle({ history }: WeeklyForecast, days: readonly ForecastDay[]): string {
  const hasUnknownWakes =
    !history.isHourly || days.some(({ untimetabledRoutes }) => untimetabledRoutes.length > 0);
  return hasUnknownWakes ? 'Too little to go on' : 'A poor week';
}

export function describeSources({ history, asOf, timeZone }: WeeklyForecast): string {
  const { dayCount, isHourly, endTime } = history;
  const ferries = 'Ferries are from timetables.';
  if (endTime === null) return `${ferries} We have no ship history here yet, so ships aren’t counted.`;
  if (!isHourly) {
    const duration = dayCount === 0 ? 'less than a day' : `only ${formatCount(dayCount, 'day')}`;
    return `${ferries} We have ${duration} of ship history here, so ships are a rough average, not a schedule.`;
  }
  const duration = dayCount >= FULL_HISTORY_DAY_COUNT ? '4 weeks' : formatCount(dayCount, 'day');
  const isRecent = Date.parse(asOf) - Date.parse(endTime) <= MAX_RECENT_HISTORY_AGE_MS;
  const period = isRecent
    ? `the last ${duration}`
    : `${duration} up to ${formatLocalTime(Date.parse(endTime), timeZone, 'MMMM YYYY')}`;
  return `${ferries} Ships are what passed here in ${period}, not a schedule.`;
}

/** Returns "Plan from 5 h ago" once a refresh is overdue, else null. */
export function describePlanAge({ asOf }: WeeklyForecast, nowMs: number): string | null {
  const ageMs = nowMs - Date.parse(asOf);
  return ageMs > HOUR_MS ? `Plan from ${formatAge(ageMs)}` : null;
}
