import { z } from 'zod';

export const directionFilterSchema = z.enum(['any', 'north', 'east', 'south', 'west']);
export const tideFilterFtSchema = z.number().min(-50).max(50);

/** Conditions under which a spot breaks. They apply to its headline and its alerts. */
export const spotFiltersSchema = z
  .object({
    /** The direction in which the ship travels. */
    direction: directionFilterSchema,
    includeFerries: z.boolean(),
    minTideFt: tideFilterFtSchema.nullable(),
    maxTideFt: tideFilterFtSchema.nullable(),
    daylightOnly: z.boolean(),
  })
  .refine(({ minTideFt, maxTideFt }) => minTideFt === null || maxTideFt === null || minTideFt <= maxTideFt, {
    path: ['maxTideFt'],
    message: 'must not be below minTideFt',
  })
  .meta({ id: 'SpotFilters' });
export type SpotFilters = z.infer<typeof spotFiltersSchema>;

export const DEFAULT_SPOT_FILTERS: SpotFilters = {
  direction: 'any',
  includeFerries: true,
  minTideFt: null,
  maxTideFt: null,
  daylightOnly: false,
};
