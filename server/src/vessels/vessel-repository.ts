import { Injectable } from '@nestjs/common';
import { chunk, range } from 'es-toolkit';
import { DataSource } from 'typeorm';
import type { BoundingBox } from '../common/geometry.js';
import type { Vessel, VesselDetails } from './vessel.js';
import { DETAILS_COLUMNS, POSITION_COLUMNS, toColumnArrays } from './vessel-sql.js';
import type { HistoryFix, VesselChanges } from './vessel-tracker.js';

/** The driver serializes a query's parameters in one turn of the event loop. */
const WRITE_BATCH_ROW_COUNT = 2000;
/** Keeps each statement well inside the statement timeout. */
const DELETE_BATCH_ROW_COUNT = 20_000;
/** As in the index `vessel_fixes_by_area`, which a query uses only if it names the latitude bands. */
const BANDS_PER_DEGREE = 10;

const POSITION_FIELDS = ['mmsi', 'timeMs', 'lat', 'lon', 'sog', 'cog', 'heading'] as const;
const DETAILS_FIELDS = [
  'name',
  'type',
  'lengthM',
  'beamM',
  'antennaToBowM',
  'antennaToPortM',
  'aisShipType',
  'draughtM',
  'destination',
  'navigationalStatus',
] as const;

const INSERT_FIXES_SQL = `
  INSERT INTO vessel_fixes (mmsi, time, lat, lon, sog, cog, heading)
  SELECT mmsi, to_timestamp(time_ms / 1000), lat, lon, sog, cog, heading
  FROM unnest($1::integer[], $2::float8[], $3::float8[], $4::float8[], $5::float8[], $6::float8[], $7::float8[])
    AS fix (mmsi, time_ms, lat, lon, sog, cog, heading)
  ON CONFLICT DO NOTHING`;

const UPSERT_VESSELS_SQL = `
  INSERT INTO vessels (
    mmsi, time, lat, lon, sog, cog, heading, name, type, length_m, beam_m, antenna_to_bow_m, antenna_to_port_m,
    ais_ship_type, draught_m, destination, navigational_status
  )
  SELECT mmsi, to_timestamp(time_ms / 1000), lat, lon, sog, cog, heading,
    name, type, length_m, beam_m, bow_m, port_m, ais_ship_type, draught_m, destination, navigational_status
  FROM unnest(
    $1::integer[], $2::float8[], $3::float8[], $4::float8[], $5::float8[], $6::float8[], $7::float8[],
    $8::text[], $9::text[], $10::float8[], $11::float8[], $12::float8[], $13::float8[],
    $14::smallint[], $15::float8[], $16::text[], $17::smallint[]
  ) AS vessel (
    mmsi, time_ms, lat, lon, sog, cog, heading, name, type, length_m, beam_m, bow_m, port_m,
    ais_ship_type, draught_m, destination, navigational_status
  )
  ON CONFLICT (mmsi) DO UPDATE SET
    time = excluded.time, lat = excluded.lat, lon = excluded.lon, sog = excluded.sog, cog = excluded.cog,
    heading = excluded.heading, name = excluded.name, type = excluded.type, length_m = excluded.length_m,
    beam_m = excluded.beam_m, antenna_to_bow_m = excluded.antenna_to_bow_m,
    antenna_to_port_m = excluded.antenna_to_port_m, ais_ship_type = excluded.ais_ship_type,
    draught_m = excluded.draught_m, destination = excluded.destination,
    navigational_status = excluded.navigational_status, revision = excluded.revision`;

/** Stores the fixes, and carries the latest state of each vessel from the leader to all servers. */
@Injectable()
export class VesselRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Writes the fixes first, so that a server that reads a changed vessel also finds its new fixes. */
  async saveChanges({ vessels, fixes }: VesselChanges): Promise<void> {
    for (const batch of chunk(fixes, WRITE_BATCH_ROW_COUNT)) {
      await this.dataSource.query(INSERT_FIXES_SQL, toColumnArrays(batch, [...POSITION_FIELDS]));
    }
    for (const batch of chunk(vessels, WRITE_BATCH_ROW_COUNT)) {
      const columns = toColumnArrays(batch, [...POSITION_FIELDS, ...DETAILS_FIELDS]);
      await this.dataSource.query(UPSERT_VESSELS_SQL, columns);
    }
  }

  /** Returns the vessels written after `afterRevision`, and the revision to pass next time. */
  async findChangedVessels(afterRevision: number): Promise<{ vessels: Vessel[]; revision: number }> {
    const rows = await this.dataSource.query<(Vessel & { revision: number })[]>(
      `SELECT mmsi, ${DETAILS_COLUMNS}, ${POSITION_COLUMNS}, revision::float8
       FROM vessels WHERE revision > $1 ORDER BY revision`,
      [afterRevision],
    );
    return {
      vessels: rows.map(({ revision: _revision, ...vessel }) => vessel),
      revision: rows.at(-1)?.revision ?? afterRevision,
    };
  }

  /** Returns each listed vessel's fixes later than its `afterMs`, in time order. */
  findNewFixes(cursors: { mmsi: number; afterMs: number }[]): Promise<HistoryFix[]> {
    return this.dataSource.query(
      `SELECT mmsi, fix.*
       FROM unnest($1::integer[], $2::float8[]) AS track_end (mmsi, after_ms),
       LATERAL (
         SELECT ${POSITION_COLUMNS} FROM vessel_fixes
         WHERE mmsi = track_end.mmsi AND time > to_timestamp(after_ms / 1000) ORDER BY time
       ) AS fix`,
      [cursors.map(({ mmsi }) => mmsi), cursors.map(({ afterMs }) => afterMs)],
    );
  }

  /** Returns the fixes from `fromMs` to `toMs` inclusive that lie in `box`, in time order. */
  findFixesInBox(fromMs: number, toMs: number, box: BoundingBox): Promise<HistoryFix[]> {
    const [, south, , north] = box;
    const bands = range(Math.floor(south * BANDS_PER_DEGREE), Math.floor(north * BANDS_PER_DEGREE) + 1);
    return this.dataSource.query(
      `SELECT mmsi, ${POSITION_COLUMNS} FROM vessel_fixes
       WHERE floor(lat * ${BANDS_PER_DEGREE}) = ANY($1) AND time BETWEEN $2 AND $3
         AND lon >= $4 AND lat >= $5 AND lon <= $6 AND lat <= $7
       ORDER BY time`,
      [bands, new Date(fromMs), new Date(toMs), ...box],
    );
  }

  findDetails(mmsis: number[]): Promise<(VesselDetails & { mmsi: number })[]> {
    return this.dataSource.query(
      `SELECT mmsi, ${DETAILS_COLUMNS} FROM vessels WHERE mmsi = ANY($1) ORDER BY mmsi`,
      [mmsis],
    );
  }

  async deleteFixesBefore(timeMs: number): Promise<void> {
    let deletedCount: number;
    do {
      [, deletedCount] = await this.dataSource.query<[unknown[], number]>(
        `DELETE FROM vessel_fixes
         WHERE ctid = ANY(ARRAY(SELECT ctid FROM vessel_fixes WHERE time < $1 LIMIT ${DELETE_BATCH_ROW_COUNT}))`,
        [new Date(timeMs)],
      );
    } while (deletedCount === DELETE_BATCH_ROW_COUNT);
  }

  async deleteVesselsBefore(timeMs: number): Promise<void> {
    await this.dataSource.query('DELETE FROM vessels WHERE time < $1', [new Date(timeMs)]);
  }

  /** The servers read the new type with each vessel's next report. */
  async markFerries(mmsis: number[]): Promise<void> {
    await this.dataSource.query('UPDATE vessels SET serves_ferry_route = true WHERE mmsi = ANY($1)', [mmsis]);
  }
}
