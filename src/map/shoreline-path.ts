import type { Coordinate } from '@/geometry/coordinates';
import { decodePolyline } from './polyline';
import { toWorldPoint } from './projection';

/** Land as one SVG path, in points from `origin` at `zoom`. A pan or zoom only changes its transform. */
export interface ShorelinePath {
  pathData: string;
  origin: Coordinate;
  zoom: number;
}

/** One point is about 6 m here, so one decimal place keeps the precision of the encoded rings. */
const PATH_ZOOM = 14;

/** Takes polygons whose rings are encoded polylines. Returns null when there is no land. */
export function createShorelinePath(polygons: readonly (readonly string[])[]): ShorelinePath | null {
  const rings = polygons.flat().map(decodePolyline);
  const origin = rings[0]?.[0];
  if (!origin) return null;

  const originPoint = toWorldPoint(origin, PATH_ZOOM);
  const formatVertex = (coordinate: Coordinate): string => {
    const { x, y } = toWorldPoint(coordinate, PATH_ZOOM);
    return `${(x - originPoint.x).toFixed(1)} ${(y - originPoint.y).toFixed(1)}`;
  };
  return {
    pathData: rings.map((ring) => `M${ring.map(formatVertex).join('L')}Z`).join(''),
    origin,
    zoom: PATH_ZOOM,
  };
}
