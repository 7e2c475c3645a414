import { Controller, Get, Param, Query } from '@nestjs/common';
import { Public } from '../http/public.decorator.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { type MmsiParams, mmsiParamsSchema } from '../vessels/vessels.schemas.js';
import { SessionLogService } from './session-log.service.js';
import {
  type IdParams,
  idParamsSchema,
  type PageQuery,
  pageQuerySchema,
  type PublicSession,
  publicSessionSchema,
  type RiderCount,
  riderCountSchema,
  type SessionPage,
  sessionPageSchema,
} from './sessions.schemas.js';

@Controller()
export class PublicSessionsController {
  constructor(private readonly log: SessionLogService) {}

  @Get('public-sessions')
  @Public()
  @ResponseSchema(sessionPageSchema)
  listSessions(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<SessionPage> {
    return this.log.listPublicSessions(query);
  }

  @Get('public-sessions/:id')
  @Public()
  @ResponseSchema(publicSessionSchema)
  getSession(@Param({ schema: idParamsSchema }) { id }: IdParams): Promise<PublicSession> {
    return this.log.getPublicSession(id);
  }

  @Get('vessels/:mmsi/riders')
  @Public()
  @ResponseSchema(riderCountSchema)
  async countRiders(@Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams): Promise<RiderCount> {
    return { riderCount: await this.log.countRiders(mmsi) };
  }
}
