import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { DataSource } from 'typeorm';
import { inject, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { JobDriver } from '../../dev/job-driver.js';
import type { Adapters } from '../../src/adapters.module.js';
import { createApp } from '../../src/create-app.js';
import { type Environment, parseEnvironment, settingsSchema } from '../../src/settings/settings.js';
import { ManualClock } from './manual-clock.js';

export interface TestServerOptions {
  /** Pass another server's `databaseUrl` to share its database, as a second server or after a restart. */
  databaseUrl?: string;
  clock?: ManualClock;
  environment?: Environment;
  adapters?: Partial<Adapters>;
}

/** Nothing listens on the discard port, so a server without a fake feed has a dead one. */
const UNREACHABLE_FEED_URL = 'http://127.0.0.1:9';

/** Creates a migrated database that is dropped when the current test ends, and returns its address. */
export async function createTestDatabase() {
  const name = `wakefront_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfAbsent(name, inject('templateDatabaseName'));
  onTestFinished(() => dropDatabase(name));
  return getDatabaseUrl(name);
}

/** Starts the real application for the current test. Jobs run only in `advanceClock` and `runCycle`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const clock = options.clock ?? new ManualClock();
  const settings = parseEnvironment(settingsSchema, {
    DATABASE_URL: databaseUrl,
    VESSEL_FEED_URL: UNREACHABLE_FEED_URL,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...options.environment,
  });
  const app = await createApp(settings, {
    clock,
    pushSender: null,
    receiptVerifier: null,
    ...options.adapters,
  });
  await app.listen(0, '127.0.0.1');
  const jobDriver = new JobDriver(app);

  let closing: Promise<void> | undefined;
  const stop = () => (closing ??= app.close());
  onTestFinished(stop);

  return {
    app,
    clock,
    databaseUrl,
    dataSource: app.get(DataSource),
    http: supertest(app.getHttpServer()),
    stop,
    async advanceClock(durationMs: number) {
      clock.timeMs += durationMs;
      await jobDriver.runDueJobs();
    },
    /** Reads the feed and runs the forecast and alerts, without moving the clock. */
    runCycle: () => jobDriver.runCycle(),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
