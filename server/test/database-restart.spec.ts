import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { FakePushSender } from '../dev/push/fake-push-sender.js';
import { MINUTE_MS } from '../src/common/units.js';
import { Rating } from '../src/ratings/rating.entity.js';
import { addSpot, createInstallation, signUp } from './support/accounts.js';
import { addDevice, addRule, expirePushJobs, OPEN_WATER } from './support/alerts.js';
import { type ShutdownMode, startDatabaseProxy } from './support/database-proxy.js';
import { startTestServerWithFeed } from './support/feed.js';
import { getPredictions } from './support/forecast.js';
import { createRatingInput } from './support/ratings.js';
import { addPlan } from './support/subscription.js';
import { createTestDatabase, type TestServer } from './support/test-server.js';

const RIDER_COUNT = 8;
const RATING_COUNT_PER_RIDER = 10;
const RETRY_OPTIONS = { timeout: 30_000, interval: 20 };
const PASSING_SHIP = { ...OPEN_WATER, cog: 90, distanceM: 1000, arrivalInMinutes: 15 };

async function startServerBehindProxy(mode: ShutdownMode) {
  const proxy = await startDatabaseProxy(await createTestDatabase(), mode);
  const pushSender = new FakePushSender();
  const server = await startTestServerWithFeed({ databaseUrl: proxy.databaseUrl, adapters: { pushSender } });
  return { server, pushSender, ...proxy };
}

/** Adds a subscriber whose rule has a lead of 20 min, and returns the device's push token. */
async function addSubscriber(server: TestServer) {
  const caller = await addPlan(server, await createInstallation(server));
  await addRule(server, caller, { leadMins: [20] });
  return addDevice(server, caller);
}

describe.each<ShutdownMode>(['fast', 'immediate'])('a restart of PostgreSQL in %s mode', (mode) => {
  it('stores each acknowledged write exactly once', async () => {
    const { server, stopDatabase, startDatabase } = await startServerBehindProxy(mode);
    const riders = await Promise.all(range(RIDER_COUNT).map(() => signUp(server)));
    const spots = await Promise.all(riders.map((rider) => addSpot(server, rider)));
    const acknowledgedIds: string[] = [];
    let failureCount = 0;
    let shutdown: Promise<void> | undefined;

    const uploads = riders.map(async ({ headers }, index) => {
      for (const predictionId of range(RATING_COUNT_PER_RIDER).map(() => randomUUID())) {
        const rating = createRatingInput(spots[index]!.id, { predictionId });
        await vi.waitFor(async () => {
          const { status } = await server.http.post('/ratings').set(headers).send(rating);
          if (status >= 500 && ++failureCount === 3 * RIDER_COUNT) await shutdown?.then(startDatabase);
          expect(status).toBe(201);
        }, RETRY_OPTIONS);
        if (acknowledgedIds.push(predictionId) === 2 * RIDER_COUNT) shutdown = stopDatabase();
      }
    });
    await Promise.all(uploads);

    const stored = await server.dataSource.manager.find(Rating);
    expect(failureCount).toBeGreaterThan(0);
    expect(stored.map(({ predictionId }) => predictionId).toSorted()).toEqual(acknowledgedIds.toSorted());
  });

  it('leaves the forecast responding from memory', async () => {
    const { server, stopDatabase } = await startServerBehindProxy(mode);
    const { mmsi } = await server.injectShip(PASSING_SHIP);

    await stopDatabase();
    await server.advanceClock(MINUTE_MS);

    expect(await getPredictions(server, OPEN_WATER)).toMatchObject([{ mmsi }]);
  });

  it('fails the health check while it lasts', async () => {
    const { server, stopDatabase } = await startServerBehindProxy(mode);

    await stopDatabase();

    await server.http.get('/health').expect(503);
  });

  it('is followed by a passing health check', async () => {
    const { server, stopDatabase, startDatabase } = await startServerBehindProxy(mode);
    await stopDatabase();
    await server.http.get('/health').expect(503);

    startDatabase();

    await server.http.get('/health').expect(200);
  });

  it('is followed by the ingestion of the feed', async () => {
    const { server, stopDatabase, startDatabase } = await startServerBehindProxy(mode);
    await stopDatabase();
    await server.advanceClock(MINUTE_MS);
    startDatabase();

    const { mmsi } = await server.injectShip(PASSING_SHIP);

    expect(await server.dataSource.query('SELECT mmsi FROM vessel_fixes')).toContainEqual({ mmsi });
  });

  it('is followed by one push for an alert that became due during it', async () => {
    const { server, pushSender, stopDatabase, startDatabase } = await startServerBehindProxy(mode);
    const token = await addSubscriber(server);
    await server.injectShip({ ...PASSING_SHIP, arrivalInMinutes: 21 });

    await stopDatabase();
    await server.advanceClock(2 * MINUTE_MS);
    expect(pushSender.messages).toEqual([]);
    startDatabase();
    await server.advanceClock(MINUTE_MS);
    await server.advanceClock(MINUTE_MS);

    expect(pushSender.messages).toMatchObject([{ token }]);
  });

  it('does not repeat a push that the gateway accepted as it began', async () => {
    const { server, pushSender, stopDatabase, startDatabase } = await startServerBehindProxy(mode);
    const token = await addSubscriber(server);
    vi.spyOn(pushSender, 'sendMessages').mockImplementationOnce(async (messages) => {
      await stopDatabase();
      return pushSender.sendMessages(messages);
    });
    await server.injectShip(PASSING_SHIP);

    startDatabase();
    await expirePushJobs(server);
    await server.advanceClock(MINUTE_MS);

    expect(await server.dataSource.query('SELECT FROM pgboss.job')).toEqual([]);
    expect(pushSender.messages).toMatchObject([{ token }]);
  });
});
