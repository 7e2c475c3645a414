import { maxBy, minBy } from 'es-toolkit';
import { MINUTE_MS } from '../common/units.js';
import { isUnderWay, type Vessel } from '../vessels/vessel.js';
import { getCell, getDiscCells, getRingOffsets } from './cells.js';
import { type HeardCell, MAX_LIVE_AGE_MS, RECEPTION_RETENTION_MS, type SourceActivity } from './reception.js';

/** Vessels that one failure silences have their last fixes within one reporting interval. */
const LOSS_WINDOW_MS = 3 * MINUTE_MS;
/** One boat can switch off its transmitter. Further away, vessels also leave the range of the receiver. */
const MIN_NEARBY_LOSS_COUNT = 2;
const MIN_DISTANT_LOSS_COUNT = 3;
/** A vessel of this length must transmit while it is under way, and has a strong transmitter. */
const MIN_SHIP_LENGTH_M = 40;

export interface CellReception {
  isLive: boolean;
  asOfMs: number;
  /** Since when the source that hears the cell has been working. */
  continuousSinceMs: number;
}

interface Source {
  activity: SourceActivity | null;
  cells: Map<number, HeardCell>;
}

interface LastFix {
  timeMs: number;
  isShipUnderWay: boolean;
}

/**
 * Decides whether the water around a cell is being heard. A source that has heard that water before still does when
 * it now hears something there, or something within a receiver's range. The exception is a silence that began with
 * vessels still present, which means that one of several receivers behind the source has failed.
 */
export class ReceptionMap {
  /** Every cell whose surrounding water a source has heard. */
  readonly knownCells = new Set<number>();
  private readonly sources = new Map<string, Source>();
  private readonly lastFixesByCell = new Map<number, Map<number, LastFix>>();
  private readonly cellsByMmsi = new Map<number, number>();

  setSourceActivity(sourceName: string, activity: SourceActivity | null): void {
    this.getSource(sourceName).activity = activity;
  }

  setHeardCell(sourceName: string, heardCell: HeardCell): void {
    const { cell, waterHeardMs } = heardCell;
    const { cells } = this.getSource(sourceName);
    if (waterHeardMs !== null && !cells.get(cell)?.waterHeardMs) {
      for (const nearbyCell of getDiscCells(cell, 1)) this.knownCells.add(nearbyCell);
    }
    cells.set(cell, heardCell);
  }

  setLastFix(vessel: Vessel): void {
    const { mmsi, timeMs, lengthM } = vessel;
    const cell = getCell(vessel);
    this.lastFixesByCell.get(this.cellsByMmsi.get(mmsi) ?? cell)?.delete(mmsi);
    this.cellsByMmsi.set(mmsi, cell);
    const lastFixes = this.lastFixesByCell.get(cell) ?? new Map<number, LastFix>();
    lastFixes.set(mmsi, {
      timeMs,
      isShipUnderWay: isUnderWay(vessel) && (lengthM ?? 0) >= MIN_SHIP_LENGTH_M,
    });
    this.lastFixesByCell.set(cell, lastFixes);
  }

  /** Returns the cells in which any source has heard the water. A cell can appear once for each source. */
  listWaterCells(nowMs: number): (HeardCell & { waterHeardMs: number })[] {
    return [...this.sources.values()]
      .flatMap(({ cells }) => [...cells.values()])
      .filter((heardCell) => hasHeardWater(heardCell, nowMs));
  }

  /** Returns null when no source has heard the water around `cell`. */
  getReception(cell: number, nowMs: number): CellReception | null {
    const receptions = [...this.sources.values()].flatMap(
      (source) => this.getSourceReception(source, cell, nowMs) ?? [],
    );
    const liveReceptions = receptions.filter(({ isLive }) => isLive);
    const newest = maxBy(liveReceptions.length > 0 ? liveReceptions : receptions, ({ asOfMs }) => asOfMs);
    const longest = minBy(liveReceptions, ({ continuousSinceMs }) => continuousSinceMs);
    return newest ? { ...newest, continuousSinceMs: (longest ?? newest).continuousSinceMs } : null;
  }

  private getSourceReception({ activity, cells }: Source, cell: number, nowMs: number): CellReception | null {
    const rings = getRingOffsets(cell);
    if (!rings[0]?.some((offset) => hasHeardWater(cells.get(cell + offset), nowMs))) return null;

    const continuousSinceMs = activity?.continuousSinceMs ?? nowMs;
    let asOfMs = 0;
    for (const [ringIndex, offsets] of rings.entries()) {
      for (const offset of offsets) asOfMs = Math.max(asOfMs, cells.get(cell + offset)?.heardMs ?? 0);
      if (nowMs - asOfMs <= MAX_LIVE_AGE_MS) return { isLive: true, asOfMs, continuousSinceMs };
      // After an outage of the whole source, the vessels that it lost say nothing about its receivers.
      if (asOfMs < continuousSinceMs) continue;
      const listLostFixes = (ringCount: number): LastFix[] =>
        this.listLostFixes(getDiscCells(cell, ringCount), cells, asOfMs, nowMs);
      if (ringIndex === 0 && isNearbyFailure(listLostFixes(1))) break;
      // The second ring always counts, because it can be live on one side while a receiver has failed on the other.
      if (isDistantFailure(listLostFixes(Math.max(ringIndex + 1, 2)))) break;
    }
    return { isLive: false, asOfMs, continuousSinceMs };
  }

  /** Returns the last fixes of the vessels and buoys in `cells` that fell silent at about `silenceStartMs`, or later. */
  private listLostFixes(
    cells: number[],
    heardCells: Source['cells'],
    silenceStartMs: number,
    nowMs: number,
  ): LastFix[] {
    return cells
      .flatMap((cell) => heardCells.get(cell) ?? [])
      .filter(({ heardMs }) => nowMs - heardMs > MAX_LIVE_AGE_MS)
      .flatMap(({ cell, buoyHeardMs }) => [
        ...(this.lastFixesByCell.get(cell)?.values() ?? []),
        ...(buoyHeardMs === null ? [] : [{ timeMs: buoyHeardMs, isShipUnderWay: false }]),
      ])
      .filter(({ timeMs }) => timeMs >= silenceStartMs - LOSS_WINDOW_MS && nowMs - timeMs > MAX_LIVE_AGE_MS);
  }

  private getSource(name: string): Source {
    const source = this.sources.get(name) ?? { activity: null, cells: new Map() };
    this.sources.set(name, source);
    return source;
  }
}

function isNearbyFailure(lostFixes: LastFix[]): boolean {
  return lostFixes.length >= MIN_NEARBY_LOSS_COUNT || lostFixes.some(({ isShipUnderWay }) => isShipUnderWay);
}

function isDistantFailure(lostFixes: LastFix[]): boolean {
  const timesMs = lostFixes.map(({ timeMs }) => timeMs).sort((a, b) => a - b);
  return timesMs.some(
    (timeMs, index) => (timesMs[index + MIN_DISTANT_LOSS_COUNT - 1] ?? Infinity) - timeMs <= LOSS_WINDOW_MS,
  );
}

function hasHeardWater(
  heardCell: HeardCell | undefined,
  nowMs: number,
): heardCell is HeardCell & { waterHeardMs: number } {
  return nowMs - (heardCell?.waterHeardMs ?? -Infinity) < RECEPTION_RETENTION_MS;
}
