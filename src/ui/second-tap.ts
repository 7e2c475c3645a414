import { useEffect, useId } from 'react';
import { proxy, useSnapshot } from 'valtio';

/** Longer than the double-tap interval of both platforms. */
export const DOUBLE_TAP_INTERVAL_MS = 400;

const shieldState = proxy({ requestCount: 0 });
let lastPress: { controlId: string; timeMs: number } | null = null;

/** Requests a tap shield if a control was pressed within the double-tap interval. */
export function ignoreSecondTap(): void {
  if (lastPress && Date.now() - lastPress.timeMs < DOUBLE_TAP_INTERVAL_MS) shieldState.requestCount += 1;
  lastPress = null;
}

export function useShieldRequestCount(): number {
  return useSnapshot(shieldState).requestCount;
}

function recordPress(controlId: string): void {
  lastPress = { controlId, timeMs: Date.now() };
}

/** Returns the function that a control calls on each press. A press that unmounts the control requests a tap shield. */
export function usePressRecorder(): () => void {
  const controlId = useId();
  useEffect(
    () => () => {
      if (lastPress?.controlId === controlId) ignoreSecondTap();
    },
    [controlId],
  );
  return () => recordPress(controlId);
}
