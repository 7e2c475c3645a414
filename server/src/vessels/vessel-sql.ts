import type { Vessel } from './vessel.js';
import type { HistoryFix } from './vessel-tracker.js';

/** Selects a `VesselPosition` from `vessels` or `vessel_fixes`. */
export const POSITION_COLUMNS = `round(date_part('epoch', time) * 1000) AS "timeMs", lat, lon, sog, cog, heading`;

/** Selects a `VesselDetails` from `vessels`. */
export const DETAILS_COLUMNS = `
  name,
  CASE WHEN type = 'passenger' AND serves_ferry_route THEN 'ferry' ELSE type END AS type,
  length_m AS "lengthM", beam_m AS "beamM", antenna_to_bow_m AS "antennaToBowM", antenna_to_port_m AS "antennaToPortM",
  ais_ship_type AS "aisShipType", draught_m AS "draughtM", destination, navigational_status AS "navigationalStatus"`;

/** Transposes rows into one array a field, for `unnest`, which has no limit on the row count. */
export function toColumnArrays<Row extends Vessel | HistoryFix>(
  rows: Row[],
  fields: (keyof Row)[],
): unknown[][] {
  return fields.map((field) => rows.map((row) => row[field]));
}
