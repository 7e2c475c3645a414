import { omit, pick } from 'es-toolkit';
import { ApiError, ignoreNotFoundError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { enqueueUpload, getUploads, registerUploadKind } from '@/api/uploads/upload-queue';
import type { UploadContext } from '@/api/uploads/upload-sender';
import { findSpot } from '@/spots/hooks/useSpots';
import { spotsUpload } from '@/spots/sync/spot-sync';
import { getDeviceTimeZone } from '@/time/time-zones';
import { formatVesselName } from '@/vessels/vessel-labels';
import { getSnoozeEndMs } from './alert-rule';
import { findRule, type MutedShip } from './alerts-state';

const PAYMENT_REQUIRED_STATUS = 402;

/** The account whose settings an upload changes, or null for the installation's own. */
export type OwnerId = string | null;

export type RuleChanges = Schemas['AlertRuleChanges'];

type AlertChange =
  | { type: 'save-rule'; spotId: string; body: Schemas['AlertRuleRequest'] }
  | { type: 'update-rule'; spotId: string; body: RuleChanges }
  | { type: 'delete-rule'; spotId: string }
  | { type: 'snooze'; spotId: string; snoozeUntil: string | null }
  | ({ type: 'mute' | 'unmute' } & MutedShip);

/** Ordered with the spots' own changes, because a rule refers to its spot. */
export const alertsUpload = registerUploadKind<AlertChange>({
  name: 'alerts',
  orderingKey: spotsUpload.name,
  async send(change, context) {
    try {
      await sendChange(change, context);
    } catch (error) {
      // After a sign-out the installation may have no plan. A refresh sends its settings once it has one.
      const hasNoPlan = error instanceof ApiError && error.status === PAYMENT_REQUIRED_STATUS;
      if (!hasNoPlan || context.ownerId !== null) throw error;
    }
  },
});

let changeCount = 0;

/** Increases with every queued change, so that a refresh can detect that its response is out of date. */
export function getChangeCount(): number {
  return changeCount;
}

/** Also the prefix of the keys of the rule's field changes. */
export function getRuleUploadKey(spotId: string): string {
  return `rule/${spotId}`;
}

export function getShipUploadKey(mmsi: number): string {
  return `ship/${mmsi}`;
}

export function isUploadRejected(key: string): boolean {
  return getUploads(alertsUpload).some((upload) => upload.key === key && upload.rejection !== null);
}

/** Queues the device's whole rule for the spot, or its deletion if alerts are off or the spot is not shown. */
export function enqueueRule(spotId: string, ownerId: OwnerId): void {
  const rule = findRule(spotId);
  const spot = findSpot(spotId);
  const options = { ownerId, key: getRuleUploadKey(spotId), label: getRuleLabel(spotId) };
  if (!rule?.isEnabled || !spot) {
    enqueueChange({ type: 'delete-rule', spotId }, options);
    return;
  }
  const body = {
    ...pick(rule, ['minQuality', 'leadMins', 'countsFromLeaveTime', 'quietStart', 'quietEnd', 'dailyLimit']),
    timeZone: rule.timeZone ?? getDeviceTimeZone(),
    spot: omit(spot, ['id']),
  };
  enqueueChange({ type: 'save-rule', spotId, body }, options);
  // The rule has moved to the end of the queue, and a snooze has no effect before its rule exists.
  if (getSnoozeEndMs(rule, Date.now())) enqueueSnooze(spotId, rule.snoozeUntil, ownerId);
}

/** An account gets only the changed fields, because its other devices may have changed the rest. */
export function enqueueRuleChanges(spotId: string, body: RuleChanges, ownerId: OwnerId): void {
  if (ownerId === null) {
    enqueueRule(spotId, null);
    return;
  }
  const key = `${getRuleUploadKey(spotId)}/${Object.keys(body).join()}`;
  enqueueChange({ type: 'update-rule', spotId, body }, { ownerId, key, label: getRuleLabel(spotId) });
}

export function enqueueSnooze(spotId: string, snoozeUntil: string | null, ownerId: OwnerId): void {
  const label = `Snooze for ${findSpot(spotId)?.name ?? 'a spot'}`;
  enqueueChange({ type: 'snooze', spotId, snoozeUntil }, { ownerId, key: `snooze/${spotId}`, label });
}

export function enqueueMute({ mmsi, name }: MutedShip, isMuted: boolean, ownerId: OwnerId): void {
  const label = `${isMuted ? 'Muting' : 'Unmuting'} ${formatVesselName(name)}`;
  enqueueChange(
    { type: isMuted ? 'mute' : 'unmute', mmsi, name },
    { ownerId, key: getShipUploadKey(mmsi), label },
  );
}

function getRuleLabel(spotId: string): string {
  return `Alerts for ${findSpot(spotId)?.name ?? 'a removed spot'}`;
}

function enqueueChange(change: AlertChange, options: { ownerId: OwnerId; key: string; label: string }): void {
  changeCount += 1;
  enqueueUpload(alertsUpload, change, options);
}

function sendChange(change: AlertChange, { ownerId, signal }: UploadContext): Promise<unknown> {
  // Under a session token, the installation's rule would add its spot to whichever account is signed in.
  const options = { signal, tokenKind: ownerId === null ? 'installation' : 'current' } as const;
  if ('mmsi' in change) {
    const path = pick(change, ['mmsi']);
    return change.type === 'mute'
      ? requestApi('put', '/alerts/muted-ships/{mmsi}', { ...options, path, body: pick(change, ['name']) })
      : requestApi('delete', '/alerts/muted-ships/{mmsi}', { ...options, path });
  }
  const path = pick(change, ['spotId']);
  switch (change.type) {
    case 'save-rule':
      return requestApi('put', '/alerts/rules/{spotId}', { ...options, path, body: change.body });
    case 'update-rule':
      return requestApi('patch', '/alerts/rules/{spotId}', { ...options, path, body: change.body }).catch(
        ignoreNotFoundError,
      );
    case 'delete-rule':
      return requestApi('delete', '/alerts/rules/{spotId}', { ...options, path });
    case 'snooze':
      return requestApi('put', '/alerts/rules/{spotId}/snooze', {
        ...options,
        path,
        body: pick(change, ['snoozeUntil']),
      }).catch(ignoreNotFoundError);
  }
}
