import { Inject, Injectable, Logger, ServiceUnavailableException } from '@nestjs/common';
import type { Principal } from '../accounts/principal.js';
import { Clock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/units.js';
import { FieldErrorException } from '../http/field-error.exception.js';
import { Job } from '../scheduler/job.decorator.js';
import { ReceiptVerifier } from './receipt-verifier.js';
import { SubscriptionRepository } from './subscription.repository.js';
import type { EntitlementResponse } from './subscription.schemas.js';
import { SubscriptionService } from './subscription.service.js';

const STORE_UNAVAILABLE_MESSAGE = "Purchases can't be confirmed right now";
const RENEWAL_BATCH_SIZE = 500;
/** The stores charge during the last day of a period, so a check this close to its end sees the renewal. */
const RENEWAL_LEAD_MS = HOUR_MS;
/** The stores retry a failed payment for up to 60 days, and the plan resumes if one succeeds. */
const BILLING_RETRY_MS = 60 * DAY_MS;

/** Turns store receipts into entitlements, and follows renewals and refunds while the app is closed. */
@Injectable()
export class ReceiptsService {
  private readonly logger = new Logger(ReceiptsService.name);

  constructor(
    private readonly repository: SubscriptionRepository,
    private readonly subscriptions: SubscriptionService,
    @Inject(ReceiptVerifier) private readonly verifier: ReceiptVerifier | null,
    private readonly clock: Clock,
  ) {}

  async redeemReceipt(principal: Principal, receipt: string): Promise<EntitlementResponse> {
    if (!this.verifier) throw new ServiceUnavailableException(STORE_UNAVAILABLE_MESSAGE);
    const purchase = await this.verifier.verifyReceipt(receipt).catch((error: unknown) => {
      this.logger.warn(`Receipt verification failed: ${getErrorMessage(error)}`);
      throw new ServiceUnavailableException(STORE_UNAVAILABLE_MESSAGE);
    });
    if (!purchase) throw new FieldErrorException({ receipt: 'The store does not recognize this purchase' });

    const { installationId } = principal;
    const verifyAt = this.getVerifyAt(purchase.expiresAt);
    await this.repository.saveReceipt({ ...purchase, installationId, receipt, verifyAt });
    return this.subscriptions.getEntitlement(principal);
  }

  /** An unreachable store ends the run and leaves every entitlement as it is. */
  @Job({ name: 'verify-renewals', intervalMs: MINUTE_MS, isLeaderOnly: true })
  async verifyRenewals(signal: AbortSignal): Promise<void> {
    const { verifier } = this;
    if (!verifier) return;
    const now = new Date(this.clock.getTimeMs());
    const dueEntitlements = await this.repository.findDueEntitlements(now, RENEWAL_BATCH_SIZE);
    for (const { id, receipt, expiresAt } of dueEntitlements) {
      signal.throwIfAborted();
      if (receipt === null) continue;
      const purchase = await verifier.verifyReceipt(receipt);
      await this.repository.updateEntitlement(
        id,
        receipt,
        purchase
          ? { ...purchase, verifyAt: this.getVerifyAt(purchase.expiresAt) }
          : { expiresAt: expiresAt < now ? expiresAt : now, verifyAt: null },
      );
    }
  }

  /** Checks daily, shortly before the end of the period, and at its end. */
  private getVerifyAt(expiresAt: Date): Date | null {
    const nowMs = this.clock.getTimeMs();
    const expiryMs = expiresAt.getTime();
    if (expiryMs + BILLING_RETRY_MS < nowMs) return null;
    const checkTimesMs = [nowMs + DAY_MS, expiryMs - RENEWAL_LEAD_MS, expiryMs];
    return new Date(Math.min(...checkTimesMs.filter((timeMs) => timeMs > nowMs)));
  }
}
