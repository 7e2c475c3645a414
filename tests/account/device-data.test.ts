import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteAccount, startDeletionChecks } from '@/account/account-deletion';
import { signOutAndRemoveSpots } from '@/account/hooks/useAccount';
import { authState } from '@/api/auth-state';
import { queryClient, queryPersister } from '@/api/query-client';
import { sendUploads } from '@/api/uploads/upload-sender';
import { getSpotOwnerId } from '@/spots/sync/spot-owner';
import { spotsState } from '@/spots/sync/spots-state';
import { flushWrites } from '@/storage/storage-writer';
import { KAI, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { addTestSpot } from '../support/spots';

const SYNC_ROUTE = {
  'PUT /spots': ({ data }: { data?: string }) => ({ spots: JSON.parse(data!).spots, overflowIds: [] }),
};

/** Leaves a spot and a log of Kai's on the device, with no query in memory, as after a restart. */
async function storeUserData(routes: object = SYNC_ROUTE) {
  installFakeApi({ ...routes });
  await signInTestUser(KAI);
  const spot = addTestSpot({ name: 'Secret Cove' });
  await sendUploads();
  queryClient.setQueryData(['log', KAI.id], 'Secret session');
  await queryPersister.persistQueryByKey(['log', KAI.id], queryClient);
  queryClient.clear();
  return spot;
}

async function readAllStorage() {
  await flushWrites();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('removing spots at sign-out', () => {
  it('leaves no spot or session in storage', async () => {
    await storeUserData();

    await signOutAndRemoveSpots();

    expect(await readAllStorage()).not.toContain('Secret');
  });

  it('hides a spot that has not uploaded', async () => {
    await storeUserData({});

    await signOutAndRemoveSpots();

    expect(spotsState.spots).toEqual([]);
  });

  it('returns a spot that has not uploaded to its owner', async () => {
    const { id } = await storeUserData({});
    await signOutAndRemoveSpots();

    await signInTestUser(KAI);

    expect(spotsState.spots).toMatchObject([{ id }]);
  });
});

describe('deleting the account', () => {
  it('deletes the responses stored before a restart', async () => {
    await storeUserData({ ...SYNC_ROUTE, 'DELETE /account': {} });

    await deleteAccount();

    expect(await readAllStorage()).not.toContain('Secret session');
  });

  it('leaves its spots on the device with no owner', async () => {
    await storeUserData({ ...SYNC_ROUTE, 'DELETE /account': {} });

    await deleteAccount();

    expect(spotsState.spots.map(({ id }) => getSpotOwnerId(id))).toEqual([null]);
  });
});

describe('a 401', () => {
  async function revokeSession(isDeleted: boolean) {
    const spot = await storeUserData({
      ...SYNC_ROUTE,
      'DELETE /account': new ErrorResponse(401),
      [`GET /accounts/${KAI.id}/status`]: { isDeleted },
    });
    const stopChecks = startDeletionChecks();
    await deleteAccount().catch(stopChecks);
    await sendUploads();
    return spot;
  }

  it('is not reported as a sign-out if the account was deleted', async () => {
    await revokeSession(true);

    expect(authState.revokedUserId).toBeNull();
  });

  it('deletes the stored responses if the account was deleted', async () => {
    await revokeSession(true);

    expect(await readAllStorage()).not.toContain('Secret session');
  });

  it('leaves the spots with their owner if the account exists', async () => {
    const { id } = await revokeSession(false);

    expect(getSpotOwnerId(id)).toBe(KAI.id);
  });
});
