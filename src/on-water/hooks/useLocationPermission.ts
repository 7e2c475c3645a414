import { useState } from 'react';
import type { PermissionStatus } from '@/services/location';
import { useServices } from '@/services/services';
import { logFailure } from '@/storage/failure-log';
import { useAppResumeEffect } from './useAppResumeEffect';

interface LocationPermission {
  /** Null while it is being read. */
  status: PermissionStatus | null;
  requestPermission: () => void;
}

/** Reads the permission without prompting, and again on return from the system's settings. */
export function useLocationPermission(): LocationPermission {
  const { location } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  function handleFailure(error: unknown): void {
    logFailure('Read location permission', error);
    setStatus('denied');
  }

  useAppResumeEffect(() => void location.getPermission().then(setStatus, handleFailure));
  return {
    status,
    requestPermission: () => void location.requestPermission().then(setStatus, handleFailure),
  };
}
