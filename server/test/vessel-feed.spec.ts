import type { ServerResponse } from 'node:http';
import { describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { FeedStatusService } from '../src/reception/feed-status.service.js';
import { JobRunner } from '../src/scheduler/job-runner.js';
import { FeedIngester } from '../src/vessels/feed/feed-ingester.js';
import { MAX_FEED_BODY_BYTES } from '../src/vessels/feed/json-poller.js';
import { VesselStore } from '../src/vessels/vessel-store.js';
import { startHttpServer, startTestServerWithFeed } from './support/feed.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { createRecord } from './support/nmea.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { listVessels, OFF_WEST_POINT } from './support/vessels.js';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
const RECORD = { mmsi: 366000001, ...OFF_WEST_POINT, updatedAt: new Date(START_TIME_MS).toISOString() };

async function listMmsis(server: TestServer) {
  return (await listVessels(server)).vessels.map(({ mmsi }) => mmsi);
}

function getSourceStatuses(server: TestServer) {
  return server.app.get(FeedStatusService).getStatus().sources;
}

describe('the JSON feed', () => {
  /** Starts a server whose first poll gets `respondToFirstPoll`, and each later one a valid record. */
  async function startServerAfterPoll(respondToFirstPoll: (response: ServerResponse) => void) {
    let pollCount = 0;
    const feedUrl = await startHttpServer((_request, response) => {
      if (pollCount++ === 0) respondToFirstPoll(response);
      else response.end(JSON.stringify([RECORD]));
    });
    const server = await startTestServer({ environment: { VESSEL_FEED_URL: feedUrl } });
    await server.advanceClock(0);
    return server;
  }

  const startServerWithRecords = (records: unknown[]) =>
    startServerAfterPoll((response) => response.end(JSON.stringify(records)));

  it('stores the records after an invalid one', async () => {
    expect(await listMmsis(await startServerWithRecords([null, { mmsi: 'x' }, RECORD]))).toEqual([
      RECORD.mmsi,
    ]);
  });

  it('counts invalid records', async () => {
    expect(getSourceStatuses(await startServerWithRecords([null, RECORD]))).toMatchObject([
      { acceptedCount: 1, rejectedCounts: { invalid: 1 } },
    ]);
  });

  it('rejects a fix from the future', async () => {
    const updatedAt = new Date(START_TIME_MS + HOUR_MS).toISOString();
    expect(await listMmsis(await startServerWithRecords([{ ...RECORD, updatedAt }]))).toEqual([]);
  });

  describe('with a clock that is 90 s fast', () => {
    const records = [80, 90].map((leadS) => ({
      ...RECORD,
      updatedAt: new Date(START_TIME_MS + leadS * SECOND_MS).toISOString(),
    }));

    it("dates the newest fix by the server's clock", async () => {
      expect((await listVessels(await startServerWithRecords(records))).vessels).toMatchObject([
        { updatedAt: RECORD.updatedAt },
      ]);
    });

    it('reports the error of the clock', async () => {
      expect(getSourceStatuses(await startServerWithRecords(records))).toMatchObject([{ clockLeadS: 90 }]);
    });
  });

  it("reports the delay of each vessel's newest fix, not that of a backlog", async () => {
    const records = [-600, -300, -20].map((elapsedS) => createRecord(elapsedS));
    expect(getSourceStatuses(await startServerWithRecords(records))).toMatchObject([{ delayS: 20 }]);
  });

  it('polls at the stated interval', async () => {
    let pollCount = 0;
    const feedUrl = await startHttpServer((_request, response) => {
      pollCount += 1;
      response.end('[]');
    });
    const server = await startTestServer({ environment: { VESSEL_FEED_URL: `${feedUrl}#interval=60` } });
    for (const durationS of [0, 30, 29, 1]) await server.advanceClock(durationS * SECOND_MS);
    expect(pollCount).toBe(2);
  });

  it('reads a source while another never responds', async () => {
    const hangingUrl = await startHttpServer(() => {});
    const feedUrl = await startHttpServer((_request, response) => response.end(JSON.stringify([RECORD])));
    const server = await startTestServer({ environment: { VESSEL_FEED_URL: `${hangingUrl},${feedUrl}` } });
    server.app.get(JobRunner).startJobs();
    await expect.poll(() => listMmsis(server), { timeout: 15_000 }).toEqual([RECORD.mmsi]);
  });

  it('stores the records beside one whose numbers are too small for a column', async () => {
    const server = await startServerWithRecords([
      { ...RECORD, mmsi: 1, sog: 1e-300, lengthM: 1e-300 },
      RECORD,
    ]);
    expect(await listMmsis(server)).toContain(RECORD.mmsi);
  });

  it('rejects a body over the limit', async () => {
    const body = JSON.stringify([RECORD]) + ' '.repeat(MAX_FEED_BODY_BYTES);
    expect(await listMmsis(await startServerAfterPoll((response) => response.end(body)))).toEqual([]);
  });

  it.each<[string, (response: ServerResponse) => void]>([
    ['garbage', (response) => response.end('\0<html>')],
    ['an object', (response) => response.end('{}')],
    ['status 503', (response) => response.writeHead(503).end()],
    ['a dropped connection', (response) => response.destroy()],
    ['a body that never ends', (response) => response.write(' '.repeat(2 * MAX_FEED_BODY_BYTES))],
  ])('resumes after %s', async (_description, respondToFirstPoll) => {
    const server = await startServerAfterPoll(respondToFirstPoll);
    await server.advanceClock(POLL_INTERVAL_MS);
    expect(await listMmsis(server)).toEqual([RECORD.mmsi]);
  });

  it('writes the fixes of a failed write with the next one', async () => {
    const server = await startTestServerWithFeed();
    await server.dataSource.query('ALTER TABLE vessel_fixes RENAME TO unavailable');
    const { mmsi } = await server.injectShip({ ...OFF_WEST_POINT, historyMinutes: 5 });
    await server.dataSource.query('ALTER TABLE unavailable RENAME TO vessel_fixes');
    await server.runCycle();
    expect(server.app.get(VesselStore).getRecentTrack(mmsi)).toHaveLength(5);
  });
});

describe('two servers on one database', () => {
  async function startTwoServers() {
    const leader = await startTestServerWithFeed();
    const { databaseUrl, clock, feedUrl } = leader;
    const follower = await startTestServer({ databaseUrl, clock, environment: { VESSEL_FEED_URL: feedUrl } });
    const { mmsi } = await leader.injectShip({ ...OFF_WEST_POINT, historyMinutes: 2 });
    await follower.advanceClock(0);
    return { leader, follower, mmsi };
  }

  it('give the same response', async () => {
    const { leader, follower } = await startTwoServers();
    expect(await listVessels(follower)).toEqual(await listVessels(leader));
  });

  it('read the feed only on the leader', async () => {
    const { follower } = await startTwoServers();
    expect(follower.app.get(FeedIngester).getSourceHealths()).toEqual([]);
  });

  it('report the same state of the sources', async () => {
    const { leader, follower } = await startTwoServers();
    expect(getSourceStatuses(follower)).toEqual(getSourceStatuses(leader));
  });

  it('continue a track with no gap or duplicate when the leader is killed', async () => {
    const { leader, follower, mmsi } = await startTwoServers();
    // To PostgreSQL, a killed process is a session that ends. The leader runs no shutdown hook and no further task.
    await leader.dataSource.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_locks JOIN pg_database ON oid = database
       WHERE locktype = 'advisory' AND datname = current_database()`,
    );
    await follower.advanceClock(2 * MINUTE_MS);
    const track = follower.app.get(VesselStore).getRecentTrack(mmsi);
    expect(track.map(({ timeMs }) => (timeMs - START_TIME_MS) / MINUTE_MS)).toEqual([-1, 0, 1, 2]);
  });
});

describe('GET /vessels/feed', () => {
  it.each(['AIS from the Sound Receivers Club, CC BY 4.0', undefined])(
    'returns the credit %s',
    async (credit) => {
      const server = await startTestServer({ environment: { VESSEL_FEED_CREDIT: credit } });
      expect((await server.http.get('/vessels/feed').expect(200)).body).toEqual({ credit: credit ?? null });
    },
  );
});
