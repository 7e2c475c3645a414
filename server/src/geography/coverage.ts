import { clipPolygon } from 'lineclip';
import { z } from 'zod';
import { type BoundingBox, type Coordinate, type LonLat, toLonLat } from '../common/geometry.js';
import { getBoundingBox, hasBoxOverlap, isInBox } from './boxes.js';
import { lonLatSchema, readDataFile } from './bundled-data.js';
import { crossesWestwardRay, type Edge, getRingEdges } from './edge-index.js';

export interface CoverageRegion {
  id: string;
  name: string;
  /** Whether ships run in a dredged channel, where slow ships also make waves. */
  isShallowChannel: boolean;
  ring: LonLat[];
  edges: Edge[];
  bbox: BoundingBox;
}

const coverageFileSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    isShallowChannel: z.boolean(),
    ring: z.array(lonLatSchema).min(3),
  }),
);

export const COVERAGE_REGIONS: readonly CoverageRegion[] = readDataFile(
  'coverage.json',
  coverageFileSchema,
).map((region) => ({ ...region, edges: getRingEdges(region.ring), bbox: getBoundingBox(region.ring) }));

const SHALLOW_REGIONS = COVERAGE_REGIONS.filter(({ isShallowChannel }) => isShallowChannel);

export function findCoverageRegion(coordinate: Coordinate): CoverageRegion | null {
  return COVERAGE_REGIONS.find((region) => isInRegion(coordinate, region)) ?? null;
}

export function isInShallowChannel(coordinate: Coordinate): boolean {
  return SHALLOW_REGIONS.some((region) => isInRegion(coordinate, region));
}

export function findCoverageRegionsInBox(bbox: BoundingBox): CoverageRegion[] {
  return COVERAGE_REGIONS.filter(
    (region) => hasBoxOverlap(region.bbox, bbox) && clipPolygon(region.ring, bbox).length > 0,
  );
}

function isInRegion(coordinate: Coordinate, { bbox, edges }: CoverageRegion): boolean {
  if (!isInBox(coordinate, bbox)) return false;
  const point = toLonLat(coordinate);
  return edges.filter((edge) => crossesWestwardRay(edge, point)).length % 2 === 1;
}
