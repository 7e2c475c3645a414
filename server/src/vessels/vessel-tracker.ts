import { isEqual, isNil, omitBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { getBearingDifferenceDeg, getDistanceM } from '../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import {
  isMoving,
  MAX_PLAUSIBLE_SPEED_KN,
  UNKNOWN_DETAILS,
  type Vessel,
  type VesselDetails,
  type VesselFix,
  type VesselPosition,
  type VesselReport,
} from './vessel.js';

const MAX_TRACKED_VESSEL_COUNT = 50_000;
const MAX_QUEUED_FIX_COUNT = 20_000;
/** Covers GPS error, and receivers that deliver the same fix some seconds apart. */
const JUMP_TOLERANCE_M = 500;
const RECOVERY_FIX_COUNT = 3;

const MOVING_HISTORY_INTERVAL_MS = 30 * SECOND_MS;
const TURNING_HISTORY_INTERVAL_MS = 10 * SECOND_MS;
const STATIONARY_HISTORY_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_TURN_DEG = 10;

export type ReportOutcome = 'accepted' | 'outdated' | 'jump';

export interface HistoryFix extends VesselPosition {
  mmsi: number;
}

export interface VesselChanges {
  vessels: Vessel[];
  fixes: HistoryFix[];
}

interface TrackedVessel {
  details: VesselDetails;
  position?: VesselPosition;
  lastHistoryFix?: VesselFix;
  /** Consecutive fixes that contradict `position` and agree with each other. */
  outlierFixes: VesselFix[];
}

export function isImpossibleJump(from: VesselFix, to: VesselFix): boolean {
  const elapsedS = Math.abs(to.timeMs - from.timeMs) / SECOND_MS;
  const reachM = MAX_PLAUSIBLE_SPEED_KN * METERS_PER_SECOND_PER_KNOT * elapsedS;
  return getDistanceM(from, to) > reachM + JUMP_TOLERANCE_M;
}

/** Merges reports into vessels, rejects impossible fixes, and thins the rest for the history. */
export class VesselTracker {
  private readonly trackedVessels = new LRUCache<number, TrackedVessel>({ max: MAX_TRACKED_VESSEL_COUNT });
  private readonly changedMmsis = new Set<number>();
  private historyFixes: HistoryFix[] = [];

  constructor(storedVessels: Vessel[] = []) {
    for (const { mmsi, timeMs, lat, lon, sog, cog, heading, ...details } of storedVessels) {
      const position = { timeMs, lat, lon, sog, cog, heading };
      this.trackedVessels.set(mmsi, { details, position, outlierFixes: [] });
    }
  }

  applyReport({ mmsi, details, position }: VesselReport): ReportOutcome {
    const tracked = this.getTrackedVessel(mmsi);
    if (details) {
      const mergedDetails = { ...tracked.details, ...omitBy(details, isNil) };
      if (!isEqual(mergedDetails, tracked.details)) this.changedMmsis.add(mmsi);
      tracked.details = mergedDetails;
    }
    return position ? this.applyPosition(mmsi, tracked, position) : 'accepted';
  }

  /** Returns what changed since the previous call. A vessel with no position yet is left out. */
  takeChanges(): VesselChanges {
    const vessels = [...this.changedMmsis].flatMap((mmsi) => {
      const tracked = this.trackedVessels.peek(mmsi);
      return tracked?.position ? { mmsi, ...tracked.details, ...tracked.position } : [];
    });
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

  private getTrackedVessel(mmsi: number): TrackedVessel {
    let tracked = this.trackedVessels.get(mmsi);
    if (!tracked) {
      tracked = { details: UNKNOWN_DETAILS, outlierFixes: [] };
      this.trackedVessels.set(mmsi, tracked);
    }
    return tracked;
  }

  private applyPosition(mmsi: number, tracked: TrackedVessel, position: VesselPosition): ReportOutcome {
    const previous = tracked.position;
    if (previous) {
      if (position.timeMs < previous.timeMs) return 'outdated';
      if (position.timeMs === previous.timeMs && isEqual(position, previous)) return 'outdated';
      if (isImpossibleJump(previous, position)) {
        tracked.outlierFixes = appendOutlierFix(tracked.outlierFixes, position);
        if (tracked.outlierFixes.length < RECOVERY_FIX_COUNT) return 'jump';
      }
    }
    tracked.position = position;
    tracked.outlierFixes = [];
    this.changedMmsis.add(mmsi);
    if (!tracked.lastHistoryFix || isHistoryFixDue(tracked.lastHistoryFix, position)) {
      tracked.lastHistoryFix = position;
      this.historyFixes.push({ mmsi, ...position });
    }
    return 'accepted';
  }
}

function appendOutlierFix(outlierFixes: VesselFix[], fix: VesselFix): VesselFix[] {
  const last = outlierFixes.at(-1);
  if (!last || isImpossibleJump(last, fix)) return [fix];
  // A repeated poll or a second receiver delivers the same bad fix again, which confirms nothing.
  return fix.timeMs - last.timeMs < SECOND_MS ? outlierFixes : [...outlierFixes, fix];
}

function isHistoryFixDue(last: VesselFix, fix: VesselFix): boolean {
  const elapsedMs = fix.timeMs - last.timeMs;
  if (!isMoving(last) && !isMoving(fix)) return elapsedMs >= STATIONARY_HISTORY_INTERVAL_MS;
  const isTurning =
    last.cog !== null && fix.cog !== null && getBearingDifferenceDeg(last.cog, fix.cog) >= MIN_TURN_DEG;
  return elapsedMs >= (isTurning ? TURNING_HISTORY_INTERVAL_MS : MOVING_HISTORY_INTERVAL_MS);
}
