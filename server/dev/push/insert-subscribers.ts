import type { DataSource } from 'typeorm';
import type { Clock } from '../../src/common/clock.js';
import type { Coordinate } from '../../src/common/geometry.js';
import { DEFAULT_SPOT_FILTERS } from '../../src/spots/spot-filters.js';

/** Inserts one subscriber with a device and a rule at each coordinate, faster than the API would. */
export async function insertSubscribers(
  { dataSource, clock }: { dataSource: DataSource; clock: Clock },
  coordinates: Coordinate[],
): Promise<void> {
  await dataSource.query(
    `WITH source AS (SELECT gen_random_uuid() AS id, * FROM json_to_recordset($1) AS pin (lat float, lon float)),
     installation AS (INSERT INTO installations (id, token_hash, last_seen_at) SELECT id, id, $2 FROM source),
     entitlement AS (INSERT INTO entitlements (installation_id, plan, expires_at)
       SELECT id, 'basic', $2::timestamptz + interval '30 days' FROM source),
     device AS (INSERT INTO push_devices (installation_id, token, height_unit, registered_at)
       SELECT id, id, 'ft', $2 FROM source),
     spot AS (INSERT INTO spots (id, client_id, installation_id, name, lat, lon, source, sort_order, correction, filters)
       SELECT id, id, id, 'Spot', lat, lon, 'pin', 0, 1, $3 FROM source)
     INSERT INTO alert_rules (spot_id, min_quality, lead_mins, daily_limit, time_zone)
     SELECT id, 3, '{10,45}', 20, 'America/Los_Angeles' FROM source`,
    [JSON.stringify(coordinates), new Date(clock.getTimeMs()), DEFAULT_SPOT_FILTERS],
  );
}
