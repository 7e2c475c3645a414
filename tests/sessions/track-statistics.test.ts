import fc from 'fast-check';
import { getDestination } from '@/geometry/coordinates';
import { measureTrack, removeBadFixes } from '@/sessions/track-statistics';
import * as serverRules from '../../server/src/sessions/track-statistics';
import { createFixes } from './support/factories';

it.each([
  ['distance', { distanceM: expect.closeTo(309, 0) }],
  ['top speed', { topKn: 10 }],
])('leaves a (0, 0) fix out of the %s of 60 s at 10 kn', (_name, expected) => {
  const fixes = createFixes(61).map((fix, index) => (index === 30 ? { ...fix, lat: 0, lon: 0 } : fix));

  expect(measureTrack(removeBadFixes(fixes))).toMatchObject(expected);
});

it('gives the same statistics as the server on tracks with jumps, gaps and missing speeds', () => {
  const faultArbitrary = fc.record({
    displacementM: fc.constantFrom(0, 0, 0, 20, 60, 5000),
    delayMs: fc.constantFrom(0, 0, 0, 0, 1000, 200_000, 900_000),
    speedKn: fc.option(fc.nat(100), { freq: 2 }),
  });
  const property = fc.property(
    fc.array(faultArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
    (faults) => {
      const points = createFixes(faults.length).map((fix, index) => {
        const { displacementM, delayMs, speedKn } = faults[index]!;
        return { ...getDestination(fix, displacementM, 90), timeMs: fix.timeMs + delayMs, speedKn };
      });
      const serverTrack = serverRules.smoothSpeeds(serverRules.removeBadFixes(points));
      const expected = serverRules.measureTrack(serverRules.splitAtGaps(serverTrack));

      expect(measureTrack(removeBadFixes(points))).toEqual(
        Object.fromEntries(Object.entries(expected).map(([name, value]) => [name, expect.closeTo(value, 6)])),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
