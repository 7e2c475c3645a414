import { useMutation } from '@tanstack/react-query';
import { toApiError } from '@/api/api-error';
import type { BillingService, PlanId } from '@/services/billing';
import { useServices } from '@/services/services';
import { logFailure } from '@/storage/failure-log';
import { submitReceipt, useHasWaitingReceipt } from '@/subscription/receipt-upload';
import { hasActivePlan } from './useSubscription';

type PurchaseRequest = PlanId | 'restore';

type PurchaseResult = 'subscribed' | 'waiting' | PurchaseNotice;

export interface PurchaseNotice {
  message: string;
  isError: boolean;
}

interface Purchase {
  /** Buys a plan, or restores an earlier purchase. */
  submitRequest: (request: PurchaseRequest) => void;
  pendingRequest: PurchaseRequest | null;
  /** Whether the store has a purchase that the server has not verified yet. */
  hasWaitingReceipt: boolean;
  /** Why the last request gave no plan. */
  notice: PurchaseNotice | null;
}

const NOTICES = {
  canceled: { message: 'Purchase canceled. You weren’t charged.', isError: false },
  nothingToRestore: { message: 'No active subscription was found for this store account.', isError: false },
  waiting: {
    message: 'The store has your purchase. Your plan starts once Wakefront confirms it.',
    isError: false,
  },
  purchaseFailed: {
    message: 'The purchase didn’t go through. If you were charged, tap Restore.',
    isError: true,
  },
  restoreFailed: {
    message: 'Can’t reach the store to restore your purchase. Try again later.',
    isError: true,
  },
} satisfies Record<string, PurchaseNotice>;

/** `onSubscribed` is not called once the screen has closed, but the plan is still stored. */
export function usePurchase(onSubscribed?: () => void): Purchase {
  const { billing, haptics } = useServices();
  const hasWaitingReceipt = useHasWaitingReceipt();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: (request: PurchaseRequest) => runPurchase(billing, request),
    onSuccess(result) {
      if (result === 'subscribed') haptics.playEffect('success');
      else if (result !== 'waiting' && result.isError) haptics.playEffect('warning');
    },
  });

  function getNotice(): PurchaseNotice | null {
    if (typeof data === 'object') return data;
    return hasWaitingReceipt && !isPending ? NOTICES.waiting : null;
  }

  return {
    submitRequest: (request) =>
      mutate(request, { onSuccess: (result) => result === 'subscribed' && onSubscribed?.() }),
    pendingRequest: isPending ? variables : null,
    hasWaitingReceipt,
    notice: getNotice(),
  };
}

/** Separates a failure of the store from one of the server, because only the first means that nothing was paid. */
async function runPurchase(billing: BillingService, request: PurchaseRequest): Promise<PurchaseResult> {
  const isRestore = request === 'restore';
  let receipt: string | null;
  try {
    receipt = await (isRestore ? billing.restorePurchases() : billing.purchasePlan(request));
  } catch (error) {
    logFailure('Store request', error);
    return isRestore ? NOTICES.restoreFailed : NOTICES.purchaseFailed;
  }
  if (receipt === null) return isRestore ? NOTICES.nothingToRestore : NOTICES.canceled;

  try {
    if ((await submitReceipt(receipt)) === 'waiting') return 'waiting';
  } catch (error) {
    return { message: toApiError(error).message, isError: true };
  }
  if (hasActivePlan()) return 'subscribed';
  return isRestore ? NOTICES.nothingToRestore : NOTICES.purchaseFailed;
}
