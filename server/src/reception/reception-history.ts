import { Injectable } from '@nestjs/common';
import { groupBy, uniq } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import type { Coordinate } from '../common/geometry.js';
import { HOUR_MS, MINUTE_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { getCell } from './cells.js';
import { MAX_LIVE_AGE_MS, RECEPTION_RETENTION_MS, type TimeInterval } from './reception.js';
import { type HeardIntervalRow, type IntervalChanges, ReceptionRepository } from './reception-repository.js';
import { ReceptionStore } from './reception-store.js';

const UPDATE_INTERVAL_MS = MINUTE_MS;

/** Records when each cell is live, and tells whether a position was heard at a past time. */
@Injectable()
export class ReceptionHistory {
  constructor(
    private readonly repository: ReceptionRepository,
    private readonly store: ReceptionStore,
    private readonly clock: Clock,
  ) {}

  /** Returns the periods from `fromMs` to `toMs` in which the water around `coordinate` was heard, in time order. */
  async findHeardIntervals(coordinate: Coordinate, fromMs: number, toMs: number): Promise<TimeInterval[]> {
    const rows = await this.repository.findIntervals([getCell(coordinate)], fromMs, toMs);
    return rows
      .map((row) => ({ startMs: Math.max(row.startMs, fromMs), endMs: Math.min(this.getEndMs(row), toMs) }))
      .filter(({ startMs, endMs }) => startMs < endMs);
  }

  /**
   * Returns the periods of at least 5 min in which the water around `track`, which is in time order, was not heard.
   * The time before the recording began is not judged.
   */
  async findUnheardIntervals(track: readonly (Coordinate & { timeMs: number })[]): Promise<TimeInterval[]> {
    const period = await this.repository.findRecordedPeriod();
    const startMs = Math.max(period?.startMs ?? Infinity, this.clock.getTimeMs() - RECEPTION_RETENTION_MS);
    const points = track.filter(({ timeMs }) => timeMs >= startMs);
    const [first, last] = [points[0], points.at(-1)];
    if (!first || !last) return [];

    const rows = await this.repository.findIntervals(uniq(points.map(getCell)), first.timeMs, last.timeMs);
    const intervalsByCell = groupBy(
      rows.map((row) => ({ ...row, endMs: this.getEndMs(row) })),
      ({ cell }) => cell,
    );
    const unheardIntervals: TimeInterval[] = [];
    let current: TimeInterval | null = null;
    for (const point of points) {
      const { timeMs } = point;
      const intervals = intervalsByCell[getCell(point)] ?? [];
      if (intervals.some((interval) => interval.startMs <= timeMs && timeMs <= interval.endMs))
        current = null;
      else if (current) current.endMs = timeMs;
      else unheardIntervals.push((current = { startMs: timeMs, endMs: timeMs }));
    }
    return unheardIntervals.filter((interval) => interval.endMs - interval.startMs >= MAX_LIVE_AGE_MS);
  }

  /** Writes only the cells whose status has changed. */
  @Job({ name: 'record-heard-intervals', intervalMs: UPDATE_INTERVAL_MS, isLeaderOnly: true })
  async recordIntervals(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const lastUpdateMs = (await this.repository.findRecordedPeriod())?.endMs ?? nowMs;
    const openCells = new Set(await this.repository.findCellsWithOpenInterval());
    const changes: IntervalChanges = { ended: [], started: [] };
    await forEachInSlices(new Set([...openCells, ...this.store.map.knownCells]), (cell) => {
      const reception = this.store.map.getReception(cell, nowMs);
      const isOpen = openCells.has(cell);
      if (!reception?.isLive) {
        if (isOpen) changes.ended.push({ cell, timeMs: reception?.asOfMs ?? lastUpdateMs });
        return;
      }
      // The source can have been silent between two updates, while no server was running.
      const wasInterrupted = reception.continuousSinceMs > lastUpdateMs;
      if (isOpen && !wasInterrupted) return;
      if (isOpen) changes.ended.push({ cell, timeMs: lastUpdateMs });
      changes.started.push({ cell, timeMs: Math.max(reception.continuousSinceMs, lastUpdateMs) });
    });
    await this.repository.saveIntervalChanges(changes, nowMs);
  }

  @Job({ name: 'delete-old-reception', intervalMs: HOUR_MS, isLeaderOnly: true })
  async deleteOldRows(): Promise<void> {
    await this.repository.deleteRowsBefore(this.clock.getTimeMs() - RECEPTION_RETENTION_MS);
  }

  private getEndMs({ cell, startMs, endMs }: HeardIntervalRow): number {
    if (endMs !== null) return endMs;
    const nowMs = this.clock.getTimeMs();
    const reception = this.store.map.getReception(cell, nowMs);
    return reception?.isLive ? nowMs : (reception?.asOfMs ?? startMs);
  }
}
