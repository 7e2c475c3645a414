import { proxy } from 'valtio';
import type { LocationService, PermissionStatus } from '@/services/location';
import { steerBoat, watchBoat } from './simulated-boat';

export const boatPanelState = proxy({ isHidden: false });

let permission: PermissionStatus = 'undetermined';
let permissionAnswer: PermissionStatus = 'granted';

/** What end-to-end tests and the browser's console reach as `simulatedBoat`. */
const boatRemote = {
  steerBoat,
  denyPermission: () => void (permissionAnswer = 'denied'),
  hidePanel: () => void (boatPanelState.isHidden = true),
};

export type BoatRemote = typeof boatRemote;

/** In a browser, on-water mode needs no real permission, since no real position is read. A phone still asks. */
function isPermissionSimulated(): boolean {
  return globalThis.location?.pathname === '/on-water';
}

/** Replaces the position stream of `location` with the simulated boat. Single readings stay real. */
export function addSimulatedBoat(location: LocationService): LocationService {
  Object.assign(globalThis, { simulatedBoat: boatRemote });
  return {
    ...location,
    getPermission: async () => (isPermissionSimulated() ? permission : location.getPermission()),
    async requestPermission() {
      if (!isPermissionSimulated()) return location.requestPermission();
      permission = permissionAnswer;
      return permission;
    },
    watchPosition: async (onFix) => watchBoat(onFix),
  };
}
