import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import { Buoy } from '../src/wind/buoy.entity.js';
import { WindPoint } from '../src/wind/wind-point.entity.js';
import { WindService } from '../src/wind/wind.service.js';
import { startTestServer } from './support/test-server.js';
import { getWind, startServerWithWeather } from './support/weather.js';

const LA_JOLLA_WAVE_BUOY = { lat: 32.868, lon: -117.267 };
const FAR_FROM_BUOYS = { lat: 43.4, lon: -124.3 };

describe('GET /wind', () => {
  it("serves every model on a new pin's first request", async () => {
    const { forecast } = await getWind(await startServerWithWeather());
    expect(forecast?.models.map(({ name }) => name)).toEqual(['HRRR', 'GFS', 'ECMWF']);
  });

  it("corrects each model toward the buoy's reading", async () => {
    const { forecast, buoy } = await getWind(await startServerWithWeather());
    const errorsKn = forecast!.models.map((model) => Math.abs(model.correctedSpeedsKn[0]! - buoy!.speedKn));
    expect(Math.max(...errorsKn)).toBeLessThan(0.5);
  });

  it('takes the newer reading of realtime2 over that of latest_obs', async () => {
    expect((await getWind(await startServerWithWeather())).buoy?.time).toBe('2027-01-10T21:50:00.000Z');
  });

  it('skips a nearer buoy that has no anemometer', async () => {
    expect((await getWind(await startServerWithWeather(), LA_JOLLA_WAVE_BUOY)).buoy?.id).toBe('LJAC1');
  });

  it('is uncorrected with no buoy in range', async () => {
    const wind = await getWind(await startServerWithWeather(), FAR_FROM_BUOYS);
    expect(wind).toMatchObject({ buoy: null, forecast: { correctedHourCount: 0 } });
  });

  it('has no forecast when no source is set', async () => {
    expect(await getWind(await startTestServer())).toEqual({ forecast: null, buoy: null });
  });

  it('downloads once for concurrent requests from nearby pins', async () => {
    const server = await startServerWithWeather();
    await Promise.all([43.4, 43.401, 43.402].map((lat) => getWind(server, { ...FAR_FROM_BUOYS, lat })));
    expect(server.weather.forecastRequestCount).toBe(1);
  });

  it('rejects a missing coordinate', async () => {
    const { http } = await startTestServer();
    expect((await http.get('/wind?lat=47').expect(400)).body.fieldErrors).toHaveProperty('lon');
  });
});

describe('a failing weather source', () => {
  async function startOutage(durationMs: number) {
    const server = await startServerWithWeather();
    await getWind(server);
    server.weather.mode = 'outage';
    await server.advanceClock(durationMs);
    return server;
  }

  it('leaves the stored forecast in use from the current hour', async () => {
    const { forecast } = await getWind(await startOutage(5 * HOUR_MS));
    expect(forecast?.start).toBe('2027-01-11T03:00:00.000Z');
  });

  it('leaves the download time of the stored forecast unchanged', async () => {
    const { forecast } = await getWind(await startOutage(5 * HOUR_MS));
    expect(forecast?.fetchedAt).toBe('2027-01-10T22:02:00.000Z');
  });

  it('stops the correction once the reading is 3 h old', async () => {
    expect((await getWind(await startOutage(3 * HOUR_MS))).forecast?.correctedHourCount).toBe(0);
  });

  it('never serves a forecast that has expired', async () => {
    expect((await getWind(await startOutage(7.9 * DAY_MS))).forecast).toBeNull();
  });

  it('is read again once it recovers', async () => {
    const server = await startOutage(2 * HOUR_MS);
    server.weather.mode = 'normal';
    await server.advanceClock(HOUR_MS);
    expect((await getWind(server)).forecast?.fetchedAt).toBe('2027-01-11T01:02:00.000Z');
  });

  it('makes only the first request wait when it hangs', async () => {
    const server = await startServerWithWeather();
    server.weather.mode = 'hanging';
    await getWind(server, FAR_FROM_BUOYS);
    await getWind(server);
    expect(server.weather.forecastRequestCount).toBe(1);
  });

  it('serves a new pin again after a hang has ended', async () => {
    const server = await startServerWithWeather();
    server.weather.mode = 'hanging';
    await getWind(server);
    server.weather.mode = 'normal';
    await server.advanceClock(MINUTE_MS);
    expect((await getWind(server)).forecast).not.toBeNull();
  });
});

describe('stored wind data', () => {
  it('is refreshed hourly without a request', async () => {
    const server = await startServerWithWeather();
    await getWind(server, FAR_FROM_BUOYS);
    await server.advanceClock(HOUR_MS);
    expect(server.weather.forecastRequestCount).toBe(2);
  });

  it.each([WindPoint, Buoy])('deletes a %o row after a week without use', async (entity) => {
    const server = await startServerWithWeather();
    await getWind(server);
    server.weather.mode = 'outage';
    await server.advanceClock(8 * DAY_MS);
    expect(await server.dataSource.getRepository(entity).count()).toBe(0);
  });
});

describe('WindService', () => {
  it('has hours for the whole of the seventh local day', async () => {
    const { app } = await startServerWithWeather();
    const { hours } = (await app.get(WindService).getWindHours(FAR_FROM_BUOYS))!;
    expect(hours.map(({ timeMs }) => timeMs)).toContain(Date.parse('2027-01-17T07:00Z'));
  });

  it('reports the ages, calls and error of a failing source', async () => {
    const server = await startServerWithWeather();
    await getWind(server, FAR_FROM_BUOYS);
    server.weather.mode = 'outage';
    await server.advanceClock(HOUR_MS);
    expect(await server.app.get(WindService).getStatus()).toMatchObject({
      pointCount: 1,
      newestForecastAgeS: 3600,
      weightedCallCount: 3,
      lastError: 'HTTP status 503',
    });
  });
});
