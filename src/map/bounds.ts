import { clamp } from 'es-toolkit';
import type { Coordinate } from '@/geometry/coordinates';
import type { BoundingBox } from '@/services/map';

const GRID_CELLS_PER_SPAN = 4;
const MAX_LATITUDE_DEG = 90;
const MAX_LONGITUDE_DEG = 180;

/** Returns the smallest box around `coordinates`, which must not be empty. */
export function getBounds(coordinates: readonly Coordinate[]): BoundingBox {
  return coordinates.reduce<BoundingBox>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

function getArea([west, south, east, north]: BoundingBox): number {
  return Math.max(0, east - west) * Math.max(0, north - south);
}

/** Returns the intersection over the union: 1 for equal boxes and 0 for separate ones. */
export function getOverlapRatio(first: BoundingBox, second: BoundingBox): number {
  const sharedArea = getArea([
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ]);
  return sharedArea / (getArea(first) + getArea(second) - sharedArea);
}

function snapRange(min: number, max: number, cellDeg: number, limitDeg: number): [min: number, max: number] {
  const start = clamp((Math.floor(min / cellDeg) - 1) * cellDeg, -limitDeg, limitDeg - cellDeg);
  const end = clamp((Math.ceil(max / cellDeg) + 1) * cellDeg, cellDeg - limitDeg, limitDeg);
  return [start, end];
}

/**
 * Grows `bounds` by at least one cell to a power-of-two grid, within the world. A request for the result has data
 * ready just off screen, and a small pan or zoom repeats the same request, which the cache then serves.
 */
export function snapBounds([west, south, east, north]: BoundingBox): BoundingBox {
  const cellDeg = 2 ** Math.floor(Math.log2(Math.max(east - west, north - south))) / GRID_CELLS_PER_SPAN;
  const [snappedWest, snappedEast] = snapRange(west, east, cellDeg, MAX_LONGITUDE_DEG);
  const [snappedSouth, snappedNorth] = snapRange(south, north, cellDeg, MAX_LATITUDE_DEG);
  return [snappedWest, snappedSouth, snappedEast, snappedNorth];
}
