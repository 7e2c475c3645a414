import { mean, range, round } from 'es-toolkit';
import { HOUR_MS } from '../common/units.js';
import type { AlmanacDay } from '../tides/daylight.js';
import type { WindHour } from '../wind/wind.service.js';
import { findBestHourIndexes, scoreHour } from './hour-score.js';
import type { TimedScheduledWake } from './scheduled-wakes.js';
import type { TypicalHour } from './typical-ships.js';
import type { BestWindow, ForecastDay, ForecastHour } from './weekly-forecast.schemas.js';

/** What is known about a spot's week, by time. */
export interface DayInputs {
  nowMs: number;
  scheduledWakes: readonly TimedScheduledWake[];
  windHoursByTimeMs: ReadonlyMap<number, WindHour>;
  getTypicalHour: (timeMs: number) => TypicalHour | undefined;
  getTideFt: (timeMs: number) => number | null;
  isTideFiltered: (timeMs: number) => boolean;
}

export function createForecastDay(
  day: AlmanacDay,
  inputs: DayInputs,
): Omit<ForecastDay, 'untimetabledRoutes'> {
  const scheduledWakes = inputs.scheduledWakes.filter(
    ({ arrivalTimeMs }) => arrivalTimeMs >= day.startMs && arrivalTimeMs < day.endMs,
  );
  const hours = range(day.startMs, day.endMs, HOUR_MS).map((startMs) =>
    createHour(startMs, day, { ...inputs, scheduledWakes }),
  );
  return {
    date: day.date,
    scheduledWakes,
    hours: hours.map((hour) => ({ ...hour, score: Math.round(hour.score) })),
    bestWindow: findBestWindow(
      hours.map(({ score }) => score),
      day.startMs,
    ),
  };
}

/** The score is not rounded. */
function createHour(startMs: number, day: AlmanacDay, inputs: DayInputs): ForecastHour {
  const { nowMs } = inputs;
  const middleMs = startMs + HOUR_MS / 2;
  const isDaylight =
    day.isPolarDay || (middleMs >= (day.sunriseMs ?? Infinity) && middleMs <= (day.sunsetMs ?? -Infinity));
  const isTideFiltered = inputs.isTideFiltered(middleMs);
  const tideFt = inputs.getTideFt(middleMs);
  const wind = inputs.windHoursByTimeMs.get(startMs);
  const windKn = wind ? Math.round(wind.speedKn) : null;
  const typicalHour = inputs.getTypicalHour(startMs);
  const scheduledQualities = inputs.scheduledWakes
    .filter(
      ({ arrivalTimeMs }) => arrivalTimeMs >= Math.max(startMs, nowMs) && arrivalTimeMs < startMs + HOUR_MS,
    )
    .filter(({ filterReason }) => filterReason === null)
    .map(({ quality }) => quality);
  const score = scoreHour({
    isDaylight,
    scheduledQuality: Math.max(0, ...scheduledQualities),
    pastQualities: isTideFiltered ? [] : (typicalHour?.pastQualities ?? []),
    windKn,
  });
  return {
    time: new Date(startMs).toISOString(),
    score: middleMs < nowMs ? 0 : score,
    isDaylight,
    tideFt: tideFt === null ? null : round(tideFt, 1),
    isTideFiltered,
    windKn,
    windDirectionDeg: wind?.directionDeg ?? null,
    typicalShips: typicalHour?.typicalShips ?? null,
  };
}

function findBestWindow(scores: number[], dayStartMs: number): BestWindow | null {
  const hourIndexes = findBestHourIndexes(scores);
  if (!hourIndexes) return null;
  const windowScores = scores.filter((_score, index) => hourIndexes.includes(index));
  const startMs = dayStartMs + Math.min(...hourIndexes) * HOUR_MS;
  return {
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(startMs + hourIndexes.length * HOUR_MS).toISOString(),
    score: Math.round(Math.max(...windowScores)),
    meanScore: round(mean(windowScores), 2),
  };
}
