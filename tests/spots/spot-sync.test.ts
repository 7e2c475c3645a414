import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Account, clearAuthSession } from '@/api/auth-state';
import type { Schemas } from '@/api/client';
import { sendUploads } from '@/api/uploads/upload-sender';
import { deleteSpot, keepSpots, moveSpot, spotsState, updateSpot } from '@/spots/hooks/useSpots';
import { getSpotOwnerId } from '@/spots/sync/spot-owner';
import { requestSpotSync } from '@/spots/sync/spot-sync';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { KAI, NOA, signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

type Changes = Schemas['SpotChanges'];

/** Responds to each sync with the request's spots, merged with the result of `createResult`. Returns the request bodies. */
function installSyncApi(createResult: (changes: Changes) => object = () => ({})) {
  const bodies: Changes[] = [];
  installFakeApi({
    'PUT /spots': ({ data }) => {
      const changes = JSON.parse(data);
      bodies.push(changes);
      return { spots: changes.spots, overflowIds: [], merges: [], ...createResult(changes) };
    },
  });
  return bodies;
}

async function signInAndSync(user = KAI) {
  await signInTestUser(user);
  requestSpotSync();
  await sendUploads();
}

const getNames = () => spotsState.spots.map(({ name }) => name);

describe('while signed out', () => {
  it('sends no spot to the server', async () => {
    const bodies = installSyncApi();

    updateSpot(addTestSpot().id, { name: 'Renamed' });
    await sendUploads();

    expect(bodies).toEqual([]);
  });

  it('loses no spot when its entry is corrupt', async () => {
    addTestSpot();
    await flushWrites();

    await AsyncStorage.setItem('store/spots', '\0\0\0');
    await loadStores();

    expect(getNames()).toEqual(['West Point']);
  });
});

describe('at sign-in', () => {
  it("shows the account's spots with the device's", async () => {
    const spot = addTestSpot();
    installSyncApi(() => ({ spots: [{ ...spot, id: 'other', name: 'Alki' }, spot] }));

    await signInAndSync();

    expect(getNames()).toEqual(['Alki', 'West Point']);
  });

  it('sends the edits made while signed out', async () => {
    const { id } = addTestSpot();
    updateSpot(id, { name: 'Renamed' });
    updateSpot(id, { tideStationId: 'noaa/9447130' });
    const bodies = installSyncApi();

    await signInAndSync();

    expect(bodies[0]?.updates).toEqual([{ id, name: 'Renamed', tideStationId: 'noaa/9447130' }]);
  });

  it("selects the account's spot in place of a merged duplicate", async () => {
    const spot = addTestSpot();
    installSyncApi(({ mergeableIds }) => ({
      spots: [{ ...spot, id: 'kept' }],
      merges: mergeableIds?.map((duplicateId) => ({ duplicateId, keptId: 'kept' })),
    }));

    await signInAndSync();

    expect(spotsState.selectedSpotId).toBe('kept');
  });

  it('keeps a spot over the limit as an overflow spot', async () => {
    const { id } = addTestSpot();
    installSyncApi(() => ({ spots: [], overflowIds: [id] }));

    await signInAndSync();

    expect(spotsState.overflowSpots).toMatchObject([{ id }]);
  });

  it('replaces a spot with the overflow spot that the user selected', async () => {
    const replacedSpot = addTestSpot();
    const selectedSpot = addTestSpot();
    installSyncApi(() => ({ spots: [replacedSpot], overflowIds: [selectedSpot.id] }));
    await signInAndSync();
    const bodies = installSyncApi();

    keepSpots([selectedSpot.id]);
    await sendUploads();

    expect(bodies).toMatchObject([{ spots: [{ id: selectedSpot.id }], deletedIds: [replacedSpot.id] }]);
  });
});

describe('while signed in', () => {
  it('removes a spot that another device deleted', async () => {
    addTestSpot();
    installSyncApi(() => ({ spots: [] }));

    await signInAndSync();

    expect(getNames()).toEqual([]);
  });

  it('keeps a spot that is added while a sync is in flight', async () => {
    installSyncApi(({ spots }) => (spots?.length === 0 ? addTestSpot() && {} : {}));

    await signInAndSync();

    expect(getNames()).toEqual(['West Point']);
  });

  it('sends a new order', async () => {
    const ids = [addTestSpot().id, addTestSpot().id];
    const bodies = installSyncApi();
    await signInTestUser();

    moveSpot(0, 1);
    await sendUploads();

    expect(bodies[0]?.orderedIds).toEqual([ids[1], ids[0]]);
  });

  it('sends only the filter that changed', async () => {
    const { id, filters } = addTestSpot();
    const bodies = installSyncApi();
    await signInTestUser();

    updateSpot(id, { filters: { ...filters, daylightOnly: true } });
    await sendUploads();

    expect(bodies[0]?.updates).toEqual([{ id, filters: { daylightOnly: true } }]);
  });

  it('sends a deletion at once', async () => {
    const { id } = addTestSpot();
    const bodies = installSyncApi();
    await signInTestUser();

    deleteSpot(id);
    await sendUploads();

    expect(bodies).toMatchObject([{ spots: [], deletedIds: [id] }]);
  });

  it('restores a spot under its id after the deletion is sent', async () => {
    const { id } = addTestSpot();
    const bodies = installSyncApi();
    await signInTestUser();
    const undo = deleteSpot(id);
    await sendUploads();

    undo();
    await sendUploads();

    expect(bodies[1]).toMatchObject({ spots: [{ id }], restoredIds: [id] });
  });
});

describe('after sign-out', () => {
  async function signOutWithSpot() {
    const { id } = addTestSpot();
    installSyncApi();
    await signInAndSync();
    await clearAuthSession({ isRevoked: false });
    return { id, bodies: installSyncApi() };
  }

  it('sends a deletion at the next sign-in', async () => {
    const { id, bodies } = await signOutWithSpot();

    deleteSpot(id);
    await signInAndSync();

    expect(bodies[0]?.deletedIds).toEqual([id]);
  });

  it('sends no deletion that was undone', async () => {
    const { id, bodies } = await signOutWithSpot();

    deleteSpot(id)();
    await signInAndSync();

    expect(bodies[0]).toMatchObject({ spots: [{ id }], deletedIds: [] });
  });

  it('combines edits of two filters', async () => {
    const { id, bodies } = await signOutWithSpot();

    updateSpot(id, { filters: { direction: 'south' } });
    updateSpot(id, { filters: { minQuality: 4 } });
    await signInAndSync();

    expect(bodies[0]?.updates).toEqual([{ id, filters: { direction: 'south', minQuality: 4 } }]);
  });
});

describe('with two accounts on one device', () => {
  async function switchAccount(user: Account) {
    await clearAuthSession({ isRevoked: false });
    await signInAndSync(user);
  }

  async function addSpotAsKai() {
    installSyncApi();
    await signInAndSync(KAI);
    const spot = addTestSpot({ name: 'Secret' });
    await sendUploads();
    return spot;
  }

  it("keeps an account's spots usable after sign-out", async () => {
    await addSpotAsKai();

    await clearAuthSession({ isRevoked: true });

    expect(getNames()).toEqual(['Secret']);
  });

  it("hides the first account's spots from the second", async () => {
    await addSpotAsKai();

    await switchAccount(NOA);

    expect(getNames()).toEqual([]);
  });

  it("sends nothing about the first account's spot to the second", async () => {
    const { id } = await addSpotAsKai();
    await clearAuthSession({ isRevoked: false });
    updateSpot(id, { name: 'Renamed' });
    const bodies = installSyncApi();

    await signInAndSync(NOA);

    expect(bodies).toEqual([{ spots: [], mergeableIds: [], supportsLongNames: true }]);
  });

  it('gives the second account only the spots saved while signed out', async () => {
    await addSpotAsKai();
    await clearAuthSession({ isRevoked: false });
    addTestSpot({ name: 'Alki' });

    await signInAndSync(NOA);

    expect(getNames()).toEqual(['Alki']);
  });

  it('shows each account its own spots when it returns, also after a restart', async () => {
    await addSpotAsKai();
    await switchAccount(NOA);
    addTestSpot({ name: 'Alki' });
    await sendUploads();
    await flushWrites();
    await loadStores();

    await switchAccount(KAI);

    expect(getNames()).toEqual(['Secret']);
  });

  it('uploads a spot saved offline when its owner returns', async () => {
    installFakeApi();
    await signInAndSync(KAI);
    const { id } = addTestSpot();
    await switchAccount(NOA);
    const bodies = installSyncApi();

    await switchAccount(KAI);

    expect(bodies[0]?.spots).toMatchObject([{ id }]);
  });

  it('sends an edit made while signed out when its owner returns', async () => {
    const { id } = await addSpotAsKai();
    await clearAuthSession({ isRevoked: false });
    updateSpot(id, { name: 'Renamed' });
    await signInAndSync(NOA);
    const bodies = installSyncApi();

    await switchAccount(KAI);

    expect(bodies[0]?.updates).toEqual([{ id, name: 'Renamed' }]);
  });

  it('reports the owner of a hidden spot', async () => {
    const { id } = await addSpotAsKai();

    await switchAccount(NOA);

    expect(getSpotOwnerId(id)).toBe(KAI.id);
  });
});
