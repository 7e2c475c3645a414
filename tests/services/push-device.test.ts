import * as Notifications from 'expo-notifications';
import { suppressNotifications } from '@/services/notification-suppression';
import { createDevicePushService } from '@/services/push-device';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'default',
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const native = jest.mocked(Notifications);
const push = createDevicePushService();

const GRANTED = { granted: true, canAskAgain: true } as Notifications.NotificationPermissionsStatus;
const UNDETERMINED = { ...GRANTED, granted: false };
const DENIED = { ...UNDETERMINED, canAskAgain: false };

beforeEach(() => {
  jest.clearAllMocks();
  native.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  native.requestPermissionsAsync.mockResolvedValue(GRANTED);
  native.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: 'ExponentPushToken[a]' });
});

describe('device push service', () => {
  it.each([
    [GRANTED, false, 'registered'],
    [UNDETERMINED, false, 'undetermined'],
    [UNDETERMINED, true, 'registered'],
    [DENIED, true, 'denied'],
  ])('with permission %j and shouldPrompt %s, reports %s', async (permission, shouldPrompt, status) => {
    native.getPermissionsAsync.mockResolvedValue(permission);
    expect(await push.registerDevice({ shouldPrompt })).toMatchObject({ status });
  });

  it('checks the permission without fetching a token', async () => {
    await push.checkPermission({ shouldPrompt: true });
    expect(native.getExpoPushTokenAsync).not.toHaveBeenCalled();
  });

  it('creates the Android channel before it prompts', async () => {
    await push.registerDevice({ shouldPrompt: true });
    expect(native.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      native.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });

  it('registers buttons that open a killed app', async () => {
    await push.registerDevice({ shouldPrompt: true });
    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith('wakeAlert', [
      { identifier: 'snooze', buttonTitle: 'Snooze pin 3h', options: { opensAppToForeground: true } },
      { identifier: 'mute', buttonTitle: 'Mute ship', options: { opensAppToForeground: true } },
    ]);
  });

  it('reports a token that cannot be fetched as unavailable', async () => {
    native.getExpoPushTokenAsync.mockRejectedValue(new Error('Network error'));
    expect(await push.registerDevice({ shouldPrompt: true })).toEqual({ status: 'unavailable' });
  });

  it('presents a suppressed notification in the list only', async () => {
    createDevicePushService();
    const handler = native.setNotificationHandler.mock.lastCall![0]!;
    const endSuppression = suppressNotifications();
    const behavior = await handler.handleNotification({} as Notifications.Notification);
    endSuppression();
    expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false, shouldShowList: true });
  });

  it('schedules nothing without permission', async () => {
    await push.scheduleNotification({ id: 'a', title: 'Title', body: 'Body', data: {}, timeMs: 1 });
    expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['default', 'open'],
    ['mute', 'mute'],
  ])('reports the launch action %s as %s', (actionIdentifier, type) => {
    const notification = { request: { identifier: 'a', content: { data: { spotId: 's' } } } };
    (native.getLastNotificationResponse as jest.Mock).mockReturnValue({ actionIdentifier, notification });
    const listener = jest.fn();
    push.onAction(listener);
    expect(listener).toHaveBeenCalledWith({ notificationId: 'a', type, data: { spotId: 's' } });
  });
});
