import type { Coordinate } from '@/geometry/coordinates';
import { spotSchema } from './spot';

const coordinateSchema = spotSchema.pick(['lat', 'lon']);

/** Reads `lat` and `lon` from a route's parameters, which a link can set to anything. */
export function parseCoordinate({ lat, lon }: { lat?: unknown; lon?: unknown }): Coordinate | null {
  return coordinateSchema.isValidSync({ lat, lon }) ? coordinateSchema.cast({ lat, lon }) : null;
}
