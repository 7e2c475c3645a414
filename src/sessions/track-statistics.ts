// The server's rules, for the summary of a session that has not uploaded. The app bundles nothing from server/,
// so tests/sessions/track-statistics.test.ts keeps the two equal.
import { maxBy, median, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { getDistanceM } from '@/geometry/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import type { TrackPoint } from './recording/track-storage';
import type { TrackStatistics } from './session';

const MAX_BOAT_SPEED_KN = 70;
const SPEED_WINDOW_SIZE = 5;
const MIN_STEP_LENGTH_M = 10;
export const MAX_TRACK_GAP_MS = 5 * MINUTE_MS;

function splitTrack(
  track: TrackPoint[],
  isBreak: (from: TrackPoint, to: TrackPoint) => boolean,
): TrackPoint[][] {
  const startIndexes = [...track.keys()].filter((index) => {
    const [from, to] = [track[index - 1], track[index]];
    return !from || !to || isBreak(from, to);
  });
  return startIndexes.map((startIndex, index) => track.slice(startIndex, startIndexes[index + 1]));
}

export function splitAtGaps(track: TrackPoint[]): TrackPoint[][] {
  return splitTrack(track, (from, to) => to.timeMs - from.timeMs > MAX_TRACK_GAP_MS);
}

function getSpeedKn(distanceM: number, durationMs: number): number {
  return durationMs === 0 ? 0 : distanceM / (Math.abs(durationMs) / SECOND_MS) / METERS_PER_SECOND_PER_KNOT;
}

function getStepSpeedKn(from: TrackPoint, to: TrackPoint): number {
  return getSpeedKn(getDistanceM(from, to), to.timeMs - from.timeMs);
}

function isJump(from: TrackPoint | undefined, to: TrackPoint | undefined): boolean {
  return from !== undefined && to !== undefined && getStepSpeedKn(from, to) > MAX_BOAT_SPEED_KN;
}

function isSpike(point: TrackPoint, index: number, track: TrackPoint[]): boolean {
  const [previous, next] = [track[index - 1], track[index + 1]];
  return !!previous && !!next && (isJump(previous, point) || isJump(point, next)) && !isJump(previous, next);
}

function keepReachablePoints(track: TrackPoint[]): TrackPoint[] {
  const reachable: TrackPoint[] = [];
  for (const point of track) if (!isJump(reachable.at(-1), point)) reachable.push(point);
  return reachable;
}

/** Orders the points and drops those that a boat could not have reached from its longest run of consistent ones. */
export function removeBadFixes(points: TrackPoint[]): TrackPoint[] {
  const sorted = sortBy(
    uniqBy(points, ({ timeMs }) => timeMs),
    ['timeMs'],
  );
  const track = sorted.filter((point, index) => !isSpike(point, index, sorted));
  const [anchor] = maxBy(splitTrack(track, isJump), (run) => run.length) ?? [];
  const anchorIndex = anchor ? track.indexOf(anchor) : 0;
  const earlier = keepReachablePoints(track.slice(0, anchorIndex + 1).reverse()).reverse();
  return earlier.slice(0, -1).concat(keepReachablePoints(track.slice(anchorIndex)));
}

function measureDistanceM(segment: TrackPoint[]): number {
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

function getPointSpeedKn(point: TrackPoint, index: number, track: TrackPoint[]): number {
  if (point.speedKn !== null && point.speedKn <= MAX_BOAT_SPEED_KN) return point.speedKn;
  const neighbor =
    track[index - SPEED_WINDOW_SIZE] ??
    track[index + SPEED_WINDOW_SIZE] ??
    track[index - 1] ??
    track[index + 1];
  return getStepSpeedKn(neighbor ?? point, point);
}

/** `track` must be free of bad fixes. */
export function measureTrack(track: TrackPoint[]): TrackStatistics {
  const segments = splitAtGaps(track);
  const durationMs = sumBy(segments, (points) => (points.at(-1)?.timeMs ?? 0) - (points[0]?.timeMs ?? 0));
  const distanceM = sumBy(segments, measureDistanceM);
  const speedsKn = track.map(getPointSpeedKn);
  const windowStarts = [...speedsKn.keys()].slice(0, Math.max(1, speedsKn.length - SPEED_WINDOW_SIZE + 1));
  const medianSpeedsKn = windowStarts.map((start) =>
    median(speedsKn.slice(start, start + SPEED_WINDOW_SIZE)),
  );
  const topKn = maxBy(medianSpeedsKn, (speedKn) => speedKn) ?? 0;
  return {
    durationS: durationMs / SECOND_MS,
    distanceM,
    avgKn: Math.min(topKn, getSpeedKn(distanceM, durationMs)),
    topKn,
  };
}
