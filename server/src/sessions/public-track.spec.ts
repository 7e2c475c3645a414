import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createBoatTrack, OPEN_WATER } from '../../test/support/sessions.js';
import { getDestination, getDistanceM } from '../common/geometry.js';
import { getPublicSegments, HIDDEN_DISTANCE_M } from './public-track.js';

const randomValueArbitrary = fc.double({ min: 0, max: 0.999, noNaN: true });

it('keeps no point within 500 m of either end, for any track', () => {
  const offsetsArbitrary = fc.array(fc.tuple(fc.nat(2000), fc.nat(359)), { minLength: 2, maxLength: 60 });
  const property = fc.property(offsetsArbitrary, randomValueArbitrary, (offsets, randomValue) => {
    const track = offsets.map(([distanceM, bearingDeg], index) => ({
      ...getDestination(OPEN_WATER, distanceM, bearingDeg),
      timeMs: index,
      speedKn: 10,
    }));
    const visiblePoints = getPublicSegments(track, () => randomValue).flat();
    for (const end of [track[0]!, track.at(-1)!]) {
      expect(visiblePoints.filter((point) => getDistanceM(point, end) < HIDDEN_DISTANCE_M)).toEqual([]);
    }
  });
  fc.assert(property, { seed: 1 });
});

it('splits the line where the boat returns to its launch', () => {
  const outward = createBoatTrack({ speedKn: 10, fromS: 0, toS: 300 });
  const loop = [...outward, ...outward.toReversed()];
  const track = [...loop, ...loop].map((point, index) => ({ ...point, timeMs: index * 1000 }));

  expect(getPublicSegments(track)).toHaveLength(2);
});

it('varies the distance from the launch to the first visible point', () => {
  const track = createBoatTrack({ speedKn: 10 });

  const [first, second] = [0.1, 0.5].map((randomValue) => getPublicSegments(track, () => randomValue)[0]![0]);

  expect(first).not.toEqual(second);
});

it('keeps nothing of a short track', () => {
  expect(getPublicSegments(createBoatTrack({ speedKn: 2 }))).toEqual([]);
});
