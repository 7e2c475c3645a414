import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Buoy } from './buoy.entity.js';
import { BuoysService } from './buoys.service.js';
import { WindPoint } from './wind-point.entity.js';
import { WindPointsService } from './wind-points.service.js';
import { WindController } from './wind.controller.js';
import { WindService } from './wind.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Buoy, WindPoint])],
  controllers: [WindController],
  providers: [BuoysService, WindPointsService, WindService],
})
export class WindModule {}
