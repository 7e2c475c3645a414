import { useRef } from 'react';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { showToast } from '@/ui/Toast';
import { getNotifyTimeMs, isReminderFor, type ReminderSubject } from './reminder';
import { addReminder, deleteReminder, MAX_REMINDER_COUNT, useSpotReminders } from './reminders-state';

interface ReminderToggle {
  isSet: boolean;
  /** False once the time to notify has passed. */
  isAvailable: boolean;
  toggleReminder: () => Promise<void>;
}

export function useReminderToggle(spot: Spot, subject: ReminderSubject, nowMs: number): ReminderToggle {
  const { push, dialogs, haptics } = useServices();
  const isPromptingRef = useRef(false);
  const reminder = useSpotReminders().find((item) =>
    isReminderFor(item.reminder, spot.id, subject),
  )?.reminder;
  const notifyTimeMs = getNotifyTimeMs(subject.readyTimeMs, spot);

  async function toggleReminder(): Promise<void> {
    if (reminder) return deleteReminder(reminder.id);
    if (isPromptingRef.current) return;
    isPromptingRef.current = true;
    const permission = await push
      .checkPermission({ shouldPrompt: true })
      .finally(() => (isPromptingRef.current = false));
    if (permission !== 'granted') {
      showToast('Notifications are off for Wakefront.', {
        label: 'Settings',
        onPress: dialogs.openAppSettings,
      });
    } else if (addReminder(spot, subject)) {
      haptics.playEffect('selection');
      showToast(`Reminder set for ${formatDayAndTime(notifyTimeMs, getTimeZone(spot), nowMs)}`);
    } else {
      showToast(`Limit of ${MAX_REMINDER_COUNT} reminders; cancel one first`);
    }
  }

  return { isSet: reminder !== undefined, isAvailable: notifyTimeMs > nowMs, toggleReminder };
}
