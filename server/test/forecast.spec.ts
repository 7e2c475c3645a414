import { describe, expect, it } from 'vitest';
import { getBearingDeg, getDestination } from '../src/common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { predictionsResponseSchema } from '../src/forecast/forecast.schemas.js';
import { findCoverageRegion } from '../src/geography/coverage.js';
import { startTestServerWithFeed } from './support/feed.js';
import { getForecast, getPredictions, PIN, SHIP, startServerWithShip } from './support/forecast.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { startTestServer } from './support/test-server.js';

const GALVESTON_PIN = { lat: 29.338, lon: -94.779 };

describe('GET /predictions', () => {
  it('gives the wake of a passing ship by the wake model', async () => {
    const { server, ship } = await startServerWithShip();

    const [prediction] = await getPredictions(server);

    expect(prediction).toMatchObject({
      mmsi: ship.mmsi,
      quality: 7,
      // 0.42 m in still water. The ship stems a current of 0.3 kn.
      heightM: expect.closeTo(0.43),
      periodS: expect.closeTo(4.9, 1),
      distanceM: 1000,
      source: 'dead-reckoning',
      state: 'upcoming',
      filterReason: null,
    });
  });

  it('times the arrival by the wake model', async () => {
    const { server } = await startServerWithShip();

    const [prediction] = await getPredictions(server);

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
    expect(remainingS).toBe(Math.round(1444 / speedMPerS));
  });

  it('multiplies the height by the correction', async () => {
    const { server } = await startServerWithShip();

    expect(await getPredictions(server, { correction: 0.5 })).toMatchObject([
      { heightM: expect.closeTo(0.215), quality: 4 },
    ]);
  });

  it('keeps a filtered wake in the list, with the reason', async () => {
    const { server } = await startServerWithShip();

    expect(await getPredictions(server, { direction: 'south' })).toMatchObject([
      { filterReason: 'direction' },
    ]);
  });

  it.each([
    { filters: { minTideFt: 20 }, filterReason: 'tide' },
    { filters: { maxTideFt: 20 }, filterReason: null },
  ])(
    'gives the reason $filterReason for $filters at the predicted tide',
    async ({ filters, filterReason }) => {
      const { server } = await startServerWithShip();

      expect(await getPredictions(server, filters)).toMatchObject([{ filterReason }]);
    },
  );

  it.each([
    { query: '', field: 'lat' },
    { query: 'lat=47', field: 'lon' },
    { query: 'lat=91&lon=0', field: 'lat' },
    { query: 'lat=47&lon=-122&correction=9', field: 'correction' },
    { query: 'lat=47&lon=-122&daylightOnly=yes', field: 'daylightOnly' },
    { query: 'lat=47&lon=-122&minTideFt=5&maxTideFt=1', field: 'maxTideFt' },
    { query: 'lat=47&lon=-122&arrivalOffsetMinutes=11', field: 'arrivalOffsetMinutes' },
    { query: 'spotId=1', field: 'spotId' },
  ])('names $field when it rejects ?$query', async ({ query, field }) => {
    const server = await startTestServer();

    const { body } = await server.http.get(`/predictions?${query}`).expect(400);

    expect(body.fieldErrors).toHaveProperty(field);
  });
});

describe('a wake that is still traveling', () => {
  it('stays in the forecast as observed, with no uncertainty', async () => {
    const { server } = await startServerWithShip();

    await server.advanceClock(7 * MINUTE_MS);

    const [prediction] = await getPredictions(server);
    expect(prediction).toMatchObject({ source: 'observed', earliestArrivalTime: prediction!.arrivalTime });
  });

  it('is timed from the observed track', async () => {
    const { server, ship } = await startServerWithShip();

    await server.advanceClock(7 * MINUTE_MS);

    const [prediction] = await getPredictions(server);
    expect(Math.abs(Date.parse(prediction!.arrivalTime) - ship.arrivalTimeMs)).toBeLessThan(SECOND_MS);
  });

  it.each([
    { afterArrivalS: 195, predictionCount: 1 },
    { afterArrivalS: 205, predictionCount: 0 },
  ])(
    'is listed $predictionCount times $afterArrivalS s after its arrival',
    async ({ afterArrivalS, predictionCount }) => {
      const { server, ship } = await startServerWithShip();

      await server.advanceClock(Math.round(ship.arrivalTimeMs) - START_TIME_MS + afterArrivalS * SECOND_MS);

      expect(await getPredictions(server)).toHaveLength(predictionCount);
    },
  );

  it('stays in the forecast when its vessel expires after 20 min of silence', async () => {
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

  it.each([
    { silenceMin: 19, predictionCount: 1 },
    { silenceMin: 20, predictionCount: 0 },
  ])(
    'is listed $predictionCount times after $silenceMin min of silence that began before the pass',
    async ({ silenceMin, predictionCount }) => {
      const { server } = await startServerWithShip({ sog: 9, distanceM: 3000, passInMinutes: 15 });
      server.feed.removeInjectedShips();

      await server.advanceClock((silenceMin - 1) * MINUTE_MS);
      await server.advanceClock(MINUTE_MS);

      expect(await getPredictions(server)).toHaveLength(predictionCount);
    },
  );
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

  it('is delayed only in the region that is silent', async () => {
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
