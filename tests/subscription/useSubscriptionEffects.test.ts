import { renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import type { BillingService } from '@/services/billing';
import { setEntitlement, useSubscription } from '@/subscription/hooks/useSubscription';
import { useSubscriptionEffects } from '@/subscription/hooks/useSubscriptionEffects';
import { signInTestUser } from '../support/account';
import { createWrapper } from '../support/render';
import { createTestServices } from '../support/services';
import { ACTIVE_ENTITLEMENT, createTestBilling, LAPSED_ENTITLEMENT } from '../support/subscription-services';

function renderSubscription(getEntitlement: BillingService['getEntitlement']) {
  const wrapper = createWrapper(createTestServices({ billing: createTestBilling({ getEntitlement }) }));
  return renderHook(
    () => {
      useSubscriptionEffects();
      return useSubscription();
    },
    { wrapper },
  ).result;
}

describe('useSubscriptionEffects', () => {
  it('learns of a lapse', async () => {
    await signInTestUser();
    setEntitlement(ACTIVE_ENTITLEMENT);
    const subscription = renderSubscription(async () => LAPSED_ENTITLEMENT);
    await waitFor(() => expect(subscription.current).toMatchObject({ isSubscribed: false, isLapsed: true }));
  });

  it('keeps the last entitlement when the store is unreachable', async () => {
    await signInTestUser();
    setEntitlement(ACTIVE_ENTITLEMENT);
    const subscription = renderSubscription(() => Promise.reject(new Error('Store unreachable')));
    await waitFor(() => expect(queryClient.getQueryCache().getAll()[0]?.state.status).toBe('error'));
    expect(subscription.current.isSubscribed).toBe(true);
  });

  it('asks nothing on a device with no token', () => {
    const getEntitlement = jest.fn();
    renderSubscription(getEntitlement);
    expect(getEntitlement).not.toHaveBeenCalled();
  });
});
