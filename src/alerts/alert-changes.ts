import { getUserId } from '@/api/auth-state';
import { getSpotOwnerId } from '@/spots/sync/spot-owner';
import { getDeviceTimeZone } from '@/time/time-zones';
import type { AlertRule } from './alert-rule';
import {
  enqueueMute,
  enqueueRule,
  enqueueRuleChanges,
  enqueueSnooze,
  type OwnerId,
  type RuleChanges,
} from './alert-uploads';
import { alertsState, findRule, type MutedShip, storeRule } from './alerts-state';

// Each change applies on the device at once and waits in the upload queue.

export function setAlertsEnabled(spotId: string, isEnabled: boolean): void {
  storeRule(spotId, { isEnabled, snoozeUntil: null, timeZone: getDeviceTimeZone() });
  for (const ownerId of getUploadOwnerIds(getSpotOwnerId(spotId))) enqueueRule(spotId, ownerId);
}

export function updateRule(spotId: string, changes: RuleChanges): void {
  storeRule(spotId, changes);
  if (!findRule(spotId)?.isEnabled) return;
  for (const ownerId of getUploadOwnerIds(getSpotOwnerId(spotId))) {
    enqueueRuleChanges(spotId, changes, ownerId);
  }
}

/** The times are in the device's zone, which the rule adopts. Null switches quiet hours off. */
export function setQuietHours(spotId: string, quietHours: AlertRule['lastQuietHours'] | null): void {
  if (quietHours) {
    updateRule(spotId, { ...quietHours, timeZone: getDeviceTimeZone() });
    return;
  }
  const { quietStart, quietEnd } = findRule(spotId) ?? {};
  if (quietStart && quietEnd) storeRule(spotId, { lastQuietHours: { quietStart, quietEnd } });
  updateRule(spotId, { quietStart: null, quietEnd: null });
}

/** `untilMs` null ends the snooze. */
export function snoozeSpot(spotId: string, untilMs: number | null): void {
  const snoozeUntil = untilMs === null ? null : new Date(untilMs).toISOString();
  const rule = findRule(spotId);
  if (rule) rule.snoozeUntil = snoozeUntil;
  for (const ownerId of getUploadOwnerIds(getSpotOwnerId(spotId))) {
    enqueueSnooze(spotId, snoozeUntil, ownerId);
  }
}

export function setShipMuted({ mmsi, name }: MutedShip, isMuted: boolean): void {
  const previousOwnerId = alertsState.mutedShips.find((ship) => ship.mmsi === mmsi)?.ownerId ?? null;
  const otherShips = alertsState.mutedShips.filter((ship) => ship.mmsi !== mmsi);
  alertsState.mutedShips = isMuted ? [...otherShips, { mmsi, name, ownerId: getUserId() }] : otherShips;
  for (const ownerId of getUploadOwnerIds(previousOwnerId)) enqueueMute({ mmsi, name }, isMuted, ownerId);
}

/** While signed out, a change goes to the installation now, and to `dataOwnerId` at that account's next sign-in. */
function getUploadOwnerIds(dataOwnerId: OwnerId): OwnerId[] {
  const userId = getUserId();
  if (userId) return [userId];
  return dataOwnerId ? [null, dataOwnerId] : [null];
}
