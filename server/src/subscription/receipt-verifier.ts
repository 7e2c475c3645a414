import type { Plan } from './plans.js';

export interface Purchase {
  plan: Plan;
  /** End of the paid period. It is in the past after a lapse or a refund. */
  expiresAt: Date;
}

export abstract class ReceiptVerifier {
  /** Queries the store. Resolves with null if it is not genuine; rejects if the store is unreachable. */
  abstract verifyReceipt(receipt: string): Promise<Purchase | null>;
}
