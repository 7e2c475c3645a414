import { useEffect, useState } from 'react';
import { RideMonitor, type RideState } from '@/on-water/ride/ride-monitor';
import { useServices } from '@/services/services';
import { recordFix } from '@/sessions/hooks/useRecording';

const INITIAL_STATE: RideState = {
  situation: null,
  hasTraffic: false,
  warnings: { zoneWarning: null, otherShipCount: 0, dataWarnings: [] },
};

/** Monitors the ride while the caller is mounted, and re-renders it once a second. */
export function useRide(): RideState {
  const services = useServices();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    const monitor = new RideMonitor(services, { onUpdate: setState, onFix: recordFix });
    return () => monitor.stopMonitoring();
  }, [services]);

  return state;
}
