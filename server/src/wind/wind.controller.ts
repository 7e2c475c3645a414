import { Controller, Get, Query } from '@nestjs/common';
import type { Coordinate } from '../common/geometry.js';
import { coordinateQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type WindResponse, windSchema } from './wind.schemas.js';
import { WindService } from './wind.service.js';

@Public()
@Controller('wind')
export class WindController {
  constructor(private readonly windService: WindService) {}

  @Get()
  @ResponseSchema(windSchema)
  getWind(@Query({ schema: coordinateQuerySchema }) coordinate: Coordinate): Promise<WindResponse> {
    return this.windService.getWind(coordinate);
  }
}
