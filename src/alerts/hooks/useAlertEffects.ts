import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { subscribeToAlertActions } from '@/alerts/alert-actions';
import { refreshAlerts, watchSpotChanges } from '@/alerts/alert-sync';
import { alertsUpload } from '@/alerts/alert-uploads';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import { useServices } from '@/services/services';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { MINUTE_MS } from '@/time/durations';
import { useHasAnyRule } from './useAlerts';
import { usePushRegistration } from './usePushRegistration';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useAlertEffects(): void {
  const { push } = useServices();
  const userId = useAccount()?.id;
  const hasAnyRule = useHasAnyRule();
  const hasEverSubscribed = useSubscription().expiresAt !== null;
  const hasWaitingChange = useUploadsOfKind(alertsUpload).some(({ rejection }) => !rejection);

  usePushRegistration();
  useEffect(watchSpotChanges, []);
  useEffect(() => subscribeToAlertActions(push), [push]);
  useQuery({
    queryKey: ['alerts', userId],
    queryFn: ({ signal }) => refreshAlerts(signal),
    enabled: (hasEverSubscribed || hasAnyRule) && !hasWaitingChange,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
