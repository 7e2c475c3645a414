import { isShuttle, type VesselKind } from '../vessels/vessel-classes.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import type { RoutePrediction } from './route-prediction.js';

const { probability: parameters } = ROUTE_PARAMETERS;

/** Limits the probability of the points that the vessel reaches only after it departs from a stop. */
export function limitProbabilityAfterStop(route: RoutePrediction, vessel: VesselKind): RoutePrediction {
  const startMs = route.points[0]?.timeMs ?? 0;
  // Transits do not show every call at a terminal, so a ferry is also assumed to stop after a long crossing.
  const latestStopMs = isShuttle(vessel) ? startMs + parameters.maxCrossingMs : Infinity;
  const stopMs =
    route.points.find(({ speedKn }) => speedKn < parameters.maxStoppedSpeedKn)?.timeMs ?? Infinity;
  const points = route.points.map((point) =>
    point.timeMs > Math.min(stopMs, latestStopMs)
      ? { ...point, probability: Math.min(point.probability, parameters.afterStop) }
      : point,
  );
  return { ...route, points };
}
