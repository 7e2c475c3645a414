import { requestApi } from '@/api/client';
import type { BillingService } from './billing';

/** Sells nothing, because the build has no billing library. A plan that the operator granted comes from the server. */
export const deviceBilling: BillingService = {
  getPlans: () => Promise.resolve([]),
  purchasePlan: (planId) => Promise.reject(new Error(`The plan ${planId} is not on sale in this build`)),
  restorePurchases: () => Promise.resolve(null),
  getEntitlement: () => requestApi('get', '/subscription'),
};
