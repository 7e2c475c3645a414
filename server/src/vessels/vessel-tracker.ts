import { LRUCache } from 'lru-cache';
import { getBearingDifferenceDeg } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { mergeDetails, type ReportOutcome, TrackedVessel } from './tracking/tracked-vessel.js';
import {
  isMoving,
  UNKNOWN_DETAILS,
  type Vessel,
  type VesselDetails,
  type VesselFix,
  type VesselPosition,
  type VesselReport,
} from './vessel.js';

const MAX_TRACKED_VESSEL_COUNT = 50_000;
export const MAX_UNLOCATED_VESSEL_COUNT = 50_000;
const MAX_QUEUED_FIX_COUNT = 20_000;

const MOVING_HISTORY_INTERVAL_MS = 30 * SECOND_MS;
const TURNING_HISTORY_INTERVAL_MS = 10 * SECOND_MS;
const STATIONARY_HISTORY_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_TURN_DEG = 10;

export interface HistoryFix extends VesselPosition {
  mmsi: number;
}

export interface VesselChanges {
  vessels: Vessel[];
  fixes: HistoryFix[];
}

interface TrackerEntry {
  tracked: TrackedVessel;
  lastHistoryFix?: VesselFix;
}

/** Merges the reports of all sources into vessels, and thins their fixes for the history. */
export class VesselTracker {
  private readonly entries = new LRUCache<number, TrackerEntry>({ max: MAX_TRACKED_VESSEL_COUNT });
  /** Vessels with no fix inside coverage are kept apart, so that a worldwide feed evicts no local vessel. */
  private readonly unlocatedDetails = new LRUCache<number, VesselDetails>({
    max: MAX_UNLOCATED_VESSEL_COUNT,
  });
  private readonly changedMmsis = new Set<number>();
  private historyFixes: HistoryFix[] = [];

  constructor(storedVessels: Vessel[] = []) {
    for (const { mmsi, timeMs, lat, lon, sog, cog, heading, ...details } of storedVessels) {
      const position = { timeMs, lat, lon, sog, cog, heading };
      this.entries.set(mmsi, { tracked: new TrackedVessel(mmsi, details, position) });
    }
  }

  applyReport(report: VesselReport): ReportOutcome {
    const { mmsi, details, position } = report;
    const entry = this.entries.get(mmsi);
    if (!entry) return this.applyFirstReport(report);

    const outcome = entry.tracked.applyReport(report);
    if (outcome === 'accepted' && position) this.recordFix(entry);
    else if (details) this.changedMmsis.add(mmsi);
    return outcome;
  }

  /** Returns what changed since the previous call. A vessel with no position yet is left out. */
  takeChanges(): VesselChanges {
    const vessels = [...this.changedMmsis].flatMap(
      (mmsi) => this.entries.peek(mmsi)?.tracked.getVessel() ?? [],
    );
    const fixes = this.historyFixes;
    this.changedMmsis.clear();
    this.historyFixes = [];
    return { vessels, fixes };
  }

  /** Queues `changes` again after a failed write. The oldest fixes are dropped first in a long outage. */
  restoreChanges({ vessels, fixes }: VesselChanges): void {
    for (const { mmsi } of vessels) this.changedMmsis.add(mmsi);
    this.historyFixes = [...fixes, ...this.historyFixes].slice(-MAX_QUEUED_FIX_COUNT);
  }

  private applyFirstReport(report: VesselReport): ReportOutcome {
    const { mmsi, details, position, utcSecond } = report;
    const knownDetails = this.unlocatedDetails.get(mmsi) ?? UNKNOWN_DETAILS;
    if (!position) {
      if (details) this.unlocatedDetails.set(mmsi, mergeDetails(knownDetails, details));
      return 'accepted';
    }
    if (!findCoverageRegion(position)) return 'uncovered';

    const entry = { tracked: new TrackedVessel(mmsi, knownDetails, position, utcSecond) };
    entry.tracked.applyReport(report);
    this.entries.set(mmsi, entry);
    this.unlocatedDetails.delete(mmsi);
    this.recordFix(entry);
    return 'accepted';
  }

  private recordFix(entry: TrackerEntry): void {
    const { mmsi, timeMs, lat, lon, sog, cog, heading } = entry.tracked.getVessel();
    const fix = { mmsi, timeMs, lat, lon, sog, cog, heading };
    this.changedMmsis.add(mmsi);
    if (entry.lastHistoryFix && !isHistoryFixDue(entry.lastHistoryFix, fix)) return;
    entry.lastHistoryFix = fix;
    this.historyFixes.push(fix);
  }
}

function isHistoryFixDue(last: VesselFix, fix: VesselFix): boolean {
  const elapsedMs = fix.timeMs - last.timeMs;
  if (!isMoving(last) && !isMoving(fix)) return elapsedMs >= STATIONARY_HISTORY_INTERVAL_MS;
  const isTurning =
    last.cog !== null && fix.cog !== null && getBearingDifferenceDeg(last.cog, fix.cog) >= MIN_TURN_DEG;
  return elapsedMs >= (isTurning ? TURNING_HISTORY_INTERVAL_MS : MOVING_HISTORY_INTERVAL_MS);
}
