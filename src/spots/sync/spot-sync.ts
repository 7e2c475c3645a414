import { isEmptyObject, isEqual, omit } from 'es-toolkit';
import { deepClone } from 'valtio/utils';
import { getUserId } from '@/api/auth-state';
import { requestApi, type Schemas } from '@/api/client';
import { enqueueUpload, getUploads, registerUploadKind } from '@/api/uploads/upload-queue';
import type { UploadContext } from '@/api/uploads/upload-sender';
import type { Upload } from '@/api/uploads/upload-store';
import { type Spot, spotSchema } from '@/spots/spot';
import { combineSpotChanges } from './spot-changes';
import { notifySpotMerge, showSpotsOfSignedInUser } from './spot-owner';
import { listSpotsWithOverflow, type SpotChanges, spotsState } from './spots-state';

export const spotsUpload = registerUploadKind<SpotChanges>({ name: 'spots', send: sendChanges });

/** Queues a change that is already made on the device. While signed out, it waits for the owner's sign-in. */
export function enqueueSpotChanges(label: string, changes: SpotChanges): void {
  if (getUserId()) {
    enqueueUpload(spotsUpload, changes, { label });
    return;
  }
  // Spots with no owner go after an account's own, whatever their order.
  const keptChanges = spotsState.ownerId ? changes : omit(changes, ['orderedIds']);
  if (isEmptyObject(keptChanges)) return;
  spotsState.signedOutChanges = combineSpotChanges(deepClone(spotsState.signedOutChanges), keptChanges);
}

/** Merges the device's spots into the account and fetches the other devices' changes. */
export function requestSpotSync(): void {
  if (!getUserId()) return;
  const changes = deepClone(spotsState.signedOutChanges);
  if (!isEmptyObject(changes)) {
    enqueueUpload(spotsUpload, changes, { label: 'Changes to your spots' });
    spotsState.signedOutChanges = {};
  } else if (getWaitingUploads().length === 0) {
    enqueueUpload(spotsUpload, {}, { key: 'sync' });
  }
}

/** Returns whether the device can have a spot that the signed-in account lacks. */
export function hasUnsyncedSpots(): boolean {
  return (
    spotsState.overflowSpots.length > 0 ||
    spotsState.mergeableIds.length > 0 ||
    getUploads(spotsUpload).some(({ label }) => label !== null)
  );
}

function getWaitingUploads(): Upload[] {
  return getUploads(spotsUpload).filter((upload) => !upload.rejection);
}

/**
 * Every request offers all visible spots, and the server adds those that it has never seen. A spot is therefore
 * missing from the response only if it was deleted, was merged or did not fit.
 */
async function sendChanges(changes: SpotChanges, { id, signal }: UploadContext): Promise<void> {
  showSpotsOfSignedInUser();
  const spots = deepClone(listSpotsWithOverflow(spotsState));
  const body = { ...changes, spots, mergeableIds: [...spotsState.mergeableIds], supportsLongNames: true };
  const result = await requestApi('put', '/spots', { body, signal });

  // The response lacks the changes that are still waiting. The response to the last of them has everything.
  if (signal.aborted || getWaitingUploads().some((upload) => upload.id !== id)) return;
  applySyncResult(result, spots);
}

function applySyncResult(result: Schemas['SpotSyncResult'], offeredSpots: Spot[]): void {
  const { overflowIds, merges = [] } = result;
  const spots = result.spots.map((spot) => spotSchema.cast(spot, { stripUnknown: true }));
  if (!isEqual(spots, deepClone(spotsState.spots))) spotsState.spots = spots;
  spotsState.overflowSpots = offeredSpots.filter((spot) => overflowIds.includes(spot.id));
  spotsState.mergeableIds = spotsState.mergeableIds.filter((id) => overflowIds.includes(id));
  for (const { duplicateId, keptId } of merges) {
    if (spotsState.selectedSpotId === duplicateId) spotsState.selectedSpotId = keptId;
    notifySpotMerge(duplicateId, keptId);
  }
}
