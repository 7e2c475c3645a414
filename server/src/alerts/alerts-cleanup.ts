import { Inject, Injectable, Logger } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { AlertsRepository } from './alerts.repository.js';
import { logPushFailures } from './log-push-failures.js';
import type { PendingReceipt } from './pending-receipt.entity.js';
import { PushSender } from './push-sender.js';

/** Expo advises reading a receipt 15 min after the send, and keeps it for a day. */
export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
export const RECEIPT_RETENTION_MS = DAY_MS;
/** Covers the current date in every zone, and the day in which a wave can be rated. */
export const RECORD_RETENTION_MS = 2 * DAY_MS;
const RECEIPT_BATCH_SIZE = 900;

/** Reads push receipts, deletes the devices that they report as unregistered, and deletes old rows. */
@Injectable()
export class AlertsCleanup {
  private readonly logger = new Logger(AlertsCleanup.name);

  constructor(
    @Inject(PushSender) private readonly sender: PushSender | null,
    private readonly repository: AlertsRepository,
    private readonly clock: Clock,
  ) {}

  @Job({ name: 'purge-alerts', intervalMs: HOUR_MS, isLeaderOnly: true })
  async purgeRows(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    await this.repository.deleteRecordsBefore(new Date(nowMs - RECORD_RETENTION_MS));
    await this.repository.deleteReceiptsBefore(new Date(nowMs - RECEIPT_RETENTION_MS));
  }

  /** A receipt that is not ready stays for the next run. */
  @Job({ name: 'read-push-receipts', intervalMs: 5 * MINUTE_MS, isLeaderOnly: true })
  async readReceipts(signal: AbortSignal): Promise<void> {
    const { sender } = this;
    if (!sender) return;
    const sentUntil = new Date(this.clock.getTimeMs() - RECEIPT_DELAY_MS);
    let lastId: string | undefined = '';
    while (lastId !== undefined && !signal.aborted) {
      const pushes: PendingReceipt[] = await this.repository.findReceipts(
        sentUntil,
        lastId,
        RECEIPT_BATCH_SIZE,
      );
      if (pushes.length > 0) await this.readBatch(sender, pushes);
      lastId = pushes[RECEIPT_BATCH_SIZE - 1]?.id;
    }
  }

  private async readBatch(sender: PushSender, pushes: PendingReceipt[]): Promise<void> {
    const receipts = await sender.getReceipts(pushes.map(({ id }) => id));
    logPushFailures(this.logger, [...receipts.values()]);
    await this.repository.deleteUnregisteredDevices(
      pushes.filter(({ id }) => receipts.get(id)?.status === 'unregistered'),
    );
    await this.repository.deleteReceipts([...receipts.keys()]);
  }
}
