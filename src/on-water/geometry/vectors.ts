import { type Point, pointRotate } from 'geometric';
import { type Coordinate, createRuler } from '@/geometry/coordinates';
import { RADIANS_PER_DEGREE } from '@/units/conversions';

/** East and north, in meters or in meters a second. */
export type Vector = Point;

export const ZERO_VECTOR: Vector = [0, 0];

export function addVectors(first: Vector, second: Vector): Vector {
  return [first[0] + second[0], first[1] + second[1]];
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1]];
}

export function scaleVector([east, north]: Vector, factor: number): Vector {
  return [east * factor, north * factor];
}

export function getVectorMean(vectors: Vector[]): Vector {
  return scaleVector(vectors.reduce(addVectors, ZERO_VECTOR), 1 / vectors.length);
}

/** Returns where `position` is after `durationS` at `velocity`. */
export function advancePosition(position: Vector, velocity: Vector, durationS: number): Vector {
  return addVectors(position, scaleVector(velocity, durationS));
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1];
}

export function getVectorLength(vector: Vector): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function createVector(bearingDeg: number, length: number): Vector {
  return pointRotate([0, length], -bearingDeg);
}

/** Returns a function from a coordinate to meters east and north of `origin`. */
export function createProjection(origin: Coordinate): (coordinate: Coordinate) => Vector {
  const { kx, ky } = createRuler(origin.lat);
  return ({ lat, lon }) => [(lon - origin.lon) * kx, (lat - origin.lat) * ky];
}

export function getVectorBearingDeg([east, north]: Vector): number {
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
