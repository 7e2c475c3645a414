import { Injectable, Logger } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { findSuppression } from './alert-decision.js';
import { createAlertMessage } from './alert-message.js';
import { AlertMonitor } from './alert-monitor.js';
import type { DeliveryRow, QueuedPush } from './alert-rows.js';
import { AlertsRepository } from './alerts.repository.js';
import { logPushFailures } from './log-push-failures.js';
import type { PendingReceipt } from './pending-receipt.entity.js';
import { MAX_JOB_PUSH_COUNT, type PushJob, PushQueue } from './push-queue.js';
import type { PushSender, PushTicket } from './push-sender.js';

/** pg-boss doubles its delay without a limit, which would outlast a short lead. */
const MAX_BACKOFF_MS = MINUTE_MS;
/** About one second of the gateway's rate limit, so that a sooner wake can overtake the waiting jobs. */
const BATCH_JOB_COUNT = 6;
const MAX_ACCEPTED_PUSH_COUNT = 100 * MAX_JOB_PUSH_COUNT;

interface SendResult {
  delivery: DeliveryRow;
  ticket: PushTicket | undefined;
}

/** Sends the queued pushes, soonest wake first. */
@Injectable()
export class PushDelivery {
  private readonly logger = new Logger(PushDelivery.name);
  /** A job whose deletion fails expires and is fetched again. Its accepted pushes must not be sent twice. */
  private readonly acceptedPushKeys = new LRUCache<string, true>({ max: MAX_ACCEPTED_PUSH_COUNT });
  private nextFullRetryTimeMs = -Infinity;

  constructor(
    private readonly queue: PushQueue,
    private readonly repository: AlertsRepository,
    private readonly monitor: AlertMonitor,
    private readonly clock: Clock,
  ) {}

  /** Sends batches until the queue is empty or the gateway is unavailable. */
  async deliverPushes(sender: PushSender, signal: AbortSignal): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const shouldIgnoreBackoff = nowMs >= this.nextFullRetryTimeMs;
    if (shouldIgnoreBackoff) this.nextFullRetryTimeMs = nowMs + MAX_BACKOFF_MS;

    while (!signal.aborted) {
      const jobs = await this.queue.fetchJobs(BATCH_JOB_COUNT, shouldIgnoreBackoff);
      if (jobs.length === 0) return;
      const results = await this.sendPushes(
        sender,
        jobs.flatMap(({ data }) => data.pushes),
      );
      await this.storeResults(jobs, results);
      if (results.some(isUnavailable)) return;
    }
  }

  private async sendPushes(sender: PushSender, pushes: QueuedPush[]): Promise<SendResult[]> {
    const unsentPushes = pushes.filter((push) => !this.acceptedPushKeys.has(getPushKey(push)));
    const nowMs = this.clock.getTimeMs();
    const rows = await this.repository.findDeliveries(unsentPushes, new Date(nowMs));
    const deliveries = rows.filter((delivery) => isDeliverable(delivery, nowMs));
    const tickets = await sender.sendMessages(
      deliveries.map((delivery) => createAlertMessage(delivery, nowMs)),
    );
    logPushFailures(this.logger, tickets);
    this.monitor.recordTickets(tickets);
    const results = deliveries.map((delivery, index) => ({ delivery, ticket: tickets[index] }));
    for (const { delivery, ticket } of results) {
      if (ticket?.status === 'accepted') this.acceptedPushKeys.set(getPushKey(delivery), true);
    }
    return results;
  }

  private storeResults(jobs: PushJob[], results: SendResult[]): Promise<void> {
    const sentAt = new Date(this.clock.getTimeMs());
    const receipts = results.flatMap((result) => toReceipt(result, sentAt) ?? []);
    const unregisteredPushes = results
      .filter(({ ticket }) => ticket?.status === 'unregistered')
      .map(({ delivery }) => ({ token: delivery.token, sentAt }));
    const retriesByKey = new Map(
      results.filter(isUnavailable).map(({ delivery }) => [getPushKey(delivery), delivery]),
    );
    return this.repository.runInTransaction(async (transaction) => {
      await transaction.insertReceipts(receipts);
      await transaction.deleteUnregisteredDevices(unregisteredPushes);
      for (const { id, data } of jobs) {
        const retries = data.pushes.flatMap((push) => retriesByKey.get(getPushKey(push)) ?? []);
        if (retries.length === data.pushes.length) {
          await this.queue.failJob(transaction.manager, id);
        } else {
          // A retry of the whole job would repeat its accepted pushes.
          await this.queue.deleteJob(transaction.manager, id);
          await this.queue.addPushes(transaction.manager, retries);
        }
      }
    });
  }
}

function getPushKey({ alertId, installationId }: QueuedPush): string {
  return `${alertId}/${installationId}`;
}

function isUnavailable({ ticket }: SendResult): boolean {
  return ticket?.status === 'unavailable';
}

/** A retry can come too late, in quiet hours, or after the rider has snoozed the spot or muted the ship. */
function isDeliverable(delivery: DeliveryRow, nowMs: number): boolean {
  const isMuted = delivery.mutedMmsis.includes(delivery.mmsi);
  const deadline = delivery.leaveTime ?? delivery.arrivalTime;
  return deadline.getTime() > nowMs && findSuppression(delivery, isMuted, nowMs) === null;
}

function toReceipt({ delivery, ticket }: SendResult, sentAt: Date): PendingReceipt | null {
  if (ticket?.status !== 'accepted') return null;
  const delayS = (sentAt.getTime() - delivery.decidedAt.getTime()) / SECOND_MS;
  return { id: ticket.receiptId, token: delivery.token, sentAt, delayS };
}
