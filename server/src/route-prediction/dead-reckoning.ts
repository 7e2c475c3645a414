import { type Coordinate, getDestination, getDistanceM } from '../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import type { MovingFix, PredictedPoint, RoutePrediction } from './route-prediction.js';
import type { VesselUncertainty } from './uncertainty.js';

const { deadReckoning: parameters } = ROUTE_PARAMETERS;
const STEP_MS = 3 * MINUTE_MS;

/** Returns where land stops a ship between two positions, or null. */
export type LandfallFinder = (from: Coordinate, to: Coordinate) => Coordinate | null;

/** Continues at the speed and course of `fix` until land stops the ship. */
export function predictByDeadReckoning(
  fix: MovingFix,
  { deadReckoningElapsedFraction }: VesselUncertainty,
  findLandfall: LandfallFinder,
): RoutePrediction {
  const stepM = (fix.speedKn * METERS_PER_SECOND_PER_KNOT * STEP_MS) / SECOND_MS;
  const createPoint = ({ lat, lon }: Coordinate, elapsedMs: number): PredictedPoint => ({
    timeMs: fix.timeMs + elapsedMs,
    lat,
    lon,
    speedKn: fix.speedKn,
    uncertaintyMs: deadReckoningElapsedFraction * elapsedMs,
    speedSpreadFraction: parameters.speedSpreadFraction,
    probability: Math.exp(-elapsedMs / parameters.probabilityDecayMs),
  });

  const points = [createPoint(fix, 0)];
  let position: Coordinate = fix;
  for (let elapsedMs = 0; elapsedMs < ROUTE_PARAMETERS.durationMs; elapsedMs += STEP_MS) {
    const next = getDestination(position, stepM, fix.courseDeg);
    const landfall = findLandfall(position, next);
    if (landfall) {
      points.push(createPoint(landfall, elapsedMs + (STEP_MS * getDistanceM(position, landfall)) / stepM));
      break;
    }
    points.push(createPoint(next, elapsedMs + STEP_MS));
    position = next;
  }
  return { source: 'dead-reckoning', points };
}
