import { Inject, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../common/clock.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { AlertsRepository } from './alerts.repository.js';
import { PushQueue } from './push-queue.js';
import { PushSender, type PushTicket } from './push-sender.js';

/** Pending receipts are stored at least this long. */
const DELAY_WINDOW_MS = 15 * MINUTE_MS;

export const alertStatusSchema = z.object({
  lastCycleAgeS: z.number().nullable().describe('Null if this server has not completed an alert cycle'),
  waitingBatchCount: z.int().describe('Queued batches of up to 100 pushes'),
  gatewayError: z
    .string()
    .nullable()
    .describe("Set if no push of this server's last batch in 15 min was accepted"),
  maxDeliveryDelayS: z
    .number()
    .nullable()
    .describe('From the decision to acceptance by the gateway, in the last 15 min. Null without a push'),
});
export type AlertStatus = z.infer<typeof alertStatusSchema>;

/** Reports how late alerts are, for the operator. */
@Injectable()
export class AlertMonitor {
  private lastCycleTimeMs: number | null = null;
  private lastFailure: { reason: string; timeMs: number } | null = null;

  constructor(
    @Inject(PushSender) private readonly sender: PushSender | null,
    private readonly repository: AlertsRepository,
    private readonly queue: PushQueue,
    private readonly clock: Clock,
  ) {}

  recordCycle(): void {
    this.lastCycleTimeMs = this.clock.getTimeMs();
  }

  recordTickets(tickets: PushTicket[]): void {
    const failure = tickets.find((ticket) => 'reason' in ticket);
    if (tickets.some(({ status }) => status === 'accepted')) this.lastFailure = null;
    else if (failure) this.lastFailure = { reason: failure.reason, timeMs: this.clock.getTimeMs() };
  }

  /** Rejects if the database is unreachable. */
  async getStatus(): Promise<AlertStatus> {
    const nowMs = this.clock.getTimeMs();
    return {
      lastCycleAgeS: this.lastCycleTimeMs === null ? null : (nowMs - this.lastCycleTimeMs) / SECOND_MS,
      // The queue is started only on a server with a push gateway.
      waitingBatchCount: this.sender ? await this.queue.countWaitingJobs() : 0,
      gatewayError:
        this.lastFailure && nowMs - this.lastFailure.timeMs <= DELAY_WINDOW_MS
          ? this.lastFailure.reason
          : null,
      maxDeliveryDelayS: await this.repository.findMaxDeliveryDelayS(new Date(nowMs - DELAY_WINDOW_MS)),
    };
  }
}
