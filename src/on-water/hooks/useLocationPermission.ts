import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionStatus } from '@/services/location';
import { useServices } from '@/services/services';

interface LocationPermission {
  /** Null while it is being read. */
  status: PermissionStatus | null;
  requestPermission: () => void;
}

/** Reads the permission without prompting, and again on return from the system's settings. */
export function useLocationPermission(): LocationPermission {
  const { location } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const readPermission = (): void =>
      void location.getPermission().then(setStatus, () => setStatus('denied'));
    readPermission();
    const subscription = AppState.addEventListener('change', (appStatus) => {
      if (appStatus === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [location]);

  return {
    status,
    requestPermission: () => void location.requestPermission().then(setStatus, () => setStatus('denied')),
  };
}
