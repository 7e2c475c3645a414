import { createDefaultRule } from '@/alerts/alert-rule';
import { refreshAlerts, watchSpotChanges } from '@/alerts/alert-sync';
import { alertsState, findRule } from '@/alerts/alerts-state';
import { snoozeSpot, updateRule } from '@/alerts/hooks/useAlerts';
import { sendUploads } from '@/api/uploads/upload-sender';
import { deleteSpot, updateSpot } from '@/spots/hooks/useSpots';
import { flushWrites } from '@/storage/storage-writer';
import { HOUR_MS } from '@/time/durations';
import { getDeviceTimeZone } from '@/time/time-zones';
import { installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

let spotId: string;
let stopWatching: () => void;

function installServer(ruleSpotIds: string[] = []) {
  const rules = ruleSpotIds.map((id) => ({ ...createDefaultRule(id), minQuality: 8, timeZone: 'UTC' }));
  return installFakeApi({
    'GET /alerts': { rules, mutedShips: [], alertedWakes: [], canSendPush: true },
    [`PUT /alerts/rules/${spotId}`]: {},
    [`PUT /alerts/rules/${spotId}/snooze`]: {},
    [`DELETE /alerts/rules/${spotId}`]: {},
    'DELETE /alerts/rules/unknown': {},
  });
}

/** Sends what is queued and returns the changes that the server received. */
async function collectChanges(requests: ReturnType<typeof installFakeApi>) {
  await flushWrites();
  await sendUploads();
  return requests
    .filter(({ method }) => method !== 'get')
    .map(({ method, url, data }) => ({ method, url, body: data && JSON.parse(data) }));
}

async function enableAlerts() {
  installServer();
  updateRule(spotId, { isEnabled: true });
  await sendUploads();
}

function refreshRules() {
  return refreshAlerts(new AbortController().signal);
}

beforeEach(() => {
  spotId = addTestSpot().id;
  stopWatching = watchSpotChanges();
});

afterEach(() => stopWatching());

describe('changes on the device', () => {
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

  it('restores the rule when the deletion of its spot is undone', async () => {
    await enableAlerts();
    const requests = installServer();
    const undoDeletion = deleteSpot(spotId);
    await collectChanges(requests);
    await refreshRules();
    undoDeletion();
    expect(await collectChanges(requests)).toMatchObject([{ method: 'delete' }, { method: 'put' }]);
  });

  it('sends a snooze after the rule that it needs', async () => {
    const requests = installServer();
    updateRule(spotId, { isEnabled: true });
    snoozeSpot(spotId, Date.now() + HOUR_MS);
    updateRule(spotId, { minQuality: 7 });
    expect(await collectChanges(requests)).toMatchObject([
      { body: { minQuality: 7 } },
      { url: expect.stringContaining('snooze') },
    ]);
  });
});

describe('refreshAlerts', () => {
  it('takes a rule from another device', async () => {
    installServer([spotId]);
    await refreshRules();
    expect(findRule(spotId)).toMatchObject({ isEnabled: true, minQuality: 8 });
  });

  it('turns off a rule that the server no longer has', async () => {
    await enableAlerts();
    await refreshRules();
    expect(findRule(spotId)?.isEnabled).toBe(false);
  });

  it('keeps a change made while the request was in flight', async () => {
    installServer([spotId]);
    const pendingRefresh = refreshRules();
    updateRule(spotId, { isEnabled: true, minQuality: 3 });
    await pendingRefresh;
    expect(findRule(spotId)?.minQuality).toBe(3);
  });

  it('deletes the rule of a spot that a reinstall lost', async () => {
    const requests = installServer(['unknown']);
    await refreshRules();
    expect(await collectChanges(requests)).toMatchObject([
      { method: 'delete', url: '/alerts/rules/unknown' },
    ]);
  });

  it('sends the new zone after the device has traveled', async () => {
    alertsState.timeZone = 'Pacific/Chatham';
    const requests = installServer([spotId]);
    await refreshRules();
    expect(await collectChanges(requests)).toMatchObject([{ body: { timeZone: getDeviceTimeZone() } }]);
  });
});
