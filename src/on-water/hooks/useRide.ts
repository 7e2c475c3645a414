import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { INITIAL_RIDE_STATE, RideMonitor, type RideState } from '@/on-water/ride/ride-monitor';
import { useServices } from '@/services/services';

interface Ride {
  state: RideState;
  endRide: () => void;
}

/** Monitors the ride while the caller is mounted, and re-renders it on each update that the rider can see. */
export function useRide(): Ride {
  const services = useServices();
  const [state, setState] = useState(INITIAL_RIDE_STATE);
  const monitorRef = useRef<RideMonitor>(null);

  useEffect(() => {
    let latestState = INITIAL_RIDE_STATE;
    const renderIfVisible = (): void => {
      if (AppState.currentState !== 'background') setState(latestState);
    };
    const subscription = AppState.addEventListener('change', renderIfVisible);
    const monitor = new RideMonitor(services, (nextState) => {
      latestState = nextState;
      renderIfVisible();
    });
    monitorRef.current = monitor;
    return () => {
      subscription.remove();
      monitor.stopMonitoring();
    };
  }, [services]);

  return { state, endRide: () => monitorRef.current?.endRide() };
}
