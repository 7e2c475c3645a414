import { sortBy } from 'es-toolkit';
import type { LonLat } from '../../common/geometry.js';
import type { Service, Terminal } from '../timetable.js';
import { GtfsArchive } from './gtfs-archive.js';
import {
  AGENCIES,
  CALENDAR_DATES,
  CALENDARS,
  FREQUENCIES,
  ROUTES,
  type RowOf,
  SHAPES,
  STOP_TIMES,
  STOPS,
  TRIPS,
} from './gtfs-tables.js';

/** GTFS's own ferry type, and the water transport and ferry types of the extended list. */
const FERRY_ROUTE_TYPE_PATTERN = /^(4|10\d\d|1200)$/;
/** BC Ferries adds it to every name, which pushes the destination out of a row. */
const TERMINAL_SUFFIX_PATTERN = / Ferry Terminal\b/i;

export type Agency = RowOf<typeof AGENCIES>;
type ServiceCalendar = Omit<Service, 'departures'>;

export interface FerryTrip {
  id: string;
  agency: Agency;
  serviceId: string;
  shapeId: string;
  routeName: string;
  stopTimes: RowOf<typeof STOP_TIMES>[];
  frequencies: RowOf<typeof FREQUENCIES>[];
}

/** The rows of a GTFS feed that its ferry routes use. */
export interface FerryFeed {
  trips: FerryTrip[];
  terminalsByStopId: Map<string, Terminal>;
  shapesById: Map<string, LonLat[]>;
  calendarsByServiceId: Map<string, ServiceCalendar>;
}

export async function readFerryFeed(zip: Uint8Array): Promise<FerryFeed> {
  const archive = await GtfsArchive.fromZip(zip);
  const routes = (await archive.readRows(ROUTES)).filter(({ route_type }) =>
    FERRY_ROUTE_TYPE_PATTERN.test(String(route_type)),
  );
  if (routes.length === 0) throw new Error('routes.txt has no ferry route (route_type 4)');
  const trips = await readTrips(archive, routes, await archive.readRows(AGENCIES));
  return {
    trips,
    terminalsByStopId: await readTerminals(archive, trips),
    shapesById: await readShapes(archive, trips),
    calendarsByServiceId: await readServices(archive, trips),
  };
}

/** GTFS requires `agency_id` only in a feed with several agencies. */
function getAgency(route: RowOf<typeof ROUTES>, agencies: Agency[]): Agency {
  const agency =
    agencies.length === 1 ? agencies[0] : agencies.find(({ agency_id }) => agency_id === route.agency_id);
  if (!agency)
    throw new Error(`agency.txt has no row for agency_id "${route.agency_id}" of route ${route.route_id}`);
  return agency;
}

async function readTrips(
  archive: GtfsArchive,
  routes: RowOf<typeof ROUTES>[],
  agencies: Agency[],
): Promise<FerryTrip[]> {
  const routesById = new Map(routes.map((route) => [route.route_id, route]));
  const trips = new Map<string, FerryTrip>();
  for (const row of await archive.readRows(TRIPS, ({ route_id = '' }) => routesById.has(route_id))) {
    const route = routesById.get(row.route_id);
    if (!route) continue;
    trips.set(row.trip_id, {
      id: row.trip_id,
      agency: getAgency(route, agencies),
      serviceId: row.service_id,
      shapeId: row.shape_id,
      routeName: route.route_long_name || route.route_short_name,
      stopTimes: [],
      frequencies: [],
    });
  }
  const isFerryTripRow = ({ trip_id = '' }: { trip_id?: string }): boolean => trips.has(trip_id);
  for (const row of await archive.readRows(STOP_TIMES, isFerryTripRow))
    trips.get(row.trip_id)?.stopTimes.push(row);
  for (const row of await archive.readRows(FREQUENCIES, isFerryTripRow))
    trips.get(row.trip_id)?.frequencies.push(row);
  return [...trips.values()];
}

/** A berth keeps its own position, and takes the id and name of its parent station. */
async function readTerminals(archive: GtfsArchive, trips: FerryTrip[]): Promise<Map<string, Terminal>> {
  const stopIds = new Set(trips.flatMap(({ stopTimes }) => stopTimes.map(({ stop_id }) => stop_id)));
  const stops = await archive.readRows(STOPS, ({ stop_id = '' }) => stopIds.has(stop_id));
  const stationIds = new Set(stops.map(({ parent_station }) => parent_station));
  const stations = await archive.readRows(STOPS, ({ stop_id = '' }) => stationIds.has(stop_id));
  return new Map(
    stops.map((stop) => {
      const station = stations.find(({ stop_id }) => stop_id === stop.parent_station) ?? stop;
      return [
        stop.stop_id,
        {
          id: station.stop_id,
          name: station.stop_name.replace(TERMINAL_SUFFIX_PATTERN, ''),
          lat: stop.stop_lat,
          lon: stop.stop_lon,
        },
      ];
    }),
  );
}

async function readShapes(archive: GtfsArchive, trips: FerryTrip[]): Promise<Map<string, LonLat[]>> {
  const shapes = new Map<string, LonLat[]>(trips.map(({ shapeId }) => [shapeId, []]));
  const rows = await archive.readRows(SHAPES, ({ shape_id = '' }) => shapes.has(shape_id));
  for (const row of sortBy(rows, ['shape_pt_sequence'])) {
    shapes.get(row.shape_id)?.push([row.shape_pt_lon, row.shape_pt_lat]);
  }
  return shapes;
}

async function readServices(archive: GtfsArchive, trips: FerryTrip[]): Promise<Map<string, ServiceCalendar>> {
  const serviceIds = new Set(trips.map(({ serviceId }) => serviceId));
  const isFerryServiceRow = ({ service_id = '' }: { service_id?: string }): boolean =>
    serviceIds.has(service_id);
  const services = new Map<string, ServiceCalendar>();
  const getService = (serviceId: string): ServiceCalendar => {
    const service = services.get(serviceId) ?? {
      calendar: null,
      addedDates: [],
      removedDates: [],
    };
    services.set(serviceId, service);
    return service;
  };
  for (const row of await archive.readRows(CALENDARS, isFerryServiceRow)) {
    const flags = [
      row.sunday,
      row.monday,
      row.tuesday,
      row.wednesday,
      row.thursday,
      row.friday,
      row.saturday,
    ];
    const weekdays = flags.flatMap((isRunning, weekday) => (isRunning ? [weekday] : []));
    getService(row.service_id).calendar =
      weekdays.length > 0 ? { startDate: row.start_date, endDate: row.end_date, weekdays } : null;
  }
  for (const row of await archive.readRows(CALENDAR_DATES, isFerryServiceRow)) {
    const { addedDates, removedDates } = getService(row.service_id);
    (row.exception_type === 'added' ? addedDates : removedDates).push(row.date);
  }
  if (services.size === 0) throw new Error('calendar.txt and calendar_dates.txt list no ferry service');
  return services;
}
