import { isEmptyObject, omit, partition } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useSnapshot } from 'valtio';
import { cancelHeldUpload } from '@/api/uploads/upload-queue';
import { DEFAULT_FILTERS, MAX_SPOT_COUNT, type NewSpot, type Spot } from '@/spots/spot';
import { enqueueSpotChanges } from '@/spots/sync/spot-sync';
import { spotsState } from '@/spots/sync/spots-state';
import { SECOND_MS } from '@/time/durations';
import { recordUsageEvent } from '@/usage/hooks/useUsage';

export { spotsState };

/** Outlasts the toast that offers Undo. A deletion that reaches the server takes the spot's alert rule with it. */
const UNDO_WINDOW_MS = 8 * SECOND_MS;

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
    tideStationId: null,
    filters: { ...DEFAULT_FILTERS },
  };
  spotsState.spots.push(spot);
  selectSpot(spot.id);
  enqueueSpotChanges(`New spot ${spot.name}`, {});
  recordUsageEvent('spot_saved');
  return spot;
}

export function updateSpot(
  id: string,
  changes: Partial<Pick<Spot, 'name' | 'correction' | 'tideStationId' | 'filters'>>,
): void {
  const spot = findSpot(id);
  if (!spot) return;
  Object.assign(spot, changes);
  // The server computes the correction from ratings.
  const update = omit(changes, ['correction']);
  if (!isEmptyObject(update)) enqueueSpotChanges(`Changes to ${spot.name}`, { updates: [{ id, ...update }] });
}

export function moveSpot(fromIndex: number, toIndex: number): void {
  spotsState.spots.splice(toIndex, 0, ...spotsState.spots.splice(fromIndex, 1));
  enqueueSpotOrder();
}

/** Deletes a spot. Returns the function that undoes it, which returns false at the limit. */
export function deleteSpot(id: string): () => boolean {
  const index = spotsState.spots.findIndex((spot) => spot.id === id);
  const spot = spotsState.spots[index];
  if (!spot) return () => true;
  spotsState.spots.splice(index, 1);
  const uploadId = enqueueSpotChanges(`Deleting ${spot.name}`, { deletedIds: [id] }, UNDO_WINDOW_MS);

  return () => {
    if (spotsState.spots.length >= MAX_SPOT_COUNT) return false;
    // The server never accepts a deleted id again, so a late undo adds a copy.
    const isIdUsable = uploadId === null || cancelHeldUpload(uploadId);
    spotsState.spots.splice(index, 0, isIdUsable ? spot : { ...spot, id: randomUUID() });
    enqueueSpotOrder();
    return true;
  };
}

/** Returns the spots that did not fit in the account. */
export function useOverflowSpots(): readonly Spot[] {
  return useSnapshot(spotsState).overflowSpots;
}

/** Resolves an overflow: of the saved and the overflow spots, keeps `keptIds` and deletes the rest. */
export function keepSpots(keptIds: string[]): void {
  const [keptSpots, deletedSpots] = partition([...spotsState.spots, ...spotsState.overflowSpots], (spot) =>
    keptIds.includes(spot.id),
  );
  Object.assign(spotsState, { spots: keptSpots, overflowSpots: [] });
  enqueueSpotChanges('Your choice of spots', { deletedIds: deletedSpots.map((spot) => spot.id) });
}

function enqueueSpotOrder(): void {
  enqueueSpotChanges('Order of your spots', { orderedIds: spotsState.spots.map((spot) => spot.id) });
}
