import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findBestHourIndexes, type HourConditions, scoreHour } from './hour-score.js';

const CALM_HOUR: HourConditions = { isDaylight: true, scheduledQuality: 6, pastQualities: [], windKn: 4 };

describe('scoreHour', () => {
  it.each<[string, Partial<HourConditions>, number]>([
    ['a scheduled wake in calm air', {}, 6],
    ['a breeze', { windKn: 8 }, 5],
    ['an unknown wind', { windKn: null }, 5],
    ['a choppy wind', { windKn: 13 }, 3],
    ['a blown-out hour', { windKn: 20 }, 0],
    ['a dark hour', { isDaylight: false }, 0],
    ['a ship of 8 on half of the days', { scheduledQuality: 0, pastQualities: [8, 0] }, 4],
    ['that ship and the scheduled wake', { pastQualities: [8, 0] }, 7],
  ])('scores %s', (_description, conditions, expectedScore) => {
    expect(scoreHour({ ...CALM_HOUR, ...conditions })).toBe(expectedScore);
  });

  it('never scores more wind higher', () => {
    const quality = fc.integer({ min: 0, max: 10 });
    const property = fc.property(
      quality,
      fc.array(quality),
      fc.nat(40),
      fc.nat(40),
      (scheduledQuality, pastQualities, windKn, extraKn) => {
        const hour = { isDaylight: true, scheduledQuality, pastQualities };
        expect(scoreHour({ ...hour, windKn: windKn + extraKn })).toBeLessThanOrEqual(
          scoreHour({ ...hour, windKn }),
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('findBestHourIndexes', () => {
  it.each<[string, number[], number[] | null]>([
    ['nothing in a flat day', [0, 0.4, 0], null],
    ['the hours around the best', [2, 6, 7, 6.5, 6, 2], [1, 2, 3]],
    ['one hour that stands alone', [3, 7, 3], [1]],
    ['the longer of two equal peaks', [7, 0, 7, 7], [2, 3]],
  ])('finds %s', (_description, scores, expectedIndexes) => {
    expect(findBestHourIndexes(scores)).toEqual(expectedIndexes);
  });
});
