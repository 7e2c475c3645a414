import { describe, expect, it } from 'vitest';
import { getBearingDeg, getDestination, toCoordinate } from '../src/common/geometry.js';
import { DAY_MS, MINUTE_MS } from '../src/common/units.js';
import { getLanes } from '../src/geography/lanes.js';
import { importTracks } from '../src/route-prediction/import-tracks.js';
import { recordTransits } from '../src/route-prediction/track-files.js';
import { TransitRepository } from '../src/route-prediction/transit-repository.js';
import { ShipHistoryRepository } from '../src/ship-history/ship-history.repository.js';
import { startTestServerWithFeed, type TestServerWithFeed } from './support/feed.js';
import { getPredictions } from './support/forecast.js';
import { createReports, DOGLEG, formatMarineCadastre, OFFSHORE_START } from './support/route-prediction.js';
import { writeTemporaryFile } from './support/temporary-files.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const VOYAGE = createReports(DOGLEG, { startMs: Date.parse('2024-05-01T00:00:00Z') });
const PIN_AFTER_TURN = getDestination(VOYAGE[40]!, 1000, 0);

async function importVoyage(server: TestServer, reports = VOYAGE) {
  const path = await writeTemporaryFile('tracks.csv', formatMarineCadastre(reports));
  return importTracks(
    server.app.get(TransitRepository),
    server.app.get(ShipHistoryRepository),
    path,
    server.clock.timeMs,
  );
}

/** Adds a ship that has run the first 5 min of the voyage. */
function injectFollower(server: TestServerWithFeed) {
  return server.injectShip({ ...OFFSHORE_START, sog: 15, passInMinutes: -5, historyMinutes: 5 });
}

describe('the route library', () => {
  it('has the bundled lanes with an empty database', async () => {
    const server = await startTestServerWithFeed();
    const [first, second] = getLanes()
      .find(({ id }) => id === 'seattle-inbound')!
      .waypoints.map(toCoordinate);
    const cog = getBearingDeg(first!, second!);

    await server.injectShip({ ...first!, cog, passInMinutes: -5, historyMinutes: 5 });

    expect(await getPredictions(server, second!)).toMatchObject([{ source: 'route' }]);
  });

  it('gives a running server the imported transits', async () => {
    const server = await startTestServerWithFeed();
    await importVoyage(server);

    await injectFollower(server);

    expect(await getPredictions(server, PIN_AFTER_TURN)).toMatchObject([{ source: 'route', courseDeg: 90 }]);
  });

  it('stores the beam and draught of a transit', async () => {
    const server = await startTestServerWithFeed();
    await server.injectShip({ ...OFFSHORE_START, beamM: 44, draughtM: 13.5 });

    await server.advanceClock(10 * MINUTE_MS);

    const { transits } = await server.app.get(TransitRepository).findChangedTransits('0');
    expect(transits).toMatchObject([{ beamM: 44, draughtM: 13.5 }]);
  });

  it('uses a transit recorded from the feed after a restart', async () => {
    const firstServer = await startTestServerWithFeed();
    const { mmsi } = await firstServer.injectShip({ ...OFFSHORE_START, sog: 15 });
    await firstServer.advanceClock(20 * MINUTE_MS);
    await firstServer.injectShip({ lat: VOYAGE[20]!.lat, lon: VOYAGE[20]!.lon, mmsi, sog: 15, cog: 90 });
    await firstServer.advanceClock(15 * MINUTE_MS);
    await firstServer.stop();
    firstServer.clock.timeMs += DAY_MS;
    const server = await startTestServerWithFeed({
      databaseUrl: firstServer.databaseUrl,
      clock: firstServer.clock,
    });

    await injectFollower(server);

    expect(await getPredictions(server, PIN_AFTER_TURN)).toMatchObject([{ source: 'route' }]);
  });

  it('deletes a transit 30 days after it was saved', async () => {
    const server = await startTestServerWithFeed();
    await importVoyage(server);
    await server.runCycle();

    await server.advanceClock(30 * DAY_MS + MINUTE_MS);
    await injectFollower(server);

    expect(await getPredictions(server, PIN_AFTER_TURN)).toEqual([]);
  });

  it('drops the oldest transits past its size limit', async () => {
    const server = await startTestServer();
    const repository = server.app.get(TransitRepository);
    const transits = [1, 2, 3].flatMap((mmsi) => recordTransits(createReports(DOGLEG, { mmsi })));
    await repository.saveTransits(transits, server.clock.timeMs);

    await repository.deleteOldTransits(server.clock.timeMs, 2 * VOYAGE.length);

    expect((await repository.findTransitIds()).sort()).toEqual([transits[1]!.id, transits[2]!.id]);
  });
});

describe('import-tracks', () => {
  it('reports the counts of a file', async () => {
    expect(await importVoyage(await startTestServer())).toContain('imported 1 transits with 51 points');
  });

  it('adds nothing when a file is imported again', async () => {
    const server = await startTestServer();
    await importVoyage(server);

    await importVoyage(server);

    expect(await server.app.get(TransitRepository).findTransitIds()).toHaveLength(1);
  });

  it('refuses a file with no transit inside the coverage', async () => {
    const server = await startTestServer();
    const atlanticVoyage = createReports(DOGLEG, { start: { lat: 40, lon: -70 } });

    await expect(importVoyage(server, atlanticVoyage)).rejects.toThrow('has no transit');
  });
});
