import { clamp, minBy } from 'es-toolkit';
import { type Coordinate, createRuler, getDistanceM } from '../common/geometry.js';
import {
  type PredictedPoint,
  type RoutePrediction,
  toObservedPoint,
} from '../route-prediction/route-prediction.js';
import { getProjectionFraction, interpolatePoint, type TrackPoint } from '../wakes/track.js';
import { MIN_WAKE_SPEED_KN } from '../wakes/wake-model.js';
import { findPassageEnds } from './passages.js';

const TERMINAL_RADIUS_M = 1000;
/** A ferry that is farther from the path of its sailing is not following it. */
const MAX_PATH_OFFSET_M = 2000;
/** Uncertainty as a share of the time since the fix, for a ferry that keeps the pace of its timetable. */
const UNCERTAINTY_RATIO = 0.12;

/** Ends the route of a ferry at the first timetabled terminal, because the timetable predicts what follows. */
export function endRouteAtTerminal(
  route: RoutePrediction,
  terminals: readonly Coordinate[],
): RoutePrediction {
  const passageEndTimesMs = findPassageEnds(route.points);
  const endIndex = route.points.findIndex(
    (point) =>
      (point.speedKn < MIN_WAKE_SPEED_KN || passageEndTimesMs.includes(point.timeMs)) &&
      terminals.some((terminal) => getDistanceM(point, terminal) <= TERMINAL_RADIUS_M),
  );
  return endIndex < 0 ? route : { ...route, points: route.points.slice(0, endIndex + 1) };
}

/** Returns the route of a ferry to the end of its sailing: along past transits if they lead there, else along `path`. */
export function getSailingRoute(
  position: TrackPoint,
  route: RoutePrediction | null,
  path: readonly TrackPoint[],
): RoutePrediction | null {
  const [endMs = Infinity] = findPassageEnds(route?.points ?? []);
  const crossing = route && { ...route, points: route.points.filter(({ timeMs }) => timeMs <= endMs) };
  const [end, destination] = [crossing?.points.at(-1), path.at(-1)];
  const leadsToDestination = end && destination && getDistanceM(end, destination) <= TERMINAL_RADIUS_M;
  return crossing?.source === 'route' && leadsToDestination
    ? crossing
    : (predictAlongPath(position, path) ?? crossing);
}

/** Shifts the rest of `path` by the ferry's lateness, and by an offset that shrinks to nothing at the destination. */
function predictAlongPath(position: TrackPoint, path: readonly TrackPoint[]): RoutePrediction | null {
  const ruler = createRuler(position.lat);
  const abeamPoints = path.slice(1).map((to, index) => {
    const from = path[index] ?? to;
    return interpolatePoint(from, to, clamp(getProjectionFraction(ruler, from, to, position) || 0, 0, 1));
  });
  const start = minBy(abeamPoints, (point) => getDistanceM(point, position));
  const end = path.at(-1);
  if (!start || !end || getDistanceM(start, position) > MAX_PATH_OFFSET_M) return null;

  const points = path
    .filter(({ timeMs }) => timeMs > start.timeMs)
    .map(({ timeMs, lat, lon, speedKn }): PredictedPoint => {
      const elapsedMs = timeMs - start.timeMs;
      const offsetFraction = 1 - elapsedMs / (end.timeMs - start.timeMs);
      return {
        timeMs: position.timeMs + elapsedMs,
        lat: lat + (position.lat - start.lat) * offsetFraction,
        lon: lon + (position.lon - start.lon) * offsetFraction,
        speedKn,
        uncertaintyMs: UNCERTAINTY_RATIO * elapsedMs,
        speedSpreadFraction: 0,
        probability: 1,
      };
    });
  return { source: 'route', points: [toObservedPoint(position), ...points] };
}
