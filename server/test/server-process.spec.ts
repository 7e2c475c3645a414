import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { Feedback } from '../src/feedback/feedback.entity.js';
import { LeaderElection } from '../src/scheduler/leader-election.js';
import {
  blockWrites,
  PROCESS_TEST_TIMEOUT_MS,
  spawnServerWithUser,
  WAIT_OPTIONS,
} from './support/server-process.js';

/** Sends SIGTERM while a request waits for a table lock, and returns once the listener has closed. */
async function terminateDuringUpload() {
  const { observer, user, child, http } = await spawnServerWithUser();
  const { waitForWriter, releaseLock } = await blockWrites(observer, 'feedback');
  const upload = http.post('/feedback').set(user.headers).send({ text: 'More ships' }).then();
  await waitForWriter();
  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await vi.waitFor(() => expect(http.get('/health')).rejects.toThrow('ECONNREFUSED'), WAIT_OPTIONS);
  return { observer, upload, exit, releaseLock };
}

describe('SIGTERM', { timeout: PROCESS_TEST_TIMEOUT_MS }, () => {
  it('completes the request in flight after the listener has closed', async () => {
    const { observer, upload, releaseLock } = await terminateDuringUpload();

    await releaseLock();

    expect((await upload).status).toBe(204);
    expect(await observer.dataSource.manager.count(Feedback)).toBe(1);
  });

  it('ends the process after the last request', async () => {
    const { exit, releaseLock } = await terminateDuringUpload();

    await releaseLock();

    expect(await exit).toEqual([null, 'SIGTERM']);
  });

  it('releases the leader lock to another server', async () => {
    const { observer, child } = await spawnServerWithUser();
    const findLocks = () =>
      observer.dataSource.query(
        `SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
         WHERE locktype = 'advisory' AND datname = current_database()`,
      );
    await vi.waitUntil(async () => (await findLocks()).length > 0, WAIT_OPTIONS);

    child.kill('SIGTERM');
    await once(child, 'exit');
    await observer.advanceClock(0);

    expect(observer.app.get(LeaderElection).isLeader()).toBe(true);
  });
});
