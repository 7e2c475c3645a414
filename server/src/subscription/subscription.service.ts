import { Injectable } from '@nestjs/common';
import { maxBy } from 'es-toolkit';
import type { Principal } from '../accounts/principal.js';
import { Clock } from '../common/clock.js';
import { PLANS } from './plans.js';
import type { Purchase } from './receipt-verifier.js';
import { SubscriptionRepository } from './subscription.repository.js';
import type { EntitlementResponse } from './subscription.schemas.js';

@Injectable()
export class SubscriptionService {
  constructor(
    private readonly repository: SubscriptionRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns the highest active plan, or the end of the last one. */
  async getEntitlement(principal: Principal): Promise<EntitlementResponse> {
    const entitlements = await this.repository.findEntitlements(principal);
    const activeEntitlements = entitlements.filter(({ endsAt }) => endsAt.getTime() > this.clock.getTimeMs());
    const highest = maxBy(activeEntitlements, ({ plan }) => PLANS.indexOf(plan));
    const expiresAt = (highest ?? entitlements[0])?.expiresAt.toISOString() ?? null;
    return { plan: highest?.plan ?? 'none', expiresAt };
  }

  /** Whether a plan was active at any time since `sinceMs`. */
  async hasPlanSince(principal: Principal, sinceMs: number): Promise<boolean> {
    const entitlements = await this.repository.findEntitlements(principal);
    return entitlements.some(({ endsAt }) => endsAt.getTime() > sinceMs);
  }

  /** Gives a user a plan without a receipt, replacing an earlier grant. */
  grantPlan(userId: string, purchase: Purchase): Promise<void> {
    return this.repository.saveGrant(userId, purchase);
  }

  revokeGrant(userId: string): Promise<void> {
    return this.repository.endGrant(userId, new Date(this.clock.getTimeMs()));
  }
}
