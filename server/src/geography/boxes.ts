import type { BoundingBox, Coordinate, LonLat } from '../common/geometry.js';

export function getBoundingBox(points: LonLat[]): BoundingBox {
  const box: BoundingBox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of points) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export function isInBox({ lat, lon }: Coordinate, [west, south, east, north]: BoundingBox): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function hasBoxOverlap([west, south, east, north]: BoundingBox, other: BoundingBox): boolean {
  return west <= other[2] && east >= other[0] && south <= other[3] && north >= other[1];
}
