import CheapRuler from 'cheap-ruler';
import { round } from 'es-toolkit';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** GeoJSON order, as cheap-ruler takes it. */
export type LonLat = [lon: number, lat: number];

export type BoundingBox = [west: number, south: number, east: number, north: number];

export function toLonLat({ lat, lon }: Coordinate): LonLat {
  return [lon, lat];
}

export function toCoordinate([lon, lat]: LonLat): Coordinate {
  return { lat, lon };
}

/** Rounds to about one meter. */
export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: round(lat, 5), lon: round(lon, 5) };
}

/** Returns a ruler in meters. Its error is 1 m at 5 km and 420 m at 100 km, so create one per locality. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return createRuler((from.lat + to.lat) / 2).distance(toLonLat(from), toLonLat(to));
}

/** Maps any angle to [0, 360). */
export function normalizeBearingDeg(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return normalizeBearingDeg(createRuler(from.lat).bearing(toLonLat(from), toLonLat(to)));
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getBearingDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = firstDeg - secondDeg;
  return Math.abs(differenceDeg - 360 * Math.round(differenceDeg / 360));
}

export function getDestination(from: Coordinate, distanceM: number, bearingDeg: number): Coordinate {
  return toCoordinate(createRuler(from.lat).destination(toLonLat(from), distanceM, bearingDeg));
}
