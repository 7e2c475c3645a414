import { subscribeKey } from 'valtio/utils';
import { phoneLockState } from '../fakes/boat/phone-lock';

/** Puts the app in the background while the simulated phone is locked. `AppState` reads the page's visibility. */
export function installLockableAppState(): void {
  Object.defineProperty(document, 'visibilityState', {
    get: () => (phoneLockState.isLocked || document.hidden ? 'hidden' : 'visible'),
  });
  subscribeKey(phoneLockState, 'isLocked', () => document.dispatchEvent(new Event('visibilitychange')));
}
