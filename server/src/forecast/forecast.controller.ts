import { Controller, Get, Param, Query, ServiceUnavailableException } from '@nestjs/common';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import {
  predictedRouteParamsSchema,
  type PredictedRouteResponse,
  predictedRouteResponseSchema,
  type PredictionsQuery,
  predictionsQuerySchema,
  type PredictionsResponse,
  predictionsResponseSchema,
  type RecentPredictionsResponse,
  recentPredictionsResponseSchema,
} from './forecast.schemas.js';

@Controller()
@Public()
export class ForecastController {
  @Get('predictions')
  @ResponseSchema(predictionsResponseSchema)
  getPredictions(@Query({ schema: predictionsQuerySchema }) _query: PredictionsQuery): PredictionsResponse {
    throw new ServiceUnavailableException();
  }

  @Get('predictions/recent')
  @ResponseSchema(recentPredictionsResponseSchema)
  getRecentPredictions(
    @Query({ schema: predictionsQuerySchema }) _query: PredictionsQuery,
  ): RecentPredictionsResponse {
    throw new ServiceUnavailableException();
  }

  @Get('predicted-routes/:mmsi')
  @ResponseSchema(predictedRouteResponseSchema)
  getPredictedRoute(
    @Param({ schema: predictedRouteParamsSchema }) _params: { mmsi: number },
  ): PredictedRouteResponse {
    throw new ServiceUnavailableException();
  }
}
