// Writes the time zone boundaries of the covered coasts, for the server and for the app. See data/SOURCES.md.
import { writeFileSync } from 'node:fs';
import { range, sortBy } from 'es-toolkit';
import { find } from 'geo-tz';
import { pointInPolygon, polygonArea } from 'geometric';
import simplify from 'simplify-js';
import type { BoundingBox, LonLat } from '../src/common/geometry.js';
import { encodePolyline } from '../src/geography/polyline.js';

const REGION_BOXES: BoundingBox[] = [
  [-134.4, 42, -121, 55.4],
  [-126, 32.1, -116.6, 42],
  [-98.1, 25.7, -93.4, 30.2],
];
const OUTPUT_PATHS = ['../data/time-zones.json', '../../src/time/time-zone-boundaries.json'];
/** The side of a grid cell, about 10 m. */
const CELL_SIZE_DEG = 0.0001;
const SIMPLIFY_TOLERANCE_DEG = 0.00015;
/** Finds a zone as small as Metlakatla. */
const SCAN_STEP_CELL_COUNT = 500;

type Cell = { x: number; y: number };

/** Returns `null` outside `box`, and on the high seas, where geo-tz gives a nautical zone. */
function findCellZone({ x, y }: Cell, [west, south, east, north]: BoundingBox): string | null {
  const lon = (x + 0.5) * CELL_SIZE_DEG;
  const lat = (y + 0.5) * CELL_SIZE_DEG;
  if (lon < west || lon > east || lat < south || lat > north) return null;
  return find(lat, lon).find((zone) => !zone.startsWith('Etc/')) ?? null;
}

/** Follows the cell edges around the area that contains `seed`, with that area on the left. */
function traceOutline(seed: Cell, isInside: (cell: Cell) => boolean): LonLat[] {
  const start = { ...seed };
  while (isInside({ x: start.x - 1, y: start.y })) start.x--;

  const corners: Cell[] = [];
  let { x, y } = start;
  let [dx, dy] = [0, -1];
  do {
    corners.push({ x, y });
    const isLeftInside = isInside({ x: x + (dx - dy - 1) / 2, y: y + (dy + dx - 1) / 2 });
    const isRightInside = isInside({ x: x + (dx + dy - 1) / 2, y: y + (dy - dx - 1) / 2 });
    if (!isLeftInside) [dx, dy] = [-dy, dx];
    else if (isRightInside) [dx, dy] = [dy, -dx];
    x += dx;
    y += dy;
  } while (x !== start.x || y !== start.y || dy !== -1);

  return simplify([...corners, start], SIMPLIFY_TOLERANCE_DEG / CELL_SIZE_DEG, true).map((corner) => [
    corner.x * CELL_SIZE_DEG,
    corner.y * CELL_SIZE_DEG,
  ]);
}

function listScanIndexes(fromDeg: number, toDeg: number): number[] {
  const firstIndex = Math.round(fromDeg / CELL_SIZE_DEG) + SCAN_STEP_CELL_COUNT / 2;
  return range(firstIndex, toDeg / CELL_SIZE_DEG, SCAN_STEP_CELL_COUNT);
}

/** The smallest outline comes first, so that a lookup finds an enclave before the zone around it. */
function traceZones(box: BoundingBox): { name: string; outline: string }[] {
  const [west, south, east, north] = box;
  const zones: { name: string; ring: LonLat[] }[] = [];
  for (const x of listScanIndexes(west, east)) {
    for (const y of listScanIndexes(south, north)) {
      const seed = { x, y };
      const point: LonLat = [x * CELL_SIZE_DEG, y * CELL_SIZE_DEG];
      const name = findCellZone(seed, box);
      if (!name || zones.some((zone) => zone.name === name && pointInPolygon(point, zone.ring))) continue;
      zones.push({ name, ring: traceOutline(seed, (cell) => findCellZone(cell, box) === name) });
    }
  }
  return sortBy(zones, [({ ring }) => polygonArea(ring)]).map(({ name, ring }) => {
    console.log(`${name}: ${ring.length} vertices`);
    return { name, outline: encodePolyline(ring) };
  });
}

const regions = REGION_BOXES.map((box) => ({ box, zones: traceZones(box) }));
for (const path of OUTPUT_PATHS) {
  writeFileSync(new URL(path, import.meta.url), `${JSON.stringify(regions, null, 1)}\n`);
}
