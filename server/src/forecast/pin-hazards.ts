import type { Coordinate } from '../common/geometry.js';
import { getCrossingGeometry } from '../ferries/crossing-geometry.js';
import type { Crossing } from '../ferries/timetable.js';
import { isInBox } from '../geography/boxes.js';
import { isInLane } from '../geography/lane-segments.js';
import { STAND_OFF_DISTANCE_M } from '../on-water/zones.js';
import type { PinHazard } from './forecast.schemas.js';

/** That of a large ferry. */
const FERRY_BEAM_M = 28;

/** Whether a hull whose centerline passes `distanceM` from a pin has the pin inside its stand-off zone. */
export function isInsideStandOff(distanceM: number, beamM: number): boolean {
  return distanceM - beamM / 2 < STAND_OFF_DISTANCE_M;
}

export function findPinHazard(pin: Coordinate, crossings: readonly Crossing[]): PinHazard | undefined {
  if (isInLane(pin)) return 'lane';
  const isOnFerryRoute = crossings
    .map(getCrossingGeometry)
    .some(
      ({ line, corridorBox }) =>
        isInBox(pin, corridorBox) && isInsideStandOff(line.projectPoint(pin).offsetM, FERRY_BEAM_M),
    );
  return isOnFerryRoute ? 'ferryRoute' : undefined;
}
