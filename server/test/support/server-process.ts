import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import type { Environment } from '../../src/settings/settings.js';
import { signUp } from './accounts.js';
import { ManualClock } from './manual-clock.js';
import { startTestServer, type TestServer } from './test-server.js';

/** A process compiles the server's source as it starts. */
export const PROCESS_TEST_TIMEOUT_MS = 180_000;
export const WAIT_OPTIONS = { timeout: 120_000, interval: 200 };

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts the production entry in a process of its own, with the system's clock. `log` resolves when it exits. */
export async function spawnServer({ databaseUrl }: { databaseUrl: string }, environment: Environment = {}) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', '@swc-node/register/esm-register', 'src/main.ts'], {
    env: {
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      TRUSTED_PROXY_COUNT: '0',
      VESSEL_FEED_URL: `${url}/no-feed`,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const log = text(child.stdout);
  onTestFinished(() => void child.kill('SIGKILL'));
  const http = supertest(url);
  await vi.waitFor(() => http.get('/health').expect(200), WAIT_OPTIONS);
  return { child, http, log };
}

/** Also starts `observer`, a server in the test's process on the same database, and signs up `user` there. */
export async function spawnServerWithUser(environment: Environment = {}) {
  const observer = await startTestServer({ clock: new ManualClock(Date.now()) });
  const user = await signUp(observer);
  return { observer, user, ...(await spawnServer(observer, environment)) };
}

/** Makes writes to `table` wait, which blocks a request in the middle of its transaction. */
export async function blockWrites({ dataSource }: TestServer, table: string) {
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
