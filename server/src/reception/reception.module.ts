import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FeedStatusService } from './feed-status.service.js';
import {
  FeedSourceEntity,
  HeardCellEntity,
  HeardIntervalEntity,
  ReceptionRecordingEntity,
} from './reception.entity.js';
import { ReceptionHistory } from './reception-history.js';
import { ReceptionRepository } from './reception-repository.js';
import { ReceptionStore } from './reception-store.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([
      FeedSourceEntity,
      HeardCellEntity,
      HeardIntervalEntity,
      ReceptionRecordingEntity,
    ]),
  ],
  providers: [FeedStatusService, ReceptionHistory, ReceptionRepository, ReceptionStore],
  exports: [FeedStatusService, ReceptionHistory, ReceptionRepository, ReceptionStore],
})
export class ReceptionModule {}
