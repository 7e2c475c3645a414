import type { PredictionsQuery, PredictionsResponse } from '../../src/forecast/forecast.schemas.js';
import type { TestServer } from './test-server.js';

/** Off Meadow Point, with open water for a northbound ship 1 km to the west. */
export const PIN = { lat: 47.694, lon: -122.41 };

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
