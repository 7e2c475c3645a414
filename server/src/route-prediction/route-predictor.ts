import { createRuler, getBearingDeg, getDistanceM } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { MIN_UNDER_WAY_SPEED_KN, type Vessel } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { getPointAtTime, type TrackPoint } from '../wakes/track.js';
import { findConsensus } from './consensus.js';
import { continueAlongTransit } from './continuation.js';
import { type LandfallFinder, predictByDeadReckoning } from './dead-reckoning.js';
import { limitProbabilityAfterStop } from './departures.js';
import type { RouteLibrary } from './route-library.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import {
  type MovingFix,
  type PredictedPoint,
  type RoutePrediction,
  toMovingFix,
  toObservedPoint,
} from './route-prediction.js';
import { hasSteadyCourse } from './steady-course.js';
import { findMatches, type RouteSubject } from './transit-matches.js';
import { getVesselUncertainty, type VesselUncertainty } from './uncertainty.js';

const { reuse, matching } = ROUTE_PARAMETERS;
/** Within this distance of its route, a ferry that is docking or docked is still on it. */
const TERMINAL_RADIUS_M = 700;
/** A ferry needs at least this long to leave that radius. */
const MIN_DEPARTURE_MS = 2 * MINUTE_MS;
const MIN_STOP_STEP_MS = 5 * MINUTE_MS;
/** A ferry that has been stopped for longer is assumed to be out of service. */
const MAX_TURNAROUND_MS = 45 * MINUTE_MS;
/** A ferry that is slower, and matches no transit, is maneuvering at a terminal. */
const MAX_MANEUVERING_SPEED_KN = 8;

export class RoutePredictor {
  constructor(
    private readonly library: RouteLibrary,
    private readonly findLandfall: LandfallFinder,
  ) {}

  /** `track` is the vessel's last hour, and `previous` the result for its previous fix. Returns null for a vessel at rest. */
  predictRoute(
    vessel: Vessel,
    track: readonly TrackPoint[],
    previous: RoutePrediction | null,
  ): RoutePrediction | null {
    const fix = toMovingFix(vessel);
    if (fix && previous && canReuseRoute(previous, fix)) return previous;
    const route =
      (fix && this.predictFromLibrary(vessel, fix, track)) ??
      (previous && isTurningAround(vessel, track) ? resumeAfterTurnaround(previous, track) : null) ??
      (fix && predictByDeadReckoning(fix, getVesselUncertainty(vessel, track), this.findLandfall));
    return route && limitProbabilityAfterStop(route, vessel);
  }

  private predictFromLibrary(
    vessel: Vessel,
    fix: MovingFix,
    track: readonly TrackPoint[],
  ): RoutePrediction | null {
    const past = findPastPosition(track, fix);
    if (!past) return null;
    const { mmsi, type, lengthM } = vessel;
    const ruler = createRuler(fix.lat);
    const subject = { mmsi, type, lengthM, fix, past, hasSteadyCourse: hasSteadyCourse(track, fix) };
    const continuations = findMatches(subject, this.library).map((match) =>
      continueAlongTransit(fix, match, ruler),
    );
    const uncertainty = getVesselUncertainty(vessel, track);
    const consensus = findConsensus({ fix, uncertainty }, continuations, ruler);
    const points = isShuttle(vessel) ? markStops(consensus.points) : consensus.points;
    const [secondLast, last] = points.slice(-2);
    if (!secondLast || !last) return null;
    return {
      source: 'route',
      points: consensus.isOpenEnded
        ? [...points, ...this.extendRoute(secondLast, last, uncertainty)]
        : points,
    };
  }

  private extendRoute(
    secondLast: PredictedPoint,
    last: PredictedPoint,
    uncertainty: VesselUncertainty,
  ): PredictedPoint[] {
    if (last.speedKn < MIN_UNDER_WAY_SPEED_KN) return [];
    return predictByDeadReckoning(
      { ...last, courseDeg: getBearingDeg(secondLast, last) },
      uncertainty,
      this.findLandfall,
    )
      .points.slice(1)
      .map((point) => ({
        ...point,
        uncertaintyMs: point.uncertaintyMs + last.uncertaintyMs,
        probability: point.probability * last.probability,
      }));
  }
}

/** Sets the speed to 0 after a step of `MIN_STOP_STEP_MS` or more, because a stop lies between its points. */
function markStops(points: PredictedPoint[]): PredictedPoint[] {
  return points.map((point, index) => {
    const stepMs = point.timeMs - (points[index - 1] ?? point).timeMs;
    return stepMs >= MIN_STOP_STEP_MS ? { ...point, speedKn: 0 } : point;
  });
}

function canReuseRoute({ points }: RoutePrediction, fix: MovingFix): boolean {
  const [start] = points;
  const expected = getPointAtTime(points, fix.timeMs);
  return (
    start !== undefined &&
    expected !== null &&
    fix.timeMs - start.timeMs < reuse.maxAgeMs &&
    getDistanceM(expected, fix) < reuse.maxDistanceM &&
    Math.abs(expected.speedKn - fix.speedKn) < reuse.maxSpeedDifferenceKn
  );
}

/** Returns null when `track` is shorter than `minPastMs`. */
function findPastPosition(track: readonly TrackPoint[], fix: MovingFix): RouteSubject['past'] | null {
  let point: TrackPoint = fix;
  let distanceM = 0;
  for (const earlier of track.toReversed()) {
    distanceM += getDistanceM(point, earlier);
    point = earlier;
    if (fix.timeMs - point.timeMs >= matching.pastMs) break;
  }
  return fix.timeMs - point.timeMs >= matching.minPastMs ? { point, distanceM } : null;
}

function isTurningAround(vessel: Vessel, track: readonly TrackPoint[]): boolean {
  const lastFastPoint = track.findLast(({ speedKn }) => speedKn >= MAX_MANEUVERING_SPEED_KN);
  return (
    isShuttle(vessel) &&
    vessel.sog !== null &&
    vessel.sog < MAX_MANEUVERING_SPEED_KN &&
    lastFastPoint !== undefined &&
    vessel.timeMs - lastFastPoint.timeMs <= MAX_TURNAROUND_MS
  );
}

/** Returns the next crossing of the previous route, delayed until the ferry can have left the terminal. */
function resumeAfterTurnaround(
  { source, points }: RoutePrediction,
  track: readonly TrackPoint[],
): RoutePrediction | null {
  const position = track.at(-1);
  if (source !== 'route' || !position) return null;
  const isAtTerminal = (point: PredictedPoint): boolean => getDistanceM(point, position) <= TERMINAL_RADIUS_M;
  const arrivalIndex = points.findIndex(isAtTerminal);
  const departureIndex = points.findIndex((point, index) => index > arrivalIndex && !isAtTerminal(point));
  const departure = points[departureIndex];
  if (arrivalIndex < 0 || !departure) return null;

  const delayMs = Math.max(0, position.timeMs + MIN_DEPARTURE_MS - departure.timeMs);
  const crossing = points
    .slice(departureIndex)
    .map((point) => ({ ...point, timeMs: point.timeMs + delayMs }));
  return { source, points: [toObservedPoint(position), ...crossing] };
}
