import { pointInPolygon, pointToPolygon } from 'geometric';
import {
  advancePosition,
  getDotProduct,
  getVectorLength,
  subtractVectors,
  type Vector,
  ZERO_VECTOR,
} from './vectors';

/** Coming this near counts as an entry. It ends the search, and covers the rounding of the server's shapes. */
const CONTACT_TOLERANCE_M = 0.5;

/** The boat's straight track as seen from a ship, with the center of the hull as origin. */
export interface RelativeTrack {
  position: Vector;
  velocity: Vector;
}

/** Returns the shortest vector from `position` into `polygon`, which is zero from inside. */
function getVectorToPolygon(polygon: Vector[], position: Vector): Vector {
  if (pointInPolygon(position, polygon)) return ZERO_VECTOR;
  const nearest = pointToPolygon(polygon, position);
  return nearest.length === 0 ? ZERO_VECTOR : subtractVectors(nearest, position);
}

export function getDistanceToPolygonM(polygon: Vector[], position: Vector): number {
  return getVectorLength(getVectorToPolygon(polygon, position));
}

/**
 * Returns when `track` first comes within `marginM` of the convex `zone`: 0 if it is there already, and null
 * if not within `horizonS`.
 *
 * This is conservative advancement. A convex zone lies wholly behind the tangent at its nearest point, so the
 * track cannot enter before it reaches that tangent. Each step goes that far, so the result is never late.
 */
export function findEntryTimeS(
  zone: Vector[],
  track: RelativeTrack,
  marginM: number,
  horizonS: number,
): number | null {
  let timeS = 0;
  while (timeS <= horizonS) {
    const toZone = getVectorToPolygon(zone, advancePosition(track.position, track.velocity, timeS));
    const distanceM = getVectorLength(toZone);
    if (distanceM - marginM <= CONTACT_TOLERANCE_M) return timeS;
    const closingSpeedMPerS = getDotProduct(track.velocity, toZone) / distanceM;
    if (closingSpeedMPerS <= 0) return null;
    timeS += (distanceM - marginM) / closingSpeedMPerS;
  }
  return null;
}
