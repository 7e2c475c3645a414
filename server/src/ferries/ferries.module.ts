import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { VesselsModule } from '../vessels/vessels.module.js';
import { FerriesController } from './ferries.controller.js';
import { FerriesRepository } from './ferries.repository.js';
import { FerriesService } from './ferries.service.js';
import { RouteLengthEntity, SailingAssignmentEntity, TimetableEntity } from './ferry.entity.js';
import { FerrySchedule } from './ferry-schedule.js';
import { SailingTracker } from './sailing-tracker.js';
import { TimetableStore } from './timetable-store.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([TimetableEntity, SailingAssignmentEntity, RouteLengthEntity]),
    VesselsModule,
  ],
  controllers: [FerriesController],
  // Nest initializes providers in this order, so timetables load before they are matched.
  providers: [FerriesRepository, TimetableStore, SailingTracker, FerrySchedule, FerriesService],
  exports: [TimetableStore, FerrySchedule, SailingTracker],
})
export class FerriesModule {}
