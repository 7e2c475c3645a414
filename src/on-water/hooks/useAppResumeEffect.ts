import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `effect` on mount, and again on each return to the app, such as from the system's settings. */
export function useAppResumeEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (appStatus) => {
      if (appStatus === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
