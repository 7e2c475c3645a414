import { clipPolygon, type Point } from 'lineclip';
import type { Coordinate } from '@/geometry/coordinates';
import type { Rect } from '@/services/map';
import { decodePolyline } from './polyline';
import { toWorldPoint } from './projection';

/** Land in points from `origin` at `zoom`. A pan or zoom only changes its transform. */
export interface ShorelinePath {
  /** Outlines and holes, for the even-odd rule. */
  rings: Point[][];
  /** `rings` as one SVG path. */
  pathData: string;
  origin: Coordinate;
  zoom: number;
}

/** One point is about 6 m here, so one decimal place keeps the precision of the encoded rings. */
const PATH_ZOOM = 14;

function formatRings(rings: readonly Point[][]): string {
  return rings
    .map((ring) => `M${ring.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
}

function toPathPoint(coordinate: Coordinate, origin: Coordinate): Point {
  const point = toWorldPoint(coordinate, PATH_ZOOM);
  const originPoint = toWorldPoint(origin, PATH_ZOOM);
  return [point.x - originPoint.x, point.y - originPoint.y];
}

/** Takes polygons whose rings are encoded polylines. Returns null when there is no land. */
export function createShorelinePath(polygons: readonly (readonly string[])[]): ShorelinePath | null {
  const coordinateRings = polygons.flat().map(decodePolyline);
  const origin = coordinateRings[0]?.[0];
  if (!origin) return null;

  const rings = coordinateRings.map((ring) => ring.map((coordinate) => toPathPoint(coordinate, origin)));
  return { rings, pathData: formatRings(rings), origin, zoom: PATH_ZOOM };
}

/** Returns even-odd SVG path data for the water in `frame`. Both are in points from `anchor` at `zoom`. */
export function createWaterPath(
  shoreline: ShorelinePath | null,
  anchor: Coordinate,
  zoom: number,
  { x, y, width, height }: Rect,
): string {
  const framePath = `M${x} ${y}h${width}v${height}h${-width}Z`;
  if (!shoreline) return framePath;

  const scale = 2 ** (zoom - shoreline.zoom);
  const [anchorX, anchorY] = toPathPoint(anchor, shoreline.origin);
  const left = anchorX + x / scale;
  const top = anchorY + y / scale;
  const landRings = shoreline.rings
    .map((ring) => clipPolygon(ring, [left, top, left + width / scale, top + height / scale]))
    .filter((ring) => ring.length > 0)
    .map((ring) =>
      ring.map(([ringX, ringY]): Point => [(ringX - anchorX) * scale, (ringY - anchorY) * scale]),
    );
  return framePath + formatRings(landRings);
}
