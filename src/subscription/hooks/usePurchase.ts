import { useMutation } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import type { PlanId } from '@/services/billing';
import { useServices } from '@/services/services';
import { PLAN_DETAILS } from '@/subscription/plans';
import { showToast } from '@/ui/Toast';
import { ENTITLEMENT_QUERY_KEY, setEntitlement } from './useSubscription';

type PurchaseRequest = PlanId | 'restore';

export interface PurchaseNotice {
  message: string;
  isError: boolean;
}

interface Purchase {
  /** Buys a plan, or restores an earlier purchase. */
  submitRequest: (request: PurchaseRequest) => void;
  pendingRequest: PurchaseRequest | null;
  /** Why the last request gave no plan. */
  notice: PurchaseNotice | null;
}

const NOTICES = {
  canceled: { message: 'Purchase canceled. You weren’t charged.', isError: false },
  nothingToRestore: { message: 'No active subscription was found for this store account.', isError: false },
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
  const { mutate, status, variables, data } = useMutation({
    mutationFn: (request: PurchaseRequest) =>
      request === 'restore' ? billing.restorePurchases() : billing.purchasePlan(request),
    async onSuccess(entitlement) {
      if (!entitlement) return;
      // A refresh that started before the purchase would bring back the old entitlement.
      await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
      setEntitlement(entitlement);
      if (entitlement.plan === 'none') return;
      haptics.playEffect('success');
      showToast(`You’re on the ${PLAN_DETAILS[entitlement.plan].name} plan. Thank you!`);
    },
    onError: () => haptics.playEffect('warning'),
  });

  function getNotice(): PurchaseNotice | null {
    const isRestore = variables === 'restore';
    if (status === 'error') return isRestore ? NOTICES.restoreFailed : NOTICES.purchaseFailed;
    if (data === null) return NOTICES.canceled;
    if (data?.plan === 'none') return isRestore ? NOTICES.nothingToRestore : NOTICES.purchaseFailed;
    return null;
  }

  return {
    submitRequest: (request) =>
      mutate(request, {
        onSuccess: (entitlement) => entitlement && entitlement.plan !== 'none' && onSubscribed?.(),
      }),
    pendingRequest: status === 'pending' ? variables : null,
    notice: getNotice(),
  };
}
