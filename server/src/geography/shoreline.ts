import { sumBy } from 'es-toolkit';
import { clipPolygon } from 'lineclip';
import type { BoundingBox, LonLat } from '../common/geometry.js';
import { hasBoxOverlap } from './boxes.js';
import { getRingEdges } from './edge-index.js';
import { getShorelinePolygons, SHORELINE_TOLERANCES_DEG } from './shoreline-data.js';

export const MAX_SHORELINE_POINT_COUNT = 12_000;

/** Detail under this fraction of the box is smaller than a pixel or two on the chart. */
const TOLERANCE_FRACTION = 1 / 700;
/** Clipping outside the box keeps the stroke along the cut out of view. */
const PADDING_FRACTION = 0.05;
const MAX_SMOOTHING_PASS_COUNT = 2;
/** The error of the source data. A corner is cut by at most this plus the error of its level's simplification. */
const SOURCE_ERROR_DEG = 0.0005;

/** An outline, then its holes. */
type Polygon = LonLat[][];

/** Returns the land around `bbox` at a level of detail that suits its size, in at most `MAX_SHORELINE_POINT_COUNT` points. */
export function getShoreline(bbox: BoundingBox): Polygon[] {
  const [west, south, east, north] = bbox;
  const lonPadding = (east - west) * PADDING_FRACTION;
  const latPadding = (north - south) * PADDING_FRACTION;
  const clipBox: BoundingBox = [west - lonPadding, south - latPadding, east + lonPadding, north + latPadding];
  const toleranceDeg = Math.max(east - west, north - south) * TOLERANCE_FRACTION;

  let level = Math.max(
    0,
    SHORELINE_TOLERANCES_DEG.findLastIndex((levelDeg) => levelDeg <= toleranceDeg),
  );
  let polygons = clipLevel(level, clipBox);
  while (countPoints(polygons) > MAX_SHORELINE_POINT_COUNT && level < SHORELINE_TOLERANCES_DEG.length - 1) {
    polygons = clipLevel(++level, clipBox);
  }
  return smoothPolygons(polygons, SOURCE_ERROR_DEG + 2 * (SHORELINE_TOLERANCES_DEG[level] ?? 0));
}

function clipLevel(level: number, clipBox: BoundingBox): Polygon[] {
  return getShorelinePolygons(level)
    .filter(({ bbox }) => hasBoxOverlap(bbox, clipBox))
    .map(({ rings }) => rings.map((ring) => clipPolygon(ring, clipBox)).filter((ring) => ring.length >= 3))
    .filter((rings) => rings.length > 0);
}

function countPoints(polygons: Polygon[]): number {
  return sumBy(polygons.flat(), (ring) => ring.length);
}

/** Rounds the corners that simplification leaves. Each pass doubles the point count. */
function smoothPolygons(polygons: Polygon[], maxCutDeg: number): Polygon[] {
  let smoothed = polygons;
  for (let pass = 0; pass < MAX_SMOOTHING_PASS_COUNT; pass++) {
    if (2 * countPoints(smoothed) > MAX_SHORELINE_POINT_COUNT / 2) break;
    smoothed = smoothed.map((rings) => rings.map((ring) => cutCorners(ring, maxCutDeg)));
  }
  return smoothed;
}

/** One pass of Chaikin's algorithm, with a limit on the length of each cut. */
function cutCorners(ring: LonLat[], maxCutDeg: number): LonLat[] {
  return getRingEdges(ring).flatMap(([[startLon, startLat], [endLon, endLat]]): LonLat[] => {
    const lonSpan = endLon - startLon;
    const latSpan = endLat - startLat;
    const fraction = Math.min(0.25, maxCutDeg / Math.hypot(lonSpan, latSpan));
    return [
      [startLon + lonSpan * fraction, startLat + latSpan * fraction],
      [endLon - lonSpan * fraction, endLat - latSpan * fraction],
    ];
  });
}
