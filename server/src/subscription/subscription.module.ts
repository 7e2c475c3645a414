import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Entitlement } from './entitlement.entity.js';
import { ReceiptsService } from './receipts.service.js';
import { SubscriptionController } from './subscription.controller.js';
import { SubscriptionRepository } from './subscription.repository.js';
import { SubscriptionService } from './subscription.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Entitlement])],
  controllers: [SubscriptionController],
  providers: [SubscriptionRepository, SubscriptionService, ReceiptsService],
  exports: [SubscriptionService],
})
export class SubscriptionModule {}
