import { Controller, Get, Query, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { type PredictionsQuery, predictionsQuerySchema } from '../forecast/forecast.schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type WeeklyForecast, weeklyForecastSchema } from './weekly-forecast.schemas.js';
import { WeeklyForecastService } from './weekly-forecast.service.js';

@Controller('weekly-forecast')
@Public()
export class WeeklyForecastController {
  constructor(private readonly service: WeeklyForecastService) {}

  @Get()
  @ResponseSchema(weeklyForecastSchema)
  getWeeklyForecast(
    @Query({ schema: predictionsQuerySchema }) query: PredictionsQuery,
    @Req() request: FastifyRequest,
  ): Promise<WeeklyForecast> {
    return this.service.getWeeklyForecast(query, request.headers.authorization);
  }
}
