import { z } from 'zod';
import { coordinateQuerySchema, timeSchema } from '../common/schemas.js';

const MAX_STATION_ID_LENGTH = 200;

export const tidesQuerySchema = coordinateQuerySchema.partial().extend({
  stationId: z
    .string()
    .max(MAX_STATION_ID_LENGTH)
    .optional()
    .describe('A tide station, in place of the best one for lat and lon'),
  start: z
    .union([z.iso.date(), z.iso.datetime({ offset: true })], 'must be an ISO 8601 date or time')
    .refine((start) => start >= '1970' && start < '2100', 'must be in the years 1970 to 2099')
    .optional()
    .describe('A local date, or a time on the first day. Default: now'),
});

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The body of water or landmark that tells stations of one name apart. */
  context: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  distanceM: z.number(),
  source: z.string(),
});

const curveSchema = z.object({ start: timeSchema, stepMin: z.number() });

const extremeSchema = z
  .object({ time: timeSchema, type: z.enum(['H', 'L']), heightFt: z.number() })
  .meta({ id: 'TideExtreme' });

const currentSchema = z
  .object({
    station: stationSchema,
    floodDirectionDeg: z.number().nullable(),
    ebbDirectionDeg: z.number().nullable(),
    curve: curveSchema.extend({ speedsKn: z.array(z.number()).describe('Flood is positive, ebb negative') }),
    events: z.array(
      z.object({ time: timeSchema, type: z.enum(['slack', 'flood', 'ebb']), speedKn: z.number() }),
    ),
  })
  .meta({ id: 'TidalCurrent' });

const daySchema = z
  .object({
    date: z.iso.date(),
    start: timeSchema,
    end: timeSchema,
    sunrise: timeSchema.nullable(),
    sunset: timeSchema.nullable(),
    isPolarDay: z.boolean(),
    moonPhase: z.number().describe('0 is new, 0.5 is full'),
    moonIllumination: z.number(),
  })
  .meta({ id: 'AlmanacDay' });

export const tidesSchema = z
  .object({
    timeZone: z.string(),
    station: stationSchema
      .extend({
        datum: z.string(),
        filterDatumFt: z
          .number()
          .optional()
          .describe('The height above chart datum of the zero of minTideFt and maxTideFt. Not 0 in Canada.'),
        attribution: z.string(),
      })
      .nullable(),
    extremes: z.array(extremeSchema),
    curve: curveSchema.extend({ heightsFt: z.array(z.number()) }).nullable(),
    current: currentSchema.nullable(),
    days: z.array(daySchema),
  })
  .meta({ id: 'Tides' });

export const tideStationsSchema = z.object({
  stations: z
    .array(stationSchema.extend({ isAcrossLand: z.boolean() }).meta({ id: 'NearbyTideStation' }))
    .describe('The first is the default for the coordinate'),
});

export type TidesQuery = z.infer<typeof tidesQuerySchema>;
export type StationResponse = z.infer<typeof stationSchema>;
export type TidesResponse = z.infer<typeof tidesSchema>;
export type TideStationsResponse = z.infer<typeof tideStationsSchema>;
