import { Injectable, Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../common/clock.js';
import { MINUTE_MS } from '../common/units.js';
import { type AlertDelivery, createAlertMessage } from './alert-message.js';
import { IS_SPOT_DEVICE_SQL, MUTED_MMSIS_SQL } from './alert-sql.js';
import { logPushFailures } from './log-push-failures.js';
import { PendingReceipt } from './pending-receipt.entity.js';
import { PushDevicesService } from './push-devices.service.js';
import { type PushJob, PushQueue } from './push-queue.js';
import type { PushSender, PushTicket } from './push-sender.js';

/** pg-boss doubles its delay without a limit, which would outlast a short lead. */
const MAX_BACKOFF_MS = MINUTE_MS;
/** Five concurrent gateway requests. */
const BATCH_SIZE = 500;
/** Frees the batch of a server whose host vanished without closing its connection. */
const BATCH_LOCK_TIMEOUT_MS = 2 * MINUTE_MS;

type JobDelivery = AlertDelivery & { jobId: string };

/**
 * Sends the queued pushes. A batch is fetched, sent and deleted in one transaction, so the batch of a server
 * that is killed returns to the queue at once and is sent again.
 */
@Injectable()
export class PushDelivery {
  private readonly logger = new Logger(PushDelivery.name);
  /** By job id. A lost database connection returns a sent batch to the queue, and it must not be sent twice. */
  private readonly acceptedTickets = new LRUCache<string, PushTicket>({ max: 2 * BATCH_SIZE });
  private nextFullRetryTimeMs = -Infinity;

  constructor(
    private readonly queue: PushQueue,
    private readonly devices: PushDevicesService,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async deliverPushes(sender: PushSender, signal: AbortSignal): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const shouldIgnoreBackoff = nowMs >= this.nextFullRetryTimeMs;
    if (shouldIgnoreBackoff) this.nextFullRetryTimeMs = nowMs + MAX_BACKOFF_MS;

    let shouldContinue = true;
    while (shouldContinue && !signal.aborted) {
      shouldContinue = await this.dataSource.transaction(async (manager) => {
        await manager.query(`SET LOCAL idle_in_transaction_session_timeout = ${BATCH_LOCK_TIMEOUT_MS}`);
        const jobs = await this.queue.fetchJobs(manager, BATCH_SIZE, shouldIgnoreBackoff);
        if (jobs.length === 0) return false;
        const failedCount = await this.deliverBatch(manager, sender, jobs);
        return jobs.length === BATCH_SIZE && failedCount === 0;
      });
    }
  }

  /** Returns the number of jobs that will be retried. */
  private async deliverBatch(manager: EntityManager, sender: PushSender, jobs: PushJob[]): Promise<number> {
    const sentAt = new Date(this.clock.getTimeMs());
    const deliveries = await findDeliveries(manager, jobs, sentAt);
    const tickets = await this.sendDeliveries(sender, deliveries, sentAt);

    const receipts: PendingReceipt[] = [];
    const unregistered: Omit<PendingReceipt, 'id'>[] = [];
    const failedJobIds = new Set<string>();
    for (const [index, { jobId, token }] of deliveries.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'accepted') receipts.push({ id: ticket.receiptId, token, sentAt });
      if (ticket?.status === 'unregistered') unregistered.push({ token, sentAt });
      if (ticket?.status === 'unavailable') {
        failedJobIds.add(jobId);
        await this.queue.failJob(manager, jobId, ticket.reason);
      }
    }

    await manager.insert(PendingReceipt, receipts);
    await this.devices.deleteUnregistered(manager, unregistered);
    await this.queue.deleteJobs(
      manager,
      jobs.map(({ id }) => id).filter((id) => !failedJobIds.has(id)),
    );
    return failedJobIds.size;
  }

  /** Returns the tickets in the order of `deliveries`. A job that the gateway has accepted before is not sent. */
  private async sendDeliveries(
    sender: PushSender,
    deliveries: JobDelivery[],
    sentAt: Date,
  ): Promise<(PushTicket | undefined)[]> {
    const tickets = new Map(deliveries.map(({ jobId }) => [jobId, this.acceptedTickets.get(jobId)]));
    const unsentDeliveries = deliveries.filter(({ jobId }) => !tickets.get(jobId));
    const newTickets = await sender.sendMessages(
      unsentDeliveries.map((delivery) => createAlertMessage(delivery, sentAt.getTime())),
    );
    logPushFailures(this.logger, newTickets);
    for (const [index, { jobId }] of unsentDeliveries.entries()) {
      const ticket = newTickets[index];
      tickets.set(jobId, ticket);
      if (ticket?.status === 'accepted') this.acceptedTickets.set(jobId, ticket);
    }
    return [...tickets.values()];
  }
}

/** Leaves out a job whose wake has arrived, and one that the rider has since snoozed, muted or turned off. */
function findDeliveries(manager: EntityManager, jobs: PushJob[], now: Date): Promise<JobDelivery[]> {
  return manager.query(
    `SELECT job.id AS "jobId", token, height_unit AS "heightUnit", spots.client_id AS "spotId",
       spots.name AS "spotName", lat, lon, prediction_id AS "predictionId", mmsi, vessel_name AS "vesselName",
       arrival_time AS "arrivalTime", quality, height_m AS "heightM"
     FROM unnest($1::uuid[], $2::uuid[], $3::uuid[]) AS job (id, alert_id, installation_id)
     JOIN alert_records ON alert_records.id = job.alert_id
     JOIN alert_rules USING (spot_id)
     JOIN spots ON spots.id = spot_id
     JOIN push_devices ON push_devices.installation_id = job.installation_id
     WHERE arrival_time > $4 AND (snooze_until IS NULL OR snooze_until <= $4)
       AND mmsi <> ALL(${MUTED_MMSIS_SQL}) AND ${IS_SPOT_DEVICE_SQL}`,
    [
      jobs.map(({ id }) => id),
      jobs.map(({ data }) => data.alertId),
      jobs.map(({ data }) => data.installationId),
      now,
    ],
  );
}
