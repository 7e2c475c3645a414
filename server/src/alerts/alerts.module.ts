import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ForecastModule } from '../forecast/forecast.module.js';
import { SpotsModule } from '../spots/spots.module.js';
import { SubscriptionModule } from '../subscription/subscription.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { AlertRecord } from './alert-record.entity.js';
import { AlertRecorder } from './alert-recorder.js';
import { AlertRule } from './alert-rule.entity.js';
import { AlertRulesService } from './alert-rules.service.js';
import { AlertScheduler } from './alert-scheduler.js';
import { AlertsCleanup } from './alerts-cleanup.js';
import { AlertsController } from './alerts.controller.js';
import { MutedShip } from './muted-ship.entity.js';
import { MutedShipsService } from './muted-ships.service.js';
import { PendingReceipt } from './pending-receipt.entity.js';
import { PushDelivery } from './push-delivery.js';
import { PushDevice } from './push-device.entity.js';
import { PushDevicesService } from './push-devices.service.js';
import { PushQueue } from './push-queue.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([AlertRule, AlertRecord, MutedShip, PushDevice, PendingReceipt]),
    ForecastModule,
    SpotsModule,
    SubscriptionModule,
    VesselsModule,
  ],
  controllers: [AlertsController],
  providers: [
    AlertRulesService,
    MutedShipsService,
    PushDevicesService,
    PushQueue,
    AlertRecorder,
    AlertScheduler,
    PushDelivery,
    AlertsCleanup,
  ],
  exports: [AlertScheduler],
})
export class AlertsModule {}
