import lookUpApproximateTimeZone from '@photostructure/tz-lookup';
import { minBy } from 'es-toolkit';
import { pointInPolygon } from 'geometric';
import { z } from 'zod';
import { getBoundingBox, isInBox } from '../geography/boxes.js';
import { readDataFile } from '../geography/bundled-data.js';
import { decodePolyline } from '../geography/polyline.js';
import { type Coordinate, createRuler, toLonLat } from './geometry.js';

const regionsSchema = z.array(
  z.object({
    box: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    zones: z.array(z.object({ name: z.string(), outline: z.string() })),
  }),
);

const REGIONS = readDataFile('time-zones.json', regionsSchema).map(({ box, zones }) => ({
  box,
  zones: zones.map(({ name, outline }) => {
    const ring = decodePolyline(outline);
    return { name, ring, box: getBoundingBox(ring) };
  }),
}));

/**
 * Returns the IANA zone at `coordinate`. On the covered coasts the boundaries are exact, and water beyond the
 * territorial sea has the nearest zone. The app has the same boundaries and rule.
 */
export function getTimeZone(coordinate: Coordinate): string {
  const zones = REGIONS.find(({ box }) => isInBox(coordinate, box))?.zones ?? [];
  const point = toLonLat(coordinate);
  const ruler = createRuler(coordinate.lat);
  const zone =
    zones.find(({ box, ring }) => isInBox(coordinate, box) && pointInPolygon(point, ring)) ??
    minBy(zones, ({ ring }) => ruler.distance(point, ruler.pointOnLine(ring, point).point));
  return zone?.name ?? lookUpApproximateTimeZone(coordinate.lat, coordinate.lon);
}
