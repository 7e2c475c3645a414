import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { AccountsCleanup } from './accounts-cleanup.js';
import { AccountsController } from './accounts.controller.js';
import { AccountsRepository } from './accounts.repository.js';
import { AccountsService } from './accounts.service.js';
import { Installation } from './installation.entity.js';
import { RateLimitCounter } from './rate-limit-counter.entity.js';
import { createThrottlerOptions } from './rate-limit.js';
import { TokenGuard } from './token.guard.js';
import { TokenService } from './token.service.js';
import { User } from './user.entity.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([User, Installation, RateLimitCounter]),
    ThrottlerModule.forRootAsync({ inject: [DataSource, Clock], useFactory: createThrottlerOptions }),
  ],
  controllers: [AccountsController],
  providers: [
    AccountsRepository,
    AccountsService,
    AccountsCleanup,
    TokenService,
    { provide: APP_GUARD, useClass: TokenGuard },
  ],
  exports: [AccountsService, TokenService],
})
export class AccountsModule {}
