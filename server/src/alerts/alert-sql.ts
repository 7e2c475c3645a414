import { createOwnedBySql, type OwnerSql } from '../subscription/ownership-sql.js';

// Fragments for queries that join `alert_rules` and `spots`.

export const RULE_COLUMNS_SQL = `min_quality AS "minQuality", lead_mins AS "leadMins",
  snooze_until AS "snoozeUntil", quiet_start AS "quietStart", quiet_end AS "quietEnd",
  daily_limit AS "dailyLimit", time_zone AS "timeZone"`;

/** A spot that did not fit into a full account stays with its installation, although a user is signed in there. */
export const SPOT_OWNER_SQL: OwnerSql = {
  userId: 'COALESCE(spots.user_id, (SELECT user_id FROM installations WHERE id = spots.installation_id))',
  installationId: 'spots.installation_id',
};

export const MUTED_MMSIS_SQL = `ARRAY(
  SELECT mmsi FROM muted_ships WHERE ${createOwnedBySql('muted_ships', SPOT_OWNER_SQL)})`;

/** Matches the rows of `push_devices` that receive the spot's alerts. */
export const IS_SPOT_DEVICE_SQL = `push_devices.installation_id = ANY(
  ARRAY(SELECT id FROM installations WHERE user_id = spots.user_id OR id = spots.installation_id))`;
