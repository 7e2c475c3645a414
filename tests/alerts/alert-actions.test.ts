import { router } from 'expo-router';
import { subscribeToAlertActions } from '@/alerts/alert-actions';
import { setAlertsEnabled, setShipMuted, snoozeSpot } from '@/alerts/alert-changes';
import { alertsState, findRule } from '@/alerts/alerts-state';
import { saveInstallationToken } from '@/api/auth-state';
import { sendUploads } from '@/api/uploads/upload-sender';
import { suppressNotifications } from '@/services/notification-suppression';
import type { NotificationAction } from '@/services/push';
import { deleteSpot } from '@/spots/hooks/useSpots';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { DAY_MS, HOUR_MS } from '@/time/durations';
import { showToast } from '@/ui/Toast';
import { installFakeApi } from '../support/fake-api';
import { NOW_MS } from '../support/predictions';
import { addTestSpot } from '../support/spots';
import { createTestPush } from '../support/subscription-services';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/ui/Toast', () => ({ showToast: jest.fn() }));

const SHIP = { mmsi: 366000001, name: 'Gulf Spirit' };

let spotId: string;

function createAction(type: NotificationAction['type']): NotificationAction {
  const data = { kind: 'wake-alert', spotId, mmsi: SHIP.mmsi, vesselName: SHIP.name };
  return { notificationId: 'alert-1', type, data };
}

/** Starts the app from what is on the device, as a press on a notification does. */
async function launchApp(action: NotificationAction) {
  await sendUploads();
  await flushWrites();
  await loadStores();
  subscribeToAlertActions(createTestPush({}, action));
}

beforeEach(async () => {
  await saveInstallationToken('installation-token');
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest.mocked(router.navigate).mockClear();
  installFakeApi();
  spotId = addTestSpot().id;
  setAlertsEnabled(spotId, true);
});

describe('notification actions', () => {
  it('opens the spot on a tap', async () => {
    await launchApp(createAction('open'));
    expect(router.navigate).toHaveBeenCalledWith(`/spots/${spotId}`);
  });

  it('opens nothing while notifications are suppressed', async () => {
    const endSuppression = suppressNotifications();
    await launchApp(createAction('open'));
    endSuppression();
    expect(router.navigate).not.toHaveBeenCalled();
  });

  it('mutes the ship while the app is running', () => {
    const push = createTestPush();
    subscribeToAlertActions(push);
    push.fireAction(createAction('mute'));
    expect(alertsState.mutedShips).toMatchObject([SHIP]);
  });

  it('snoozes once when the same action is reported at a later start', async () => {
    await launchApp(createAction('snooze'));
    jest.mocked(Date.now).mockReturnValue(NOW_MS + HOUR_MS);
    await launchApp(createAction('snooze'));
    expect(findRule(spotId)?.snoozeUntil).toBe(new Date(NOW_MS + 3 * HOUR_MS).toISOString());
  });

  it('does not mute again a ship that was unmuted since', async () => {
    await launchApp(createAction('mute'));
    setShipMuted(SHIP, false);
    await launchApp(createAction('mute'));
    expect(alertsState.mutedShips).toEqual([]);
  });

  it('says that a deleted spot was not snoozed', async () => {
    deleteSpot(spotId);
    await launchApp(createAction('snooze'));
    expect(showToast).toHaveBeenLastCalledWith('Nothing to snooze: that spot is no longer saved.');
  });

  it('keeps a longer snooze', async () => {
    snoozeSpot(spotId, NOW_MS + DAY_MS);
    await launchApp(createAction('snooze'));
    expect(findRule(spotId)?.snoozeUntil).toBe(new Date(NOW_MS + DAY_MS).toISOString());
  });

  it('sends a mute made offline once, after a restart', async () => {
    await launchApp(createAction('mute'));
    await launchApp(createAction('mute'));
    const requests = installFakeApi({
      [`PUT /alerts/rules/${spotId}`]: {},
      [`PUT /alerts/muted-ships/${SHIP.mmsi}`]: {},
    });
    await sendUploads();
    expect(requests.filter(({ url }) => url?.includes('muted-ships'))).toHaveLength(1);
  });

  it('ignores a notification of another kind', async () => {
    await launchApp({ notificationId: 'rating-1', type: 'open', data: { kind: 'rating-prompt', spotId } });
    expect(router.navigate).not.toHaveBeenCalled();
  });
});
