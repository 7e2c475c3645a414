import { isEqual, omit } from 'es-toolkit';
import { deepClone } from 'valtio/utils';
import { requestApi, type Schemas } from '@/api/client';
import { getUserId } from '@/api/auth-state';
import { enqueueUpload, getUploads, registerUploadKind } from '@/api/uploads/upload-queue';
import type { UploadContext } from '@/api/uploads/upload-sender';
import type { Upload } from '@/api/uploads/upload-store';
import { spotsState, type SpotUpdate } from './spots-state';

type SpotChanges = Omit<Schemas['SpotChanges'], 'spots'>;

export const spotsUpload = registerUploadKind<SpotChanges>({ name: 'spots', send: sendChanges });

/** Queues a change that is already made on the device. Returns the upload's id, or null when signed out. */
export function enqueueSpotChanges(label: string, changes: SpotChanges, holdMs?: number): string | null {
  if (getUserId()) return enqueueUpload(spotsUpload, changes, { label, holdMs });
  for (const update of changes.updates ?? []) recordSignedOutUpdate(update);
  return null;
}

/** Merges the device's spots into the account and fetches the other devices' changes. */
export function requestSpotSync(): void {
  if (!getUserId()) return;
  const updates = spotsState.signedOutUpdates.splice(0);
  if (updates.length > 0) enqueueUpload(spotsUpload, { updates }, { label: 'Changes to your spots' });
  else if (getWaitingUploads().length === 0) enqueueUpload(spotsUpload, {}, { key: 'sync' });
}

function recordSignedOutUpdate(update: SpotUpdate): void {
  const { spots, signedOutUpdates } = spotsState;
  const earlierUpdate = signedOutUpdates.find(({ id }) => id === update.id);
  spotsState.signedOutUpdates = [
    ...signedOutUpdates.filter(({ id }) => id !== update.id && spots.some((spot) => spot.id === id)),
    { ...earlierUpdate, ...update },
  ];
}

function getWaitingUploads(): Upload[] {
  return getUploads(spotsUpload).filter((upload) => !upload.refusal);
}

/**
 * Every request offers all of the device's spots, and the server adds those that it has never seen. A spot is
 * therefore missing from the answer only if it was deleted or did not fit.
 */
async function sendChanges(changes: SpotChanges, { id, signal }: UploadContext): Promise<void> {
  const offeredSpots = deepClone([...spotsState.spots, ...spotsState.overflowSpots]);
  const result = await requestApi('put', '/spots', { body: { ...changes, spots: offeredSpots }, signal });

  // The answer lacks the changes that are still waiting. The answer to the last of them has everything.
  if (signal.aborted || getWaitingUploads().some((upload) => upload.id !== id)) return;

  const spots = result.spots.map((spot) => omit(spot, ['order']));
  if (!isEqual(spots, deepClone(spotsState.spots))) spotsState.spots = spots;
  spotsState.overflowSpots = offeredSpots.filter((spot) => result.overflowIds.includes(spot.id));
}
