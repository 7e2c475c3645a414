// Runs the JavaScript of expo-location and expo-task-manager over doubles of their native modules.
import { Platform } from 'react-native';
import { deviceTracking } from '@/services/tracking-device';
import { readFailureLog } from '@/storage/failure-log';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-location/build/ExpoLocation', () => {
  const taskNames = new Set<string>();
  return {
    enableNetworkProviderAsync: jest.fn(async () => {}),
    startLocationUpdatesAsync: jest.fn(async (name: string) => void taskNames.add(name)),
    hasStartedLocationUpdatesAsync: async (name: string) => taskNames.has(name),
    async stopLocationUpdatesAsync(name: string) {
      if (!taskNames.delete(name)) throw new Error(`Task '${name}' not found`);
    },
  };
});
jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  addListener: jest.fn(),
  notifyTaskFinishedAsync: jest.fn(),
}));

const nativeLocation = jest.requireMock('expo-location/build/ExpoLocation');
const nativeTaskManager = jest.requireMock('expo-task-manager/build/ExpoTaskManager');
const [[, handleTaskEvent]] = nativeTaskManager.addListener.mock.calls;

const TASK_NAME = 'on-water-tracking';
const COORDS = { latitude: 47.68, longitude: -122.455, accuracy: 5, speed: 5.144, heading: 90 };

function runTask(locations: object[] | null, error: object | null = null) {
  return handleTaskEvent({
    data: locations && { locations },
    error,
    executionInfo: { eventId: 'e', taskName: TASK_NAME },
  });
}

async function startTracking(shouldPrompt = false) {
  const listener = jest.fn();
  await deviceTracking.startTracking(listener, { shouldPrompt });
  return listener;
}

function isTaskRegistered() {
  return nativeLocation.hasStartedLocationUpdatesAsync(TASK_NAME);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => deviceTracking.stopTracking());

it('starts updates that continue in the background, without a pause or a dialog', async () => {
  await startTracking();
  expect(nativeLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TASK_NAME,
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      mayShowUserSettingsDialog: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: true }),
    }),
  );
});

it('offers to turn location on once, on Android only', async () => {
  await startTracking(true);
  await startTracking(false);
  expect(nativeLocation.enableNetworkProviderAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('starts although the rider declines that offer', async () => {
  nativeLocation.enableNetworkProviderAsync.mockRejectedValueOnce(new Error('Unsatisfied device settings'));
  await startTracking(true);
  expect(await isTaskRegistered()).toBe(true);
});

it('delivers the locations of a task as fixes', async () => {
  const listener = await startTracking();
  await runTask([{ coords: COORDS, timestamp: 1000 }]);
  expect(listener).toHaveBeenCalledWith([
    { lat: 47.68, lon: -122.455, timeMs: 1000, speedKn: expect.closeTo(10), courseDeg: 90, accuracyM: 5 },
  ]);
});

it('reads the negative speed and course of iOS as unknown', async () => {
  const listener = await startTracking();
  await runTask([{ coords: { ...COORDS, speed: -1, heading: -1 }, timestamp: 1000 }]);
  expect(listener).toHaveBeenCalledWith([expect.objectContaining({ speedKn: null, courseDeg: null })]);
});

it('logs the error of a task', async () => {
  await startTracking();
  await runTask(null, { code: 0, message: 'kCLErrorDomain error 0' });
  expect(await readFailureLog()).toMatchObject([{ operation: 'Receive position' }]);
});

it('keeps delivering after Android rejects a second start in the background', async () => {
  await startTracking();
  const listener = jest.fn();
  nativeLocation.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Foreground service not allowed'));
  await expect(deviceTracking.startTracking(listener, { shouldPrompt: false })).rejects.toThrow();
  await runTask([{ coords: COORDS, timestamp: 1000 }]);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('unregisters a task that outlived a killed app', async () => {
  await nativeLocation.startLocationUpdatesAsync(TASK_NAME);
  await runTask([{ coords: COORDS, timestamp: 1000 }]);
  expect(await isTaskRegistered()).toBe(false);
});

it('leaves no task registered when it is stopped while starting', async () => {
  await Promise.all([startTracking(true), deviceTracking.stopTracking()]);
  expect(await isTaskRegistered()).toBe(false);
});
