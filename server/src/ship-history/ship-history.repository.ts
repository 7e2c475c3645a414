import { Injectable } from '@nestjs/common';
import { chunk, uniq } from 'es-toolkit';
import { DataSource, LessThan } from 'typeorm';
import { DAY_MS } from '../common/units.js';
import type { TimeInterval } from '../reception/reception.js';
import { PackedTrack } from '../route-prediction/packed-track.js';
import type { RecordedTransit } from '../route-prediction/transit.js';
import { isRelevantVessel } from '../vessels/vessel-classes.js';
import {
  findRecordedIntervals,
  getTrackCells,
  splitIntoSections,
  thinPoints,
  unpackPoints,
} from './history-tracks.js';
import { HistoryTrackEntity, ImportedPeriodEntity } from './ship-history.entity.js';

/** Counted from the save, because an imported track can be months old. */
const RETENTION_MS = 30 * DAY_MS;
const BATCH_TRANSIT_COUNT = 20;
const BATCH_ROW_COUNT = 200;

type TrackRow = Omit<RecordedTransit, 'track'> & { startMs: number; points: Buffer };

@Injectable()
export class ShipHistoryRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Saves the transits of vessels whose wakes are forecast. A transit that has grown replaces its earlier rows. */
  async saveTransits(transits: readonly RecordedTransit[], nowMs: number): Promise<void> {
    for (const transitBatch of chunk(transits.filter(isRelevantVessel), BATCH_TRANSIT_COUNT)) {
      const rows = transitBatch.flatMap(({ track, ...vessel }) =>
        splitIntoSections(thinPoints(unpackPoints(track))).map((points, index): HistoryTrackEntity => {
          const { startMs, bytes } = PackedTrack.fromPoints(points);
          return {
            ...vessel,
            id: `${vessel.id}/${index}`,
            startTime: new Date(startMs),
            points: Buffer.from(bytes),
            cells: getTrackCells(points),
            savedAt: new Date(nowMs),
          };
        }),
      );
      await this.dataSource.manager.upsert(HistoryTrackEntity, rows, ['id']);
    }
  }

  /** Saves the transits of one file, and records that the file covers their cells for as long as it has traffic. */
  async saveImportedTransits(transits: readonly RecordedTransit[], nowMs: number): Promise<void> {
    await this.saveTransits(transits, nowMs);
    const cells = uniq(transits.flatMap(({ track }) => getTrackCells(unpackPoints(track))));
    const rows = findRecordedIntervals(transits).flatMap(({ startMs, endMs }) =>
      cells.map((cell) => ({
        cell,
        startTime: new Date(startMs),
        endTime: new Date(endMs),
        savedAt: new Date(nowMs),
      })),
    );
    for (const batch of chunk(rows, BATCH_ROW_COUNT))
      await this.dataSource.manager.upsert(ImportedPeriodEntity, batch, ['cell', 'startTime', 'endTime']);
  }

  /** Returns the sections of transits that touch one of `cells` and start within `interval`. */
  async findTransits(cells: number[], interval: TimeInterval): Promise<RecordedTransit[]> {
    const rows = await this.dataSource.query<TrackRow[]>(
      `SELECT id, mmsi, type, length_m AS "lengthM", beam_m AS "beamM", draught_m AS "draughtM", points,
              (extract(epoch FROM start_time) * 1000)::float8 AS "startMs"
       FROM history_tracks WHERE cells && $1 AND start_time BETWEEN $2 AND $3`,
      [cells, new Date(interval.startMs), new Date(interval.endMs)],
    );
    return rows.map(({ id, mmsi, type, lengthM, beamM, draughtM, startMs, points }) => ({
      id,
      mmsi,
      type,
      lengthM,
      beamM,
      draughtM,
      track: new PackedTrack(startMs, points),
    }));
  }

  async findImportedIntervals(cells: number[]): Promise<TimeInterval[]> {
    const rows = await this.dataSource.query<{ startTime: Date; endTime: Date }[]>(
      `SELECT DISTINCT start_time AS "startTime", end_time AS "endTime" FROM imported_periods WHERE cell = ANY($1)`,
      [cells],
    );
    return rows.map(({ startTime, endTime }) => ({ startMs: startTime.getTime(), endMs: endTime.getTime() }));
  }

  async deleteExpiredHistory(nowMs: number): Promise<void> {
    const savedAt = LessThan(new Date(nowMs - RETENTION_MS));
    await this.dataSource.manager.delete(ImportedPeriodEntity, { savedAt });
    await this.dataSource.manager.delete(HistoryTrackEntity, { savedAt });
  }
}
