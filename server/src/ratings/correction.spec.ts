import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyRating } from './correction.js';

describe('applyRating', () => {
  it.each([
    {
      name: 'keeps 1 when the rating equals the prediction',
      correction: 1,
      score: 7,
      quality: 7,
      expected: 1,
    },
    { name: 'raises it for a better wave', correction: 1, score: 10, quality: 5, expected: 1.1 },
    { name: 'lowers it for a worse wave', correction: 1, score: 0, quality: 5, expected: 0.9 },
    { name: 'divides by 1 at predicted quality 0', correction: 1, score: 4, quality: 0, expected: 1.3 },
    { name: 'clamps at 3', correction: 3, score: 10, quality: 1, expected: 3 },
    { name: 'clamps at 0.3', correction: 0.3, score: 0, quality: 9, expected: 0.3 },
  ])('$name', ({ correction, score, quality, expected }) => {
    const wave = { size: score, shape: score, length: score, predictedQuality: quality };

    expect(applyRating(correction, wave)).toBeCloseTo(expected);
  });

  it('stays between 0.3 and 3 after any series of ratings', () => {
    const score = fc.integer({ min: 0, max: 10 });
    const wave = fc.record({ size: score, shape: score, length: score, predictedQuality: score });

    fc.assert(
      fc.property(fc.array(wave, { maxLength: 50 }), (waves) => {
        const correction = waves.reduce((previous, next) => applyRating(previous, next), 1);
        expect(correction).toBeGreaterThanOrEqual(0.3);
        expect(correction).toBeLessThanOrEqual(3);
      }),
      { seed: 1 },
    );
  });
});
