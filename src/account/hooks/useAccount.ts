import { useSnapshot } from 'valtio';
import { requestApi, type Schemas } from '@/api/client';
import { queryClient, queryPersister } from '@/api/query-client';
import { type Account, clearAuthSession, getUserId, saveAuthSession, authState } from '@/api/auth-state';
import { enqueueUpload, registerUploadKind } from '@/api/uploads/upload-queue';
import { removeUploads } from '@/api/uploads/upload-store';

export type Credentials = Schemas['Credentials'];

/** Queued, so that signing out works offline and the server still learns of it. */
const signOutUpload = registerUploadKind({
  name: 'sign-out',
  send: (_payload, { signal }) => requestApi('post', '/auth/signout', { tokenKind: 'installation', signal }),
});

const deletionListeners = new Set<(userId: string) => void>();

/** Returns the signed-in account, or null. */
export function useAccount(): Account | null {
  return useSnapshot(authState).session?.user ?? null;
}

/** Returns whether the server signed this device out since the app started. */
export function useIsSessionRevoked(): boolean {
  return useSnapshot(authState).isRevoked;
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

/** Lets a feature delete what it keeps on the device for a deleted user. Returns the cleanup. */
export function subscribeToAccountDeletion(listener: (userId: string) => void): () => void {
  deletionListeners.add(listener);
  return () => deletionListeners.delete(listener);
}

export async function deleteAccount(): Promise<void> {
  const userId = getUserId();
  await requestApi('delete', '/account');
  const userQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => queryKey.includes(userId) });
  removeUploads((upload) => upload.ownerId === userId);
  if (userId) for (const listener of deletionListeners) listener(userId);
  await clearAuthSession({ isRevoked: false });
  await Promise.allSettled(userQueries.map(({ queryKey }) => queryPersister.removeQueries({ queryKey })));
}

async function startSession(route: '/auth/signup' | '/auth/signin', body: Credentials): Promise<void> {
  const session = await requestApi('post', route, { body, tokenKind: 'installation' });
  // The new session has replaced the old one on the server, so an unsent sign-out would end the new one.
  removeUploads((upload) => upload.kind === signOutUpload.name);
  await saveAuthSession(session);
}
