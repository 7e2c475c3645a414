import { requestApi } from '@/api/client';
import { httpClient } from '@/api/http-client';
import type { BillingService, Entitlement, StorePlan } from '@/services/billing';
import { deviceBilling } from '@/services/billing-device';

const STORE_PATH = '/dev/store';

interface StoreResponse {
  receipt: string | null;
}

function redeemReceipt(receipt: string): Promise<Entitlement> {
  return requestApi('post', '/subscription/receipts', { body: { receipt } });
}

/** Buys from the dev server's fake store. The control page decides whether a purchase succeeds. */
export const fakeBilling: BillingService = {
  getPlans: async () => (await httpClient.get<StorePlan[]>(`${STORE_PATH}/plans`)).data,
  async purchasePlan(planId) {
    const { receipt } = (await httpClient.post<StoreResponse>(`${STORE_PATH}/purchases/${planId}`)).data;
    return receipt === null ? null : redeemReceipt(receipt);
  },
  async restorePurchases() {
    const { receipt } = (await httpClient.get<StoreResponse>(`${STORE_PATH}/purchases/latest`)).data;
    return receipt === null ? deviceBilling.getEntitlement() : redeemReceipt(receipt);
  },
  getEntitlement: deviceBilling.getEntitlement,
};
