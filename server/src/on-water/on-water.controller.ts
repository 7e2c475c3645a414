import { Controller, Get, Query } from '@nestjs/common';
import type { Coordinate } from '../common/geometry.js';
import { coordinateQuerySchema } from '../common/schemas.js';
import { HOUR_MS } from '../common/units.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { RequirePlan } from '../subscription/plan.guard.js';
import { type OnWaterTraffic, onWaterTrafficSchema } from './on-water.schemas.js';
import { OnWaterService } from './on-water.service.js';

/** Longer than a day on the water, so that a plan that ends during a ride never takes the ships away. */
const LAPSE_GRACE_MS = 12 * HOUR_MS;

@Controller('on-water')
export class OnWaterController {
  constructor(private readonly onWater: OnWaterService) {}

  @Get('traffic')
  @RequirePlan({ graceMs: LAPSE_GRACE_MS })
  @ResponseSchema(onWaterTrafficSchema)
  getTraffic(@Query({ schema: coordinateQuerySchema }) position: Coordinate): OnWaterTraffic {
    return this.onWater.getTraffic(position);
  }
}
