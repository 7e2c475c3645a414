import { Controller, Get, Param, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import {
  type PredictedRouteResponse,
  predictedRouteResponseSchema,
  type PredictionsQuery,
  predictionsQuerySchema,
  type PredictionsResponse,
  predictionsResponseSchema,
  type RecentPredictionsQuery,
  recentPredictionsQuerySchema,
  type RecentPredictionsResponse,
  recentPredictionsResponseSchema,
} from './forecast.schemas.js';
import { ForecastService } from './forecast.service.js';
import { PredictionsService } from './predictions.service.js';

@Controller()
@Public()
export class ForecastController {
  constructor(
    private readonly forecast: ForecastService,
    private readonly predictions: PredictionsService,
  ) {}

  @Get('predictions')
  @ResponseSchema(predictionsResponseSchema)
  getPredictions(
    @Query({ schema: predictionsQuerySchema }) query: PredictionsQuery,
    @Req() request: FastifyRequest,
  ): Promise<PredictionsResponse> {
    return this.predictions.getForecast(query, request.headers.authorization);
  }

  @Get('predictions/recent')
  @ResponseSchema(recentPredictionsResponseSchema)
  getRecentPredictions(
    @Query({ schema: recentPredictionsQuerySchema }) query: RecentPredictionsQuery,
    @Req() request: FastifyRequest,
  ): Promise<RecentPredictionsResponse> {
    return this.predictions.getRecentWakes(query, request.headers.authorization);
  }

  @Get('predicted-routes/:mmsi')
  @ResponseSchema(predictedRouteResponseSchema)
  getPredictedRoute(@Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams): PredictedRouteResponse {
    return { points: this.forecast.getPredictedRoute(mmsi) };
  }
}
