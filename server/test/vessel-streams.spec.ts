import { readFileSync } from 'node:fs';
import { range, uniq } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { AISSTREAM_KEY, startStreamServer, STREAM_PROTOCOLS } from '../dev/feed/stream-server.js';
import { playTraffic } from '../dev/feed/traffic-outcome.js';
import { FakePushSender } from '../dev/push/fake-push-sender.js';
import { MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import type { PredictionsResponse } from '../src/forecast/forecast.schemas.js';
import { FeedStatusService } from '../src/reception/feed-status.service.js';
import { FeedIngester } from '../src/vessels/feed/feed-ingester.js';
import { SILENCE_TIMEOUT_MS } from '../src/vessels/feed/stream-reader.js';
import { VesselStore } from '../src/vessels/vessel-store.js';
import { ManualClock, START_TIME_MS } from './support/manual-clock.js';
import { createRecord, encodeSentence } from './support/nmea.js';
import { startTestServerWithReceivers } from './support/receivers.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const WEST_POINT = { lat: 47.662, lon: -122.44 };
const WAIT_TIMEOUT_MS = 20_000;

function readFixture(name: string) {
  return readFileSync(`test/fixtures/ais/${name}`, 'utf8').trim().split('\n');
}

function getVessels(server: TestServer) {
  return server.app.get(VesselStore).getVessels();
}

/** Runs the jobs each simulated second, and sends a sentence, until its ship is stored. */
async function expectShipStored(server: TestServer, sendMessages: (lines: string[]) => void) {
  await vi.waitFor(async () => {
    sendMessages([encodeSentence()]);
    await server.advanceClock(SECOND_MS);
    expect(getVessels(server)).toHaveLength(1);
  }, WAIT_TIMEOUT_MS);
}

describe.each(STREAM_PROTOCOLS)('a source over %s', (protocol) => {
  it('delivers a ship with its voyage', async () => {
    const server = await startTestServerWithReceivers(protocol);
    const voyage = { draughtM: 12.5, destination: 'SEATTLE', navigationalStatus: 0 };
    await server.deliverRecords([createRecord(0, voyage)]);
    expect(getVessels(server)).toMatchObject([{ name: 'PACIFIC TRIAL', lengthM: 300, sog: 18, ...voyage }]);
  });
});

describe('a stream source', () => {
  it.each([
    ['garbage', '\0\xff!AIVDM,,,*\n!!'],
    ['a line of 5 MB', 'x'.repeat(5_000_000)],
  ])('is read after %s', async (_description, text) => {
    const server = await startTestServerWithReceivers('tcp');
    await server.deliverMessages([]);
    const { sendMessages } = server.network.links[0]!.server;
    sendMessages([text]);
    await expectShipStored(server, sendMessages);
  });

  it.each(['tcp', 'ws'] as const)('over %s reconnects after the peer restarts', async (protocol) => {
    const server = await startTestServerWithReceivers(protocol);
    await server.deliverMessages([]);
    server.network.close();
    const peer = await startStreamServer(protocol, Number(new URL(server.network.getFeedUrl()).port));
    onTestFinished(peer.close);
    await expectShipStored(server, peer.sendMessages);
  });

  it('reconnects at once when the socket is open but silent', async () => {
    const server = await startTestServerWithReceivers('tcp');
    await server.deliverMessages([]);
    await server.advanceClock(SILENCE_TIMEOUT_MS + 1);
    await vi.waitUntil(() => server.network.links[0]!.server.getConnectionCount() === 2, WAIT_TIMEOUT_MS);
    await expectShipStored(server, server.network.links[0]!.server.sendMessages);
  });

  it('is disconnected at shutdown', async () => {
    const server = await startTestServerWithReceivers('tcp');
    await server.deliverMessages([]);
    await server.stop();
    await expect.poll(server.network.links[0]!.server.hasClient, { timeout: WAIT_TIMEOUT_MS }).toBe(false);
  });

  it('reports a rejected key without quoting it', async () => {
    const peer = await startStreamServer('aisstream');
    onTestFinished(peer.close);
    const server = await startTestServer({
      environment: { VESSEL_FEED_URL: peer.url.replace(AISSTREAM_KEY, 'SECRET') },
    });
    await server.runCycle();
    await vi.waitUntil(() => server.app.get(FeedIngester).getSourceHealths()[0]?.lastError, WAIT_TIMEOUT_MS);
    await server.runCycle();
    expect(server.app.get(FeedStatusService).getStatus().sources).toMatchObject([
      { isConnected: false, lastError: 'rejected: API key [key] is not valid' },
    ]);
  });

  it('whose clock is 90 s fast loses no fix', async () => {
    const server = await startTestServerWithReceivers('tcp');
    await server.deliverMessages([`\\c:${START_TIME_MS / 1000 + 90}*00\\${encodeSentence()}`]);
    expect(getVessels(server)).toMatchObject([{ timeMs: START_TIME_MS }]);
  });

  it("dates a late fix by the ship's second, not by the relay's tag", async () => {
    const server = await startTestServerWithReceivers('tcp');
    await server.deliverMessages([`\\c:${START_TIME_MS / 1000}*00\\${encodeSentence(createRecord(-40))}`]);
    expect(getVessels(server)).toMatchObject([{ timeMs: START_TIME_MS - 40 * SECOND_MS }]);
  });
});

describe('the sample input', () => {
  async function playFixture(name: string, protocol = 'tcp', timeMs = 1_799_642_419_000) {
    const server = await startTestServerWithReceivers(protocol, { clock: new ManualClock(timeMs) });
    await server.deliverMessages(readFixture(name));
    const { predictions }: PredictionsResponse = (
      await server.http.get('/predictions').query(WEST_POINT).expect(200)
    ).body;
    return { server, predictions };
  }

  it('of AIS version 3 gives both ships their details and a wake', async () => {
    const { server, predictions } = await playFixture('ais-version-3.nmea');
    const details = { name: 'ALDER', type: 'cargo', lengthM: 300 };
    expect([getVessels(server), predictions.length]).toMatchObject([[details, details], 2]);
  });

  it('with four forms of fix time gives four ships one arrival time', async () => {
    const { predictions } = await playFixture('fix-times.nmea');
    const arrivalTimesMs = predictions.map(({ arrivalTime }) => Date.parse(arrivalTime));
    expect(arrivalTimesMs.map((timeMs) => Math.abs(timeMs - arrivalTimesMs[0]!) <= 2 * SECOND_MS)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });

  it('with reversed fragments gives the length', async () => {
    const { server } = await playFixture('reversed-fragments.nmea');
    await server.deliverMessages([readFixture('fix-times.nmea')[2]!]);
    expect(getVessels(server)).toMatchObject([{ lengthM: 300 }]);
  });

  it('of AISStream gives a ship and a boat of unknown size', async () => {
    const { server } = await playFixture('aisstream.jsonl', 'aisstream', START_TIME_MS + 10 * SECOND_MS);
    expect(getVessels(server)).toMatchObject([
      {
        name: 'ALDER',
        type: 'cargo',
        lengthM: 300,
        draughtM: 12.5,
        destination: 'SEATTLE',
        navigationalStatus: 0,
      },
      { name: 'WREN', lengthM: null, sog: 5.2 },
    ]);
  });
});

describe('several receivers with duplicates and delays', () => {
  const DURATION_S = 360;
  const records = range(0, DURATION_S, 10).flatMap((elapsedS) => [
    createRecord(elapsedS, { lat: 47.71, cog: 180 }),
    createRecord(elapsedS, { lat: 47.63, mmsi: 366000002, name: 'BIRCH', sog: 20 }),
  ]);

  async function play(receiverList: string) {
    const sender = new FakePushSender();
    const server = await startTestServerWithReceivers(receiverList, { adapters: { pushSender: sender } });
    return playTraffic({ ...server, sender }, records, [WEST_POINT], DURATION_S * SECOND_MS + MINUTE_MS);
  }

  it('give the wakes and pushes of one clean receiver', async () => {
    const expected = await play('tcp');
    expect(uniq(expected.pushes).length).toBeGreaterThanOrEqual(2);
    expect(await play('udp,tcp?delayS=15,ws?delayS=45,aisstream?delayS=30')).toEqual(expected);
  });

  it('give the same wakes when only late receivers hear the ships', async () => {
    const [expected, actual] = [
      await play('tcp'),
      await play('udp?delayS=15&rangeKm=4,ws?delayS=30,tcp?delayS=45'),
    ];
    expect([actual.wakes, actual.pushes.length]).toEqual([expected.wakes, expected.pushes.length]);
  });
});
