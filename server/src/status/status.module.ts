import { Module } from '@nestjs/common';
import { AccuracyModule } from '../accuracy/accuracy.module.js';
import { AlertsModule } from '../alerts/alerts.module.js';
import { FerriesModule } from '../ferries/ferries.module.js';
import { ReceptionModule } from '../reception/reception.module.js';
import { SchedulerModule } from '../scheduler/scheduler.module.js';
import { WindModule } from '../wind/wind.module.js';
import { StatusController } from './status.controller.js';
import { StatusService } from './status.service.js';

@Module({
  imports: [AccuracyModule, AlertsModule, FerriesModule, ReceptionModule, SchedulerModule, WindModule],
  controllers: [StatusController],
  providers: [StatusService],
})
export class StatusModule {}
