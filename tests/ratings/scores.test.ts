import fc from 'fast-check';
import { getNeutralScores } from '@/ratings/scores';

describe('getNeutralScores', () => {
  it.each([
    [7, 1, { size: 7, shape: 7, length: 7 }],
    [7, 1.04, { size: 8, shape: 7, length: 7 }],
    [6, 0.5, { size: 3, shape: 3, length: 3 }],
    [0, 1, { size: 1, shape: 1, length: 1 }],
    [9, 2, { size: 10, shape: 10, length: 10 }],
  ])('for quality %i and a correction of %d is %j', (quality, correction, expected) => {
    expect(getNeutralScores(quality, correction)).toEqual(expected);
  });

  it('is within a sixth of a point of the mean that leaves the correction unchanged', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 30, max: 300 }), (quality, percent) => {
        const neutralMean = (quality * percent) / 100;
        fc.pre(neutralMean <= 10);
        const { size, shape, length } = getNeutralScores(quality, percent / 100);
        expect(Math.abs((size + shape + length) / 3 - neutralMean)).toBeLessThan(0.17);
      }),
      { seed: 1 },
    );
  });
});
