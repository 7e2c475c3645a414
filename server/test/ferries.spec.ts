import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/common/units.js';
import type { FerryMap, FerrySailings } from '../src/ferries/ferries.schemas.js';
import { FerrySchedule } from '../src/ferries/ferry-schedule.js';
import { FerriesRepository } from '../src/ferries/ferries.repository.js';
import { SailingAssignmentEntity } from '../src/ferries/ferry.entity.js';
import { importTimetable } from '../src/ferries/import-timetable.js';
import { setRouteLength } from '../src/ferries/set-ferry-length.command.js';
import { REFRESH_INTERVAL_MS, RETRY_INTERVAL_MS, TimetableStore } from '../src/ferries/timetable-store.js';
import { SailingForecaster } from '../src/forecast/sailing-forecaster.js';
import { startHttpServer, startTestServerWithFeed, type TestServerWithFeed } from './support/feed.js';
import { CALENDAR_HEADER, createGtfsZip, createTwoAgencyFiles, ROUTE_GAP_FILES } from './support/gtfs.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { listVessels } from './support/vessels.js';

const AT_SEATTLE = { lat: 47.605, lon: -122.345, lengthM: 140, sog: 0 };
const AT_BAINBRIDGE = { ...AT_SEATTLE, lon: -122.49 };
const RENAMED_ROUTE = { 'routes.txt': ['route_id,route_long_name,route_type', 'r1,Renamed,4'] };

/** The clock starts at 14:02, eight minutes before the first sailing. */
async function startFerryServer(zip = createGtfsZip()) {
  const publisher = { zip };
  const scheduleUrl = `${await startHttpServer((_request, response) => response.end(publisher.zip))}/sound.zip`;
  const server = await startTestServerWithFeed({ environment: { FERRY_SCHEDULE_URLS: scheduleUrl } });
  const importFeed = () =>
    importTimetable(server.app.get(FerriesRepository), scheduleUrl, server.clock.timeMs);
  return { server, publisher, importFeed };
}

async function getFerryMap({ http }: TestServer, bbox = '-122.6,47.5,-122.3,47.7'): Promise<FerryMap> {
  return (await http.get('/ferries').query({ bbox }).expect(200)).body;
}

async function getFerrySailings({ http }: TestServer, mmsi: number): Promise<FerrySailings> {
  return (await http.get(`/ferries/${mmsi}/sailings`).expect(200)).body;
}

function getSailings({ app, clock }: TestServer) {
  return app.get(FerrySchedule).getSailings(clock.timeMs, clock.timeMs + 90 * MINUTE_MS);
}

/** Leaves Seattle on the 14:10 sailing and advances the clock to 14:12. */
async function departFerry(server: TestServerWithFeed, type: 'ferry' | 'passenger' = 'ferry') {
  await server.advanceClock(8 * MINUTE_MS);
  const { mmsi } = await server.injectShip({ ...AT_SEATTLE, type, sog: 15, cog: 270 });
  await server.advanceClock(2 * MINUTE_MS);
  return mmsi;
}

describe('ferry timetables', () => {
  it('give one route with the departures of both directions', async () => {
    const { server } = await startFerryServer();
    expect((await getFerryMap(server)).routes).toMatchObject([
      {
        name: 'Seattle – Bainbridge',
        sailings: [
          { origin: 'Seattle', departureTime: '2027-01-10T22:10:00.000Z' },
          { origin: 'Bainbridge', departureTime: '2027-01-10T23:00:00.000Z' },
        ],
      },
    ]);
  });

  it('give no route for a box elsewhere', async () => {
    const { server } = await startFerryServer();
    expect((await getFerryMap(server, '-95,29,-94,30')).routes).toEqual([]);
  });

  it('are replaced by a new version', async () => {
    const { server, publisher } = await startFerryServer();
    publisher.zip = createGtfsZip(RENAMED_ROUTE);
    await server.advanceClock(REFRESH_INTERVAL_MS);
    expect((await getFerryMap(server)).routes).toMatchObject([{ name: 'Renamed' }]);
  });

  it('are kept when the new version is invalid', async () => {
    const { server, publisher } = await startFerryServer();
    publisher.zip = createGtfsZip({ ...RENAMED_ROUTE, 'stops.txt': null });
    await server.advanceClock(REFRESH_INTERVAL_MS);
    expect((await getFerryMap(server)).routes).toMatchObject([{ name: 'Seattle – Bainbridge' }]);
  });

  it('are fetched again soon after a failure', async () => {
    const { server, publisher } = await startFerryServer(new Uint8Array());
    publisher.zip = createGtfsZip();
    await server.advanceClock(RETRY_INTERVAL_MS);
    expect((await getFerryMap(server)).routes).toHaveLength(1);
  });

  it('report an invalid feed by name', async () => {
    const { importFeed } = await startFerryServer(createGtfsZip({ 'stops.txt': null }));
    await expect(importFeed()).rejects.toThrow('/sound.zip was not imported: stops.txt is missing');
  });

  it('report an expired feed', async () => {
    const calendar = [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20260101,20261115'];
    const { importFeed } = await startFerryServer(createGtfsZip({ 'calendar.txt': calendar }));
    expect((await importFeed()).summary).toContain('expired on 2026-11-15');
  });
});

describe('a sailing is listed once', () => {
  it('after a feed of two agencies reorders its routes', async () => {
    const { server, publisher } = await startFerryServer(createGtfsZip(createTwoAgencyFiles()));
    publisher.zip = createGtfsZip(createTwoAgencyFiles({ isBirchFirst: true }));
    await server.advanceClock(DAY_MS);
    expect(getSailings(server).map(({ crossing }) => crossing.agencyName)).toEqual([
      'Alder Ferries',
      'Birch Ferries',
    ]);
  });

  it('after its agency is renamed', async () => {
    const { server, publisher } = await startFerryServer();
    publisher.zip = createGtfsZip({
      'agency.txt': ['agency_name,agency_timezone', 'Sound Lines,America/Los_Angeles'],
    });
    await server.advanceClock(DAY_MS);
    expect(getSailings(server)).toHaveLength(2);
  });
});

describe('a route in a timetable gap', () => {
  /** Docks at Seattle after arriving from Bremerton. */
  async function startWithArrivedFerry() {
    const { server } = await startFerryServer(createGtfsZip(ROUTE_GAP_FILES));
    const ferry = { type: 'ferry' as const, lengthM: 140 };
    const { mmsi } = await server.injectShip({ ...ferry, lat: 47.588, lon: -122.37, sog: 15, cog: 45 });
    await server.advanceClock(4 * MINUTE_MS);
    await server.injectShip({ ...AT_SEATTLE, ...ferry, mmsi });
    await server.advanceClock(2 * MINUTE_MS);
    return { server, mmsi };
  }

  it('is reported by the import', async () => {
    const { importFeed } = await startFerryServer(createGtfsZip(ROUTE_GAP_FILES));
    expect((await importFeed()).summary).toContain(
      'Seattle – Bremerton: no sailing from 2027-01-10 to 2027-02-16',
    );
  });

  it('is in the status of its timetable', async () => {
    const { server } = await startFerryServer(createGtfsZip(ROUTE_GAP_FILES));
    expect(server.app.get(TimetableStore).getStatus()).toMatchObject([
      { gaps: [{ routeName: 'Seattle – Bremerton', to: '2027-02-16' }] },
    ]);
  });

  it("gives its ferry none of another route's sailings", async () => {
    const { server, mmsi } = await startWithArrivedFerry();
    expect((await getFerrySailings(server, mmsi)).sailings).toEqual([]);
  });

  it('has its ferry forecast without the timetable', async () => {
    const { server, mmsi } = await startWithArrivedFerry();
    const { untimetabledMmsis } = server.app.get(SailingForecaster).createForecast(server.clock.timeMs);
    expect([...untimetabledMmsis]).toEqual([mmsi]);
  });
});

describe('a stated vessel length', () => {
  async function startWithStatedLength() {
    const { server } = await startFerryServer();
    await setRouteLength(server.app.get(FerriesRepository), 'Sound Ferries/BAI/SEA', 110);
    await server.advanceClock(MINUTE_MS);
    return server;
  }

  it('applies to a route whose vessel has not been seen', async () => {
    expect(getSailings(await startWithStatedLength())[0]?.lengthM).toBe(110);
  });

  it('is replaced by the length of a vessel that sails the route', async () => {
    const server = await startWithStatedLength();
    await departFerry(server);
    expect(getSailings(server)[1]?.lengthM).toBe(140);
  });

  it('is rejected for an unknown route', async () => {
    const { server } = await startFerryServer();
    await expect(setRouteLength(server.app.get(FerriesRepository), 'Other', 110)).rejects.toThrow(
      'No timetable has the route "Other"',
    );
  });
});

describe('a live ferry', () => {
  it('at the dock shows the next departure from there', async () => {
    const { server } = await startFerryServer();
    const { mmsi } = await server.injectShip({ ...AT_BAINBRIDGE, type: 'ferry' });
    expect((await getFerryMap(server)).ferries).toMatchObject([
      { mmsi, nextSailing: { departureTime: '2027-01-10T23:00:00.000Z' } },
    ]);
  });

  it('is assigned its sailing once under way', async () => {
    const { server } = await startFerryServer();
    const mmsi = await departFerry(server);
    expect(getSailings(server)).toMatchObject([{ mmsi, isUnderWay: true }, { mmsi: null }]);
  });

  it('under way lists its crossing as the current sailing', async () => {
    const { server } = await startFerryServer();
    const { currentSailing } = await getFerrySailings(server, await departFerry(server));
    expect(currentSailing).toMatchObject({ destination: 'Bainbridge' });
  });

  it('under way lists the return as the next sailing', async () => {
    const { server } = await startFerryServer();
    const { sailings } = await getFerrySailings(server, await departFerry(server));
    expect(sailings[0]).toMatchObject({ destination: 'Seattle' });
  });

  it('lists each coming sailing from where the one before ends', async () => {
    const { server } = await startFerryServer();
    const { mmsi } = await server.injectShip({ ...AT_SEATTLE, type: 'ferry' });
    const { sailings } = await getFerrySailings(server, mmsi);
    expect(sailings.map(({ origin }) => origin)).toEqual(['Seattle', 'Bainbridge']);
  });

  it("gives its length to the route's later sailings", async () => {
    const { server } = await startFerryServer();
    await departFerry(server);
    expect(getSailings(server)[1]?.lengthM).toBe(140);
  });

  it('keeps its sailing on a second server', async () => {
    const { server } = await startFerryServer();
    const mmsi = await departFerry(server);
    const follower = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
    expect(getSailings(follower)[0]?.mmsi).toBe(mmsi);
  });

  it('leaves no assignment after a week', async () => {
    const { server } = await startFerryServer();
    await departFerry(server);
    await server.advanceClock(8 * DAY_MS);
    expect(await server.dataSource.getRepository(SailingAssignmentEntity).count()).toBe(0);
  });
});

describe('a passenger vessel', () => {
  it('becomes a ferry when it has made a crossing', async () => {
    const { server } = await startFerryServer();
    const mmsi = await departFerry(server, 'passenger');
    await server.advanceClock(21 * MINUTE_MS);
    await server.injectShip({ ...AT_BAINBRIDGE, mmsi, type: 'passenger' });
    await server.advanceClock(MINUTE_MS);
    expect((await listVessels(server)).vessels).toMatchObject([{ mmsi, type: 'ferry' }]);
  });

  it('keeps its type while it is only docked at a terminal', async () => {
    const { server } = await startFerryServer();
    await server.injectShip({ ...AT_SEATTLE, type: 'passenger' });
    await server.advanceClock(30 * MINUTE_MS);
    await server.advanceClock(MINUTE_MS);
    expect((await listVessels(server)).vessels).toMatchObject([{ type: 'passenger' }]);
  });
});

describe('GET /ferries/:mmsi/sailings', () => {
  it('is empty for an unknown vessel', async () => {
    expect(await getFerrySailings(await startTestServer(), 1)).toEqual({
      agencyName: null,
      currentSailing: null,
      sailings: [],
      passageIds: [],
    });
  });

  it('rejects a malformed MMSI', async () => {
    await (await startTestServer()).http.get('/ferries/abc/sailings').expect(400);
  });
});
