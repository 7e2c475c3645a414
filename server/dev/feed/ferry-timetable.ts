import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { FERRY_SERVICES, type FerryService, getReturnDelayMinutes } from './ferry-services.js';

type Rows = (string | number)[][];

/** Returns the GTFS zip of the invented timetable, which runs all day on every day. */
export function createFerryTimetableZip(): Uint8Array {
  const tables: Record<string, Rows> = {
    'agency.txt': [
      ['agency_name', 'agency_timezone'],
      ['Sample Ferries', 'America/Los_Angeles'],
    ],
    'calendar.txt': [
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date'.split(','),
      ['daily', 1, 1, 1, 1, 1, 1, 1, 20200101, 20991231],
    ],
    'routes.txt': [['route_id', 'route_long_name', 'route_type']],
    'stops.txt': [['stop_id', 'stop_name', 'stop_lon', 'stop_lat']],
    'trips.txt': [['route_id', 'service_id', 'trip_id', 'shape_id']],
    'shapes.txt': [['shape_id', 'shape_pt_lon', 'shape_pt_lat', 'shape_pt_sequence']],
    'stop_times.txt': [['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence']],
    'frequencies.txt': [['trip_id', 'start_time', 'end_time', 'headway_secs']],
  };
  for (const service of FERRY_SERVICES) {
    for (const [fileName, rows] of Object.entries(createServiceRows(service)))
      tables[fileName]?.push(...rows);
  }
  return zipSync(mapValues(tables, (rows) => strToU8(rows.map((row) => row.join()).join('\n'))));
}

function createServiceRows(service: FerryService): Record<string, Rows> {
  const {
    terminalNames: [first, second],
    waypoints,
    headwayMinutes,
    departureMinute,
  } = service;
  const routeId = `${first} – ${second}`;
  const returnMinute = departureMinute + getReturnDelayMinutes(service);
  const trips = [
    { id: `${routeId} out`, from: first, to: second, line: waypoints, minute: departureMinute },
    { id: `${routeId} back`, from: second, to: first, line: waypoints.toReversed(), minute: returnMinute },
  ];
  const arrivalTime = formatGtfsTime(service.crossingMinutes);
  return {
    'routes.txt': [[routeId, routeId, 4]],
    'stops.txt': trips.map(({ from, line }) => [from, from, ...line.slice(0, 1).flat()]),
    'trips.txt': trips.map(({ id }) => [routeId, 'daily', id, id]),
    'shapes.txt': trips.flatMap(({ id, line }) => line.map((point, index) => [id, ...point, index])),
    'stop_times.txt': trips.flatMap(({ id, from, to }) => [
      [id, '0:00:00', '0:00:00', from, 1],
      [id, arrivalTime, arrivalTime, to, 2],
    ]),
    'frequencies.txt': trips.map(({ id, minute }) => [
      id,
      formatGtfsTime(minute % headwayMinutes),
      '24:00:00',
      headwayMinutes * 60,
    ]),
  };
}

function formatGtfsTime(minuteCount: number): string {
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}:00`;
}
