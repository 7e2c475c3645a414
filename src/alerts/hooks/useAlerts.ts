import { useSnapshot } from 'valtio';
import { type AlertRule, createDefaultRule } from '@/alerts/alert-rule';
import { alertsState, isShipShown, type MutedShip } from '@/alerts/alerts-state';
import type { Schemas } from '@/api/client';
import { spotsState } from '@/spots/hooks/useSpots';

export function useAlertRule(spotId: string): AlertRule {
  const rule = useSnapshot(alertsState).rules.find((candidate) => candidate.spotId === spotId);
  return rule ? { ...rule, leadMins: [...rule.leadMins] } : createDefaultRule(spotId);
}

export function useHasAnyRule(): boolean {
  return useSnapshot(alertsState).rules.some(({ isEnabled }) => isEnabled);
}

export function useMutedShips(): readonly MutedShip[] {
  const { ownerId } = useSnapshot(spotsState);
  return useSnapshot(alertsState).mutedShips.filter((ship) => isShipShown(ship, ownerId));
}

/** Returns the wakes that an alert announced in the last two days. */
export function useAlertedWakes(): Readonly<Schemas['Alerts']['alertedWakes']> {
  return useSnapshot(alertsState).alertedWakes;
}

export function useCanSendPush(): boolean {
  return useSnapshot(alertsState).canSendPush;
}
