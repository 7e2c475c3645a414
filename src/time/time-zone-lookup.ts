import { decode } from '@mapbox/polyline';
import lookUpApproximateTimeZone from '@photostructure/tz-lookup';
import { memoize, minBy } from 'es-toolkit';
import { type Point, pointInPolygon } from 'geometric';
import { type Coordinate, createRuler } from '@/geometry/coordinates';
import regions from './time-zone-boundaries.json';

type BoundingBox = [west: number, south: number, east: number, north: number];

const decodeOutline = memoize((outline: string) => decode(outline).map(([lat, lon]): Point => [lon, lat]));

/** Screens ask for the same few spots at each render, and a lookup visits thousands of vertices. */
const findTimeZone = memoize(
  ({ lat, lon }: Coordinate): string => {
    const point: Point = [lon, lat];
    const ruler = createRuler(lat);
    const zones = regions.find(({ box }) => ruler.insideBBox(point, box as BoundingBox))?.zones ?? [];
    const zone =
      zones.find(({ outline }) => pointInPolygon(point, decodeOutline(outline))) ??
      minBy(zones, ({ outline }) =>
        ruler.distance(point, ruler.pointOnLine(decodeOutline(outline), point).point),
      );
    return zone?.name ?? lookUpApproximateTimeZone(lat, lon);
  },
  { getCacheKey: ({ lat, lon }) => `${lat.toFixed(4)},${lon.toFixed(4)}` },
);

/**
 * Returns the IANA zone at `coordinate`. On the covered coasts the boundaries are exact, and water beyond the
 * territorial sea has the nearest zone. The server generates the boundaries, and has the same rule.
 */
export function getTimeZone(coordinate: Coordinate): string {
  return findTimeZone(coordinate);
}
