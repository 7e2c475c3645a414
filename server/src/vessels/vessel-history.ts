import { Injectable } from '@nestjs/common';
import { range } from 'es-toolkit';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { VesselDetails, VesselPosition } from './vessel.js';
import { DETAILS_COLUMNS, POSITION_COLUMNS } from './vessel-sql.js';
import type { HistoryFix } from './vessel-tracker.js';

/** A session that is uploaded within this time can still be verified. */
export const FIX_RETENTION_MS = 14 * DAY_MS;
/** Longer than the fixes, so that a ship on a regular service has its name and size when it returns. */
const VESSEL_RETENTION_MS = 60 * DAY_MS;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
/** As in the index `vessel_fixes_by_area`, which a query uses only if it names the latitude bands. */
const BANDS_PER_DEGREE = 10;

export interface VesselTrack extends VesselDetails {
  mmsi: number;
  /** In time order. Consecutive fixes can lie far apart in time or space: check before interpolating. */
  fixes: VesselPosition[];
}

/** Reads recorded fixes: one every 30 s under way, every 10 s in a turn, and every 5 min at rest. */
@Injectable()
export class VesselHistory {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** Returns the fixes from `fromMs` to `toMs` inclusive that lie in `box`, grouped by vessel. */
  async findTracksInBox(fromMs: number, toMs: number, box: BoundingBox): Promise<VesselTrack[]> {
    const [, south, , north] = box;
    const bands = range(Math.floor(south * BANDS_PER_DEGREE), Math.floor(north * BANDS_PER_DEGREE) + 1);
    const fixes = await this.dataSource.query<HistoryFix[]>(
      `SELECT mmsi, ${POSITION_COLUMNS} FROM vessel_fixes
       WHERE floor(lat * ${BANDS_PER_DEGREE}) = ANY($1) AND time BETWEEN $2 AND $3
         AND lon >= $4 AND lat >= $5 AND lon <= $6 AND lat <= $7
       ORDER BY time`,
      [bands, new Date(fromMs), new Date(toMs), ...box],
    );
    const vessels = await this.dataSource.query<Omit<VesselTrack, 'fixes'>[]>(
      `SELECT mmsi, ${DETAILS_COLUMNS} FROM vessels WHERE mmsi = ANY($1) ORDER BY mmsi`,
      [[...new Set(fixes.map(({ mmsi }) => mmsi))]],
    );
    const tracks = new Map<number, VesselTrack>(
      vessels.map((vessel) => [vessel.mmsi, { ...vessel, fixes: [] }]),
    );
    for (const { mmsi, ...fix } of fixes) tracks.get(mmsi)?.fixes.push(fix);
    return [...tracks.values()];
  }

  @Job({ name: 'delete-old-vessel-history', intervalMs: CLEANUP_INTERVAL_MS, isLeaderOnly: true })
  async deleteOldRows(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    await this.dataSource.query('DELETE FROM vessel_fixes WHERE time < $1', [
      new Date(nowMs - FIX_RETENTION_MS),
    ]);
    await this.dataSource.query('DELETE FROM vessels WHERE time < $1', [
      new Date(nowMs - VESSEL_RETENTION_MS),
    ]);
  }
}
