import { ENTITLEMENT_END_SQL } from '../subscription/entitlement-sql.js';

/**
 * Returns the common table expression `audience`, with a row for each spot that matches `spotConditionSql`, has a
 * rule, a device and an active plan at `nowSql`. Its columns are `spot_id`, `installation_ids` and `muted_mmsis`.
 *
 * Plans and muted ships are shared between an account and the installations on which it is signed in. A spot that
 * did not fit into a full account stays with its installation, which alone receives its alerts.
 */
export function createAudienceSql(spotConditionSql: string, nowSql: string): string {
  return `WITH rule_spot AS (
      SELECT spot_id, spots.user_id, installation_id, COALESCE(spots.user_id, installations.user_id) AS account_id
      FROM alert_rules
      JOIN spots ON spots.id = spot_id
      LEFT JOIN installations ON installations.id = installation_id
      WHERE ${spotConditionSql}
    ), member AS (
      SELECT spot_id, installation_id, true AS is_recipient FROM rule_spot WHERE installation_id IS NOT NULL
      UNION ALL
      SELECT spot_id, installations.id, rule_spot.user_id IS NOT NULL
      FROM rule_spot JOIN installations ON installations.user_id = account_id
    ), spot_row AS (
      SELECT spot_id, installation_id AS device_id, NULL::integer AS mmsi, false AS has_plan
      FROM member JOIN push_devices USING (installation_id) WHERE is_recipient
      UNION ALL
      SELECT spot_id, NULL, mmsi, false FROM (${createOwnedRowsSql('muted_ships')}) AS muted_ship
      UNION ALL
      SELECT spot_id, NULL, NULL, ${ENTITLEMENT_END_SQL} > ${nowSql}
      FROM (${createOwnedRowsSql('entitlements')}) AS entitlement
    ), audience AS (
      SELECT spot_id, array_remove(array_agg(device_id), NULL) AS installation_ids,
        array_remove(array_agg(mmsi), NULL) AS muted_mmsis
      FROM spot_row GROUP BY spot_id HAVING bool_or(has_plan) AND count(device_id) > 0
    )`;
}

function createOwnedRowsSql(table: string): string {
  return `SELECT spot_id, ${table}.* FROM member JOIN ${table} USING (installation_id)
    UNION ALL SELECT spot_id, ${table}.* FROM rule_spot JOIN ${table} ON ${table}.user_id = account_id`;
}
