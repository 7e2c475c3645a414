import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { boolean, type InferType, number, object, string } from 'yup';
import { type Coordinate, getDistanceM } from '@/geometry/coordinates';

export const MAX_SPOT_COUNT = 12;
/** In grapheme clusters, which is what a rider counts as characters. One emoji can take 15 UTF-16 code units. */
export const MAX_SPOT_NAME_LENGTH = 40;
const MAX_SPOT_NAME_CODE_UNIT_COUNT = 600;
export const MAX_TRAVEL_MINUTES = 240;
/** Two pins this close have the same forecast. The server merges them at sign-in. */
const SAME_POSITION_DISTANCE_M = 50;
export const SPOT_LIMIT_MESSAGE = `Limit of ${MAX_SPOT_COUNT} spots; delete one first`;

export const spotNameSchema = string()
  .trim()
  .required('Give this spot a name')
  .test(
    'length',
    `Use ${MAX_SPOT_NAME_LENGTH} characters or fewer`,
    (name = '') =>
      name.length <= MAX_SPOT_NAME_CODE_UNIT_COUNT && countGraphemes(name) <= MAX_SPOT_NAME_LENGTH,
  );

export function truncateSpotName(name: string): string {
  return [...splitGraphemes(name)].slice(0, MAX_SPOT_NAME_LENGTH).join('');
}

const spotFiltersSchema = object({
  direction: string()
    .oneOf(['any', 'north', 'east', 'south', 'west'] as const)
    .required(),
  includeFerries: boolean().required(),
  minTideFt: number().nullable().defined(),
  maxTideFt: number().nullable().defined(),
  daylightOnly: boolean().required(),
  minQuality: number().nullable().default(null),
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
  /** Added to each predicted arrival. The server learns it from ratings, like `correction`. */
  arrivalOffsetMinutes: number().default(0),
  /** The time that the rider needs to get there and get ready. */
  travelMinutes: number().nullable().default(null),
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
  minQuality: null,
};

export function findSpotAtPosition(spots: readonly Spot[], position: Coordinate): Spot | undefined {
  return spots.find((spot) => getDistanceM(spot, position) <= SAME_POSITION_DISTANCE_M);
}
