import { type Coordinate, createRuler, toLonLat } from '../common/geometry.js';
import { getCrossingGeometry } from '../ferries/crossing-geometry.js';
import type { Crossing } from '../ferries/timetable.js';
import { hasBoxOverlap } from '../geography/boxes.js';
import { isWakeBlocked } from '../geography/land.js';
import { MAX_PASS_DISTANCE_M } from '../wakes/wake-model.js';

export interface NearbyCrossing {
  crossing: Crossing;
  /** The point of the crossing that is closest to the spot. */
  abeamPoint: Coordinate;
  courseDeg: number;
  corridorHalfWidthM: number;
  /** Whether a wake from `abeamPoint` reaches the spot. Live ferries in the corridor can come closer. */
  isInWakeRange: boolean;
}

/** Returns the crossings whose corridor comes within wake range of `spot`. */
export function findNearbyCrossings(crossings: readonly Crossing[], spot: Coordinate): NearbyCrossing[] {
  const reachBox = createRuler(spot.lat).bufferPoint(toLonLat(spot), MAX_PASS_DISTANCE_M);
  return crossings.flatMap((crossing) => {
    const { line, corridorBox, corridorHalfWidthM } = getCrossingGeometry(crossing);
    if (!hasBoxOverlap(corridorBox, reachBox)) return [];
    const { distanceM, offsetM } = line.projectPoint(spot);
    if (offsetM > MAX_PASS_DISTANCE_M + corridorHalfWidthM) return [];
    const abeamPoint = line.getPoint(distanceM);
    const isInWakeRange = offsetM <= MAX_PASS_DISTANCE_M && !isWakeBlocked(abeamPoint, spot);
    return {
      crossing,
      abeamPoint,
      courseDeg: line.getCourseDeg(distanceM),
      corridorHalfWidthM,
      isInWakeRange,
    };
  });
}
