import { Injectable } from '@nestjs/common';
import { round } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { type Coordinate, getDistanceM } from '../common/geometry.js';
import { BuoysService } from './buoys.service.js';
import { buildForecast, getResiduals } from './wind-forecast.js';
import { WindPointsService } from './wind-points.service.js';
import type { WindResponse } from './wind.schemas.js';

@Injectable()
export class WindService {
  constructor(
    private readonly buoysService: BuoysService,
    private readonly windPointsService: WindPointsService,
    private readonly clock: Clock,
  ) {}

  async getWind(coordinate: Coordinate): Promise<WindResponse> {
    const buoy = await this.buoysService.findNearestBuoy(coordinate);
    const [point, buoyPoint] = await Promise.all([
      this.windPointsService.getPoint(coordinate),
      buoy && this.windPointsService.getPoint(buoy),
    ]);
    const nowMs = this.clock.getTimeMs();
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
}
