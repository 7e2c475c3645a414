import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Buoy } from './buoy.entity.js';
import { BuoysService } from './buoys.service.js';
import { ForecastSource } from './forecast-source.js';
import { WindCallCount } from './wind-call-count.entity.js';
import { WindPoint } from './wind-point.entity.js';
import { WindPointsService } from './wind-points.service.js';
import { WindController } from './wind.controller.js';
import { WindRepository } from './wind.repository.js';
import { WindService } from './wind.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Buoy, WindCallCount, WindPoint])],
  controllers: [WindController],
  providers: [BuoysService, ForecastSource, WindPointsService, WindRepository, WindService],
  exports: [WindService],
})
export class WindModule {}
