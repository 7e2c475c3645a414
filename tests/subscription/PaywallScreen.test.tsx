import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import type { BillingService } from '@/services/billing';
import { PaywallScreen } from '@/subscription/components/PaywallScreen';
import { SubscriptionScreen } from '@/subscription/components/SubscriptionScreen';
import { renderScreens } from '../support/render';
import { ACTIVE_ENTITLEMENT, createTestBilling } from '../support/subscription-services';

const rejectRequest = () => Promise.reject(new Error('Store unreachable'));

async function renderPaywall(billing: Partial<BillingService> = {}) {
  renderScreens({ index: SubscriptionScreen, paywall: PaywallScreen }, '/paywall', {
    billing: createTestBilling(billing),
  });
  await waitFor(() => expect(screen.queryByLabelText('Loading plans')).toBeNull());
}

describe('Paywall', () => {
  it("shows the store's localized prices", async () => {
    await renderPaywall();
    expect(screen.getByLabelText(/^Supporter, 5,99 € a month/)).toBeOnTheScreen();
  });

  it('subscribes to the chosen plan', async () => {
    await renderPaywall();
    fireEvent.press(screen.getByText('Patron'));
    fireEvent.press(screen.getByText('Subscribe'));
    expect(await screen.findByText('Patron plan')).toBeOnTheScreen();
  });

  it('restores an earlier purchase', async () => {
    await renderPaywall({ restorePurchases: async () => ACTIVE_ENTITLEMENT });
    fireEvent.press(screen.getByText('Restore'));
    expect(await screen.findByText('Basic plan')).toBeOnTheScreen();
  });

  it.each(['Subscribe', 'Restore'])('closes after %s succeeds', async (button) => {
    await renderPaywall({ restorePurchases: async () => ACTIVE_ENTITLEMENT });
    fireEvent.press(screen.getByText(button));
    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it.each<[string, string, Partial<BillingService>, RegExp]>([
    ['a canceled purchase', 'Subscribe', { purchasePlan: async () => null }, /You weren’t charged/],
    ['a failed purchase', 'Subscribe', { purchasePlan: rejectRequest }, /didn’t go through/],
    ['a restore that finds nothing', 'Restore', {}, /No active subscription/],
    ['a failed restore', 'Restore', { restorePurchases: rejectRequest }, /to restore your purchase/],
  ])('explains %s', async (_name, button, billing, message) => {
    await renderPaywall(billing);
    fireEvent.press(screen.getByText(button));
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const getPlans = jest.mocked(createTestBilling().getPlans).mockImplementationOnce(rejectRequest);
    await renderPaywall({ getPlans });
    fireEvent.press(screen.getByText('Retry'));
    expect(await screen.findByText('Supporter')).toBeOnTheScreen();
  });
});
