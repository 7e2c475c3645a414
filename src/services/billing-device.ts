import { requestApi } from '@/api/client';
import type { BillingService } from './billing';

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new Error('The store is unreachable: this build has no billing library'));
}

/** Sells nothing. A plan that the operator granted still reaches the app, through the server. */
export const deviceBilling: BillingService = {
  getPlans: rejectAsUnreachable,
  purchasePlan: rejectAsUnreachable,
  restorePurchases: rejectAsUnreachable,
  getEntitlement: () => requestApi('get', '/subscription'),
};
