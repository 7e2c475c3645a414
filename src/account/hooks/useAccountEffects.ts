import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { subscribeKey } from 'valtio/utils';
import { queryClient } from '@/api/query-client';
import { sessionState } from '@/api/session';
import { startUploadRetries } from '@/api/uploads/upload-sender';
import { requestSpotSync } from '@/spots/sync/spot-sync';
import { MINUTE_MS } from '@/time/durations';
import { useAccount } from './useAccount';

const SPOT_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

export function useAccountEffects(): void {
  const userId = useAccount()?.id;

  useEffect(startUploadRetries, []);
  useEffect(() => subscribeKey(sessionState, 'session', () => void queryClient.invalidateQueries()), []);

  useEffect(() => {
    if (!userId) return;
    requestSpotSync();
    const timer = setInterval(requestSpotSync, SPOT_SYNC_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && requestSpotSync());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [userId]);
}
