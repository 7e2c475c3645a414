import { describe, expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { getArrivalOffsetMinutes, getObservedOffsetMinutes } from './arrival-offset.js';

describe('getObservedOffsetMinutes', () => {
  it.each([
    [0, 4, 4],
    [4, 0, 4],
    [4, -6, -2],
  ])(
    'with an offset of %i min shown and a wave %i min late gives %i',
    (shownMinutes, lateMinutes, expected) => {
      const arrivalTimeMs = 264 * SECOND_MS + shownMinutes * MINUTE_MS;
      const wave = { passTimeMs: 0, speedKn: 18, distanceM: 1000, arrivalTimeMs, lateMinutes };
      expect(getObservedOffsetMinutes(wave)).toBe(expected);
    },
  );
});

describe('getArrivalOffsetMinutes', () => {
  it.each([
    ['is 0 without a timed rating', [], 0],
    ['ignores one outlier', [3, 4, -15], 3],
    ['rounds half a minute toward zero', [-3, -4], -3],
    ['is at most 10 min late', [15], 10],
    ['is at most 10 min early', [-15], -10],
  ])('%s', (_name, offsetsMinutes, expected) => {
    expect(getArrivalOffsetMinutes(offsetsMinutes)).toBe(expected);
  });
});
