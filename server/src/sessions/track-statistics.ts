// The app has these rules too, for its offline summary. tests/sessions/track-statistics.test.ts keeps them equal.
import { maxBy, median, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { type Coordinate, getDistanceM } from '../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import type { TrackPoint } from '../wakes/track.js';

/** Faster than a tow boat, so a step that needs this speed contains a bad fix. */
const MAX_BOAT_SPEED_KN = 70;
/** A speed is the median of this many fixes, which excludes both steps to and from one displaced fix. */
const SPEED_WINDOW_SIZE = 5;
/** Distance is summed over steps of at least this length, so that GPS noise around a still boat adds none. */
const MIN_STEP_LENGTH_M = 10;
/** Across a longer gap between fixes, the boat may not have been on the water. */
export const MAX_TRACK_GAP_MS = 5 * MINUTE_MS;

export interface BoatFix extends Coordinate {
  timeMs: number;
  speedKn: number | null;
}

export interface TrackStatistics {
  durationS: number;
  distanceM: number;
  avgKn: number;
  topKn: number;
}

/** Splits `track` between each two neighbors for which `isBreak` returns true. */
export function splitTrack<Point>(track: Point[], isBreak: (from: Point, to: Point) => boolean): Point[][] {
  const segments: Point[][] = [];
  for (const point of track) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (segment && previous && !isBreak(previous, point)) segment.push(point);
    else segments.push([point]);
  }
  return segments;
}

export function splitAtGaps(track: TrackPoint[]): TrackPoint[][] {
  return splitTrack(track, (from, to) => to.timeMs - from.timeMs > MAX_TRACK_GAP_MS);
}

export function shiftFixes<Fix extends BoatFix>(fixes: Fix[], offsetMs: number): Fix[] {
  return fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + offsetMs }));
}

function getStepSpeedKn(from: BoatFix, to: BoatFix): number {
  const durationS = Math.abs(to.timeMs - from.timeMs) / SECOND_MS;
  return getDistanceM(from, to) / durationS / METERS_PER_SECOND_PER_KNOT;
}

function isJump(from: BoatFix, to: BoatFix): boolean {
  return getStepSpeedKn(from, to) > MAX_BOAT_SPEED_KN;
}

/** Beside a long gap a bad fix is reachable from one side, so it is judged by both of its neighbors. */
function isSpike(fix: BoatFix, index: number, fixes: BoatFix[]): boolean {
  const [previous, next] = [fixes[index - 1], fixes[index + 1]];
  if (!previous || !next) return false;
  return (isJump(previous, fix) || isJump(fix, next)) && !isJump(previous, next);
}

function keepReachableFixes(fixes: BoatFix[]): BoatFix[] {
  const reachable: BoatFix[] = [];
  for (const fix of fixes) {
    const previous = reachable.at(-1);
    if (!previous || !isJump(previous, fix)) reachable.push(fix);
  }
  return reachable;
}

/** Orders the fixes and drops those that a boat could not have reached from its longest run of consistent ones. */
export function removeBadFixes(fixes: BoatFix[]): BoatFix[] {
  const sorted = sortBy(
    uniqBy(fixes, ({ timeMs }) => timeMs),
    ['timeMs'],
  ).filter((fix, index, all) => !isSpike(fix, index, all));
  const [anchor] = maxBy(splitTrack(sorted, isJump), (run) => run.length) ?? [];
  if (!anchor) return [];
  const anchorIndex = sorted.indexOf(anchor);
  const earlier = keepReachableFixes(sorted.slice(0, anchorIndex + 1).reverse()).reverse();
  return earlier.slice(0, -1).concat(keepReachableFixes(sorted.slice(anchorIndex)));
}

/** Gives each fix a median speed. Where the receiver reported none or an impossible one, it comes from the positions. */
export function smoothSpeeds(fixes: BoatFix[]): TrackPoint[] {
  const speedsKn = fixes.map((fix, index) => {
    if (fix.speedKn !== null && fix.speedKn <= MAX_BOAT_SPEED_KN) return fix.speedKn;
    // Between adjacent fixes, 1 m of noise reads as 2 kn.
    const neighbor =
      fixes[index - SPEED_WINDOW_SIZE] ??
      fixes[index + SPEED_WINDOW_SIZE] ??
      fixes[index - 1] ??
      fixes[index + 1];
    return neighbor ? getStepSpeedKn(neighbor, fix) : 0;
  });
  return fixes.map(({ timeMs, lat, lon }, index) => {
    const centeredStart = index - Math.floor(SPEED_WINDOW_SIZE / 2);
    const start = Math.max(0, Math.min(centeredStart, fixes.length - SPEED_WINDOW_SIZE));
    return { timeMs, lat, lon, speedKn: median(speedsKn.slice(start, start + SPEED_WINDOW_SIZE)) };
  });
}

function measureDistanceM(segment: Coordinate[]): number {
  let distanceM = 0;
  let stepStart = segment[0];
  for (const point of segment) {
    const stepLengthM = getDistanceM(stepStart ?? point, point);
    if (stepLengthM < MIN_STEP_LENGTH_M && point !== segment.at(-1)) continue;
    distanceM += stepLengthM;
    stepStart = point;
  }
  return distanceM;
}

/** Adds up the segments, and nothing between them. */
export function measureTrack(segments: TrackPoint[][]): TrackStatistics {
  const durationS =
    sumBy(segments, (points) => (points.at(-1)?.timeMs ?? 0) - (points[0]?.timeMs ?? 0)) / SECOND_MS;
  const distanceM = sumBy(segments, measureDistanceM);
  const topKn = maxBy(segments.flat(), ({ speedKn }) => speedKn)?.speedKn ?? 0;
  // Distance comes from positions and `topKn` from the receiver, which reports 0 kn for a slow drift.
  const avgKn = durationS > 0 ? Math.min(topKn, distanceM / durationS / METERS_PER_SECOND_PER_KNOT) : 0;
  return { durationS, distanceM, avgKn, topKn };
}
