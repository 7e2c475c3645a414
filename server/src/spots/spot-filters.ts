import { z } from 'zod';

export const directionFilterSchema = z.enum(['any', 'north', 'east', 'south', 'west']);
export const tideFilterFtSchema = z.number().min(-50).max(50);

export const qualityFilterSchema = z.int().min(0).max(10);

const filterFieldsSchema = z.object({
  /** The direction in which the ship travels. */
  direction: directionFilterSchema,
  includeFerries: z.boolean(),
  minTideFt: tideFilterFtSchema.nullable(),
  maxTideFt: tideFilterFtSchema.nullable(),
  daylightOnly: z.boolean(),
  minQuality: qualityFilterSchema.nullish(),
});

const TIDE_RANGE_ISSUE = { path: ['maxTideFt'], message: 'must not be below minTideFt' };

/** Conditions under which a spot breaks. They apply to its headline and its alerts. */
export const spotFiltersSchema = filterFieldsSchema
  .refine(isTideRangeValid, TIDE_RANGE_ISSUE)
  .meta({ id: 'SpotFilters' });
export type SpotFilters = z.infer<typeof spotFiltersSchema>;

export const DEFAULT_SPOT_FILTERS: SpotFilters = {
  direction: 'any',
  includeFerries: true,
  minTideFt: null,
  maxTideFt: null,
  daylightOnly: false,
};

export const filterUpdateSchema = filterFieldsSchema.partial().refine(isTideRangeValid, TIDE_RANGE_ISSUE);

/** Two devices can each set one end of the tide range. If the ends then cross, the earlier one is cleared. */
export function mergeFilters(filters: SpotFilters, update: Partial<SpotFilters> = {}): SpotFilters {
  const mergedFilters = { ...filters, ...update };
  if (isTideRangeValid(mergedFilters)) return mergedFilters;
  return { ...filters, minTideFt: null, maxTideFt: null, ...update };
}

function isTideRangeValid(range: { minTideFt?: number | null; maxTideFt?: number | null }): boolean {
  return (range.minTideFt ?? -Infinity) <= (range.maxTideFt ?? Infinity);
}
