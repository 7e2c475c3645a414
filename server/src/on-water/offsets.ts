import { round } from 'es-toolkit';
import { type Point, pointRotate } from 'geometric';
import { type Coordinate, createRuler } from '../common/geometry.js';

/** Meters east and north of a hull's center. */
export type Offset = Point;

/** Returns the offset `distanceM` from `origin` along the compass bearing `bearingDeg`. */
export function getOffsetAtBearing(bearingDeg: number, distanceM: number, origin: Offset = [0, 0]): Offset {
  const [eastM, northM] = pointRotate([0, distanceM], -bearingDeg);
  return [origin[0] + eastM, origin[1] + northM];
}

/** Turns a shape that is drawn heading north to `headingDeg`. */
export function rotateToHeading(shape: Offset[], headingDeg: number): Offset[] {
  return shape.map((offset) => pointRotate(offset, -headingDeg));
}

export function getOffset(origin: Coordinate, position: Coordinate): Offset {
  const ruler = createRuler((origin.lat + position.lat) / 2);
  return [(position.lon - origin.lon) * ruler.kx, (position.lat - origin.lat) * ruler.ky];
}

/** Rounds to 0.1 m, which keeps a response small. */
export function roundShape(shape: Offset[]): Offset[] {
  return shape.map(([eastM, northM]) => [round(eastM, 1), round(northM, 1)]);
}
