import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createReports, DOGLEG, OFFSHORE_START } from '../../test/support/route-prediction.js';
import { getDestination } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { toTrack } from '../route-prediction/route-prediction.js';
import { PassFinder } from './passes.js';

const NORTHBOUND = toTrack(createReports([{ cog: 0, sog: 18, minutes: 30 }]));
const ABEAM_SPOT = getDestination(NORTHBOUND[10]!, 1000, 90);

describe('PassFinder', () => {
  it('finds the closest approach', () => {
    const [pass] = new PassFinder(NORTHBOUND).findPasses(ABEAM_SPOT);

    expect(pass).toMatchObject({ distanceM: expect.closeTo(1000, 0), courseDeg: 0 });
  });

  it('adds the travel time of the wake to the time of the pass', () => {
    const [pass] = new PassFinder(NORTHBOUND).findPasses(ABEAM_SPOT);

    expect((pass!.arrivalTimeMs - 10 * MINUTE_MS) / SECOND_MS).toBeCloseTo(264, 0);
  });

  it('finds one pass of a straight track on any course, at the distance of the spot', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -4900, max: 4900 }), (cog, offsetM) => {
        const track = toTrack(createReports([{ cog, sog: 15, minutes: 20 }]));
        const passes = new PassFinder(track).findPasses(getDestination(track[10]!, offsetM, cog + 90));
        expect(passes).toHaveLength(1);
        expect(Math.abs(passes[0]!.distanceM - Math.abs(offsetM))).toBeLessThan(10);
      }),
      { seed: 1 },
    );
  });

  it('finds a pass at the corner of a turn', () => {
    const track = toTrack(createReports(DOGLEG));

    expect(new PassFinder(track).findPasses(getDestination(track[20]!, 800, 315))).toMatchObject([
      { point: track[20] },
    ]);
  });

  it('keeps the closer of two minima within 10 min', () => {
    const track = toTrack(createReports(DOGLEG));
    const insideCorner = getDestination(getDestination(track[20]!, 1500, 90), 900, 180);

    expect(new PassFinder(track).findPasses(insideCorner)).toMatchObject([
      { distanceM: expect.closeTo(900, 0) },
    ]);
  });

  it('finds both passes of a round trip', () => {
    const track = toTrack(
      createReports([
        { cog: 0, sog: 18, minutes: 20 },
        { cog: 180, sog: 18, minutes: 20 },
      ]),
    );

    expect(new PassFinder(track).findPasses(ABEAM_SPOT)).toMatchObject([
      { courseDeg: 0 },
      { courseDeg: 180 },
    ]);
  });

  it.each([
    { end: 'start', spot: getDestination(OFFSHORE_START, 500, 180) },
    { end: 'end', spot: getDestination(NORTHBOUND.at(-1)!, 500, 0) },
  ])('does not count the $end of the track', ({ spot }) => {
    expect(new PassFinder(NORTHBOUND).findPasses(spot)).toEqual([]);
  });

  it('does not interpolate across a gap of more than 20 min', () => {
    expect(new PassFinder([NORTHBOUND[0]!, NORTHBOUND[21]!]).findPasses(ABEAM_SPOT)).toEqual([]);
  });

  it('uses the speed at the pass, not the latest speed', () => {
    const track = toTrack(
      createReports([
        { cog: 0, sog: 7, minutes: 30 },
        { cog: 0, sog: 18, minutes: 10 },
      ]),
    );

    expect(new PassFinder(track).findPasses(ABEAM_SPOT)).toEqual([]);
  });
});
