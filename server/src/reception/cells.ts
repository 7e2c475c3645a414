import { memoize, range } from 'es-toolkit';
import { type Coordinate, getDistanceM } from '../common/geometry.js';

// A cell is about 3.3 km by 3.4 km in Puget Sound. Stored cell numbers depend on these values.
const CELL_HEIGHT_DEG = 0.03;
const CELL_WIDTH_DEG = 0.045;
const COLUMN_COUNT = 8000;

/**
 * The first ring is the water around a position: the range of a wake, plus the error of the grid. The last ends at
 * the usual range of a shore receiver.
 */
const RING_RADII_M = [8000, 16_000, 32_000, 50_000];
/** Enough cells for the last radius up to latitude 60°. */
const MAX_CELL_OFFSET = 20;

export function getCell({ lat, lon }: Coordinate): number {
  return Math.floor((lat + 90) / CELL_HEIGHT_DEG) * COLUMN_COUNT + Math.floor((lon + 180) / CELL_WIDTH_DEG);
}

export function getCellCenter(cell: number): Coordinate {
  return {
    lat: (Math.floor(cell / COLUMN_COUNT) + 0.5) * CELL_HEIGHT_DEG - 90,
    lon: ((cell % COLUMN_COUNT) + 0.5) * CELL_WIDTH_DEG - 180,
  };
}

/** Returns the concentric rings around `cell`, innermost first, each as the numbers to add to `cell`. */
export function getRingOffsets(cell: number): number[][] {
  return getRowRingOffsets(Math.floor(cell / COLUMN_COUNT));
}

/** Returns the cells of the innermost `ringCount` rings around `cell`. */
export function getDiscCells(cell: number, ringCount: number): number[] {
  return getRingOffsets(cell)
    .slice(0, ringCount)
    .flatMap((offsets) => offsets.map((offset) => cell + offset));
}

const getRowRingOffsets = memoize((row: number): number[][] => {
  const cell = row * COLUMN_COUNT + COLUMN_COUNT / 2;
  const steps = range(-MAX_CELL_OFFSET, MAX_CELL_OFFSET + 1);
  const rings = RING_RADII_M.map((): number[] => []);
  for (const offset of steps.flatMap((rowStep) =>
    steps.map((columnStep) => rowStep * COLUMN_COUNT + columnStep),
  )) {
    const distanceM = getDistanceM(getCellCenter(cell), getCellCenter(cell + offset));
    rings[RING_RADII_M.findIndex((radiusM) => distanceM <= radiusM)]?.push(offset);
  }
  return rings;
});
