import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../src/common/units.js';
import { SessionSummary, TrackBatch, WakeMet } from '../src/sessions/session.entity.js';
import { signUp } from './support/accounts.js';
import { ManualClock } from './support/manual-clock.js';
import { blockWrites, PROCESS_TEST_TIMEOUT_MS, spawnServer } from './support/server-process.js';
import {
  addShipHistory,
  createBatches,
  createBoatTrack,
  createShipTrack,
  endSession,
  PASS_TIME_MS,
} from './support/sessions.js';
import { startTestServer, type TestServer } from './support/test-server.js';

it.each([
  ['a batch', 'track_batches', [0, 1]],
  ['the summary', 'wakes_met', [0, 1, 2]],
])(
  'stores a retried upload exactly once when the server is killed while it stores %s',
  async (_name, table, acknowledgedIndexes) => {
    // The spawned server has the system's clock.
    const secondServer = await startTestServer({ clock: new ManualClock(Date.now()) });
    const passTimeMs = secondServer.clock.timeMs - HOUR_MS;
    const user = await signUp(secondServer);
    await addShipHistory(secondServer, createShipTrack({ passTimeMs }));
    const id = randomUUID();
    const fixes = createBoatTrack({ fromS: -1000, toS: 1500 });
    const batches = createBatches(
      id,
      fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + passTimeMs - PASS_TIME_MS })),
    );
    const sendBatch = ({ http }: Pick<TestServer, 'http'>, index: number) =>
      http.post('/sessions').set(user.headers).send(batches[index]).expect(200);
    const killedServer = await spawnServer(secondServer);
    for (const index of acknowledgedIndexes) await sendBatch(killedServer, index);

    const block = await blockWrites(secondServer, table);
    const interruptedUpload = sendBatch(killedServer, 2).then(() => endSession(killedServer, user, id, 3));
    const outcome = Promise.allSettled([interruptedUpload]);
    await block.waitForWriter();
    killedServer.child.kill('SIGKILL');
    expect(await outcome).toMatchObject([{ status: 'rejected' }]);
    await block.releaseLock();

    expect((await sendBatch(secondServer, 0)).body.storedBatchIndexes).toEqual(acknowledgedIndexes);
    await sendBatch(secondServer, 2);
    expect((await endSession(secondServer, user, id, 3)).body.durationS).toBe(2500);
    const rowCounts = [TrackBatch, SessionSummary, WakeMet].map((entity) =>
      secondServer.dataSource.manager.count(entity),
    );
    expect(await Promise.all(rowCounts)).toEqual([3, 1, 1]);
  },
  PROCESS_TEST_TIMEOUT_MS,
);
