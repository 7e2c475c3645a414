import { Controller, Get, Param, Query } from '@nestjs/common';
import { type BoxQuery, boxQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import { type FerryMap, ferryMapSchema, type FerrySailings, ferrySailingsSchema } from './ferries.schemas.js';
import { FerriesService } from './ferries.service.js';

@Controller('ferries')
@Public()
export class FerriesController {
  constructor(private readonly ferriesService: FerriesService) {}

  @Get()
  @ResponseSchema(ferryMapSchema)
  getFerryMap(@Query({ schema: boxQuerySchema }) { bbox }: BoxQuery): FerryMap {
    return this.ferriesService.getFerryMap(bbox);
  }

  @Get(':mmsi/sailings')
  @ResponseSchema(ferrySailingsSchema)
  getFerrySailings(@Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams): FerrySailings {
    return this.ferriesService.getFerrySailings(mmsi);
  }
}
