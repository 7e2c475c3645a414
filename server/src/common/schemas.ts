import { z } from 'zod';
import type { BoundingBox } from './geometry.js';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinateSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** ISO 8601 in UTC. */
export const timeSchema = z.iso.datetime();

/** Reads a number from a query parameter. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createQueryNumberSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}

export const coordinateQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

const boundingBoxTextSchema = z
  .string()
  .describe('west,south,east,north in degrees')
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(
    z.tuple(
      [longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema],
      'must be west,south,east,north',
    ),
  )
  .refine(
    ([west, south, east, north]: BoundingBox) => west < east && south < north,
    'must have west < east and south < north',
  );

export const boxQuerySchema = z.object({ bbox: boundingBoxTextSchema });
export type BoxQuery = z.infer<typeof boxQuerySchema>;

/** Free text from a user, trimmed. PostgreSQL cannot store U+0000. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, 'Enter at least one character')
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer`)
    .refine((text) => !text.includes('\0'), 'Remove the null character');
}
