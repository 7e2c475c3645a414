import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { BoundingBox, LonLat } from '../common/geometry.js';
import { getBoundingBox } from './boxes.js';
import { readDataFile } from './bundled-data.js';
import { decodePolyline } from './polyline.js';

/** The land test reads the shoreline before smoothing, which narrows spits and islets. */
export const LAND_TEST_FILE_NAME = 'shoreline/land-test.json';

/** The simplification tolerance of each level of detail on the chart. Level 0 is the finest. */
export const SHORELINE_TOLERANCES_DEG = [0.0001, 0.0005, 0.002, 0.008, 0.03, 0.12];

export interface ShorelinePolygon {
  /** The outline, then its holes. */
  rings: LonLat[][];
  bbox: BoundingBox;
}

const shorelineFileSchema = z.array(z.array(z.string()));

export function getShorelineFileName(level: number): string {
  return `shoreline/level-${level}.json`;
}

export function readShorelinePolygons(fileName: string): ShorelinePolygon[] {
  return readDataFile(fileName, shorelineFileSchema).map((encodedRings) => {
    const rings = encodedRings.map(decodePolyline);
    return { rings, bbox: getBoundingBox(rings[0] ?? []) };
  });
}

export const getShorelinePolygons = memoize((level: number): ShorelinePolygon[] =>
  readShorelinePolygons(getShorelineFileName(level)),
);
