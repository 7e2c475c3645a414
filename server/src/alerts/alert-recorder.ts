import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { memoize } from 'es-toolkit';
import { getLocalDate } from '../common/time-zones.js';
import type { Prediction } from '../forecast/predictions.js';
import { type AlertHistory, decideAlerts } from './alert-decision.js';
import type { AlertRecord } from './alert-record.entity.js';
import type { ActiveRuleRow } from './alert-rows.js';
import { AlertsRepository } from './alerts.repository.js';
import { type DatedPush, PushQueue } from './push-queue.js';

export type TrackedWake = Prediction & { mmsi: number; leaveTimeMs: number | null };

/** A rule with the wakes that are inside one of its leads. */
export interface DueSpot {
  rule: ActiveRuleRow;
  wakes: TrackedWake[];
}

type DatedSpot = DueSpot & { localDate: string };

/** Stores each decision and queues its pushes in one transaction, so that neither exists without the other. */
@Injectable()
export class AlertRecorder {
  constructor(
    private readonly repository: AlertsRepository,
    private readonly queue: PushQueue,
  ) {}

  async recordAlerts(dueSpots: DueSpot[], nowMs: number): Promise<void> {
    if (dueSpots.length === 0) return;
    const getDate = memoize((timeZone: string) => getLocalDate(nowMs, timeZone));
    const spots = dueSpots.map((spot) => ({ ...spot, localDate: getDate(spot.rule.timeZone) }));
    await this.repository.runInTransaction(async (transaction) => {
      // During a change of leader two servers can run a cycle. The unique index prevents a repeated alert, but
      // only this lock prevents each of them from using the last alert of the day for a different ship.
      await transaction.lockDecisions();
      const histories = await findHistories(transaction, spots);
      const records = spots.flatMap((spot) => {
        const history = histories.get(spot.rule.spotId);
        return history ? createRecords(spot, history, nowMs) : [];
      });
      await transaction.insertRecords(records);
      await this.queue.addPushes(transaction.manager, records.flatMap(createPushes));
    });
  }
}

/** Returns the histories by spot id, without the spots whose alerts were turned off during the cycle. */
async function findHistories(
  repository: AlertsRepository,
  spots: DatedSpot[],
): Promise<Map<string, AlertHistory>> {
  const histories = await repository.findHistories(
    spots.map(({ rule: { spotId, spotClientId, installationIds }, localDate, wakes }) => ({
      spotId,
      spotClientId,
      installationIds,
      localDate,
      mmsis: wakes.map(({ mmsi }) => mmsi),
    })),
  );
  return new Map(histories.map((history) => [history.spotId, history]));
}

function createRecords(
  { rule, wakes, localDate }: DatedSpot,
  history: AlertHistory,
  nowMs: number,
): AlertRecord[] {
  const decisions = decideAlerts({ rule, wakes, history, mutedMmsis: rule.mutedMmsis }, nowMs);
  return decisions.map(({ wake, leadMin, outcome }) => ({
    id: randomUUID(),
    spotId: rule.spotId,
    spotClientId: rule.spotClientId,
    installationIds: rule.installationIds,
    mmsi: wake.mmsi,
    passageId: wake.passageId,
    leadMin,
    outcome,
    decidedAt: new Date(nowMs),
    localDate,
    predictionId: wake.id,
    vesselName: wake.vesselName,
    arrivalTime: new Date(wake.arrivalTimeMs),
    leaveTime: wake.leaveTimeMs === null ? null : new Date(wake.leaveTimeMs),
    quality: wake.quality,
    heightM: wake.heightM,
    isPossible: wake.isPossible,
  }));
}

function createPushes({ id, outcome, installationIds, arrivalTime }: AlertRecord): DatedPush[] {
  if (outcome !== 'sent') return [];
  return installationIds.map((installationId) => ({ alertId: id, installationId, arrivalTime }));
}
