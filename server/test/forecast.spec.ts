import { describe, expect, it } from 'vitest';
import { getBearingDeg, getDestination } from '../src/common/geometry.js';
import { HOUR_MS, METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { predictionsResponseSchema } from '../src/forecast/forecast.schemas.js';
import { findCoverageRegion } from '../src/geography/coverage.js';
import { addSpot, signUp } from './support/accounts.js';
import { startTestServerWithFeed } from './support/feed.js';
import { getForecast, getPredictions, getRecentPredictions, PIN } from './support/forecast.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { startTestServer } from './support/test-server.js';

const GALVESTON_PIN = { lat: 29.338, lon: -94.779 };
/** 300 m at 18 kn, northbound, passing 1 km off the pin in 5 min. Its wake takes 264 s more. */
const SHIP = { ...PIN, distanceM: 1000, passInMinutes: 5 };

async function startServerWithShip(overrides: object = {}) {
  const server = await startTestServerWithFeed();
  return { server, ship: await server.injectShip({ ...SHIP, ...overrides }) };
}

describe('GET /predictions', () => {
  it('gives the wake of a passing ship by the wake model', async () => {
    const { server, ship } = await startServerWithShip();

    const [prediction] = await getPredictions(server);

    expect(prediction).toMatchObject({
      mmsi: ship.mmsi,
      quality: 7,
      heightM: expect.closeTo(0.42),
      periodS: expect.closeTo(4.9, 1),
      distanceM: 1000,
      source: 'dead-reckoning',
      state: 'upcoming',
      filterReason: null,
    });
    expect(Math.abs(Date.parse(prediction!.arrivalTime) - START_TIME_MS - 564 * SECOND_MS)).toBeLessThan(
      SECOND_MS,
    );
  });

  it.each(['gzip', 'identity'])('matches its schema with encoding %s', async (encoding) => {
    const { server } = await startServerWithShip();

    const { body } = await server.http.get('/predictions').query(PIN).set('Accept-Encoding', encoding);

    expect(predictionsResponseSchema.parse(body)).toEqual(body);
    expect(body.predictions).toHaveLength(1);
  });

  it('puts the arrival inside its window', async () => {
    const { server } = await startServerWithShip();

    const [prediction] = await getPredictions(server);

    expect(Date.parse(prediction!.earliestArrivalTime)).toBeLessThan(Date.parse(prediction!.arrivalTime));
    expect(Date.parse(prediction!.latestArrivalTime)).toBeGreaterThan(Date.parse(prediction!.arrivalTime));
  });

  it('orders wakes by arrival, not by pass', async () => {
    const { server, ship: farShip } = await startServerWithShip({ distanceM: 3000 });
    const nearShip = await server.injectShip({ ...SHIP, passInMinutes: 6 });

    expect(await getPredictions(server)).toMatchObject([{ mmsi: nearShip.mmsi }, { mmsi: farShip.mmsi }]);
  });

  it.each([
    { name: 'speed 102.3', sog: 102.3 },
    { name: 'course 360', cog: 360 },
    { name: 'a ship under 8 kn', sog: 7.9 },
    { name: 'a ship under 100 m', lengthM: 99 },
    { name: 'a ship of unknown length', lengthM: null },
    { name: 'a pass beyond 5 km', distanceM: 5050 },
  ])('gives no prediction for $name', async (overrides) => {
    const { server } = await startServerWithShip(overrides);

    expect(await getPredictions(server)).toEqual([]);
  });

  it.each([43, null])('predicts a ferry of length %s', async (lengthM) => {
    const { server } = await startServerWithShip({ type: 'ferry', lengthM });

    expect(await getPredictions(server)).toMatchObject([{ vesselType: 'ferry', lengthM }]);
  });

  it('counts an 18 kn ship 2,000 m away with a 60 s old fix as 1,444 m away', async () => {
    const speedMPerS = 18 * METERS_PER_SECOND_PER_KNOT;
    const passInMinutes = (2000 / speedMPerS - 60) / 60;
    const { server } = await startServerWithShip({ passInMinutes, fixAgeS: 60 });

    const [prediction] = await getPredictions(server);

    const remainingS = (Date.parse(prediction!.passTime) - START_TIME_MS) / SECOND_MS;
    expect(Math.round(remainingS * speedMPerS)).toBe(1444);
  });

  it('multiplies the height by the correction', async () => {
    const { server } = await startServerWithShip();

    expect(await getPredictions(server, { correction: 0.5 })).toMatchObject([
      { heightM: expect.closeTo(0.21), quality: 3 },
    ]);
  });

  it('keeps a filtered wake in the list, with the reason', async () => {
    const { server } = await startServerWithShip();

    expect(await getPredictions(server, { direction: 'south' })).toMatchObject([
      { filterReason: 'direction' },
    ]);
  });

  it('filters by the predicted tide', async () => {
    const { server } = await startServerWithShip();

    expect(await getPredictions(server, { minTideFt: 20 })).toMatchObject([{ filterReason: 'tide' }]);
    expect(await getPredictions(server, { maxTideFt: 20 })).toMatchObject([{ filterReason: null }]);
  });

  it.each([
    { query: '', field: 'lat' },
    { query: 'lat=47', field: 'lon' },
    { query: 'lat=91&lon=0', field: 'lat' },
    { query: 'lat=47&lon=-122&correction=9', field: 'correction' },
    { query: 'lat=47&lon=-122&daylightOnly=yes', field: 'daylightOnly' },
    { query: 'lat=47&lon=-122&minTideFt=5&maxTideFt=1', field: 'maxTideFt' },
    { query: 'spotId=1', field: 'spotId' },
  ])('names $field when it refuses ?$query', async ({ query, field }) => {
    const server = await startTestServer();

    const { body } = await server.http.get(`/predictions?${query}`).expect(400);

    expect(body.fieldErrors).toHaveProperty(field);
  });
});

describe('a wake that is still travelling', () => {
  it('stays in the forecast, from the observed track', async () => {
    const { server, ship } = await startServerWithShip();

    await server.advanceClock(7 * MINUTE_MS);

    const [prediction] = await getPredictions(server);
    expect(prediction).toMatchObject({ source: 'observed', earliestArrivalTime: prediction!.arrivalTime });
    expect(Math.abs(Date.parse(prediction!.arrivalTime) - ship.arrivalTimeMs)).toBeLessThan(SECOND_MS);
  });

  it.each([
    { afterArrivalS: 115, predictionCount: 1 },
    { afterArrivalS: 125, predictionCount: 0 },
  ])(
    'is listed $predictionCount times $afterArrivalS s after its arrival',
    async ({ afterArrivalS, predictionCount }) => {
      const { server, ship } = await startServerWithShip();

      await server.advanceClock(Math.round(ship.arrivalTimeMs) - START_TIME_MS + afterArrivalS * SECOND_MS);

      expect(await getPredictions(server)).toHaveLength(predictionCount);
    },
  );

  it('outlives the vessel, which is dropped after 20 min of silence', async () => {
    const { server } = await startServerWithShip({
      sog: 10,
      distanceM: 4000,
      passInMinutes: -1,
      historyMinutes: 5,
    });
    server.feed.removeInjectedShips();

    await server.advanceClock(21 * MINUTE_MS);

    expect(await getPredictions(server)).toMatchObject([{ source: 'observed' }]);
  });

  it('is not predicted for a dropped vessel that had yet to pass', async () => {
    const { server } = await startServerWithShip({ sog: 9, distanceM: 3000, passInMinutes: 15 });
    server.feed.removeInjectedShips();

    await server.advanceClock(19 * MINUTE_MS);
    expect(await getPredictions(server)).toHaveLength(1);
    await server.advanceClock(MINUTE_MS);
    expect(await getPredictions(server)).toEqual([]);
  });
});

describe('land', () => {
  const start = { lat: 48.1, lon: -122.66 };
  const admiraltyShip = { ...start, cog: getBearingDeg(start, { lat: 48.01, lon: -122.645 }) };

  it.each([
    { side: 'behind', pin: { lat: 48.055, lon: -122.705 }, predictionCount: 0 },
    { side: 'in front of', pin: { lat: 48.055, lon: -122.675 }, predictionCount: 1 },
  ])('gives $predictionCount wakes $side Marrowstone Island', async ({ pin, predictionCount }) => {
    const server = await startTestServerWithFeed();
    await server.injectShip(admiraltyShip);

    expect(await getPredictions(server, pin)).toHaveLength(predictionCount);
  });

  it('stops a ship before it reaches water on the far side', async () => {
    const server = await startTestServerWithFeed();
    await server.injectShip({ ...getDestination(PIN, 2000, 270), cog: 90 });

    expect(await getPredictions(server, { lat: 47.69, lon: -122.245 })).toEqual([]);
  });
});

describe('feed status', () => {
  it.each([
    { silenceS: 300, feedStatus: 'live' },
    { silenceS: 301, feedStatus: 'delayed' },
  ])('is $feedStatus after $silenceS s of silence', async ({ silenceS, feedStatus }) => {
    const server = await startTestServerWithFeed();
    server.feed.startSilence();

    await server.advanceClock(silenceS * SECOND_MS);

    expect(await getForecast(server)).toMatchObject({ feedStatus, predictions: [] });
  });

  it('does not hide a dead Texas feed behind a live Seattle one', async () => {
    const server = await startTestServerWithFeed();
    server.feed.startSilence(findCoverageRegion(GALVESTON_PIN)!.id);

    await server.advanceClock(6 * MINUTE_MS);

    expect(await getForecast(server)).toMatchObject({ feedStatus: 'live' });
    expect(await getForecast(server, GALVESTON_PIN)).toMatchObject({ feedStatus: 'delayed' });
  });

  it('is uncovered, with no prediction, outside the coverage', async () => {
    const newYorkPin = { lat: 40.45, lon: -73.8 };
    const { server } = await startServerWithShip(newYorkPin);

    expect(await getForecast(server, newYorkPin)).toEqual({
      feedStatus: 'uncovered',
      asOf: null,
      predictions: [],
    });
  });
});

describe('prediction ids', () => {
  it('stay the same from the first fix until the wave has passed', async () => {
    const { server } = await startServerWithShip();
    const [first] = await getPredictions(server);

    await server.advanceClock(7 * MINUTE_MS);
    expect(await getPredictions(server)).toMatchObject([{ id: first!.id }]);
    await server.advanceClock(10 * MINUTE_MS);
    expect(await getRecentPredictions(server)).toMatchObject([{ id: first!.id }]);
  });

  it('differ between pins', async () => {
    const { server } = await startServerWithShip();

    const [first] = await getPredictions(server);
    const [second] = await getPredictions(server, { lat: PIN.lat + 0.001 });

    expect(second!.passageId).toBe(first!.passageId);
    expect(second!.id).not.toBe(first!.id);
  });

  it('agree on a server that starts after the first fix has left the recent track', async () => {
    const offshorePin = { lat: 47.5, lon: -124.9 };
    const { server } = await startServerWithShip({ ...offshorePin, passInMinutes: 100 });
    const [first] = await getPredictions(server, offshorePin);
    for (let count = 0; count < 8; count++) await server.advanceClock(10 * MINUTE_MS);

    const secondServer = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });

    expect(await getPredictions(secondServer, offshorePin)).toMatchObject([{ id: first!.id }]);
  });
});

describe('GET /predictions?spotId=', () => {
  it('applies the correction of the stored spot and keeps the ids of its pin', async () => {
    const { server } = await startServerWithShip();
    const owner = await signUp(server);
    const spot = await addSpot(server, owner, { ...PIN, correction: 0.5 });

    const { body } = await server.http
      .get('/predictions')
      .query({ spotId: spot.id })
      .set(owner.headers)
      .expect(200);

    expect(body.predictions).toHaveLength(1);
    expect(body).toEqual(await getForecast(server, { correction: 0.5 }));
  });

  it.each(['/predictions', '/predictions/recent'])('%s refuses everyone but the owner', async (path) => {
    const server = await startTestServer();
    const spot = await addSpot(server, await signUp(server));
    const otherUser = await signUp(server);

    await server.http.get(path).query({ spotId: spot.id }).expect(401);
    await server.http.get(path).query({ spotId: spot.id }).set(otherUser.headers).expect(404);
  });
});

describe('GET /predictions/recent', () => {
  it.each([
    { elapsedMs: 8 * MINUTE_MS, states: [] },
    { elapsedMs: 14 * MINUTE_MS, states: ['upcoming'] },
    { elapsedMs: 25 * MINUTE_MS, states: ['passed'] },
    { elapsedMs: 24 * HOUR_MS, states: ['passed'] },
    { elapsedMs: 24 * HOUR_MS + 10 * MINUTE_MS, states: [] },
  ])('lists $states after $elapsedMs ms', async ({ elapsedMs, states }) => {
    const { server } = await startServerWithShip();
    await server.advanceClock(7 * MINUTE_MS);
    server.feed.removeInjectedShips();

    await server.advanceClock(elapsedMs - 7 * MINUTE_MS);

    expect((await getRecentPredictions(server)).map(({ state }) => state)).toEqual(states);
  });
});

describe('GET /predicted-routes/:mmsi', () => {
  it('starts at the ship and follows its course', async () => {
    const { server, ship } = await startServerWithShip({ distanceM: 0, passInMinutes: 0 });

    const { body } = await server.http.get(`/predicted-routes/${ship.mmsi}`).expect(200);

    expect(body.points[0]).toEqual({ lat: expect.closeTo(PIN.lat, 5), lon: expect.closeTo(PIN.lon, 5) });
    expect(body.points.at(-1).lat).toBeGreaterThan(PIN.lat);
  });

  it('is empty for an unknown vessel', async () => {
    const server = await startTestServer();

    await server.http.get('/predicted-routes/123456789').expect(200, { points: [] });
  });
});
