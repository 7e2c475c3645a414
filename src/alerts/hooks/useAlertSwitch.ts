import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { setAlertsEnabled } from '@/alerts/alert-changes';
import { alertsState } from '@/alerts/alerts-state';
import type { PushService } from '@/services/push';
import { useServices } from '@/services/services';
import { findSpot } from '@/spots/hooks/useSpots';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { hasWaitingReceipt } from '@/subscription/receipt-upload';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { requestPushPermission } from './usePushRegistration';

/** Returns the handler of a spot's Alerts switch. Without a plan, switching on opens the paywall. */
export function useAlertSwitch(spotId: string): (isEnabled: boolean) => void {
  const { push } = useServices();
  const { isSubscribed } = useSubscription();

  // The rider has come back from the paywall without paying.
  useFocusEffect(
    useCallback(() => {
      if (!isSubscribed && !hasWaitingReceipt()) setPendingSpotId(null);
    }, [isSubscribed]),
  );

  return (isEnabled) => {
    if (!isEnabled) setAlertsEnabled(spotId, false);
    else if (isSubscribed) enableAlerts(spotId, push);
    else openPaywallForSpot(spotId);
  };
}

export function openPaywallForSpot(spotId: string): void {
  setPendingSpotId(spotId);
  router.push('/paywall');
}

/** Turns on the alerts for which the rider paid, also if the receipt is confirmed after the screen has closed. */
export function usePendingAlerts(): void {
  const { push } = useServices();
  const { isSubscribed } = useSubscription();
  const { pendingSpotId } = useSnapshot(alertsState);
  useEffect(() => {
    if (!isSubscribed || !pendingSpotId) return;
    setPendingSpotId(null);
    if (findSpot(pendingSpotId)) enableAlerts(pendingSpotId, push);
  }, [isSubscribed, pendingSpotId, push]);
}

function setPendingSpotId(spotId: string | null): void {
  alertsState.pendingSpotId = spotId;
}

function enableAlerts(spotId: string, push: PushService): void {
  setAlertsEnabled(spotId, true);
  recordUsageEvent('alerts_enabled');
  void requestPushPermission(push);
}
