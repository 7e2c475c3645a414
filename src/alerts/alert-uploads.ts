import { omit, pick } from 'es-toolkit';
import { ignoreNotFoundError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { enqueueUpload, registerUploadKind } from '@/api/uploads/upload-queue';
import type { UploadContext } from '@/api/uploads/upload-sender';
import { findSpot } from '@/spots/hooks/useSpots';
import { spotsUpload } from '@/spots/sync/spot-sync';
import { getDeviceTimeZone } from '@/time/time-zones';
import { formatVesselName } from '@/vessels/vessel-labels';
import { getSnoozeEndMs } from './alert-rule';
import { findRule, type MutedShip } from './alerts-state';

type AlertChange =
  | { type: 'save-rule'; spotId: string; body: Schemas['AlertRuleRequest'] }
  | { type: 'delete-rule'; spotId: string }
  | { type: 'snooze'; spotId: string; snoozeUntil: string | null }
  | ({ type: 'mute' | 'unmute' } & MutedShip);

/** Ordered with the spots' own changes, because a rule refers to its spot. */
export const alertsUpload = registerUploadKind<AlertChange>({
  name: 'alerts',
  orderingKey: spotsUpload.name,
  send: sendChange,
});

let changeCount = 0;

/** Increases with every queued change, so that a refresh can tell that its answer is out of date. */
export function getChangeCount(): number {
  return changeCount;
}

export function getRuleUploadKey(spotId: string): string {
  return `rule/${spotId}`;
}

/** Queues the device's rule for the spot, or its deletion if alerts are off or the spot is gone. */
export function enqueueRule(spotId: string): void {
  const rule = findRule(spotId);
  const spot = findSpot(spotId);
  const key = getRuleUploadKey(spotId);
  const label = `Alerts for ${spot?.name ?? 'a deleted spot'}`;
  if (!rule?.isEnabled || !spot) {
    enqueueChange({ type: 'delete-rule', spotId }, key, label);
    return;
  }
  const settings = pick(rule, ['minQuality', 'leadMins', 'quietStart', 'quietEnd', 'dailyLimit']);
  const body = { ...settings, timeZone: getDeviceTimeZone(), spot: omit(spot, ['id']) };
  enqueueChange({ type: 'save-rule', spotId, body }, key, label);
  // The rule has moved to the end of the queue, and a snooze has no effect before its rule exists.
  if (getSnoozeEndMs(rule, Date.now())) enqueueSnooze(spotId, rule.snoozeUntil);
}

export function enqueueSnooze(spotId: string, snoozeUntil: string | null): void {
  const label = `Snooze for ${findSpot(spotId)?.name ?? 'a spot'}`;
  enqueueChange({ type: 'snooze', spotId, snoozeUntil }, `snooze/${spotId}`, label);
}

export function enqueueMute(ship: MutedShip, isMuted: boolean): void {
  const label = `${isMuted ? 'Muting' : 'Unmuting'} ${formatVesselName(ship.name)}`;
  enqueueChange({ type: isMuted ? 'mute' : 'unmute', ...ship }, `ship/${ship.mmsi}`, label);
}

function enqueueChange(change: AlertChange, key: string, label: string): void {
  changeCount += 1;
  enqueueUpload(alertsUpload, change, { key, label });
}

function sendChange(change: AlertChange, { signal }: UploadContext): Promise<unknown> {
  switch (change.type) {
    case 'save-rule':
      return requestApi('put', '/alerts/rules/{spotId}', {
        path: pick(change, ['spotId']),
        body: change.body,
        signal,
      });
    case 'delete-rule':
      return requestApi('delete', '/alerts/rules/{spotId}', { path: pick(change, ['spotId']), signal });
    case 'snooze':
      // A notification can outlive its spot.
      return requestApi('put', '/alerts/rules/{spotId}/snooze', {
        path: pick(change, ['spotId']),
        body: pick(change, ['snoozeUntil']),
        signal,
      }).catch(ignoreNotFoundError);
    case 'mute':
      return requestApi('put', '/alerts/muted-ships/{mmsi}', {
        path: pick(change, ['mmsi']),
        body: pick(change, ['name']),
        signal,
      });
    case 'unmute':
      return requestApi('delete', '/alerts/muted-ships/{mmsi}', { path: pick(change, ['mmsi']), signal });
  }
}
