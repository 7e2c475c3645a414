import { once, range } from 'es-toolkit';
import type { Coordinate } from '../../src/common/geometry.js';
import { COVERAGE_REGIONS, type CoverageRegion, findCoverageRegion } from '../../src/geography/coverage.js';
import { isOnLand } from '../../src/geography/land.js';
import type { RecordSource } from './record-source.js';

const FIRST_MMSI = 999_100_001;
const GRID_SIZE = 40;

const getAnchorages = once(() => COVERAGE_REGIONS.map(findAnchorage));

/** One small boat at anchor in each coverage region, which keeps the feed live there with no ship under way. */
export const getAnchoredBoatRecords: RecordSource = (_fromMs, toMs) =>
  getAnchorages().map((anchorage, index) => ({
    mmsi: FIRST_MMSI + index,
    name: `SURVEY LAUNCH ${index + 1}`,
    type: 'other',
    lengthM: 14,
    beamM: 4,
    sog: 0,
    cog: 0,
    ...anchorage,
    updatedAt: new Date(toMs).toISOString(),
  }));

function findAnchorage(region: CoverageRegion): Coordinate {
  const [west, south, east, north] = region.bbox;
  const fractions = range(1, GRID_SIZE).map((index) => index / GRID_SIZE);
  const candidates = fractions
    .flatMap((y) =>
      fractions.map((x) => ({ lat: south + y * (north - south), lon: west + x * (east - west) })),
    )
    .filter((candidate) => findCoverageRegion(candidate) === region);
  const anchorage = candidates.find((candidate) => !isOnLand(candidate)) ?? candidates[0];
  if (!anchorage) throw new Error(`No grid point lies in coverage region ${region.id}`);
  return anchorage;
}
