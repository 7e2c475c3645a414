export type PlanId = 'basic' | 'supporter' | 'patron';

export interface StorePlan {
  id: PlanId;
  /** The monthly price as the store formats it for the rider's region, such as "$2.99". */
  localizedPrice: string;
}

export interface Entitlement {
  /** `none` also after a lapse. */
  plan: PlanId | 'none';
  /** When the plan ends or ended. Null if there never was one. */
  expiresAt: string | null;
}

/** The store issues receipts, and the server decides the entitlement. A call rejects if its service is unreachable. */
export interface BillingService {
  /** Resolves with an empty list if no plan is on sale. */
  getPlans: () => Promise<StorePlan[]>;
  /** Resolves with the store's receipt, or with null if the rider cancels. */
  purchasePlan: (planId: PlanId) => Promise<string | null>;
  /** Resolves with the store account's latest receipt, or with null if it has none. */
  restorePurchases: () => Promise<string | null>;
  getEntitlement: () => Promise<Entitlement>;
}
