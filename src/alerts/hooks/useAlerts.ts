import { useSnapshot } from 'valtio';
import { deepClone } from 'valtio/utils';
import { type AlertRule, type AlertRuleChanges, createDefaultRule } from '@/alerts/alert-rule';
import { enqueueMute, enqueueRule, enqueueSnooze } from '@/alerts/alert-uploads';
import { alertsState, findRule, type MutedShip, storeRule } from '@/alerts/alerts-state';
import type { Schemas } from '@/api/client';
import { useSubscription } from '@/subscription/hooks/useSubscription';

export function useAlertRule(spotId: string): AlertRule {
  const rule = useSnapshot(alertsState).rules.find((candidate) => candidate.spotId === spotId);
  return rule ? { ...rule, leadMins: [...rule.leadMins] } : createDefaultRule(spotId);
}

/** Whether the spot's alerts are on and not paused by a lapse. */
export function useHasAlerts(spotId: string): boolean {
  const { isSubscribed } = useSubscription();
  return useAlertRule(spotId).isEnabled && isSubscribed;
}

export function useHasAnyRule(): boolean {
  return useSnapshot(alertsState).rules.some(({ isEnabled }) => isEnabled);
}

export function useMutedShips(): readonly MutedShip[] {
  return useSnapshot(alertsState).mutedShips;
}

/** Returns the wakes that an alert announced in the last two days. */
export function useAlertedWakes(): Readonly<Schemas['Alerts']['alertedWakes']> {
  return useSnapshot(alertsState).alertedWakes;
}

export function useCanSendPush(): boolean {
  return useSnapshot(alertsState).canSendPush;
}

export function updateRule(spotId: string, changes: AlertRuleChanges): void {
  const previousRule = deepClone(findRule(spotId)) ?? createDefaultRule(spotId);
  const rule = { ...previousRule, ...changes };
  storeRule(rule.isEnabled ? rule : { ...rule, snoozeUntil: null });
  if (rule.isEnabled || previousRule.isEnabled) enqueueRule(spotId);
}

/** `untilMs` null ends the snooze. */
export function snoozeSpot(spotId: string, untilMs: number | null): void {
  const snoozeUntil = untilMs === null ? null : new Date(untilMs).toISOString();
  const rule = findRule(spotId);
  if (rule) rule.snoozeUntil = snoozeUntil;
  enqueueSnooze(spotId, snoozeUntil);
}

export function setShipMuted({ mmsi, name }: MutedShip, isMuted: boolean): void {
  const otherShips = alertsState.mutedShips.filter((ship) => ship.mmsi !== mmsi);
  alertsState.mutedShips = isMuted ? [...otherShips, { mmsi, name }] : otherShips;
  enqueueMute({ mmsi, name }, isMuted);
}
