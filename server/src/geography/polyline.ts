import polylineCodec from '@googlemaps/polyline-codec';
import type { LonLat } from '../common/geometry.js';

/** Encodes points in Google's polyline format at precision 5, which orders each pair as latitude, longitude. */
export function encodePolyline(points: LonLat[]): string {
  return polylineCodec.encode(points.map(([lon, lat]) => [lat, lon]));
}

export function decodePolyline(text: string): LonLat[] {
  return polylineCodec.decode(text).map(([lat, lon]) => [lon, lat]);
}
