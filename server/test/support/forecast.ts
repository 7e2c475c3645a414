import type { PredictionsQuery, PredictionsResponse } from '../../src/forecast/forecast.schemas.js';
import { startTestServerWithFeed } from './feed.js';
import type { TestServer } from './test-server.js';

/** Off Meadow Point, with open water for a northbound ship 1 km to the west. */
export const PIN = { lat: 47.694, lon: -122.41 };

/** 300 m at 18 kn, northbound, passing 1 km off the pin in 5 min. Its wake takes 264 s more. */
export const SHIP = { ...PIN, distanceM: 1000, passInMinutes: 5 };

export async function startServerWithShip(overrides: object = {}) {
  const server = await startTestServerWithFeed();
  return { server, ship: await server.injectShip({ ...SHIP, ...overrides }) };
}

export async function getForecast(
  server: TestServer,
  query: Partial<PredictionsQuery> = {},
): Promise<PredictionsResponse> {
  return (
    await server.http
      .get('/predictions')
      .query({ ...PIN, ...query })
      .expect(200)
  ).body;
}

export async function getPredictions(server: TestServer, query: Partial<PredictionsQuery> = {}) {
  return (await getForecast(server, query)).predictions;
}

export async function getRecentPredictions(
  server: TestServer,
  query: Partial<PredictionsQuery> = {},
): Promise<PredictionsResponse['predictions']> {
  return (
    await server.http
      .get('/predictions/recent')
      .query({ ...PIN, ...query })
      .expect(200)
  ).body.predictions;
}
