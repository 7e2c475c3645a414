import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { FerriesModule } from '../ferries/ferries.module.js';
import { ForecastModule } from '../forecast/forecast.module.js';
import { SchedulerModule } from '../scheduler/scheduler.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { ForecastCycle } from './forecast-cycle.js';

@Module({
  imports: [AlertsModule, FerriesModule, ForecastModule, SchedulerModule, VesselsModule],
  providers: [ForecastCycle],
})
export class ForecastCycleModule {}
