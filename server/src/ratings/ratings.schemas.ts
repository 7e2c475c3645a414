import { z } from 'zod';
import { createTextSchema, timeSchema } from '../common/schemas.js';
import { spotIdSchema } from '../spots/spots.schemas.js';

const scoreSchema = z.int().min(0).max(10);

/** The server stores no prediction for a signed-out rider, so a rating carries the wave as the app showed it. */
export const ratingInputSchema = z
  .object({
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
  })
  .meta({ id: 'RatingInput' });
export type RatingInput = z.infer<typeof ratingInputSchema>;

export const ratingSchema = z
  .object({ ...ratingInputSchema.shape, previousCorrection: z.number(), correction: z.number() })
  .meta({ id: 'Rating' });
export type RatingResponse = z.infer<typeof ratingSchema>;

export const ratingListSchema = z.object({ ratings: z.array(ratingSchema).describe('Newest wave first') });
export type RatingList = z.infer<typeof ratingListSchema>;
