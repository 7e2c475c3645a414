import { describe, expect, it, vi } from 'vitest';
import { insertSubscribers } from '../dev/push/insert-subscribers.js';
import { AlertMonitor } from '../src/alerts/alert-monitor.js';
import { AlertScheduler, RULE_BATCH_SIZE } from '../src/alerts/alert-scheduler.js';
import { RECEIPT_DELAY_MS } from '../src/alerts/alerts-cleanup.js';
import { PushDevice } from '../src/alerts/push-device.entity.js';
import { MINUTE_MS } from '../src/common/units.js';
import { addDevice, addRule, muteShip, OPEN_WATER, startAlertScenario } from './support/alerts.js';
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

  it('drops a retry that falls in quiet hours', async () => {
    const { sender, injectShip, advanceMinutes } = await startAlertScenario({
      rule: { quietStart: '21:00', quietEnd: '06:30' },
      startTime: '2027-01-10T20:59:30-08:00',
    });
    sender.remainingFailureCount = 1;
    await injectShip(15);
    await advanceMinutes(2);
    expect(sender).toMatchObject({ requestCount: 1, messages: [] });
  });

  it('retries only the failed push of a batch', async () => {
    const { server, sender, caller, injectShip, advanceMinutes } = await startAlertScenario();
    await addRule(server, caller);
    vi.spyOn(sender, 'sendMessages').mockImplementationOnce(async (messages) => [
      ...(await sender.sendMessages(messages.slice(0, 1))),
      { status: 'unavailable', reason: 'MessageRateExceeded' },
    ]);
    await injectShip(15);
    await advanceMinutes(1);
    expect(new Set(sender.messages.map(({ data }) => data.spotId))).toHaveProperty('size', 2);
    expect(sender.messages).toHaveLength(2);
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
  it('sends each once across several batches of rules', async () => {
    const { server, sender, injectShip } = await startAlertScenario();
    await insertSubscribers(server, Array(RULE_BATCH_SIZE).fill(OPEN_WATER));
    await injectShip(15);
    await server.runCycle();
    const tokens = sender.messages.map(({ token }) => token);
    expect([tokens.length, new Set(tokens).size]).toEqual([RULE_BATCH_SIZE + 1, RULE_BATCH_SIZE + 1]);
  });

  it('sends the soonest wake first, although its pushes were queued last', async () => {
    const { server, sender, injectShip, advanceMinutes } = await startAlertScenario();
    await insertSubscribers(server, Array(700).fill(OPEN_WATER));
    sender.remainingFailureCount = Infinity;
    await injectShip(18);
    const { mmsi } = await injectShip(8);
    sender.remainingFailureCount = 0;
    await advanceMinutes(1);
    expect(sender.messages.findLastIndex(({ data }) => data.mmsi === mmsi)).toBe(700);
  });
});

describe('AlertMonitor', () => {
  it('counts a batch that the gateway has not accepted', async () => {
    const { server, sender, injectShip } = await startAlertScenario();
    sender.remainingFailureCount = 1;
    await injectShip(15);
    expect(await server.app.get(AlertMonitor).getStatus()).toMatchObject({ waitingBatchCount: 1 });
  });

  it('reports the error of a gateway that accepts no push', async () => {
    const { server, sender, injectShip } = await startAlertScenario();
    sender.remainingFailureCount = 1;
    await injectShip(15);
    expect((await server.app.get(AlertMonitor).getStatus()).gatewayError).toContain('set to fail');
  });

  it('clears that error once a push is accepted', async () => {
    const { server, sender, injectShip, advanceMinutes } = await startAlertScenario();
    sender.remainingFailureCount = 1;
    await injectShip(15);
    await advanceMinutes(1);
    expect((await server.app.get(AlertMonitor).getStatus()).gatewayError).toBeNull();
  });

  it('reports the delay of a retried push', async () => {
    const { server, sender, injectShip, advanceMinutes } = await startAlertScenario();
    sender.remainingFailureCount = 1;
    await injectShip(15);
    await advanceMinutes(1);
    expect(await server.app.get(AlertMonitor).getStatus()).toMatchObject({ maxDeliveryDelayS: 60 });
  });

  it('reports the age of the last cycle', async () => {
    const { server } = await startAlertScenario();
    server.clock.timeMs += MINUTE_MS;
    expect(await server.app.get(AlertMonitor).getStatus()).toMatchObject({ lastCycleAgeS: 60 });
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

  it('enforces the daily limit when two servers race with different ships', async () => {
    expect(await raceServers(1, [15, 18])).toHaveLength(1);
  });
});
