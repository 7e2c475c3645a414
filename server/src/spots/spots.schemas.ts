import { z } from 'zod';
import { coordinateSchema, createTextSchema } from '../common/schemas.js';
import { DEFAULT_SPOT_FILTERS, spotFiltersSchema } from './spot-filters.js';

export const MAX_SPOT_COUNT = 12;
export const SPOT_LIMIT_MESSAGE = `Limit of ${MAX_SPOT_COUNT} spots; delete one first`;
export const MIN_CORRECTION = 0.3;
export const MAX_CORRECTION = 3;
const MAX_CHANGE_COUNT = 100;

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const spotIdSchema = z.uuid().toLowerCase();
export const correctionSchema = z.number().min(MIN_CORRECTION).max(MAX_CORRECTION);

const spotFieldsSchema = coordinateSchema.extend({
  id: spotIdSchema,
  name: createTextSchema(40),
  source: z.enum(['search', 'pin', 'location']),
  tideStationId: createTextSchema(100).nullable(),
  correction: correctionSchema,
  filters: spotFiltersSchema,
});

export const spotInputSchema = spotFieldsSchema
  .extend({
    tideStationId: spotFieldsSchema.shape.tideStationId.default(null),
    correction: correctionSchema.default(1),
    filters: spotFiltersSchema.default(DEFAULT_SPOT_FILTERS),
  })
  .meta({ id: 'SpotInput' });
export type SpotInput = z.infer<typeof spotInputSchema>;

const spotUpdateSchema = spotFieldsSchema
  .pick({ name: true, tideStationId: true, filters: true })
  .partial()
  .extend({ id: spotIdSchema });

export const spotChangesSchema = z
  .object({
    spots: z.array(spotInputSchema).max(MAX_CHANGE_COUNT).describe('Added unless stored or deleted before'),
    updates: z.array(spotUpdateSchema).max(MAX_CHANGE_COUNT).describe('Only the fields that changed'),
    deletedIds: z.array(spotIdSchema).max(MAX_CHANGE_COUNT),
    orderedIds: z.array(spotIdSchema).max(MAX_CHANGE_COUNT).describe('Spots that it omits go last'),
  })
  .partial()
  .strict()
  .meta({ id: 'SpotChanges' });
export type SpotChanges = z.infer<typeof spotChangesSchema>;

export const spotListSchema = z.object({
  spots: z.array(spotFieldsSchema.extend({ order: z.int() }).meta({ id: 'SyncedSpot' })),
});
export type SpotList = z.infer<typeof spotListSchema>;

export const spotSyncResultSchema = spotListSchema
  .extend({ overflowIds: z.array(spotIdSchema).describe('Not added, because the account is full') })
  .meta({ id: 'SpotSyncResult' });
export type SpotSyncResult = z.infer<typeof spotSyncResultSchema>;
