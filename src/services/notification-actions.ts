import { array, object, type Schema, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';
import { areNotificationsSuppressed } from './notification-suppression';
import type { NotificationAction, PushService } from './push';

const MAX_HANDLED_COUNT = 100;

const handledState = createPersistedStore<{ notificationIds: string[] }>({
  key: 'handled-notifications',
  version: 1,
  schema: object({ notificationIds: array(string().required()).required() }),
  initialState: { notificationIds: [] },
});

/**
 * Calls `listener` once per notification whose data matches `schema`. The system reports the action that
 * launched the app to every new listener, and Android reports it again when the app is reopened from Recents.
 * Returns a function that removes the listener.
 */
export function subscribeToActions<Data>(
  push: PushService,
  schema: Schema<Data>,
  listener: (type: NotificationAction['type'], data: Data) => void,
): () => void {
  return push.onAction(({ notificationId, type, data }) => {
    const { notificationIds } = handledState;
    if (notificationIds.includes(notificationId) || !schema.isValidSync(data)) return;
    if (type !== 'open' || !areNotificationsSuppressed()) listener(type, schema.validateSync(data));
    handledState.notificationIds = [...notificationIds, notificationId].slice(-MAX_HANDLED_COUNT);
  });
}
