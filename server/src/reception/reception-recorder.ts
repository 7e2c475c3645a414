import type { Coordinate } from '../common/geometry.js';
import type { StationKind } from '../vessels/ais-values.js';
import { getCell } from './cells.js';
import { type HeardCell, MAX_LIVE_AGE_MS, type SourceActivity } from './reception.js';

export interface ReceptionChanges {
  /** Null until the source has delivered a fix. */
  activity: SourceActivity | null;
  cells: HeardCell[];
}

/** Collects where and when one source hears transmitters, between two writes to the database. */
export class ReceptionRecorder {
  private readonly changedCells = new Map<number, HeardCell>();
  private activity: SourceActivity | null = null;

  recordFix(fix: Coordinate & { timeMs: number }, kind: StationKind): void {
    const { timeMs } = fix;
    this.mergeCell({
      cell: getCell(fix),
      heardMs: timeMs,
      waterHeardMs: kind === 'remote' ? null : timeMs,
      buoyHeardMs: kind === 'buoy' ? timeMs : null,
    });
    if (!this.activity || timeMs - this.activity.heardMs > MAX_LIVE_AGE_MS) {
      this.activity = { heardMs: timeMs, continuousSinceMs: timeMs };
    } else if (timeMs > this.activity.heardMs) {
      this.activity = { ...this.activity, heardMs: timeMs };
    }
  }

  hasFallenSilent(nowMs: number): boolean {
    return this.activity !== null && nowMs - this.activity.heardMs > MAX_LIVE_AGE_MS;
  }

  takeChanges(): ReceptionChanges {
    const cells = [...this.changedCells.values()];
    this.changedCells.clear();
    return { activity: this.activity, cells };
  }

  /** Queues `cells` again after a failed write. */
  restoreCells(cells: HeardCell[]): void {
    for (const cell of cells) this.mergeCell(cell);
  }

  private mergeCell({ cell, heardMs, waterHeardMs, buoyHeardMs }: HeardCell): void {
    const known = this.changedCells.get(cell);
    this.changedCells.set(cell, {
      cell,
      heardMs: Math.max(heardMs, known?.heardMs ?? 0),
      waterHeardMs: Math.max(waterHeardMs ?? 0, known?.waterHeardMs ?? 0) || null,
      buoyHeardMs: Math.max(buoyHeardMs ?? 0, known?.buoyHeardMs ?? 0) || null,
    });
  }
}
