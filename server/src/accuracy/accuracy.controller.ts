import { Controller, Get, Query } from '@nestjs/common';
import type { Coordinate } from '../common/geometry.js';
import { coordinateQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type LocalAccuracyResponse, localAccuracyResponseSchema } from './accuracy.schemas.js';
import { AccuracyService } from './accuracy.service.js';

@Public()
@Controller('forecast-accuracy')
export class AccuracyController {
  constructor(private readonly accuracy: AccuracyService) {}

  @Get()
  @ResponseSchema(localAccuracyResponseSchema)
  getLocalAccuracy(@Query({ schema: coordinateQuerySchema }) coordinate: Coordinate): LocalAccuracyResponse {
    return this.accuracy.getLocalAccuracy(coordinate);
  }
}
