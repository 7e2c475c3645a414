import { setImmediate } from 'node:timers/promises';
import { chunk, range, sortBy, sumBy, uniqBy } from 'es-toolkit';
import { getTimeZone } from '../../common/time-zones.js';
import { DAY_MS, SECOND_MS } from '../../common/units.js';
import {
  type Crossing,
  type Departure,
  MAX_SERVICE_DAY_COUNT,
  type Service,
  type Terminal,
  type Timetable,
} from '../timetable.js';
import { type Agency, type FerryFeed, type FerryTrip, readFerryFeed } from './read-ferry-feed.js';
import { splitShape } from './split-shape.js';

const MAX_DEPARTURE_COUNT = 200_000;
/** The parser yields to the event loop between batches. */
const BATCH_TRIP_COUNT = 1000;

const US_PACIFIC_ZONE = 'America/Los_Angeles';
const BRITISH_COLUMBIA_ZONE = 'America/Vancouver';
/** An agency in British Columbia can have a terminal across the border. */
const MIN_BRITISH_COLUMBIA_FRACTION = 0.75;

export interface InvalidTrip {
  id: string;
  cause:
    | 'impossible times'
    | 'an untimed first or last stop'
    | 'fewer than two stops'
    | 'a service_id with no calendar';
}

export interface ParsedFeed {
  /** One for each agency that has a ferry departure. */
  timetables: Timetable[];
  /** Trips of which at least one crossing was left out. */
  invalidTrips: InvalidTrip[];
}

interface Call {
  stopId: string;
  terminal: Terminal;
  arrivalS: number;
  departureS: number;
}

/** Reads the ferry routes of a GTFS zip. Throws an error that names the file and line at fault. */
export async function parseTimetables(zip: Uint8Array): Promise<ParsedFeed> {
  const feed = await readFerryFeed(zip);
  if (sumBy(feed.trips, countDepartures) > MAX_DEPARTURE_COUNT)
    throw new Error(`more than ${MAX_DEPARTURE_COUNT} ferry departures`);

  const parsedFeed: ParsedFeed = { timetables: [], invalidTrips: [] };
  for (const { agency } of uniqBy(feed.trips, (trip) => trip.agency.agency_name)) {
    const { timetable, invalidTrips } = await createTimetable(agency, feed);
    if (timetable.services.length > 0) parsedFeed.timetables.push(timetable);
    parsedFeed.invalidTrips = parsedFeed.invalidTrips.concat(invalidTrips);
  }
  if (parsedFeed.timetables.length === 0)
    throw new Error('stop_times.txt has no ferry trip with two timed stops');
  return parsedFeed;
}

function countDepartures({ stopTimes, frequencies }: FerryTrip): number {
  const repetitionCount = sumBy(frequencies, ({ start_time, end_time, headway_secs }) =>
    Math.max(0, Math.ceil((end_time - start_time) / headway_secs)),
  );
  return Math.max(0, stopTimes.length - 1) * Math.max(1, repetitionCount);
}

async function createTimetable(
  agency: Agency,
  feed: FerryFeed,
): Promise<{ timetable: Timetable; invalidTrips: InvalidTrip[] }> {
  const agencyTrips = feed.trips.filter((trip) => trip.agency.agency_name === agency.agency_name);
  const crossings: Crossing[] = [];
  /** Trips with the same route, shape and stops share their crossings, which are consecutive in `crossings`. */
  const firstCrossingIndexes = new Map<string, number>();
  const servicesById = new Map<string, Service>(
    [...feed.calendarsByServiceId].map(([serviceId, calendar]) => [
      serviceId,
      { ...calendar, departures: [] },
    ]),
  );
  const invalidTrips: InvalidTrip[] = [];

  for (const trips of chunk(agencyTrips, BATCH_TRIP_COUNT)) {
    for (const trip of trips) {
      const calls = getCalls(trip, feed);
      const patternKey = [trip.routeName, trip.shapeId, ...calls.map(({ stopId }) => stopId)].join('\n');
      const firstCrossingIndex = firstCrossingIndexes.get(patternKey) ?? crossings.length;
      if (!firstCrossingIndexes.has(patternKey)) crossings.push(...createCrossings(trip, calls, feed));
      firstCrossingIndexes.set(patternKey, firstCrossingIndex);

      const departures = createDepartures(trip, calls, firstCrossingIndex);
      for (const departure of departures.filter(hasPossibleTimes))
        servicesById.get(trip.serviceId)?.departures.push(departure);
      const cause = findInvalidTripCause(trip, departures, feed);
      if (cause) invalidTrips.push({ id: trip.id, cause });
    }
    await setImmediate();
  }
  const timetable = {
    agencyName: agency.agency_name,
    timeZone: selectTimeZone(agency, crossings),
    crossings,
    services: [...servicesById.values()].filter(({ departures }) => departures.length > 0),
  };
  return { timetable, invalidTrips };
}

function findInvalidTripCause(
  trip: FerryTrip,
  departures: Departure[],
  feed: FerryFeed,
): InvalidTrip['cause'] | null {
  if (!feed.calendarsByServiceId.has(trip.serviceId)) return 'a service_id with no calendar';
  if (trip.stopTimes.length < 2) return 'fewer than two stops';
  const stopTimes = sortBy(trip.stopTimes, ['stop_sequence']);
  if (
    [stopTimes[0], stopTimes.at(-1)].some(
      (stop) => stop?.arrival_time === null && stop.departure_time === null,
    )
  )
    return 'an untimed first or last stop';
  return departures.every(hasPossibleTimes) ? null : 'impossible times';
}

function hasPossibleTimes([, departureS, arrivalS]: Departure): boolean {
  return arrivalS > departureS && arrivalS * SECOND_MS <= MAX_SERVICE_DAY_COUNT * DAY_MS;
}

/** Omits stops without times, which GTFS allows between timed ones. */
function getCalls(trip: FerryTrip, { terminalsByStopId }: FerryFeed): Call[] {
  return sortBy(trip.stopTimes, ['stop_sequence']).flatMap(({ stop_id, arrival_time, departure_time }) => {
    const terminal = terminalsByStopId.get(stop_id);
    if (!terminal)
      throw new Error(`stop_times.txt: trip ${trip.id} calls at ${stop_id}, which stops.txt lacks`);
    const arrivalS = arrival_time ?? departure_time;
    return arrivalS === null
      ? []
      : { stopId: stop_id, terminal, arrivalS, departureS: departure_time ?? arrivalS };
  });
}

function getCallPairs(calls: Call[]): [from: Call, to: Call][] {
  return calls.slice(1).map((to, index) => [calls[index] ?? to, to]);
}

function createCrossings(trip: FerryTrip, calls: Call[], feed: FerryFeed): Crossing[] {
  const lines = splitShape(
    feed.shapesById.get(trip.shapeId) ?? [],
    calls.map(({ terminal }) => terminal),
  );
  return getCallPairs(calls).map(([{ terminal: origin }, { terminal: destination }], index) => ({
    agencyName: trip.agency.agency_name,
    routeName: trip.routeName || `${origin.name} – ${destination.name}`,
    origin,
    destination,
    waypoints: lines[index] ?? [],
  }));
}

function createDepartures(trip: FerryTrip, calls: Call[], firstCrossingIndex: number): Departure[] {
  const firstDepartureS = calls[0]?.departureS ?? 0;
  // With frequencies, the stop times only give the pattern, which repeats from each start time.
  const shiftsS =
    trip.frequencies.length === 0
      ? [0]
      : trip.frequencies.flatMap(({ start_time, end_time, headway_secs }) =>
          range(start_time - firstDepartureS, end_time - firstDepartureS, headway_secs),
        );
  return getCallPairs(calls).flatMap(([from, to], index) => {
    if (from.terminal.id === to.terminal.id) return [];
    return shiftsS.map((shiftS): Departure => [
      firstCrossingIndex + index,
      from.departureS + shiftS,
      to.arrivalS + shiftS,
    ]);
  });
}

/**
 * BC Ferries declares America/Los_Angeles but publishes the clock times of British Columbia, which differ from
 * it by an hour in winter.
 */
function selectTimeZone(agency: Agency, crossings: Crossing[]): string {
  const terminals = crossings.flatMap(({ origin, destination }) => [origin, destination]);
  const terminalZones = uniqBy(terminals, ({ id }) => id).map((terminal) => getTimeZone(terminal));
  const fraction =
    terminalZones.filter((zone) => zone === BRITISH_COLUMBIA_ZONE).length / terminalZones.length;
  const isMislabeled =
    agency.agency_timezone === US_PACIFIC_ZONE && fraction >= MIN_BRITISH_COLUMBIA_FRACTION;
  return isMislabeled ? BRITISH_COLUMBIA_ZONE : agency.agency_timezone;
}
