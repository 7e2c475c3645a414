import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createOpenMeteoResponse } from '../dev/weather/synthetic-weather.js';
import { HOUR_MS } from '../src/common/units.js';
import { MAX_CONCURRENT_DOWNLOAD_COUNT } from '../src/wind/forecast-source.js';
import { WindPoint } from '../src/wind/wind-point.entity.js';
import { MAX_WORLDWIDE_POINT_COUNT } from '../src/wind/wind-points.service.js';
import { WindService } from '../src/wind/wind.service.js';
import { startHttpServer } from './support/feed.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { startTestServer } from './support/test-server.js';
import { getWind } from './support/weather.js';

const RIDER_PIN = { lat: 47.65, lon: -122.45 };
const AFRICAN_PINS = range(30).map((index) => ({ lat: index / 10, lon: 20 }));
const PUGET_SOUND_PINS = range(25).map((index) => ({ lat: 47.1 + index / 20, lon: -122.55 }));

/** The default limit allows 2 calls outside coverage, 10 inside, and 26 for the refresh of 6 points. */
async function startServerWithBudget({
  dailyCallLimit = 60,
  query = '',
  body = createOpenMeteoResponse(RIDER_PIN, START_TIME_MS),
} = {}) {
  const source = { callCount: 0, openCount: 0, maxOpenCount: 0 };
  const sourceUrl = await startHttpServer((_request, response) => {
    source.callCount++;
    source.maxOpenCount = Math.max(source.maxOpenCount, ++source.openCount);
    setImmediate(() => {
      source.openCount--;
      response.end(JSON.stringify(body));
    });
  });
  const environment = { WIND_FORECAST_URL: sourceUrl + query, WIND_DAILY_CALL_LIMIT: String(dailyCallLimit) };
  const server = await startTestServer({ environment });
  async function requestPins(pins: (typeof RIDER_PIN)[]) {
    for (const pin of pins) await getWind(server, pin);
  }
  return { ...server, source, requestPins };
}

it.each([
  ['inside', PUGET_SOUND_PINS, true],
  ['outside', AFRICAN_PINS, false],
])('sets isOverBudget by a spent share %s coverage', async (_area, pins, isOverBudget) => {
  const server = await startServerWithBudget();
  await server.requestPins(pins);
  expect(await server.app.get(WindService).getStatus()).toMatchObject({ isOverBudget });
});

describe('requests outside coverage', () => {
  it('use only their share of the budget', async () => {
    const server = await startServerWithBudget();
    await server.requestPins(AFRICAN_PINS);
    expect(server.source.callCount).toBe(2);
  });

  it('leave calls for a new pin in coverage', async () => {
    const server = await startServerWithBudget();
    await server.requestPins(AFRICAN_PINS);
    expect((await getWind(server, RIDER_PIN)).forecast).not.toBeNull();
  });

  it('cause no background refresh', async () => {
    const server = await startServerWithBudget();
    await server.requestPins(AFRICAN_PINS.slice(0, 1));
    await server.advanceClock(HOUR_MS);
    expect(server.source.callCount).toBe(1);
  });

  it('evict only points outside coverage', async () => {
    const server = await startServerWithBudget();
    await server.dataSource.query(
      `INSERT INTO wind_points (id, lat, lon, is_covered, requested_at, attempted_at, fetched_at, models)
       SELECT n, 0, 0, n = 0, to_timestamp(n), to_timestamp(n), to_timestamp(n), '[]' FROM generate_series(0, $1) n`,
      [MAX_WORLDWIDE_POINT_COUNT],
    );
    await server.requestPins(AFRICAN_PINS.slice(0, 1));
    const points = await server.dataSource.manager.find(WindPoint, {
      order: { requestedAt: 'ASC' },
      take: 2,
    });
    expect(points.map(({ id }) => id)).toEqual(['0', '2']);
  });
});

describe('a flood of pins in coverage', () => {
  it('uses only its share of the budget', async () => {
    const server = await startServerWithBudget();
    await server.requestPins(PUGET_SOUND_PINS);
    expect(server.source.callCount).toBe(10);
  });

  it("does not stop the refresh of a rider's earlier point", async () => {
    const server = await startServerWithBudget();
    await server.requestPins([RIDER_PIN]);
    await server.advanceClock(1000);
    await server.requestPins(PUGET_SOUND_PINS);
    await server.advanceClock(HOUR_MS);
    expect((await getWind(server, RIDER_PIN)).forecast?.fetchedAt).toBe(
      new Date(server.clock.timeMs).toISOString(),
    );
  });

  it('is downloaded a few at a time', async () => {
    const server = await startServerWithBudget({ dailyCallLimit: 10_000 });
    await Promise.all(PUGET_SOUND_PINS.map((pin) => getWind(server, pin)));
    expect(server.source.callCount).toBe(PUGET_SOUND_PINS.length);
    expect(server.source.maxOpenCount).toBeLessThanOrEqual(MAX_CONCURRENT_DOWNLOAD_COUNT);
  });
});

describe('the call budget', () => {
  it('starts again on the next UTC day', async () => {
    const server = await startServerWithBudget();
    await server.requestPins(PUGET_SOUND_PINS);
    await server.advanceClock(6 * HOUR_MS);
    expect((await getWind(server, RIDER_PIN)).forecast).not.toBeNull();
  });
});

describe('a single requested model', () => {
  it('has its own name', async () => {
    const body = {
      hourly_units: { wind_speed_10m: 'kn' },
      hourly: { time: ['2027-01-10T22:00'], wind_speed_10m: [5] },
    };
    const server = await startServerWithBudget({ query: '?models=ecmwf_ifs025', body });
    expect((await getWind(server, RIDER_PIN)).forecast?.models[0]?.name).toBe('ECMWF');
  });
});
