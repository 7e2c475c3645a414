import { Expo } from 'expo-server-sdk';
import { z } from 'zod';
import { createTextSchema, timeSchema } from '../common/schemas.js';
import { isTimeZone } from '../common/time-zones.js';
import { spotIdSchema, spotInputSchema } from '../spots/spots.schemas.js';
import { mmsiSchema } from '../vessels/vessels.schemas.js';
import { MAX_QUALITY } from '../wakes/wake-model.js';
import { LEAD_MINUTES } from './alert-decision.js';
import { HEIGHT_UNITS } from './alert-message.js';

const MAX_DAILY_LIMIT = 20;

const clockTimeSchema = z.iso.time({ precision: -1, error: 'must be a time as HH:mm' });
const leadSchema = z
  .int()
  .refine((leadMin) => LEAD_MINUTES.includes(leadMin), `must be one of ${LEAD_MINUTES.join(', ')}`);

const ruleFieldsSchema = z.object({
  minQuality: z.int().min(1).max(MAX_QUALITY),
  leadMins: z.array(leadSchema).min(1).max(LEAD_MINUTES.length),
  countsFromLeaveTime: z
    .boolean()
    .optional()
    .describe("Leads count back from the earliest arrival minus the spot's `travelMinutes`"),
  quietStart: clockTimeSchema.nullable(),
  quietEnd: clockTimeSchema.nullable().describe('Can be before `quietStart`, to cross midnight'),
  dailyLimit: z.int().min(1).max(MAX_DAILY_LIMIT),
  timeZone: z.string().max(100).refine(isTimeZone, 'must be an IANA time zone'),
});

const QUIET_HOURS_ISSUE = { path: ['quietEnd'], message: 'must be set together with quietStart' };

/** Both times are given, both are null, or both are omitted. */
function hasPairedQuietHours(rule: { quietStart?: string | null; quietEnd?: string | null }): boolean {
  return typeof rule.quietStart === typeof rule.quietEnd;
}

export const ruleRequestSchema = ruleFieldsSchema
  .extend({ spot: spotInputSchema.omit({ id: true }) })
  .refine(hasPairedQuietHours, QUIET_HOURS_ISSUE)
  .meta({ id: 'AlertRuleRequest' });
export type RuleRequest = z.infer<typeof ruleRequestSchema>;

export const ruleChangesSchema = ruleFieldsSchema
  .partial()
  .refine(hasPairedQuietHours, QUIET_HOURS_ISSUE)
  .meta({ id: 'AlertRuleChanges' });
export type RuleChanges = z.infer<typeof ruleChangesSchema>;

export const spotParamsSchema = z.object({ spotId: spotIdSchema });
export type SpotParams = z.infer<typeof spotParamsSchema>;

export const snoozeRequestSchema = z.object({ snoozeUntil: timeSchema.nullable() });
export type SnoozeRequest = z.infer<typeof snoozeRequestSchema>;

export const muteRequestSchema = z.object({ name: createTextSchema(100).nullable() });
export type MuteRequest = z.infer<typeof muteRequestSchema>;

export const deviceRequestSchema = z.object({
  token: createTextSchema(200).refine((token) => Expo.isExpoPushToken(token), 'must be an Expo push token'),
  heightUnit: z.enum(HEIGHT_UNITS),
});
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

const ruleResponseSchema = ruleFieldsSchema.extend({
  spotId: spotIdSchema,
  snoozeUntil: timeSchema.nullable(),
  sentToday: z.object({ count: z.int(), resetTime: timeSchema }).describe('Counts toward `dailyLimit`'),
});

export const alertsResponseSchema = z
  .object({
    canSendPush: z.boolean().describe('False while the server has no push gateway'),
    canSaveRules: z.boolean().describe('False if the caller has never had a plan'),
    rules: z.array(ruleResponseSchema),
    mutedShips: z.array(z.object({ mmsi: mmsiSchema, name: z.string().nullable() })),
    alertedWakes: z
      .array(z.object({ spotId: spotIdSchema, predictionId: z.uuid() }))
      .describe('The wakes that an alert announced in the last two days'),
    installationSpotIds: z.array(spotIdSchema).describe('The rules that the installation owns, not the user'),
    installationMmsis: z.array(mmsiSchema).describe('The muted ships that the installation owns'),
  })
  .meta({ id: 'Alerts' });
export type AlertsResponse = z.infer<typeof alertsResponseSchema>;
