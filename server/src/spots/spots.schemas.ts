import { z } from 'zod';
import { coordinateSchema, createTextSchema } from '../common/schemas.js';
import { DEFAULT_SPOT_FILTERS, filterUpdateSchema, spotFiltersSchema } from './spot-filters.js';
import { spotNameSchema } from './spot-name.js';

export const MAX_SPOT_COUNT = 12;
export const SPOT_LIMIT_MESSAGE = `Limit of ${MAX_SPOT_COUNT} spots; delete one first`;
export const MIN_CORRECTION = 0.3;
export const MAX_CORRECTION = 3;
export const MAX_ARRIVAL_OFFSET_MINUTES = 10;
const MAX_TRAVEL_MINUTES = 240;
const MAX_CHANGE_COUNT = 100;

/** Lower case, as PostgreSQL returns it, so that ids compare as strings. */
export const spotIdSchema = z.uuid().toLowerCase();
export const correctionSchema = z.number().min(MIN_CORRECTION).max(MAX_CORRECTION);
export const arrivalOffsetSchema = z
  .number()
  .min(-MAX_ARRIVAL_OFFSET_MINUTES)
  .max(MAX_ARRIVAL_OFFSET_MINUTES);
const spotIdsSchema = z.array(spotIdSchema).max(MAX_CHANGE_COUNT);

const spotFieldsSchema = coordinateSchema.extend({
  id: spotIdSchema,
  name: spotNameSchema,
  source: z.enum(['search', 'pin', 'location']),
  tideStationId: createTextSchema(100).nullable(),
  correction: correctionSchema,
  arrivalOffsetMinutes: arrivalOffsetSchema,
  travelMinutes: z.int().min(0).max(MAX_TRAVEL_MINUTES).nullable(),
  filters: spotFiltersSchema,
});

export const spotInputSchema = spotFieldsSchema
  .partial({ arrivalOffsetMinutes: true, travelMinutes: true })
  .extend({
    tideStationId: spotFieldsSchema.shape.tideStationId.default(null),
    correction: correctionSchema.default(1),
    filters: spotFiltersSchema.default(DEFAULT_SPOT_FILTERS),
  })
  .meta({ id: 'SpotInput' });
export type SpotInput = z.infer<typeof spotInputSchema>;

const spotUpdateSchema = spotFieldsSchema
  .pick({ name: true, tideStationId: true, travelMinutes: true })
  .partial()
  .extend({ id: spotIdSchema, filters: filterUpdateSchema.optional() });
export type SpotUpdate = z.infer<typeof spotUpdateSchema>;

export const spotChangesSchema = z
  .object({
    spots: z.array(spotInputSchema).max(MAX_CHANGE_COUNT).describe('Added unless stored or deleted before'),
    updates: z.array(spotUpdateSchema).max(MAX_CHANGE_COUNT).describe('Only the fields that changed'),
    deletedIds: spotIdsSchema,
    restoredIds: spotIdsSchema.describe('Deleted before, and added again from `spots`'),
    mergeableIds: spotIdsSchema.describe('Not added if the account has a spot at the same position'),
    supportsLongNames: z.boolean().describe('If not, names in the response are cut to 40 UTF-16 code units'),
    orderedIds: spotIdsSchema.describe('Spots that it omits go last'),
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
  .extend({
    overflowIds: z.array(spotIdSchema).describe('Not added, because the account is full'),
    merges: z
      .array(z.object({ duplicateId: spotIdSchema, keptId: spotIdSchema }))
      .describe('Not added, because the account has a spot at the same position'),
  })
  .meta({ id: 'SpotSyncResult' });
export type SpotSyncResult = z.infer<typeof spotSyncResultSchema>;
