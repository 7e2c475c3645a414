import { subscribeKey } from 'valtio/utils';
import { ignoreNotFoundError, toApiError } from '@/api/api-error';
import { authState, clearAuthSession, getUserId } from '@/api/auth-state';
import { requestApi } from '@/api/client';
import { deleteUserResponses } from '@/api/query-client';
import { enqueueUpload, registerUploadKind } from '@/api/uploads/upload-queue';
import { removeUploads } from '@/api/uploads/upload-store';
import { releaseSpotsOf } from '@/spots/sync/spot-owner';
import { logFailure } from '@/storage/failure-log';
import { showToast } from '@/ui/Toast';

const deletionListeners = new Set<(userId: string) => void>();

/** A 401 is all that a device sees when another deletes the account, or the response to its own deletion is lost. */
export const deletionCheckUpload = registerUploadKind<{ userId: string }>({
  name: 'account-deletion-check',
  async send({ userId }) {
    const path = { id: userId };
    const request = requestApi('get', '/accounts/{id}/status', { path, tokenKind: 'none' });
    const status = await request.catch(ignoreNotFoundError);
    if (status?.isDeleted) await removeDeletedAccount(userId);
  },
});

/** Asks the server after each revoked session whether the account was deleted. Returns the cleanup. */
export function startDeletionChecks(): () => void {
  const enqueueCheck = (userId: string | null): void => {
    if (userId) enqueueUpload(deletionCheckUpload, { userId }, { key: userId, ownerId: null });
  };
  // The last argument makes valtio notify synchronously, so that no screen shows the revocation before the check.
  return subscribeKey(authState, 'revokedUserId', enqueueCheck, true);
}

/** Lets a feature delete what it keeps on the device for a deleted user. Returns the cleanup. */
export function subscribeToAccountDeletion(listener: (userId: string) => void): () => void {
  deletionListeners.add(listener);
  return () => deletionListeners.delete(listener);
}

export async function deleteAccount(): Promise<void> {
  const userId = getUserId();
  if (!userId) return;
  await requestApi('delete', '/account');
  await removeDeletedAccount(userId);
}

export function describeDeletionFailure(error: unknown): string {
  const { kind, message } = toApiError(error);
  return kind === 'rejected'
    ? `Not deleted. ${message}`
    : `Deletion not confirmed: it may or may not have gone through. ${message}`;
}

/** The session ends last, so that after a kill midway the next request gets a 401 and this runs again. */
async function removeDeletedAccount(userId: string): Promise<void> {
  removeUploads((upload) => upload.ownerId === userId);
  for (const listener of deletionListeners) listener(userId);
  await deleteUserResponses(userId).catch((error) => logFailure('Delete stored responses', error));
  // Another user can have signed in before a delayed check.
  if ((getUserId() ?? userId) !== userId) return;
  const clearing = clearAuthSession({ isRevoked: false });
  // Only after sign-out, or the spots would join the account again.
  releaseSpotsOf(userId);
  showToast('Account deleted. Your spots are still here.');
  await clearing;
}
