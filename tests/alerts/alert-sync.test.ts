import { renderHook } from '@testing-library/react-native';
import {
  setAlertsEnabled,
  setQuietHours,
  setShipMuted,
  snoozeSpot,
  updateRule,
} from '@/alerts/alert-changes';
import { refreshAlerts } from '@/alerts/alert-sync';
import { alertsUpload } from '@/alerts/alert-uploads';
import { alertsState, findRule, releaseMutedShips } from '@/alerts/alerts-state';
import { useMutedShips } from '@/alerts/hooks/useAlerts';
import { moveRule, watchSpotChanges } from '@/alerts/spot-watcher';
import { clearAuthSession, saveInstallationToken } from '@/api/auth-state';
import type { Schemas } from '@/api/client';
import { getUploads } from '@/api/uploads/upload-queue';
import { sendUploads } from '@/api/uploads/upload-sender';
import { deleteSpot, spotsState, updateSpot } from '@/spots/hooks/useSpots';
import { clearVisibleSpots, releaseSpotsOf } from '@/spots/sync/spot-owner';
import { flushWrites } from '@/storage/storage-writer';
import { HOUR_MS } from '@/time/durations';
import { getDeviceTimeZone } from '@/time/time-zones';
import { KAI, NOA, signInTestUser } from '../support/account';
import { createAlertsResponse, createServerRule } from '../support/alerts';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

const SHIP = { mmsi: 366000001, name: 'Gulf Spirit' };
const SHIP_URL = `/alerts/muted-ships/${SHIP.mmsi}`;

let spotId: string;
let ruleUrl: string;
let stopWatching: () => void;

function installServer(alerts: Partial<Schemas['Alerts']> = {}, routes: object = {}) {
  return installFakeApi({
    'GET /alerts': createAlertsResponse(alerts),
    'PUT /spots': ({ data }) => ({ spots: JSON.parse(data).spots, overflowIds: [] }),
    [`PUT ${ruleUrl}`]: {},
    [`PATCH ${ruleUrl}`]: {},
    [`PUT ${ruleUrl}/snooze`]: {},
    [`DELETE ${ruleUrl}`]: {},
    [`PUT ${SHIP_URL}`]: {},
    [`DELETE ${SHIP_URL}`]: {},
    'DELETE /alerts/rules/unknown': {},
    ...routes,
  });
}

/** Sends what is queued and returns the changes to alerts that the server received. */
async function collectChanges(requests: ReturnType<typeof installFakeApi>) {
  await flushWrites();
  await sendUploads();
  return requests
    .filter(({ method, url }) => method !== 'get' && url?.startsWith('/alerts'))
    .map(({ method, url, data, headers }) => ({
      method,
      url,
      body: data && JSON.parse(data),
      caller: /Bearer (\w+)-token/.exec(String(headers.Authorization))?.[1],
    }));
}

async function enableAlerts() {
  const requests = installServer();
  setAlertsEnabled(spotId, true);
  await collectChanges(requests);
}

async function muteShip() {
  const requests = installServer();
  setShipMuted(SHIP, true);
  await collectChanges(requests);
}

/** Refreshes against a server that has `alerts`, and returns the changes that the refresh caused. */
async function refreshFrom(alerts: Partial<Schemas['Alerts']> = {}) {
  const requests = installServer(alerts);
  await collectChanges(requests);
  await refreshAlerts(new AbortController().signal);
  return collectChanges(requests);
}

const signOut = () => clearAuthSession({ isRevoked: false });

beforeEach(async () => {
  await saveInstallationToken('installation-token');
  spotId = addTestSpot().id;
  ruleUrl = `/alerts/rules/${spotId}`;
  stopWatching = watchSpotChanges();
});

afterEach(() => stopWatching());

describe('without an account', () => {
  it('sends nothing about a spot whose alerts are off', async () => {
    const requests = installServer();
    updateRule(spotId, { minQuality: 7 });
    updateSpot(spotId, { name: 'Lighthouse' });
    expect(await collectChanges(requests)).toEqual([]);
  });

  it('sends the rule again when its spot is renamed', async () => {
    await enableAlerts();
    const requests = installServer();
    updateSpot(spotId, { name: 'Lighthouse' });
    expect(await collectChanges(requests)).toMatchObject([{ body: { spot: { name: 'Lighthouse' } } }]);
  });

  it('deletes the rule with its spot', async () => {
    await enableAlerts();
    const requests = installServer();
    deleteSpot(spotId);
    expect(await collectChanges(requests)).toMatchObject([{ method: 'delete' }]);
  });

  it('sends a snooze after the rule that it needs', async () => {
    const requests = installServer();
    setAlertsEnabled(spotId, true);
    snoozeSpot(spotId, Date.now() + HOUR_MS);
    updateRule(spotId, { minQuality: 7 });
    expect(await collectChanges(requests)).toMatchObject([
      { body: { minQuality: 7 } },
      { url: `${ruleUrl}/snooze` },
    ]);
  });

  it('deletes the rule of a spot that a reinstall lost', async () => {
    expect(await refreshFrom({ installationSpotIds: ['unknown'] })).toMatchObject([
      { method: 'delete', url: '/alerts/rules/unknown' },
    ]);
  });

  it('does not send a rejected rule again at each refresh', async () => {
    const requests = installServer({}, { [`PUT ${ruleUrl}`]: new ErrorResponse(409) });
    setAlertsEnabled(spotId, true);
    await collectChanges(requests);
    expect(await refreshFrom()).toEqual([]);
  });

  it('gives a muted ship to the account that signs in', async () => {
    await muteShip();
    await signInTestUser();
    expect(await refreshFrom({ mutedShips: [SHIP], installationMmsis: [SHIP.mmsi] })).toMatchObject([
      { method: 'put', caller: 'kai' },
      { method: 'delete', caller: 'installation' },
    ]);
  });
});

it.each([
  ['installation', async () => {}],
  ['kai', signInTestUser],
])('restores the rule of %s when the deletion of its spot is undone', async (caller, prepareCaller) => {
  await prepareCaller();
  await enableAlerts();
  const undoDeletion = deleteSpot(spotId);
  await refreshFrom();
  const requests = installServer();
  undoDeletion();
  expect(await collectChanges(requests)).toMatchObject([{ method: 'put', caller }]);
});

describe('while signed in', () => {
  beforeEach(async () => {
    await signInTestUser();
    await enableAlerts();
  });

  it('sends only the field that changed', async () => {
    const requests = installServer();
    updateRule(spotId, { dailyLimit: 2 });
    expect(await collectChanges(requests)).toEqual([
      { method: 'patch', url: ruleUrl, body: { dailyLimit: 2 }, caller: 'kai' },
    ]);
  });

  it('sends each of two fields that changed offline', async () => {
    installFakeApi();
    updateRule(spotId, { dailyLimit: 2 });
    updateRule(spotId, { minQuality: 8 });
    await sendUploads();
    expect(await collectChanges(installServer())).toMatchObject([
      { body: { dailyLimit: 2 } },
      { body: { minQuality: 8 } },
    ]);
  });

  it('takes a change from another device', async () => {
    await refreshFrom({ rules: [createServerRule(spotId, { minQuality: 8 })] });
    expect(findRule(spotId)).toMatchObject({ isEnabled: true, minQuality: 8 });
  });

  it('turns off a rule that the server no longer has', async () => {
    await refreshFrom();
    expect(findRule(spotId)?.isEnabled).toBe(false);
  });

  it('keeps a change made while the request was in flight', async () => {
    installServer({ rules: [createServerRule(spotId, { minQuality: 8 })] });
    const pendingRefresh = refreshAlerts(new AbortController().signal);
    updateRule(spotId, { minQuality: 3 });
    await pendingRefresh;
    expect(findRule(spotId)?.minQuality).toBe(3);
  });

  it("sends the new zone after the device has left the rule's zone", async () => {
    alertsState.timeZone = 'UTC';
    expect(await refreshFrom({ rules: [createServerRule(spotId)] })).toMatchObject([
      { body: { timeZone: getDeviceTimeZone() } },
    ]);
  });

  it('leaves the zone of a rule that a device in another zone set', async () => {
    alertsState.timeZone = 'Pacific/Chatham';
    expect(await refreshFrom({ rules: [createServerRule(spotId)] })).toEqual([]);
  });

  it("moves the rule to the account's spot that replaced a duplicate", () => {
    const keptId = addTestSpot().id;
    moveRule(spotId, keptId);
    expect(alertsState.rules).toMatchObject([{ spotId: keptId, isEnabled: true }]);
  });

  it('keeps custom quiet hours while they are switched off', () => {
    setQuietHours(spotId, { quietStart: '23:00', quietEnd: '05:00' });
    setQuietHours(spotId, null);
    expect(findRule(spotId)?.lastQuietHours).toEqual({ quietStart: '23:00', quietEnd: '05:00' });
  });
});

describe('after sign-out', () => {
  const createInstallationCopy = () => ({
    rules: [createServerRule(spotId)],
    mutedShips: [SHIP],
    installationSpotIds: [spotId],
    installationMmsis: [SHIP.mmsi],
  });

  beforeEach(async () => {
    await signInTestUser();
    await enableAlerts();
    await muteShip();
    await signOut();
  });

  it('stores the rule and the muted ship for the installation', async () => {
    expect(await refreshFrom()).toMatchObject([
      { method: 'put', url: ruleUrl, caller: 'installation' },
      { method: 'put', url: SHIP_URL, caller: 'installation' },
    ]);
  });

  it('does the same after the account is deleted', async () => {
    releaseSpotsOf(KAI.id);
    releaseMutedShips(KAI.id);
    expect(await refreshFrom()).toMatchObject([{ url: ruleUrl }, { url: SHIP_URL }]);
  });

  it('keeps the rule on the device if the installation has no plan', async () => {
    await refreshFrom({ canSaveRules: false });
    expect(findRule(spotId)?.isEnabled).toBe(true);
  });

  it('lists no rejected upload for a change without a plan', async () => {
    const requests = installServer({}, { [`PUT ${ruleUrl}`]: new ErrorResponse(402) });
    updateRule(spotId, { minQuality: 7 });
    await collectChanges(requests);
    expect(getUploads(alertsUpload)).toEqual([]);
  });

  it('sends a change to the account at its next sign-in', async () => {
    updateRule(spotId, { minQuality: 7 });
    await collectChanges(installServer());
    await signInTestUser();
    expect(await collectChanges(installServer())).toMatchObject([{ body: { minQuality: 7 }, caller: 'kai' }]);
  });

  it("never sends a change that was made offline under another account's token", async () => {
    installFakeApi();
    updateRule(spotId, { minQuality: 7 });
    await sendUploads();
    await signInTestUser(NOA);
    expect(await collectChanges(installServer())).toMatchObject([{ caller: 'installation' }]);
  });

  it("deletes the installation's copy when another account signs in", async () => {
    await refreshFrom(createInstallationCopy());
    await signInTestUser(NOA);
    expect(await refreshFrom(createInstallationCopy())).toMatchObject([
      { method: 'delete', url: ruleUrl, caller: 'installation' },
      { method: 'delete', url: SHIP_URL, caller: 'installation' },
    ]);
  });

  it('hides the muted ship from another account', async () => {
    await signInTestUser(NOA);
    expect(renderHook(useMutedShips).result.current).toEqual([]);
  });

  it("deletes only the installation's copy when the spots are removed from the device", async () => {
    clearVisibleSpots();
    const changes = await refreshFrom({ mutedShips: [SHIP], installationMmsis: [SHIP.mmsi] });
    await signInTestUser();
    changes.push(...(await collectChanges(installServer())));
    expect(changes).toMatchObject([
      { method: 'delete', url: ruleUrl, caller: 'installation' },
      { method: 'delete', url: SHIP_URL, caller: 'installation' },
    ]);
  });

  it("does not replace the account's rule when removed spots return at sign-in", async () => {
    const spots = [...spotsState.spots];
    clearVisibleSpots();
    await collectChanges(installServer());
    await signInTestUser();
    spotsState.spots = spots;
    expect(await collectChanges(installServer())).toEqual([]);
  });
});
