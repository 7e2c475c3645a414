import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { SourceHealth } from './feed-status.schemas.js';
import { type HeardCell, MAX_LIVE_AGE_MS, type SourceActivity, type TimeInterval } from './reception.js';
import type { ReceptionChanges } from './reception-recorder.js';

export interface SourceRow {
  name: string;
  activity: SourceActivity | null;
  health: SourceHealth;
  updatedAtMs: number;
}

export interface HeardIntervalRow {
  cell: number;
  startMs: number;
  /** Null while the cell is live. */
  endMs: number | null;
}

export interface IntervalChanges {
  ended: { cell: number; timeMs: number }[];
  started: { cell: number; timeMs: number }[];
}

const toEpochMsSql = (column: string): string => `round(date_part('epoch', ${column}) * 1000)`;
const INTERVAL_CHANGES_SQL = `jsonb_to_recordset($1) AS change (cell integer, "timeMs" float8)`;

/** Carries what each source hears from the leader to all servers, and stores when each cell was live. */
@Injectable()
export class ReceptionRepository {
  constructor(private readonly dataSource: DataSource) {}

  async saveSource(
    source: ReceptionChanges & Pick<SourceRow, 'name' | 'health'>,
    nowMs: number,
  ): Promise<void> {
    const { name, health, activity, cells } = source;
    // A new leader continues the stored period of activity unless the source was silent in between.
    await this.dataSource.query(
      `WITH saved_cells AS (
         INSERT INTO heard_cells AS stored (source_name, cell, heard_at, water_heard_at, buoy_heard_at)
         SELECT $1, cell, to_timestamp("heardMs" / 1000), to_timestamp("waterHeardMs" / 1000),
           to_timestamp("buoyHeardMs" / 1000)
         FROM jsonb_to_recordset($2)
           AS heard (cell integer, "heardMs" float8, "waterHeardMs" float8, "buoyHeardMs" float8)
         ON CONFLICT (source_name, cell) DO UPDATE SET
           heard_at = greatest(stored.heard_at, excluded.heard_at),
           water_heard_at = greatest(stored.water_heard_at, excluded.water_heard_at),
           buoy_heard_at = greatest(stored.buoy_heard_at, excluded.buoy_heard_at), revision = excluded.revision
       )
       INSERT INTO feed_sources AS stored (name, heard_at, continuous_since, health, updated_at)
       VALUES ($1, to_timestamp($3::float8 / 1000), to_timestamp($4::float8 / 1000), $5, $6)
       ON CONFLICT (name) DO UPDATE SET
         heard_at = greatest(stored.heard_at, excluded.heard_at),
         continuous_since = CASE
           WHEN stored.heard_at IS NULL OR excluded.continuous_since > stored.heard_at + $7 * interval '1 ms'
           THEN excluded.continuous_since ELSE stored.continuous_since END,
         health = excluded.health, updated_at = excluded.updated_at`,
      [
        name,
        JSON.stringify(cells),
        activity?.heardMs,
        activity?.continuousSinceMs,
        health,
        new Date(nowMs),
        MAX_LIVE_AGE_MS,
      ],
    );
  }

  /** The migration that created `heard_cells` filled it from the stored fixes, whose source it could not name. */
  async assignMigratedCells(sourceName: string): Promise<void> {
    await this.dataSource.query(
      `UPDATE heard_cells SET source_name = $1, revision = DEFAULT WHERE source_name = ''`,
      [sourceName],
    );
  }

  findSources(): Promise<SourceRow[]> {
    return this.dataSource.query(
      `SELECT name, health, ${toEpochMsSql('updated_at')} AS "updatedAtMs",
         CASE WHEN heard_at IS NOT NULL THEN json_build_object(
           'heardMs', ${toEpochMsSql('heard_at')}, 'continuousSinceMs', ${toEpochMsSql('continuous_since')}
         ) END AS activity
       FROM feed_sources`,
    );
  }

  /** Returns the cells written after `afterRevision`, in order of revision. */
  findChangedCells(afterRevision: number): Promise<(HeardCell & { sourceName: string; revision: number })[]> {
    return this.dataSource.query(
      `SELECT source_name AS "sourceName", cell, ${toEpochMsSql('heard_at')} AS "heardMs",
         ${toEpochMsSql('water_heard_at')} AS "waterHeardMs", ${toEpochMsSql('buoy_heard_at')} AS "buoyHeardMs",
         revision::float8
       FROM heard_cells WHERE revision > $1 ORDER BY revision`,
      [afterRevision],
    );
  }

  /** Returns the period that the heard intervals describe, or null before the first update. */
  async findRecordedPeriod(): Promise<TimeInterval | null> {
    const [period] = await this.dataSource.query<TimeInterval[]>(
      `SELECT ${toEpochMsSql('started_at')} AS "startMs", ${toEpochMsSql('updated_at')} AS "endMs"
       FROM reception_recording`,
    );
    return period ?? null;
  }

  async findCellsWithOpenInterval(): Promise<number[]> {
    const [row] = await this.dataSource.query<{ cells: number[] | null }[]>(
      'SELECT array_agg(cell) AS cells FROM heard_intervals WHERE ended_at IS NULL',
    );
    return row?.cells ?? [];
  }

  async saveIntervalChanges({ ended, started }: IntervalChanges, nowMs: number): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      await manager.query(
        `UPDATE heard_intervals SET ended_at = greatest(started_at, to_timestamp("timeMs" / 1000))
         FROM ${INTERVAL_CHANGES_SQL} WHERE heard_intervals.cell = change.cell AND ended_at IS NULL`,
        [JSON.stringify(ended)],
      );
      await manager.query(
        `INSERT INTO heard_intervals (cell, started_at)
         SELECT cell, to_timestamp("timeMs" / 1000) FROM ${INTERVAL_CHANGES_SQL}
         ON CONFLICT (cell, started_at) DO UPDATE SET ended_at = NULL`,
        [JSON.stringify(started)],
      );
      await manager.query(
        `INSERT INTO reception_recording (started_at, updated_at) VALUES ($1, $1)
         ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at`,
        [new Date(nowMs)],
      );
    });
  }

  /** Returns the intervals of `cells` that overlap the two times, in order of start. */
  findIntervals(cells: number[], fromMs: number, toMs: number): Promise<HeardIntervalRow[]> {
    return this.dataSource.query(
      `SELECT cell, ${toEpochMsSql('started_at')} AS "startMs", ${toEpochMsSql('ended_at')} AS "endMs"
       FROM heard_intervals WHERE cell = ANY($1) AND started_at <= $3 AND (ended_at >= $2 OR ended_at IS NULL)
       ORDER BY started_at`,
      [cells, new Date(fromMs), new Date(toMs)],
    );
  }

  async deleteRowsBefore(timeMs: number): Promise<void> {
    await this.dataSource.query(
      `WITH intervals AS (DELETE FROM heard_intervals WHERE ended_at < $1),
       cells AS (DELETE FROM heard_cells WHERE heard_at < $1)
       DELETE FROM feed_sources WHERE updated_at < $1`,
      [new Date(timeMs)],
    );
  }
}
