import { expect, it } from 'vitest';
import { createBoatTrack, createShipTrack, PASS_TIME_MS } from '../../test/support/sessions.js';
import { METERS_PER_FOOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import type { VesselTrack } from '../vessels/vessel-history.js';
import { checkCrossing } from './verification.js';
import { findWakeCrossings } from './wake-crossings.js';

/** With the default ship, the wake reaches the boat 38 s after the pass. */
function checkFirstMeeting({
  boat = createBoatTrack(),
  ship = createShipTrack(),
  others = [] as VesselTrack[],
} = {}) {
  return checkCrossing(findWakeCrossings(boat, ship)[0]!, boat, ship, [ship, ...others]);
}

it('passes a wake met 400 ft off the hull', () => {
  expect(checkFirstMeeting()).toMatchObject({
    inZone: false,
    failure: null,
    minDistanceM: expect.closeTo(400 * METERS_PER_FOOT, 0),
  });
});

it.each([
  [299, 'stand-off-zone'],
  [301, null],
])('at %i ft off the hull gives the failure %s', (clearanceFt, expected) => {
  expect(checkFirstMeeting({ ship: createShipTrack({ clearanceFt }) }).failure).toBe(expected);
});

it('fails in the stand-off zone of another hull, even a short one at rest', () => {
  const anchored = createShipTrack({ mmsi: 2, clearanceFt: 200, sog: 0, lengthM: 30, type: 'other' });

  expect(checkFirstMeeting({ others: [anchored] })).toMatchObject({
    inZone: true,
    failure: 'stand-off-zone',
  });
});

it.each([
  [120, 'bow-zone'],
  [160, null],
])('ahead of a second ship that passes %i s later gives the failure %s', (delayS, expected) => {
  const follower = createShipTrack({
    mmsi: 2,
    clearanceFt: 0,
    passTimeMs: PASS_TIME_MS + delayS * SECOND_MS,
  });

  expect(checkFirstMeeting({ others: [follower] }).failure).toBe(expected);
});

it.each([
  [52, null],
  [32, 'stand-off-zone'],
])('400 m astern of a tug of AIS type %i gives the failure %s', (aisShipType, expected) => {
  const tug = createShipTrack({
    mmsi: 2,
    type: 'other',
    lengthM: 30,
    aisShipType,
    clearanceFt: 0,
    sog: 6,
    passTimeMs: PASS_TIME_MS - 90 * SECOND_MS,
  });

  expect(checkFirstMeeting({ others: [tug] }).failure).toBe(expected);
});

it('applies no security ring to a ferry', () => {
  expect(checkFirstMeeting({ ship: createShipTrack({ type: 'ferry' }) }).failure).toBeNull();
});

it.each([
  [
    'has a gap in the window',
    [...createBoatTrack({ toS: 10 }), ...createBoatTrack({ fromS: 25 })],
    'track-gap',
  ],
  [
    'has a gap over the meeting',
    [...createBoatTrack({ toS: -20 }), ...createBoatTrack({ fromS: 90 })],
    'track-gap',
  ],
  ['ends in the window', createBoatTrack({ toS: 60 }), 'track-gap'],
  ['starts in the window', createBoatTrack({ fromS: 20 }), 'track-gap'],
  ['has a gap after the window', [...createBoatTrack({ toS: 70 }), ...createBoatTrack({ fromS: 200 })], null],
])('classifies a track that %s', (_name, boat, expected) => {
  expect(checkFirstMeeting({ boat }).failure).toBe(expected);
});

it('fails when the ship has no fixes around the pass', () => {
  const ship = createShipTrack();
  const fixes = ship.fixes.filter(({ timeMs }) => Math.abs(timeMs - PASS_TIME_MS) > 4 * MINUTE_MS);

  expect(checkFirstMeeting({ ship: { ...ship, fixes } }).failure).toBe('no-archived-wave');
});
