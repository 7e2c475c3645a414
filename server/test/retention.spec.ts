import { difference } from 'es-toolkit';
import express from 'express';
import { expect, it } from 'vitest';
import { FakePushSender } from '../dev/push/fake-push-sender.js';
import { FakeWeatherSource } from '../dev/weather/fake-weather-source.js';
import { DAY_MS, MINUTE_MS } from '../src/common/units.js';
import { recordTransits } from '../src/route-prediction/track-files.js';
import { ShipHistoryRepository } from '../src/ship-history/ship-history.repository.js';
import { createOutcomes, storeOutcomes } from './support/accuracy.js';
import { OPEN_WATER } from './support/alerts.js';
import { startHttpServer, startTestServerWithFeed } from './support/feed.js';
import { createGtfsZip } from './support/gtfs.js';
import { ManualClock } from './support/manual-clock.js';
import { createAnonymousOwner } from './support/owned-data.js';
import { createReports, DOGLEG } from './support/route-prediction.js';
import type { TestServer } from './support/test-server.js';

/**
 * The operator replaces the imported tables by importing again, and a user stays until the account is deleted. The
 * reception tables keep one row, and one for each configured source.
 */
const PERMANENT_TABLES = [
  'feed_sources',
  'reception_recording',
  'ferry_route_lengths',
  'ferry_timetables',
  'imported_places',
  'users',
];
const LONGEST_RETENTION_MS = 730 * DAY_MS;
const DEPARTING_FERRY = {
  lat: 47.605,
  lon: -122.345,
  type: 'ferry',
  lengthM: 140,
  sog: 15,
  cog: 270,
} as const;

/** Returns the tables whose rows no foreign key deletes together with an owner. */
function findUnownedTables({ dataSource }: TestServer) {
  const tables = dataSource.entityMetadatas
    .filter(({ foreignKeys }) => !foreignKeys.some(({ onDelete }) => onDelete === 'CASCADE'))
    .map(({ tableName }) => tableName);
  return difference(tables, PERMANENT_TABLES);
}

async function findNonEmptyTables({ dataSource }: TestServer, tables: string[]) {
  const rows = await Promise.all(tables.map((table) => dataSource.query(`SELECT FROM ${table} LIMIT 1`)));
  return tables.filter((_table, index) => rows[index].length > 0);
}

/** Uses every feature that stores rows without an owner, then disables the external sources. */
async function startPopulatedServer() {
  const clock = new ManualClock();
  const weather = new FakeWeatherSource(clock);
  const environment = {
    ...weather.getEnvironment(await startHttpServer(express().use(weather.router))),
    FERRY_SCHEDULE_URLS: await startHttpServer((_request, response) => response.end(createGtfsZip())),
  };
  const server = await startTestServerWithFeed({
    clock,
    environment,
    adapters: { pushSender: new FakePushSender() },
  });
  await createAnonymousOwner(server);
  await storeOutcomes(server, createOutcomes(1));
  const transits = recordTransits(createReports(DOGLEG));
  await server.app.get(ShipHistoryRepository).saveImportedTransits(transits, clock.timeMs);
  await server.http.get('/wind').query(OPEN_WATER).expect(200);
  await server.http
    .post('/usage')
    .send({ counts: [{ event: 'app_opened', count: 1 }] })
    .expect(204);
  await server.injectShip({ ...OPEN_WATER, cog: 90, distanceM: 1000, arrivalInMinutes: 25 });
  await server.advanceClock(8 * MINUTE_MS);
  await server.injectShip(DEPARTING_FERRY);
  await server.advanceClock(3 * MINUTE_MS);
  server.feed.startSilence();
  weather.mode = 'outage';
  return server;
}

it('empties every table that has no owner once its retention has passed', async () => {
  const server = await startPopulatedServer();
  const tables = findUnownedTables(server);
  expect(await findNonEmptyTables(server, tables)).toEqual(tables);

  await server.advanceClock(LONGEST_RETENTION_MS + 2 * DAY_MS);

  expect(await findNonEmptyTables(server, tables)).toEqual([]);
});
