import { Injectable } from '@nestjs/common';
import { round } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { type Coordinate, getDistanceM } from '../common/geometry.js';
import { SerialQueue } from '../common/serial-queue.js';
import { getLocalDate } from '../common/time-zones.js';
import { HOUR_MS, SECOND_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { BuoysService } from './buoys.service.js';
import type { Buoy } from './buoy.entity.js';
import { ForecastSource } from './forecast-source.js';
import { buildForecast, getResiduals } from './wind-forecast.js';
import type { WindPoint } from './wind-point.entity.js';
import { WindPointsService } from './wind-points.service.js';
import { WindRepository } from './wind.repository.js';
import type { WindResponse, WindStatus } from './wind.schemas.js';

/** One hour of the mean of the models. */
export interface WindHour {
  timeMs: number;
  speedKn: number;
  gustKn: number | null;
  directionDeg: number | null;
}

export interface HourlyWind {
  hours: WindHour[];
  /** Of the newest model run. */
  issuedAtMs: number;
}

@Injectable()
export class WindService {
  private readonly responseQueue = new SerialQueue();

  constructor(
    private readonly buoysService: BuoysService,
    private readonly windPointsService: WindPointsService,
    private readonly source: ForecastSource,
    private readonly repository: WindRepository,
    private readonly clock: Clock,
  ) {}

  async getWind(coordinate: Coordinate): Promise<WindResponse> {
    const isCovered = findCoverageRegion(coordinate) !== null;
    const buoy = await this.buoysService.findNearestBuoy(coordinate);
    const [point, buoyPoint] = await Promise.all([
      this.windPointsService.getPoint(coordinate, isCovered),
      buoy && this.windPointsService.getPoint(buoy, isCovered),
    ]);
    return this.responseQueue.runTask(() =>
      buildResponse(coordinate, { point, buoy, buoyPoint }, this.clock.getTimeMs()),
    );
  }

  /** Returns the hours from the present one on, for up to eight days. An hour that no model gives is left out. */
  async getWindHours(coordinate: Coordinate): Promise<HourlyWind | null> {
    const { forecast } = await this.getWind(coordinate);
    if (!forecast) return null;
    const startMs = Date.parse(forecast.start);
    const { speedsKn, gustsKn, directionsDeg } = forecast.blend;
    const hours = speedsKn.flatMap((speedKn, index) => {
      if (speedKn === null) return [];
      const timeMs = startMs + index * HOUR_MS;
      return { timeMs, speedKn, gustKn: gustsKn[index] ?? null, directionDeg: directionsDeg[index] ?? null };
    });
    return { hours, issuedAtMs: Math.max(...forecast.models.map(({ issuedAt }) => Date.parse(issuedAt))) };
  }

  async getStatus(): Promise<WindStatus> {
    const nowMs = this.clock.getTimeMs();
    const summary = await this.repository.getSummary(getLocalDate(nowMs, 'UTC'));
    const getAgeS = (time: Date | null): number | null =>
      time && Math.round((nowMs - time.getTime()) / SECOND_MS);
    return {
      isConfigured: this.source.baseUrl !== undefined,
      pointCount: summary.pointCount,
      newestForecastAgeS: getAgeS(summary.newestFetchedAt),
      newestBuoyReadingAgeS: getAgeS(summary.newestBuoyReadingAt),
      weightedCallCount: summary.weightedCallCount,
      dailyCallLimit: this.source.dailyCallLimit,
      isOverBudget: this.source.isOverBudget(),
      lastError: this.source.lastError,
    };
  }
}

interface WindSources {
  point: WindPoint | null;
  buoy: Buoy | null;
  /** The forecast for the buoy's own position. */
  buoyPoint: WindPoint | null;
}

function buildResponse(
  coordinate: Coordinate,
  { point, buoy, buoyPoint }: WindSources,
  nowMs: number,
): WindResponse {
  if (!buoy) return { forecast: point && buildForecast(point, new Map(), nowMs), buoy: null };

  const distanceM = getDistanceM(coordinate, buoy);
  const residuals = getResiduals(buoy, buoyPoint?.models ?? [], distanceM);
  return {
    forecast: point && buildForecast(point, residuals, nowMs),
    buoy: {
      id: buoy.id,
      distanceM: Math.round(distanceM),
      time: buoy.observedAt.toISOString(),
      speedKn: round(buoy.speedKn, 1),
      gustKn: buoy.gustKn === null ? null : round(buoy.gustKn, 1),
      directionDeg: buoy.directionDeg,
    },
  };
}
