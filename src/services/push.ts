/** The buttons on a wake alert. */
export const ALERT_BUTTONS = [
  { type: 'snooze', title: 'Snooze pin 3h' },
  { type: 'mute', title: 'Mute ship' },
] as const;

export interface NotificationAction {
  notificationId: string;
  /** `open` is a tap on the notification itself. */
  type: 'open' | (typeof ALERT_BUTTONS)[number]['type'];
  /** The notification's payload, which the listener validates. */
  data: unknown;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  timeMs: number;
  /** With one, it shows as a banner, with sound, also during an iOS Focus. */
  urgentChannel?: 'planning' | 'onWater';
}

/** `undetermined`: a prompt is still possible. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type PushRegistration =
  | { status: 'registered'; token: string }
  /** `unavailable`: no token could be fetched. */
  | { status: Exclude<NotificationPermission, 'granted'> | 'unavailable' };

export interface PushService {
  /** Shows the system's permission prompt only if `shouldPrompt` is set. Makes no network request. */
  checkPermission: (options: { shouldPrompt: boolean }) => Promise<NotificationPermission>;
  /** Checks the permission as `checkPermission` does, then fetches the push token. Never rejects. */
  registerDevice: (options: { shouldPrompt: boolean }) => Promise<PushRegistration>;
  /** Never prompts. Without permission the notification is not shown. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  /** Also removes the notification if it is already shown. */
  cancelNotification: (id: string) => Promise<void>;
  /**
   * Calls `listener` for each action, starting with the one that launched the app. The same action can be
   * reported more than once. Returns a function that removes the listener.
   */
  onAction: (listener: (action: NotificationAction) => void) => () => void;
}
