import type { PushRegistration } from '@/services/push';
import { formatLocalTime, formatTimeOfDay, getDeviceTimeZone } from '@/time/time-zones';
import type { FeedState } from '@/vessels/feed-state';
import { type AlertRule, getSnoozeEndMs } from './alert-rule';
import { formatSnoozeEnd } from './alert-text';

export interface AlertContext {
  isSubscribed: boolean;
  canSendPush: boolean;
  /** Undefined until it is known. */
  pushStatus: PushRegistration['status'] | undefined;
  feedState: FeedState | null;
}

export interface AlertStatus {
  label: string;
  /** Whether alerts are working as set. Quiet hours are part of the settings. */
  isActive: boolean;
}

/** Returns "On", or the first reason why a wake would send no alert to this device at `nowMs`. */
export function getAlertStatus(rule: AlertRule, context: AlertContext, nowMs: number): AlertStatus {
  const reason = findInactiveReason(rule, context, nowMs);
  if (reason) return { label: reason, isActive: false };
  const quietEnd = findQuietEnd(rule, nowMs);
  return { label: quietEnd ? `Quiet until ${formatTimeOfDay(quietEnd)}` : 'On', isActive: true };
}

export function isDailyLimitReached({ sentToday, dailyLimit }: AlertRule, nowMs: number): boolean {
  return sentToday !== null && sentToday.count >= dailyLimit && nowMs < Date.parse(sentToday.resetTime);
}

function findInactiveReason(rule: AlertRule, context: AlertContext, nowMs: number): string | null {
  const snoozeEndMs = getSnoozeEndMs(rule, nowMs);
  if (!rule.isEnabled) return 'Off';
  if (!context.isSubscribed) return 'Paused';
  if (context.pushStatus === 'denied' || context.pushStatus === 'undetermined') return 'Notifications off';
  if (!context.canSendPush) return 'Not being sent';
  if (snoozeEndMs !== null) return `Snoozed until ${formatSnoozeEnd(snoozeEndMs, nowMs)}`;
  if (isDailyLimitReached(rule, nowMs)) return 'Daily limit reached';
  if (context.feedState === 'unheard') return 'No ships heard here';
  return context.feedState === 'delayed' ? 'Ship feed delayed' : null;
}

/** Returns `quietEnd` during quiet hours, else null. */
function findQuietEnd({ quietStart, quietEnd, timeZone }: AlertRule, nowMs: number): string | null {
  if (quietStart === null || quietEnd === null) return null;
  const time = formatLocalTime(nowMs, timeZone ?? getDeviceTimeZone(), 'HH:mm');
  const crossesMidnight = quietEnd < quietStart;
  const isQuiet = crossesMidnight
    ? time >= quietStart || time < quietEnd
    : time >= quietStart && time < quietEnd;
  return isQuiet ? quietEnd : null;
}
