import { clamp } from 'es-toolkit';
import type { Coordinate } from '@/geometry/coordinates';
import type { BoundingBox, Point, Size } from '@/services/map';
import { RADIANS_PER_DEGREE } from '@/units/conversions';

/** Width of the Web Mercator world at zoom 0. Each zoom level doubles it. */
const WORLD_SIZE_PT = 256;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_LATITUDE_DEG = 85;

export interface Camera {
  center: Coordinate;
  zoom: number;
}

/** A north-up view of the map, in screen points. */
export interface Viewport extends Camera, Size {}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the position in the whole world map at `zoom`, from its north-west corner. */
export function toWorldPoint({ lat, lon }: Coordinate, zoom: number): Point {
  const worldSize = WORLD_SIZE_PT * 2 ** zoom;
  const northing = Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG) * RADIANS_PER_DEGREE));
  return { x: worldSize * (lon / 360 + 0.5), y: worldSize * (0.5 - northing / (2 * Math.PI)) };
}

export function fromWorldPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = WORLD_SIZE_PT * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE, lon: (x / worldSize - 0.5) * 360 };
}

export function projectCoordinate(viewport: Viewport, coordinate: Coordinate): Point {
  const point = toWorldPoint(coordinate, viewport.zoom);
  const center = toWorldPoint(viewport.center, viewport.zoom);
  return { x: point.x - center.x + viewport.width / 2, y: point.y - center.y + viewport.height / 2 };
}

export function unprojectPoint(viewport: Viewport, { x, y }: Point): Coordinate {
  const center = toWorldPoint(viewport.center, viewport.zoom);
  return fromWorldPoint(
    { x: center.x + x - viewport.width / 2, y: center.y + y - viewport.height / 2 },
    viewport.zoom,
  );
}

export function getMetersPerPoint({ center, zoom }: Camera): number {
  return (EQUATOR_LENGTH_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE_PT * 2 ** zoom);
}

/** Returns the zoom at which one screen point covers `metersPerPoint` at `center`. */
export function getZoomForScale(center: Coordinate, metersPerPoint: number): number {
  return Math.log2(getMetersPerPoint({ center, zoom: 0 }) / metersPerPoint);
}

export function getViewportBounds(viewport: Viewport, marginPt = 0): BoundingBox {
  const northWest = unprojectPoint(viewport, { x: -marginPt, y: -marginPt });
  const southEast = unprojectPoint(viewport, { x: viewport.width + marginPt, y: viewport.height + marginPt });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Returns the viewport that shows `camera.center` in the middle of the area that `insets` leave uncovered. */
export function createViewport(camera: Camera, size: Size, insets: Insets = NO_INSETS): Viewport {
  const viewport = { center: camera.center, zoom: camera.zoom, width: size.width, height: size.height };
  const center = unprojectPoint(viewport, {
    x: (size.width + insets.right - insets.left) / 2,
    y: (size.height + insets.bottom - insets.top) / 2,
  });
  return { ...viewport, center };
}

/** Returns the closest viewport that shows all of `bounds`, at least `paddingPt` from each edge. */
export function fitViewport(
  [west, south, east, north]: BoundingBox,
  size: Size,
  { paddingPt = 0, maxZoom = 20 }: { paddingPt?: number; maxZoom?: number } = {},
): Viewport {
  const northWest = toWorldPoint({ lat: north, lon: west }, 0);
  const southEast = toWorldPoint({ lat: south, lon: east }, 0);
  const scale = Math.min(
    Math.max(1, size.width - 2 * paddingPt) / (southEast.x - northWest.x),
    Math.max(1, size.height - 2 * paddingPt) / (southEast.y - northWest.y),
  );
  const center = fromWorldPoint(
    { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 },
    0,
  );
  return { center, zoom: Math.min(maxZoom, Math.log2(scale)), width: size.width, height: size.height };
}
