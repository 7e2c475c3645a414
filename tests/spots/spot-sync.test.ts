import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Schemas } from '@/api/client';
import { sendUploads } from '@/api/uploads/upload-sender';
import { deleteSpot, keepSpots, moveSpot, spotsState, updateSpot } from '@/spots/hooks/useSpots';
import { requestSpotSync } from '@/spots/sync/spot-sync';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { signInTestUser } from '../support/account';
import { installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

type Changes = Schemas['SpotChanges'];

const UNDO_WINDOW_MS = 8000;

/** Responds to each sync with the request's spots, merged with the result of `createResult`. Returns the request bodies. */
function installSyncApi(createResult: (changes: Changes) => object = () => ({})) {
  const bodies: Changes[] = [];
  installFakeApi({
    'PUT /spots': ({ data }) => {
      const changes = JSON.parse(data);
      bodies.push(changes);
      return { spots: changes.spots, overflowIds: [], ...createResult(changes) };
    },
  });
  return bodies;
}

async function signInAndSync() {
  await signInTestUser();
  requestSpotSync();
  await sendUploads();
}

const getNames = () => spotsState.spots.map(({ name }) => name);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

  it('sends no deletion that is undone within the undo window', async () => {
    const { id } = addTestSpot();
    const bodies = installSyncApi();
    await signInTestUser();

    const undo = deleteSpot(id);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS - 1);
    undo();
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);

    expect(bodies).toEqual([{ spots: [expect.objectContaining({ id })], orderedIds: [id] }]);
  });

  it('restores a spot under a new id once its deletion is sent', async () => {
    const { id } = addTestSpot();
    installSyncApi();
    await signInTestUser();

    const undo = deleteSpot(id);
    await jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS);
    undo();
    await sendUploads();

    expect(spotsState.spots).toMatchObject([{ name: 'West Point', id: expect.not.stringContaining(id) }]);
  });
});
