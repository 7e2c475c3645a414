import type { Coordinate, LonLat } from '../common/geometry.js';

export interface Terminal extends Coordinate {
  /** Shared by the berths of one station. */
  id: string;
  name: string;
}

/** The way from one terminal to the next, in one direction. */
export interface Crossing {
  /** Derived from the terminals, so that it outlasts a new edition of the feed. */
  id: string;
  routeName: string;
  origin: Terminal;
  destination: Terminal;
  waypoints: LonLat[];
}

/** Times count seconds from the start of the service day, and can exceed 24 h. */
export type Departure = [crossingIndex: number, departureS: number, arrivalS: number];

/** The departures that run on the same days. Dates are YYYY-MM-DD. */
export interface Service {
  /** `weekdays` counts from Sunday as 0. */
  calendar: { startDate: string; endDate: string; weekdays: number[] } | null;
  addedDates: string[];
  removedDates: string[];
  departures: Departure[];
}

/** The ferry part of one GTFS feed. */
export interface Timetable {
  agencyName: string;
  timeZone: string;
  crossings: Crossing[];
  services: Service[];
}
