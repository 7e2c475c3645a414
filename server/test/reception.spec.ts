import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/common/units.js';
import { CreateReception1799647537759 } from '../src/migrations/1799647537759-CreateReception.js';
import { FeedStatusService } from '../src/reception/feed-status.service.js';
import type { TimeInterval } from '../src/reception/reception.js';
import { ReceptionHistory } from '../src/reception/reception-history.js';
import type { JsonFeedRecord } from '../src/vessels/feed/json-record.js';
import { startHttpServer, startTestServerWithFeed } from './support/feed.js';
import { ManualClock, START_TIME_MS } from './support/manual-clock.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const ALKI_POINT = { lat: 47.576, lon: -122.421 };
const OFF_ALKI_POINT = { mmsi: 366000001, lat: 47.58, lon: -122.44 };
const OFF_EDMONDS = { mmsi: 366000002, lat: 47.81, lon: -122.42 };

type Boat = Pick<JsonFeedRecord, 'mmsi' | 'lat' | 'lon'>;

/** Starts a server with one source for each list of anchored boats. A test empties a list to silence its source. */
async function startServerWithSources(...boatLists: Boat[][]) {
  const clock = new ManualClock();
  const urls: string[] = [];
  for (const boats of boatLists) {
    const getRecords = () =>
      boats.map((boat) => ({ ...boat, sog: 0, updatedAt: new Date(clock.timeMs).toISOString() }));
    urls.push(await startHttpServer((_request, response) => response.end(JSON.stringify(getRecords()))));
  }
  const environment = { VESSEL_FEED_URL: urls.join() };
  const server = await startTestServer({ clock, environment });
  await server.runCycle();
  return { ...server, environment };
}

async function advanceMinutes(server: TestServer, minuteCount: number) {
  for (const _minute of range(minuteCount / 2)) await server.advanceClock(2 * MINUTE_MS);
}

async function getForecast(server: TestServer, { lat, lon }: { lat: number; lon: number } = ALKI_POINT) {
  return (await server.http.get('/predictions').query({ lat, lon }).expect(200)).body;
}

function toMinutes(intervals: TimeInterval[]) {
  return intervals.map(({ startMs, endMs }) =>
    [startMs, endMs].map((timeMs) => (timeMs - START_TIME_MS) / MINUTE_MS),
  );
}

describe('the feed status of a spot', () => {
  it('is never heard when the feed hears only other water of its region', async () => {
    const server = await startServerWithSources([OFF_EDMONDS]);
    expect(await getForecast(server)).toMatchObject({
      feedStatus: 'uncovered',
      isNeverHeard: true,
      asOf: null,
    });
  });

  it('is plainly uncovered outside the regions', async () => {
    const server = await startServerWithSources([OFF_EDMONDS]);
    expect(await getForecast(server, { lat: 25.7, lon: -80 })).not.toHaveProperty('isNeverHeard');
  });

  it('is delayed when its receiver stops, while another beach stays live', async () => {
    const southBoats = [OFF_ALKI_POINT];
    const server = await startServerWithSources(southBoats, [OFF_EDMONDS]);
    southBoats.pop();
    await advanceMinutes(server, 6);
    expect([await getForecast(server), await getForecast(server, OFF_EDMONDS)]).toMatchObject([
      { feedStatus: 'delayed', asOf: new Date(START_TIME_MS).toISOString() },
      { feedStatus: 'live' },
    ]);
  });

  it('stays live at a quiet beach across a restart', async () => {
    const boats = [OFF_EDMONDS, OFF_ALKI_POINT];
    const server = await startServerWithSources(boats);
    boats.pop();
    await advanceMinutes(server, 8);
    await server.stop();
    const { databaseUrl, clock, environment } = server;
    expect(await getForecast(await startTestServer({ databaseUrl, clock, environment }))).toMatchObject({
      feedStatus: 'live',
    });
  });

  it('stays live after an upgrade where the stored fixes show that it was heard', async () => {
    const server = await startServerWithSources([OFF_EDMONDS, OFF_ALKI_POINT]);
    await server.dataSource.query(
      'DROP TABLE feed_sources, heard_cells, heard_intervals, reception_recording',
    );
    await server.dataSource.transaction(({ queryRunner }) =>
      new CreateReception1799647537759().up(queryRunner!),
    );
    await server.stop();
    const { databaseUrl, clock } = server;
    const updatedAt = new Date((clock.timeMs += DAY_MS)).toISOString();
    const feedUrl = await startHttpServer((_request, response) =>
      response.end(JSON.stringify([{ ...OFF_EDMONDS, updatedAt }])),
    );
    const upgraded = await startTestServer({ databaseUrl, clock, environment: { VESSEL_FEED_URL: feedUrl } });
    await upgraded.runCycle();
    expect(await getForecast(upgraded)).toMatchObject({ feedStatus: 'live' });
  });
});

describe('the status report', () => {
  it('gives the age of each source and the status of each region', async () => {
    const boats = [OFF_ALKI_POINT];
    const server = await startServerWithSources(boats, []);
    boats.pop();
    await advanceMinutes(server, 6);
    const { sources, regions } = server.app.get(FeedStatusService).getStatus();
    expect({ sources, regions: regions.slice(0, 2) }).toMatchObject({
      sources: [{ ageS: 360, isConnected: true, acceptedCount: 1 }, { ageS: null }],
      regions: [
        { id: 'puget-sound', status: 'delayed', ageS: 360 },
        { status: 'uncovered', ageS: null },
      ],
    });
  });
});

describe('the reception history', () => {
  /** The water is heard from minute 0 to 4, and from 16 to 20. */
  async function startServerAfterOutage() {
    const boats = [OFF_ALKI_POINT];
    const server = await startServerWithSources(boats);
    await advanceMinutes(server, 4);
    boats.pop();
    await advanceMinutes(server, 10);
    boats.push(OFF_ALKI_POINT);
    await advanceMinutes(server, 6);
    return server.app.get(ReceptionHistory);
  }

  async function findHeardMinutes(server: TestServer) {
    return toMinutes(
      await server.app.get(ReceptionHistory).findHeardIntervals(ALKI_POINT, 0, server.clock.timeMs),
    );
  }

  it('leaves an outage out of the heard intervals', async () => {
    const history = await startServerAfterOutage();
    const intervals = await history.findHeardIntervals(
      ALKI_POINT,
      START_TIME_MS + MINUTE_MS,
      START_TIME_MS + DAY_MS,
    );
    expect(toMinutes(intervals)).toEqual([
      [1, 4],
      [16, 20],
    ]);
  });

  it('finds the outage along a track, and does not judge the time before the recording', async () => {
    const history = await startServerAfterOutage();
    const track = range(-30, 21).map((minute) => ({
      ...ALKI_POINT,
      timeMs: START_TIME_MS + minute * MINUTE_MS,
    }));
    expect(toMinutes(await history.findUnheardIntervals(track))).toEqual([[5, 15]]);
  });

  it('leaves out a time in which no server ran', async () => {
    const server = await startServerWithSources([OFF_ALKI_POINT]);
    await advanceMinutes(server, 2);
    await server.advanceClock(60 * MINUTE_MS);
    await advanceMinutes(server, 2);
    expect(await findHeardMinutes(server)).toEqual([
      [0, 2],
      [62, 64],
    ]);
  });

  it('is continuous when the source delivers the time in between', async () => {
    const server = await startTestServerWithFeed();
    await server.advanceClock(60 * MINUTE_MS);
    expect(await findHeardMinutes(server)).toEqual([[0, 60]]);
  });

  it.each([
    [28, [[0, 2]]],
    [36, []],
  ])('after %i days has the intervals %j', async (dayCount, expected) => {
    const boats = [OFF_ALKI_POINT];
    const server = await startServerWithSources(boats);
    await advanceMinutes(server, 2);
    boats.pop();
    await advanceMinutes(server, 6);
    await server.advanceClock(dayCount * DAY_MS);
    expect(await findHeardMinutes(server)).toEqual(expected);
  });
});
