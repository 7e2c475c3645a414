import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ShipHistoryModule } from '../ship-history/ship-history.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { RouteLibraryService } from './route-library.service.js';
import { StoredTransit } from './transit.entity.js';
import { TransitRepository } from './transit-repository.js';

@Module({
  imports: [TypeOrmModule.forFeature([StoredTransit]), ShipHistoryModule, VesselsModule],
  providers: [RouteLibraryService, TransitRepository],
  exports: [RouteLibraryService],
})
export class RoutePredictionModule {}
