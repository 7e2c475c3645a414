import { Body, Controller, Get, HttpCode, HttpStatus, Param, Post, Query } from '@nestjs/common';
import { CurrentPrincipal, type Principal } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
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
  type Report,
  reportSchema,
  type RiderCount,
  riderCountSchema,
  type SessionPage,
  sessionPageSchema,
} from './sessions.schemas.js';
import { SessionsService } from './sessions.service.js';

@Controller()
export class PublicSessionsController {
  constructor(
    private readonly log: SessionLogService,
    private readonly sessions: SessionsService,
  ) {}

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

  @Post('public-sessions/:id/reports')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit({ perHour: 60 })
  reportSession(
    @CurrentPrincipal() reporter: Principal,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: reportSchema }) { reason }: Report,
  ): Promise<void> {
    return this.sessions.reportSession(reporter, id, reason);
  }

  @Get('vessels/:mmsi/riders')
  @Public()
  @ResponseSchema(riderCountSchema)
  countRiders(@Param({ schema: mmsiParamsSchema }) { mmsi }: MmsiParams): Promise<RiderCount> {
    return this.log.countRiders(mmsi);
  }
}
