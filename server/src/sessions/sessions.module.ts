import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PlacesModule } from '../places/places.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { PublicSessionsController } from './public-sessions.controller.js';
import { Session, SessionSummary, TrackBatch, WakeMet } from './session.entity.js';
import { SessionLogService } from './session-log.service.js';
import { SessionReport } from './session-report.entity.js';
import { SessionUploadService } from './session-upload.service.js';
import { SessionsController } from './sessions.controller.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { WaveArchive } from './wave-archive.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Session, SessionSummary, TrackBatch, WakeMet, SessionReport]),
    PlacesModule,
    VesselsModule,
  ],
  controllers: [SessionsController, PublicSessionsController],
  providers: [SessionLogService, SessionUploadService, SessionsRepository, SessionsService, WaveArchive],
})
export class SessionsModule {}
