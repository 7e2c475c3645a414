import { Inject, Injectable, Logger } from '@nestjs/common';
import { DataSource, In, LessThan, LessThanOrEqual, MoreThan } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { AlertRecord } from './alert-record.entity.js';
import { logPushFailures } from './log-push-failures.js';
import { PendingReceipt } from './pending-receipt.entity.js';
import { PushDevicesService } from './push-devices.service.js';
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
    private readonly devices: PushDevicesService,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  @Job({ name: 'purge-alerts', intervalMs: HOUR_MS, isLeaderOnly: true })
  async purgeRows(): Promise<void> {
    const { manager } = this.dataSource;
    const nowMs = this.clock.getTimeMs();
    await manager.delete(AlertRecord, { decidedAt: LessThan(new Date(nowMs - RECORD_RETENTION_MS)) });
    await manager.delete(PendingReceipt, { sentAt: LessThan(new Date(nowMs - RECEIPT_RETENTION_MS)) });
  }

  /** A receipt that is not ready stays for the next run. */
  @Job({ name: 'read-push-receipts', intervalMs: 5 * MINUTE_MS, isLeaderOnly: true })
  async readReceipts(signal: AbortSignal): Promise<void> {
    const { sender } = this;
    if (!sender) return;
    const { manager } = this.dataSource;
    const sentAt = LessThanOrEqual(new Date(this.clock.getTimeMs() - RECEIPT_DELAY_MS));
    let lastId: string | undefined = '';
    while (lastId !== undefined && !signal.aborted) {
      const pushes: PendingReceipt[] = await manager.find(PendingReceipt, {
        where: { sentAt, id: MoreThan(lastId) },
        order: { id: 'ASC' },
        take: RECEIPT_BATCH_SIZE,
      });
      if (pushes.length > 0) await this.readBatch(sender, pushes);
      lastId = pushes[RECEIPT_BATCH_SIZE - 1]?.id;
    }
  }

  private async readBatch(sender: PushSender, pushes: PendingReceipt[]): Promise<void> {
    const { manager } = this.dataSource;
    const receipts = await sender.getReceipts(pushes.map(({ id }) => id));
    logPushFailures(this.logger, [...receipts.values()]);
    await this.devices.deleteUnregistered(
      manager,
      pushes.filter(({ id }) => receipts.get(id)?.status === 'unregistered'),
    );
    await manager.delete(PendingReceipt, { id: In([...receipts.keys()]) });
  }
}
