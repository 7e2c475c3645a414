import { isEqual } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { object, string } from 'yup';
import { subscribeToActions } from '@/services/notification-actions';
import type { LocalNotification } from '@/services/push';
import { useServices } from '@/services/services';
import { logFailure } from '@/storage/failure-log';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { remindersState, type SpotReminder, useSpotReminders } from './reminders-state';

const NOTIFICATION_KIND = 'planning-reminder';
const notificationDataSchema = object({
  kind: string().oneOf([NOTIFICATION_KIND]).required(),
  reminderSpotId: string().required(),
}).required();

/** Keeps one local notification for each pending reminder, and opens the spot when one is tapped. */
export function useReminderNotifications(): void {
  const { push } = useServices();
  const spotReminders = useSpotReminders();
  // An earlier run of the app scheduled the stored reminders, with content that this run does not know.
  const scheduledById = useRef(
    new Map<string, Pick<LocalNotification, 'timeMs'>>(
      remindersState.reminders.map(({ id, notifyTimeMs }) => [id, { timeMs: notifyTimeMs }]),
    ),
  );

  useEffect(() => {
    const scheduled = scheduledById.current;
    const notifications = spotReminders
      .filter(({ reminder }) => reminder.isForecast && reminder.notifyTimeMs > Date.now())
      .map(createNotification);
    for (const [id, { timeMs }] of scheduled) {
      if (notifications.some((notification) => notification.id === id)) continue;
      scheduled.delete(id);
      // Canceling one that has been shown would remove it from the tray.
      if (timeMs > Date.now())
        push.cancelNotification(id).catch((error) => logFailure('Cancel a reminder', error));
    }
    for (const notification of notifications) {
      if (isEqual(scheduled.get(notification.id), notification)) continue;
      scheduled.set(notification.id, notification);
      push.scheduleNotification(notification).catch((error) => logFailure('Schedule a reminder', error));
    }
  }, [push, spotReminders]);

  useEffect(
    () =>
      subscribeToActions(push, notificationDataSchema, (_type, { reminderSpotId }) =>
        router.navigate({ pathname: '/spots/[id]', params: { id: reminderSpotId } }),
      ),
    [push],
  );
}

function createNotification({ reminder, spot }: SpotReminder): LocalNotification {
  return {
    id: reminder.id,
    title: spot.travelMinutes === null ? `Get ready at ${spot.name}` : `Time to leave for ${spot.name}`,
    body: `${reminder.label}: be ready by ${formatClockTime(reminder.readyTimeMs, getTimeZone(spot))}.`,
    data: { kind: NOTIFICATION_KIND, reminderSpotId: spot.id },
    timeMs: reminder.notifyTimeMs,
    urgentChannel: 'planning',
  };
}
