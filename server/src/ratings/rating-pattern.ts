import { mean, minBy, range, uniqBy } from 'es-toolkit';
import { isInDirection } from '../forecast/filters.js';
import { directionFilterSchema, type SpotFilters } from '../spots/spot-filters.js';
import type { VesselType } from '../vessels/vessel.js';
import { getRankSumPValue } from './rank-sum-test.js';

const MAX_CONDITION_COUNT = 2;
const MIN_SCORE_DIFFERENCE = 2;
/**
 * Dozens of splits are tested after every rating. This limit comes from simulation, in which random ratings then
 * give a claim, at any time, for fewer than one rider in twenty.
 */
const MAX_P_VALUE = 1 / 3000;
/** No split of fewer ratings can reach `MAX_P_VALUE`. */
const MIN_RATING_COUNT = 14;
/** By how much a further condition must lower the p-value to be named. */
const CONDITION_PENALTY = 4;

export interface ScoredWave {
  /** The mean of the three sliders. */
  score: number;
  courseDeg: number;
  vesselType: VesselType;
  /** On the datum of the tide filters. Null where the spot has no tide. */
  tideFt: number | null;
}

export type PatternFilters = Pick<SpotFilters, 'direction' | 'includeFerries' | 'minTideFt' | 'maxTideFt'>;

export interface RatingPattern {
  filters: PatternFilters;
  /** The mean score of the waves that pass `filters`. */
  matchingScore: number;
  otherScore: number;
  ratingCount: number;
}

interface Split {
  filters: PatternFilters;
  conditionCount: number;
  /** Whether each wave passes `filters`. */
  matches: boolean[];
}

/** Returns the filters that best separate a rider's high scores from the rest, or null if none is significant. */
export function findRatingPattern(waves: ScoredWave[]): RatingPattern | null {
  if (waves.length < MIN_RATING_COUNT) return null;
  const candidates = createSplits(waves).flatMap((split) => {
    const [matchingScores, otherScores] = splitScores(waves, split);
    const [matchingScore, otherScore] = [mean(matchingScores), mean(otherScores)];
    if (matchingScore - otherScore < MIN_SCORE_DIFFERENCE) return [];
    const pValue = getRankSumPValue(matchingScores, otherScores);
    if (pValue > MAX_P_VALUE) return [];
    return {
      pattern: { filters: split.filters, matchingScore, otherScore, ratingCount: waves.length },
      cost: pValue * CONDITION_PENALTY ** split.conditionCount,
    };
  });
  return minBy(candidates, ({ cost }) => cost)?.pattern ?? null;
}

/** Returns each distinct division of `waves` that the spot filters can express, by its simplest filters. */
function createSplits(waves: ScoredWave[]): Split[] {
  const splits = createCandidateFilters(waves)
    .map((filters) => ({ filters, conditionCount: countConditions(filters) }))
    .filter(({ conditionCount }) => conditionCount <= MAX_CONDITION_COUNT)
    .map((split) => ({ ...split, matches: waves.map((wave) => isMatch(wave, split.filters)) }))
    .filter(({ matches }) => matches.includes(true) && matches.includes(false))
    .toSorted((a, b) => a.conditionCount - b.conditionCount);
  return uniqBy(splits, ({ matches }) => matches.map(Number).join(''));
}

function createCandidateFilters(waves: ScoredWave[]): PatternFilters[] {
  const tidesFt = waves.flatMap(({ tideFt }) => tideFt ?? []);
  const limitsFt =
    tidesFt.length > 0 ? range(Math.ceil(Math.min(...tidesFt)), Math.ceil(Math.max(...tidesFt))) : [];
  // Of the limits that give the same split, the first is kept, which is the one that excludes the least.
  const tideRanges = [
    { minTideFt: null, maxTideFt: null },
    ...limitsFt.toReversed().map((maxTideFt) => ({ minTideFt: null, maxTideFt })),
    ...limitsFt.map((minTideFt) => ({ minTideFt, maxTideFt: null })),
  ];
  return directionFilterSchema.options.flatMap((direction) =>
    [true, false].flatMap((includeFerries) =>
      tideRanges.map((tideRange) => ({ direction, includeFerries, ...tideRange })),
    ),
  );
}

function countConditions({ direction, includeFerries, minTideFt, maxTideFt }: PatternFilters): number {
  return [direction !== 'any', !includeFerries, minTideFt !== null, maxTideFt !== null].filter(Boolean)
    .length;
}

export function isMatch({ courseDeg, vesselType, tideFt }: ScoredWave, filters: PatternFilters): boolean {
  const { direction, includeFerries, minTideFt, maxTideFt } = filters;
  const isInTideRange =
    tideFt === null || (tideFt >= (minTideFt ?? -Infinity) && tideFt <= (maxTideFt ?? Infinity));
  return isInDirection(courseDeg, direction) && (includeFerries || vesselType !== 'ferry') && isInTideRange;
}

function splitScores(waves: ScoredWave[], { matches }: Split): [matching: number[], other: number[]] {
  const scores = waves.map(({ score }) => score);
  return [
    scores.filter((_score, index) => matches[index]),
    scores.filter((_score, index) => !matches[index]),
  ];
}
