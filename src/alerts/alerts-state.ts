import { array, boolean, number, object, string } from 'yup';
import type { Schemas } from '@/api/client';
import { createPersistedStore } from '@/storage/persisted-store';
import { type AlertRule, alertRuleSchema } from './alert-rule';

export type MutedShip = Schemas['Alerts']['mutedShips'][number];

interface AlertsState extends Pick<Schemas['Alerts'], 'mutedShips' | 'alertedWakes' | 'canSendPush'> {
  rules: AlertRule[];
  /** The device's zone at the last refresh, by which a change of zone is noticed. */
  timeZone: string | null;
}

export const alertsState = createPersistedStore<AlertsState>({
  key: 'alerts',
  version: 1,
  schema: object({
    rules: array(alertRuleSchema).default([]),
    mutedShips: array(object({ mmsi: number().required(), name: string().nullable().defined() })).default([]),
    alertedWakes: array(object({ spotId: string().required(), predictionId: string().required() })).default(
      [],
    ),
    canSendPush: boolean().default(true),
    timeZone: string().nullable().default(null),
  }),
  initialState: { rules: [], mutedShips: [], alertedWakes: [], canSendPush: true, timeZone: null },
});

export function findRule(spotId: string): AlertRule | undefined {
  return alertsState.rules.find((rule) => rule.spotId === spotId);
}

export function storeRule(rule: AlertRule): void {
  alertsState.rules = [...alertsState.rules.filter(({ spotId }) => spotId !== rule.spotId), rule];
}
