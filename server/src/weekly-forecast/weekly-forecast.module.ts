import { Module } from '@nestjs/common';
import { FerriesModule } from '../ferries/ferries.module.js';
import { ForecastModule } from '../forecast/forecast.module.js';
import { ShipHistoryModule } from '../ship-history/ship-history.module.js';
import { TidesModule } from '../tides/tides.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { WindModule } from '../wind/wind.module.js';
import { ShipHistoryService } from './ship-history.service.js';
import { WeeklyForecastController } from './weekly-forecast.controller.js';
import { WeeklyForecastService } from './weekly-forecast.service.js';

@Module({
  imports: [FerriesModule, ForecastModule, ShipHistoryModule, TidesModule, VesselsModule, WindModule],
  controllers: [WeeklyForecastController],
  providers: [ShipHistoryService, WeeklyForecastService],
})
export class WeeklyForecastModule {}
