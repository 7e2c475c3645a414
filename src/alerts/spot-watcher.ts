import { isEqual } from 'es-toolkit';
import { subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';
import { getUserId } from '@/api/auth-state';
import { findSpot, spotsState } from '@/spots/hooks/useSpots';
import { isSpotOnDevice } from '@/spots/sync/spot-owner';
import { enqueueRule } from './alert-uploads';
import { alertsState, findRule, storeRule } from './alerts-state';

/**
 * Sends a rule again when its spot is restored, because the server deletes a rule with its spot. Without an
 * account there is no spot sync, so an edit or a deletion is also sent as part of the rule. Returns the cleanup.
 */
export function watchSpotChanges(): () => void {
  deleteUnusedRules();
  const deletedIds = new Set<string>();
  let previousSpots = deepClone(spotsState.spots);
  let previousOwnerId = spotsState.ownerId;
  return subscribe(spotsState, () => {
    const userId = getUserId();
    for (const { spotId } of alertsState.rules.filter(({ isEnabled }) => isEnabled)) {
      const previousSpot = previousSpots.find(({ id }) => id === spotId);
      const spot = findSpot(spotId);
      if (previousSpot && !isSpotOnDevice(spotId)) deletedIds.add(spotId);
      const isRestored = spot !== undefined && deletedIds.delete(spotId);
      const isChanged = !isEqual(previousSpot, deepClone(spot));
      if (userId ? isRestored : isChanged) enqueueRule(spotId, userId);
    }
    previousSpots = deepClone(spotsState.spots);
    if (spotsState.ownerId === previousOwnerId) return;
    // Undo ends here. A spot that returns at a later sign-in takes its rule from the account.
    previousOwnerId = spotsState.ownerId;
    deletedIds.clear();
    deleteUnusedRules();
  });
}

function deleteUnusedRules(): void {
  alertsState.rules = alertsState.rules.filter(({ spotId }) => isSpotOnDevice(spotId));
}

/** Keeps the alerts of a spot that the account's spot at the same position has replaced. */
export function moveRule(duplicateId: string, keptId: string): void {
  const rule = findRule(duplicateId);
  alertsState.rules = alertsState.rules.filter(({ spotId }) => spotId !== duplicateId);
  if (!rule?.isEnabled || findRule(keptId)?.isEnabled) return;
  storeRule(keptId, rule);
  enqueueRule(keptId, getUserId());
}
