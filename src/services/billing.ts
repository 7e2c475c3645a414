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

/** Each call rejects if the store or the server is unreachable. The server decides every entitlement. */
export interface BillingService {
  getPlans: () => Promise<StorePlan[]>;
  /** Resolves with null if the rider cancels. */
  purchasePlan: (planId: PlanId) => Promise<Entitlement | null>;
  restorePurchases: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}
