import { type AlertStatus, getAlertStatus } from '@/alerts/alert-status';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import type { FeedState } from '@/vessels/feed-state';
import { useAlertRule, useCanSendPush } from './useAlerts';
import { usePushRegistration } from './usePushRegistration';

export function useAlertStatus(spotId: string, feedState: FeedState | null = null): AlertStatus {
  const rule = useAlertRule(spotId);
  const { isSubscribed } = useSubscription();
  const canSendPush = useCanSendPush();
  const pushStatus = usePushRegistration();
  return getAlertStatus(rule, { isSubscribed, canSendPush, pushStatus, feedState }, useNow(MINUTE_MS));
}
