import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { ForecastService } from '../forecast/forecast.service.js';
import type { Prediction } from '../forecast/predictions.js';
import { Job } from '../scheduler/job.decorator.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { findDueLeadMin, getReadyTimeMs } from './alert-decision.js';
import { AlertMonitor } from './alert-monitor.js';
import { AlertRecorder, type DueSpot, type TrackedWake } from './alert-recorder.js';
import type { ActiveRuleRow } from './alert-rows.js';
import { AlertsRepository } from './alerts.repository.js';
import { PushDelivery } from './push-delivery.js';
import { PushQueue } from './push-queue.js';
import { PushSender } from './push-sender.js';

const DELIVERY_INTERVAL_MS = SECOND_MS;
/** Bounds the duration of one transaction, and of the parsing that blocks the event loop. */
export const RULE_BATCH_SIZE = 1000;

/** Compares every subscriber's rules with the forecast, whether or not the app is open. */
@Injectable()
export class AlertScheduler implements OnModuleInit {
  constructor(
    @Inject(PushSender) private readonly sender: PushSender | null,
    private readonly forecast: ForecastService,
    private readonly vessels: VesselStore,
    private readonly recorder: AlertRecorder,
    private readonly queue: PushQueue,
    private readonly delivery: PushDelivery,
    private readonly repository: AlertsRepository,
    private readonly monitor: AlertMonitor,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    if (this.sender) await this.queue.startQueue();
  }

  @Job({ name: 'deliver-pushes', intervalMs: DELIVERY_INTERVAL_MS, isLeaderOnly: true })
  async deliverPushes(signal: AbortSignal): Promise<void> {
    if (this.sender) await this.delivery.deliverPushes(this.sender, signal);
  }

  async decideAlerts(signal: AbortSignal): Promise<void> {
    if (!this.sender) return;
    const rules = await this.repository.findActiveRules(new Date(this.clock.getTimeMs()));
    for (const batch of chunk(rules, RULE_BATCH_SIZE)) {
      if (signal.aborted) return;
      const nowMs = this.clock.getTimeMs();
      await this.recorder.recordAlerts(await this.findDueSpots(batch, nowMs), nowMs);
    }
    this.monitor.recordCycle();
  }

  /** Omits a spot whose feed is not live, and one with no wake inside a lead. */
  private async findDueSpots(rules: ActiveRuleRow[], nowMs: number): Promise<DueSpot[]> {
    const dueSpots: DueSpot[] = [];
    await forEachInSlices(rules, (rule) => {
      const wakes = this.findDueWakes(rule, nowMs);
      if (wakes.length > 0 && this.vessels.getFeedStatus(rule).feedStatus === 'live') {
        dueSpots.push({ rule, wakes });
      }
    });
    return dueSpots;
  }

  private findDueWakes(rule: ActiveRuleRow, nowMs: number): TrackedWake[] {
    const travelMs = rule.countsFromLeaveTime && rule.travelMinutes ? rule.travelMinutes * MINUTE_MS : null;
    // The time to leave counts from the start of the arrival window, whose width has no fixed limit.
    const untilMs = travelMs === null ? nowMs + Math.max(...rule.leadMins) * MINUTE_MS : Infinity;
    return this.forecast
      .getPredictions(rule, { afterMs: nowMs, untilMs })
      .filter(isAlertable)
      .map((wake) =>
        Object.assign(wake, { leaveTimeMs: travelMs === null ? null : getReadyTimeMs(wake) - travelMs }),
      )
      .filter((wake) => findDueLeadMin(rule, wake, nowMs) !== null);
  }
}

/** A sailing known only from the timetable may be canceled and cannot be muted, so it needs its vessel first. */
function isAlertable(wake: Prediction): wake is Prediction & { mmsi: number } {
  return wake.mmsi !== null && wake.filterReason === null;
}
