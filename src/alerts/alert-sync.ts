import { getUserId } from '@/api/auth-state';
import { requestApi, type Schemas } from '@/api/client';
import { getUploads } from '@/api/uploads/upload-queue';
import { findSpot, spotsState } from '@/spots/hooks/useSpots';
import { getDeviceTimeZone } from '@/time/time-zones';
import { updateRule } from './alert-changes';
import {
  alertsUpload,
  enqueueMute,
  enqueueRule,
  getChangeCount,
  getRuleUploadKey,
  getShipUploadKey,
  isUploadRejected,
} from './alert-uploads';
import { alertsState, findRule, isShipShown, storeRule } from './alerts-state';

type Alerts = Schemas['Alerts'];

/**
 * Reconciles the device with the server. While signed out, the installation stores a copy of what the device
 * shows, so that alerts continue. That copy is deleted when an account signs in.
 */
export async function refreshAlerts(signal: AbortSignal): Promise<Alerts> {
  const userId = getUserId();
  const changeCount = getChangeCount();
  const hasWaitingChange = getUploads(alertsUpload).some(({ rejection }) => !rejection);
  const alerts = await requestApi('get', '/alerts', { signal });
  if (hasWaitingChange || changeCount !== getChangeCount() || userId !== getUserId()) return alerts;

  deleteHiddenSettings(alerts);
  if (userId) moveMutedShipsToAccount(alerts, userId);
  else if (alerts.canSaveRules) copySettingsToInstallation(alerts);

  // Any change queued above outdates the response, and causes another refresh once it is sent.
  if (changeCount === getChangeCount() && (userId || alerts.canSaveRules)) storeAlerts(alerts, userId);
  return alerts;
}

/** Deletes the installation's copy of another account's settings, and the rules of spots that a reinstall lost. */
function deleteHiddenSettings({ installationSpotIds, installationMmsis }: Alerts): void {
  for (const spotId of installationSpotIds) {
    const isOverflowSpot = spotsState.overflowSpots.some(({ id }) => id === spotId);
    if (!findSpot(spotId) && !isOverflowSpot) enqueueRule(spotId, null);
  }
  for (const ship of alertsState.mutedShips) {
    if (installationMmsis.includes(ship.mmsi) && !isShipShown(ship, spotsState.ownerId)) {
      enqueueMute(ship, false, null);
    }
  }
}

/** Only a ship with no owner joins the account. */
function moveMutedShipsToAccount({ mutedShips, installationMmsis }: Alerts, userId: string): void {
  for (const ship of mutedShips.filter(({ mmsi }) => installationMmsis.includes(mmsi))) {
    const ownerId = alertsState.mutedShips.find(({ mmsi }) => mmsi === ship.mmsi)?.ownerId;
    if (!ownerId) enqueueMute(ship, true, userId);
    enqueueMute(ship, false, null);
  }
}

function copySettingsToInstallation({ installationSpotIds, installationMmsis }: Alerts): void {
  for (const { id } of spotsState.spots) {
    const isMissing = findRule(id)?.isEnabled && !installationSpotIds.includes(id);
    if (isMissing && !isUploadRejected(getRuleUploadKey(id))) enqueueRule(id, null);
  }
  for (const ship of alertsState.mutedShips) {
    const isMissing = isShipShown(ship, spotsState.ownerId) && !installationMmsis.includes(ship.mmsi);
    if (isMissing && !isUploadRejected(getShipUploadKey(ship.mmsi))) enqueueMute(ship, true, null);
  }
}

function storeAlerts({ rules, mutedShips, alertedWakes, canSendPush }: Alerts, userId: string | null): void {
  const getOwnerId = (mmsi: number): string | null =>
    userId ?? alertsState.mutedShips.find((ship) => ship.mmsi === mmsi)?.ownerId ?? null;
  Object.assign(alertsState, {
    canSendPush,
    alertedWakes: alertedWakes.map((wake) => ({ ...wake })),
    mutedShips: mutedShips.map((ship) => ({ ...ship, ownerId: getOwnerId(ship.mmsi) })),
  });
  for (const rule of alertsState.rules) {
    // The rule of a deleted or hidden spot is unchanged, so that its alerts return with the spot.
    if (findSpot(rule.spotId)) rule.isEnabled = false;
  }
  for (const rule of rules) storeRule(rule.spotId, { ...rule, isEnabled: true });
  updateTimeZones(rules);
}

/** A rule follows a device that leaves the rule's zone. A device that was in another zone does not move it. */
function updateTimeZones(rules: Alerts['rules']): void {
  const previousTimeZone = alertsState.timeZone;
  const timeZone = getDeviceTimeZone();
  alertsState.timeZone = timeZone;
  if (timeZone === previousTimeZone) return;
  for (const rule of rules) {
    if (rule.timeZone === previousTimeZone) updateRule(rule.spotId, { timeZone });
  }
}
