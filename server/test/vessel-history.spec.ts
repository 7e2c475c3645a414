import { describe, expect, it } from 'vitest';
import type { BoundingBox } from '../src/common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../src/common/units.js';
import { FIX_RETENTION_MS, VesselHistory } from '../src/vessels/vessel-history.js';
import { VesselStore } from '../src/vessels/vessel-store.js';
import { startTestServerWithFeed } from './support/feed.js';
import { START_TIME_MS } from './support/manual-clock.js';
import { startTestServer } from './support/test-server.js';
import { OFF_WEST_POINT } from './support/vessels.js';

const WORLD_BOX: BoundingBox = [-180, -90, 180, 90];

describe('vessel history', () => {
  async function startServerWithTrack() {
    const server = await startTestServerWithFeed();
    const { mmsi } = await server.injectShip({ ...OFF_WEST_POINT, historyMinutes: 10 });
    return { server, mmsi, history: server.app.get(VesselHistory) };
  }

  it('restores the recent track after a restart', async () => {
    const { server, mmsi } = await startServerWithTrack();
    await server.stop();
    const restarted = await startTestServer({ databaseUrl: server.databaseUrl });
    expect(restarted.app.get(VesselStore).getRecentTrack(mmsi)).toHaveLength(10);
  });

  it('keeps one hour of track in memory', async () => {
    const { server, mmsi } = await startServerWithTrack();
    await server.advanceClock(65 * MINUTE_MS);
    expect(server.app.get(VesselStore).getRecentTrack(mmsi)[0]?.timeMs).toBe(START_TIME_MS + 5 * MINUTE_MS);
  });

  it('finds the fixes of a time range', async () => {
    const { history, mmsi } = await startServerWithTrack();
    expect(await history.findTracksInBox(START_TIME_MS - MINUTE_MS, START_TIME_MS, WORLD_BOX)).toContainEqual(
      expect.objectContaining({
        mmsi,
        name: 'PACIFIC TRIAL',
        fixes: [START_TIME_MS - MINUTE_MS, START_TIME_MS].map((timeMs) =>
          expect.objectContaining({ timeMs }),
        ),
      }),
    );
  });

  it('finds only the fixes inside a box', async () => {
    const { history, mmsi } = await startServerWithTrack();
    expect(await history.findTracksInBox(0, START_TIME_MS, [-122.47, 47.659, -122.45, 47.661])).toMatchObject(
      [{ mmsi, fixes: [{ timeMs: START_TIME_MS }] }],
    );
  });

  it('finds the fixes of every latitude band that a box touches', async () => {
    const server = await startTestServerWithFeed();
    const { mmsi } = await server.injectShip({ ...OFF_WEST_POINT, lat: 47.72, historyMinutes: 10 });
    const box: BoundingBox = [-122.6, 47.61, -122.3, 47.79];

    const tracks = await server.app.get(VesselHistory).findTracksInBox(0, START_TIME_MS, box);

    expect(tracks.find((track) => track.mmsi === mmsi)?.fixes).toHaveLength(10);
  });

  it('deletes fixes after their retention', async () => {
    const { server, history, mmsi } = await startServerWithTrack();
    server.feed.removeInjectedShips();
    await server.advanceClock(FIX_RETENTION_MS + MINUTE_MS);
    const tracks = await history.findTracksInBox(0, server.clock.timeMs, WORLD_BOX);
    expect(tracks.map((track) => track.mmsi)).not.toContain(mmsi);
  });

  it('deletes a vessel that has not been seen for 60 days', async () => {
    const { server, mmsi } = await startServerWithTrack();
    server.feed.removeInjectedShips();
    await server.advanceClock(61 * DAY_MS);
    expect(await server.dataSource.query('SELECT FROM vessels WHERE mmsi = $1', [mmsi])).toEqual([]);
  });
});
