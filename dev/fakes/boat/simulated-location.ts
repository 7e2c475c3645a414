import { proxy } from 'valtio';
import type { PermissionStatus } from '@/services/location';
import type { Services } from '@/services/services';
import { installLockableTimers, recordOutput, setPhoneLocked } from './phone-lock';
import { setFixListener, steerBoat } from './simulated-boat';

export const boatPanelState = proxy({ isHidden: false });

let permission: PermissionStatus = 'undetermined';
let promptResult: PermissionStatus = 'granted';

/** What end-to-end tests and the browser's console reach as `simulatedBoat`. */
const boatRemote = {
  steerBoat,
  setPhoneLocked,
  denyPermission: () => void (promptResult = 'denied'),
  hidePanel: () => void (boatPanelState.isHidden = true),
};

export type BoatRemote = typeof boatRemote;

/** In a browser, on-water mode needs no real permission, since no real position is read. A phone still asks. */
function isPermissionSimulated(): boolean {
  return globalThis.location?.pathname === '/on-water';
}

/** Replaces tracking with the simulated boat, whose phone can be locked. Single position readings stay real. */
export function addSimulatedBoat(services: Omit<Services, 'tracking'>): Services {
  const { alarm, location, speech } = services;
  Object.assign(globalThis, { simulatedBoat: boatRemote });
  installLockableTimers();
  return {
    ...services,
    alarm: {
      ...alarm,
      playTone(level) {
        recordOutput(`Alarm tone: ${level}`);
        alarm.playTone(level);
      },
    },
    location: {
      ...location,
      getPermission: async () => (isPermissionSimulated() ? permission : location.getPermission()),
      async requestPermission() {
        if (!isPermissionSimulated()) return location.requestPermission();
        permission = promptResult;
        return permission;
      },
    },
    speech: {
      ...speech,
      speakText(text) {
        recordOutput(`“${text}”`);
        speech.speakText(text);
      },
    },
    tracking: {
      startTracking: async (listener) => setFixListener(listener),
      stopTracking: async () => setFixListener(null),
    },
  };
}
