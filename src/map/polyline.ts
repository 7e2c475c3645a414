import { decode } from '@mapbox/polyline';
import type { Coordinate } from '@/geometry/coordinates';

/** Reads an encoded polyline of precision 5, as the server sends lines and rings. */
export function decodePolyline(encodedPolyline: string): Coordinate[] {
  return decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon }));
}
