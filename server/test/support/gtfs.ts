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

/** Alder Ferries sails Seattle to Bainbridge and Birch Ferries Edmonds to Kingston, both at 14:10. */
export function createTwoAgencyFiles({ isBirchFirst = false } = {}) {
  const routes = ['r1,alder,Alder route,4', 'r2,birch,Birch route,4'];
  return {
    'agency.txt': [
      'agency_id,agency_name,agency_timezone',
      'alder,Alder Ferries,America/Los_Angeles',
      'birch,Birch Ferries,America/Los_Angeles',
    ],
    'routes.txt': [
      'route_id,agency_id,route_long_name,route_type',
      ...(isBirchFirst ? routes.toReversed() : routes),
    ],
    'stops.txt': [
      ...DEFAULT_FILES['stops.txt'],
      'EDM,Edmonds,47.8135,-122.385',
      'KIN,Kingston,47.7945,-122.494',
    ],
    'trips.txt': ['route_id,service_id,trip_id', 'r1,daily,out', 'r2,daily,north'],
    'stop_times.txt': [...DEFAULT_FILES['stop_times.txt'], 'north,,14:10:00,EDM,1', 'north,14:35:00,,KIN,2'],
  };
}

/** The default route, and Seattle to Bremerton, which has no sailing before 17 February. */
export const ROUTE_GAP_FILES = {
  'routes.txt': [...DEFAULT_FILES['routes.txt'], 'r2,Seattle – Bremerton,4'],
  'stops.txt': [...DEFAULT_FILES['stops.txt'], 'BRE,Bremerton,47.52,-122.47'],
  'calendar.txt': [...DEFAULT_FILES['calendar.txt'], 'spring,1,1,1,1,1,1,1,20270217,20271231'],
  'trips.txt': [...DEFAULT_FILES['trips.txt'], 'r2,spring,south', 'r2,spring,north'],
  'stop_times.txt': [
    ...DEFAULT_FILES['stop_times.txt'],
    'south,,14:10:00,SEA,1',
    'south,14:40:00,,BRE,2',
    'north,,15:00:00,BRE,1',
    'north,15:30:00,,SEA,2',
  ],
};
