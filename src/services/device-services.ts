import { deviceTokenStorage } from '@/storage/token-storage';
import { deviceAlarm } from './alarm-device';
import { deviceBilling } from './billing-device';
import { deviceDialogs } from './dialogs';
import { deviceGeocoder } from './geocoder';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { deviceMap } from './map-device';
import { createDevicePushService } from './push-device';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';
import { DeviceTimePicker } from './time-picker-device';
import { deviceTracking } from './tracking-device';

/** The entry point adds the widgets, because Expo Go lacks their native modules and fails on importing them. */
export const deviceServices: Omit<Services, 'widgets'> = {
  alarm: deviceAlarm,
  billing: deviceBilling,
  dialogs: deviceDialogs,
  geocoder: deviceGeocoder,
  haptics: deviceHaptics,
  location: deviceLocation,
  map: deviceMap,
  push: createDevicePushService(),
  sharing: deviceSharing,
  speech: deviceSpeech,
  TimePicker: DeviceTimePicker,
  tokenStorage: deviceTokenStorage,
  tracking: deviceTracking,
};
