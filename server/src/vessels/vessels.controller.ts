import { Controller, Get, Query } from '@nestjs/common';
import { type BoxQuery, boxQuerySchema } from '../common/schemas.js';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type VesselFeed, vesselFeedSchema, type VesselList, vesselListSchema } from './vessels.schemas.js';
import { VesselsService } from './vessels.service.js';

@Controller('vessels')
export class VesselsController {
  constructor(private readonly vesselsService: VesselsService) {}

  @Get()
  @Public()
  @ResponseSchema(vesselListSchema)
  listVessels(@Query({ schema: boxQuerySchema }) { bbox }: BoxQuery): VesselList {
    return this.vesselsService.listVessels(bbox);
  }

  @Get('feed')
  @Public()
  @ResponseSchema(vesselFeedSchema)
  getFeed(): VesselFeed {
    return this.vesselsService.getFeed();
  }
}
