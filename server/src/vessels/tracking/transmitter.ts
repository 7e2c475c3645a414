import { getBearingDeg, getBearingDifferenceDeg, getDistanceM } from '../../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../../common/units.js';
import { isUnderWay, type VesselDetails, type VesselPosition } from '../vessel.js';
import { correctSpeed, type PathFix, SPEED_WINDOW_FIX_COUNT, SPEED_WINDOW_MS } from './track-speed.js';

/** About 2 m, which covers the rounding of each format. */
const SAME_POSITION_TOLERANCE_DEG = 0.00002;
/** The same position after a longer time comes from a vessel that has not moved, not from a slow relay. */
const MAX_RELAY_DELAY_MS = MINUTE_MS;
const MAX_DUPLICATE_AGE_MS = 10 * MINUTE_MS;
/** Bounds how long a vessel that reports a wrong course has its fixes rejected. */
const MAX_BACKWARD_CHECK_MS = 90 * SECOND_MS;
const MIN_BACKWARD_DISTANCE_M = 15;
const MIN_BACKWARD_ANGLE_DEG = 120;
const MAX_RECENT_FIX_COUNT = 100;

export type FixOutcome = 'accepted' | 'duplicate' | 'outdated';

interface ReceivedFix extends PathFix {
  utcSecond: number | undefined;
}

/** The track of one physical transmitter. An MMSI normally has one, but a misconfigured vessel can use another's. */
export class Transmitter {
  readonly firstTimeMs: number;
  /** The latest fix, with a speed that agrees with the track. */
  position: VesselPosition;
  fixCount = 1;
  navigationalStatus: number | null = null;
  /** The details that are known to be this transmitter's rather than another's with the same MMSI. */
  ownDetails: VesselDetails | null = null;
  /** As reported, oldest first. */
  private readonly recentFixes: ReceivedFix[];

  constructor(position: VesselPosition, utcSecond?: number) {
    this.firstTimeMs = position.timeMs;
    this.position = position;
    this.recentFixes = [{ position, pathM: 0, utcSecond }];
  }

  addFix(position: VesselPosition, utcSecond?: number): FixOutcome {
    if (this.isDuplicate(position, utcSecond)) return 'duplicate';
    if (position.timeMs < this.position.timeMs || isBehind(this.position, position)) return 'outdated';

    const { recentFixes } = this;
    const pathM = (recentFixes.at(-1)?.pathM ?? 0) + getDistanceM(this.position, position);
    recentFixes.push({ position, pathM, utcSecond });
    while (this.hasSurplusFix(position.timeMs)) recentFixes.shift();
    if (position.timeMs - this.position.timeMs >= SECOND_MS) this.fixCount += 1;
    this.position = correctSpeed(position, recentFixes, this.position);
    return 'accepted';
  }

  /** A relay can add its own time to a report, so a vessel under way is compared by position. */
  private isDuplicate(position: VesselPosition, utcSecond: number | undefined): boolean {
    const match = this.recentFixes.findLast((fix) => isSameMotion(fix.position, position));
    if (!match) return false;
    const elapsedMs = position.timeMs - match.position.timeMs;
    if (elapsedMs === 0) return true;
    if (!isUnderWay(position) || elapsedMs > MAX_DUPLICATE_AGE_MS) return false;
    if (match !== this.recentFixes.at(-1)) return true;
    if (utcSecond === undefined || match.utcSecond === undefined) return elapsedMs <= MAX_RELAY_DELAY_MS;
    return utcSecond === match.utcSecond && elapsedMs < SPEED_WINDOW_MS;
  }

  private hasSurplusFix(nowMs: number): boolean {
    const { length, 0: oldest } = this.recentFixes;
    if (!oldest || length <= SPEED_WINDOW_FIX_COUNT) return false;
    return length > MAX_RECENT_FIX_COUNT || nowMs - oldest.position.timeMs > SPEED_WINDOW_MS;
  }
}

function isSameMotion(first: VesselPosition, second: VesselPosition): boolean {
  return (
    Math.abs(first.lat - second.lat) < SAME_POSITION_TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) < SAME_POSITION_TOLERANCE_DEG &&
    Math.abs((first.sog ?? -1) - (second.sog ?? -1)) < 0.1 &&
    getBearingDifferenceDeg(first.cog ?? 0, second.cog ?? 0) < 1
  );
}

/** Detects an older fix with a wrong time, which only a slow receiver heard: it lies astern by both courses. */
function isBehind(latest: VesselPosition, position: VesselPosition): boolean {
  if (position.timeMs - latest.timeMs > MAX_BACKWARD_CHECK_MS) return false;
  if (!isUnderWay(latest) || !isUnderWay(position) || latest.cog === null || position.cog === null)
    return false;
  const bearingDeg = getBearingDeg(latest, position);
  return (
    getBearingDifferenceDeg(bearingDeg, latest.cog) >= MIN_BACKWARD_ANGLE_DEG &&
    getBearingDifferenceDeg(bearingDeg, position.cog) >= MIN_BACKWARD_ANGLE_DEG &&
    getDistanceM(latest, position) >= MIN_BACKWARD_DISTANCE_M
  );
}
