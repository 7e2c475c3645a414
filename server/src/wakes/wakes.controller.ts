import { Controller, Get, Param } from '@nestjs/common';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import {
  type ShipVoyage,
  shipVoyageSchema,
  type WakeModelResponse,
  wakeModelSchema,
} from './wakes.schemas.js';
import { WakesService } from './wakes.service.js';

@Controller()
@Public()
export class WakesController {
  constructor(private readonly wakes: WakesService) {}

  @Get('wake-model')
  @ResponseSchema(wakeModelSchema)
  getWakeModel(): WakeModelResponse {
    return this.wakes.getWakeModel();
  }

  @Get('vessels/:mmsi/voyage')
  @ResponseSchema(shipVoyageSchema)
  getVoyage(@Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams): ShipVoyage {
    return this.wakes.getVoyage(mmsi);
  }
}
