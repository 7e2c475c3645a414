import { randomUUID } from 'node:crypto';
import type { Clock } from '../../src/common/clock.js';
import { DAY_MS } from '../../src/common/units.js';
import { type Plan, PLANS } from '../../src/subscription/plans.js';
import { type Purchase, ReceiptVerifier } from '../../src/subscription/receipt-verifier.js';

export const BILLING_PERIOD_MS = 30 * DAY_MS;

export const PURCHASE_OUTCOMES = ['succeed', 'cancel', 'fail', 'unreachable'] as const;

/** A store with one customer, whose purchases renew until `lapsePurchases`. */
export class FakeStore extends ReceiptVerifier {
  outcome: (typeof PURCHASE_OUTCOMES)[number] = 'succeed';
  latestReceipt: string | null = null;
  private readonly seenReceipts = new Set<string>();
  private readonly lapseTimes = new Map<string, Date>();

  constructor(private readonly clock: Clock) {
    super();
  }

  /** The receipt names its plan, so that it stays valid when the dev server restarts. */
  createReceipt(plan: Plan): string {
    this.latestReceipt = `fake-receipt:${plan}:${randomUUID()}`;
    this.seenReceipts.add(this.latestReceipt);
    return this.latestReceipt;
  }

  lapsePurchases(): void {
    for (const receipt of this.seenReceipts) this.lapseTimes.set(receipt, new Date(this.clock.getTimeMs()));
  }

  async verifyReceipt(receipt: string): Promise<Purchase | null> {
    if (this.outcome === 'unreachable') throw new Error('The fake store is set to unreachable');
    const plan = PLANS.find((candidate) => receipt.startsWith(`fake-receipt:${candidate}:`));
    if (!plan) return null;
    this.seenReceipts.add(receipt);
    const renewedUntil = new Date(this.clock.getTimeMs() + BILLING_PERIOD_MS);
    return { plan, expiresAt: this.lapseTimes.get(receipt) ?? renewedUntil };
  }
}
