import { describe, expect, it } from 'vitest';
import { AccuracyService } from '../src/accuracy/accuracy.service.js';
import { MINUTE_MS } from '../src/common/units.js';
import { createOutcomes, storeOutcomes } from './support/accuracy.js';
import { startTestServerWithFeed, type TestServerWithFeed } from './support/feed.js';
import { getPredictions, PIN, startServerWithShip } from './support/forecast.js';
import { OFFSHORE_START } from './support/route-prediction.js';
import { startTestServer, type TestServer } from './support/test-server.js';

/** Runs a ship for long enough that the first of its 20 min forecasts is scored. */
async function runShip(server: TestServerWithFeed) {
  await server.injectShip({ ...OFFSHORE_START, sog: 15 });
  await server.advanceClock(MINUTE_MS);
  await server.advanceClock(35 * MINUTE_MS);
  await server.advanceClock(35 * MINUTE_MS);
  await server.app.get(AccuracyService).loadRecord();
}

function getReportRow(server: TestServer) {
  return server.app
    .get(AccuracyService)
    .getReport()
    .find(({ leadMinutes }) => leadMinutes === 20);
}

describe('forecast scoring', () => {
  it('scores an issued forecast against the track of the ship', async () => {
    const server = await startTestServerWithFeed();

    await runShip(server);

    expect(getReportRow(server)).toMatchObject({
      regionId: 'washington-coast',
      forecastCount: 1,
      accurateFraction: 1,
    });
  });

  it('adds to the totals that an earlier leader stored', async () => {
    const firstServer = await startTestServer();
    await storeOutcomes(firstServer, createOutcomes(5, { regionId: 'washington-coast' }));
    await firstServer.stop();
    const server = await startTestServerWithFeed({ databaseUrl: firstServer.databaseUrl });

    await runShip(server);

    expect(getReportRow(server)).toMatchObject({ forecastCount: 6 });
  });

  it('widens the windows of a region whose arrivals fell outside them', async () => {
    const { server } = await startServerWithShip();
    const getWidthMs = async () => {
      const [prediction] = await getPredictions(server);
      return Date.parse(prediction!.latestArrivalTime) - Date.parse(prediction!.earliestArrivalTime);
    };
    const widthMs = await getWidthMs();

    await storeOutcomes(server, createOutcomes(5000, { leadMin: 10, errorMs: 4 * MINUTE_MS }));

    expect((await getWidthMs()) / widthMs).toBeCloseTo(1.9, 1);
  });
});

describe('GET /forecast-accuracy', () => {
  async function getAccuracy(coordinate: object) {
    const server = await startTestServer();
    await storeOutcomes(server, [...createOutcomes(80), ...createOutcomes(20, { errorMs: 3 * MINUTE_MS })]);
    return (await server.http.get('/forecast-accuracy').query(coordinate).expect(200)).body.accuracy;
  }

  it('gives the counts of the region of the pin', async () => {
    expect(await getAccuracy(PIN)).toEqual({
      leadMinutes: 20,
      toleranceMinutes: 2,
      forecastCount: 100,
      accurateCount: 80,
    });
  });

  it.each([
    { name: 'in a region without scores', coordinate: OFFSHORE_START },
    { name: 'outside the coverage', coordinate: { lat: 0, lon: 0 } },
  ])('gives null $name', async ({ coordinate }) => {
    expect(await getAccuracy(coordinate)).toBeNull();
  });
});
