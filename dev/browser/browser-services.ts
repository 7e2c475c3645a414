import { ALARM_TONE_ASSETS } from '@/services/alarm';
import { deviceLocation } from '@/services/location';
import type { Services } from '@/services/services';
import { deviceSpeech } from '@/services/speech';
import { Asset } from 'expo-asset';
import { fakeBilling } from '../fakes/billing';
import { addSimulatedBoat } from '../fakes/boat';
import { fakeGeocoder } from '../fakes/geocoder';
import { fakePush } from '../fakes/push';
import { fakeWidgets } from '../fakes/widgets';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserMap } from './map';

export const browserServices: Services = addSimulatedBoat({
  alarm: {
    // A browser rejects playback on a page that has not been clicked.
    playTone: (level) =>
      void new Audio(Asset.fromModule(ALARM_TONE_ASSETS[level]).uri).play().catch(() => undefined),
    playVibration: () => undefined,
    stopAlarm: () => undefined,
  },
  billing: fakeBilling,
  dialogs: {
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    openAppSettings: async () => window.alert('On a phone this opens the system settings for Wakefront.'),
  },
  geocoder: fakeGeocoder,
  haptics: { playEffect: () => undefined },
  location: deviceLocation,
  map: browserMap,
  push: fakePush,
  sharing: {
    async shareFile({ name, content, mimeType }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
    },
    shareText: async (text) => window.alert(`On a phone this opens the share sheet with:\n\n${text}`),
  },
  speech: { ...deviceSpeech, checkEngine: async () => true },
  TimePicker: BrowserTimePicker,
  tokenStorage: {
    getToken: async (key) => localStorage.getItem(`token/${key}`),
    setToken: async (key, token) => localStorage.setItem(`token/${key}`, token),
    deleteToken: async (key) => localStorage.removeItem(`token/${key}`),
  },
  widgets: fakeWidgets,
});
