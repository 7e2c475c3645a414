import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { FeedIngester } from '../src/vessels/feed/feed-ingester.js';
import { MAX_FEED_BODY_BYTES } from '../src/vessels/feed/json-feed.js';
import { SILENCE_TIMEOUT_MS } from '../src/vessels/feed/nmea-feed.js';
import { VesselStore } from '../src/vessels/vessel-store.js';
import { startHttpServer, startTestServerWithFeed } from './support/feed.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { encodeSentence, startNmeaServer } from './support/nmea.js';
import { startTestServer, type TestServer } from './support/test-server.js';
import { listVessels, OFF_WEST_POINT } from './support/vessels.js';

const POLL_INTERVAL_MS = 10 * SECOND_MS;
const RECORD = { mmsi: 366000001, ...OFF_WEST_POINT, updatedAt: new Date(START_TIME_MS).toISOString() };

async function listMmsis(server: TestServer) {
  return (await listVessels(server)).vessels.map(({ mmsi }) => mmsi);
}

function getRecordCounts(server: TestServer) {
  return server.app.get(FeedIngester).getRecordCounts();
}

describe('the JSON feed', () => {
  /** Starts a server whose first poll gets `answerFirstPoll`, and each later one a valid record. */
  async function startServerAfterPoll(answerFirstPoll: (response: ServerResponse) => void) {
    let pollCount = 0;
    const feedUrl = await startHttpServer((_request, response) => {
      if (pollCount++ === 0) answerFirstPoll(response);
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
    expect(getRecordCounts(await startServerWithRecords([null, RECORD]))).toMatchObject({
      invalid: 1,
      accepted: 1,
    });
  });

  it('refuses a fix from the future', async () => {
    const updatedAt = new Date(START_TIME_MS + HOUR_MS).toISOString();
    expect(await listMmsis(await startServerWithRecords([{ ...RECORD, updatedAt }]))).toEqual([]);
  });

  it('stores the records beside one whose numbers are too small for a column', async () => {
    const server = await startServerWithRecords([
      { ...RECORD, mmsi: 1, sog: 1e-300, lengthM: 1e-300 },
      RECORD,
    ]);
    expect(await listMmsis(server)).toContain(RECORD.mmsi);
  });

  it('refuses a body over the limit', async () => {
    const body = JSON.stringify([RECORD]) + ' '.repeat(MAX_FEED_BODY_BYTES);
    expect(await listMmsis(await startServerAfterPoll((response) => response.end(body)))).toEqual([]);
  });

  it.each<[string, (response: ServerResponse) => void]>([
    ['garbage', (response) => response.end('\0<html>')],
    ['an object', (response) => response.end('{}')],
    ['status 503', (response) => response.writeHead(503).end()],
    ['a dropped connection', (response) => response.destroy()],
    ['a body that never ends', (response) => response.write(' '.repeat(2 * MAX_FEED_BODY_BYTES))],
  ])('resumes after %s', async (_description, answerFirstPoll) => {
    const server = await startServerAfterPoll(answerFirstPoll);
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

describe('the NMEA feed', () => {
  async function startConnectedServer() {
    const receiver = await startNmeaServer();
    const server = await startTestServer({ environment: { VESSEL_FEED_URL: receiver.url } });
    await server.advanceClock(0);
    return { receiver, server, socket: await receiver.waitForConnection() };
  }

  /** Runs the tasks each simulated second until the ship of the default sentence is listed. */
  async function expectShipListed(server: TestServer) {
    await vi.waitFor(async () => {
      await server.advanceClock(SECOND_MS);
      expect(await listMmsis(server)).toEqual([366000001]);
    }, 20_000);
  }

  it.each([
    ['a sentence', ''],
    ['a sentence after garbage', '\0\xff!AIVDM,,,*\n!!\r\n'],
    ['a sentence after a line of 5 MB', `${'x'.repeat(5_000_000)}\n`],
  ])('stores %s', async (_description, prefix) => {
    const { server, socket } = await startConnectedServer();
    socket.write(`${prefix}${encodeSentence()}\r\n`);
    await vi.waitUntil(() => getRecordCounts(server).accepted, 20_000);
    await expectShipListed(server);
  });

  it('reconnects after the peer closes', async () => {
    const { receiver, server, socket } = await startConnectedServer();
    socket.destroy();
    void receiver.waitForConnection(1).then((nextSocket) => nextSocket.write(`${encodeSentence()}\n`));
    await expectShipListed(server);
  });

  it('reconnects when the socket is open but silent', async () => {
    const { receiver, server } = await startConnectedServer();
    await server.advanceClock(SILENCE_TIMEOUT_MS + 1);
    void receiver.waitForConnection(1).then((nextSocket) => nextSocket.write(`${encodeSentence()}\n`));
    await expectShipListed(server);
  });

  it('closes the connection at shutdown', async () => {
    const { server, socket } = await startConnectedServer();
    await Promise.all([once(socket, 'close'), server.stop()]);
    expect(socket.closed).toBe(true);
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

  it('give the same answer', async () => {
    const { leader, follower } = await startTwoServers();
    expect(await listVessels(follower)).toEqual(await listVessels(leader));
  });

  it('read the feed only on the leader', async () => {
    const { follower } = await startTwoServers();
    expect(getRecordCounts(follower).accepted).toBe(0);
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
