import { difference, isEmptyObject, omitBy, union } from 'es-toolkit';
import type { Spot, SpotFilters } from '@/spots/spot';
import type { SpotChanges, SpotUpdate } from './spots-state';

/** The server's limit on each list of a request. */
const MAX_CHANGE_COUNT = 100;

export type SpotEdit = Partial<Pick<Spot, 'name' | 'tideStationId' | 'travelMinutes'>> & {
  filters?: Partial<SpotFilters>;
};

/** Returns the update for the fields that `edit` changes, so that another device's edits of the rest stay. */
export function createSpotUpdate(spot: Spot, { filters = {}, ...fields }: SpotEdit): SpotUpdate | null {
  const changedFields = omitBy(fields, (value, key) => value === spot[key]);
  const changedFilters = omitBy(filters, (value, key) => value === spot.filters[key]);
  if (!isEmptyObject(changedFilters)) return { id: spot.id, ...changedFields, filters: changedFilters };
  return isEmptyObject(changedFields) ? null : { id: spot.id, ...changedFields };
}

/** Returns one request with the effect of `earlier` followed by `later`. */
export function combineSpotChanges(earlier: SpotChanges, later: SpotChanges): SpotChanges {
  const updatesById = new Map<string, SpotUpdate>();
  for (const update of [...(earlier.updates ?? []), ...(later.updates ?? [])]) {
    const earlierUpdate = updatesById.get(update.id);
    const filters = earlierUpdate?.filters && { filters: { ...earlierUpdate.filters, ...update.filters } };
    updatesById.set(update.id, { ...earlierUpdate, ...update, ...filters });
  }
  return {
    updates: [...updatesById.values()].slice(-MAX_CHANGE_COUNT),
    deletedIds: combineIds(earlier.deletedIds, later.deletedIds, later.restoredIds),
    restoredIds: combineIds(earlier.restoredIds, later.restoredIds, later.deletedIds),
    orderedIds: later.orderedIds ?? earlier.orderedIds,
  };
}

function combineIds(earlierIds: string[] = [], addedIds: string[] = [], removedIds: string[] = []): string[] {
  return union(difference(earlierIds, removedIds), addedIds).slice(-MAX_CHANGE_COUNT);
}
