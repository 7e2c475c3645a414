import { boolean, type InferType, number, object, string } from 'yup';

export const MAX_SPOT_COUNT = 12;
export const MAX_SPOT_NAME_LENGTH = 40;
export const SPOT_LIMIT_MESSAGE = `Limit of ${MAX_SPOT_COUNT} spots; delete one first`;

export const spotNameSchema = string()
  .trim()
  .required('Give this spot a name')
  .max(MAX_SPOT_NAME_LENGTH, `Use ${MAX_SPOT_NAME_LENGTH} characters or fewer`);

const spotFiltersSchema = object({
  direction: string()
    .oneOf(['any', 'north', 'east', 'south', 'west'] as const)
    .required(),
  includeFerries: boolean().required(),
  minTideFt: number().nullable().defined(),
  maxTideFt: number().nullable().defined(),
  daylightOnly: boolean().required(),
});

export const spotSchema = object({
  id: string().required(),
  name: spotNameSchema,
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
  source: string()
    .oneOf(['search', 'pin', 'location'] as const)
    .required(),
  correction: number().positive().required(),
  tideStationId: string().nullable().defined(),
  filters: spotFiltersSchema,
});

export type Spot = InferType<typeof spotSchema>;
export type SpotFilters = Spot['filters'];
export type NewSpot = Pick<Spot, 'name' | 'lat' | 'lon' | 'source'>;

export const DEFAULT_FILTERS: SpotFilters = {
  direction: 'any',
  includeFerries: true,
  minTideFt: null,
  maxTideFt: null,
  daylightOnly: false,
};
