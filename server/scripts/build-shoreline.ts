// Writes data/shoreline/ from the source land polygons and the bundled lanes. See data/SOURCES.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { gunzipSync } from 'node:zlib';
import { buffer } from '@turf/buffer';
import type { FeatureCollection, GeometryCollection, MultiPolygon, Polygon as GeoJsonPolygon } from 'geojson';
import { clipPolygon } from 'lineclip';
import polygonClipping, { type Polygon } from 'polygon-clipping';
import simplify from 'simplify-js';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { resolveDataFile } from '../src/common/data-files.js';
import type { BoundingBox, LonLat } from '../src/common/geometry.js';
import { getBoundingBox, hasBoxOverlap } from '../src/geography/boxes.js';
import { getLaneLegs, getLegLines } from '../src/geography/lanes.js';
import { encodePolyline } from '../src/geography/polyline.js';
import { smoothRing } from '../src/geography/ring-smoothing.js';
import {
  getShorelineFileName,
  LAND_TEST_FILE_NAME,
  SHORELINE_TOLERANCES_DEG,
} from '../src/geography/shoreline-data.js';

/** The extent of both detailed sources. */
const DETAILED_BOXES: BoundingBox[] = [
  [-134.4, 32.1, -116.6, 55.4],
  [-98.1, 25.7, -93.4, 30.2],
];
/** OpenStreetMap replaces GSHHG in these boxes. Each ends where OpenStreetMap stops mapping a river or bay. */
const OSM_BOXES: BoundingBox[] = [
  [-123.22, 49.26, -122.8, 49.5], // Burrard Inlet
  [-124.2, 46.05, -122.965, 46.34], // The Columbia below Longview
  [-122.75, 37.35, -121.6, 38.3], // San Francisco Bay
  [-118.45, 33.6, -118, 33.82], // Los Angeles and Long Beach
  [-117.35, 32.55, -117.05, 32.82], // San Diego
  // Freeport to Galveston Bay, without Clear Lake and the San Jacinto River.
  [-95.4, 28.8, -94.4, 29.53],
  [-95.019, 29.53, -94.4, 29.57],
  [-95.04, 29.57, -94.4, 29.695],
  [-95.005, 29.695, -94.4, 29.85],
];
/** OpenStreetMap has the channels in its boxes, so a leg's full corridor would erase real banks there. */
const OSM_CORRIDOR_WIDTH_M = 250;
const LAND_TEST_TOLERANCE_DEG = 0.0001;
/** Keeps the smoothed land under polygon-clipping's limit of 500,000 edges. */
const SMOOTHED_TOLERANCE_DEG = 0.00006;
/** The coarse outline fills this box, so that a chart of the whole coverage shows a continent. */
const CONTINENT_BOX: BoundingBox = [-170, 5, -50, 75];
/** The coarse outline reaches this far into the detailed boxes, so that rounding leaves no gap at the seam. */
const SEAM_OVERLAP_DEG = 0.001;
/** A ring whose extent is under this many tolerances is a speck at its level. */
const MIN_RING_EXTENT_IN_TOLERANCES = 4;

function readSourceText(fileName: string): string {
  return gunzipSync(readFileSync(resolveDataFile(`sources/${fileName}`))).toString();
}

function readGshhgLand(): Polygon[] {
  const collection: GeometryCollection<GeoJsonPolygon> = JSON.parse(readSourceText('land.geojson.gz'));
  return collection.geometries.map(({ coordinates }) => coordinates as Polygon);
}

/** Returns the land inside `OSM_BOXES`. */
function readOsmLand(): Polygon[] {
  const collection: FeatureCollection<GeoJsonPolygon | MultiPolygon> = JSON.parse(
    readSourceText('osm-land.geojson.gz'),
  );
  const polygons = collection.features
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((rings) => rings as Polygon)
    .filter(([outline = []]) => {
      const outlineBox = getBoundingBox(outline);
      return OSM_BOXES.some((box) => hasBoxOverlap(box, outlineBox));
    });
  return polygonClipping.intersection(
    polygons,
    OSM_BOXES.map((box) => createBoxPolygon(box)),
  );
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
  return polygonClipping.difference(
    outlines,
    DETAILED_BOXES.map((box) => createBoxPolygon(box, SEAM_OVERLAP_DEG)),
  );
}

function createBoxPolygon([west, south, east, north]: BoundingBox, insetDeg = 0): Polygon {
  return [
    [
      [west + insetDeg, south + insetDeg],
      [east - insetDeg, south + insetDeg],
      [east - insetDeg, north - insetDeg],
      [west + insetDeg, north - insetDeg],
    ],
  ];
}

function createLaneCorridors(maxWidthM = Infinity): Polygon[] {
  return getLaneLegs().flatMap((leg) =>
    getLegLines(leg).map((coordinates) => {
      const corridor = buffer(
        { type: 'LineString', coordinates },
        Math.min(leg.corridorWidthM, maxWidthM) / 2,
        {
          units: 'meters',
        },
      );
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

function encodeLand(land: Polygon[], toleranceDeg: number): string[][] {
  return land
    .map((rings) => rings.map((ring) => simplifyRing(ring, toleranceDeg)))
    .filter(([outline = []]) => isVisibleRing(outline, toleranceDeg))
    .map((rings) => rings.filter((ring) => isVisibleRing(ring, toleranceDeg)).map(encodePolyline));
}

function writeLand(fileName: string, land: Polygon[], toleranceDeg: number): void {
  const polygons = encodeLand(land, toleranceDeg);
  writeFileSync(new URL(`../data/${fileName}`, import.meta.url), `${JSON.stringify(polygons, null, 1)}\n`);
  console.log(`${fileName}: ${polygons.length} polygons`);
}

function joinLandSources(gshhgLand: Polygon[]): Polygon[] {
  const landOutsideOsmBoxes = polygonClipping.difference(
    [...gshhgLand, ...readCoarseLand()],
    createLaneCorridors(),
    OSM_BOXES.map((box) => createBoxPolygon(box)),
  );
  const osmLand = polygonClipping.difference(readOsmLand(), createLaneCorridors(OSM_CORRIDOR_WIDTH_M));
  return polygonClipping.union(landOutsideOsmBoxes, osmLand);
}

const gshhgLand = readGshhgLand();
writeLand(LAND_TEST_FILE_NAME, joinLandSources(gshhgLand), LAND_TEST_TOLERANCE_DEG);

// Only GSHHG was traced from a grid. Smoothing OpenStreetMap would round off real piers.
const chartLand = joinLandSources(
  gshhgLand.map((rings) => rings.map((ring) => simplifyRing(smoothRing(ring), SMOOTHED_TOLERANCE_DEG))),
);
for (const [level, toleranceDeg] of SHORELINE_TOLERANCES_DEG.entries()) {
  writeLand(getShorelineFileName(level), chartLand, toleranceDeg);
}
