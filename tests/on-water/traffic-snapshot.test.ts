import { computeTrafficSnapshot, getNearestShip } from '@/on-water/traffic-snapshot';
import type { BoatFix, OnWaterVessel } from '@/on-water/types';
import { getBestMeeting } from '@/on-water/wake-meetings';
import { createBoatFix, createShip, createTraffic, getCoordinate, NOW_MS } from './support/factories';

const SHIP_SPEED_M_PER_S = 9.26;
/** Half of the ship's length, plus 60 s of its travel. */
const BOW_ZONE_END_M = 150 + 60 * SHIP_SPEED_M_PER_S;

function getSnapshot(fix: BoatFix, ships: OnWaterVessel[] = [createShip()], nowMs = NOW_MS) {
  return computeTrafficSnapshot(fix, createTraffic(ships), nowMs);
}

function getZoneEntries(fix: BoatFix, ship = createShip()) {
  return getSnapshot(fix, [ship]).contacts[0].zoneEntries.filter(({ timeS }) => timeS <= 90);
}

describe('zone entries', () => {
  it('counts down for a stopped boat in the path of a ship', () => {
    const fix = createBoatFix(0, BOW_ZONE_END_M + 80 * SHIP_SPEED_M_PER_S);
    expect(getZoneEntries(fix)).toEqual([{ zone: 'bow', timeS: expect.closeTo(80, 0) }]);
  });

  it('includes the tow of a tug', () => {
    const tug = createShip({ type: 'other', lengthM: 30, beamM: 10, sog: 6, aisShipType: 32 });
    expect(getZoneEntries(createBoatFix(0, -600), tug)).toEqual([{ zone: 'tow', timeS: 0 }]);
  });

  it('includes where the hull may be when the position of its antenna is unknown', () => {
    const ship = createShip({ antennaToBowM: null });
    expect(getZoneEntries(createBoatFix(0, -380), ship)).toEqual([{ zone: 'stand-off', timeS: 0 }]);
  });

  it('finds none 450 m ahead of a moored 9 m boat', () => {
    const boat = createShip({ type: 'other', lengthM: 9, beamM: 3, sog: 0, heading: 0 });
    expect(getZoneEntries(createBoatFix(0, 450), boat)).toEqual([]);
  });

  it.each([
    ['toward', 350, [{ zone: 'bow', timeS: expect.any(Number) }]],
    ['away from', 10, []],
  ])('follows the arc of a ship that turns %s the boat', (_name, earlierCog, expected) => {
    const earlierFix = { ...getCoordinate(0, -185), timeMs: NOW_MS - 20_000, sog: 18, cog: earlierCog };
    expect(getZoneEntries(createBoatFix(550, 1000), createShip({}, [earlierFix]))).toEqual(expected);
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
    const { contacts } = getSnapshot(createBoatFix(900, 0), [createShip({ timeMs: NOW_MS - ageS * 1000 })]);
    expect(contacts[0].marginM).toBe(expectedM);
  });

  it('is advanced along its course', () => {
    const { contacts } = getSnapshot(createBoatFix(0, 0), [createShip({ timeMs: NOW_MS - 100_000 })]);
    expect(contacts[0].position).toEqual([expect.closeTo(0), expect.closeTo(926)]);
  });

  it('is aged by the clock of the server', () => {
    const traffic = createTraffic([createShip()], { serverClockOffsetMs: 3_600_000 });
    expect(
      computeTrafficSnapshot(createBoatFix(900, 0), traffic, NOW_MS - 3_590_000).contacts[0].fixAgeS,
    ).toBe(10);
  });

  it('is dropped after 20 minutes under way', () => {
    expect(getSnapshot(createBoatFix(0, 0), [createShip({ timeMs: NOW_MS - 1_200_000 })]).contacts).toEqual(
      [],
    );
  });
});

describe('an old boat fix', () => {
  const fix = createBoatFix(-2000, 0, { courseDeg: 90, speedMPerS: 10 });
  const mooredShip = createShip({ sog: 0, heading: 0 });

  it('is advanced along its course', () => {
    expect(getSnapshot(fix, [mooredShip], NOW_MS + 20_000).contacts[0].position[0]).toBeCloseTo(1800, 0);
  });

  it('stops being advanced after 30 s, and does not jump back', () => {
    expect(getSnapshot(fix, [mooredShip], NOW_MS + 45_000).contacts[0].position[0]).toBeCloseTo(1700, 0);
  });
});

describe('wake meeting', () => {
  it('matches the shore forecast for a stopped boat 1 km abeam', () => {
    expect(getSnapshot(createBoatFix(1000, 0)).wakeMeetings[0]).toMatchObject({
      timeS: expect.closeTo(264, 0),
      heightM: expect.closeTo(0.42),
    });
  });

  it.each([
    ['sooner', { timeS: expect.closeTo(132, 0) }],
    ['larger', { heightM: expect.closeTo(0.525) }],
  ])('is %s for a boat that closes on the track', (_name, expected) => {
    const { wakeMeetings } = getSnapshot(createBoatFix(1000, 0, { courseDeg: 270, speedMPerS: 3.79 }));
    expect(wakeMeetings[0]).toMatchObject(expected);
  });

  it('never comes for a boat that outruns the wake', () => {
    expect(getSnapshot(createBoatFix(1000, 0, { courseDeg: 90, speedMPerS: 5 })).wakeMeetings).toEqual([]);
  });

  it('is not offered beyond a zone', () => {
    expect(getSnapshot(createBoatFix(150, 1500)).wakeMeetings).toEqual([]);
  });

  it('is not offered where the ship was still on another course', () => {
    const turn = { ...getCoordinate(0, 0), timeMs: NOW_MS - 10_000, sog: 18, cog: 90 };
    expect(getSnapshot(createBoatFix(1000, -1000), [createShip({}, [turn])]).wakeMeetings).toEqual([]);
  });

  it('is not offered on the hull of another ship', () => {
    const anchoredTanker = createShip({
      mmsi: 2,
      type: 'tanker',
      ...getCoordinate(500, 0),
      sog: 0,
      heading: 0,
    });
    const fix = createBoatFix(1000, 0, { courseDeg: 270, speedMPerS: 3.79 });
    expect(getSnapshot(fix, [createShip(), anchoredTanker]).wakeMeetings).toEqual([]);
  });

  it.each([
    [2300, 606],
    [4990, 1316],
  ])('is timed %d m from the track', (eastM, expectedS) => {
    expect(getSnapshot(createBoatFix(eastM, 0)).wakeMeetings[0].timeS).toBeCloseTo(expectedS, -1);
  });

  it('is timed for a ship that is still 15 min from passing', () => {
    expect(getSnapshot(createBoatFix(1000, 900 * SHIP_SPEED_M_PER_S)).wakeMeetings[0].timeS).toBeCloseTo(
      1164,
      -1,
    );
  });

  it.each([
    [20, [0]],
    [35, []],
  ])('is listed as arrived for 30 s, checked after %d s', (delayS, expectedTimesS) => {
    const fix = createBoatFix(1000, 0);
    const previous = getSnapshot(fix, [createShip()], NOW_MS + 263_000);
    const nowMs = NOW_MS + (264 + delayS) * 1000;
    const { wakeMeetings } = computeTrafficSnapshot(fix, createTraffic([createShip()]), nowMs, previous);
    expect(wakeMeetings.map(({ timeS }) => timeS)).toEqual(expectedTimesS);
  });
});

describe('a small wake 18 s before a large one', () => {
  const small = createShip({ mmsi: 1, lengthM: 120, sog: 12, ...getCoordinate(-900, 1457) });
  const large = createShip({ mmsi: 2, lengthM: 340, sog: 22, ...getCoordinate(500, -341) });
  const { wakeMeetings, waitBands } = getSnapshot(createBoatFix(0, 0), [large, small]);

  it('has a time for each', () => {
    expect(wakeMeetings.map(({ timeS }) => Math.round(timeS))).toEqual([120, 138]);
  });

  it('has the large one as the best', () => {
    expect(getBestMeeting(wakeMeetings)?.contact.vessel.mmsi).toBe(2);
  });

  it('has wait bands for each', () => {
    expect(waitBands.map((bands) => bands.length)).toEqual([2, 2]);
  });
});

it('lists no more than the next three wakes', () => {
  const ships = [4, 3, 2, 1].map((mmsi) => createShip({ mmsi, ...getCoordinate(0, -1500 * mmsi) }));
  const { wakeMeetings } = getSnapshot(createBoatFix(1000, 0), ships);
  expect(wakeMeetings.map(({ contact }) => contact.vessel.mmsi)).toEqual([1, 2, 3]);
});

describe('the nearest ship', () => {
  const distantShip = createShip({ mmsi: 1, ...getCoordinate(1000, -5000) });

  it.each([
    ['is an anchored tanker rather than the ship whose wake is next', { type: 'tanker' } as const, 2],
    ['is not a moored dinghy', { type: 'other', lengthM: 5, beamM: 2 } as const, 1],
  ])('%s', (_name, details, expectedMmsi) => {
    const nearHull = createShip({ mmsi: 2, ...getCoordinate(-330, 0), sog: 0, heading: 0, ...details });
    expect(getNearestShip(getSnapshot(createBoatFix(0, 0), [distantShip, nearHull]))?.vessel.mmsi).toBe(
      expectedMmsi,
    );
  });
});

describe('wait bands', () => {
  const fix = createBoatFix(1000, 0);

  it('lie on both arms of a lone ship', () => {
    expect(getSnapshot(fix).waitBands.flat()).toHaveLength(2);
  });

  it('are not offered behind a ship whose fix is 5 minutes old', () => {
    expect(getSnapshot(fix, [createShip({ timeMs: NOW_MS - 300_000 })]).waitBands.flat()).toEqual([]);
  });

  it.each([
    ['zone', createShip({ mmsi: 2, ...getCoordinate(-230, -600), lengthM: 20, beamM: 5, sog: 0, cog: null })],
    [
      'security ring',
      createShip({ mmsi: 2, ...getCoordinate(-700, -600), type: 'tanker', sog: 0, heading: 270 }),
    ],
  ])('leave out the one that touches the %s of another ship', (_name, otherShip) => {
    expect(getSnapshot(fix, [createShip(), otherShip]).waitBands.flat()).toHaveLength(1);
  });
});
