import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import { type Coordinate, getBearingDeg, getBearingDifferenceDeg, getDistanceM } from '../common/geometry.js';
import { HOUR_MS, MINUTE_MS } from '../common/units.js';
import type { TrackPoint } from '../wakes/track.js';

const UUID_NAMESPACE = parseUuid('5f0c1c0e-7d0b-4b6e-9a55-0d3f6f1b8a21');
/** Length of the first three groups of a UUID with their hyphens, which contain its first 64 bits. */
const UUID_HALF_LENGTH = 19;

// A stop counts only after a real departure, so that maneuvers at a berth start no further passages.
const DEPARTED_DISTANCE_M = 1000;
const DEPARTED_SPEED_KN = 6;
const STOPPED_SPEED_KN = 3;
const REVERSAL_ANGLE_DEG = 150;
const REVERSAL_DURATION_MS = 15 * MINUTE_MS;
/** The bearing of a shorter segment is mostly position noise. */
const MIN_COURSE_SEGMENT_M = 50;
/** A vessel that returns after this long without a moving fix is on a new passage. */
const MAX_ABSENCE_MS = HOUR_MS;

/**
 * A vessel's run from one stop or reversal to the next. Passages are numbered rather than named by their start
 * time, so that a ferry's predicted return crossing already has the id that it keeps once it departs.
 */
export interface Passage {
  number: number;
  startMs: number;
  /** The timetabled sailing that the passage serves. */
  sailingId: string | null;
}

export interface PassageLog {
  passages: Passage[];
  lastFixTimeMs: number;
}

/**
 * Returns the passages of `log` with those that the observed `track` adds, the current one serving `sailingId`.
 * The result depends on nothing else, so servers agree.
 */
export function extendPassages(
  log: PassageLog | undefined,
  track: readonly TrackPoint[],
  sailingId: string | null,
): Passage[] {
  const knownPassages = [...(log?.passages ?? [])];
  const firstNewFix = track.find(({ timeMs }) => timeMs > (log?.lastFixTimeMs ?? -Infinity));
  if (firstNewFix && (!log || firstNewFix.timeMs - log.lastFixTimeMs > MAX_ABSENCE_MS)) {
    // A passage lasts longer than a minute, so a number taken from the clock repeats no earlier one.
    const number = Math.floor(firstNewFix.timeMs / MINUTE_MS);
    knownPassages.push({ number, startMs: firstNewFix.timeMs, sailingId: null });
  }
  const passages = appendPassages(knownPassages, track);
  return passages.map((passage) => (passage === passages.at(-1) ? { ...passage, sailingId } : passage));
}

/** Returns `passages` followed by those that begin along `track` after the start of the last one. */
export function appendPassages(passages: Passage[], track: readonly TrackPoint[]): Passage[] {
  const current = passages.at(-1);
  if (!current) return passages;
  const laterPassages = findPassageEnds(track.filter(({ timeMs }) => timeMs > current.startMs)).map(
    (startMs, index) => ({ number: current.number + index + 1, startMs, sailingId: null }),
  );
  return [...passages, ...laterPassages];
}

/** Returns the times at which the vessel stopped or turned back. */
export function findPassageEnds(track: readonly TrackPoint[]): number[] {
  const endTimesMs: number[] = [];
  let [origin] = track;
  let hasDeparted = false;
  let recentCourses: { timeMs: number; courseDeg: number }[] = [];
  for (const [index, point] of track.entries()) {
    let hasEnded = hasDeparted && point.speedKn < STOPPED_SPEED_KN;
    if (point.speedKn >= DEPARTED_SPEED_KN) {
      hasDeparted ||= getDistanceM(origin ?? point, point) >= DEPARTED_DISTANCE_M;
      const previous = track[index - 1];
      if (previous && getDistanceM(previous, point) >= MIN_COURSE_SEGMENT_M) {
        const courseDeg = getBearingDeg(previous, point);
        recentCourses = recentCourses.filter(({ timeMs }) => point.timeMs - timeMs <= REVERSAL_DURATION_MS);
        hasEnded = recentCourses.some(
          (earlier) => getBearingDifferenceDeg(earlier.courseDeg, courseDeg) >= REVERSAL_ANGLE_DEG,
        );
        recentCourses.push({ timeMs: point.timeMs, courseDeg });
      }
    }
    if (hasEnded) {
      endTimesMs.push(point.timeMs);
      origin = point;
      hasDeparted = false;
      recentCourses = [];
    }
  }
  return endTimesMs;
}

export function identifyPassages(
  mmsi: number,
  passages: readonly Passage[],
): { id: string; startMs: number }[] {
  return passages.map(({ number, startMs, sailingId }) => ({
    id: sailingId === null ? createNamedUuid(`vessel ${mmsi} ${number}`) : createSailingPassageId(sailingId),
    startMs,
  }));
}

export function createSailingPassageId(sailingId: string): string {
  return createNamedUuid(`sailing ${sailingId}`);
}

/** A ship that rounds a headland can pass a spot twice. `rank` counts its passes from 0, the closest first. */
export function createRepeatPassageId(passageId: string, rank: number): string {
  return rank === 0 ? passageId : createNamedUuid(`repeat ${passageId} ${rank}`);
}

export function createPinId({ lat, lon }: Coordinate): string {
  return createNamedUuid(`pin ${lat.toFixed(6)} ${lon.toFixed(6)}`);
}

/** Joins half of each UUID. Hashing the pair would cost more than the rest of the prediction. */
export function createPredictionId(pinId: string, passageId: string): string {
  return pinId.slice(0, UUID_HALF_LENGTH) + passageId.slice(UUID_HALF_LENGTH);
}

/** Passes bytes, because the library's own conversion of text takes longer than the hash. */
function createNamedUuid(name: string): string {
  return createUuidV5(Buffer.from(name), UUID_NAMESPACE);
}
