import { Injectable } from '@nestjs/common';
import { EntityManager, LessThanOrEqual, MoreThan } from 'typeorm';
import type { Principal } from '../accounts/principal.js';
import { createOwnedByCallerSql, ENTITLEMENT_END_SQL } from './entitlement-sql.js';
import { Entitlement } from './entitlement.entity.js';
import type { Purchase } from './receipt-verifier.js';

export interface EntitlementRow extends Purchase {
  /** Later than `expiresAt` while the store has not confirmed the end of the period. */
  endsAt: Date;
}

export interface ReceiptRow extends Purchase {
  installationId: string;
  receipt: string;
  verifyAt: Date | null;
}

@Injectable()
export class SubscriptionRepository {
  constructor(private readonly manager: EntityManager) {}

  /** Returns the current and lapsed entitlements, latest end first. */
  findEntitlements({ userId, installationId }: Principal): Promise<EntitlementRow[]> {
    return this.manager.query(
      `SELECT plan, expires_at AS "expiresAt", ${ENTITLEMENT_END_SQL} AS "endsAt" FROM entitlements
       WHERE ${createOwnedByCallerSql('entitlements')} ORDER BY "endsAt" DESC`,
      [userId, installationId],
    );
  }

  /** Replaces an earlier grant. */
  async saveGrant(userId: string, { plan, expiresAt }: Purchase): Promise<void> {
    await this.manager.upsert(Entitlement, { userId, plan, expiresAt }, ['userId']);
  }

  /** A store purchase is not affected. */
  async endGrant(userId: string, now: Date): Promise<void> {
    await this.manager.update(Entitlement, { userId, expiresAt: MoreThan(now) }, { expiresAt: now });
  }

  /** An old receipt that is restored does not replace a newer purchase. */
  async saveReceipt({ installationId, receipt, plan, expiresAt, verifyAt }: ReceiptRow): Promise<void> {
    await this.manager.query(
      `INSERT INTO entitlements (installation_id, receipt, plan, expires_at, verify_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (installation_id) DO UPDATE SET receipt = $2, plan = $3, expires_at = $4, verify_at = $5
       WHERE entitlements.receipt = $2 OR entitlements.expires_at <= $4`,
      [installationId, receipt, plan, expiresAt, verifyAt],
    );
  }

  findDueEntitlements(now: Date, limit: number): Promise<Entitlement[]> {
    return this.manager.find(Entitlement, {
      where: { verifyAt: LessThanOrEqual(now) },
      order: { verifyAt: 'ASC' },
      take: limit,
    });
  }

  /** Does nothing if another purchase has replaced `receipt` in the meantime. */
  async updateEntitlement(id: string, receipt: string, changes: Partial<Entitlement>): Promise<void> {
    await this.manager.update(Entitlement, { id, receipt }, changes);
  }
}
