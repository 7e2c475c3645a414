import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { sendUploads } from '@/api/uploads/upload-sender';
import type { BillingService } from '@/services/billing';
import { deviceBilling } from '@/services/billing-device';
import { PaywallScreen } from '@/subscription/components/PaywallScreen';
import { SubscriptionScreen } from '@/subscription/components/SubscriptionScreen';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { ACTIVE_ENTITLEMENT, createTestBilling } from '../support/subscription-services';

const rejectRequest = () => Promise.reject(new Error('Store unreachable'));

function installServer(receiptResponse?: ErrorResponse) {
  const redeemReceipt = ({ data }: { data?: string }) => ({
    ...ACTIVE_ENTITLEMENT,
    plan: JSON.parse(data!).receipt.replace('receipt:', ''),
  });
  installFakeApi({
    'POST /installations': { token: 'installation-token' },
    'POST /subscription/receipts': receiptResponse ?? redeemReceipt,
  });
}

beforeEach(() => installServer());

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
    await renderPaywall({ restorePurchases: async () => 'receipt:basic' });
    fireEvent.press(screen.getByText('Restore'));
    expect(await screen.findByText('Basic plan')).toBeOnTheScreen();
  });

  it.each(['Subscribe', 'Restore'])('closes after %s succeeds', async (button) => {
    await renderPaywall({ restorePurchases: async () => 'receipt:basic' });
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

  it.each([
    ['Terms of Use', 'EXPO_PUBLIC_TERMS_URL'],
    ['Privacy Policy', 'EXPO_PUBLIC_PRIVACY_URL'],
  ])('links %s to %s', async (label, setting) => {
    process.env[setting] = 'https://example.com/page';
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderPaywall();
    fireEvent.press(screen.getByText(label));
    delete process.env[setting];
    expect(openURL).toHaveBeenLastCalledWith('https://example.com/page');
  });

  it('says that plans are not on sale in a release build', async () => {
    await renderPaywall(deviceBilling);
    expect(screen.getByText('Plans are not on sale yet')).toBeOnTheScreen();
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const getPlans = jest.mocked(createTestBilling().getPlans).mockImplementationOnce(rejectRequest);
    await renderPaywall({ getPlans });
    fireEvent.press(screen.getByText('Retry'));
    expect(await screen.findByText('Supporter')).toBeOnTheScreen();
  });
});

describe('a receipt that the server did not get', () => {
  async function payWhileServerIsDown(button = 'Subscribe') {
    installServer(new ErrorResponse(503));
    await renderPaywall({ restorePurchases: async () => 'receipt:basic' });
    fireEvent.press(screen.getByText(button));
    return screen.findByText(/^The store has your purchase/);
  }

  it.each(['Subscribe', 'Restore'])('is not blamed on the store after %s', async (button) => {
    expect(await payWhileServerIsDown(button)).toBeOnTheScreen();
  });

  it('prevents a second purchase', async () => {
    await payWhileServerIsDown();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it('starts the plan at the next upload', async () => {
    await payWhileServerIsDown();
    installServer();
    await act(sendUploads);
    expect(screen.getByText('Your current plan')).toBeOnTheScreen();
  });
});
