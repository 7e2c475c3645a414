import { range } from 'es-toolkit';
import type { ForecastDay, ForecastHour, ScheduledWake, WeeklyForecast } from '@/planning/week';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/time/durations';
import { NOW_MS } from './predictions';

/** Sunday, 10 January, in Seattle. */
const FIRST_MIDNIGHT_MS = Date.parse('2027-01-10T08:00:00Z');
export const SATURDAY_INDEX = 6;

export function getWeekTimeMs(dayIndex: number, hourOfDay: number) {
  return FIRST_MIDNIGHT_MS + dayIndex * DAY_MS + hourOfDay * HOUR_MS;
}

const toTime = (timeMs: number) => new Date(timeMs).toISOString();

export function createWindow(dayIndex: number, startHour: number, score = 7) {
  return {
    startTime: toTime(getWeekTimeMs(dayIndex, startHour)),
    endTime: toTime(getWeekTimeMs(dayIndex, startHour + 2)),
    score,
    meanScore: score,
  };
}

/** Arrives on Saturday at 9:12 AM. */
export function createScheduledWake(overrides: Partial<ScheduledWake> = {}): ScheduledWake {
  const arrivalMs = getWeekTimeMs(SATURDAY_INDEX, 9) + 12 * MINUTE_MS;
  return {
    passageId: 'sailing-1',
    origin: 'Seattle',
    destination: 'Kingston',
    departureTime: toTime(arrivalMs - 17 * MINUTE_MS),
    earliestArrivalTime: toTime(arrivalMs - 3 * MINUTE_MS),
    arrivalTime: toTime(arrivalMs),
    endTime: toTime(arrivalMs + 3 * MINUTE_MS),
    heightM: 0.36,
    quality: 6,
    courseDeg: 0,
    lengthM: 140,
    filterReason: null,
    ...overrides,
  };
}

/** A calm week whose only window is on Saturday from 9 to 11 AM. */
export function createWeek(
  overrides: { saturday?: Partial<ForecastDay>; hour?: Partial<ForecastHour> } & Partial<WeeklyForecast> = {},
): WeeklyForecast {
  const { saturday, hour, ...weekOverrides } = overrides;
  const days = range(7).map((dayIndex): ForecastDay => ({
    date: `2027-01-${10 + dayIndex}`,
    scheduledWakes: [],
    untimetabledRoutes: [],
    bestWindow: null,
    hours: range(24).map((hourOfDay) => ({
      time: toTime(getWeekTimeMs(dayIndex, hourOfDay)),
      score: 0,
      isDaylight: hourOfDay >= 8 && hourOfDay <= 16,
      tideFt: 4,
      isTideFiltered: false,
      windKn: 5,
      windDirectionDeg: 225,
      typicalShips: { count: 1, goodDayRatio: 0.7 },
      ...hour,
    })),
    ...(dayIndex === SATURDAY_INDEX && {
      scheduledWakes: [createScheduledWake()],
      bestWindow: createWindow(SATURDAY_INDEX, 9),
      ...saturday,
    }),
  }));
  return {
    asOf: toTime(NOW_MS),
    timeZone: 'America/Los_Angeles',
    isCovered: true,
    windIssuedAt: toTime(NOW_MS),
    history: { dayCount: 28, isHourly: true, endTime: toTime(NOW_MS) },
    days,
    ...weekOverrides,
  };
}
