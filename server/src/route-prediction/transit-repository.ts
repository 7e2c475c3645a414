import { Injectable } from '@nestjs/common';
import { chunk } from 'es-toolkit';
import { DataSource, MoreThan } from 'typeorm';
import { DAY_MS } from '../common/units.js';
import { PackedTrack, POINT_BYTES } from './packed-track.js';
import { StoredTransit } from './transit.entity.js';
import type { RecordedTransit } from './transit.js';

export const TRANSIT_RETENTION_MS = 30 * DAY_MS;
/** 32 MB of points. Deleting the oldest transits costs little accuracy, because matching favors recent ones. */
export const MAX_LIBRARY_POINT_COUNT = 2_000_000;
const BATCH_TRANSIT_COUNT = 100;

@Injectable()
export class TransitRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Saves all of `transits` or none. */
  saveTransits(transits: readonly RecordedTransit[], nowMs: number): Promise<void> {
    return this.dataSource.transaction(async (manager) => {
      // Serializes writers, so that revisions commit in ascending order and a reader skips none.
      await manager.query('LOCK TABLE transits IN SHARE ROW EXCLUSIVE MODE');
      const [latest] = await manager.find(StoredTransit, {
        select: { revision: true },
        order: { revision: 'DESC' },
        take: 1,
      });
      // `nowMs` as a lower bound keeps revisions ascending after the table has been emptied.
      const firstRevision = Math.max(Number(latest?.revision ?? 0) + 1, Math.floor(nowMs));
      const rows = transits.map(({ id, mmsi, type, lengthM, beamM, draughtM, track }, index) => ({
        id,
        mmsi,
        type,
        lengthM,
        beamM,
        draughtM,
        startTime: new Date(track.startMs),
        points: Buffer.from(track.bytes),
        savedAt: new Date(nowMs),
        revision: String(firstRevision + index),
      }));
      for (const batch of chunk(rows, BATCH_TRANSIT_COUNT))
        await manager.upsert(StoredTransit, batch, ['id']);
    });
  }

  /** Returns the next batch of transits saved after `revision`, oldest first, and the revision to continue from. */
  async findChangedTransits(revision: string): Promise<{ transits: RecordedTransit[]; revision: string }> {
    const rows = await this.dataSource.manager.find(StoredTransit, {
      where: { revision: MoreThan(revision) },
      order: { revision: 'ASC' },
      take: BATCH_TRANSIT_COUNT,
    });
    return {
      transits: rows.map(({ id, mmsi, type, lengthM, beamM, draughtM, startTime, points }) => ({
        id,
        mmsi,
        type,
        lengthM,
        beamM,
        draughtM,
        // Copied, because `points` is a view that would retain the driver's whole buffer.
        track: new PackedTrack(startTime.getTime(), Uint8Array.from(points)),
      })),
      revision: rows.at(-1)?.revision ?? revision,
    };
  }

  async findTransitIds(): Promise<string[]> {
    const rows = await this.dataSource.manager.find(StoredTransit, { select: { id: true } });
    return rows.map(({ id }) => id);
  }

  /** Deletes the transits past the age limit, and the oldest ones past the size limit. Returns their count. */
  async deleteOldTransits(nowMs: number, maxPointCount = MAX_LIBRARY_POINT_COUNT): Promise<number> {
    const [, deletedCount] = await this.dataSource.query<[unknown, number]>(
      `DELETE FROM transits WHERE saved_at < $1 OR id IN (
         SELECT id FROM (
           SELECT id, sum(length(points)) OVER (ORDER BY revision DESC) AS total_bytes FROM transits
         ) AS newest_first WHERE total_bytes > $2
       )`,
      [new Date(nowMs - TRANSIT_RETENTION_MS), maxPointCount * POINT_BYTES],
    );
    return deletedCount;
  }
}
