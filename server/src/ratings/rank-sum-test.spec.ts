import { describe, expect, it } from 'vitest';
import { getRankSumPValue } from './rank-sum-test.js';

describe('getRankSumPValue', () => {
  // Three values among six have 20 arrangements, of which 1, 1, 2 and 3 have 0, 1, 2 and 3 inversions.
  it.each([
    [[4, 5, 6], [1, 2, 3], 1 / 20],
    [[3, 5, 6], [1, 2, 4], 2 / 20],
    [[2, 5, 6], [1, 3, 4], 4 / 20],
    [[1, 5, 6], [2, 3, 4], 7 / 20],
    [[1, 2, 3], [4, 5, 6], 1],
    [[3, 5, 6], [1, 2, 3], 2 / 20],
  ])('for %j above %j is %d', (higher, lower, expected) => {
    expect(getRankSumPValue(higher, lower)).toBeCloseTo(expected, 10);
  });
});
