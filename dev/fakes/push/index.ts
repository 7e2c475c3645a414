import type { PushService } from '@/services/push';
export const fakePush = {} as PushService;
export function PushPreview(): null {
  return null;
}
