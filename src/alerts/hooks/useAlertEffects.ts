import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { subscribeToAccountDeletion, useAccount } from '@/account/hooks/useAccount';
import { subscribeToAlertActions } from '@/alerts/alert-actions';
import { refreshAlerts } from '@/alerts/alert-sync';
import { alertsUpload } from '@/alerts/alert-uploads';
import { releaseMutedShips } from '@/alerts/alerts-state';
import { moveRule, watchSpotChanges } from '@/alerts/spot-watcher';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import { useServices } from '@/services/services';
import { spotsState } from '@/spots/hooks/useSpots';
import { subscribeToSpotMerge } from '@/spots/sync/spot-owner';
import { spotsUpload } from '@/spots/sync/spot-sync';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { MINUTE_MS } from '@/time/durations';
import { useHasAnyRule } from './useAlerts';
import { usePendingAlerts } from './useAlertSwitch';
import { usePushRegistration } from './usePushRegistration';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useAlertEffects(): void {
  const { push } = useServices();
  const userId = useAccount()?.id;
  const { ownerId } = useSnapshot(spotsState);
  const hasAnyRule = useHasAnyRule();
  const hasEverSubscribed = useSubscription().expiresAt !== null;
  // A spot sync can add, merge or delete rules, so a refresh follows it too.
  const uploads = [...useUploadsOfKind(alertsUpload), ...useUploadsOfKind(spotsUpload)];
  const hasWaitingChange = uploads.some(({ rejection }) => !rejection);

  usePushRegistration();
  usePendingAlerts();
  useEffect(watchSpotChanges, []);
  useEffect(() => subscribeToSpotMerge(moveRule), []);
  useEffect(() => subscribeToAccountDeletion(releaseMutedShips), []);
  useEffect(() => subscribeToAlertActions(push), [push]);
  useQuery({
    // Each of these changes which settings the installation must store.
    queryKey: ['alerts', userId, ownerId, hasEverSubscribed],
    queryFn: ({ signal }) => refreshAlerts(signal),
    enabled: (hasEverSubscribed || hasAnyRule) && !hasWaitingChange,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
