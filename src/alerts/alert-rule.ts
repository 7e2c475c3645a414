import { array, boolean, type InferType, number, object, string } from 'yup';

export const LEAD_MINUTES = [5, 10, 20, 30, 45];
export const MAX_DAILY_LIMIT = 20;
const DEFAULT_QUIET_HOURS = { quietStart: '21:00', quietEnd: '06:30' };

export const alertRuleSchema = object({
  spotId: string().required(),
  /** The server stores a rule only while this is true. The device keeps its settings either way. */
  isEnabled: boolean().required(),
  minQuality: number().required(),
  leadMins: array(number().required()).min(1).required(),
  /** Whether the leads count back from the time to leave, rather than from the arrival. */
  countsFromLeaveTime: boolean().default(false),
  /** HH:mm in `timeZone`. Both are null when there are no quiet hours. */
  quietStart: string().nullable().defined(),
  quietEnd: string().nullable().defined(),
  /** The times that switching quiet hours on again restores. */
  lastQuietHours: object({ quietStart: string().required(), quietEnd: string().required() }).default(
    DEFAULT_QUIET_HOURS,
  ),
  dailyLimit: number().required(),
  /** The zone of the quiet hours and of the daily limit. Null stands for the device's. */
  timeZone: string().nullable().default(null),
  snoozeUntil: string().nullable().defined(),
  /** As of the last refresh. */
  sentToday: object({ count: number().required(), resetTime: string().required() }).nullable().default(null),
});

export type AlertRule = InferType<typeof alertRuleSchema>;

export function createDefaultRule(spotId: string): AlertRule {
  return {
    spotId,
    isEnabled: false,
    minQuality: 5,
    leadMins: [20],
    countsFromLeaveTime: false,
    ...DEFAULT_QUIET_HOURS,
    lastQuietHours: { ...DEFAULT_QUIET_HOURS },
    dailyLimit: 6,
    timeZone: null,
    snoozeUntil: null,
    sentToday: null,
  };
}

/** Returns null when the rule is not snoozed at `nowMs`. */
export function getSnoozeEndMs({ snoozeUntil }: AlertRule, nowMs: number): number | null {
  return snoozeUntil !== null && Date.parse(snoozeUntil) > nowMs ? Date.parse(snoozeUntil) : null;
}
