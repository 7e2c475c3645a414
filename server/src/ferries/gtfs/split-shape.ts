import { type Coordinate, getDistanceM, type LonLat, toCoordinate, toLonLat } from '../../common/geometry.js';

/** A round trip passes a terminal twice. Visits whose distances differ by less than this count as equal. */
const VISIT_TOLERANCE_M = 300;

/** Returns the waypoints of each crossing between consecutive `terminals`. An empty shape gives straight lines. */
export function splitShape(shape: LonLat[], terminals: Coordinate[]): LonLat[][] {
  const points = isShapeReversed(shape, terminals) ? shape.toReversed() : shape;
  const lines: LonLat[][] = [];
  let previous: { terminal: Coordinate; index: number } | undefined;
  for (const terminal of terminals) {
    const index = findNextVisit(points, terminal, previous?.index ?? 0);
    if (previous) {
      lines.push([
        toLonLat(previous.terminal),
        ...points.slice(previous.index + 1, index),
        toLonLat(terminal),
      ]);
    }
    previous = { terminal, index };
  }
  return lines;
}

/** Some feeds use one shape for both directions. */
function isShapeReversed(shape: LonLat[], terminals: Coordinate[]): boolean {
  const [first, last] = [terminals[0], terminals.at(-1)];
  return (
    first !== undefined &&
    last !== undefined &&
    findNextVisit(shape, first, 0) > findNextVisit(shape, last, 0)
  );
}

/** Returns the index, from `startIndex` on, at which `points` first comes closest to `terminal`. */
function findNextVisit(points: LonLat[], terminal: Coordinate, startIndex: number): number {
  const distancesM = points.slice(startIndex).map((point) => getDistanceM(toCoordinate(point), terminal));
  const minDistanceM = distancesM.reduce((min, distanceM) => Math.min(min, distanceM), Infinity);
  const offset = distancesM.findIndex(
    (distanceM, index) =>
      distanceM <= minDistanceM + VISIT_TOLERANCE_M && distanceM <= (distancesM[index + 1] ?? Infinity),
  );
  return startIndex + Math.max(offset, 0);
}
