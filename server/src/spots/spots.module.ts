import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DeletedSpot } from './deleted-spot.entity.js';
import { SpotSyncService } from './spot-sync.service.js';
import { Spot } from './spot.entity.js';
import { SpotsController } from './spots.controller.js';
import { SpotsRepository } from './spots.repository.js';
import { SpotsService } from './spots.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Spot, DeletedSpot])],
  controllers: [SpotsController],
  providers: [SpotsRepository, SpotsService, SpotSyncService],
  exports: [SpotsService],
})
export class SpotsModule {}
