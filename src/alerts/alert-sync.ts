import { isEqual, omit } from 'es-toolkit';
import { subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';
import { getUserId } from '@/api/auth-state';
import { requestApi, type Schemas } from '@/api/client';
import { getUploads } from '@/api/uploads/upload-queue';
import { findSpot, spotsState } from '@/spots/hooks/useSpots';
import { getDeviceTimeZone } from '@/time/time-zones';
import { alertsUpload, enqueueRule, getChangeCount } from './alert-uploads';
import { alertsState, storeRule } from './alerts-state';

/** Replaces the device's rules and muted ships with the server's, unless the device has changes that it lacks. */
export async function refreshAlerts(signal: AbortSignal): Promise<Schemas['Alerts']> {
  const changeCount = getChangeCount();
  const hasWaitingChange = getUploads(alertsUpload).some(({ rejection }) => !rejection);
  const alerts = await requestApi('get', '/alerts', { signal });
  if (!hasWaitingChange && changeCount === getChangeCount()) applyAlerts(alerts);
  return alerts;
}

function applyAlerts({ rules, ...lists }: Schemas['Alerts']): void {
  Object.assign(alertsState, deepClone(lists));
  for (const rule of alertsState.rules) {
    // The rule of a deleted spot stays as it was, so that Undo brings its alerts back.
    if (findSpot(rule.spotId)) rule.isEnabled = false;
  }
  for (const rule of rules) storeRule({ ...deepClone(omit(rule, ['timeZone'])), isEnabled: true });

  const timeZone = getDeviceTimeZone();
  const hasZoneChanged = alertsState.timeZone !== null && alertsState.timeZone !== timeZone;
  alertsState.timeZone = timeZone;
  for (const { spotId } of rules) {
    // The token outlives a reinstall on iOS, so the server can hold the rule of a spot that no device has.
    const shouldUpload = findSpot(spotId) ? hasZoneChanged : getUserId() === null;
    if (shouldUpload) enqueueRule(spotId);
  }
}

/**
 * Without an account there is no spot sync, and the server has a spot only as part of its rule. This sends the
 * rule again when its spot is edited, deleted or restored. Returns the cleanup.
 */
export function watchSpotChanges(): () => void {
  alertsState.rules = alertsState.rules.filter(({ spotId }) => findSpot(spotId));
  let previousSpots = deepClone(spotsState.spots);
  return subscribe(spotsState, () => {
    const changedRules = alertsState.rules.filter(({ spotId, isEnabled }) => {
      const previousSpot = previousSpots.find(({ id }) => id === spotId);
      return isEnabled && !isEqual(previousSpot, deepClone(findSpot(spotId)));
    });
    previousSpots = deepClone(spotsState.spots);
    if (getUserId() === null) for (const { spotId } of changedRules) enqueueRule(spotId);
  });
}
