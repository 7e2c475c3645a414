import { groupBy, sortBy } from 'es-toolkit';
import { toLonLat } from '../../common/geometry.js';
import { getBoundingBox } from '../../geography/boxes.js';
import { findCoverageRegion } from '../../geography/coverage.js';
import type { SourceHealth } from '../../reception/feed-status.schemas.js';
import { isUnderWay, type Vessel } from '../vessel.js';
import { listSourceProblems } from './source-problems.js';

export interface FeedCheck {
  lines: string[];
  /** Whether the source delivered a vessel inside coverage, and is still connected. */
  isUsable: boolean;
}

/** Describes what one source delivered, where, and what is wrong with it. */
export function describeFeedCheck(name: string, health: SourceHealth, vessels: Vessel[]): FeedCheck {
  const { acceptedCount, rejectedCounts, delayS } = health;
  const rejections = Object.entries(rejectedCounts).filter(([, count]) => count > 0);
  const sizedCount = vessels.filter(({ lengthM }) => lengthM !== null).length;
  const lines = [
    `Records accepted: ${acceptedCount}`,
    `Records rejected: ${rejections.map(([cause, count]) => `${count} ${cause}`).join(', ') || 0}`,
    `Delay: ${delayS === null ? 'unknown, no vessel is under way' : `${delayS} s`}`,
    `Vessels: ${vessels.length} (${vessels.filter(isUnderWay).length} under way, ${sizedCount} with a known length)`,
    ...describeRegions(vessels).map((line) => `  ${line}`),
    ...listProblems(health, vessels).map((problem) => `Problem: ${problem}`),
  ];
  return {
    lines: [name, ...lines.map((line) => `  ${line}`)],
    isUsable: health.isConnected && vessels.length > 0,
  };
}

function describeRegions(vessels: Vessel[]): string[] {
  const vesselsByRegion = groupBy(vessels, (vessel) => findCoverageRegion(vessel)?.name ?? '');
  return sortBy(Object.entries(vesselsByRegion), [([, { length }]) => -length]).map(
    ([regionName, regionVessels]) => {
      const [west, south, east, north] = getBoundingBox(regionVessels.map(toLonLat)).map((value) =>
        value.toFixed(2),
      );
      return `${regionName}: ${regionVessels.length}, latitude ${south} to ${north}, longitude ${west} to ${east}`;
    },
  );
}

function listProblems(health: SourceHealth, vessels: Vessel[]): string[] {
  const problems = listSourceProblems(health);
  if (vessels.length > 0) return problems;
  if (health.rejectedCounts.uncovered > 0)
    return [...problems, 'Every position is outside the coverage regions.'];
  return problems.length > 0
    ? problems
    : ['No vessel reported a position. Listen for longer with --seconds.'];
}
