import { proxy } from 'valtio';

const MAX_OUTPUT_COUNT = 6;

/** `outputs` is what the rider has heard and felt since the phone was locked, oldest first. */
export const phoneLockState = proxy({ isLocked: false, outputs: [] as string[] });

/** The system's own timer, which the lock does not stop. */
export const setSystemInterval = globalThis.setInterval.bind(globalThis);

let deferredCallbacks: (() => void)[] = [];

export function setPhoneLocked(isLocked: boolean): void {
  Object.assign(phoneLockState, { isLocked, outputs: [] });
  if (isLocked) return;
  const callbacks = deferredCallbacks;
  deferredCallbacks = [];
  for (const callback of callbacks) callback();
}

export function recordOutput(description: string): void {
  if (!phoneLockState.isLocked) return;
  phoneLockState.outputs = [...phoneLockState.outputs, description].slice(-MAX_OUTPUT_COUNT);
}

/** Makes the app's timers stop while the phone is locked, as Android's do. */
export function installLockableTimers(): void {
  const { setTimeout, setInterval, clearTimeout } = globalThis;
  const pendingTimers = new Set<unknown>();
  Object.assign(globalThis, {
    setInterval: (callback: () => void, intervalMs?: number) =>
      setInterval(() => phoneLockState.isLocked || callback(), intervalMs),
    setTimeout(callback: (...values: unknown[]) => void, delayMs?: number, ...values: unknown[]) {
      const runCallback = (): void => void (pendingTimers.delete(timer) && callback(...values));
      const timer = setTimeout(
        () => (phoneLockState.isLocked ? deferredCallbacks.push(runCallback) : runCallback()),
        delayMs,
      );
      pendingTimers.add(timer);
      return timer;
    },
    clearTimeout(timer?: number) {
      pendingTimers.delete(timer);
      clearTimeout(timer);
    },
  });
}
