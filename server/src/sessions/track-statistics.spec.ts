import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createBoatTrack } from '../../test/support/sessions.js';
import { getDestination } from '../common/geometry.js';
import { type BoatFix, measureTrack, removeBadFixes, smoothSpeeds } from './track-statistics.js';

const MINUTE_AT_10_KN = createBoatTrack({ speedKn: 10, fromS: 0, toS: 60 });
const NULL_ISLAND = { lat: 0, lon: 0 };

function measureFixes(fixes: BoatFix[]) {
  const { durationS, distanceM, topKn } = measureTrack([smoothSpeeds(removeBadFixes(fixes))]);
  return { durationS, distanceM: Math.round(distanceM), topKn: Number(topKn.toFixed(1)) };
}

function replaceFix(fixes: BoatFix[], index: number, changes: Partial<BoatFix>) {
  return fixes.with(index, { ...fixes[index]!, ...changes });
}

describe.each([
  ['reported speeds', MINUTE_AT_10_KN],
  ['impossible speeds', MINUTE_AT_10_KN.map((fix) => ({ ...fix, speedKn: 1e308 }))],
  ['no speeds', MINUTE_AT_10_KN.map((fix) => ({ ...fix, speedKn: null }))],
])('60 s at 10 kn with %s', (_name, fixes: BoatFix[]) => {
  const expected = { durationS: 60, distanceM: 309, topKn: 10 };

  it('is 309 m', () => {
    expect(measureFixes(fixes)).toEqual(expected);
  });

  it('is the same with a (0, 0) fix', () => {
    expect(measureFixes(replaceFix(fixes, 30, NULL_ISLAND))).toEqual(expected);
  });

  it('is the same with one fix displaced by any distance over 100 m', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 59 }),
      fc.integer({ min: 100, max: 1e6 }),
      fc.integer({ min: 0, max: 359 }),
      (index, distanceM, bearingDeg) => {
        const position = getDestination(fixes[index]!, distanceM, bearingDeg);
        expect(measureFixes(replaceFix(fixes, index, position))).toEqual(expected);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it('is the same with one reported speed of 400 kn', () => {
    expect(measureFixes(replaceFix(fixes, 0, { speedKn: 400 }))).toEqual(expected);
  });

  it('is the same with repeated and reordered fixes', () => {
    expect(measureFixes([...fixes.toReversed(), ...fixes])).toEqual(expected);
  });

  it.each([0, 60])('loses one second to an outlier at index %i', (index) => {
    expect(measureFixes(replaceFix(fixes, index, NULL_ISLAND))).toEqual({
      ...expected,
      durationS: 59,
      distanceM: 304,
    });
  });
});

it('drops a run of outliers that agree with each other', () => {
  const fixes = MINUTE_AT_10_KN.map((fix, index) =>
    index >= 10 && index < 20 ? { ...fix, ...NULL_ISLAND } : fix,
  );

  expect(measureFixes(fixes).distanceM).toBe(309);
});

it('drops an outlier that follows a long gap', () => {
  const later = createBoatTrack({ speedKn: 10, fromS: 600, toS: 630 });
  const fixes = [...MINUTE_AT_10_KN, ...later];

  const displaced = replaceFix(fixes, 61, getDestination(later[0]!, 5000, 90));

  expect(measureFixes(displaced)).toEqual(measureFixes(fixes));
});

describe.each([0, 0.3, null])('20 min at rest with 1 m of noise and a reported speed of %s', (speedKn) => {
  const track = createBoatTrack({ fromS: 0, toS: 1200 });
  const bearingsDeg = fc.sample(fc.noBias(fc.nat(359)), { seed: 1, numRuns: track.length });
  const fixes = track.map((fix, index) => ({
    ...fix,
    ...getDestination(fix, 1, bearingsDeg[index]!),
    speedKn,
  }));
  const { distanceM, avgKn, topKn } = measureTrack([smoothSpeeds(fixes)]);

  it('covers at most 2 m', () => {
    expect(distanceM).toBeLessThanOrEqual(2);
  });

  it('has a top speed under 1 kn', () => {
    expect(topKn).toBeLessThan(1);
  });

  it('has an average no higher than its top speed', () => {
    expect(avgKn).toBeLessThanOrEqual(topKn);
  });
});

it('measures a drift of 0.2 kn', () => {
  expect(measureFixes(createBoatTrack({ speedKn: 0.2, fromS: 0, toS: 1200 })).distanceM).toBe(123);
});
