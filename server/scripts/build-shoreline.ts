// Writes data/shoreline/level-N.json from the source land polygons and the bundled lanes. See data/SOURCES.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gunzipSync } from 'node:zlib';
import { buffer } from '@turf/buffer';
import type { GeometryCollection, Polygon as GeoJsonPolygon } from 'geojson';
import { clipPolygon } from 'lineclip';
import polygonClipping, { type Polygon } from 'polygon-clipping';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { resolveDataFile } from '../src/common/data-files.js';
import type { BoundingBox, LonLat } from '../src/common/geometry.js';
import { getBoundingBox } from '../src/geography/boxes.js';
import { getLaneLegs, getLegLines } from '../src/geography/lanes.js';
import { encodePolyline } from '../src/geography/polyline.js';
import {
  DETAILED_SHORELINE_BOXES,
  getShorelineFileName,
  SHORELINE_TOLERANCES_DEG,
} from '../src/geography/shoreline-data.js';

/** The coarse outline fills this box, so that a chart of the whole coverage shows a continent. */
const CONTINENT_BOX: BoundingBox = [-170, 5, -50, 75];
/** The coarse outline reaches this far into the detailed boxes, so that rounding leaves no gap at the seam. */
const SEAM_OVERLAP_DEG = 0.001;
/** A ring whose extent is under this many tolerances is a speck at its level. */
const MIN_RING_EXTENT_IN_TOLERANCES = 4;

function readDetailedLand(): Polygon[] {
  const text = gunzipSync(readFileSync(resolveDataFile('sources/land.geojson.gz'))).toString();
  const collection: GeometryCollection<GeoJsonPolygon> = JSON.parse(text);
  return collection.geometries.map(({ coordinates }) => coordinates as Polygon);
}

function readCoarseLand(): Polygon[] {
  const topology: Topology = createRequire(import.meta.url)('world-atlas/land-50m.json');
  const land = topology.objects.land;
  if (land?.type !== 'GeometryCollection')
    throw new Error('world-atlas has no geometry collection named "land"');
  const outlines = feature(topology, land)
    .features.flatMap(({ geometry }) => (geometry.type === 'MultiPolygon' ? geometry.coordinates : []))
    .map(([outline]) => outline as LonLat[])
    // A ring that crosses the antimeridian is in Asia or Antarctica, and would be drawn across the whole map.
    .filter((outline) => getBoundingBox(outline)[2] < 0)
    .map((outline) => [clipPolygon(outline, CONTINENT_BOX)])
    .filter(([outline]) => outline?.length);
  return polygonClipping.difference(outlines, DETAILED_SHORELINE_BOXES.map(createSeamPolygon));
}

function createSeamPolygon([west, south, east, north]: BoundingBox): Polygon {
  return [
    [
      [west + SEAM_OVERLAP_DEG, south + SEAM_OVERLAP_DEG],
      [east - SEAM_OVERLAP_DEG, south + SEAM_OVERLAP_DEG],
      [east - SEAM_OVERLAP_DEG, north - SEAM_OVERLAP_DEG],
      [west + SEAM_OVERLAP_DEG, north - SEAM_OVERLAP_DEG],
    ],
  ];
}

function createLaneCorridors(): Polygon[] {
  return getLaneLegs().flatMap((leg) =>
    getLegLines(leg).map((coordinates) => {
      const corridor = buffer({ type: 'LineString', coordinates }, leg.corridorWidthM / 2, {
        units: 'meters',
      });
      if (corridor?.geometry.type !== 'Polygon')
        throw new Error(`The corridor of leg "${leg.id}" is not a polygon`);
      return corridor.geometry.coordinates as Polygon;
    }),
  );
}

function simplifyRing(ring: LonLat[], toleranceDeg: number): LonLat[] {
  const points = ring.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDeg, true).map(({ x, y }) => [x, y]);
}

function isVisibleRing(ring: LonLat[], toleranceDeg: number): boolean {
  const [west, south, east, north] = getBoundingBox(ring);
  const extentDeg = Math.max(east - west, north - south);
  return ring.length > 3 && extentDeg >= MIN_RING_EXTENT_IN_TOLERANCES * toleranceDeg;
}

function encodeLevel(land: Polygon[], toleranceDeg: number): string[][] {
  return land
    .map((rings) => rings.map((ring) => simplifyRing(ring, toleranceDeg)))
    .filter(([outline = []]) => isVisibleRing(outline, toleranceDeg))
    .map((rings) => rings.filter((ring) => isVisibleRing(ring, toleranceDeg)).map(encodePolyline));
}

const land = polygonClipping.difference([...readDetailedLand(), ...readCoarseLand()], createLaneCorridors());

for (const [level, toleranceDeg] of SHORELINE_TOLERANCES_DEG.entries()) {
  const polygons = encodeLevel(land, toleranceDeg);
  writeFileSync(
    new URL(`../data/${getShorelineFileName(level)}`, import.meta.url),
    `${JSON.stringify(polygons, null, 1)}\n`,
  );
  console.log(`Level ${level}: ${polygons.length} polygons`);
}
