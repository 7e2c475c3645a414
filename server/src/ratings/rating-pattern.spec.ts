import { clamp, meanBy, range, sum } from 'es-toolkit';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { describe, expect, it } from 'vitest';
import { findRatingPattern, isMatch, type PatternFilters, type ScoredWave } from './rating-pattern.js';

const NO_FILTERS: PatternFilters = {
  direction: 'any',
  includeFerries: true,
  minTideFt: null,
  maxTideFt: null,
};
const RIDER_COUNT = 100;

type GetScore = (wave: ScoredWave, getRandom: () => number) => number;

/** A rider beside a north-south lane with 30% ferries, and a tide between -1 and 11 ft. */
function simulateRatings(seed: number, ratingCount: number, getScore: GetScore): ScoredWave[] {
  const generator = xoroshiro128plus(seed);
  generator.unsafeJump?.();
  const getRandom = () => unsafeUniformIntDistribution(0, 1e6, generator) / 1e6;
  return range(ratingCount).map(() => {
    const wave: ScoredWave = {
      score: 0,
      courseDeg: (getRandom() < 0.5 ? 0 : 180) + 20 * getRandom(),
      vesselType: getRandom() < 0.3 ? 'ferry' : 'cargo',
      tideFt: -1 + 12 * getRandom(),
    };
    return { ...wave, score: clamp(Math.round(3 * getScore(wave, getRandom)) / 3, 0, 10) };
  });
}

/** Approximately normal, with a standard deviation of 1. */
const getNoise = (getRandom: () => number) => sum(range(12).map(getRandom)) - 6;

/** Waves that pass `filters` score 7.5, the rest 3, each give or take 1. */
function plantPattern(filters: Partial<PatternFilters>): GetScore {
  return (wave, getRandom) => (isMatch(wave, { ...NO_FILTERS, ...filters }) ? 7.5 : 3) + getNoise(getRandom);
}

/** Returns the share of riders for whom `isClaim` is true of the pattern after any of their ratings. */
function getClaimShare(
  ratingCount: number,
  getScore: GetScore,
  isClaim: (filters: PatternFilters) => boolean,
) {
  return meanBy(range(RIDER_COUNT), (seed) => {
    const waves = simulateRatings(seed, ratingCount, getScore);
    const hasClaim = range(1, ratingCount + 1).some((count) => {
      const pattern = findRatingPattern(waves.slice(0, count));
      return pattern !== null && isClaim(pattern.filters);
    });
    return Number(hasClaim);
  });
}

/** Requires the planted conditions and no other, with a tide limit within 2 ft. */
function isSamePattern(found: PatternFilters, planted: PatternFilters) {
  const isNear = (a: number | null, b: number | null) =>
    a === null || b === null ? a === b : Math.abs(a - b) <= 2;
  return (
    found.direction === planted.direction &&
    found.includeFerries === planted.includeFerries &&
    isNear(found.minTideFt, planted.minTideFt) &&
    isNear(found.maxTideFt, planted.maxTideFt)
  );
}

describe('findRatingPattern with simulated riders', () => {
  it.each<[Partial<PatternFilters>, number]>([
    [{ direction: 'south' }, 0.95],
    [{ maxTideFt: 5 }, 0.95],
    [{ minTideFt: 6 }, 0.95],
    // These need four waves on the rarer side, which not every rider has among 20.
    [{ includeFerries: false }, 0.8],
    [{ direction: 'south', maxTideFt: 5 }, 0.6],
  ])('finds %j within 20 ratings for at least %d of riders', (filters, minShare) => {
    const planted = { ...NO_FILTERS, ...filters };
    const share = getClaimShare(20, plantPattern(filters), (found) => isSamePattern(found, planted));
    expect(share).toBeGreaterThanOrEqual(minShare);
  });

  it.each<[string, GetScore]>([
    ['uniform', (_wave, getRandom) => 10 * getRandom()],
    ['normal', (_wave, getRandom) => 5 + 2 * getNoise(getRandom)],
    ['either 2 or 9', (_wave, getRandom) => (getRandom() < 0.7 ? 2 : 9) + getNoise(getRandom) / 2],
  ])(
    'makes a claim within 30 ratings for at most 1 rider in 20 whose scores are random and %s',
    (_name, getScore) => {
      const share = getClaimShare(30, getScore, () => true);
      expect(share).toBeLessThanOrEqual(0.05);
    },
  );
});

describe('findRatingPattern', () => {
  const createWaves = (southScore: number, northScore: number): ScoredWave[] =>
    range(16).map((index) => ({
      score: index % 2 ? southScore : northScore,
      courseDeg: index % 2 ? 180 : 0,
      vesselType: 'cargo',
      tideFt: null,
    }));

  it('reports the mean score on each side', () => {
    expect(findRatingPattern(createWaves(8, 3))).toEqual({
      filters: { ...NO_FILTERS, direction: 'south' },
      matchingScore: 8,
      otherScore: 3,
      ratingCount: 16,
    });
  });

  it.each([
    ['equal scores', 5],
    ['a consistent difference of one point', 6],
  ])('finds nothing in %s', (_name, southScore) => {
    expect(findRatingPattern(createWaves(southScore, 5))).toBeNull();
  });
});
