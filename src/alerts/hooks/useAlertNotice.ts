import { router } from 'expo-router';
import type { AlertRule } from '@/alerts/alert-rule';
import { alertsUpload, getRuleUploadKey } from '@/alerts/alert-uploads';
import type { Notice } from '@/alerts/components/NoticeCard';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import type { Forecast } from '@/forecast/outlook';
import { useServices } from '@/services/services';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { useCanSendPush } from './useAlerts';
import { requestPushPermission, usePushRegistration } from './usePushRegistration';

const openPaywall = (): void => router.push('/paywall');

const NOTICES = {
  unsubscribed: {
    icon: 'bell',
    color: 'accent',
    title: 'Get a push before each good wake',
    message: 'Alerts come with any plan. You don’t need an account.',
    action: { label: 'See plans', onPress: openPaywall },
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
  const rejection = uploads.find(({ key }) => key === getRuleUploadKey(rule.spotId))?.rejection;
  const isOffline = forecastState === 'offline';

  if (!isSubscribed) return isLapsed ? NOTICES.lapsed : NOTICES.unsubscribed;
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
  return forecastState === 'delayed' ? NOTICES.delayed : null;
}
