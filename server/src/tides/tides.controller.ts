import { Controller, Get, Query } from '@nestjs/common';
import type { Coordinate } from '../common/geometry.js';
import { coordinateQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import {
  type TidesQuery,
  tidesQuerySchema,
  type TidesResponse,
  tidesSchema,
  type TideStationsResponse,
  tideStationsSchema,
} from './tides.schemas.js';
import { TidesService } from './tides.service.js';

@Public()
@Controller('tides')
export class TidesController {
  constructor(private readonly tidesService: TidesService) {}

  @Get()
  @ResponseSchema(tidesSchema)
  getTides(@Query({ schema: tidesQuerySchema }) query: TidesQuery): Promise<TidesResponse> {
    return this.tidesService.getTides(query);
  }

  @Get('stations')
  @ResponseSchema(tideStationsSchema)
  getNearbyStations(
    @Query({ schema: coordinateQuerySchema }) coordinate: Coordinate,
  ): Promise<TideStationsResponse> {
    return this.tidesService.getNearbyStations(coordinate);
  }
}
