import { z } from 'zod';
import { coordinateQuerySchema, coordinateSchema, createTextSchema } from '../common/schemas.js';

const MAX_QUERY_LENGTH = 200;

export const placeSchema = coordinateSchema
  .extend({
    name: z.string(),
    kind: z.enum([
      'beach',
      'point',
      'park',
      'lighthouse',
      'town',
      'bay',
      'island',
      'landmark',
      'coordinates',
    ]),
    locality: z.string().nullable().describe('For example "Seattle, WA"'),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const placeSearchQuerySchema = coordinateQuerySchema
  .partial()
  .extend({ query: createTextSchema(MAX_QUERY_LENGTH) })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'lat and lon must be given together',
  });
export type PlaceSearchQuery = z.infer<typeof placeSearchQuerySchema>;

export const placeListSchema = z.object({ places: z.array(placeSchema) });
export type PlaceList = z.infer<typeof placeListSchema>;

export const pinDescriptionSchema = z
  .object({ place: placeSchema.nullable(), isFarInland: z.boolean(), isCovered: z.boolean() })
  .meta({ id: 'PinDescription' });
export type PinDescription = z.infer<typeof pinDescriptionSchema>;

export const townSchema = coordinateSchema.extend({ name: z.string() }).meta({ id: 'Town' });
export type Town = z.infer<typeof townSchema>;

export const townListSchema = z.object({ towns: z.array(townSchema).describe('Most prominent first') });
export type TownList = z.infer<typeof townListSchema>;
