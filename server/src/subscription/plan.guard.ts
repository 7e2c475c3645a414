import {
  applyDecorators,
  type CanActivate,
  type ExecutionContext,
  HttpException,
  HttpStatus,
  Injectable,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { getRequestPrincipal } from '../accounts/principal.js';
import { Clock } from '../common/clock.js';
import { SubscriptionService } from './subscription.service.js';

const GRACE_KEY = 'planGraceMs';

@Injectable()
class PlanGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly subscriptions: SubscriptionService,
    private readonly clock: Clock,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const sinceMs = this.clock.getTimeMs() - this.reflector.get<number>(GRACE_KEY, context.getHandler());
    if (await this.subscriptions.hasPlanSince(getRequestPrincipal(context), sinceMs)) return true;
    throw new HttpException('This needs a subscription', HttpStatus.PAYMENT_REQUIRED);
  }
}

/**
 * Responds with 402 unless the caller has a plan, or had one in the last `graceMs`. The route's module must import
 * `SubscriptionModule`.
 */
export function RequirePlan({ graceMs }: { graceMs: number }): MethodDecorator {
  return applyDecorators(SetMetadata(GRACE_KEY, graceMs), UseGuards(PlanGuard));
}
