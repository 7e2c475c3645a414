import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createOutcomes } from '../../test/support/accuracy.js';
import { DAY_MS, MINUTE_MS } from '../common/units.js';
import { AccuracyRecord } from './accuracy-record.js';
import { createAccuracyReport, createLocalAccuracy } from './accuracy-report.js';
import type { ForecastOutcome } from './accuracy-totals.js';
import { getWindowScale } from './window-calibration.js';

function createRecord(outcomes: ForecastOutcome[]) {
  return new AccuracyRecord([], 0).addOutcomes(outcomes, 0);
}

function getScale(outcomes: ForecastOutcome[], { regionId = 'puget-sound', leadMin = 20 } = {}) {
  return getWindowScale(createRecord(outcomes).getWindowScales(regionId), leadMin * MINUTE_MS);
}

describe('window calibration', () => {
  it('makes the window contain about 80% of errors of any spread', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1.5 * MINUTE_MS, max: 6 * MINUTE_MS }), (maxErrorMs) => {
        const outcomes = range(2000).flatMap((index) =>
          createOutcomes(1, { errorMs: (maxErrorMs * index) / 2000 }),
        );

        const insideFraction = (getScale(outcomes) * 2 * MINUTE_MS) / maxErrorMs;

        expect(insideFraction).toBeGreaterThan(0.75);
        expect(insideFraction).toBeLessThan(0.88);
      }),
      { seed: 1, numRuns: 20 },
    );
  });

  it('changes the window little after a few passes', () => {
    expect(getScale(createOutcomes(3, { errorMs: 10 * MINUTE_MS }))).toBeLessThan(1.15);
  });

  it.each([
    { name: 'half', errorMs: 0, expected: 0.5 },
    { name: 'three times', errorMs: 25 * MINUTE_MS, expected: 3 },
  ])('limits the window to $name its width', ({ errorMs, expected }) => {
    expect(getScale(createOutcomes(10_000, { errorMs }))).toBeCloseTo(expected, 1);
  });

  it('does not widen the window for wakes that never came', () => {
    expect(getScale(createOutcomes(500, { errorMs: Infinity }))).toBe(1);
  });

  it.each([{ regionId: 'houston' }, { leadMin: 45 }])('leaves the window of %o unchanged', (other) => {
    expect(getScale(createOutcomes(500, { errorMs: 4 * MINUTE_MS }), other)).toBe(1);
  });

  it.each([
    { leadMin: 2, expected: 1 },
    { leadMin: 15, expected: 1.5 },
    { leadMin: 120, expected: 3 },
  ])('gives the scale $expected at $leadMin min from 1, 2 and 3', ({ leadMin, expected }) => {
    expect(getWindowScale([1, 2, 3], leadMin * MINUTE_MS)).toBe(expected);
  });
});

describe('AccuracyRecord', () => {
  it.each([
    { ageDays: 6, expected: 15 },
    { ageDays: 7, expected: 5 },
  ])('counts $expected forecasts when the first 10 are $ageDays days old', ({ ageDays, expected }) => {
    const record = createRecord(createOutcomes(10)).addOutcomes(createOutcomes(5), ageDays * DAY_MS);

    expect(record.getCounts('puget-sound', 20).forecastCount).toBe(expected);
  });
});

describe('createLocalAccuracy', () => {
  it('gives no figure for 99 forecasts', () => {
    expect(createLocalAccuracy(createRecord(createOutcomes(99)), 'puget-sound')).toBeNull();
  });

  it('counts a wake that never came as inaccurate', () => {
    const record = createRecord([...createOutcomes(80), ...createOutcomes(20, { errorMs: Infinity })]);

    expect(createLocalAccuracy(record, 'puget-sound')).toMatchObject({
      forecastCount: 100,
      accurateCount: 80,
    });
  });
});

describe('createAccuracyReport', () => {
  it('gives the fractions of each region and lead that has forecasts', () => {
    const record = createRecord([
      ...createOutcomes(6),
      ...createOutcomes(2, { errorMs: 15 * MINUTE_MS }),
      ...createOutcomes(2, { errorMs: Infinity, isPossible: true }),
    ]);

    expect(createAccuracyReport(record)).toMatchObject([
      {
        regionId: 'puget-sound',
        leadMinutes: 20,
        forecastCount: 10,
        accurateFraction: 0.6,
        possibleFraction: 0.2,
        unmarkedTrueFraction: 0.75,
        insideWindowFraction: 0.75,
      },
    ]);
  });
});
