import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { MoreThan, Repository } from 'typeorm';
import type { Principal } from '../accounts/principal.js';
import { Clock } from '../common/clock.js';
import { Entitlement } from './entitlement.entity.js';
import { createOwnedBySql, PRINCIPAL_SQL } from './ownership-sql.js';
import type { Purchase } from './receipt-verifier.js';
import type { EntitlementResponse } from './subscription.schemas.js';

@Injectable()
export class SubscriptionService {
  constructor(
    @InjectRepository(Entitlement) private readonly entitlements: Repository<Entitlement>,
    private readonly clock: Clock,
  ) {}

  async getEntitlement(principal: Principal): Promise<EntitlementResponse> {
    const latest = await this.findLatestPurchase(principal);
    if (!latest) return { plan: 'none', expiresAt: null };
    const isActive = latest.expiresAt.getTime() > this.clock.getTimeMs();
    return { plan: isActive ? latest.plan : 'none', expiresAt: latest.expiresAt.toISOString() };
  }

  /** Whether a plan was active at any time since `sinceMs`. */
  async hasPlanSince(principal: Principal, sinceMs: number): Promise<boolean> {
    const latest = await this.findLatestPurchase(principal);
    return latest !== null && latest.expiresAt.getTime() > sinceMs;
  }

  /** Gives a user a plan without a receipt, replacing an earlier grant. */
  async grantPlan(userId: string, { plan, expiresAt }: Purchase): Promise<void> {
    await this.entitlements.upsert({ userId, plan, expiresAt }, ['userId']);
  }

  /** Ends a user's grant now. A store purchase is not affected. */
  async revokeGrant(userId: string): Promise<void> {
    const now = new Date(this.clock.getTimeMs());
    await this.entitlements.update({ userId, expiresAt: MoreThan(now) }, { expiresAt: now });
  }

  private async findLatestPurchase({ userId, installationId }: Principal): Promise<Purchase | null> {
    const [latest] = await this.entitlements.query<Purchase[]>(
      `SELECT plan, expires_at AS "expiresAt" FROM entitlements
       WHERE ${createOwnedBySql('entitlements', PRINCIPAL_SQL)} ORDER BY expires_at DESC LIMIT 1`,
      [userId, installationId],
    );
    return latest ?? null;
  }
}
