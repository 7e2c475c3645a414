import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { DataSource } from 'typeorm';
import { NIL as NIL_UUID } from 'uuid';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { ForecastService } from '../forecast/forecast.service.js';
import type { ForecastTarget } from '../forecast/predictions.js';
import { Job } from '../scheduler/job.decorator.js';
import { createOwnedBySql } from '../subscription/ownership-sql.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { findDueLeadMin } from './alert-decision.js';
import { AlertRecorder, type DueSpot, type TrackedWake } from './alert-recorder.js';
import type { AlertRule } from './alert-rule.entity.js';
import { IS_SPOT_DEVICE_SQL, MUTED_MMSIS_SQL, RULE_COLUMNS_SQL, SPOT_OWNER_SQL } from './alert-sql.js';
import { PushDelivery } from './push-delivery.js';
import { PushQueue } from './push-queue.js';
import { PushSender } from './push-sender.js';

const DELIVERY_INTERVAL_MS = SECOND_MS;
export const RULE_PAGE_SIZE = 4000;
const TRANSACTION_RULE_COUNT = 500;

type ActiveRule = AlertRule & ForecastTarget & Pick<DueSpot, 'mutedMmsis' | 'installationIds'>;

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
    private readonly dataSource: DataSource,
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
    let rules = await this.findActiveRules(NIL_UUID);
    while (rules.length > 0 && !signal.aborted) {
      const lastSpotId = rules[RULE_PAGE_SIZE - 1]?.spotId;
      // The database reads the next page while this process decides the current one.
      [rules] = await Promise.all([
        lastSpotId ? this.findActiveRules(lastSpotId) : [],
        this.applyRules(rules),
      ]);
    }
  }

  private async applyRules(rules: ActiveRule[]): Promise<void> {
    // Neighboring spots read the same tracks, which then stay in the processor's cache.
    const sortedRules = rules.toSorted((a, b) => a.lat - b.lat);
    let dueSpots: DueSpot[] = [];
    for (const batch of chunk(sortedRules, TRANSACTION_RULE_COUNT)) {
      // The database records the previous batch while this process searches the current one.
      [, dueSpots] = await Promise.all([this.recordAlerts(dueSpots), this.findDueSpots(batch)]);
    }
    await this.recordAlerts(dueSpots);
  }

  private async findDueSpots(rules: ActiveRule[]): Promise<DueSpot[]> {
    const nowMs = this.clock.getTimeMs();
    const dueSpots: DueSpot[] = [];
    await forEachInSlices(rules, (rule) => {
      const dueSpot = this.findDueSpot(rule, nowMs);
      if (dueSpot) dueSpots.push(dueSpot);
    });
    return dueSpots;
  }

  private async recordAlerts(dueSpots: DueSpot[]): Promise<void> {
    if (dueSpots.length > 0) await this.recorder.recordAlerts(dueSpots, this.clock.getTimeMs());
  }

  /** Leaves out the rules that a lapse has paused, and those with no device to receive a push. */
  private findActiveRules(afterSpotId: string): Promise<ActiveRule[]> {
    return this.dataSource.query(
      `SELECT spot_id AS "spotId", ${RULE_COLUMNS_SQL}, lat, lon, correction, filters,
         tide_station_id AS "tideStationId", ${MUTED_MMSIS_SQL} AS "mutedMmsis",
         devices.ids AS "installationIds"
       FROM alert_rules
       JOIN spots ON spots.id = spot_id,
       LATERAL (SELECT array_agg(installation_id) AS ids FROM push_devices WHERE ${IS_SPOT_DEVICE_SQL}) AS devices
       WHERE spot_id > $1 AND spots.id > $1 AND devices.ids IS NOT NULL AND EXISTS (
         SELECT FROM entitlements WHERE expires_at > $2 AND ${createOwnedBySql('entitlements', SPOT_OWNER_SQL)})
       ORDER BY spot_id LIMIT ${RULE_PAGE_SIZE}`,
      [afterSpotId, new Date(this.clock.getTimeMs())],
    );
  }

  /** Returns null for a spot with no wake inside a lead, which saves reading its history. */
  private findDueSpot(activeRule: ActiveRule, nowMs: number): DueSpot | null {
    const { spotId, mutedMmsis, installationIds } = activeRule;
    const { minQuality, leadMins, snoozeUntil, quietStart, quietEnd, dailyLimit, timeZone } = activeRule;
    const snoozeUntilMs = snoozeUntil?.getTime() ?? null;
    const rule = { minQuality, leadMins, snoozeUntilMs, quietStart, quietEnd, dailyLimit, timeZone };
    const wakes = this.forecast
      .getPredictions(activeRule, { untilMs: nowMs + Math.max(...leadMins) * MINUTE_MS })
      // A sailing known only from the timetable may be canceled and cannot be muted, so it waits for its vessel.
      .filter((wake): wake is TrackedWake => wake.mmsi !== null)
      .filter((wake) => wake.filterReason === null && findDueLeadMin(rule, wake, nowMs) !== null);
    if (wakes.length === 0) return null;
    const isFeedLive = this.vessels.getFeedStatus(activeRule).feedStatus === 'live';
    return { spotId, installationIds, rule, wakes, mutedMmsis, isFeedLive };
  }
}
