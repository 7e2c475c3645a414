import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getWakeDelayS, getWakeHeightM, getWakePeriodS, getWakeQuality } from './wake-model.js';

const REFERENCE_WAKES = [
  { lengthM: 300, speedKn: 18, distanceM: 1000, heightM: 0.42, quality: 7, periodS: 4.9, delayS: 264 },
  { lengthM: 300, speedKn: 18, distanceM: 3000, heightM: 0.29, quality: 5, periodS: 4.9, delayS: 791 },
  { lengthM: 340, speedKn: 22, distanceM: 1000, heightM: 0.53, quality: 9, periodS: 5.9, delayS: 216 },
  { lengthM: 140, speedKn: 18, distanceM: 500, heightM: 0.41, quality: 7, periodS: 4.9, delayS: 132 },
  { lengthM: 250, speedKn: 12, distanceM: 1000, heightM: 0.11, quality: 2, periodS: 3.2, delayS: 395 },
  { lengthM: 43, speedKn: 35, distanceM: 1000, heightM: 0.19, quality: 3, periodS: 9.4, delayS: 136 },
];

const sourceArbitrary = fc.record({
  lengthM: fc.integer({ min: 10, max: 460 }),
  speedKn: fc.integer({ min: 8, max: 45 }),
  isShallowChannel: fc.boolean(),
});

describe.each(REFERENCE_WAKES)('$lengthM m at $speedKn kn, $distanceM m away', (wake) => {
  const heightM = getWakeHeightM({ ...wake, isShallowChannel: false }, wake.distanceM);

  it(`is ${wake.heightM} m high`, () => expect(heightM).toBeCloseTo(wake.heightM, 2));
  it(`has quality ${wake.quality}`, () => expect(getWakeQuality(heightM)).toBe(wake.quality));
  it(`has a period of ${wake.periodS} s`, () =>
    expect(getWakePeriodS(wake.speedKn)).toBeCloseTo(wake.periodS, 1));
  it(`arrives ${wake.delayS} s after the pass`, () => {
    expect(getWakeDelayS(wake.speedKn, wake.distanceM)).toBeCloseTo(wake.delayS, 0);
  });
});

describe('getWakeHeightM', () => {
  it('keeps the height of a slow tanker in a shallow channel', () => {
    const heightM = getWakeHeightM({ lengthM: 250, speedKn: 12, isShallowChannel: true }, 1000);
    expect([heightM.toFixed(2), getWakeQuality(heightM)]).toEqual(['0.24', 4]);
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
