import { describe, expect, it } from 'vitest';
import { DAY_MS, METERS_PER_FOOT, MINUTE_MS } from '../src/common/units.js';
import type { TidesResponse } from '../src/tides/tides.schemas.js';
import { TidesService } from '../src/tides/tides.service.js';
import { startTestServer } from './support/test-server.js';

const WEST_POINT = { lat: 47.662, lon: -122.44 };
const VANCOUVER = { lat: 49.28, lon: -123.2 };
const POINT_ATKINSON_ID = 'ticon/point_atkinson_bc-7795-can-meds';
const OPEN_OCEAN = { lat: 40, lon: -140 };

async function getTides(query: object): Promise<TidesResponse> {
  const { http } = await startTestServer();
  return (await http.get('/tides').query(query).expect(200)).body;
}

describe('GET /tides', () => {
  it.each([
    ['2026-11-28T07:52Z', -0.842],
    ['2026-11-28T16:23Z', 2.953],
    ['2026-11-28T21:12Z', 2.238],
  ])("is within 3 min and 3 cm of NOAA's Port Townsend extreme at %s", async (noaaTime, noaaHeightM) => {
    const { extremes } = await getTides({ stationId: 'noaa/9444900', start: '2026-11-27' });
    const extreme = extremes.find(
      ({ time }) => Math.abs(Date.parse(time) - Date.parse(noaaTime)) <= 3 * MINUTE_MS,
    );
    expect(Math.abs(extreme!.heightFt * METERS_PER_FOOT - noaaHeightM)).toBeLessThan(0.03);
  });

  it('covers today and the next 30 days', async () => {
    const { days } = await getTides(WEST_POINT);
    expect([days[0]!.date, days.at(-1)!.date]).toEqual(['2027-01-10', '2027-02-09']);
  });

  it("starts at midnight in British Columbia's permanent UTC−7", async () => {
    expect((await getTides(VANCOUVER)).curve?.start).toBe('2027-01-10T07:00:00.000Z');
  });

  it("is within 0.11 m of Canada's table for Point Atkinson", async () => {
    const { extremes } = await getTides({ stationId: POINT_ATKINSON_ID, start: '2021-07-02' });
    const errorsM = [4.5, 2.2, 3.2, 2.5, 4.3].map((heightM, index) =>
      Math.abs(extremes[index]!.heightFt * METERS_PER_FOOT - heightM),
    );
    expect(Math.max(...errorsM)).toBeLessThan(0.11);
  });

  it.each([
    [POINT_ATKINSON_ID, 1.34],
    ['noaa/9447130', 0],
  ])('puts the zero of tide filters at %s %d ft above chart datum', async (stationId, expectedFt) => {
    expect((await getTides({ stationId })).station?.filterDatumFt).toBeCloseTo(expectedFt, 1);
  });

  it('names the datum', async () => {
    expect((await getTides(VANCOUVER)).station?.datum).toBe('LLWLT');
  });

  it('credits the source', async () => {
    expect((await getTides(VANCOUVER)).station?.attribution).toContain('TICON-4');
  });

  it('gives slack water where a current station is near', async () => {
    expect((await getTides(WEST_POINT)).current?.events).toContainEqual(
      expect.objectContaining({ type: 'slack' }),
    );
  });

  it('infers no slack water without a current station', async () => {
    expect((await getTides(VANCOUVER)).current).toBeNull();
  });

  it('uses the chosen station', async () => {
    expect((await getTides({ ...WEST_POINT, stationId: 'noaa/9447130' })).station?.name).toBe('Seattle');
  });

  it('uses the default station when a saved one no longer exists', async () => {
    expect((await getTides({ ...WEST_POINT, stationId: 'noaa/0' })).station).not.toBeNull();
  });

  it('has no tide in the open ocean', async () => {
    expect(await getTides(OPEN_OCEAN)).toMatchObject({ station: null, curve: null, extremes: [] });
  });

  it.each([
    ['', 400, 'lat'],
    ['lat=47', 400, 'lon'],
    ['stationId=noaa/PUG1741', 404, 'stationId'],
    ['lat=47&lon=-122&start=tomorrow', 400, 'start'],
    ['lat=47&lon=-122&start=9999-12-31', 400, 'start'],
  ])('responds to ?%s with %d and names %s', async (query, status, field) => {
    const { http } = await startTestServer();
    expect((await http.get(`/tides?${query}`).expect(status)).body.fieldErrors).toHaveProperty(field);
  });
});

describe('GET /tides/stations', () => {
  it('lists the default station first', async () => {
    const { http } = await startTestServer();
    const { stations } = (await http.get('/tides/stations').query(WEST_POINT)).body;
    expect(stations[0].id).toBe((await http.get('/tides').query(WEST_POINT)).body.station.id);
  });
});

describe('TidesService.getTidePrediction', () => {
  it('has a curve for a whole week', async () => {
    const { app, clock } = await startTestServer();
    const timeRange = { startMs: clock.timeMs, endMs: clock.timeMs + 7 * DAY_MS };
    const tide = await app.get(TidesService).getTidePrediction(WEST_POINT, null, timeRange);
    expect(tide?.curve.values).toHaveLength(7 * 96 + 1);
  });
});

describe('TidesService.getFilterHeightFt', () => {
  it('gives the height of release 1.1.0 in Canada, which stored filters refer to', async () => {
    const { app, http } = await startTestServer();
    const { extremes } = (
      await http.get('/tides').query({ stationId: POINT_ATKINSON_ID, start: '2021-07-02' })
    ).body;
    const heightFt = app
      .get(TidesService)
      .getFilterHeightFt(VANCOUVER, POINT_ATKINSON_ID, Date.parse(extremes[0].time));
    expect(heightFt! * METERS_PER_FOOT).toBeCloseTo(4.08, 1);
  });

  it('agrees with getTides', async () => {
    const service = (await startTestServer()).app.get(TidesService);
    const { time, heightFt } = (await service.getTides(WEST_POINT)).extremes[5]!;
    expect(service.getFilterHeightFt(WEST_POINT, null, Date.parse(time))).toBeCloseTo(heightFt, 1);
  });

  it('is null with no station in range', async () => {
    const { app, clock } = await startTestServer();
    expect(app.get(TidesService).getFilterHeightFt(OPEN_OCEAN, null, clock.timeMs)).toBeNull();
  });
});
