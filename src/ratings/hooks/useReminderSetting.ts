import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import type { PushService } from '@/services/push';
import { useServices } from '@/services/services';
import { showToast } from '@/ui/Toast';
import { setRemindersEnabled, useAreRemindersEnabled } from './usePrompts';

const PERMISSION_QUERY_KEY = ['notification-permission'];

interface ReminderSetting {
  /** Whether reminders are both enabled and permitted. */
  isOn: boolean;
  /** Turning them on shows the system's permission prompt if it is still needed. */
  setIsOn: (isOn: boolean) => Promise<void>;
}

/** A local notification needs the permission only, so a missing push token counts as permitted. */
async function checkPermission(push: PushService, shouldPrompt: boolean): Promise<boolean> {
  const { status } = await push.registerDevice({ shouldPrompt });
  return status === 'registered' || status === 'unavailable';
}

export function useReminderSetting(): ReminderSetting {
  const { push, dialogs } = useServices();
  const isEnabled = useAreRemindersEnabled();
  const { data: isPermitted = false } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => checkPermission(push, false),
  });

  async function setIsOn(isOn: boolean): Promise<void> {
    setRemindersEnabled(isOn);
    if (!isOn) return;
    const isGranted = await checkPermission(push, true);
    queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted);
    if (isGranted) return;
    showToast('Notifications are off for Wakefront.', {
      label: 'Settings',
      onPress: dialogs.openAppSettings,
    });
  }

  return { isOn: isEnabled && isPermitted, setIsOn };
}
