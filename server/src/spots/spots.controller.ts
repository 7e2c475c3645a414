import { Body, Controller, Get, Put } from '@nestjs/common';
import { CurrentPrincipal, CurrentUserId, type Principal } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { SpotSyncService } from './spot-sync.service.js';
import {
  type SpotChanges,
  spotChangesSchema,
  type SpotList,
  spotListSchema,
  type SpotSyncResult,
  spotSyncResultSchema,
} from './spots.schemas.js';

@Controller('spots')
export class SpotsController {
  constructor(private readonly spotSync: SpotSyncService) {}

  @Get()
  @ResponseSchema(spotListSchema)
  listSpots(@CurrentUserId() userId: string): Promise<SpotList> {
    return this.spotSync.listSpots(userId);
  }

  @Put()
  @RateLimit({ perHour: 2000 })
  @ResponseSchema(spotSyncResultSchema)
  applyChanges(
    @CurrentUserId() userId: string,
    @CurrentPrincipal() { installationId }: Principal,
    @Body({ schema: spotChangesSchema }) changes: SpotChanges,
  ): Promise<SpotSyncResult> {
    return this.spotSync.applyChanges({ userId, installationId }, changes);
  }
}
