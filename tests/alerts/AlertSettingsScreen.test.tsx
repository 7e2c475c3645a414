import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { findRule } from '@/alerts/alerts-state';
import { AlertSettingsScreen } from '@/alerts/components/AlertSettingsScreen';
import { updateRule } from '@/alerts/hooks/useAlerts';
import { sendUploads } from '@/api/uploads/upload-sender';
import type { Entitlement } from '@/services/billing';
import type { PushService } from '@/services/push';
import { setEntitlement } from '@/subscription/hooks/useSubscription';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { createForecastResponse } from '../support/predictions';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';
import {
  ACTIVE_ENTITLEMENT,
  createTestPush,
  LAPSED_ENTITLEMENT,
  NO_ENTITLEMENT,
} from '../support/subscription-services';

interface Options {
  entitlement?: Entitlement;
  feedStatus?: string;
  isEnabled?: boolean;
  push?: Partial<PushService>;
  ruleResponse?: object;
}

async function renderSettings({
  entitlement = ACTIVE_ENTITLEMENT,
  ruleResponse = {},
  ...options
}: Options = {}) {
  const spotId = addTestSpot().id;
  const requests = installFakeApi({
    'GET /predictions': createForecastResponse([], options.feedStatus),
    'PUT /alerts/device': {},
    [`PUT /alerts/rules/${spotId}`]: ruleResponse,
  });
  setEntitlement(entitlement);
  if (options.isEnabled) updateRule(spotId, { isEnabled: true });
  const { services } = renderScreens(
    { 'alerts/[spotId]': AlertSettingsScreen, paywall: () => null },
    `/alerts/${spotId}`,
    { push: createTestPush(options.push) },
  );
  await act(sendUploads);
  return { spotId, requests, services };
}

async function turnOnAlerts() {
  fireEvent(screen.getByLabelText('Alerts'), 'valueChange', true);
  await act(sendUploads);
}

describe('Alert settings', () => {
  it('asks for no permission before alerts are turned on', async () => {
    const { services } = await renderSettings();
    await screen.findByText('about 1.0 ft');
    expect(services.push.registerDevice).not.toHaveBeenCalled();
  });

  it('asks for permission when alerts are turned on', async () => {
    const { services } = await renderSettings();
    await turnOnAlerts();
    await waitFor(() => expect(services.push.registerDevice).toHaveBeenCalledWith({ shouldPrompt: true }));
  });

  it('gives the server the push token', async () => {
    const { requests } = await renderSettings();
    await turnOnAlerts();
    await waitFor(() =>
      expect(requests.find(({ url }) => url === '/alerts/device')?.data).toContain('ExponentPushToken[test]'),
    );
  });

  it('leads to the system settings when permission is denied', async () => {
    const { services } = await renderSettings({
      push: { registerDevice: async () => ({ status: 'denied' }) },
    });
    await turnOnAlerts();
    fireEvent.press(await screen.findByText('Open Settings'));
    expect(services.dialogs.openAppSettings).toHaveBeenCalled();
  });

  it('opens the paywall for a rider with no plan', async () => {
    await renderSettings({ entitlement: NO_ENTITLEMENT });
    await turnOnAlerts();
    expect(screen).toHavePathname('/paywall');
  });

  it('keeps the last lead selected', async () => {
    const { spotId } = await renderSettings({ isEnabled: true });
    fireEvent.press(await screen.findByLabelText('20 minutes before'));
    expect(findRule(spotId)?.leadMins).toEqual([20]);
  });

  it.each<[string, Options]>([
    ['Alerts are paused', { entitlement: LAPSED_ENTITLEMENT }],
    ['Ship feed delayed', { feedStatus: 'delayed' }],
    ['No ships are tracked here', { feedStatus: 'uncovered' }],
    [
      'This phone isn’t set up for alerts yet',
      { push: { registerDevice: async () => ({ status: 'unavailable' }) } },
    ],
    ['Limit of 12 spots', { ruleResponse: new ErrorResponse(409, { message: 'Limit of 12 spots' }) }],
  ])('explains "%s"', async (text, options) => {
    await renderSettings({ isEnabled: true, ...options });
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});
