import { areNotificationsSuppressed } from '@/services/notification-suppression';

/** During a ride a link, such as a widget's, opens no screen over the warnings. expo-router ignores a null path. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return areNotificationsSuppressed() ? null : path;
}
