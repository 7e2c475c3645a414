import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ReceptionModule } from '../reception/reception.module.js';
import { FeedIngester } from './feed/feed-ingester.js';
import { VesselEntity, VesselFixEntity } from './vessel.entity.js';
import { VesselHistory } from './vessel-history.js';
import { VesselRepository } from './vessel-repository.js';
import { VesselStore } from './vessel-store.js';
import { VesselsController } from './vessels.controller.js';
import { VesselsService } from './vessels.service.js';

@Module({
  imports: [ReceptionModule, TypeOrmModule.forFeature([VesselEntity, VesselFixEntity])],
  controllers: [VesselsController],
  providers: [FeedIngester, VesselHistory, VesselRepository, VesselStore, VesselsService],
  exports: [FeedIngester, ReceptionModule, VesselHistory, VesselRepository, VesselStore],
})
export class VesselsModule {}
