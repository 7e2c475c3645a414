import { deviceMap } from '@/services/map-device';
import type { Services } from '@/services/services';
import { createTestBilling, createTestPush } from './subscription-services';

/** Returns services that record their calls. The map is the real react-native-maps implementation. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const tokens = new Map<string, string>();
  return {
    alarm: { playTone: jest.fn(), playVibration: jest.fn(), stopAlarm: jest.fn() },
    billing: createTestBilling(),
    dialogs: {
      requestConfirmation: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => undefined),
    },
    geocoder: { needsLocationPermission: false, geocodeAddress: jest.fn(async () => null) },
    haptics: { playEffect: jest.fn() },
    location: {
      getPermission: jest.fn(async () => 'granted' as const),
      requestPermission: jest.fn(async () => 'granted' as const),
      getCurrentPosition: jest.fn(async () => ({ lat: 47.662, lon: -122.4375 })),
    },
    map: deviceMap,
    push: createTestPush(),
    sharing: { shareFile: jest.fn(async () => undefined), shareText: jest.fn(async () => undefined) },
    speech: {
      speakText: jest.fn(),
      stopSpeaking: jest.fn(),
      checkEngine: jest.fn(async () => true),
      restartEngine: jest.fn(async () => undefined),
    },
    TimePicker: () => null,
    tokenStorage: {
      getToken: async (key) => tokens.get(key) ?? null,
      setToken: async (key, token) => void tokens.set(key, token),
      deleteToken: async (key) => void tokens.delete(key),
    },
    tracking: { startTracking: jest.fn(async () => undefined), stopTracking: jest.fn(async () => undefined) },
    widgets: {
      hasTimeline: true,
      hasWidgets: jest.fn(async () => false),
      showFrames: jest.fn(async () => undefined),
    },
    ...overrides,
  };
}
