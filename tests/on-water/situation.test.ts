import { computeSituation } from '@/on-water/situation';
import type { BoatFix, OnWaterVessel } from '@/on-water/types';
import { createBoatFix, createShip, createTraffic, getCoordinate, NOW_MS } from './support/factories';

const SHIP_SPEED_M_PER_S = 9.26;
/** Half of the ship's length, plus 60 s of its travel. */
const BOW_ZONE_END_M = 150 + 60 * SHIP_SPEED_M_PER_S;

function getSituation(fix: BoatFix, ships: OnWaterVessel[] = [createShip()], nowMs = NOW_MS) {
  return computeSituation(fix, createTraffic(ships), nowMs);
}

function getZoneEntries(fix: BoatFix, ship = createShip()) {
  return getSituation(fix, [ship]).contacts[0].zoneEntries;
}

describe('zone entries', () => {
  it('counts down for a stopped boat in the path of a ship', () => {
    const fix = createBoatFix(0, BOW_ZONE_END_M + 80 * SHIP_SPEED_M_PER_S);
    expect(getZoneEntries(fix)).toEqual([{ zone: 'bow', timeS: expect.closeTo(80, 0) }]);
  });

  it('looks no further than 90 s', () => {
    expect(getZoneEntries(createBoatFix(0, BOW_ZONE_END_M + 91 * SHIP_SPEED_M_PER_S))).toEqual([]);
  });

  it('finds none for a boat that keeps pace outside the zones', () => {
    expect(getZoneEntries(createBoatFix(120, 0, { courseDeg: 0, speedMPerS: SHIP_SPEED_M_PER_S }))).toEqual(
      [],
    );
  });

  it('is immediate for a boat that keeps pace inside a zone', () => {
    const fix = createBoatFix(100, 0, { courseDeg: 0, speedMPerS: SHIP_SPEED_M_PER_S });
    expect(getZoneEntries(fix)).toEqual([{ zone: 'stand-off', timeS: 0 }]);
  });

  it('finds none for a boat that passes where the ship no longer is', () => {
    expect(getZoneEntries(createBoatFix(-600, 0, { courseDeg: 90, speedMPerS: 10 }))).toEqual([]);
  });

  it('includes a small moored hull', () => {
    const yacht = createShip({ type: 'other', lengthM: 12, beamM: 4, sog: 0, cog: null });
    expect(getZoneEntries(createBoatFix(-600, 0, { courseDeg: 90, speedMPerS: 10 }), yacht)).toEqual([
      { zone: 'stand-off', timeS: expect.closeTo(50, 0) },
    ]);
  });
});

describe('an old ship fix', () => {
  it.each([
    [0, 0],
    [60, 30],
    [600, 150],
  ])('of %d s adds a margin of %d m', (ageS, expectedM) => {
    const { contacts } = getSituation(createBoatFix(900, 0), [createShip({ timeMs: NOW_MS - ageS * 1000 })]);
    expect(contacts[0].marginM).toBe(expectedM);
  });

  it('is advanced along its course', () => {
    const { contacts } = getSituation(createBoatFix(0, 0), [createShip({ timeMs: NOW_MS - 100_000 })]);
    expect(contacts[0].position).toEqual([expect.closeTo(0), expect.closeTo(926)]);
  });

  it('is aged by the clock of the server', () => {
    const traffic = createTraffic([createShip()], { serverClockOffsetMs: 3_600_000 });
    expect(computeSituation(createBoatFix(900, 0), traffic, NOW_MS - 3_590_000).contacts[0].fixAgeS).toBe(10);
  });

  it('is dropped after 20 minutes under way', () => {
    expect(getSituation(createBoatFix(0, 0), [createShip({ timeMs: NOW_MS - 1_200_000 })]).contacts).toEqual(
      [],
    );
  });
});

describe('an old boat fix', () => {
  const fix = createBoatFix(-2000, 0, { courseDeg: 90, speedMPerS: 10 });
  const mooredShip = createShip({ sog: 0, heading: 0 });

  it('is advanced along its course', () => {
    expect(getSituation(fix, [mooredShip], NOW_MS + 20_000).contacts[0].position[0]).toBeCloseTo(1800, 0);
  });

  it('stays at the last known position after 30 s', () => {
    expect(getSituation(fix, [mooredShip], NOW_MS + 31_000).contacts[0].position[0]).toBeCloseTo(2000, 0);
  });
});

describe('wake meeting', () => {
  it('matches the shore forecast for a stopped boat 1 km abeam', () => {
    expect(getSituation(createBoatFix(1000, 0)).wakeMeeting).toMatchObject({
      timeS: expect.closeTo(264, 0),
      heightM: expect.closeTo(0.42),
    });
  });

  it.each([
    ['sooner', { timeS: expect.closeTo(132, 0) }],
    ['larger', { heightM: expect.closeTo(0.525) }],
  ])('is %s for a boat that closes on the track', (_name, expected) => {
    const { wakeMeeting } = getSituation(createBoatFix(1000, 0, { courseDeg: 270, speedMPerS: 3.79 }));
    expect(wakeMeeting).toMatchObject(expected);
  });

  it('never comes for a boat that outruns the wake', () => {
    expect(getSituation(createBoatFix(1000, 0, { courseDeg: 90, speedMPerS: 5 })).wakeMeeting).toBeNull();
  });

  it('is not offered beyond a zone', () => {
    expect(getSituation(createBoatFix(150, 1500)).wakeMeeting).toBeNull();
  });

  it('is not offered where the ship was still on another course', () => {
    const turn = { ...getCoordinate(0, 0), timeMs: NOW_MS - 10_000, sog: 18, cog: 90 };
    expect(getSituation(createBoatFix(1000, -1000), [createShip({}, [turn])]).wakeMeeting).toBeNull();
  });

  it('is the sooner of two ships', () => {
    const later = createShip({ mmsi: 2, ...getCoordinate(1600, -1500) });
    expect(getSituation(createBoatFix(1000, 0), [later, createShip({ mmsi: 1 })]).wakeMeeting).toMatchObject({
      contact: { vessel: { mmsi: 1 } },
    });
  });
});

describe('wait bands', () => {
  const fix = createBoatFix(1000, 0);

  it('lie on both arms of a lone ship', () => {
    expect(getSituation(fix).waitBands).toHaveLength(2);
  });

  it('are not offered behind a ship whose fix is 5 minutes old', () => {
    expect(getSituation(fix, [createShip({ timeMs: NOW_MS - 300_000 })]).waitBands).toEqual([]);
  });

  it.each([
    ['zone', createShip({ mmsi: 2, ...getCoordinate(-230, -600), lengthM: 20, beamM: 5, sog: 0, cog: null })],
    [
      'security ring',
      createShip({ mmsi: 2, ...getCoordinate(-700, -600), type: 'tanker', sog: 0, heading: 270 }),
    ],
  ])('leave out the one that touches the %s of another ship', (_name, otherShip) => {
    expect(getSituation(fix, [createShip(), otherShip]).waitBands).toHaveLength(1);
  });
});
