import { range } from 'es-toolkit';
import { type Coordinate, createRuler, toLonLat } from '../common/geometry.js';

/** A cell is about 5 km high. Stored rows depend on this value. */
const CELLS_PER_DEGREE = 20;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

export function getCell({ lat, lon }: Coordinate): number {
  return getRow(lat) * COLUMN_COUNT + getColumn(lon);
}

/** Returns the cells that overlap the square of `radiusM` around `center`. */
export function getCellsAround(center: Coordinate, radiusM: number): number[] {
  const [west, south, east, north] = createRuler(center.lat).bufferPoint(toLonLat(center), radiusM);
  return range(getRow(south), getRow(north) + 1).flatMap((row) =>
    range(getColumn(west), getColumn(east) + 1).map((column) => row * COLUMN_COUNT + column),
  );
}

function getRow(lat: number): number {
  return Math.floor((lat + 90) * CELLS_PER_DEGREE);
}

function getColumn(lon: number): number {
  return Math.floor((lon + 180) * CELLS_PER_DEGREE);
}
