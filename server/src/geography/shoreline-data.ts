import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { BoundingBox, LonLat } from '../common/geometry.js';
import { getBoundingBox } from './boxes.js';
import { readDataFile } from './bundled-data.js';
import { decodePolyline } from './polyline.js';

/** Inside these boxes the shoreline is GSHHG at full resolution; elsewhere it is a coarse outline for the chart. */
export const DETAILED_SHORELINE_BOXES: BoundingBox[] = [
  [-134.4, 32.1, -116.6, 55.4],
  [-98.1, 25.7, -93.4, 30.2],
];

/** The simplification tolerance of each level of detail. Level 0 is the finest, and the one that the land test reads. */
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

export const getShorelinePolygons = memoize((level: number): ShorelinePolygon[] =>
  readDataFile(getShorelineFileName(level), shorelineFileSchema).map((encodedRings) => {
    const rings = encodedRings.map(decodePolyline);
    return { rings, bbox: getBoundingBox(rings[0] ?? []) };
  }),
);
