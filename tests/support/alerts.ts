import { createDefaultRule } from '@/alerts/alert-rule';
import type { Schemas } from '@/api/client';

export function createAlertsResponse(overrides: Partial<Schemas['Alerts']> = {}): Schemas['Alerts'] {
  return {
    canSendPush: true,
    canSaveRules: true,
    rules: [],
    mutedShips: [],
    alertedWakes: [],
    installationSpotIds: [],
    installationMmsis: [],
    ...overrides,
  };
}

export function createServerRule(spotId: string, overrides: object = {}): Schemas['Alerts']['rules'][number] {
  const sentToday = { count: 0, resetTime: '2027-01-11T08:00:00Z' };
  return { ...createDefaultRule(spotId), timeZone: 'UTC', sentToday, ...overrides };
}
