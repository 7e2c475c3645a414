import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CurrentUserId } from '../accounts/principal.js';
import { RateLimit } from '../accounts/rate-limit.js';
import { ResponseSchema } from '../http/response-schema.decorator.js';
import { SessionLogService } from './session-log.service.js';
import { SessionUploadService } from './session-upload.service.js';
import {
  type Batch,
  type BatchParams,
  batchParamsSchema,
  type BatchReceipt,
  batchReceiptSchema,
  batchSchema,
  type BatchUpload,
  batchUploadSchema,
  type IdParams,
  idParamsSchema,
  type LogPage,
  logPageSchema,
  type OwnSession,
  ownSessionSchema,
  type PageQuery,
  pageQuerySchema,
  type SessionChanges,
  sessionChangesSchema,
  type SessionEnd,
  sessionEndSchema,
  type Tick,
  tickSchema,
  type WakeMetResponse,
  wakeMetSchema,
} from './sessions.schemas.js';
import { SessionsService } from './sessions.service.js';

@Controller()
export class SessionsController {
  constructor(
    private readonly uploads: SessionUploadService,
    private readonly log: SessionLogService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('sessions')
  @RateLimit({ perHour: 2000 })
  @ResponseSchema(batchReceiptSchema)
  storeBatch(
    @CurrentUserId() userId: string,
    @Body({ schema: batchUploadSchema }) batch: BatchUpload,
  ): Promise<BatchReceipt> {
    return this.uploads.storeBatch(userId, batch);
  }

  @Post('sessions/:id/end')
  @RateLimit({ perHour: 200 })
  @ResponseSchema(ownSessionSchema)
  endSession(
    @CurrentUserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: sessionEndSchema }) end: SessionEnd,
  ): Promise<OwnSession> {
    return this.uploads.endSession(userId, id, end);
  }

  @Get('sessions')
  @ResponseSchema(logPageSchema)
  listSessions(
    @CurrentUserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<LogPage> {
    return this.log.listOwnSessions(userId, query);
  }

  @Get('sessions/:id')
  @ResponseSchema(ownSessionSchema)
  getSession(
    @CurrentUserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<OwnSession> {
    return this.log.getOwnSession(userId, id);
  }

  @Get('sessions/:id/batches/:batchIndex')
  @ResponseSchema(batchSchema)
  getBatch(
    @CurrentUserId() userId: string,
    @Param({ schema: batchParamsSchema }) { id, batchIndex }: BatchParams,
  ): Promise<Batch> {
    return this.log.getBatch(userId, id, batchIndex);
  }

  @Patch('sessions/:id')
  @ResponseSchema(ownSessionSchema)
  updateSession(
    @CurrentUserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: sessionChangesSchema }) changes: SessionChanges,
  ): Promise<OwnSession> {
    return this.sessions.setPublic(userId, id, changes.public);
  }

  @Delete('sessions/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteSession(
    @CurrentUserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<void> {
    return this.sessions.deleteSession(userId, id);
  }

  @Post('wakes/:id/tick')
  @ResponseSchema(wakeMetSchema)
  tickWake(
    @CurrentUserId() userId: string,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: tickSchema }) { rodeIt }: Tick,
  ): Promise<WakeMetResponse> {
    return this.sessions.tickWake(userId, id, rodeIt);
  }
}
