import { Module } from '@nestjs/common';
import { SubscriptionModule } from '../subscription/subscription.module.js';
import { VesselsModule } from '../vessels/vessels.module.js';
import { OnWaterController } from './on-water.controller.js';
import { OnWaterService } from './on-water.service.js';

@Module({
  imports: [SubscriptionModule, VesselsModule],
  controllers: [OnWaterController],
  providers: [OnWaterService],
})
export class OnWaterModule {}
