import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { TidesModule } from '../tides/tides.module.js';
import { Rating } from './rating.entity.js';
import { RatingsController } from './ratings.controller.js';
import { RatingsRepository } from './ratings.repository.js';
import { RatingsService } from './ratings.service.js';
import { TuningReset } from './tuning-reset.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Rating, TuningReset]), TidesModule],
  controllers: [RatingsController],
  providers: [RatingsRepository, RatingsService],
})
export class RatingsModule {}
