import { range, sortBy, uniq } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../common/units.js';
import type { TimeInterval } from '../reception/reception.js';
import type { PackedTrack } from '../route-prediction/packed-track.js';
import type { RecordedTransit } from '../route-prediction/transit.js';
import type { TrackPoint } from '../wakes/track.js';
import { getCell } from './history-grid.js';

const MAX_POINT_INTERVAL_MS = 5 * MINUTE_MS;
/** About an hour. A spot then reads little more than the parts of each transit that came near it. */
const SECTION_POINT_COUNT = 14;
/** A file with no ship under way for longer than this has a hole, rather than a quiet night. */
const MAX_QUIET_DURATION_MS = 12 * HOUR_MS;

export function unpackPoints(track: PackedTrack): TrackPoint[] {
  return range(track.length).map((index) => track.getPoint(index));
}

/** Splits a track into sections that share one segment, so that a pass at a boundary lies inside one of them. */
export function splitIntoSections(points: readonly TrackPoint[]): TrackPoint[][] {
  return range(0, Math.max(1, points.length - 2), SECTION_POINT_COUNT - 2).map((index) =>
    points.slice(index, index + SECTION_POINT_COUNT),
  );
}

/** Omits each point whose omission leaves an interval of at most 5 min. */
export function thinPoints(points: readonly TrackPoint[]): TrackPoint[] {
  let keptTimeMs = -Infinity;
  return points.filter((point, index) => {
    const isKept = (points[index + 1]?.timeMs ?? Infinity) - keptTimeMs > MAX_POINT_INTERVAL_MS;
    if (isKept) keptTimeMs = point.timeMs;
    return isKept;
  });
}

export function getTrackCells(points: readonly TrackPoint[]): number[] {
  return uniq(points.map(getCell));
}

/** Returns the intervals that the transits of one file cover. */
export function findRecordedIntervals(transits: readonly RecordedTransit[]): TimeInterval[] {
  const intervals = transits.map(({ track }) => ({
    startMs: track.startMs,
    endMs: track.getPoint(track.length - 1).timeMs,
  }));
  return mergeIntervals(intervals, MAX_QUIET_DURATION_MS);
}

/** Joins the intervals that overlap or are at most `maxGapMs` apart, and returns them in time order. */
export function mergeIntervals(intervals: readonly TimeInterval[], maxGapMs: number): TimeInterval[] {
  const mergedIntervals: TimeInterval[] = [];
  for (const { startMs, endMs } of sortBy(intervals, ['startMs'])) {
    const last = mergedIntervals.at(-1);
    if (last && startMs - last.endMs <= maxGapMs) last.endMs = Math.max(last.endMs, endMs);
    else mergedIntervals.push({ startMs, endMs });
  }
  return mergedIntervals;
}
