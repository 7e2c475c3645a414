import { describe, expect, it } from 'vitest';
import { getDestination } from '../src/common/geometry.js';
import { HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import type { OnWaterTraffic } from '../src/on-water/on-water.schemas.js';
import { MAX_STATIONARY_VESSEL_COUNT } from '../src/on-water/on-water.service.js';
import { createInstallation } from './support/accounts.js';
import { startTestServerWithFeed } from './support/feed.js';
import { getPredictions } from './support/forecast.js';
import { addPlan, lapsePlan } from './support/subscription.js';

/** Open water off West Point, Seattle. */
const BOAT = { lat: 47.68, lon: -122.455 };

async function startSubscriberServer() {
  const server = await startTestServerWithFeed();
  const subscriber = await addPlan(server, await createInstallation(server));
  const requestTraffic = (position: object = BOAT) =>
    server.http.get('/on-water/traffic').query(position).set(subscriber.headers);
  const getTraffic = async (position = BOAT): Promise<OnWaterTraffic> =>
    (await requestTraffic(position).expect(200)).body;
  const findVessel = async (mmsi: number, position = BOAT) =>
    (await getTraffic(position)).vessels.find((vessel) => vessel.mmsi === mmsi);
  return { ...server, subscriber, requestTraffic, getTraffic, findVessel };
}

describe('access to GET /on-water/traffic', () => {
  it('needs a token', async () => {
    const { http } = await startTestServerWithFeed();
    await http.get('/on-water/traffic').query(BOAT).expect(401);
  });

  it('needs a subscription', async () => {
    const server = await startTestServerWithFeed();
    const { headers } = await createInstallation(server);
    await server.http.get('/on-water/traffic').query(BOAT).set(headers).expect(402);
  });

  it.each([
    [11, 200],
    [13, 402],
  ])('responds %d hours after a lapse with %d', async (hourCount, expectedStatus) => {
    const server = await startSubscriberServer();
    await lapsePlan(server, server.subscriber);
    server.clock.timeMs += hourCount * HOUR_MS;
    await server.requestTraffic().expect(expectedStatus);
  });

  it('names a missing coordinate', async () => {
    const { requestTraffic } = await startSubscriberServer();
    expect((await requestTraffic({ lat: 47.68 }).expect(400)).body.fieldErrors).toHaveProperty('lon');
  });
});

describe('GET /on-water/traffic', () => {
  async function getPassingShip() {
    const { injectShip, findVessel } = await startSubscriberServer();
    const { mmsi } = await injectShip({ ...BOAT, distanceM: 500, passInMinutes: 2 });
    return findVessel(mmsi);
  }

  it('gives a passing ship its velocity', async () => {
    expect(await getPassingShip()).toMatchObject({ velocityMPerS: [0, 9.26] });
  });

  it('gives a passing ship its zones', async () => {
    expect(await getPassingShip()).toMatchObject({
      standOffZone: expect.any(Array),
      bowZone: expect.any(Array),
      securityRadiusM: null,
    });
  });

  it('gives a passing ship its wake', async () => {
    expect(await getPassingShip()).toMatchObject({
      wake: { formedSince: null, waitBands: [expect.any(Array), expect.any(Array)] },
    });
  });

  it.each([
    ['short', { type: 'other', lengthM: 15, beamM: 5 } as const],
    ['slow', { sog: 3 }],
    ['of unknown size', { lengthM: null, beamM: null }],
  ])('gives zones but no wake to a hull that is %s', async (_name, ship) => {
    const { injectShip, findVessel } = await startSubscriberServer();
    const { mmsi } = await injectShip({ ...BOAT, distanceM: 500, ...ship });
    expect(await findVessel(mmsi)).toMatchObject({ bowZone: expect.any(Array), wake: null });
  });

  it('gives a wake to a ferry of unknown length, as the forecast does', async () => {
    const { injectShip, findVessel } = await startSubscriberServer();
    const { mmsi } = await injectShip({ ...BOAT, distanceM: 500, type: 'ferry', lengthM: null, beamM: null });
    expect(await findVessel(mmsi)).toMatchObject({ wake: { waitBands: expect.any(Array) } });
  });

  it('gives zones but no wake to a ship behind an island', async () => {
    const { injectShip, findVessel } = await startSubscriberServer();
    const { mmsi } = await injectShip({ lat: 47.66, lon: -122.47 });
    const westOfBainbridgeIsland = { lat: 47.66, lon: -122.595 };
    expect(await findVessel(mmsi, westOfBainbridgeIsland)).toMatchObject({ wake: null });
  });

  it.each([
    ['omits a boat', { type: 'other', lengthM: 15, beamM: 5 } as const, false],
    ['includes a ship with a wake', {}, true],
  ])('%s 13 km away', async (_name, ship, isExpected) => {
    const { injectShip, findVessel } = await startSubscriberServer();
    const { mmsi } = await injectShip({ ...getDestination(BOAT, 13_000, 0), passInMinutes: 0, ...ship });
    expect((await findVessel(mmsi)) !== undefined).toBe(isExpected);
  });

  it('gives no wake to a ship whose course meets land before it passes', async () => {
    const { injectShip, findVessel } = await startSubscriberServer();
    const headingForBainbridgeIsland = { lat: 47.66, lon: -122.47, cog: 270, distanceM: 0, passInMinutes: 0 };
    const { mmsi } = await injectShip(headingForBainbridgeIsland);
    expect(await findVessel(mmsi, { lat: 47.662, lon: -122.595 })).toMatchObject({ wake: null });
  });

  it('keeps a distant moving ship when stationary vessels exceed their limit', async () => {
    const { feed, injectShip, findVessel } = await startSubscriberServer();
    for (let index = 0; index <= MAX_STATIONARY_VESSEL_COUNT; index++) {
      feed.injectShip({ ...BOAT, distanceM: 100 + index, sog: 0, type: 'other', lengthM: 12, beamM: 4 });
    }
    const { mmsi } = await injectShip({ ...BOAT, passInMinutes: 10 });
    expect(await findVessel(mmsi)).toBeDefined();
  });

  it('reports a silent feed as delayed', async () => {
    const { feed, advanceClock, getTraffic } = await startSubscriberServer();
    feed.startSilence();
    await advanceClock(6 * MINUTE_MS);
    expect((await getTraffic()).feedStatus).toBe('delayed');
  });

  it('reports a position outside coverage', async () => {
    const { getTraffic } = await startSubscriberServer();
    expect(await getTraffic({ lat: 25.76, lon: -80.1 })).toMatchObject({
      feedStatus: 'uncovered',
      vessels: [],
    });
  });
});

describe('the wake of a ship that is still far away', () => {
  it('has the height that the forecast gives, although the current differs where the ship is', async () => {
    const server = await startSubscriberServer();
    const admiraltyInlet = { lat: 48.03, lon: -122.625 };
    const ship = { ...admiraltyInlet, sog: 13, cog: 350, distanceM: 1000, passInMinutes: 14 };
    const { mmsi } = await server.injectShip(ship);
    const [prediction] = await getPredictions(server, admiraltyInlet);
    const vessel = await server.findVessel(mmsi, admiraltyInlet);
    const indexAt1Km = 20;
    expect(vessel?.wake?.heightsM[indexAt1Km]).toBeCloseTo(prediction!.heightM, 2);
  });
});
