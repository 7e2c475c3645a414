import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  getSetEndDelayS,
  getWakeDelayS,
  getWakeHeightM,
  getWakePeriodS,
  getWakeQuality,
} from './wake-model.js';

const REFERENCE_WAKES = [
  { lengthM: 300, speedKn: 18, distanceM: 1000, heightM: 0.42, quality: 7, periodS: 4.9, delayS: 264 },
  { lengthM: 300, speedKn: 18, distanceM: 3000, heightM: 0.29, quality: 5, periodS: 4.9, delayS: 791 },
  { lengthM: 340, speedKn: 22, distanceM: 1000, heightM: 0.53, quality: 9, periodS: 5.9, delayS: 216 },
  { lengthM: 140, speedKn: 18, distanceM: 500, heightM: 0.41, quality: 7, periodS: 4.9, delayS: 132 },
  { lengthM: 250, speedKn: 12, distanceM: 1000, heightM: 0.11, quality: 2, periodS: 3.2, delayS: 395 },
  { lengthM: 43, speedKn: 35, distanceM: 1000, heightM: 0.19, quality: 3, periodS: 9.4, delayS: 136 },
];

const TANKER = {
  lengthM: 250,
  beamM: 44,
  draughtM: 13,
  speedKn: 12,
  waterSpeedKn: 12,
  isShallowChannel: false,
};

const sourceArbitrary = fc.record({
  lengthM: fc.integer({ min: 10, max: 460 }),
  beamM: fc.integer({ min: 3, max: 70 }),
  draughtM: fc.integer({ min: 1, max: 25 }),
  speedKn: fc.integer({ min: 8, max: 45 }),
  waterSpeedKn: fc.integer({ min: 0, max: 45 }),
  isShallowChannel: fc.boolean(),
});

describe.each(REFERENCE_WAKES)('$lengthM m at $speedKn kn, $distanceM m away', (wake) => {
  const heightM = getWakeHeightM({ ...TANKER, ...wake, waterSpeedKn: wake.speedKn }, wake.distanceM);

  it(`is ${wake.heightM} m high`, () => expect(heightM).toBeCloseTo(wake.heightM, 2));
  it(`has quality ${wake.quality}`, () => expect(getWakeQuality(heightM)).toBe(wake.quality));
  it(`has a period of ${wake.periodS} s`, () =>
    expect(getWakePeriodS(wake.speedKn)).toBeCloseTo(wake.periodS, 1));
  it(`arrives ${wake.delayS} s after the pass`, () => {
    expect(getWakeDelayS(wake.speedKn, wake.distanceM)).toBeCloseTo(wake.delayS, 0);
  });
});

describe('getWakeHeightM', () => {
  it.each([
    { draughtM: 13, heightM: '0.58', quality: 10 },
    { draughtM: 7.5, heightM: '0.33', quality: 6 },
  ])('gives quality $quality to a tanker that draws $draughtM m in a channel', (expected) => {
    const heightM = getWakeHeightM({ ...TANKER, draughtM: expected.draughtM, isShallowChannel: true }, 1000);
    expect([heightM.toFixed(2), getWakeQuality(heightM)]).toEqual([expected.heightM, expected.quality]);
  });

  it.each([true, false])('ignores the speed over ground when isShallowChannel is %s', (isShallowChannel) => {
    const source = { ...TANKER, isShallowChannel };
    expect(getWakeHeightM({ ...source, speedKn: 15 }, 1000)).toBe(getWakeHeightM(source, 1000));
  });

  it('never increases with distance', () => {
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(5000), fc.nat(5000), (source, distanceM, extraM) => {
        expect(getWakeHeightM(source, distanceM + extraM)).toBeLessThanOrEqual(
          getWakeHeightM(source, distanceM),
        );
      }),
      { seed: 1 },
    );
  });

  it('is finite on the track itself', () => {
    fc.assert(
      fc.property(sourceArbitrary, (source) => {
        expect(getWakeHeightM(source, 0)).toBeLessThan(Infinity);
      }),
      { seed: 1 },
    );
  });
});

describe('getSetEndDelayS', () => {
  it('ends the set of a 300 m ship at 18 kn 464 s after it passes 1 km off', () => {
    expect(getSetEndDelayS({ lengthM: 300, speedKn: 18 }, 1000)).toBeCloseTo(464, 0);
  });

  it('gives every set at least 2 min', () => {
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(5000), (source, distanceM) => {
        expect(getSetEndDelayS(source, distanceM)).toBeGreaterThanOrEqual(
          getWakeDelayS(source.speedKn, distanceM) + 120,
        );
      }),
      { seed: 1 },
    );
  });
});
