import * as Notifications from 'expo-notifications';
import { areNotificationsSuppressed } from './notification-suppression';
import {
  ALERT_BUTTONS,
  type LocalNotification,
  type NotificationAction,
  type NotificationPermission,
  type PushRegistration,
  type PushService,
} from './push';

/** The server addresses this Android channel and this action category. */
const WAKE_ALERT_ID = 'wakeAlert';
/** The Android channels of local notifications by id, so that a rider can silence one kind and keep the others. */
const LOCAL_CHANNELS = {
  reminder: { name: 'Rating reminders', importance: Notifications.AndroidImportance.DEFAULT },
  planning: { name: 'Reminders to leave', importance: Notifications.AndroidImportance.HIGH },
  onWater: { name: 'On-water warnings', importance: Notifications.AndroidImportance.HIGH },
};

export function createDevicePushService(): PushService {
  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: !areNotificationsSuppressed(),
      shouldShowList: true,
      // Android shows a banner for every notification that plays a sound.
      shouldPlaySound: !areNotificationsSuppressed(),
      shouldSetBadge: false,
    }),
  });
  return {
    checkPermission,
    registerDevice,
    scheduleNotification,
    cancelNotification,
    onAction,
  };
}

async function checkPermission({ shouldPrompt }: { shouldPrompt: boolean }): Promise<NotificationPermission> {
  // Android 13 shows the permission prompt only once a channel exists. On iOS the call does nothing.
  await Notifications.setNotificationChannelAsync(WAKE_ALERT_ID, {
    name: 'Wake alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
  let permission = await Notifications.getPermissionsAsync();
  if (!permission.granted && permission.canAskAgain) {
    if (!shouldPrompt) return 'undetermined';
    permission = await Notifications.requestPermissionsAsync();
  }
  return permission.granted ? 'granted' : 'denied';
}

async function registerDevice(options: { shouldPrompt: boolean }): Promise<PushRegistration> {
  try {
    await Notifications.setNotificationCategoryAsync(
      WAKE_ALERT_ID,
      // An action reaches a killed app only if it opens the app.
      ALERT_BUTTONS.map(({ type, title }) => ({
        identifier: type,
        buttonTitle: title,
        options: { opensAppToForeground: true },
      })),
    );

    const permission = await checkPermission(options);
    if (permission !== 'granted') return { status: permission };
    return { status: 'registered', token: (await Notifications.getExpoPushTokenAsync()).data };
  } catch {
    return { status: 'unavailable' };
  }
}

async function scheduleNotification({
  id,
  title,
  body,
  data,
  timeMs,
  urgentChannel,
}: LocalNotification): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  const channelId = urgentChannel ?? 'reminder';
  await Notifications.setNotificationChannelAsync(channelId, LOCAL_CHANNELS[channelId]);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, ...(urgentChannel && { sound: true, interruptionLevel: 'timeSensitive' }) },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: timeMs,
      channelId,
    },
  });
}

async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

function onAction(listener: (action: NotificationAction) => void): () => void {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    const type =
      actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER
        ? 'open'
        : ALERT_BUTTONS.find((button) => button.type === actionIdentifier)?.type;
    if (!type) return;
    // Android leaves a notification in the tray after one of its buttons is pressed.
    void Notifications.dismissNotificationAsync(identifier);
    listener({ notificationId: identifier, type, data: content.data });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
