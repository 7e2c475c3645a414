import { Injectable } from '@nestjs/common';
import { EntityManager, In, LessThan, LessThanOrEqual, MoreThan, Not } from 'typeorm';
import type { Principal } from '../accounts/principal.js';
import { createOwnedByCallerSql } from '../subscription/entitlement-sql.js';
import { AlertRecord } from './alert-record.entity.js';
import type {
  ActiveRuleRow,
  DeliveryRow,
  HistoryKey,
  HistoryRow,
  MutedShipRow,
  OwnedRuleRow,
  QueuedPush,
} from './alert-rows.js';
import { AlertRule } from './alert-rule.entity.js';
import { createAudienceSql } from './audience-sql.js';
import { MutedShip } from './muted-ship.entity.js';
import { PendingReceipt } from './pending-receipt.entity.js';
import { PushDevice } from './push-device.entity.js';

const CONDITION_COLUMNS_SQL = `min_quality AS "minQuality", lead_mins AS "leadMins",
  snooze_until AS "snoozeUntil", quiet_start AS "quietStart", quiet_end AS "quietEnd",
  daily_limit AS "dailyLimit", time_zone AS "timeZone"`;

const RULE_COLUMNS_SQL = `spots.id AS "spotId", spots.client_id AS "spotClientId",
  counts_from_leave_time AS "countsFromLeaveTime", ${CONDITION_COLUMNS_SQL}`;

const IS_CALLER_MUTE_SQL = createOwnedByCallerSql('muted_ships');

@Injectable()
export class AlertsRepository {
  constructor(readonly manager: EntityManager) {}

  runInTransaction<Result>(run: (transaction: AlertsRepository) => Promise<Result>): Promise<Result> {
    return this.manager.transaction((manager) => run(new AlertsRepository(manager)));
  }

  findOwnedRules({ userId, installationId }: Principal): Promise<OwnedRuleRow[]> {
    return this.manager.query(
      `SELECT ${RULE_COLUMNS_SQL}, spots.installation_id IS NOT NULL AS "isInstallationSpot"
       FROM alert_rules JOIN spots ON spots.id = spot_id
       WHERE spots.user_id = $1 OR spots.installation_id = $2`,
      [userId, installationId],
    );
  }

  /** Omits the rules that a lapse has paused, and those with no device to receive a push. */
  findActiveRules(now: Date): Promise<ActiveRuleRow[]> {
    return this.manager.query(
      `${createAudienceSql('true', '$1')}
       SELECT ${RULE_COLUMNS_SQL}, lat, lon, correction, filters, tide_station_id AS "tideStationId",
         travel_minutes AS "travelMinutes", arrival_offset_minutes AS "arrivalOffsetMinutes",
         muted_mmsis AS "mutedMmsis", installation_ids AS "installationIds"
       FROM audience JOIN alert_rules USING (spot_id) JOIN spots ON spots.id = spot_id`,
      [now],
    );
  }

  async saveRule(rule: Partial<AlertRule> & Pick<AlertRule, 'spotId'>): Promise<void> {
    await this.manager.upsert(AlertRule, rule, ['spotId']);
  }

  /** Does nothing if the spot has no rule. */
  async updateRule(spotId: string, changes: Partial<AlertRule>): Promise<void> {
    await this.manager.update(AlertRule, spotId, { ...changes, spotId });
  }

  async deleteUserRule(userId: string, spotClientId: string): Promise<void> {
    await this.manager.query(
      'DELETE FROM alert_rules USING spots WHERE spots.id = spot_id AND user_id = $1 AND client_id = $2',
      [userId, spotClientId],
    );
  }

  findMutedShips({ userId, installationId }: Principal): Promise<MutedShipRow[]> {
    return this.manager.query(
      `SELECT mmsi, max(name) AS name, bool_or(installation_id IS NOT DISTINCT FROM $2) AS "isInstallationRow"
       FROM muted_ships WHERE ${IS_CALLER_MUTE_SQL} GROUP BY mmsi ORDER BY 2, 1`,
      [userId, installationId],
    );
  }

  async addMutedShip(
    { userId, installationId }: Principal,
    mmsi: number,
    name: string | null,
  ): Promise<void> {
    const row = { ...(userId ? { userId } : { installationId }), mmsi, name };
    await this.manager.createQueryBuilder().insert().into(MutedShip).values(row).orIgnore().execute();
  }

  async deleteMutedShip({ userId, installationId }: Principal, mmsi: number): Promise<void> {
    await this.manager.query(`DELETE FROM muted_ships WHERE ${IS_CALLER_MUTE_SQL} AND mmsi = $3`, [
      userId,
      installationId,
      mmsi,
    ]);
  }

  /** A reinstalled app can keep its token, which then moves to the new installation. */
  saveDevice(device: PushDevice): Promise<void> {
    return this.manager.transaction(async (manager) => {
      await manager.delete(PushDevice, { token: device.token, installationId: Not(device.installationId) });
      await manager.upsert(PushDevice, device, ['installationId']);
    });
  }

  /** Keeps a device that has registered again since its push was sent. */
  async deleteUnregisteredDevices(pushes: Pick<PendingReceipt, 'token' | 'sentAt'>[]): Promise<void> {
    if (pushes.length === 0) return;
    await this.manager.query(
      `DELETE FROM push_devices USING unnest($1::text[], $2::timestamptz[]) AS push (token, sent_at)
       WHERE push_devices.token = push.token AND registered_at <= sent_at`,
      [pushes.map(({ token }) => token), pushes.map(({ sentAt }) => sentAt)],
    );
  }

  /** Blocks every other server's decisions until the transaction ends. */
  async lockDecisions(): Promise<void> {
    await this.manager.query(`SELECT pg_advisory_xact_lock(hashtext('wakefront.alerts'))`);
  }

  /**
   * Omits a spot that has no rule. Switching alerts off, deleting the spot or signing out replaces the spot's row,
   * so a record also matches by the app's id of the spot, if it was decided for one of the same devices.
   */
  findHistories(keys: HistoryKey[]): Promise<HistoryRow[]> {
    return this.manager.query(
      `SELECT "spotId", history.*
       FROM json_to_recordset($1) AS key
         ("spotId" uuid, "spotClientId" uuid, "installationIds" uuid[], "localDate" date, mmsis integer[])
       JOIN alert_rules ON alert_rules.spot_id = "spotId",
       LATERAL (
         SELECT count(*) FILTER (WHERE outcome = 'sent' AND local_date = "localDate")::integer AS "sentTodayCount",
           COALESCE(json_agg(json_build_object('mmsi', mmsi, 'passageId', passage_id, 'leadMin', lead_min,
             'outcome', outcome,
             'remainingMin', extract(epoch FROM COALESCE(leave_time, arrival_time) - decided_at) / 60))
             FILTER (WHERE mmsi = ANY(mmsis)), '[]') AS "decidedLeads"
         FROM alert_records
         WHERE spot_id = "spotId" OR (spot_client_id = "spotClientId" AND installation_ids && "installationIds")
       ) AS history`,
      [JSON.stringify(keys)],
    );
  }

  /**
   * Takes one JSON parameter, because `manager.insert` is limited to 65,535 parameters. The locking join skips a
   * spot that has just been deleted, whose foreign key would fail the whole batch.
   */
  async insertRecords(records: AlertRecord[]): Promise<void> {
    if (records.length === 0) return;
    await this.manager.query(
      `INSERT INTO alert_records (id, spot_id, spot_client_id, installation_ids, mmsi, passage_id, lead_min, outcome,
         decided_at, local_date, prediction_id, vessel_name, arrival_time, leave_time, quality, height_m, is_possible)
       SELECT record.* FROM json_to_recordset($1) AS record (id uuid, "spotId" uuid, "spotClientId" uuid,
         "installationIds" uuid[], mmsi integer, "passageId" uuid, "leadMin" smallint, outcome text,
         "decidedAt" timestamptz, "localDate" date, "predictionId" uuid, "vesselName" text,
         "arrivalTime" timestamptz, "leaveTime" timestamptz, quality smallint, "heightM" double precision,
         "isPossible" boolean)
       JOIN spots ON spots.id = "spotId" FOR KEY SHARE OF spots`,
      [JSON.stringify(records)],
    );
  }

  findAlertedWakes({
    userId,
    installationId,
  }: Principal): Promise<{ spotId: string; predictionId: string }[]> {
    return this.manager.query(
      `SELECT DISTINCT spots.client_id AS "spotId", prediction_id AS "predictionId"
       FROM alert_records JOIN spots ON spots.id = spot_id
       WHERE outcome = 'sent' AND (spots.user_id = $1 OR spots.installation_id = $2)`,
      [userId, installationId],
    );
  }

  async deleteRecordsBefore(time: Date): Promise<void> {
    await this.manager.delete(AlertRecord, { decidedAt: LessThan(time) });
  }

  /** Omits a push whose device no longer receives the spot's alerts. Soonest wake first. */
  findDeliveries(pushes: QueuedPush[], now: Date): Promise<DeliveryRow[]> {
    return this.manager.query(
      `${createAudienceSql('spot_id IN (SELECT spot_id FROM alert_records WHERE id = ANY($1))', '$3')}
       SELECT push.*, token, height_unit AS "heightUnit", spots.client_id AS "spotId", spots.name AS "spotName",
         lat, lon, prediction_id AS "predictionId", mmsi, vessel_name AS "vesselName",
         arrival_time AS "arrivalTime", leave_time AS "leaveTime", quality, height_m AS "heightM",
         is_possible AS "isPossible", decided_at AS "decidedAt",
         ${CONDITION_COLUMNS_SQL}, muted_mmsis AS "mutedMmsis"
       FROM unnest($1::uuid[], $2::uuid[]) AS push ("alertId", "installationId")
       JOIN alert_records ON alert_records.id = "alertId"
       JOIN audience USING (spot_id)
       JOIN alert_rules USING (spot_id)
       JOIN spots ON spots.id = spot_id
       JOIN push_devices ON push_devices.installation_id = "installationId"
       WHERE "installationId" = ANY(audience.installation_ids)
       ORDER BY arrival_time`,
      [pushes.map(({ alertId }) => alertId), pushes.map(({ installationId }) => installationId), now],
    );
  }

  async insertReceipts(receipts: PendingReceipt[]): Promise<void> {
    await this.manager
      .createQueryBuilder()
      .insert()
      .into(PendingReceipt)
      .values(receipts)
      .orIgnore()
      .execute();
  }

  findReceipts(sentUntil: Date, afterId: string, limit: number): Promise<PendingReceipt[]> {
    return this.manager.find(PendingReceipt, {
      where: { sentAt: LessThanOrEqual(sentUntil), id: MoreThan(afterId) },
      order: { id: 'ASC' },
      take: limit,
    });
  }

  findMaxDeliveryDelayS(sentAfter: Date): Promise<number | null> {
    return this.manager.maximum(PendingReceipt, 'delayS', { sentAt: MoreThan(sentAfter) });
  }

  async deleteReceipts(ids: string[]): Promise<void> {
    await this.manager.delete(PendingReceipt, { id: In(ids) });
  }

  async deleteReceiptsBefore(time: Date): Promise<void> {
    await this.manager.delete(PendingReceipt, { sentAt: LessThan(time) });
  }
}
