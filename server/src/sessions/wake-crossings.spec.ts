import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createBoatTrack, createShipTrack, PASS_TIME_MS } from '../../test/support/sessions.js';
import {
  METERS_PER_FOOT,
  METERS_PER_SECOND_PER_KNOT,
  RADIANS_PER_DEGREE,
  SECOND_MS,
} from '../common/units.js';
import { WAKE_HALF_ANGLE_DEG } from '../wakes/wake-model.js';
import { findWakeCrossings } from './wake-crossings.js';

const ONE_KILOMETER_OFF_FT = (1000 - 21) / METERS_PER_FOOT;

it('gives a boat at rest the time and height of the wake model', () => {
  const crossings = findWakeCrossings(
    createBoatTrack(),
    createShipTrack({ clearanceFt: ONE_KILOMETER_OFF_FT }),
  );

  expect(
    crossings.map(({ timeMs, heightM }) => [
      Math.round((timeMs - PASS_TIME_MS) / SECOND_MS),
      heightM.toFixed(2),
    ]),
  ).toEqual([[264, '0.42']]);
});

it('finds the time at which a moving boat is on the arm of the wake', () => {
  const ship = createShipTrack({ clearanceFt: ONE_KILOMETER_OFF_FT });
  const property = fc.property(fc.nat(4), fc.nat(359), (speedKn, courseDeg) => {
    const speedMPerS = speedKn * METERS_PER_SECOND_PER_KNOT;
    const eastMPerS = speedMPerS * Math.sin(courseDeg * RADIANS_PER_DEGREE);
    const northMPerS = speedMPerS * Math.cos(courseDeg * RADIANS_PER_DEGREE);
    const slope = Math.tan(WAKE_HALF_ANGLE_DEG * RADIANS_PER_DEGREE);
    const expectedS = 1000 / (slope * (18 * METERS_PER_SECOND_PER_KNOT - northMPerS) - eastMPerS);

    const crossings = findWakeCrossings(createBoatTrack({ speedKn, courseDeg, toS: 800 }), ship);

    expect(crossings).toHaveLength(1);
    expect(Math.abs((crossings[0]!.timeMs - PASS_TIME_MS) / SECOND_MS - expectedS)).toBeLessThan(2);
  });
  fc.assert(property, { seed: 1 });
});

it('finds a wake that the boat overtakes from behind', () => {
  const boat = createBoatTrack({ speedKn: 30, fromS: -120, toS: 0 });

  expect(findWakeCrossings(boat, createShipTrack())).toHaveLength(1);
});

it('finds the wake of a ship whose latest fixes have not arrived', () => {
  const ship = createShipTrack();
  const fixes = ship.fixes.filter(({ timeMs }) => timeMs <= PASS_TIME_MS - 60 * SECOND_MS);

  expect(findWakeCrossings(createBoatTrack(), { ...ship, fixes })).toHaveLength(1);
});

it('finds the wake of a ferry of unknown length, as the forecast does', () => {
  const ferry = { ...createShipTrack(), type: 'ferry' as const, lengthM: null };

  expect(findWakeCrossings(createBoatTrack(), ferry)).toHaveLength(1);
});

it.each([
  ['short', { lengthM: 60 }],
  ['slow', { sog: 7 }],
  ['of unknown length', { lengthM: null }],
])('ignores a ship that is %s', (_name, options) => {
  expect(findWakeCrossings(createBoatTrack(), createShipTrack(options))).toEqual([]);
});

it('finds nothing when the session ends before the wake arrives', () => {
  expect(findWakeCrossings(createBoatTrack({ toS: 20 }), createShipTrack())).toEqual([]);
});

it('finds nothing in a long gap of the boat’s track', () => {
  const boat = [...createBoatTrack({ toS: -200 }), ...createBoatTrack({ fromS: 200 })];

  expect(findWakeCrossings(boat, createShipTrack())).toEqual([]);
});
