// Node loads the UMD build of this package, which has only a default export. The linter reads its ES module build.
// oxlint-disable-next-line import/default
import polylineCodec from '@googlemaps/polyline-codec';
import type { LonLat } from '../common/geometry.js';

/** Encodes points in Google's polyline format at precision 5, which orders each pair as latitude, longitude. */
export function encodePolyline(points: LonLat[]): string {
  return polylineCodec.encode(points.map(([lon, lat]) => [lat, lon]));
}

export function decodePolyline(text: string): LonLat[] {
  return polylineCodec.decode(text).map(([lat, lon]) => [lon, lat]);
}
