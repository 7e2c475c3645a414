import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { VesselsModule } from '../vessels/vessels.module.js';
import { RouteLibraryService } from './route-library.service.js';
import { StoredTransit } from './transit.entity.js';
import { TransitRepository } from './transit-repository.js';

@Module({
  imports: [TypeOrmModule.forFeature([StoredTransit]), VesselsModule],
  providers: [RouteLibraryService, TransitRepository],
  exports: [RouteLibraryService],
})
export class RoutePredictionModule {}
