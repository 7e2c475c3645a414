import { z } from 'zod';
import { createTextSchema, timeSchema } from '../common/schemas.js';
import { directionFilterSchema } from '../spots/spot-filters.js';
import { spotIdSchema } from '../spots/spots.schemas.js';
import { vesselTypeSchema } from '../vessels/vessels.schemas.js';

const MAX_LATE_MINUTES = 30;

const scoreSchema = z.int().min(0).max(10);

const ratingFieldsSchema = z.object({
  spotId: spotIdSchema,
  predictionId: z.uuid(),
  vesselName: createTextSchema(200).nullable(),
  arrivalTime: timeSchema,
  heightM: z.number().min(0).max(100),
  predictedQuality: scoreSchema,
  size: scoreSchema,
  shape: scoreSchema,
  length: scoreSchema,
  createdAt: timeSchema.describe('When the rider submitted it, which can be long before the upload'),
});

const passSchema = z.object({
  time: timeSchema,
  distanceM: z.number().min(0).max(20_000),
  courseDeg: z.number().min(0).max(360),
  speedKn: z.number().min(1).max(103),
  vesselType: vesselTypeSchema,
});

/** The server stores no prediction for a signed-out rider, so a rating contains the wave as the app showed it. */
export const ratingInputSchema = ratingFieldsSchema
  .extend({
    pass: passSchema.optional(),
    lateMinutes: z
      .int()
      .min(-MAX_LATE_MINUTES)
      .max(MAX_LATE_MINUTES)
      .optional()
      .describe('How long after `arrivalTime` the first wave came. Negative if early'),
  })
  .refine(({ pass, lateMinutes }) => pass !== undefined || lateMinutes === undefined, {
    path: ['pass'],
    message: 'is required with lateMinutes',
  })
  .meta({ id: 'RatingInput' });
export type RatingInput = z.infer<typeof ratingInputSchema>;

const ratingSchema = ratingFieldsSchema
  .extend({ previousCorrection: z.number(), correction: z.number() })
  .meta({ id: 'Rating' });
export type RatingResponse = z.infer<typeof ratingSchema>;

export const spotTuningSchema = z
  .object({ correction: z.number(), arrivalOffsetMinutes: z.number() })
  .meta({ id: 'SpotTuning' });
export type SpotTuning = z.infer<typeof spotTuningSchema>;
export type TuningField = keyof SpotTuning;

export const ratingResultSchema = ratingSchema
  .extend({ tuning: spotTuningSchema })
  .meta({ id: 'RatingResult' });
export type RatingResult = z.infer<typeof ratingResultSchema>;

export const ratingListSchema = z.object({ ratings: z.array(ratingSchema).describe('Newest wave first') });
export type RatingList = z.infer<typeof ratingListSchema>;

export const resetRequestSchema = z
  .object({
    spotId: spotIdSchema,
    field: spotTuningSchema.keyof(),
    createdAt: timeSchema.describe('When the rider asked for it. Later ratings still count'),
  })
  .meta({ id: 'TuningReset' });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

const patternSchema = z
  .object({
    spotId: spotIdSchema,
    filters: z.object({
      direction: directionFilterSchema,
      includeFerries: z.boolean(),
      minTideFt: z.number().nullable(),
      maxTideFt: z.number().nullable(),
    }),
    matchingScore: z.number().describe('The mean score of the rated waves that pass `filters`'),
    otherScore: z.number(),
    ratingCount: z.int(),
  })
  .meta({ id: 'RatingPattern' });

export const patternListSchema = z.object({
  patterns: z.array(patternSchema).describe('At most one per spot'),
});
export type PatternList = z.infer<typeof patternListSchema>;
