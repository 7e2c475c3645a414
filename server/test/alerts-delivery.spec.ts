import { describe, expect, it, vi } from 'vitest';
import { FakePushSender } from '../dev/push/fake-push-sender.js';
import { insertSubscribers } from '../dev/push/insert-subscribers.js';
import { AlertScheduler, RULE_PAGE_SIZE } from '../src/alerts/alert-scheduler.js';
import { RECEIPT_DELAY_MS } from '../src/alerts/alerts-cleanup.js';
import { PushDevice } from '../src/alerts/push-device.entity.js';
import { MINUTE_MS } from '../src/common/units.js';
import { addDevice, muteShip, OPEN_WATER, startAlertScenario } from './support/alerts.js';
import { addPlan, lapsePlan } from './support/subscription.js';
import { startTestServer } from './support/test-server.js';

describe('gateway failures', () => {
  it('delivers once, with the current countdown, through a gateway that fails twice', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario();
    sender.remainingFailureCount = 2;
    await injectShip(20);
    await advanceMinutes(4);
    expect(sender.messages).toMatchObject([{ title: expect.stringContaining('in 18 min') }]);
  });

  it('backs off to 20 s or more after three failures', async () => {
    const { server, sender, injectShip, advanceMinutes } = await startAlertScenario();
    sender.remainingFailureCount = Infinity;
    await injectShip(20);
    await advanceMinutes(2);
    const [{ delayS }] = await server.dataSource.query(
      'SELECT extract(epoch FROM start_after - started_on)::float AS "delayS" FROM pgboss.job',
    );
    expect(delayS).toBeGreaterThanOrEqual(20);
  });

  it('stops retrying at arrival', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario();
    sender.remainingFailureCount = Infinity;
    await injectShip(2.5, { historyMinutes: 10 });
    await advanceMinutes(2);
    sender.remainingFailureCount = 0;
    await advanceMinutes(2);
    expect(sender).toMatchObject({ requestCount: 3, messages: [] });
  });

  it('drops a pending retry when its ship is muted', async () => {
    const { server, sender, caller, injectShip, advanceMinutes } = await startAlertScenario();
    sender.remainingFailureCount = 1;
    const { mmsi } = await injectShip(15);
    await muteShip(server, caller, mmsi).expect(204);
    await advanceMinutes(2);
    expect(sender).toMatchObject({ requestCount: 1, messages: [] });
  });
});

describe('many alerts at once', () => {
  it('sends each once across several pages of rules', async () => {
    const { server, sender, injectShip } = await startAlertScenario();
    await insertSubscribers(server, Array(RULE_PAGE_SIZE).fill(OPEN_WATER));
    await injectShip(15);
    await server.runCycle();
    const tokens = sender.messages.map(({ token }) => token);
    expect([tokens.length, new Set(tokens).size]).toEqual([RULE_PAGE_SIZE + 1, RULE_PAGE_SIZE + 1]);
  });
});

describe('unregistered devices', () => {
  it('drops a device that a ticket reports', async () => {
    const { server, sender, token, injectShip } = await startAlertScenario();
    sender.unregisteredTokens.add(token);
    await injectShip(15);
    expect(await server.dataSource.manager.count(PushDevice)).toBe(0);
  });

  it('drops a device that a receipt reports', async () => {
    const { server, sender, token, injectShip } = await startAlertScenario();
    await injectShip(15);
    sender.unregisteredTokens.add(token);
    await server.advanceClock(RECEIPT_DELAY_MS);
    expect(await server.dataSource.manager.count(PushDevice)).toBe(0);
  });

  it('keeps a device that registered again before the receipt was read', async () => {
    const { server, sender, caller, token, injectShip } = await startAlertScenario();
    await injectShip(15);
    sender.unregisteredTokens.add(token);
    await server.advanceClock(MINUTE_MS);
    await addDevice(server, caller, token);
    await server.advanceClock(RECEIPT_DELAY_MS);
    expect(await server.dataSource.manager.count(PushDevice)).toBe(1);
  });
});

describe('several servers', () => {
  /** Two servers that both run the cycle, as during a change of leader, while `arrivalMins` are due. */
  async function raceServers(dailyLimit: number, arrivalMins: number[]) {
    const { server, sender, caller, injectShip } = await startAlertScenario({ rule: { dailyLimit } });
    const { databaseUrl, clock } = server;
    await lapsePlan(server, caller);
    const [firstArrivalMin = 0, ...laterArrivalMins] = arrivalMins;
    await injectShip(firstArrivalMin);
    // The second server loads its vessels now, so it never sees the later, better ships.
    const secondServer = await startTestServer({ databaseUrl, clock, adapters: { pushSender: sender } });
    for (const arrivalMin of laterArrivalMins) await injectShip(arrivalMin, { distanceM: 300 });
    await addPlan(server, caller);

    const { signal } = new AbortController();
    await Promise.all([server, secondServer].map(({ app }) => app.get(AlertScheduler).decideAlerts(signal)));
    await server.runCycle();
    return sender.messages;
  }

  it('sends one push when two servers race', async () => {
    expect(await raceServers(6, [15])).toHaveLength(1);
  });

  it('holds the daily limit when two servers race with different ships', async () => {
    expect(await raceServers(1, [15, 18])).toHaveLength(1);
  });

  it('sends a push again that was in flight when its server was killed', async () => {
    const { server, sender } = await startAlertScenario();
    const { databaseUrl, clock } = server;
    const secondSender = new FakePushSender();
    const secondServer = await startTestServer({
      databaseUrl,
      clock,
      adapters: { pushSender: secondSender },
    });

    // To PostgreSQL, a killed process is one whose sessions end without a commit: here the one that holds the
    // batch and the one that holds the leader's lock.
    vi.spyOn(sender, 'sendMessages').mockImplementation(async () => {
      await secondServer.dataSource.query(
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = current_database()
         AND (state = 'idle in transaction' OR pid IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory'))`,
      );
      await secondServer.advanceClock(0);
      return [];
    });
    await server.injectShip({ ...OPEN_WATER, cog: 90, distanceM: 1000, arrivalInMinutes: 15 });
    expect(secondSender.messages).toMatchObject([{ title: expect.stringContaining('in 15 min') }]);
  });
});
