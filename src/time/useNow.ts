import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from './durations';

/** How often a countdown in minutes reads the clock. */
export const COUNTDOWN_INTERVAL_MS = 5 * SECOND_MS;

/** Calls `onTick` every `intervalMs`, and on a return from the background. Returns the cleanup. */
function subscribeToClock(intervalMs: number, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    // Ticks fall on multiples of the interval, so that a countdown changes together with the status bar's clock.
    timer = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
  }
  function handleTick(): void {
    onTick();
    scheduleTick();
  }
  scheduleTick();
  // Timers are suspended in the background, so the time is stale on return.
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the current time and re-renders every `intervalMs`. Call it in the smallest component that shows it. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => subscribeToClock(intervalMs, () => setNowMs(Date.now())), [intervalMs]);
  return nowMs;
}

/** Returns a value that depends on the time, and re-renders only on a tick that changes its identity. */
export function useClockValue<Value>(intervalMs: number, getValue: (nowMs: number) => Value): Value {
  const subscribe = useCallback((onTick: () => void) => subscribeToClock(intervalMs, onTick), [intervalMs]);
  return useSyncExternalStore(subscribe, () => getValue(Date.now()));
}
