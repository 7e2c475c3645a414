import CheapRuler from 'cheap-ruler';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** Returns a ruler in meters. Its error is 1 m at 5 km and 420 m at 100 km, so create one per locality. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return createRuler((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function getDestination(from: Coordinate, distanceM: number, bearingDeg: number): Coordinate {
  const [lon, lat] = createRuler(from.lat).destination([from.lon, from.lat], distanceM, bearingDeg);
  return { lat, lon };
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(4)}° ${lon < 0 ? 'W' : 'E'}`;
}
