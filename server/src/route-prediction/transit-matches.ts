import type CheapRuler from 'cheap-ruler';
import { clamp, partition } from 'es-toolkit';
import { createRuler, getBearingDifferenceDeg, toLonLat } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { MIN_UNDER_WAY_SPEED_KN } from '../vessels/vessel.js';
import type { VesselKind } from '../vessels/vessel-classes.js';
import {
  getProjectionFraction,
  interpolatePoint,
  measureDistanceM,
  type TrackPoint,
} from '../wakes/track.js';
import type { PackedTrack } from './packed-track.js';
import type { RouteLibrary, TransitVisit } from './route-library.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import type { MovingFix } from './route-prediction.js';
import { isFollowingRoute } from './steady-course.js';
import { isTimed, type Transit } from './transit.js';

const { matching } = ROUTE_PARAMETERS;
/** A vessel's own transit this close to now is the one that it is still making. */
const OWN_TRANSIT_MIN_AGE_MS = 10 * MINUTE_MS;
/** Limits the length and acceleration costs, so that neither alone excludes a transit. */
const MAX_DIFFERENCE_COST = 9;

/** The vessel whose route is predicted. */
export interface RouteSubject extends VesselKind {
  mmsi: number;
  fix: MovingFix;
  /** Its position a few minutes before `fix`, and the distance traveled since. */
  past: { point: TrackPoint; distanceM: number };
  hasSteadyCourse: boolean;
}

export interface TransitMatch extends TransitVisit {
  /** The point of the transit that lies abeam of the subject. */
  point: TrackPoint;
  /** Logarithm of the subject's speed divided by the transit's at `point`. 0 for an untimed route. */
  logSpeedRatio: number;
  weight: number;
}

/** Returns the timed transits and the untimed routes that the subject follows most closely. */
export function findMatches(subject: RouteSubject, library: RouteLibrary): TransitMatch[] {
  const ruler = createRuler(subject.fix.lat);
  // A transit is listed in several cells, and a ferry's transit once for each of its crossings.
  const seenIndexesByTransit = new Map<Transit, number[]>();
  const matches: TransitMatch[] = [];
  for (const visit of library.findVisits(subject.fix, subject.fix.courseDeg, subject)) {
    const { transit } = visit;
    const seenIndexes = seenIndexesByTransit.get(transit) ?? [];
    if (seenIndexes.some((index) => Math.abs(index - visit.segmentIndex) <= 1)) continue;
    const segmentIndex = findAbeamSegment(visit, subject.fix, ruler);
    if (seenIndexes.includes(segmentIndex)) continue;
    seenIndexesByTransit.set(transit, [...seenIndexes, segmentIndex]);

    const match = createMatch(subject, { transit, segmentIndex }, ruler);
    if (match) matches.push(match);
  }
  const [timed, untimed] = partition(
    matches.sort((a, b) => b.weight - a.weight),
    ({ transit }) => isTimed(transit),
  );
  return [...timed.slice(0, matching.timedCount), ...untimed.slice(0, matching.untimedCount)];
}

function findAbeamSegment(
  { transit: { track }, segmentIndex }: TransitVisit,
  fix: MovingFix,
  ruler: CheapRuler,
): number {
  const getFraction = (index: number): number =>
    getProjectionFraction(ruler, track.getPoint(index), track.getPoint(index + 1), fix);
  let index = segmentIndex;
  while (index > 0 && getFraction(index) < 0) index--;
  while (index < track.length - 2 && getFraction(index) > 1) index++;
  return index;
}

/** Returns null when the subject is not following the transit. */
function createMatch(
  subject: RouteSubject,
  { transit, segmentIndex }: TransitVisit,
  ruler: CheapRuler,
): TransitMatch | null {
  const { fix, past } = subject;
  const from = transit.track.getPoint(segmentIndex);
  const to = transit.track.getPoint(segmentIndex + 1);
  const fraction = getProjectionFraction(ruler, from, to, fix);
  if (Number.isNaN(fraction)) return null;
  const point = interpolatePoint(from, to, clamp(fraction, 0, 1));
  if (transit.mmsi === subject.mmsi && Math.abs(fix.timeMs - point.timeMs) < OWN_TRANSIT_MIN_AGE_MS)
    return null;

  const offsetM = measureDistanceM(ruler, point, fix);
  const transitCourseDeg = ruler.bearing(toLonLat(from), toLonLat(to));
  const courseDifferenceDeg = getBearingDifferenceDeg(transitCourseDeg, fix.courseDeg);
  const logSpeedRatio = isTimed(transit) ? getLogSpeedRatio(fix, point) : 0;
  if (
    offsetM > matching.maxOffsetM ||
    courseDifferenceDeg > matching.maxCourseDifferenceDeg ||
    Math.abs(logSpeedRatio) > matching.maxLogSpeedRatio
  ) {
    return null;
  }
  if (subject.hasSteadyCourse && !isTimed(transit)) {
    const bearingToTransitDeg = ruler.bearing(toLonLat(fix), toLonLat(point));
    const isConverging = getBearingDifferenceDeg(bearingToTransitDeg, fix.courseDeg) < 90;
    if (!isFollowingRoute({ offsetM, courseDifferenceDeg, isConverging })) return null;
  }
  const pastPoint = findEarlierPoint(transit.track, segmentIndex, point, past.distanceM, ruler);
  const pastOffsetM = pastPoint ? measureDistanceM(ruler, pastPoint, past.point) : matching.pastOffsetScaleM;
  if (pastOffsetM > matching.maxPastOffsetM) return null;

  const cost =
    (offsetM / matching.offsetScaleM) ** 2 +
    (pastOffsetM / matching.pastOffsetScaleM) ** 2 +
    (courseDifferenceDeg / matching.courseScaleDeg) ** 2 +
    (logSpeedRatio / matching.logSpeedScale) ** 2 +
    (isTimed(transit)
      ? (matching.costPerFixIntervalMin * (to.timeMs - from.timeMs)) / MINUTE_MS +
        getAgeCost(fix.timeMs - point.timeMs) +
        (pastPoint ? getAccelerationCost(subject, point, pastPoint) : 0)
      : matching.untimedCost) +
    getVesselCost(subject, transit);
  return {
    transit,
    segmentIndex,
    point,
    logSpeedRatio,
    weight: (1 + cost / matching.costScale) ** -matching.weightExponent,
  };
}

/** Adds `MIN_UNDER_WAY_SPEED_KN` to both speeds, which bounds the ratio of two speeds near 0. */
function getLogSpeedRatio(point: TrackPoint, reference: TrackPoint): number {
  return Math.log((point.speedKn + MIN_UNDER_WAY_SPEED_KN) / (reference.speedKn + MIN_UNDER_WAY_SPEED_KN));
}

/** `ageMs` is negative when a backtest's history is later than its test. */
function getAgeCost(ageMs: number): number {
  return matching.maxAgeCost * (1 - Math.exp(-Math.abs(ageMs) / matching.ageDecayMs));
}

/** Compares the subject's recent change of speed with the transit's from `pastPoint` to `point`. */
function getAccelerationCost({ fix, past }: RouteSubject, point: TrackPoint, pastPoint: TrackPoint): number {
  const difference = getLogSpeedRatio(fix, past.point) - getLogSpeedRatio(point, pastPoint);
  return Math.min(MAX_DIFFERENCE_COST, (difference / matching.logAccelerationScale) ** 2);
}

function getVesselCost(subject: RouteSubject, transit: Transit): number {
  if (transit.mmsi === subject.mmsi) return 0;
  const lengthCost =
    subject.lengthM === null || transit.lengthM === null
      ? matching.unknownLengthCost
      : Math.min(
          MAX_DIFFERENCE_COST,
          (Math.log(subject.lengthM / transit.lengthM) / matching.logLengthScale) ** 2,
        );
  return matching.otherVesselCost + lengthCost + (transit.type === subject.type ? 0 : matching.otherTypeCost);
}

/** Returns the point of `track` that lies `distanceM` before `start`, or null if the track is too short. */
function findEarlierPoint(
  track: PackedTrack,
  segmentIndex: number,
  start: TrackPoint,
  distanceM: number,
  ruler: CheapRuler,
): TrackPoint | null {
  let point = start;
  let remainingM = distanceM;
  for (let index = segmentIndex; index >= 0; index--) {
    const earlier = track.getPoint(index);
    const lengthM = measureDistanceM(ruler, point, earlier);
    if (lengthM > remainingM) return interpolatePoint(point, earlier, remainingM / lengthM);
    remainingM -= lengthM;
    point = earlier;
  }
  return null;
}
