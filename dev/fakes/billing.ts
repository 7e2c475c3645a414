import { httpClient } from '@/api/http-client';
import type { BillingService, StorePlan } from '@/services/billing';
import { deviceBilling } from '@/services/billing-device';

const STORE_PATH = '/dev/store';

interface StoreResponse {
  receipt: string | null;
}

/** Buys from the dev server's fake store. The control page decides whether a purchase succeeds. */
export const fakeBilling: BillingService = {
  getPlans: async () => (await httpClient.get<StorePlan[]>(`${STORE_PATH}/plans`)).data,
  purchasePlan: async (planId) =>
    (await httpClient.post<StoreResponse>(`${STORE_PATH}/purchases/${planId}`)).data.receipt,
  restorePurchases: async () =>
    (await httpClient.get<StoreResponse>(`${STORE_PATH}/purchases/latest`)).data.receipt,
  getEntitlement: deviceBilling.getEntitlement,
};
