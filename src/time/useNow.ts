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
    let timer: ReturnType<typeof setTimeout>;
    function scheduleTick(): void {
      // Ticks fall on multiples of the interval, so that a countdown changes together with the status bar's clock.
      timer = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
    }
    function handleTick(): void {
      updateTime();
      scheduleTick();
    }
    scheduleTick();
    // Timers are suspended in the background, so the time is stale on return.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
