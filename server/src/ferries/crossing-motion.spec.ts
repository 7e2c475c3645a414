import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS } from '../common/units.js';
import { createCrossingProfile, getProgress } from './crossing-motion.js';

describe('getProgress', () => {
  it('ends at rest at the full length', () => {
    expect(getProgress(createCrossingProfile(9000, 20 * MINUTE_MS), 20 * MINUTE_MS)).toEqual({
      distanceM: 9000,
      speedKn: 0,
    });
  });

  it('covers distance at the speed that it reports', () => {
    const property = fc.property(
      fc.integer({ min: 10, max: 120 }),
      fc.nat(99),
      (durationMinutes, percent) => {
        const profile = createCrossingProfile(9000, durationMinutes * MINUTE_MS);
        const elapsedMs = (profile.durationMs * percent) / 100;
        const distanceM =
          getProgress(profile, elapsedMs + 1000).distanceM - getProgress(profile, elapsedMs).distanceM;
        expect(distanceM).toBeCloseTo(
          getProgress(profile, elapsedMs + 500).speedKn * METERS_PER_SECOND_PER_KNOT,
          1,
        );
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
