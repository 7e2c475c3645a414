import { chunk } from 'es-toolkit';
import { clipPolygon, type Point } from 'lineclip';
import type { Coordinate } from '@/geometry/coordinates';
import type { Rect } from '@/services/map';
import { decodePolyline } from './polyline';
import { toWorldPoint } from './projection';
import { getEnclosingRect, intersectsRect } from './rects';

/** Consecutive vertices of a ring. Outside `bounds`, `endpoints` enclose the same land as `points` do. */
interface RingSection {
  points: Point[];
  endpoints: Point[];
  bounds: Rect;
}

/** Land in points from `origin` at `zoom`. A pan or zoom only changes its transform. */
export interface ShorelinePath {
  /** Outlines and holes, for the even-odd rule. */
  rings: RingSection[][];
  /** `rings` as one SVG path. */
  pathData: string;
  origin: Coordinate;
  zoom: number;
}

/** One point is about 6 m here, so one decimal place keeps the precision of the encoded rings. */
const PATH_ZOOM = 14;
const SECTION_POINT_COUNT = 64;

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

function splitRing(ring: Point[]): RingSection[] {
  return chunk(ring, SECTION_POINT_COUNT).map((points) => ({
    points,
    endpoints: [...points.slice(0, 1), ...points.slice(-1)],
    bounds: getEnclosingRect(points.map(([x, y]) => ({ x, y }))),
  }));
}

/** Skips the detail of sections outside `area`, since a coast has thousands of vertices and each wake clips it. */
function clipRing(sections: readonly RingSection[], area: Rect): Point[] {
  const ring = sections.flatMap(({ points, endpoints, bounds }) =>
    intersectsRect(bounds, area) ? points : endpoints,
  );
  return clipPolygon(ring, [area.x, area.y, area.x + area.width, area.y + area.height]);
}

/** Takes polygons whose rings are encoded polylines. Returns null when there is no land. */
export function createShorelinePath(polygons: readonly (readonly string[])[]): ShorelinePath | null {
  const coordinateRings = polygons.flat().map(decodePolyline);
  const origin = coordinateRings[0]?.[0];
  if (!origin) return null;

  const rings = coordinateRings.map((ring) => ring.map((coordinate) => toPathPoint(coordinate, origin)));
  return { rings: rings.map(splitRing), pathData: formatRings(rings), origin, zoom: PATH_ZOOM };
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
  const area = {
    x: anchorX + x / scale,
    y: anchorY + y / scale,
    width: width / scale,
    height: height / scale,
  };
  const landRings = shoreline.rings
    .map((sections) => clipRing(sections, area))
    .filter((ring) => ring.length > 0)
    .map((ring) =>
      ring.map(([ringX, ringY]): Point => [(ringX - anchorX) * scale, (ringY - anchorY) * scale]),
    );
  return framePath + formatRings(landRings);
}
