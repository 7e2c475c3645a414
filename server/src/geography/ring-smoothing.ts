import { range, sumBy } from 'es-toolkit';
import type { LonLat } from '../common/geometry.js';
import { type Edge, getRingEdges } from './edge-index.js';

/** Under half of a step of the source's grid, which is 3 arc seconds. */
const MAX_SPACING_DEG = 0.00035;
/** A small islet gets a finer spacing, so that averaging does not shrink it to a point. */
const MIN_POINT_COUNT = 60;
/** The passes add up to a Gaussian filter with a standard deviation of about 2.5 spacings. */
const AVERAGING_PASS_COUNT = 12;

/** Removes the steps from a ring that was traced from a grid. The result has many points, so simplify it afterwards. */
export function smoothRing(ring: LonLat[]): LonLat[] {
  const edges = getRingEdges(ring);
  const spacingDeg = Math.min(MAX_SPACING_DEG, sumBy(edges, getLengthDeg) / MIN_POINT_COUNT);
  let points = edges.flatMap((edge) => subdivideEdge(edge, spacingDeg));
  for (let pass = 0; pass < AVERAGING_PASS_COUNT; pass++) points = points.map(averageWithNeighbors);
  return points;
}

function getLengthDeg([[startLon, startLat], [endLon, endLat]]: Edge): number {
  return Math.hypot(endLon - startLon, endLat - startLat);
}

/** Returns evenly spaced points along `edge`, without its end. */
function subdivideEdge(edge: Edge, spacingDeg: number): LonLat[] {
  const [[startLon, startLat], [endLon, endLat]] = edge;
  const pointCount = Math.ceil(getLengthDeg(edge) / spacingDeg);
  return range(pointCount).map((index) => [
    startLon + ((endLon - startLon) * index) / pointCount,
    startLat + ((endLat - startLat) * index) / pointCount,
  ]);
}

function averageWithNeighbors(point: LonLat, index: number, ring: LonLat[]): LonLat {
  const previous = ring.at(index - 1) ?? point;
  const next = ring[(index + 1) % ring.length] ?? point;
  return [(previous[0] + 2 * point[0] + next[0]) / 4, (previous[1] + 2 * point[1] + next[1]) / 4];
}
