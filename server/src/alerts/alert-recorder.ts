import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { memoize } from 'es-toolkit';
import { DataSource, type EntityManager } from 'typeorm';
import { getLocalDate } from '../common/time-zones.js';
import type { Prediction } from '../forecast/predictions.js';
import { type AlertHistory, type AlertInput, decideAlerts } from './alert-decision.js';
import type { AlertRecord } from './alert-record.entity.js';
import { type PushJobData, PushQueue } from './push-queue.js';

export type TrackedWake = Prediction & { mmsi: number };

export interface DueSpot extends Omit<AlertInput<TrackedWake>, 'history'> {
  spotId: string;
  /** The devices that receive the spot's alerts. */
  installationIds: string[];
}

type DatedSpot = DueSpot & { localDate: string };

/** Stores each decision and queues its pushes in one transaction, so that neither exists without the other. */
@Injectable()
export class AlertRecorder {
  constructor(
    private readonly dataSource: DataSource,
    private readonly queue: PushQueue,
  ) {}

  recordAlerts(dueSpots: DueSpot[], nowMs: number): Promise<void> {
    const getDate = memoize((timeZone: string) => getLocalDate(nowMs, timeZone));
    const spots = dueSpots.map((spot) => ({ ...spot, localDate: getDate(spot.rule.timeZone) }));
    return this.dataSource.transaction(async (manager) => {
      // During a change of leader two servers can run a cycle. The unique index stops a repeated alert, but
      // only this lock stops each of them from spending the last alert of the day on a different ship.
      await manager.query(`SELECT pg_advisory_xact_lock(hashtext('wakefront.alerts'))`);
      const histories = await findHistories(manager, spots);

      const records: AlertRecord[] = [];
      const jobs: PushJobData[] = [];
      for (const [spot, history] of histories) {
        for (const record of createRecords(spot, history, nowMs)) {
          records.push(record);
          if (record.outcome !== 'sent') continue;
          jobs.push(
            ...spot.installationIds.map((installationId) => ({ alertId: record.id, installationId })),
          );
        }
      }
      await insertRecords(manager, records);
      await this.queue.addJobs(manager, jobs);
    });
  }
}

function createRecords(spot: DatedSpot, history: AlertHistory, nowMs: number): AlertRecord[] {
  return decideAlerts({ ...spot, history }, nowMs).map(({ wake, leadMin, outcome }) => ({
    id: randomUUID(),
    spotId: spot.spotId,
    mmsi: wake.mmsi,
    passageId: wake.passageId,
    leadMin,
    outcome,
    decidedAt: new Date(nowMs),
    localDate: spot.localDate,
    predictionId: wake.id,
    vesselName: wake.vesselName,
    arrivalTime: new Date(wake.arrivalTimeMs),
    quality: wake.quality,
    heightM: wake.heightM,
  }));
}

/** Leaves out a spot whose alerts were turned off during the cycle. */
async function findHistories(
  manager: EntityManager,
  spots: DatedSpot[],
): Promise<[DatedSpot, AlertHistory][]> {
  const keys = spots.map(({ spotId, localDate, wakes }) => ({
    spotId,
    localDate,
    mmsis: wakes.map(({ mmsi }) => mmsi),
  }));
  const rows = await manager.query<(AlertHistory & { spotId: string })[]>(
    `SELECT "spotId",
       (SELECT count(*)::integer FROM alert_records
        WHERE spot_id = "spotId" AND local_date = "localDate" AND outcome = 'sent') AS "sentTodayCount",
       (SELECT COALESCE(json_agg(json_build_object('mmsi', mmsi, 'passageId', passage_id, 'leadMin', lead_min)), '[]')
        FROM alert_records WHERE spot_id = "spotId" AND mmsi = ANY(mmsis)) AS "decidedLeads"
     FROM json_to_recordset($1) AS key ("spotId" uuid, "localDate" date, mmsis integer[])
     JOIN alert_rules ON alert_rules.spot_id = "spotId"`,
    [JSON.stringify(keys)],
  );
  const historiesBySpotId = new Map(rows.map((row) => [row.spotId, row]));
  return spots.flatMap((spot) => {
    const history = historiesBySpotId.get(spot.spotId);
    return history ? [[spot, history]] : [];
  });
}

/**
 * One JSON parameter, because `repository.insert` is limited to 65,535 parameters. The locking join skips a spot
 * that has just been deleted, whose foreign key would fail the whole batch.
 */
async function insertRecords(manager: EntityManager, records: AlertRecord[]): Promise<void> {
  if (records.length === 0) return;
  await manager.query(
    `INSERT INTO alert_records (id, spot_id, mmsi, passage_id, lead_min, outcome, decided_at, local_date,
       prediction_id, vessel_name, arrival_time, quality, height_m)
     SELECT record.* FROM json_to_recordset($1) AS record (id uuid, "spotId" uuid, mmsi integer, "passageId" uuid,
       "leadMin" smallint, outcome text, "decidedAt" timestamptz, "localDate" date, "predictionId" uuid,
       "vesselName" text, "arrivalTime" timestamptz, quality smallint, "heightM" double precision)
     JOIN spots ON spots.id = "spotId" FOR KEY SHARE OF spots`,
    [JSON.stringify(records)],
  );
}
