import { describe, expect, it } from 'vitest';
import { MAX_MUTED_SHIP_COUNT } from '../src/alerts/alerts.service.js';
import { MutedShip } from '../src/alerts/muted-ship.entity.js';
import { PushDevice } from '../src/alerts/push-device.entity.js';
import { HOUR_MS } from '../src/common/units.js';
import { Spot } from '../src/spots/spot.entity.js';
import {
  type Caller,
  createInstallation,
  createSpotInput,
  signIn,
  signUp,
  syncSpots,
} from './support/accounts.js';
import {
  addDevice,
  addRule,
  getAlerts,
  deleteRule,
  muteShip,
  patchRule,
  putRule,
  snoozeSpot,
} from './support/alerts.js';
import { addPlan, lapsePlan } from './support/subscription.js';
import { startTestServer, type TestServer } from './support/test-server.js';

async function startServerWithSubscriber() {
  const server = await startTestServer();
  return { server, caller: await addPlan(server, await createInstallation(server)) };
}

async function startServerWithDeletedRule(createCaller: (server: TestServer) => Promise<Caller>) {
  const server = await startTestServer();
  const caller = await addPlan(server, await createCaller(server));
  const spot = await addRule(server, caller);
  await server.http.delete(`/alerts/rules/${spot.id}`).set(caller.headers).expect(204);
  return { server, caller };
}

describe('alert rules', () => {
  it('stores a rule for a subscriber with no account', async () => {
    const { server, caller } = await startServerWithSubscriber();
    const rule = { minQuality: 7, leadMins: [10, 30], quietStart: '21:00', quietEnd: '06:30', dailyLimit: 3 };
    const spot = await addRule(server, caller, rule);
    expect((await getAlerts(server, caller)).rules).toMatchObject([{ ...rule, spotId: spot.id }]);
  });

  it('rejects a rule from a rider who never subscribed', async () => {
    const server = await startTestServer();
    await putRule(server, await createInstallation(server), createSpotInput(), { plan: 'patron' }).expect(
      402,
    );
  });

  it('keeps the rules through a lapse', async () => {
    const { server, caller } = await startServerWithSubscriber();
    await addRule(server, caller);
    await lapsePlan(server, caller);
    expect((await getAlerts(server, caller)).rules).toHaveLength(1);
  });

  it('rejects a spot outside coverage', async () => {
    const { server, caller } = await startServerWithSubscriber();
    await putRule(server, caller, createSpotInput({ lat: 25.77, lon: -80.13 })).expect(400, {
      message: 'Ships are not tracked at this spot',
    });
  });

  it.each([
    ['minQuality', { minQuality: 0 }],
    ['minQuality', { minQuality: 11 }],
    ['leadMins', { leadMins: [] }],
    ['leadMins.0', { leadMins: [15] }],
    ['dailyLimit', { dailyLimit: 21 }],
    ['quietStart', { quietStart: '24:00', quietEnd: '06:00' }],
    ['quietEnd', { quietStart: '21:00' }],
    ['timeZone', { timeZone: 'Pacific' }],
  ])('names the field %s in its rejection of %j', async (field, overrides) => {
    const { server, caller } = await startServerWithSubscriber();
    const { body } = await putRule(server, caller, createSpotInput(), overrides).expect(400);
    expect(Object.keys(body.fieldErrors)).toEqual([field]);
  });

  it('keeps a snooze when the rule changes', async () => {
    const { server, caller } = await startServerWithSubscriber();
    const spot = await addRule(server, caller);
    await snoozeSpot(server, caller, spot.id, HOUR_MS).expect(204);
    await putRule(server, caller, spot, { minQuality: 9 }).expect(204);
    expect((await getAlerts(server, caller)).rules).toMatchObject([
      { minQuality: 9, snoozeUntil: new Date(server.clock.timeMs + HOUR_MS).toISOString() },
    ]);
  });

  it("does not snooze another rider's spot", async () => {
    const { server, caller } = await startServerWithSubscriber();
    const spot = await addRule(server, caller);
    await snoozeSpot(server, await signUp(server), spot.id, HOUR_MS).expect(404);
  });

  it("does not delete another rider's rule", async () => {
    const { server, caller } = await startServerWithSubscriber();
    const spot = await addRule(server, caller);
    await server.http.delete(`/alerts/rules/${spot.id}`).set((await signUp(server)).headers);
    expect((await getAlerts(server, caller)).rules).toHaveLength(1);
  });

  it.each([
    ['a rider with no account', createInstallation],
    ['a signed-in rider', signUp],
  ])('deletes the rule of %s', async (_name, createCaller) => {
    const { server, caller } = await startServerWithDeletedRule(createCaller);
    expect((await getAlerts(server, caller)).rules).toEqual([]);
  });

  it('deletes the spot of a rider with no account along with its rule', async () => {
    const { server } = await startServerWithDeletedRule(createInstallation);
    expect(await server.dataSource.manager.count(Spot)).toBe(0);
  });

  it('keeps the spot of a signed-in rider when its rule is deleted', async () => {
    const { server } = await startServerWithDeletedRule(signUp);
    expect(await server.dataSource.manager.count(Spot)).toBe(1);
  });

  it('reports a server with no push gateway', async () => {
    const { server, caller } = await startServerWithSubscriber();
    expect((await getAlerts(server, caller)).canSendPush).toBe(false);
  });
});

describe('PATCH /alerts/rules/:spotId', () => {
  async function startServerWithTwoDevices() {
    const server = await startTestServer();
    const phone = await addPlan(server, await signUp(server));
    const spot = await addRule(server, phone, { timeZone: 'America/Chicago' });
    return { server, phone, spot, tablet: await signIn(server, { handle: phone.handle }) };
  }

  it('merges the fields that two devices changed', async () => {
    const { server, phone, tablet, spot } = await startServerWithTwoDevices();
    await patchRule(server, phone, spot.id, { minQuality: 8 }).expect(204);
    await patchRule(server, tablet, spot.id, { dailyLimit: 2 }).expect(204);
    expect((await getAlerts(server, phone)).rules).toMatchObject([
      { minQuality: 8, dailyLimit: 2, timeZone: 'America/Chicago' },
    ]);
  });

  it('leaves alerts off that another device turned off', async () => {
    const { server, phone, tablet, spot } = await startServerWithTwoDevices();
    await deleteRule(server, phone, spot.id).expect(204);
    await patchRule(server, tablet, spot.id, { dailyLimit: 2 }).expect(204);
    expect((await getAlerts(server, phone)).rules).toEqual([]);
  });

  it.each([{ quietStart: '21:00' }, { quietEnd: null }])(
    'rejects half of the quiet hours: %j',
    async (changes) => {
      const { server, phone, spot } = await startServerWithTwoDevices();
      await patchRule(server, phone, spot.id, changes).expect(400);
    },
  );
});

describe("the installation's copy of an account's rule", () => {
  /** The phone stores the copy while signed out, the tablet sets `minQuality` to 8, and the phone signs in again. */
  async function signInWithOutdatedCopy() {
    const { server, caller: installation } = await startServerWithSubscriber();
    const tablet = await addPlan(server, await signUp(server));
    const spot = await addRule(server, tablet);
    await putRule(server, installation, spot).expect(204);
    await patchRule(server, tablet, spot.id, { minQuality: 8 }).expect(204);
    return { server, spot, phone: await signIn(server, { handle: tablet.handle, installation }) };
  }

  it("does not replace another device's change at sign-in", async () => {
    const { server, spot, phone } = await signInWithOutdatedCopy();
    await syncSpots(server, phone, { spots: [spot], mergeableIds: [] });
    expect((await getAlerts(server, phone)).rules).toMatchObject([{ minQuality: 8 }]);
  });

  it('does not receive a change that is sent to the account before the sync', async () => {
    const { server, spot, phone } = await signInWithOutdatedCopy();
    await patchRule(server, phone, spot.id, { dailyLimit: 2 }).expect(204);
    await syncSpots(server, phone, { spots: [spot], mergeableIds: [] });
    expect((await getAlerts(server, phone)).rules).toMatchObject([{ dailyLimit: 2 }]);
  });

  it('is kept for a 1.1.0 app, which sends a signed-out change to the installation only', async () => {
    const { server, spot, phone } = await signInWithOutdatedCopy();
    await syncSpots(server, phone, { spots: [spot] });
    expect((await getAlerts(server, phone)).rules).toMatchObject([{ minQuality: 5 }]);
  });
});

describe('GET /alerts', () => {
  it("separates the installation's rules and muted ships from the user's", async () => {
    const { server, caller } = await startServerWithSubscriber();
    const installationSpot = await addRule(server, caller);
    await muteShip(server, caller, 1).expect(204);
    const user = await signUp(server, { installation: caller });
    await addRule(server, user, {}, { lat: 48.2 });
    await muteShip(server, user, 2).expect(204);
    expect(await getAlerts(server, user)).toMatchObject({
      installationSpotIds: [installationSpot.id],
      installationMmsis: [1],
    });
  });

  it('reports that a rider who never subscribed cannot save rules', async () => {
    const server = await startTestServer();
    expect((await getAlerts(server, await createInstallation(server))).canSaveRules).toBe(false);
  });
});

describe('muted ships', () => {
  it('lists a ship once after a repeated mute', async () => {
    const { server, caller } = await startServerWithSubscriber();
    await muteShip(server, caller, 1).expect(204);
    await muteShip(server, caller, 1).expect(204);
    expect((await getAlerts(server, caller)).mutedShips).toEqual([{ mmsi: 1, name: 'Gulf Spirit' }]);
  });

  it('unmutes on one device a ship that another muted before sign-in', async () => {
    const { server, caller } = await startServerWithSubscriber();
    await muteShip(server, caller, 1).expect(204);
    const phone = await signUp(server, { installation: caller });
    const tablet = await signIn(server, { handle: phone.handle });
    await server.http.delete('/alerts/muted-ships/1').set(tablet.headers).expect(204);
    expect((await getAlerts(server, phone)).mutedShips).toEqual([]);
  });

  it('rejects a mute from a rider who never subscribed', async () => {
    const server = await startTestServer();
    await muteShip(server, await createInstallation(server), 1).expect(402);
  });

  it('rejects a mute past the limit', async () => {
    const { server, caller } = await startServerWithSubscriber();
    const { installationId } = caller;
    const ships = Array.from({ length: MAX_MUTED_SHIP_COUNT }, (_, index) => ({
      installationId,
      mmsi: index + 2,
    }));
    await server.dataSource.manager.insert(MutedShip, ships);
    await muteShip(server, caller, 1).expect(409);
  });
});

describe('push devices', () => {
  it('moves a token to the installation that registered it last', async () => {
    const { server, caller } = await startServerWithSubscriber();
    const reinstalled = await createInstallation(server);
    await addDevice(server, reinstalled, await addDevice(server, caller));
    expect(await server.dataSource.manager.find(PushDevice)).toMatchObject([
      { installationId: reinstalled.installationId },
    ]);
  });

  it('rejects a token that is not from Expo', async () => {
    const { server, caller } = await startServerWithSubscriber();
    await server.http
      .put('/alerts/device')
      .set(caller.headers)
      .send({ token: 'a', heightUnit: 'ft' })
      .expect(400);
  });
});
