import { spawn } from 'node:child_process';
import { once } from 'node:events';
import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { FakePushSender } from '../../dev/push/fake-push-sender.js';
import { LeaderElection } from '../../src/scheduler/leader-election.js';
import { createInstallation } from '../support/accounts.js';
import { addDevice, addRule, OPEN_WATER } from '../support/alerts.js';
import { startTestServerWithFeed } from '../support/feed.js';
import { findFreePort, WAIT_OPTIONS } from '../support/server-process.js';
import { addPlan } from '../support/subscription.js';
import { writeTemporaryFile } from '../support/temporary-files.js';
import { createTestDatabase, startTestServer } from '../support/test-server.js';

/** Starts PgBouncer in session mode in front of a new database, and returns the address to connect to. */
async function startPgBouncer() {
  const { host, port, user, password, database } = new pg.Client(await createTestDatabase());
  const listenPort = await findFreePort();
  const configPath = await writeTemporaryFile(
    'pgbouncer.ini',
    [
      '[databases]',
      `wakefront = host=${host} port=${port} user=${user} password='${password}' dbname=${database}`,
      '[pgbouncer]',
      'listen_addr = 127.0.0.1',
      `listen_port = ${listenPort}`,
      'unix_socket_dir =',
      'auth_type = any',
      'pool_mode = session',
      'default_pool_size = 30',
      // PgBouncer does not run as root.
      process.getuid?.() === 0 ? 'user = nobody' : '',
    ].join('\n'),
  );
  const child = spawn('pgbouncer', ['--quiet', configPath], { stdio: 'inherit' });
  await once(child, 'spawn').catch(() => {
    throw new Error('pgbouncer is not on the PATH. Install PgBouncer, which Debian puts in /usr/sbin.');
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const databaseUrl = `postgres://${user}@127.0.0.1:${listenPort}/wakefront`;
  await vi.waitFor(async () => {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.end();
  }, WAIT_OPTIONS);
  return databaseUrl;
}

describe('a server behind PgBouncer in session mode', () => {
  it('ingests a ship and sends its alert', async () => {
    const pushSender = new FakePushSender();
    const databaseUrl = await startPgBouncer();
    const server = await startTestServerWithFeed({ databaseUrl, adapters: { pushSender } });
    const caller = await addPlan(server, await createInstallation(server));
    await addRule(server, caller, { leadMins: [20] });
    const token = await addDevice(server, caller);

    await server.injectShip({ ...OPEN_WATER, cog: 90, distanceM: 1000, arrivalInMinutes: 15 });

    expect(pushSender.messages).toMatchObject([{ token }]);
  });

  it('has its statement timeout', async () => {
    const { dataSource } = await startTestServer({ databaseUrl: await startPgBouncer() });

    expect(await dataSource.query('SHOW statement_timeout')).toEqual([{ statement_timeout: '10s' }]);
  });

  it('passes leadership to the second server when it stops', async () => {
    const databaseUrl = await startPgBouncer();
    const [leader, follower] = [
      await startTestServer({ databaseUrl }),
      await startTestServer({ databaseUrl }),
    ];
    const election = follower.app.get(LeaderElection);
    await leader.advanceClock(0);
    await election.tryAcquireLock();
    expect(election.isLeader()).toBe(false);

    await leader.stop();

    await vi.waitUntil(() => election.tryAcquireLock().then(() => election.isLeader()), WAIT_OPTIONS);
  });
});
