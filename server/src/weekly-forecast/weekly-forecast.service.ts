import { Injectable } from '@nestjs/common';
import { memoize, partition, range, Semaphore, uniqBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import { interpolateSeries } from '../common/time-series.js';
import { addDays, getLocalDate, getTimeZone, parseLocalTime } from '../common/time-zones.js';
import { HOUR_MS, METERS_PER_FOOT } from '../common/units.js';
import { FerrySchedule } from '../ferries/ferry-schedule.js';
import { getRouteId, getTerminalNames } from '../ferries/timetable.js';
import { TimetableStore } from '../ferries/timetable-store.js';
import { isOutsideTideRange } from '../forecast/filters.js';
import type { PredictionsQuery } from '../forecast/forecast.schemas.js';
import type { ForecastTarget } from '../forecast/predictions.js';
import { PredictionsService } from '../forecast/predictions.service.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { getAlmanacDay } from '../tides/daylight.js';
import { TidesService } from '../tides/tides.service.js';
import { MAX_WAKE_DELAY_MS } from '../wakes/passes.js';
import { type HourlyWind, WindService } from '../wind/wind.service.js';
import { createForecastDay } from './forecast-day.js';
import { getLocalHour, groupByHourOfDay, HOURS_PER_DAY, MIN_HOURLY_DAY_COUNT } from './heard-hours.js';
import { findNearbyCrossings, type NearbyCrossing } from './nearby-crossings.js';
import { findScheduledWakes } from './scheduled-wakes.js';
import { ShipHistoryService } from './ship-history.service.js';
import { getTypicalHours } from './typical-ships.js';
import type { ForecastDay, WeeklyForecast } from './weekly-forecast.schemas.js';

const DAY_COUNT = 7;
/** Any number of requests then occupies two database connections, and delays other routes by two slices. */
const MAX_CONCURRENT_FORECAST_COUNT = 2;

@Injectable()
export class WeeklyForecastService {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_FORECAST_COUNT);

  constructor(
    private readonly predictions: PredictionsService,
    private readonly history: ShipHistoryService,
    private readonly timetables: TimetableStore,
    private readonly schedule: FerrySchedule,
    private readonly tides: TidesService,
    private readonly wind: WindService,
    private readonly clock: Clock,
  ) {}

  async getWeeklyForecast(
    query: PredictionsQuery,
    authorization: string | undefined,
  ): Promise<WeeklyForecast> {
    const target = await this.predictions.resolveTarget(query, authorization);
    // A new wind point waits for a download, which must not block other riders' weeks.
    const wind = await this.wind.getWindHours(target);
    await this.semaphore.acquire();
    try {
      return await this.createWeeklyForecast(target, wind);
    } finally {
      this.semaphore.release();
    }
  }

  private async createWeeklyForecast(
    target: ForecastTarget,
    wind: HourlyWind | null,
  ): Promise<WeeklyForecast> {
    const nowMs = this.clock.getTimeMs();
    const timeZone = getTimeZone(target);
    const today = getLocalDate(nowMs, timeZone);
    const startMs = parseLocalTime(today, '00:00', timeZone);
    const endMs = parseLocalTime(addDays(today, DAY_COUNT), '00:00', timeZone);
    const isCovered = findCoverageRegion(target) !== null;

    const tide = await this.tides.getTidePrediction(target, target.tideStationId, { startMs, endMs });
    const { heardHoursMs, wakes } = isCovered
      ? await this.history.getSpotHistory(target)
      : { heardHoursMs: [], wakes: [] };
    const heardHoursMsByHourOfDay = groupByHourOfDay(heardHoursMs, timeZone);
    const nearbyCrossings = isCovered ? findNearbyCrossings(this.timetables.getCrossings(), target) : [];
    const sailings = this.schedule.getSailings(
      startMs - MAX_WAKE_DELAY_MS,
      endMs,
      new Set(nearbyCrossings.map(({ crossing }) => crossing)),
    );
    const weekInputs = {
      nowMs,
      scheduledWakes: await findScheduledWakes(sailings, target, this.tides),
      windHoursByTimeMs: new Map(wind?.hours.map((hour) => [hour.timeMs, hour])),
      getTideFt(timeMs: number): number | null {
        const heightM = tide && interpolateSeries(tide.curve, timeMs);
        return heightM === null ? null : heightM / METERS_PER_FOOT;
      },
      isTideFiltered: (timeMs: number): boolean => isOutsideTideRange(target, timeMs, this.tides),
    };

    // Most weeks have the same timetables on every day.
    const getTypicalHoursOfDay = memoize(
      (timetabled: NearbyCrossing[]) => getTypicalHours(wakes, heardHoursMsByHourOfDay, target, timetabled),
      { getCacheKey: (timetabled) => timetabled.map((crossing) => nearbyCrossings.indexOf(crossing)).join() },
    );

    const days: ForecastDay[] = [];
    await forEachInSlices(range(DAY_COUNT), (dayIndex) => {
      const day = getAlmanacDay(target, addDays(today, dayIndex), timeZone);
      const gapCrossings = new Set(
        this.timetables.getUntimetabledCrossings(Math.max(nowMs, (day.startMs + day.endMs) / 2)),
      );
      const [untimetabled, timetabled] = partition(nearbyCrossings, ({ crossing }) =>
        gapCrossings.has(crossing),
      );
      const typicalHours = getTypicalHoursOfDay(timetabled);
      const missingCrossings = untimetabled
        .filter(({ isInWakeRange }) => isInWakeRange)
        .map(({ crossing }) => crossing);
      days.push({
        ...createForecastDay(day, {
          ...weekInputs,
          getTypicalHour: (timeMs) => typicalHours[getLocalHour(timeMs, timeZone)],
        }),
        untimetabledRoutes: target.filters.includeFerries
          ? uniqBy(missingCrossings, getRouteId).map(getTerminalNames)
          : [],
      });
    });
    return {
      asOf: new Date(nowMs).toISOString(),
      timeZone,
      isCovered,
      windIssuedAt: wind && new Date(wind.issuedAtMs).toISOString(),
      history: summarizeHistory(heardHoursMs),
      days,
    };
  }
}

function summarizeHistory(heardHoursMs: number[]): WeeklyForecast['history'] {
  const dayCount = Math.floor(heardHoursMs.length / HOURS_PER_DAY);
  const lastHourMs = heardHoursMs.at(-1);
  return {
    dayCount,
    isHourly: dayCount >= MIN_HOURLY_DAY_COUNT,
    endTime: lastHourMs === undefined ? null : new Date(lastHourMs + HOUR_MS).toISOString(),
  };
}
