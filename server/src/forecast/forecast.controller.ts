import { Controller, Get, Param, Query, Req } from '@nestjs/common';
import type { Request } from 'express';
import { TokenService } from '../accounts/token.service.js';
import { Clock } from '../common/clock.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { SpotsService } from '../spots/spots.service.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import {
  type PredictedRouteResponse,
  predictedRouteResponseSchema,
  type PredictionsQuery,
  predictionsQuerySchema,
  type PredictionsResponse,
  predictionsResponseSchema,
  type RecentPredictionsResponse,
  recentPredictionsResponseSchema,
} from './forecast.schemas.js';
import { ForecastService } from './forecast.service.js';
import { toPredictionResponse } from './prediction-response.js';
import type { ForecastTarget } from './predictions.js';
import { RecentWakesService } from './recent-wakes.service.js';

@Controller()
@Public()
export class ForecastController {
  constructor(
    private readonly forecast: ForecastService,
    private readonly recentWakes: RecentWakesService,
    private readonly vessels: VesselStore,
    private readonly spots: SpotsService,
    private readonly tokens: TokenService,
    private readonly clock: Clock,
  ) {}

  @Get('predictions')
  @ResponseSchema(predictionsResponseSchema)
  async getPredictions(
    @Query({ schema: predictionsQuerySchema }) query: PredictionsQuery,
    @Req() request: Request,
  ): Promise<PredictionsResponse> {
    const target = await this.getTarget(query, request);
    const { feedStatus, asOfMs } = this.vessels.getFeedStatus(target);
    const nowMs = this.clock.getTimeMs();
    return {
      feedStatus,
      asOf: asOfMs === null ? null : new Date(asOfMs).toISOString(),
      predictions: this.forecast
        .getPredictions(target)
        .map((prediction) => toPredictionResponse(prediction, nowMs)),
    };
  }

  @Get('predictions/recent')
  @ResponseSchema(recentPredictionsResponseSchema)
  async getRecentPredictions(
    @Query({ schema: predictionsQuerySchema }) query: PredictionsQuery,
    @Req() request: Request,
  ): Promise<RecentPredictionsResponse> {
    const predictions = this.recentWakes.getRecentWakes(await this.getTarget(query, request));
    const nowMs = this.clock.getTimeMs();
    return { predictions: predictions.map((prediction) => toPredictionResponse(prediction, nowMs)) };
  }

  @Get('predicted-routes/:mmsi')
  @ResponseSchema(predictedRouteResponseSchema)
  getPredictedRoute(@Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams): PredictedRouteResponse {
    return { points: this.forecast.getPredictedRoute(mmsi) };
  }

  private async getTarget(query: PredictionsQuery, request: Request): Promise<ForecastTarget> {
    const { spotId, lat, lon, correction, tideStationId = null } = query;
    if (spotId !== undefined) {
      return this.spots.getOwnedSpot(await this.tokens.getPrincipal(request.headers.authorization), spotId);
    }
    if (lat === undefined || lon === undefined) {
      throw new FieldErrorException({ [lat === undefined ? 'lat' : 'lon']: 'is required without spotId' });
    }
    const { direction, includeFerries, minTideFt = null, maxTideFt = null, daylightOnly } = query;
    const filters = { direction, includeFerries, minTideFt, maxTideFt, daylightOnly };
    return { lat, lon, correction, tideStationId, filters };
  }
}
