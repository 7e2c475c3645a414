import { z } from 'zod';
import { coordinateSchema, createQueryNumberSchema, timeSchema } from '../common/schemas.js';
import { mmsiSchema, vesselTypeSchema } from '../vessels/vessels.schemas.js';
import { TRUNCATION_REASONS } from './completeness.js';
import { REPORT_REASONS } from './session-report.entity.js';
import { VERIFICATION_FAILURES } from './verification.js';

export const MAX_BATCH_POINT_COUNT = 1000;
/** Enough for the longest session at just over 1 Hz. */
export const MAX_BATCH_COUNT = 50;

const batchIndexSchema = z
  .int()
  .min(0)
  .max(MAX_BATCH_COUNT - 1, `A session contains at most ${MAX_BATCH_COUNT} batches`);

export const idParamsSchema = z.object({ id: z.uuid() });
export type IdParams = z.infer<typeof idParamsSchema>;

export const batchParamsSchema = idParamsSchema.extend({
  batchIndex: createQueryNumberSchema(batchIndexSchema),
});
export type BatchParams = z.infer<typeof batchParamsSchema>;

const trackPointSchema = coordinateSchema
  .extend({ t: timeSchema, kn: z.number().min(0).nullable() })
  .meta({ id: 'SessionPoint' });

export const batchSchema = z.object({
  points: z
    .array(trackPointSchema)
    .min(1)
    .max(MAX_BATCH_POINT_COUNT, `A batch contains at most ${MAX_BATCH_POINT_COUNT} points`),
});
export type Batch = z.infer<typeof batchSchema>;

export const batchUploadSchema = batchSchema.extend({ id: z.uuid(), batchIndex: batchIndexSchema });
export type BatchUpload = z.infer<typeof batchUploadSchema>;

export const batchReceiptSchema = z.object({ storedBatchIndexes: z.array(z.int()), serverTime: timeSchema });
export type BatchReceipt = z.infer<typeof batchReceiptSchema>;

const truncationReasonSchema = z.enum(TRUNCATION_REASONS).meta({ id: 'TruncationReason' });
const clockOffsetSchema = z.int().describe('Server time minus device time, which is added to each fix');

export const sessionEndSchema = z.object({
  batchCount: z.int().min(1).max(MAX_BATCH_COUNT),
  clockOffsetMs: clockOffsetSchema.optional(),
  ownBoatMmsi: mmsiSchema.optional().describe('Has no zones in verification, if it is a small craft'),
  truncationReason: truncationReasonSchema.optional(),
});
export type SessionEnd = z.infer<typeof sessionEndSchema>;

export const sessionChangesSchema = z.object({ public: z.boolean() });
export type SessionChanges = z.infer<typeof sessionChangesSchema>;

export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS).meta({ id: 'ReportReason' }) });
export type Report = z.infer<typeof reportSchema>;

export const tickSchema = z.object({ rodeIt: z.boolean().default(true) }).prefault({});
export type Tick = z.infer<typeof tickSchema>;

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .describe('The `nextCursor` of the previous page')
    .transform((text) => text.split('_'))
    .pipe(z.tuple([timeSchema.regex(/^[1-9]/), z.uuid()], 'must be the nextCursor of a page'))
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

const publicWakeSchema = coordinateSchema
  .extend({
    id: z.uuid(),
    mmsi: z.int(),
    vesselName: z.string().nullable(),
    vesselType: vesselTypeSchema,
    time: timeSchema,
    heightM: z.number(),
    verified: z.boolean(),
  })
  .meta({ id: 'PublicWake' });

export const wakeMetSchema = publicWakeSchema
  .extend({
    minDistanceFt: z.number().nullable(),
    inZone: z.boolean(),
    rodeIt: z.boolean(),
    failure: z.enum(VERIFICATION_FAILURES).nullable().describe('Why a tick on this wake is not verified'),
  })
  .meta({ id: 'WakeMet' });
export type WakeMetResponse = z.infer<typeof wakeMetSchema>;

const overviewSchema = coordinateSchema.extend({
  id: z.uuid(),
  handle: z.string(),
  startedAt: timeSchema,
  endedAt: timeSchema,
  placeName: z.string().nullable(),
  durationS: z.number(),
  distanceM: z.number(),
  avgKn: z.number(),
  topKn: z.number(),
  onWaveSec: z.number(),
  public: z.boolean(),
});

const listedSessionSchema = overviewSchema
  .extend({
    thumbnailLines: z.array(z.string()),
    wakeCount: z.int(),
    verifiedCount: z.int(),
    mayMissWakes: z.boolean().describe('Whether ship tracks were unavailable for a part of the session'),
  })
  .meta({ id: 'ListedSession' });
export type ListedSession = z.infer<typeof listedSessionSchema>;

export const sessionPageSchema = z
  .object({ sessions: z.array(listedSessionSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'SessionPage' });
export type SessionPage = z.infer<typeof sessionPageSchema>;

const totalsSchema = z
  .object({
    sessionCount: z.int(),
    durationS: z.number(),
    distanceM: z.number(),
    onWaveSec: z.number(),
    wakeCount: z.int(),
    verifiedCount: z.int(),
  })
  .meta({ id: 'SessionTotals' });
export type SessionTotals = z.infer<typeof totalsSchema>;

export const logPageSchema = sessionPageSchema.extend({ totals: totalsSchema }).meta({ id: 'LogPage' });
export type LogPage = z.infer<typeof logPageSchema>;

export const publicSessionSchema = overviewSchema
  .extend({
    lines: z.array(z.string()).describe('The track as encoded polylines of precision 5'),
    onWaveLines: z.array(z.string()),
    wakes: z.array(publicWakeSchema),
  })
  .meta({ id: 'PublicSession' });
export type PublicSession = z.infer<typeof publicSessionSchema>;

const periodSchema = z.object({ startedAt: timeSchema, endedAt: timeSchema }).meta({ id: 'SessionPeriod' });

const completenessSchema = z
  .object({
    gaps: z.array(periodSchema).describe('Periods of over 1 min with no boat fix'),
    unheardIntervals: z.array(periodSchema).describe('Periods in which the feed did not cover the boat'),
    truncationReason: truncationReasonSchema.nullable(),
    clockOffsetMs: clockOffsetSchema,
  })
  .meta({ id: 'SessionCompleteness' });
export type CompletenessResponse = z.infer<typeof completenessSchema>;

export const ownSessionSchema = publicSessionSchema
  .extend({
    wakes: z.array(wakeMetSchema),
    batchCount: z.int(),
    hasPublicTrack: z.boolean().describe('False if nothing is left of the track without its ends'),
    isHidden: z.boolean(),
    isArchiveExpired: z.boolean(),
    completeness: completenessSchema.optional(),
  })
  .meta({ id: 'OwnSession' });
export type OwnSession = z.infer<typeof ownSessionSchema>;

export const riderCountSchema = z.object({ riderCount: z.int() });
export type RiderCount = z.infer<typeof riderCountSchema>;
