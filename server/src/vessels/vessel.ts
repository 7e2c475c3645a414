import { type Coordinate, getDestination } from '../common/geometry.js';
import { METERS_PER_SECOND_PER_KNOT, MINUTE_MS, SECOND_MS } from '../common/units.js';

export const VESSEL_TYPES = ['cargo', 'tanker', 'ferry', 'passenger', 'other'] as const;
export type VesselType = (typeof VESSEL_TYPES)[number];

/** A moored vessel's GPS noise reads as a few tenths of a knot. */
const MIN_MOVING_SPEED_KN = 0.5;
/** A slower vessel is moored, anchored or drifting. */
export const MIN_UNDER_WAY_SPEED_KN = 2;
export const MAX_PLAUSIBLE_SPEED_KN = 60;
export const MOVING_STALE_AGE_MS = 6 * MINUTE_MS;
const MOVING_EXPIRY_AGE_MS = 20 * MINUTE_MS;
// A vessel at rest reports only every 3 min, and an old fix of it is still right.
const STATIONARY_STALE_AGE_MS = 20 * MINUTE_MS;
const STATIONARY_EXPIRY_AGE_MS = 60 * MINUTE_MS;

export interface VesselFix extends Coordinate {
  timeMs: number;
  /** Speed over ground in knots. */
  sog: number | null;
  /** Course over ground in degrees true. */
  cog: number | null;
}

export interface VesselPosition extends VesselFix {
  /** Direction of the bow in degrees true. */
  heading: number | null;
}

export interface VesselDetails {
  name: string | null;
  type: VesselType;
  /** The AIS ship type code, from 1 to 99. For example, 31 and 32 are vessels that are towing. */
  aisShipType: number | null;
  lengthM: number | null;
  beamM: number | null;
  /** Distance from the reported position, which is the antenna's, to the bow. Null when the feed lacks it. */
  antennaToBowM: number | null;
  antennaToPortM: number | null;
  /** The crew enters the draught, the destination and the navigational status, so they can be outdated. */
  draughtM: number | null;
  destination: string | null;
  /** The AIS code, from 0 to 14. For example, 0 is under way, 1 at anchor and 5 moored. */
  navigationalStatus: number | null;
}

export const UNKNOWN_DETAILS: VesselDetails = {
  name: null,
  type: 'other',
  aisShipType: null,
  lengthM: null,
  beamM: null,
  antennaToBowM: null,
  antennaToPortM: null,
  draughtM: null,
  destination: null,
  navigationalStatus: null,
};

/** A vessel at its latest fix. An unknown value is null, never 0. */
export interface Vessel extends VesselDetails, VesselPosition {
  mmsi: number;
}

/** One message from a feed. AIS sends details and positions in separate messages. */
export interface VesselReport {
  mmsi: number;
  details?: Partial<Omit<VesselDetails, 'navigationalStatus'>>;
  position?: VesselPosition;
  /** The second of the minute at which the transmitter took `position`. */
  utcSecond?: number;
  /** Null when the transmitter states that it has none. */
  navigationalStatus?: number | null;
  isClassB?: boolean;
}

export function isMoving({ sog }: VesselFix): boolean {
  return sog === null || sog >= MIN_MOVING_SPEED_KN;
}

export function isUnderWay({ sog }: VesselFix): boolean {
  return sog !== null && sog >= MIN_UNDER_WAY_SPEED_KN;
}

/** Whether the chart draws the vessel grayed. */
export function isFixStale(fix: VesselFix, nowMs: number): boolean {
  return nowMs - fix.timeMs >= (isMoving(fix) ? MOVING_STALE_AGE_MS : STATIONARY_STALE_AGE_MS);
}

/** Whether the fix is too old to show or to predict from. */
export function isFixExpired(fix: VesselFix, nowMs: number): boolean {
  return nowMs - fix.timeMs >= (isMoving(fix) ? MOVING_EXPIRY_AGE_MS : STATIONARY_EXPIRY_AGE_MS);
}

/** Returns the dead-reckoned position at `timeMs`, or the reported one when `sog` or `cog` is unknown. */
export function advanceFix(fix: VesselFix, timeMs: number): Coordinate {
  if (fix.sog === null || fix.cog === null) return { lat: fix.lat, lon: fix.lon };
  const distanceM = (fix.sog * METERS_PER_SECOND_PER_KNOT * (timeMs - fix.timeMs)) / SECOND_MS;
  return getDestination(fix, distanceM, fix.cog);
}
