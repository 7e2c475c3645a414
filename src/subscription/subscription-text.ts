import { formatLocalTime, getDeviceTimeZone } from '@/time/time-zones';
import type { Subscription } from './hooks/useSubscription';
import { PLAN_DETAILS } from './plans';

/** Returns "Basic", "Ended" or "Free", for a row in Settings. */
export function getPlanLabel({ plan, isLapsed }: Subscription): string {
  if (plan !== 'none') return PLAN_DETAILS[plan].name;
  return isLapsed ? 'Ended' : 'Free';
}

export function formatExpiryDate(expiresAt: string): string {
  return formatLocalTime(Date.parse(expiresAt), getDeviceTimeZone(), 'MMM D, YYYY');
}
