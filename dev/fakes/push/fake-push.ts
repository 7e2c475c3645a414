import { partition } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { deepClone } from 'valtio/utils';
import { array, mixed, object, string } from 'yup';
import { httpClient } from '@/api/http-client';
import { areNotificationsSuppressed } from '@/services/notification-suppression';
import type {
  LocalNotification,
  NotificationAction,
  NotificationPermission,
  PushRegistration,
  PushService,
} from '@/services/push';
import { createPersistedStore } from '@/storage/persisted-store';

export type ShownNotification = Omit<LocalNotification, 'timeMs'>;

interface FakePushState {
  /** Set once the permission prompt has been accepted. */
  token: string | null;
  scheduled: LocalNotification[];
  tray: ShownNotification[];
  receivedIds: string[];
  /** An end-to-end test stores one, to start the app as a pressed notification does. */
  launchAction: NotificationAction | null;
}

/** What the operating system would keep. It survives a reload, as a phone's tray survives a restart of the app. */
export const fakePushState = createPersistedStore<FakePushState>({
  key: 'fake-push',
  version: 1,
  schema: object({
    token: string().nullable().default(null),
    scheduled: array(mixed<LocalNotification>().required()).default([]),
    tray: array(mixed<ShownNotification>().required()).default([]),
    receivedIds: array(string().required()).default([]),
    launchAction: mixed<NotificationAction>().nullable().default(null),
  }),
  initialState: { token: null, scheduled: [], tray: [], receivedIds: [], launchAction: null },
});

const listeners = new Set<(action: NotificationAction) => void>();

export const fakePush: PushService = {
  checkPermission,
  registerDevice,
  async scheduleNotification(notification) {
    if (!fakePushState.token) return;
    removeScheduled(notification.id);
    fakePushState.scheduled.push(notification);
  },
  async cancelNotification(id) {
    removeScheduled(id);
    dismissNotification(id);
  },
  onAction(listener) {
    listeners.add(listener);
    if (fakePushState.launchAction) listener(deepClone(fakePushState.launchAction));
    return () => listeners.delete(listener);
  },
};

export function fireAction({ id, data }: ShownNotification, type: NotificationAction['type']): void {
  dismissNotification(id);
  for (const listener of listeners) listener({ notificationId: id, type, data: deepClone(data) });
}

export function dismissNotification(id: string): void {
  fakePushState.tray = fakePushState.tray.filter((notification) => notification.id !== id);
}

/** Moves due local notifications, and the pushes that the fake gateway has delivered, into the tray. */
export async function receiveNotifications(): Promise<void> {
  const { token, scheduled } = fakePushState;
  if (!token || areNotificationsSuppressed()) return;
  const [due, later] = partition(scheduled, ({ timeMs }) => timeMs <= Date.now());
  if (due.length > 0)
    Object.assign(fakePushState, { scheduled: later, tray: [...fakePushState.tray, ...due] });

  const response = await httpClient
    .get<ShownNotification[]>('/dev/push/inbox', { params: { token } })
    .catch(() => null);
  for (const notification of response?.data ?? []) {
    if (fakePushState.receivedIds.includes(notification.id)) continue;
    fakePushState.receivedIds.push(notification.id);
    fakePushState.tray.push(notification);
  }
}

/** The control page sets the result of the permission prompt. */
async function registerDevice({ shouldPrompt }: { shouldPrompt: boolean }): Promise<PushRegistration> {
  const response = await httpClient.get<{ isPermitted: boolean }>('/dev/push/permission').catch(() => null);
  if (response?.data.isPermitted === false) return { status: 'denied' };
  if (shouldPrompt) fakePushState.token ??= `ExponentPushToken[${randomUUID()}]`;
  if (!fakePushState.token) return { status: 'undetermined' };
  return response ? { status: 'registered', token: fakePushState.token } : { status: 'unavailable' };
}

async function checkPermission(options: { shouldPrompt: boolean }): Promise<NotificationPermission> {
  const { status } = await registerDevice(options);
  return status === 'registered' || status === 'unavailable' ? 'granted' : status;
}

function removeScheduled(id: string): void {
  fakePushState.scheduled = fakePushState.scheduled.filter((notification) => notification.id !== id);
}
