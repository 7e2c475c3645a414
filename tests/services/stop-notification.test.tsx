// Runs the JavaScript of expo-notifications over doubles of its native modules.
import { StopNotification } from '@/on-water/ride/stop-notification';
import { createDevicePushService } from '@/services/push-device';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => ({ granted: true }),
}));

const scheduler = jest.requireMock('expo-notifications/build/NotificationScheduler');
const presenter = jest.requireMock('expo-notifications/build/NotificationPresenterModule');

const NOW_MS = Date.parse('2027-01-10T22:00:00Z');

async function postponeAt(...offsetsS: number[]) {
  const notification = new StopNotification(createDevicePushService());
  for (const offsetS of offsetsS) {
    jest.clearAllMocks();
    notification.postponeNotification(NOW_MS + offsetS * 1000);
    await jest.advanceTimersByTimeAsync(0);
  }
}

// Off Android, expo-notifications reports each call for a channel.
jest.spyOn(console, 'debug').mockImplementation();

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

it('is scheduled 30 s ahead under one identifier, with sound', async () => {
  await postponeAt(0, 10);
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'on-water-stopped',
    expect.objectContaining({ sound: true }),
    { type: 'date', timestamp: NOW_MS + 40_000, channelId: 'onWater' },
  );
});

it('is removed from the tray when fixes return', async () => {
  await postponeAt(0, 90);
  expect(presenter.dismissNotificationAsync).toHaveBeenCalledWith('on-water-stopped');
});
