import { omit, partition } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useSnapshot } from 'valtio';
import { getUserId } from '@/api/auth-state';
import { DEFAULT_FILTERS, MAX_SPOT_COUNT, type NewSpot, type Spot } from '@/spots/spot';
import { createSpotUpdate, type SpotEdit } from '@/spots/sync/spot-changes';
import { enqueueSpotChanges } from '@/spots/sync/spot-sync';
import { listSpotsWithOverflow, spotsState } from '@/spots/sync/spots-state';
import { recordUsageEvent } from '@/usage/hooks/useUsage';

export { spotsState };

export function useSpots(): readonly Spot[] {
  return useSnapshot(spotsState).spots;
}

export function useSpot(id: string | undefined): Spot | undefined {
  return useSpots().find((spot) => spot.id === id);
}

/** Returns the spot that the chart and the Tide & Wind tab show, or undefined when there are no spots. */
export function useSelectedSpot(): Spot | undefined {
  const { spots, selectedSpotId } = useSnapshot(spotsState);
  return spots.find((spot) => spot.id === selectedSpotId) ?? spots[0];
}

/** Returns whether the visible spots belong to an account, which can be signed out. */
export function useHasSpotOwner(): boolean {
  return useSnapshot(spotsState).ownerId !== null;
}

export function findSpot(id: string): Spot | undefined {
  return spotsState.spots.find((spot) => spot.id === id);
}

export function selectSpot(id: string): void {
  spotsState.selectedSpotId = id;
}

/** Saves and selects a spot. Returns null at the limit. */
export function addSpot(fields: NewSpot): Spot | null {
  if (spotsState.spots.length >= MAX_SPOT_COUNT) return null;
  const spot = {
    ...fields,
    id: randomUUID(),
    correction: 1,
    arrivalOffsetMinutes: 0,
    travelMinutes: null,
    tideStationId: null,
    filters: { ...DEFAULT_FILTERS },
  };
  spotsState.spots.push(spot);
  if (spotsState.ownerId && !getUserId()) spotsState.unownedIds.push(spot.id);
  selectSpot(spot.id);
  enqueueSpotChanges(`New spot ${spot.name}`, {});
  recordUsageEvent('spot_saved');
  return spot;
}

/** Sends only the fields that differ. The server computes `correction` and `arrivalOffsetMinutes` from ratings. */
export function updateSpot(
  id: string,
  changes: SpotEdit & Partial<Pick<Spot, 'correction' | 'arrivalOffsetMinutes'>>,
): void {
  const spot = findSpot(id);
  if (!spot) return;
  const update = createSpotUpdate(spot, omit(changes, ['correction', 'arrivalOffsetMinutes']));
  Object.assign(spot, changes, changes.filters && { filters: { ...spot.filters, ...changes.filters } });
  if (update) enqueueSpotChanges(`Changes to ${spot.name}`, { updates: [update] });
}

export function moveSpot(fromIndex: number, toIndex: number): void {
  spotsState.spots.splice(toIndex, 0, ...spotsState.spots.splice(fromIndex, 1));
  enqueueSpotChanges('Order of your spots', { orderedIds: getSpotIds() });
}

/** Deletes a spot. Returns the function that restores it under the same id, which returns false at the limit. */
export function deleteSpot(id: string): () => boolean {
  const index = spotsState.spots.findIndex((spot) => spot.id === id);
  const spot = spotsState.spots[index];
  if (!spot) return () => true;
  const { ownerId } = spotsState;
  spotsState.spots.splice(index, 1);
  enqueueSpotChanges(`Deleting ${spot.name}`, { deletedIds: [id] });

  return () => {
    // The spot must not join an account that has signed in since.
    if (spotsState.ownerId !== ownerId) return true;
    if (spotsState.spots.length >= MAX_SPOT_COUNT) return false;
    spotsState.spots.splice(index, 0, spot);
    enqueueSpotChanges(`Restoring ${spot.name}`, { restoredIds: [id], orderedIds: getSpotIds() });
    return true;
  };
}

/** Returns the spots that did not fit in the account. */
export function useOverflowSpots(): readonly Spot[] {
  return useSnapshot(spotsState).overflowSpots;
}

/** Resolves an overflow: of the saved and the overflow spots, keeps `keptIds` and deletes the rest. */
export function keepSpots(keptIds: string[]): void {
  const [keptSpots, deletedSpots] = partition(listSpotsWithOverflow(spotsState), (spot) =>
    keptIds.includes(spot.id),
  );
  Object.assign(spotsState, { spots: keptSpots, overflowSpots: [] });
  enqueueSpotChanges('Your choice of spots', { deletedIds: deletedSpots.map((spot) => spot.id) });
}

function getSpotIds(): string[] {
  return spotsState.spots.map((spot) => spot.id);
}
