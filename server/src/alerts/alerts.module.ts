import { Module } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { TypeOrmModule } from '@nestjs/typeorm';
import PgBoss from 'pg-boss';
import { ForecastModule } from '../forecast/forecast.module.js';
import type { Settings } from '../settings/settings.js';
import { SpotsModule } from '../spots/spots.module.js';
import { SubscriptionModule } from '../subscription/subscription.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { AlertMonitor } from './alert-monitor.js';
import { AlertRecord } from './alert-record.entity.js';
import { AlertRecorder } from './alert-recorder.js';
import { AlertRule } from './alert-rule.entity.js';
import { AlertScheduler } from './alert-scheduler.js';
import { AlertsCleanup } from './alerts-cleanup.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';
import { MutedShip } from './muted-ship.entity.js';
import { PendingReceipt } from './pending-receipt.entity.js';
import { PushDelivery } from './push-delivery.js';
import { PushDevice } from './push-device.entity.js';
import { createPgBoss, PushQueue } from './push-queue.js';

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
    {
      provide: PgBoss,
      inject: [ConfigService],
      useFactory: (config: ConfigService<Settings, true>) =>
        createPgBoss(config.get('DATABASE_URL', { infer: true })),
    },
    AlertsRepository,
    AlertsService,
    PushQueue,
    AlertRecorder,
    AlertScheduler,
    PushDelivery,
    AlertsCleanup,
    AlertMonitor,
  ],
  exports: [AlertScheduler, AlertMonitor],
})
export class AlertsModule {}
