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
const MAX_TRACK_GAP_MS = 5 * MINUTE_MS;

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

/** `track` must be free of bad fixes. */
export function measureTrack(track: TrackPoint[]): TrackStatistics {
  const steps = splitAtGaps(track).flatMap((line) =>
    line.map((to, index) => ({ from: line[index - 1] ?? to, to })),
  );
  const durationMs = sumBy(steps, ({ from, to }) => to.timeMs - from.timeMs);
  const distanceM = sumBy(steps, ({ from, to }) => getDistanceM(from, to));
  const speedsKn = track.map((point, index) =>
    point.speedKn !== null && point.speedKn <= MAX_BOAT_SPEED_KN
      ? point.speedKn
      : getStepSpeedKn(track[index - 1] ?? track[1] ?? point, point),
  );
  const windowStarts = [...speedsKn.keys()].slice(0, Math.max(1, speedsKn.length - SPEED_WINDOW_SIZE + 1));
  const medianSpeedsKn = windowStarts.map((start) =>
    median(speedsKn.slice(start, start + SPEED_WINDOW_SIZE)),
  );
  return {
    durationS: durationMs / SECOND_MS,
    distanceM,
    avgKn: getSpeedKn(distanceM, durationMs),
    topKn: maxBy(medianSpeedsKn, (speedKn) => speedKn) ?? 0,
  };
}
