import { deepClone } from 'valtio/utils';
import { array, boolean, number, object, string } from 'yup';
import type { Schemas } from '@/api/client';
import { createPersistedStore } from '@/storage/persisted-store';
import { type AlertRule, alertRuleSchema, createDefaultRule } from './alert-rule';

export type MutedShip = Schemas['Alerts']['mutedShips'][number];

interface OwnedMutedShip extends MutedShip {
  /** The account whose list contains the ship, or null if it was muted while signed out. */
  ownerId: string | null;
}

interface AlertsState extends Pick<Schemas['Alerts'], 'alertedWakes' | 'canSendPush'> {
  /** A rule has the owner of its spot, and is hidden with it. */
  rules: AlertRule[];
  mutedShips: OwnedMutedShip[];
  /** The device's zone at the last refresh, by which a change of zone is detected. */
  timeZone: string | null;
  /** The spot whose Alerts switch opened the paywall. Its alerts turn on when the plan starts. */
  pendingSpotId: string | null;
}

const mutedShipSchema = object({
  mmsi: number().required(),
  name: string().nullable().defined(),
  ownerId: string().nullable().default(null),
});

export const alertsState = createPersistedStore<AlertsState>({
  key: 'alerts',
  version: 1,
  schema: object({
    rules: array(alertRuleSchema).default([]),
    mutedShips: array(mutedShipSchema).default([]),
    alertedWakes: array(object({ spotId: string().required(), predictionId: string().required() })).default(
      [],
    ),
    canSendPush: boolean().default(true),
    timeZone: string().nullable().default(null),
    pendingSpotId: string().nullable().default(null),
  }),
  initialState: {
    rules: [],
    mutedShips: [],
    alertedWakes: [],
    canSendPush: true,
    timeZone: null,
    pendingSpotId: null,
  },
});

export function findRule(spotId: string): AlertRule | undefined {
  return alertsState.rules.find((rule) => rule.spotId === spotId);
}

/** Changes the rule on the device only. A spot with no rule starts from the default one. */
export function storeRule(spotId: string, changes: Partial<AlertRule>): void {
  const rule = deepClone({ ...(findRule(spotId) ?? createDefaultRule(spotId)), ...changes, spotId });
  alertsState.rules = [...alertsState.rules.filter((other) => other.spotId !== spotId), rule];
}

/** `shownOwnerId` is the account whose spots the device shows, also after its sign-out. */
export function isShipShown({ ownerId }: OwnedMutedShip, shownOwnerId: string | null): boolean {
  return ownerId === null || ownerId === shownOwnerId;
}

/** Leaves the muted ships of a deleted account with no owner, like its spots. */
export function releaseMutedShips(userId: string): void {
  for (const ship of alertsState.mutedShips) {
    if (ship.ownerId === userId) ship.ownerId = null;
  }
}
