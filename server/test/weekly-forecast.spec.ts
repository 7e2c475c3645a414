import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getDestination } from '../src/common/geometry.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/common/units.js';
import type { PredictionsQuery } from '../src/forecast/forecast.schemas.js';
import { recordTransits } from '../src/route-prediction/track-files.js';
import { ShipHistoryRepository } from '../src/ship-history/ship-history.repository.js';
import type { WeeklyForecast } from '../src/weekly-forecast/weekly-forecast.schemas.js';
import { startHttpServer, startTestServerWithFeed } from './support/feed.js';
import { PIN, SHIP } from './support/forecast.js';
import { CALENDAR_HEADER, createGtfsZip } from './support/gtfs.js';
import { ManualClock } from './support/manual-clock.js';
import { createReports, type VoyageOptions } from './support/route-prediction.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { startServerWithWeather } from './support/weather.js';

/** 1 km south of the ferry route of `createGtfsZip`, whose wakes arrive in the hours from 2 PM and 3 PM. */
const FERRY_PIN = { lat: 47.596, lon: -122.43 };
/** 10:15 AM at the pin. The clock starts on Sunday, 10 January, at 2:02 PM. */
const PAST_PASS_MS = Date.parse('2027-01-09T18:15:00Z');
const TEN_AM = 10;

async function getWeek(
  { http }: TestServer,
  query: Partial<PredictionsQuery> = PIN,
): Promise<WeeklyForecast> {
  return (await http.get('/weekly-forecast').query(query).expect(200)).body;
}

async function startFerryServer(files = {}, clock?: ManualClock) {
  const url = await startHttpServer((_request, response) => response.end(createGtfsZip(files)));
  return startTestServerWithFeed({ clock, environment: { FERRY_SCHEDULE_URLS: url } });
}

/** A transit of 20 min at 18 kn that passes 1 km to port of `pin` at `passMs`. */
function createTransit(
  passMs: number,
  { pin = PIN, cog = 0, ...options }: VoyageOptions & { pin?: typeof PIN } = {},
) {
  const start = getDestination(getDestination(pin, 1000, (cog! + 270) % 360), 5556, (cog! + 180) % 360);
  return recordTransits(
    createReports([{ cog: cog!, sog: 18, minutes: 20 }], {
      start,
      startMs: passMs - 10 * MINUTE_MS,
      ...options,
    }),
  )[0]!;
}

/** Imports `dayCount` days with a ship at 10:15 AM and, so that the file has no hole, ships 11 h and 22 h before it. */
async function importDailyShips(
  server: TestServer,
  dayCount: number,
  lastPassMs = PAST_PASS_MS,
  options = {},
) {
  const transits = range(dayCount).flatMap((dayIndex) =>
    [0, 11, 22].map((hourCount) =>
      createTransit(lastPassMs - dayIndex * DAY_MS - hourCount * HOUR_MS, options),
    ),
  );
  await server.app.get(ShipHistoryRepository).saveImportedTransits(transits, server.clock.timeMs);
}

async function getMondayHour(server: TestServer, hourOfDay: number, query: Partial<PredictionsQuery> = {}) {
  return (await getWeek(server, { ...PIN, ...query })).days[1]!.hours[hourOfDay]!;
}

describe('GET /weekly-forecast', () => {
  it("returns seven days from today in the spot's zone", async () => {
    const { days } = await getWeek(await startTestServer());
    expect(days.map(({ date }) => date.slice(-2))).toEqual(['10', '11', '12', '13', '14', '15', '16']);
  });

  it('gives 23 hours to the day on which the clocks go forward', async () => {
    const server = await startTestServer();
    server.clock.timeMs = Date.parse('2027-03-12T04:00:00Z');
    expect((await getWeek(server)).days.map(({ hours }) => hours.length)).toEqual([
      24, 24, 24, 23, 24, 24, 24,
    ]);
  });

  it('reports a pin outside the coverage', async () => {
    expect(await getWeek(await startTestServer(), { lat: 21.27, lon: -157.83 })).toMatchObject({
      isCovered: false,
    });
  });

  it('rejects a query without a position', async () => {
    await (await startTestServer()).http.get('/weekly-forecast').expect(400);
  });

  it('has no wind without a weather source', async () => {
    expect(await getMondayHour(await startTestServer(), TEN_AM)).toMatchObject({ windKn: null });
  });

  it('has wind on the last day', async () => {
    const { days } = await getWeek(await startServerWithWeather());
    expect(days[6]!.hours[12]!.windKn).toEqual(expect.any(Number));
  });
});

describe('scheduled wakes', () => {
  it('are listed on each day with their sailing', async () => {
    const { days } = await getWeek(await startFerryServer(), FERRY_PIN);
    expect(days[6]!.scheduledWakes).toMatchObject([
      { destination: 'Bainbridge', departureTime: '2027-01-16T22:10:00.000Z' },
      { destination: 'Seattle', departureTime: '2027-01-16T23:00:00.000Z' },
    ]);
  });

  it('have the passage id and time of the live forecast', async () => {
    const server = await startFerryServer();
    const [{ passageId, arrivalTime }] = (await server.http.get('/predictions').query(FERRY_PIN)).body
      .predictions;
    expect((await getWeek(server, FERRY_PIN)).days[0]!.scheduledWakes[0]).toMatchObject({
      passageId,
      arrivalTime,
    });
  });

  it('have no length for a route whose vessel has not been seen', async () => {
    expect(
      (await getWeek(await startFerryServer(), FERRY_PIN)).days[1]!.scheduledWakes[0]!.lengthM,
    ).toBeNull();
  });

  it('set the best window', async () => {
    const { days } = await getWeek(await startFerryServer(), { ...FERRY_PIN, correction: 3 });
    expect(days[6]!.bestWindow).toMatchObject({
      startTime: '2027-01-16T22:00:00.000Z',
      endTime: '2027-01-17T00:00:00.000Z',
    });
  });

  it('set no window when a filter excludes them', async () => {
    const { days } = await getWeek(await startFerryServer(), {
      ...FERRY_PIN,
      correction: 3,
      includeFerries: false,
    });
    expect(days[6]!.bestWindow).toBeNull();
  });

  it('are replaced by the name of their route once its timetable ends', async () => {
    const calendar = [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20270101,20270112'];
    const { days } = await getWeek(await startFerryServer({ 'calendar.txt': calendar }), FERRY_PIN);
    expect(days.slice(2, 4).map(({ untimetabledRoutes }) => untimetabledRoutes)).toEqual([
      [],
      ['Seattle – Bainbridge'],
    ]);
  });
});

describe('typical ships', () => {
  it('are unknown on water that was never heard', async () => {
    expect(await getMondayHour(await startTestServer(), TEN_AM)).toMatchObject({
      typicalShips: null,
      score: 0,
    });
  });

  it('come from imported tracks, at their hour of the day', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10);
    expect(await getMondayHour(server, TEN_AM)).toMatchObject({
      typicalShips: { count: 1, goodDayRatio: 1 },
    });
  });

  it('are absent at an hour that had none', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10);
    expect(await getMondayHour(server, 14)).toMatchObject({ typicalShips: { count: 0 } });
  });

  it('come from an import of last year', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10, PAST_PASS_MS - 365 * DAY_MS);
    expect(await getMondayHour(server, TEN_AM)).toMatchObject({ typicalShips: { count: 1 } });
  });

  it('ignore the days between two imports', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 5);
    await importDailyShips(server, 5, PAST_PASS_MS - 15 * DAY_MS);
    expect(await getMondayHour(server, TEN_AM)).toMatchObject({ typicalShips: { count: 1 } });
  });

  it('count a ship in overlapping transits once', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10);
    await importDailyShips(server, 10, PAST_PASS_MS + MINUTE_MS);
    expect(await getMondayHour(server, TEN_AM)).toMatchObject({ typicalShips: { count: 1 } });
  });

  it("follow the spot's direction filter", async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10);
    expect(await getMondayHour(server, TEN_AM, { direction: 'south' })).toMatchObject({
      typicalShips: { count: 0 },
    });
  });

  it("score nothing outside the spot's tide range", async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10);
    expect(await getMondayHour(server, TEN_AM, { maxTideFt: -5 })).toMatchObject({
      isTideFiltered: true,
      score: 0,
    });
  });

  it('are a flat mean with little history', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 3);
    expect((await getWeek(server)).history).toMatchObject({ dayCount: 2, isHourly: false });
  });

  describe('that are ferries', () => {
    const ferry = { pin: FERRY_PIN, cog: 90, type: 'ferry', lengthM: 140 };

    it('are left to the timetable of their route', async () => {
      const server = await startFerryServer();
      await importDailyShips(server, 10, PAST_PASS_MS, ferry);
      expect(await getMondayHour(server, TEN_AM, FERRY_PIN)).toMatchObject({ typicalShips: { count: 0 } });
    });

    it('count where no timetable has their route', async () => {
      const server = await startTestServer();
      await importDailyShips(server, 10, PAST_PASS_MS, ferry);
      expect(await getMondayHour(server, TEN_AM, FERRY_PIN)).toMatchObject({ typicalShips: { count: 1 } });
    });
  });

  it('come from the live feed', async () => {
    const server = await startTestServerWithFeed();
    await server.injectShip({ ...SHIP, passInMinutes: 70 });
    for (let stepIndex = 0; stepIndex < 46; stepIndex += 1) await server.advanceClock(4 * MINUTE_MS);
    const { days } = await getWeek(server);
    expect(sumBy(days[1]!.hours, ({ typicalShips }) => typicalShips?.count ?? 0)).toBeGreaterThan(0);
  });

  it('are deleted 30 days after their import', async () => {
    const server = await startTestServer();
    await importDailyShips(server, 10);
    await server.advanceClock(31 * DAY_MS);
    expect((await getWeek(server)).history.endTime).toBeNull();
  });
});
