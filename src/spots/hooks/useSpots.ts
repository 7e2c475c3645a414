import { randomUUID } from 'expo-crypto';
import { useSnapshot } from 'valtio';
import { array, object, string } from 'yup';
import { DEFAULT_FILTERS, MAX_SPOT_COUNT, type NewSpot, type Spot, spotSchema } from '@/spots/spot';
import { createPersistedStore } from '@/storage/persisted-store';

interface SpotsState {
  /** In the user's order. */
  spots: Spot[];
  selectedSpotId: string | null;
}

export const spotsState = createPersistedStore<SpotsState>({
  key: 'spots',
  version: 1,
  schema: object({ spots: array(spotSchema).required(), selectedSpotId: string().nullable().defined() }),
  initialState: { spots: [], selectedSpotId: null },
});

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
  return spot;
}

export function updateSpot(
  id: string,
  changes: Partial<Pick<Spot, 'name' | 'correction' | 'tideStationId' | 'filters'>>,
): void {
  const spot = spotsState.spots.find((candidate) => candidate.id === id);
  if (spot) Object.assign(spot, changes);
}

export function moveSpot(fromIndex: number, toIndex: number): void {
  spotsState.spots.splice(toIndex, 0, ...spotsState.spots.splice(fromIndex, 1));
}

/** Deletes a spot. Returns the function that undoes it, which returns false at the limit. */
export function deleteSpot(id: string): () => boolean {
  const index = spotsState.spots.findIndex((spot) => spot.id === id);
  const deletedSpots = index >= 0 ? spotsState.spots.splice(index, 1) : [];
  return () => {
    if (spotsState.spots.length >= MAX_SPOT_COUNT) return false;
    spotsState.spots.splice(index, 0, ...deletedSpots);
    return true;
  };
}
