import { z } from 'zod';
import {
  coordinateQuerySchema,
  coordinateSchema,
  createQueryNumberSchema,
  timeSchema,
} from '../common/schemas.js';
import {
  DEFAULT_SPOT_FILTERS,
  directionFilterSchema,
  qualityFilterSchema,
  tideFilterFtSchema,
} from '../spots/spot-filters.js';
import { arrivalOffsetSchema, correctionSchema } from '../spots/spots.schemas.js';
import { feedStatusSchema, isNeverHeardSchema, vesselTypeSchema } from '../vessels/vessels.schemas.js';
import { pastCorrectionsSchema } from './past-corrections.js';

const filterReasonSchema = z.enum(['direction', 'ferry', 'tide', 'daylight', 'quality']);
export type FilterReason = z.infer<typeof filterReasonSchema>;

const predictionSourceSchema = z.enum(['observed', 'route', 'dead-reckoning', 'schedule']);
export type PredictionSource = z.infer<typeof predictionSourceSchema>;

const channelPassSchema = z.object({
  direction: z
    .enum(['inbound', 'outbound'])
    .optional()
    .describe('Absent for a vessel that crosses the channel'),
  beamM: z.number(),
  draughtM: z.number(),
  estimatedDimensions: z.array(z.enum(['beam', 'draught'])).describe('Those that the vessel does not report'),
});
export type ChannelPass = z.infer<typeof channelPassSchema>;

// A field that few wakes have is optional, and not nullable, so that it adds nothing to the others.
export const predictionSchema = z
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
    endTime: timeSchema.describe('When the last wave of the set arrives'),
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
    isUnsafe: z
      .literal(true)
      .optional()
      .describe('The hull passes within 300 ft of the pin. The quality is then 0'),
    destination: z.string().optional().describe('The terminal that a timetabled sailing ends at'),
    lastSeenTime: timeSchema
      .optional()
      .describe('The time of the fix, when the pass is predicted from a stale one'),
    followingCurrentKn: z.number().optional().describe('Negative against the vessel. Absent when negligible'),
    channel: channelPassSchema.optional().describe('Present in a shallow channel'),
  })
  .meta({ id: 'Prediction' });
export type PredictionResponse = z.infer<typeof predictionSchema>;

const unsizedShipSchema = predictionSchema
  .pick({
    id: true,
    mmsi: true,
    vesselName: true,
    vesselType: true,
    arrivalTime: true,
    distanceM: true,
    courseDeg: true,
    filterReason: true,
    isUnsafe: true,
  })
  .extend({ channel: channelPassSchema.pick({ direction: true }).optional() })
  .meta({ id: 'UnsizedShip' });
export type UnsizedShipResponse = z.infer<typeof unsizedShipSchema>;

const noWakeHintSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('laterWake'), destination: z.string(), arrivalTime: timeSchema }),
    z.object({
      kind: z.literal('ferryWithoutWake'),
      cause: z.enum(['distance', 'speed', 'land']),
      destination: z.string(),
      departureTime: timeSchema,
      distanceM: z.number(),
    }),
    z.object({ kind: z.literal('stoppedShips'), shipCount: z.int() }),
  ])
  .meta({ id: 'NoWakeHint' });
export type NoWakeHint = z.infer<typeof noWakeHintSchema>;

const pinHazardSchema = z.enum(['lane', 'ferryRoute']).meta({ id: 'PinHazard' });
export type PinHazard = z.infer<typeof pinHazardSchema>;

export const predictionsResponseSchema = z
  .object({
    feedStatus: feedStatusSchema,
    isNeverHeard: isNeverHeardSchema,
    asOf: timeSchema.nullable().describe('When the water around the pin was last heard'),
    predictions: z.array(predictionSchema),
    unsizedShips: z
      .array(unsizedShipSchema)
      .optional()
      .describe('Cargo ships and tankers of unknown length, which have no height or quality'),
    noWakeHint: noWakeHintSchema.optional().describe('What is known about the water when no wake is due'),
    pinHazard: pinHazardSchema.optional().describe('The track that the pin lies in'),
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
    arrivalOffsetMinutes: createQueryNumberSchema(arrivalOffsetSchema).default(0),
    // Release 1.1.0 sends each filter of a synced spot under its own name, and cannot show the reason `quality`.
    minWakeQuality: createQueryNumberSchema(qualityFilterSchema)
      .optional()
      .describe('The filter `minQuality`'),
  })
  .refine(({ minTideFt = -Infinity, maxTideFt = Infinity }) => minTideFt <= maxTideFt, {
    path: ['maxTideFt'],
    message: 'must not be below minTideFt',
  });
export type PredictionsQuery = z.infer<typeof predictionsQuerySchema>;

export const recentPredictionsQuerySchema = predictionsQuerySchema.safeExtend({
  pastCorrections: pastCorrectionsSchema.optional(),
});
export type RecentPredictionsQuery = z.infer<typeof recentPredictionsQuerySchema>;

export const predictedRouteResponseSchema = z
  .object({ points: z.array(coordinateSchema).describe('Empty for a vessel that has no forecast') })
  .meta({ id: 'PredictedRoute' });
export type PredictedRouteResponse = z.infer<typeof predictedRouteResponseSchema>;
