import { getElapsedMs } from '@/on-water/elapsed-time';
import type { PushService } from '@/services/push';
import { logFailure } from '@/storage/failure-log';
import { SECOND_MS } from '@/time/durations';

const NOTIFICATION_ID = 'on-water-stopped';
const NOTIFICATION_DELAY_MS = 30 * SECOND_MS;
const POSTPONE_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Tells the rider that warnings have stopped. A killed or suspended app runs no code, so the notification is
 * scheduled in advance and postponed for as long as fixes arrive.
 */
export class StopNotification {
  private postponedAtMs = -Infinity;
  /** Orders the calls, so that a slow one cannot schedule the notification after it was canceled. */
  private lastOperation = Promise.resolve();

  constructor(private readonly push: PushService) {}

  postponeNotification(nowMs: number): void {
    if (getElapsedMs(this.postponedAtMs, nowMs) < POSTPONE_INTERVAL_MS) return;
    // The notification was shown during a gap, and is no longer true.
    if (getElapsedMs(this.postponedAtMs, nowMs) >= NOTIFICATION_DELAY_MS) this.cancelNotification();
    this.postponedAtMs = nowMs;
    this.enqueueOperation(() =>
      this.push.scheduleNotification({
        id: NOTIFICATION_ID,
        title: 'Ship warnings have stopped',
        body: 'Wakefront lost your position or was closed. Keep a lookout, and open on-water mode again.',
        data: { kind: NOTIFICATION_ID },
        timeMs: nowMs + NOTIFICATION_DELAY_MS,
        urgentChannel: 'onWater',
      }),
    );
  }

  cancelNotification(): void {
    this.enqueueOperation(() => this.push.cancelNotification(NOTIFICATION_ID));
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(operation)
      .catch((error) => logFailure('Schedule on-water notification', error));
  }
}
