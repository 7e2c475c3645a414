import { z } from 'zod';
import {
  coordinateQuerySchema,
  coordinateSchema,
  createQueryNumberSchema,
  timeSchema,
} from '../common/schemas.js';
import { DEFAULT_SPOT_FILTERS, directionFilterSchema, tideFilterFtSchema } from '../spots/spot-filters.js';
import { correctionSchema } from '../spots/spots.schemas.js';
import { feedStatusSchema, vesselTypeSchema } from '../vessels/vessels.schemas.js';

const filterReasonSchema = z.enum(['direction', 'ferry', 'tide', 'daylight']);
export type FilterReason = z.infer<typeof filterReasonSchema>;

const predictionSourceSchema = z.enum(['observed', 'route', 'dead-reckoning', 'schedule']);
export type PredictionSource = z.infer<typeof predictionSourceSchema>;

const predictionSchema = z
  .object({
    id: z.uuid().describe('Stable for one pin and passage, on every server and across recomputation'),
    passageId: z.uuid().describe('Stays the same when a live vessel takes over a scheduled sailing'),
    mmsi: z.int().nullable().describe('Null for a sailing that has not departed'),
    vesselName: z.string().nullable(),
    vesselType: vesselTypeSchema,
    lengthM: z.number().nullable(),
    passTime: timeSchema,
    arrivalTime: timeSchema,
    earliestArrivalTime: timeSchema,
    latestArrivalTime: timeSchema,
    heightM: z.number(),
    periodS: z.number(),
    quality: z.int().min(0).max(10),
    distanceM: z.number().describe('From the pin to the closest point of the track'),
    courseDeg: z.number().describe('At the pass'),
    speedKn: z.number().describe('At the pass'),
    source: predictionSourceSchema,
    isPossible: z.boolean().describe('The wake depends on a fork, or on a departure without a timetable'),
    state: z.enum(['upcoming', 'passed']).describe('Becomes `passed` 15 min after the arrival'),
    filterReason: filterReasonSchema.nullable().describe('The first filter that excludes the wake'),
  })
  .meta({ id: 'Prediction' });
export type PredictionResponse = z.infer<typeof predictionSchema>;

export const predictionsResponseSchema = z
  .object({
    feedStatus: feedStatusSchema,
    asOf: timeSchema.nullable().describe('Time of the newest vessel update in the region of the pin'),
    predictions: z.array(predictionSchema),
  })
  .meta({ id: 'Forecast' });
export type PredictionsResponse = z.infer<typeof predictionsResponseSchema>;

export const recentPredictionsResponseSchema = z.object({
  predictions: z.array(predictionSchema).describe('Newest first'),
});
export type RecentPredictionsResponse = z.infer<typeof recentPredictionsResponseSchema>;

const queryBooleanSchema = z.preprocess(
  (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

export const predictionsQuerySchema = z
  .object({
    spotId: z.uuid().optional().describe('A stored spot of the caller, in place of every other parameter'),
    ...coordinateQuerySchema.partial().shape,
    correction: createQueryNumberSchema(correctionSchema).default(1),
    direction: directionFilterSchema.default(DEFAULT_SPOT_FILTERS.direction),
    includeFerries: queryBooleanSchema.default(DEFAULT_SPOT_FILTERS.includeFerries),
    minTideFt: createQueryNumberSchema(tideFilterFtSchema).optional(),
    maxTideFt: createQueryNumberSchema(tideFilterFtSchema).optional(),
    daylightOnly: queryBooleanSchema.default(DEFAULT_SPOT_FILTERS.daylightOnly),
    tideStationId: z.string().max(100).optional(),
  })
  .refine(({ minTideFt = -Infinity, maxTideFt = Infinity }) => minTideFt <= maxTideFt, {
    path: ['maxTideFt'],
    message: 'must not be below minTideFt',
  });
export type PredictionsQuery = z.infer<typeof predictionsQuerySchema>;

export const predictedRouteResponseSchema = z
  .object({ points: z.array(coordinateSchema).describe('Empty for a vessel that has no forecast') })
  .meta({ id: 'PredictedRoute' });
export type PredictedRouteResponse = z.infer<typeof predictedRouteResponseSchema>;
