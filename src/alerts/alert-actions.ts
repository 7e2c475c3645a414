import { router } from 'expo-router';
import { type InferType, number, object, string } from 'yup';
import { subscribeToActions } from '@/services/notification-actions';
import type { PushService } from '@/services/push';
import { findSpot, selectSpot } from '@/spots/hooks/useSpots';
import { HOUR_MS } from '@/time/durations';
import { showToast } from '@/ui/Toast';
import { formatVesselName } from '@/vessels/vessel-labels';
import { setShipMuted, snoozeSpot } from './alert-changes';
import { getSnoozeEndMs } from './alert-rule';
import { formatSnoozeEnd } from './alert-text';
import { findRule } from './alerts-state';

const SNOOZE_DURATION_MS = 3 * HOUR_MS;

const alertDataSchema = object({
  kind: string().oneOf(['wake-alert']).required(),
  spotId: string().required(),
  mmsi: number().required(),
  vesselName: string().nullable().default(null),
}).required();

type AlertData = InferType<typeof alertDataSchema>;

const HANDLERS = { open: openSpot, snooze: snoozeAlertedSpot, mute: muteAlertedShip };

/** Snooze and mute take effect on the device at once and wait in the upload queue, so both work offline. */
export function subscribeToAlertActions(push: PushService): () => void {
  return subscribeToActions(push, alertDataSchema, (type, data) => HANDLERS[type](data));
}

function openSpot({ spotId }: AlertData): void {
  if (findSpot(spotId)) selectSpot(spotId);
  router.navigate(`/spots/${spotId}`);
}

function snoozeAlertedSpot({ spotId }: AlertData): void {
  const spot = findSpot(spotId);
  if (!spot) {
    showToast('Nothing to snooze: that spot is no longer saved.');
    return;
  }
  const nowMs = Date.now();
  const rule = findRule(spotId);
  const previousEndMs = rule ? getSnoozeEndMs(rule, nowMs) : null;
  // The button on an old notification must not shorten a longer snooze.
  const endMs = Math.max(nowMs + SNOOZE_DURATION_MS, previousEndMs ?? 0);
  snoozeSpot(spotId, endMs);
  // The snooze is sent all the same, because another device may have turned alerts on since the last refresh.
  if (rule?.isEnabled === false) {
    showToast(`Alerts for ${spot.name} are off.`);
    return;
  }
  showToast(`${spot.name} snoozed until ${formatSnoozeEnd(endMs, nowMs)}`, {
    label: 'Undo',
    onPress: () => snoozeSpot(spotId, previousEndMs),
  });
}

function muteAlertedShip({ mmsi, vesselName: name }: AlertData): void {
  setShipMuted({ mmsi, name }, true);
  showToast(`${formatVesselName(name)} muted`, {
    label: 'Undo',
    onPress: () => setShipMuted({ mmsi, name }, false),
  });
}
