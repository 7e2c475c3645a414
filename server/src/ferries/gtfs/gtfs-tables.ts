import { z } from 'zod';
import { createQueryNumberSchema, latitudeSchema, longitudeSchema } from '../../common/schemas.js';
import { isTimeZone } from '../../common/time-zones.js';
import type { GtfsTable } from './gtfs-archive.js';

const MIN_HEADWAY_S = 60;

/** PostgreSQL cannot store U+0000. */
const textSchema = z.string().transform((text) => text.replaceAll('\0', ''));
const optionalTextSchema = textSchema.default('');
const idSchema = z.string().min(1).pipe(textSchema);
const integerSchema = createQueryNumberSchema(z.int().min(0));
const flagSchema = z.enum(['0', '1']).transform((flag) => flag === '1');

/** YYYYMMDD, read as YYYY-MM-DD. */
const dateSchema = z
  .string()
  .transform((text) => text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(z.iso.date('expected YYYYMMDD'));

/** H:MM:SS, read as seconds. The hour can exceed 23. Spreadsheets drop the seconds. */
const timeSchema = z
  .string()
  .regex(/^\d{1,3}:[0-5]\d(:[0-5]\d)?$/, 'expected HH:MM:SS')
  .transform((text) => {
    const [hours = 0, minutes = 0, seconds = 0] = text.split(':').map(Number);
    return (hours * 60 + minutes) * 60 + seconds;
  });
const optionalTimeSchema = z.preprocess((text) => text || null, timeSchema.nullable());

function defineTable<Shape extends z.ZodRawShape>(
  fileName: string,
  presence: 'required' | 'optional',
  shape: Shape,
): GtfsTable<z.infer<z.ZodObject<Shape>>> {
  return { fileName, isRequired: presence === 'required', rowSchema: z.object(shape) };
}

export type RowOf<Table> = Table extends GtfsTable<infer Row> ? Row : never;

export const AGENCIES = defineTable('agency.txt', 'required', {
  agency_id: optionalTextSchema,
  agency_name: idSchema,
  agency_timezone: z.string().refine(isTimeZone, 'expected an IANA time zone'),
});

export const ROUTES = defineTable('routes.txt', 'required', {
  route_id: idSchema,
  agency_id: optionalTextSchema,
  route_short_name: optionalTextSchema,
  route_long_name: optionalTextSchema,
  route_type: integerSchema,
});

export const TRIPS = defineTable('trips.txt', 'required', {
  trip_id: idSchema,
  route_id: idSchema,
  service_id: idSchema,
  shape_id: optionalTextSchema,
});

export const STOP_TIMES = defineTable('stop_times.txt', 'required', {
  trip_id: idSchema,
  stop_id: idSchema,
  stop_sequence: integerSchema,
  arrival_time: optionalTimeSchema,
  departure_time: optionalTimeSchema,
});

export const STOPS = defineTable('stops.txt', 'required', {
  stop_id: idSchema,
  stop_name: idSchema,
  stop_lat: createQueryNumberSchema(latitudeSchema),
  stop_lon: createQueryNumberSchema(longitudeSchema),
  parent_station: optionalTextSchema,
});

export const SHAPES = defineTable('shapes.txt', 'optional', {
  shape_id: idSchema,
  shape_pt_lat: createQueryNumberSchema(latitudeSchema),
  shape_pt_lon: createQueryNumberSchema(longitudeSchema),
  shape_pt_sequence: integerSchema,
});

export const CALENDARS = defineTable('calendar.txt', 'optional', {
  service_id: idSchema,
  monday: flagSchema,
  tuesday: flagSchema,
  wednesday: flagSchema,
  thursday: flagSchema,
  friday: flagSchema,
  saturday: flagSchema,
  sunday: flagSchema,
  start_date: dateSchema,
  end_date: dateSchema,
});

export const CALENDAR_DATES = defineTable('calendar_dates.txt', 'optional', {
  service_id: idSchema,
  date: dateSchema,
  exception_type: z.enum(['1', '2']).transform((type) => (type === '1' ? 'added' : 'removed')),
});

export const FREQUENCIES = defineTable('frequencies.txt', 'optional', {
  trip_id: idSchema,
  start_time: timeSchema,
  end_time: timeSchema,
  headway_secs: createQueryNumberSchema(z.int().min(MIN_HEADWAY_S)),
});
