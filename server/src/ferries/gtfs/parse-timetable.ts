import { setImmediate } from 'node:timers/promises';
import { chunk, range, sortBy } from 'es-toolkit';
import { getTimeZone } from '../../common/time-zones.js';
import { DAY_MS, SECOND_MS } from '../../common/units.js';
import {
  type Crossing,
  type Departure,
  MAX_SERVICE_DAY_COUNT,
  type Terminal,
  type Timetable,
} from '../timetable.js';
import { type FerryFeed, type FerryTrip, readFerryFeed } from './read-ferry-feed.js';
import { splitShape } from './split-shape.js';

const MAX_DEPARTURE_COUNT = 200_000;
/** Requests are answered between batches. */
const BATCH_TRIP_COUNT = 1000;

const US_PACIFIC_ZONE = 'America/Los_Angeles';
const BRITISH_COLUMBIA_ZONE = 'America/Vancouver';
/** The zone lookup is coarse near the border, so not every terminal has to agree. */
const MIN_BRITISH_COLUMBIA_FRACTION = 0.75;

export interface ParsedTimetable {
  timetable: Timetable;
  /** Trips with a crossing that was left out because its times are impossible. */
  invalidTripIds: string[];
}

interface Call {
  stopId: string;
  terminal: Terminal;
  arrivalS: number;
  departureS: number;
}

/** Reads the ferry routes of a GTFS zip. Throws an error that names the file and line at fault. */
export async function parseTimetable(zip: Uint8Array): Promise<ParsedTimetable> {
  const feed = await readFerryFeed(zip);
  const crossings: Crossing[] = [];
  /** Trips with the same route, shape and stops share their crossings, which are consecutive in `crossings`. */
  const firstCrossingIndexes = new Map<string, number>();
  const invalidTripIds = new Set<string>();
  let departureCount = 0;

  for (const trips of chunk(feed.trips, BATCH_TRIP_COUNT)) {
    for (const trip of trips) {
      const calls = getCalls(trip, feed);
      const patternKey = [trip.routeName, trip.shapeId, ...calls.map(({ stopId }) => stopId)].join('\n');
      const firstCrossingIndex = firstCrossingIndexes.get(patternKey) ?? crossings.length;
      if (!firstCrossingIndexes.has(patternKey)) crossings.push(...createCrossings(trip, calls, feed));
      firstCrossingIndexes.set(patternKey, firstCrossingIndex);

      for (const departure of createDepartures(trip, calls, firstCrossingIndex)) {
        if (hasPossibleTimes(departure)) feed.servicesById.get(trip.serviceId)?.departures.push(departure);
        else invalidTripIds.add(trip.id);
        departureCount += 1;
        if (departureCount > MAX_DEPARTURE_COUNT)
          throw new Error(`more than ${MAX_DEPARTURE_COUNT} ferry departures`);
      }
    }
    await setImmediate();
  }
  const services = [...feed.servicesById.values()].filter(({ departures }) => departures.length > 0);
  if (services.length === 0) throw new Error('stop_times.txt has no ferry trip with two timed stops');
  const timetable = {
    agencyName: feed.agency.agency_name,
    timeZone: selectTimeZone(feed),
    crossings,
    services,
  };
  return { timetable, invalidTripIds: [...invalidTripIds] };
}

function hasPossibleTimes([, departureS, arrivalS]: Departure): boolean {
  return arrivalS > departureS && arrivalS * SECOND_MS <= MAX_SERVICE_DAY_COUNT * DAY_MS;
}

/** A stop without times, which GTFS allows between timed ones, is passed through. */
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
    agencyName: feed.agency.agency_name,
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
function selectTimeZone({ agency, terminalsByStopId }: FerryFeed): string {
  const terminalZones = [...terminalsByStopId.values()].map(getTimeZone);
  const fraction =
    terminalZones.filter((zone) => zone === BRITISH_COLUMBIA_ZONE).length / terminalZones.length;
  const isMislabeled =
    agency.agency_timezone === US_PACIFIC_ZONE && fraction >= MIN_BRITISH_COLUMBIA_FRACTION;
  return isMislabeled ? BRITISH_COLUMBIA_ZONE : agency.agency_timezone;
}
