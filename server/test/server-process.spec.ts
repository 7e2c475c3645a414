import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { Feedback } from '../src/feedback/feedback.entity.js';
import { LeaderElection } from '../src/scheduler/leader-election.js';
import { createSpotInput, PASSWORD, signUp } from './support/accounts.js';
import { ManualClock } from './support/manual-clock.js';
import { blockWrites, PROCESS_TEST_TIMEOUT_MS, spawnServer, WAIT_OPTIONS } from './support/server-process.js';
import { startTestServer } from './support/test-server.js';

/** `observer` runs in the test's process on the same database. */
async function startServers() {
  const observer = await startTestServer({ clock: new ManualClock(Date.now()) });
  const user = await signUp(observer);
  return { observer, user, ...(await spawnServer(observer, { LOG_LEVEL: 'debug' })) };
}

describe('SIGTERM', { timeout: PROCESS_TEST_TIMEOUT_MS }, () => {
  it('refuses new connections and answers the request in flight before the process exits', async () => {
    const { observer, user, child, http } = await startServers();
    const block = await blockWrites(observer, 'feedback');
    const upload = http.post('/feedback').set(user.headers).send({ text: 'More ships' }).then();
    await block.waitForWriter();
    const exit = once(child, 'exit');

    child.kill('SIGTERM');
    await vi.waitFor(() => expect(http.get('/health')).rejects.toThrow('ECONNREFUSED'), WAIT_OPTIONS);
    await block.releaseLock();

    expect((await upload).status).toBe(204);
    expect(await exit).toEqual([null, 'SIGTERM']);
    expect(await observer.dataSource.manager.count(Feedback)).toBe(1);
  });

  it('hands the lead to another server', async () => {
    const { observer, child } = await startServers();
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

describe('the log', { timeout: PROCESS_TEST_TIMEOUT_MS }, () => {
  it('names the route, and holds no query string, coordinate, token or password', async () => {
    const { observer, user, child, http, log } = await startServers();
    const spot = createSpotInput({ lat: 47.612345, lon: -122.454321 });
    const pinQuery = `lat=${spot.lat}&lon=${spot.lon}`;

    await http.get(`/predictions?${pinQuery}`).set(user.headers).expect(200);
    await http.get(`/predictions?${pinQuery}&direction=up`).expect(400);
    await http.get(`/unknown/${spot.lat}?${pinQuery}`).expect(404);
    await http.post('/auth/signin').send({ handle: user.handle, password: PASSWORD }).expect(200);
    await http.put('/spots').set(user.headers).type('json').send(`{"lat":${spot.lat},`).expect(400);
    await observer.dataSource.query('ALTER TABLE spots ADD CHECK (false)');
    await http
      .put('/spots')
      .set(user.headers)
      .send({ spots: [spot] })
      .expect(500);
    child.kill('SIGTERM');

    const logText = await log;
    const privateTexts = ['lat=', String(spot.lat), String(spot.lon), user.token, PASSWORD];
    expect(logText).toContain('"route":"/predictions","status":200');
    expect(logText).toContain('violates check constraint');
    expect(privateTexts.filter((text) => logText.includes(text))).toEqual([]);
  });
});
