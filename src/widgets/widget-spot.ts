import { useSnapshot } from 'valtio';
import { object, string } from 'yup';
import { spotsState, useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { isSpotOnDevice, subscribeToSpotMerge } from '@/spots/sync/spot-owner';
import { createPersistedStore } from '@/storage/persisted-store';

/** The spot that the widgets show, or why there is none. */
export type WidgetSpot = Spot | 'noSpot' | 'deleted';

const widgetsState = createPersistedStore<{ spotId: string | null }>({
  key: 'widgets',
  version: 1,
  schema: object({ spotId: string().nullable().defined() }),
  initialState: { spotId: null },
});

subscribeToSpotMerge((duplicateId, keptId) => {
  if (widgetsState.spotId === duplicateId) widgetsState.spotId = keptId;
});

/** The first spot stands in until one is chosen, and while the chosen one is hidden with its owner's account. */
function resolveSpot(spots: readonly Spot[], spotId: string | null): WidgetSpot {
  const [firstSpot] = spots;
  if (!firstSpot) return 'noSpot';
  if (spotId !== null && !isSpotOnDevice(spotId)) return 'deleted';
  return spots.find(({ id }) => id === spotId) ?? firstSpot;
}

export function getWidgetSpot(): WidgetSpot {
  return resolveSpot(spotsState.spots, widgetsState.spotId);
}

export function useWidgetSpot(): WidgetSpot {
  return resolveSpot(useSpots(), useSnapshot(widgetsState).spotId);
}

export function selectWidgetSpot(spotId: string): void {
  widgetsState.spotId = spotId;
}
