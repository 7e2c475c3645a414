import { strToU8, zipSync } from 'fflate';

export const CALENDAR_HEADER =
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date';
export const STOP_TIMES_HEADER = 'trip_id,arrival_time,departure_time,stop_id,stop_sequence';

/** Seattle to Bainbridge Island at 14:10 and back at 15:00, on every day of 2027. */
const DEFAULT_FILES = {
  'agency.txt': ['agency_name,agency_timezone', 'Sound Ferries,America/Los_Angeles'],
  'routes.txt': ['route_id,route_long_name,route_type', 'r1,Seattle – Bainbridge,4'],
  'stops.txt': [
    'stop_id,stop_name,stop_lat,stop_lon',
    'SEA,Seattle,47.605,-122.345',
    'BAI,Bainbridge,47.605,-122.49',
  ],
  'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,20270101,20271231'],
  'trips.txt': ['route_id,service_id,trip_id', 'r1,daily,out', 'r1,daily,back'],
  'stop_times.txt': [
    STOP_TIMES_HEADER,
    'out,14:10:00,14:10:00,SEA,1',
    'out,14:35:00,14:35:00,BAI,2',
    'back,15:00:00,15:00:00,BAI,1',
    'back,15:25:00,15:25:00,SEA,2',
  ],
};

/** Returns a GTFS zip. `overrides` gives the lines of a file, or null to leave the file out. */
export function createGtfsZip(overrides: Record<string, string[] | null> = {}, directory = '') {
  const files = Object.entries({ ...DEFAULT_FILES, ...overrides }).flatMap(([fileName, lines]) =>
    lines ? [[directory + fileName, strToU8(lines.join('\r\n'))] as const] : [],
  );
  return zipSync(Object.fromEntries(files));
}
