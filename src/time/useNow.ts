import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from './durations';

/** How often a countdown in minutes reads the clock. */
export const COUNTDOWN_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the current time and re-renders every `intervalMs`. Call it in the smallest component that shows it. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    // Timers are suspended in the background, so the time is stale on return.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
