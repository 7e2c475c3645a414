import type { ForecastTarget } from '../forecast/predictions.js';
import type { AlertConditions, AlertHistory } from './alert-decision.js';
import type { AlertDelivery } from './alert-message.js';

export interface RuleRow extends AlertConditions {
  spotId: string;
  spotClientId: string;
  countsFromLeaveTime: boolean;
}

export interface OwnedRuleRow extends RuleRow {
  /** Whether the spot belongs to the installation rather than to the user. */
  isInstallationSpot: boolean;
}

export interface ActiveRuleRow extends RuleRow, ForecastTarget {
  travelMinutes: number | null;
  mutedMmsis: number[];
  /** The devices that receive the spot's alerts. */
  installationIds: string[];
}

export interface MutedShipRow {
  mmsi: number;
  name: string | null;
  /** Whether the caller's installation has its own row for the ship. */
  isInstallationRow: boolean;
}

export interface HistoryKey extends Pick<ActiveRuleRow, 'spotId' | 'spotClientId' | 'installationIds'> {
  localDate: string;
  /** The vessels whose decided leads are read. */
  mmsis: number[];
}

export interface HistoryRow extends AlertHistory {
  spotId: string;
}

/** One alert for one device. It contains only ids, so a deleted spot leaves no data in the queue. */
export interface QueuedPush {
  alertId: string;
  installationId: string;
}

export interface DeliveryRow extends QueuedPush, AlertDelivery, AlertConditions {
  decidedAt: Date;
  mutedMmsis: number[];
}
