import type { Settings } from '../settings/settings.js';
import type { PushSender } from './push-sender.js';

export function createExpoPushSender(_settings: Settings): PushSender | null {
  return null;
}
