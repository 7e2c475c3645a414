import { requestApi } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { getUploads, registerUploadKind, submitUpload, useUploadsOfKind } from '@/api/uploads/upload-queue';
import { showToast } from '@/ui/Toast';
import { ENTITLEMENT_QUERY_KEY, setEntitlement } from './hooks/useSubscription';
import { PLAN_DETAILS } from './plans';

const receiptUpload = registerUploadKind<{ receipt: string }>({
  name: 'receipt',
  async send(body, { signal }) {
    const entitlement = await requestApi('post', '/subscription/receipts', { body, signal });
    // A refresh that started before the purchase would restore the old entitlement.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    setEntitlement(entitlement);
    if (entitlement.plan !== 'none') {
      showToast(`You’re on the ${PLAN_DETAILS[entitlement.plan].name} plan. Thank you!`);
    }
  },
});

/** Queues the receipt until the server has verified it. Rejects if the server rejects it. */
export function submitReceipt(receipt: string): Promise<'sent' | 'waiting'> {
  // A purchase belongs to the installation, so a sign-out must not delay it.
  return submitUpload(receiptUpload, { receipt }, { label: 'Your purchase', key: receipt, ownerId: null });
}

export function hasWaitingReceipt(): boolean {
  return getUploads(receiptUpload).some(({ rejection }) => !rejection);
}

export function useHasWaitingReceipt(): boolean {
  return useUploadsOfKind(receiptUpload).some(({ rejection }) => !rejection);
}
