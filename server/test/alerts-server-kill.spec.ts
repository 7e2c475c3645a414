import { expect, it, vi } from 'vitest';
import { FakePushSender } from '../dev/push/fake-push-sender.js';
import { MINUTE_MS } from '../src/common/units.js';
import { expirePushJobs, startAlertScenario } from './support/alerts.js';
import { startHttpServer } from './support/feed.js';
import { PROCESS_TEST_TIMEOUT_MS, spawnServer, WAIT_OPTIONS } from './support/server-process.js';
import { startTestServer } from './support/test-server.js';

/** Leaves one push in the queue of a database that no server uses. */
async function queuePush() {
  // The spawned server has the system's clock.
  const { server, sender, token, injectShip } = await startAlertScenario({
    startTime: new Date().toISOString(),
  });
  sender.remainingFailureCount = Infinity;
  await injectShip(19);
  await server.stop();
  return { databaseUrl: server.databaseUrl, clock: server.clock, token };
}

it(
  'sends a push again, once, when the process is killed before the gateway responds',
  { timeout: PROCESS_TEST_TIMEOUT_MS },
  async () => {
    const { databaseUrl, clock, token } = await queuePush();
    const handleRequest = vi.fn();
    const gatewayUrl = await startHttpServer(handleRequest);
    const killedServer = await spawnServer(
      { databaseUrl },
      { EXPO_ACCESS_TOKEN: 'test', EXPO_BASE_URL: gatewayUrl },
    );
    await vi.waitFor(() => expect(handleRequest).toHaveBeenCalled(), WAIT_OPTIONS);

    killedServer.child.kill('SIGKILL');
    await killedServer.log;
    const pushSender = new FakePushSender();
    const secondServer = await startTestServer({ databaseUrl, clock, adapters: { pushSender } });
    await expirePushJobs(secondServer);
    await secondServer.advanceClock(MINUTE_MS);
    await secondServer.advanceClock(MINUTE_MS);

    expect(pushSender.messages).toMatchObject([{ token }]);
  },
);
