import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../src/common/units.js';
import { MAX_LISTED_VESSEL_COUNT } from '../src/vessels/vessels.service.js';
import { startTestServerWithFeed } from './support/feed.js';
import { startTestServer } from './support/test-server.js';
import { listVessels, OFF_WEST_POINT } from './support/vessels.js';

const GALVESTON_BOX = '-94.9,29.25,-94.6,29.45';

describe('GET /vessels', () => {
  it('returns a ship with its wake', async () => {
    const server = await startTestServerWithFeed();
    const { mmsi } = await server.injectShip(OFF_WEST_POINT);
    expect(await listVessels(server)).toEqual({
      feedStatus: 'live',
      asOf: '2027-01-10T22:02:00.000Z',
      vessels: [
        {
          mmsi,
          name: 'PACIFIC TRIAL',
          type: 'cargo',
          lengthM: 300,
          beamM: 42,
          sog: 18,
          cog: 0,
          heading: 0,
          ...OFF_WEST_POINT,
          updatedAt: '2027-01-10T22:02:00.000Z',
          isStale: false,
          wakeHeightM: 0.43,
          wakePeriodS: 4.9,
        },
      ],
    });
  });

  it('gives no wake height for an unknown length', async () => {
    const server = await startTestServerWithFeed();
    await server.injectShip({ ...OFF_WEST_POINT, lengthM: null });
    expect((await listVessels(server)).vessels).toMatchObject([{ lengthM: null, wakeHeightM: null }]);
  });

  it('lists no ship outside coverage', async () => {
    const server = await startTestServerWithFeed();
    await server.injectShip({ lat: 25.7, lon: -80 });
    expect(await listVessels(server, '-81,25,-79,26')).toEqual({
      feedStatus: 'uncovered',
      asOf: null,
      vessels: [],
    });
  });

  it('lists a ship that is added after a request for the same box', async () => {
    const server = await startTestServerWithFeed();
    await listVessels(server);
    await server.injectShip(OFF_WEST_POINT);
    expect((await listVessels(server)).vessels).toHaveLength(1);
  });

  it.each(['gzip', 'identity'])('responds in the encoding %s', async (encoding) => {
    const server = await startTestServerWithFeed();
    range(5).forEach(() => server.feed.injectShip({ lat: 29.35, lon: -94.75 }));
    await server.runCycle();
    const response = await server.http
      .get('/vessels')
      .query({ bbox: '-180,-90,180,90' })
      .set('Accept-Encoding', encoding);
    expect([response.headers['content-encoding'] ?? 'identity', response.body.feedStatus]).toEqual([
      encoding,
      'live',
    ]);
  });

  it('omits the shortest vessel when the box contains too many', async () => {
    const server = await startTestServerWithFeed();
    const { mmsi } = server.feed.injectShip({ ...OFF_WEST_POINT, lengthM: 10 });
    range(MAX_LISTED_VESSEL_COUNT).forEach(() => server.feed.injectShip(OFF_WEST_POINT));
    await server.runCycle();
    const mmsis = (await listVessels(server)).vessels.map((vessel) => vessel.mmsi);
    expect([mmsis.length, mmsis.includes(mmsi)]).toEqual([MAX_LISTED_VESSEL_COUNT, false]);
  });

  it('rejects a malformed box', async () => {
    const server = await startTestServer();
    const response = await server.http.get('/vessels?bbox=1,2,3').expect(400);
    expect(response.body.message).toContain('bbox');
  });
});

describe('a silent feed', () => {
  async function startSilentServer(silenceMs: number, regionId?: string) {
    const server = await startTestServerWithFeed();
    await server.injectShip(OFF_WEST_POINT);
    server.feed.startSilence(regionId);
    await server.advanceClock(silenceMs);
    return server;
  }

  it.each([
    [300, 'live'],
    [301, 'delayed'],
  ])('after %i s is %s', async (silenceS, feedStatus) => {
    expect(await listVessels(await startSilentServer(silenceS * SECOND_MS))).toMatchObject({ feedStatus });
  });

  it('is delayed only in its own region', async () => {
    const server = await startSilentServer(6 * MINUTE_MS, 'galveston');
    const lists = [await listVessels(server), await listVessels(server, GALVESTON_BOX)];
    expect(lists).toMatchObject([{ feedStatus: 'live' }, { feedStatus: 'delayed' }]);
  });

  it('marks a moving ship stale after 6 min', async () => {
    expect((await listVessels(await startSilentServer(6 * MINUTE_MS))).vessels).toMatchObject([
      { isStale: true },
    ]);
  });

  it('drops a moving ship after 20 min', async () => {
    expect((await listVessels(await startSilentServer(20 * MINUTE_MS))).vessels).toEqual([]);
  });
});
