import { router, Stack } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { setAlertsEnabled, setQuietHours } from '@/alerts/alert-changes';
import { findRule } from '@/alerts/alerts-state';
import { AlertSettingsScreen } from '@/alerts/components/AlertSettingsScreen';
import { usePendingAlerts } from '@/alerts/hooks/useAlertSwitch';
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
  isNeverHeard?: boolean;
  isEnabled?: boolean;
  push?: Partial<PushService>;
  ruleResponse?: object;
}

function Layout() {
  usePendingAlerts();
  return <Stack />;
}

async function renderSettings({
  entitlement = ACTIVE_ENTITLEMENT,
  ruleResponse = {},
  ...options
}: Options = {}) {
  const spotId = addTestSpot().id;
  const requests = installFakeApi({
    'GET /predictions': {
      ...createForecastResponse([], options.feedStatus),
      isNeverHeard: options.isNeverHeard,
    },
    'POST /installations': { token: 'installation-token' },
    'GET /wake-model': { maxQualityHeightM: 1.22 },
    'PUT /alerts/device': {},
    [`PUT /alerts/rules/${spotId}`]: ruleResponse,
  });
  setEntitlement(entitlement);
  if (options.isEnabled) setAlertsEnabled(spotId, true);
  const { services } = renderScreens(
    { _layout: Layout, 'alerts/[spotId]': AlertSettingsScreen, paywall: () => null },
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
  it("takes the minimum quality's height from the server's wake model", async () => {
    await renderSettings();
    expect(await screen.findByText('about 2.0 ft')).toBeOnTheScreen();
  });

  it('asks for no permission before alerts are turned on', async () => {
    const { services } = await renderSettings();
    await screen.findByText('Minimum quality');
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

  it('turns alerts on after the rider has paid', async () => {
    const { spotId } = await renderSettings({ entitlement: NO_ENTITLEMENT });
    await turnOnAlerts();
    await act(async () => setEntitlement(ACTIVE_ENTITLEMENT));
    expect(findRule(spotId)?.isEnabled).toBe(true);
  });

  it('leaves alerts off at a later purchase, if the rider closed the paywall', async () => {
    const { spotId } = await renderSettings({ entitlement: NO_ENTITLEMENT });
    await turnOnAlerts();
    await act(async () => router.back());
    await act(async () => setEntitlement(ACTIVE_ENTITLEMENT));
    expect(findRule(spotId)).toBeUndefined();
  });

  it('restores custom quiet hours when they are switched on again', async () => {
    const { spotId } = await renderSettings({ isEnabled: true });
    await act(async () => setQuietHours(spotId, { quietStart: '23:00', quietEnd: '05:00' }));
    fireEvent.press(screen.getByText('Quiet hours'));
    for (const isOn of [false, true]) {
      await act(async () => fireEvent(screen.getByLabelText('Silence alerts each day'), 'valueChange', isOn));
    }
    expect(findRule(spotId)).toMatchObject({ quietStart: '23:00', quietEnd: '05:00' });
  });

  it('keeps the last lead selected', async () => {
    const { spotId } = await renderSettings({ isEnabled: true });
    fireEvent.press(await screen.findByLabelText('20 minutes before'));
    expect(findRule(spotId)?.leadMins).toEqual([20]);
  });

  it.each<[string, Options]>([
    ['Alerts are paused', { entitlement: LAPSED_ENTITLEMENT }],
    [
      'This phone has no plan. Subscribe, or sign in to the account that has one.',
      { entitlement: NO_ENTITLEMENT },
    ],
    ['We can’t hear ships here yet', { feedStatus: 'uncovered', isNeverHeard: true }],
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
