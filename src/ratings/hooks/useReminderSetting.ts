import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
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

export function useReminderSetting(): ReminderSetting {
  const { push, dialogs } = useServices();
  const isEnabled = useAreRemindersEnabled();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.checkPermission({ shouldPrompt: false }),
  });

  async function setIsOn(isOn: boolean): Promise<void> {
    setRemindersEnabled(isOn);
    if (!isOn) return;
    const newPermission = await push.checkPermission({ shouldPrompt: true });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, newPermission);
    if (newPermission === 'granted') return;
    showToast('Notifications are off for Wakefront.', {
      label: 'Settings',
      onPress: dialogs.openAppSettings,
    });
  }

  return { isOn: isEnabled && permission === 'granted', setIsOn };
}
