import { router } from 'expo-router';
import type { AlertRule } from '@/alerts/alert-rule';
import { isDailyLimitReached } from '@/alerts/alert-status';
import { alertsUpload, getRuleUploadKey } from '@/alerts/alert-uploads';
import type { Notice } from '@/alerts/components/NoticeCard';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import type { Forecast } from '@/forecast/outlook';
import { useServices } from '@/services/services';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { useHasWaitingReceipt } from '@/subscription/receipt-upload';
import { MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { useCanSendPush } from './useAlerts';
import { openPaywallForSpot } from './useAlertSwitch';
import { requestPushPermission, usePushRegistration } from './usePushRegistration';

const openPaywall = (): void => router.push('/paywall');

const NOTICES = {
  unsubscribed: {
    icon: 'bell',
    color: 'accent',
    title: 'Get a push before each good wake',
    message: 'Alerts come with any plan. You don’t need an account.',
  },
  noPlan: {
    icon: 'bellOff',
    title: 'Alerts are paused',
    message: 'This phone has no plan. Subscribe, or sign in to the account that has one.',
    action: { label: 'See plans', onPress: openPaywall },
  },
  waitingReceipt: {
    icon: 'clock',
    color: 'accent',
    title: 'Confirming your purchase',
    message: 'Alerts start as soon as Wakefront can confirm it.',
  },
  dailyLimit: {
    icon: 'bellOff',
    title: 'Daily limit reached',
    message: 'Alerts resume at midnight, or when you raise the limit.',
  },
  lapsed: {
    icon: 'bellOff',
    title: 'Alerts are paused',
    message: 'Your plan has ended. Renew it, and alerts resume with these settings.',
    action: { label: 'Renew', onPress: openPaywall },
  },
  notificationsOff: {
    icon: 'bellOff',
    title: 'Notifications are off',
    message: 'Allow notifications for Wakefront, or alerts can’t reach this phone.',
  },
  offline: {
    icon: 'offline',
    title: 'Saved on this phone',
    message: 'Your changes take effect once you’re back online with Wakefront open.',
  },
  noGateway: {
    icon: 'warning',
    title: 'Alerts aren’t being sent',
    message: 'Wakefront can’t send notifications at the moment. Your settings are kept.',
  },
  unregistered: {
    icon: 'warning',
    title: 'This phone isn’t set up for alerts yet',
    message: 'It couldn’t register for notifications. Wakefront keeps trying while it’s open.',
  },
  unheard: {
    icon: 'bellOff',
    title: 'We can’t hear ships here yet',
    message: 'No alerts are sent for this spot until a ship receiver is in range.',
  },
  delayed: {
    icon: 'clock',
    title: 'Ship feed delayed',
    message: 'New alerts are on hold until ship positions are live again.',
  },
} satisfies Record<string, Notice>;

/** Returns the most important reason why the rule sends no alerts right now, or null. */
export function useAlertNotice(rule: AlertRule, forecastState: Forecast['state']): Notice | null {
  const { dialogs, push } = useServices();
  const { isSubscribed, isLapsed } = useSubscription();
  const canSendPush = useCanSendPush();
  const pushStatus = usePushRegistration();
  const uploads = useUploadsOfKind(alertsUpload);
  const hasWaitingReceipt = useHasWaitingReceipt();
  const nowMs = useNow(MINUTE_MS);
  const ruleUploads = uploads.filter(({ key }) => key?.startsWith(getRuleUploadKey(rule.spotId)));
  const rejection = ruleUploads.at(-1)?.rejection;
  const isOffline = forecastState === 'offline';

  // This comes first, so that nobody buys a plan for a spot that cannot alert.
  if (forecastState === 'unheard') return NOTICES.unheard;
  if (!isSubscribed && hasWaitingReceipt) return NOTICES.waitingReceipt;
  if (isLapsed) return NOTICES.lapsed;
  if (!isSubscribed) {
    const action = { label: 'See plans', onPress: () => openPaywallForSpot(rule.spotId) };
    return rule.isEnabled ? NOTICES.noPlan : { ...NOTICES.unsubscribed, action };
  }
  if (rejection) return { icon: 'warning', title: 'Your last change wasn’t saved', message: rejection };
  if (rule.isEnabled && pushStatus === 'denied') {
    const action = { label: 'Open Settings', onPress: () => void dialogs.openAppSettings() };
    return { ...NOTICES.notificationsOff, action };
  }
  if (rule.isEnabled && pushStatus === 'undetermined') {
    const action = { label: 'Allow notifications', onPress: () => void requestPushPermission(push) };
    return { ...NOTICES.notificationsOff, action };
  }
  if (isOffline && uploads.some((upload) => !upload.rejection)) return NOTICES.offline;
  if (!rule.isEnabled) return null;
  if (!canSendPush) return NOTICES.noGateway;
  if (pushStatus === 'unavailable' && !isOffline) return NOTICES.unregistered;
  if (isDailyLimitReached(rule, nowMs)) return NOTICES.dailyLimit;
  return forecastState === 'delayed' ? NOTICES.delayed : null;
}
