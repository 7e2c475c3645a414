import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccuracyRepository } from './accuracy-repository.js';
import { StoredAccuracyTotals } from './accuracy-totals.entity.js';
import { AccuracyController } from './accuracy.controller.js';
import { AccuracyService } from './accuracy.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([StoredAccuracyTotals])],
  controllers: [AccuracyController],
  providers: [AccuracyRepository, AccuracyService],
  exports: [AccuracyService],
})
export class AccuracyModule {}
