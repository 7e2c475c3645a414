import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import supertest from 'supertest';
import { expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS } from '../src/common/units.js';
import { SessionSummary, TrackBatch, WakeMet } from '../src/sessions/session.entity.js';
import { signUp } from './support/accounts.js';
import { ManualClock } from './support/manual-clock.js';
import {
  addShipHistory,
  createBatches,
  createBoatTrack,
  createShipTrack,
  endSession,
  PASS_TIME_MS,
} from './support/sessions.js';
import { startTestServer, type TestServer } from './support/test-server.js';

const TEST_TIMEOUT_MS = 180_000;
const WAIT_OPTIONS = { timeout: 120_000, interval: 200 };

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the production entry in a process of its own, on the database of `server`. */
async function spawnServer({ databaseUrl }: TestServer) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', '@swc-node/register/esm-register', 'src/main.ts'], {
    env: {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      VESSEL_FEED_URL: `${url}/no-feed`,
      LOG_LEVEL: 'silent',
    },
    stdio: 'inherit',
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const http = supertest(url);
  await vi.waitFor(() => http.get('/public-sessions').expect(200), WAIT_OPTIONS);
  return { child, http };
}

/** Makes writes to `table` wait, which holds a request in the middle of its transaction. */
async function blockWrites({ dataSource }: TestServer, table: string) {
  const runner = dataSource.createQueryRunner();
  await runner.startTransaction();
  await runner.query(`LOCK TABLE ${table} IN SHARE MODE`);
  const findWaiters = () =>
    runner.query('SELECT pid FROM pg_locks WHERE relation = $1::regclass AND NOT granted', [table]);
  return {
    waitForWriter: () => vi.waitUntil(async () => (await findWaiters()).length > 0, WAIT_OPTIONS),
    releaseLock: () => runner.rollbackTransaction().then(() => runner.release()),
  };
}

it.each([
  ['a batch', 'track_batches', [0, 1]],
  ['the summary', 'wakes_met', [0, 1, 2]],
])(
  'loses and duplicates nothing when the server is killed while it stores %s',
  async (_name, table, acknowledgedIndexes) => {
    // The spawned server has the system's clock.
    const survivor = await startTestServer({ clock: new ManualClock(Date.now()) });
    const passTimeMs = survivor.clock.timeMs - HOUR_MS;
    const user = await signUp(survivor);
    await addShipHistory(survivor, createShipTrack({ passTimeMs }));
    const id = randomUUID();
    const fixes = createBoatTrack({ fromS: -1000, toS: 1500 });
    const batches = createBatches(
      id,
      fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + passTimeMs - PASS_TIME_MS })),
    );
    const sendBatch = ({ http }: Pick<TestServer, 'http'>, index: number) =>
      http.post('/sessions').set(user.headers).send(batches[index]).expect(200);
    const victim = await spawnServer(survivor);
    for (const index of acknowledgedIndexes) await sendBatch(victim, index);

    const block = await blockWrites(survivor, table);
    const interruptedUpload = sendBatch(victim, 2).then(() => endSession(victim, user, id, 3));
    const outcome = Promise.allSettled([interruptedUpload]);
    await block.waitForWriter();
    victim.child.kill('SIGKILL');
    expect(await outcome).toMatchObject([{ status: 'rejected' }]);
    await block.releaseLock();

    expect((await sendBatch(survivor, 0)).body.storedBatchIndexes).toEqual(acknowledgedIndexes);
    await sendBatch(survivor, 2);
    expect((await endSession(survivor, user, id, 3)).body.durationS).toBe(2500);
    const rowCounts = [TrackBatch, SessionSummary, WakeMet].map((entity) =>
      survivor.dataSource.manager.count(entity),
    );
    expect(await Promise.all(rowCounts)).toEqual([3, 1, 1]);
  },
  TEST_TIMEOUT_MS,
);
