import { partition, pick, uniqBy } from 'es-toolkit';
import { subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';
import { authState, getUserId } from '@/api/auth-state';
import type { Spot } from '@/spots/spot';
import { createEmptySpotSet, listSpotsWithOverflow, type SpotSet, spotsState } from './spots-state';

type MergeListener = (duplicateId: string, keptId: string) => void;

const mergeListeners = new Set<MergeListener>();

// The last argument makes valtio notify synchronously, before a request can offer spots under the new token.
subscribe(authState, showSpotsOfSignedInUser, true);

/** Hides the spots of the previous account, and gives those with no owner to the account that is signed in. */
export function showSpotsOfSignedInUser(): void {
  const userId = getUserId();
  if (!userId || (userId === spotsState.ownerId && spotsState.unownedIds.length === 0)) return;

  const unownedSet = extractUnownedSpots();
  hideOwnedSpots();
  const userSet = extractHiddenSet(userId) ?? createEmptySpotSet();
  Object.assign(spotsState, {
    ownerId: userId,
    spots: uniqBy([...userSet.spots, ...unownedSet.spots], ({ id }) => id),
    selectedSpotId: unownedSet.selectedSpotId ?? userSet.selectedSpotId,
    overflowSpots: [...userSet.overflowSpots, ...unownedSet.overflowSpots],
    mergeableIds: [...userSet.mergeableIds, ...listSpotsWithOverflow(unownedSet).map(({ id }) => id)],
    signedOutChanges: { ...unownedSet.signedOutChanges, ...userSet.signedOutChanges },
  });
}

/** Moves the visible spots to `hiddenSets`, until their owner signs in again. All of them must have that owner. */
export function hideOwnedSpots(): void {
  const { ownerId } = spotsState;
  if (ownerId) spotsState.hiddenSets.push({ ...copyVisibleSet(), ownerId });
  clearVisibleSpots();
}

/** Removes the visible spots from the device, and deletes none from the account. */
export function clearVisibleSpots(): void {
  Object.assign(spotsState, createEmptySpotSet(), { ownerId: null, unownedIds: [] });
}

/** Leaves the visible spots of a deleted account with no owner. Hidden ones stay hidden from the current user. */
export function releaseSpotsOf(userId: string): void {
  if (spotsState.ownerId !== userId) return;
  Object.assign(spotsState, { ownerId: null, unownedIds: [], mergeableIds: [], signedOutChanges: {} });
}

/** Returns whether the spot is visible, hidden or waiting for room in its account. */
export function isSpotOnDevice(id: string): boolean {
  return [spotsState, ...spotsState.hiddenSets].some((set) => containsSpot(set, id));
}

/** Returns null for a spot with no owner, and for one that is not on the device. */
export function getSpotOwnerId(id: string): string | null {
  if (spotsState.unownedIds.includes(id)) return null;
  return [spotsState, ...spotsState.hiddenSets].find((set) => containsSpot(set, id))?.ownerId ?? null;
}

/** Calls `listener` when an account's spot has replaced a duplicate from this device. Returns the cleanup. */
export function subscribeToSpotMerge(listener: MergeListener): () => void {
  mergeListeners.add(listener);
  return () => mergeListeners.delete(listener);
}

export function notifySpotMerge(duplicateId: string, keptId: string): void {
  for (const listener of mergeListeners) listener(duplicateId, keptId);
}

function containsSpot(set: SpotSet, id: string): boolean {
  return listSpotsWithOverflow(set).some((spot) => spot.id === id);
}

function copyVisibleSet(): SpotSet {
  return deepClone(
    pick(spotsState, ['spots', 'selectedSpotId', 'overflowSpots', 'mergeableIds', 'signedOutChanges']),
  );
}

function extractUnownedSpots(): SpotSet {
  const visibleSet = copyVisibleSet();
  if (spotsState.ownerId === null) return visibleSet;

  const isUnowned = ({ id }: Spot): boolean => spotsState.unownedIds.includes(id);
  const [spots, ownedSpots] = partition(visibleSet.spots, isUnowned);
  const selectedSpotId = spots.find(({ id }) => id === visibleSet.selectedSpotId)?.id ?? null;
  spotsState.spots = ownedSpots;
  return { ...createEmptySpotSet(), spots, selectedSpotId };
}

function extractHiddenSet(userId: string): SpotSet | undefined {
  const [[userSet], otherSets] = partition(spotsState.hiddenSets, ({ ownerId }) => ownerId === userId);
  spotsState.hiddenSets = otherSets;
  return userSet;
}
