import { describe, expect, it, vi } from 'vitest';
import { BILLING_PERIOD_MS, FakeStore } from '../dev/billing/fake-store.js';
import { DAY_MS, MINUTE_MS } from '../src/common/units.js';
import { applyGrant } from '../src/subscription/grant-plan.command.js';
import { type Caller, createInstallation, signIn, signUp } from './support/accounts.js';
import { ManualClock } from './support/manual-clock.js';
import { startTestServer, type TestServer } from './support/test-server.js';

async function startServerWithStore() {
  const clock = new ManualClock();
  const store = new FakeStore(clock);
  const server = await startTestServer({ clock, adapters: { receiptVerifier: store } });
  return { server, store, caller: await createInstallation(server) };
}

function postReceipt(server: TestServer, caller: Caller, body: object) {
  return server.http.post('/subscription/receipts').set(caller.headers).send(body);
}

async function startServerWithSubscriber() {
  const { server, store, caller } = await startServerWithStore();
  const receipt = store.createReceipt('supporter');
  await postReceipt(server, caller, { receipt }).expect(200);
  return { server, store, caller, receipt };
}

async function getEntitlement(server: TestServer, caller: Caller) {
  return (await server.http.get('/subscription').set(caller.headers).expect(200)).body;
}

describe('purchases', () => {
  it('gives a new installation no plan', async () => {
    const { server, caller } = await startServerWithStore();
    expect(await getEntitlement(server, caller)).toEqual({ plan: 'none', expiresAt: null });
  });

  it('gives the plan of a verified receipt to a rider with no account', async () => {
    const { server, caller } = await startServerWithSubscriber();
    expect(await getEntitlement(server, caller)).toMatchObject({ plan: 'supporter' });
  });

  it.each([
    ['a plan', { plan: 'patron' }],
    ['a plan beside a receipt', { plan: 'patron', receipt: 'fake-receipt:basic:1' }],
    ['a receipt that the store does not know', { receipt: 'patron' }],
  ])('rejects a client that claims %s', async (_name, body) => {
    const { server, caller } = await startServerWithStore();
    await postReceipt(server, caller, body).expect(400);
    expect(await getEntitlement(server, caller)).toMatchObject({ plan: 'none' });
  });

  it('rejects every receipt on a server with no verifier', async () => {
    const server = await startTestServer();
    const response = await postReceipt(server, await createInstallation(server), {
      receipt: 'fake-receipt:basic:1',
    });
    expect(response.status).toBe(503);
  });

  it('shares the plan with another device of the same account', async () => {
    const { server, caller } = await startServerWithSubscriber();
    const { handle } = await signUp(server, { installation: caller });
    expect(await getEntitlement(server, await signIn(server, { handle }))).toMatchObject({
      plan: 'supporter',
    });
  });

  it('gives another rider no plan', async () => {
    const { server } = await startServerWithSubscriber();
    expect(await getEntitlement(server, await signUp(server))).toMatchObject({ plan: 'none' });
  });

  it('keeps a newer purchase when an old receipt is restored', async () => {
    const { server, store, caller, receipt } = await startServerWithSubscriber();
    store.lapsePurchases();
    await postReceipt(server, caller, { receipt: store.createReceipt('patron') });
    expect((await postReceipt(server, caller, { receipt })).body).toMatchObject({ plan: 'patron' });
  });
});

describe('renewals', () => {
  it('extends a renewed plan without a call from the app', async () => {
    const { server, caller } = await startServerWithSubscriber();
    await server.advanceClock(BILLING_PERIOD_MS + MINUTE_MS);
    expect(await getEntitlement(server, caller)).toMatchObject({ plan: 'supporter' });
  });

  it('reports a lapse with its time', async () => {
    const { server, store, caller } = await startServerWithSubscriber();
    const lapseTime = new Date(server.clock.timeMs).toISOString();
    store.lapsePurchases();
    await server.advanceClock(DAY_MS);
    expect(await getEntitlement(server, caller)).toEqual({ plan: 'none', expiresAt: lapseTime });
  });

  it('keeps the time of a lapse when the store later rejects the receipt', async () => {
    const { server, store, caller } = await startServerWithSubscriber();
    const lapseTime = new Date(server.clock.timeMs).toISOString();
    store.lapsePurchases();
    await server.advanceClock(DAY_MS);
    vi.spyOn(store, 'verifyReceipt').mockResolvedValue(null);
    await server.advanceClock(DAY_MS);
    expect(await getEntitlement(server, caller)).toEqual({ plan: 'none', expiresAt: lapseTime });
  });

  it('keeps the plan while the store is unreachable', async () => {
    const { server, store, caller } = await startServerWithSubscriber();
    store.outcome = 'unreachable';
    await server.advanceClock(DAY_MS);
    expect(await getEntitlement(server, caller)).toMatchObject({ plan: 'supporter' });
  });

  it.each([
    [1, 'supporter'],
    [17, 'none'],
  ])('gives, %i days into a store outage over the end of the period, the plan %s', async (dayCount, plan) => {
    const { server, store, caller } = await startServerWithSubscriber();
    const { expiresAt } = await getEntitlement(server, caller);
    store.outcome = 'unreachable';
    await server.advanceClock(Date.parse(expiresAt) - server.clock.timeMs + dayCount * DAY_MS);
    expect(await getEntitlement(server, caller)).toEqual({ plan, expiresAt });
  });
});

describe('a purchase beside a grant', () => {
  it('gives the higher plan, although the grant lasts longer', async () => {
    const { server, store, caller } = await startServerWithStore();
    const user = await signUp(server, { installation: caller, handle: 'Kai' });
    await applyGrant(server.dataSource, server.clock, { handle: 'kai', plan: 'basic', dayCount: 365 });
    const { body } = await postReceipt(server, user, { receipt: store.createReceipt('patron') });
    expect(body).toMatchObject({ plan: 'patron' });
  });
});

describe('grant-plan', () => {
  async function startServerWithGrant() {
    const server = await startTestServer();
    const user = await signUp(server, { handle: 'Kai' });
    await applyGrant(server.dataSource, server.clock, { handle: 'kai', plan: 'patron', dayCount: 2 });
    return { server, user };
  }

  it('gives an account a plan for the given days', async () => {
    const { server, user } = await startServerWithGrant();
    const expiresAt = new Date(server.clock.timeMs + 2 * DAY_MS).toISOString();
    expect(await getEntitlement(server, user)).toEqual({ plan: 'patron', expiresAt });
  });

  it('ends a grant with the plan none', async () => {
    const { server, user } = await startServerWithGrant();
    await applyGrant(server.dataSource, server.clock, { handle: 'kai', plan: 'none', dayCount: 1 });
    expect(await getEntitlement(server, user)).toMatchObject({ plan: 'none' });
  });

  it('does not extend a lapsed grant when it is ended', async () => {
    const { server, user } = await startServerWithGrant();
    const expiresAt = new Date(server.clock.timeMs + 2 * DAY_MS).toISOString();
    server.clock.timeMs += 10 * DAY_MS;
    await applyGrant(server.dataSource, server.clock, { handle: 'kai', plan: 'none', dayCount: 1 });
    expect(await getEntitlement(server, user)).toEqual({ plan: 'none', expiresAt });
  });

  it('names a handle that has no account', async () => {
    const { dataSource, clock } = await startTestServer();
    await expect(
      applyGrant(dataSource, clock, { handle: 'nobody', plan: 'basic', dayCount: 1 }),
    ).rejects.toThrow('No account has the handle "nobody"');
  });
});
