import { describe, expect, it } from 'vitest';
import { createVessel } from '../../test/support/vessels.js';
import { getDistanceM } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { advanceFix, isFixExpired, isFixStale } from './vessel.js';

const FIX_AGES = [
  { sog: 18, ageMinutes: 5.9, isStale: false, isExpired: false },
  { sog: 18, ageMinutes: 6, isStale: true, isExpired: false },
  { sog: 18, ageMinutes: 20, isStale: true, isExpired: true },
  { sog: null, ageMinutes: 20, isStale: true, isExpired: true },
  { sog: 0.1, ageMinutes: 19, isStale: false, isExpired: false },
  { sog: 0.1, ageMinutes: 60, isStale: true, isExpired: true },
];

describe('isFixStale', () => {
  it.each(FIX_AGES)('is $isStale at $sog kn after $ageMinutes min', ({ sog, ageMinutes, isStale }) => {
    expect(isFixStale(createVessel({ sog, timeMs: 0 }), ageMinutes * MINUTE_MS)).toBe(isStale);
  });
});

describe('isFixExpired', () => {
  it.each(FIX_AGES)('is $isExpired at $sog kn after $ageMinutes min', ({ sog, ageMinutes, isExpired }) => {
    expect(isFixExpired(createVessel({ sog, timeMs: 0 }), ageMinutes * MINUTE_MS)).toBe(isExpired);
  });
});

describe('advanceFix', () => {
  it('moves an 18 kn ship 556 m in 60 s', () => {
    const fix = createVessel({ timeMs: 0 });
    expect(getDistanceM(fix, advanceFix(fix, MINUTE_MS))).toBeCloseTo(555.6, 0);
  });

  it('does not move a ship with an unknown course', () => {
    expect(advanceFix(createVessel({ timeMs: 0, cog: null }), MINUTE_MS)).toEqual({
      lat: 47.66,
      lon: -122.46,
    });
  });
});
