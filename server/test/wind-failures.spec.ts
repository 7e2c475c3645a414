import type { ServerResponse } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createOpenMeteoResponse } from '../dev/weather/synthetic-weather.js';
import { MINUTE_MS } from '../src/common/units.js';
import { startHttpServer } from './support/feed.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { startTestServer } from './support/test-server.js';
import { getWind } from './support/weather.js';

type Responder = (response: ServerResponse) => void;

const FAILED_PIN = { lat: 21.3, lon: -157.9 };
const OTHER_PIN = { lat: 43.4, lon: -124.3 };
const EMPTY_FORECAST = { hourly_units: {}, hourly: { time: ['2027-01-10T00:00'], wind_speed_10m: [null] } };

/** Requests `FAILED_PIN` from a source that responds with `sendFailure` once, and with a forecast afterwards. */
async function startServerAfterFailure(sendFailure: Responder) {
  let requestCount = 0;
  const sourceUrl = await startHttpServer((_request, response) => {
    if (requestCount++ === 0) sendFailure(response);
    else response.end(JSON.stringify(createOpenMeteoResponse(OTHER_PIN, START_TIME_MS)));
  });
  const server = await startTestServer({ environment: { WIND_FORECAST_URL: sourceUrl } });
  await getWind(server, FAILED_PIN);
  return { ...server, getRequestCount: () => requestCount };
}

describe.each<[string, Responder]>([
  ['status 400', (response) => response.writeHead(400).end()],
  ['a forecast with no values', (response) => response.end(JSON.stringify(EMPTY_FORECAST))],
])('%s for one location', (_name, sendFailure) => {
  it('does not pause downloads for another location', async () => {
    const server = await startServerAfterFailure(sendFailure);

    expect((await getWind(server, OTHER_PIN)).forecast).not.toBeNull();
  });

  it('pauses downloads for that location', async () => {
    const server = await startServerAfterFailure(sendFailure);

    await getWind(server, FAILED_PIN);

    expect(server.getRequestCount()).toBe(1);
  });

  it('allows a download for that location after the backoff', async () => {
    const server = await startServerAfterFailure(sendFailure);

    await server.advanceClock(MINUTE_MS);

    expect((await getWind(server, FAILED_PIN)).forecast).not.toBeNull();
  });
});

describe('a failure of the whole source', () => {
  it.each<[string, Responder]>([
    ['status 429', (response) => response.writeHead(429).end()],
    ['status 503', (response) => response.writeHead(503).end()],
    ['a dropped connection', (response) => response.destroy()],
  ])('pauses downloads for every location after %s', async (_name, sendFailure) => {
    const server = await startServerAfterFailure(sendFailure);

    await getWind(server, OTHER_PIN);

    expect(server.getRequestCount()).toBe(1);
  });
});
