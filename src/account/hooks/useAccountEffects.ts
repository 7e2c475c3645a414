import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { subscribeKey } from 'valtio/utils';
import { startDeletionChecks } from '@/account/account-deletion';
import { authState } from '@/api/auth-state';
import { queryClient } from '@/api/query-client';
import { startUploadRetries } from '@/api/uploads/upload-sender';
import { useOverflowSpots } from '@/spots/hooks/useSpots';
import { MAX_SPOT_COUNT } from '@/spots/spot';
import { requestSpotSync } from '@/spots/sync/spot-sync';
import { MINUTE_MS } from '@/time/durations';
import type { LabeledAction } from '@/ui/Banner';
import { showToast } from '@/ui/Toast';
import { useAccount, useIsSessionRevoked } from './useAccount';

const SPOT_SYNC_INTERVAL_MS = 5 * MINUTE_MS;

export function useAccountEffects(): void {
  const userId = useAccount()?.id;
  const isRevoked = useIsSessionRevoked();
  const hasOverflow = useOverflowSpots().length > 0;
  const pathname = usePathname();
  // Settings and Rate wave state both conditions themselves, where a toast would repeat them.
  const showNotice = useEffectEvent((message: string, action: LabeledAction) => {
    if (pathname !== '/settings' && !pathname.startsWith('/rate/')) showToast(message, action);
  });

  useEffect(startDeletionChecks, []);
  useEffect(startUploadRetries, []);
  useEffect(() => subscribeKey(authState, 'session', () => void queryClient.invalidateQueries()), []);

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

  useEffect(() => {
    if (!isRevoked) return;
    showNotice('You were signed out. Your spots are still here.', {
      label: 'Sign in',
      onPress: () => router.push('/sign-in'),
    });
  }, [isRevoked]);

  useEffect(() => {
    if (!hasOverflow) return;
    showNotice(`You have more than ${MAX_SPOT_COUNT} spots.`, {
      label: 'Choose',
      onPress: () => router.push('/settings/choose-spots'),
    });
  }, [hasOverflow]);
}
