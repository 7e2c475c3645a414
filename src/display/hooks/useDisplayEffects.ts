import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { isDisplayRunning } from './useDisplay';

/** Reopens display mode at launch if it was open when the app last ran. */
export function useDisplayEffects(): void {
  const [wasRunning] = useState(isDisplayRunning);
  useEffect(() => {
    if (wasRunning) router.navigate('/display');
  }, [wasRunning]);
}
