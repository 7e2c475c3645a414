import { array, boolean, type InferType, number, object, string } from 'yup';

export const LEAD_MINUTES = [5, 10, 20, 30, 45];
export const MAX_DAILY_LIMIT = 20;
export const DEFAULT_QUIET_HOURS = { quietStart: '21:00', quietEnd: '06:30' };

export const alertRuleSchema = object({
  spotId: string().required(),
  /** The server holds a rule only while this is true. The device keeps its settings either way. */
  isEnabled: boolean().required(),
  minQuality: number().required(),
  leadMins: array(number().required()).min(1).required(),
  /** HH:mm in the device's zone. Both are null when there are no quiet hours. */
  quietStart: string().nullable().defined(),
  quietEnd: string().nullable().defined(),
  dailyLimit: number().required(),
  snoozeUntil: string().nullable().defined(),
});

export type AlertRule = InferType<typeof alertRuleSchema>;
export type AlertRuleChanges = Partial<Omit<AlertRule, 'spotId' | 'snoozeUntil'>>;

export function createDefaultRule(spotId: string): AlertRule {
  return {
    spotId,
    isEnabled: false,
    minQuality: 5,
    leadMins: [20],
    ...DEFAULT_QUIET_HOURS,
    dailyLimit: 6,
    snoozeUntil: null,
  };
}

/** Returns null when the rule is not snoozed at `nowMs`. */
export function getSnoozeEndMs({ snoozeUntil }: AlertRule, nowMs: number): number | null {
  return snoozeUntil !== null && Date.parse(snoozeUntil) > nowMs ? Date.parse(snoozeUntil) : null;
}
