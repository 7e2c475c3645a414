import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { HistoryTrackEntity, ImportedPeriodEntity } from './ship-history.entity.js';
import { ShipHistoryRepository } from './ship-history.repository.js';

@Module({
  imports: [TypeOrmModule.forFeature([HistoryTrackEntity, ImportedPeriodEntity])],
  providers: [ShipHistoryRepository],
  exports: [ShipHistoryRepository],
})
export class ShipHistoryModule {}
