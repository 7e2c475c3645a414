import { useSnapshot } from 'valtio';
import { deletionCheckUpload } from '@/account/account-deletion';
import { type Account, authState, clearAuthSession, getUserId, saveAuthSession } from '@/api/auth-state';
import { requestApi, type Schemas } from '@/api/client';
import { deleteUserResponses } from '@/api/query-client';
import { enqueueUpload, registerUploadKind, useUploadsOfKind } from '@/api/uploads/upload-queue';
import { removeUploads } from '@/api/uploads/upload-store';
import { clearVisibleSpots, hideOwnedSpots } from '@/spots/sync/spot-owner';
import { hasUnsyncedSpots } from '@/spots/sync/spot-sync';
import { logFailure } from '@/storage/failure-log';

export { subscribeToAccountDeletion } from '@/account/account-deletion';

export type Credentials = Schemas['Credentials'];

/** Queued, so that signing out works offline and the server still learns of it. */
const signOutUpload = registerUploadKind({
  name: 'sign-out',
  send: (_payload, { signal }) => requestApi('post', '/auth/signout', { tokenKind: 'installation', signal }),
});

/** Returns the signed-in account, or null. */
export function useAccount(): Account | null {
  return useSnapshot(authState).session?.user ?? null;
}

/** Returns whether the server signed this device out since the app started, and the account still exists. */
export function useIsSessionRevoked(): boolean {
  const isChecking = useUploadsOfKind(deletionCheckUpload).some(({ rejection }) => !rejection);
  return useSnapshot(authState).revokedUserId !== null && !isChecking;
}

export function signUp(credentials: Credentials): Promise<void> {
  return startSession('/auth/signup', credentials);
}

export function signIn(credentials: Credentials): Promise<void> {
  return startSession('/auth/signin', credentials);
}

export async function signOut(): Promise<void> {
  // The server must revoke the token all the more if the secure store fails to delete it.
  await clearAuthSession({ isRevoked: false }).finally(() => enqueueUpload(signOutUpload, {}));
}

/** Signs out and takes the account's spots off the device. If any has not synced, they are kept hidden instead. */
export async function signOutAndRemoveSpots(): Promise<void> {
  const userId = getUserId();
  if (!userId) return;
  const removeSpots = hasUnsyncedSpots() ? hideOwnedSpots : clearVisibleSpots;
  const signingOut = signOut();
  // In the same tick as the sign-out, so that no effect sees these spots on a signed-out device.
  removeSpots();
  await signingOut;
  await deleteUserResponses(userId).catch((error) => logFailure('Delete stored responses', error));
}

export async function changePassword(body: Schemas['PasswordChange']): Promise<void> {
  await requestApi('put', '/account/password', { body });
}

async function startSession(route: '/auth/signup' | '/auth/signin', body: Credentials): Promise<void> {
  const session = await requestApi('post', route, { body, tokenKind: 'installation' });
  // The new session has replaced the old one on the server, so an unsent sign-out would end the new one.
  removeUploads((upload) => upload.kind === signOutUpload.name);
  await saveAuthSession(session);
}
