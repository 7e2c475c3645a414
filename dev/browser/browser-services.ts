import { deviceLocation } from '@/services/location';
import type { Services } from '@/services/services';
import { deviceSpeech } from '@/services/speech';
import { fakeBilling } from '../fakes/billing';
import { addSimulatedBoat } from '../fakes/boat';
import { fakeGeocoder } from '../fakes/geocoder';
import { fakePush } from '../fakes/push';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserMap } from './map';

export const browserServices: Services = {
  billing: fakeBilling,
  dialogs: {
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    openAppSettings: async () => window.alert('On a phone this opens the system settings for Wakefront.'),
  },
  geocoder: fakeGeocoder,
  haptics: { playEffect: () => undefined },
  location: addSimulatedBoat(deviceLocation),
  map: browserMap,
  push: fakePush,
  sharing: {
    async shareFile({ name, content, mimeType }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
    },
  },
  speech: deviceSpeech,
  TimePicker: BrowserTimePicker,
  tokenStorage: {
    getToken: async (key) => localStorage.getItem(`token/${key}`),
    setToken: async (key, token) => localStorage.setItem(`token/${key}`, token),
    deleteToken: async (key) => localStorage.removeItem(`token/${key}`),
  },
};
