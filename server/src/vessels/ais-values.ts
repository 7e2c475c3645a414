import { round } from 'es-toolkit';
import type { VesselPosition, VesselReport, VesselType } from './vessel.js';

// AIS marks "not available" with a value just outside each range: speed 102.3, course 360, heading 511,
// latitude 91, longitude 181, and 0 for a dimension. JSON feeds and CSV archives pass these through.
const UNAVAILABLE_SPEED_KN = 102.3;
export const MAX_MMSI = 999_999_999;
const MAX_LENGTH_M = 500;
const MAX_BEAM_M = 100;
const MAX_DRAUGHT_M = 30;
const UNDEFINED_NAVIGATIONAL_STATUS = 15;
const MAX_AIS_SHIP_TYPE = 99;
const MAX_NAME_LENGTH = 60;
const DECIMAL_COUNT = 3;
// MMSI formats of ITU-R M.585. A country code starts with a digit from 2 to 7.
const PHYSICAL_AID_MMSI_PATTERN = /^99[2-7]\d\d1\d{3}$/;
/** A base station, whose two leading zeros a number loses; another aid to navigation; a rescue aircraft. */
const REMOTE_STATION_MMSI_PATTERN = /^([2-7]|99[2-7]|111)\d{6}$/;

export type StationKind = 'vessel' | 'buoy' | 'remote';

type OptionalNumber = number | null | undefined;

export interface RawPosition {
  timeMs: number;
  lat?: OptionalNumber;
  lon?: OptionalNumber;
  sog?: OptionalNumber;
  cog?: OptionalNumber;
  heading?: OptionalNumber;
}

/** Distances in meters from the antenna to each side of the hull. */
export interface AisDimensions {
  bow: number;
  stern: number;
  port: number;
  starboard: number;
}

interface RawAisDetails {
  name?: string | null;
  shipType?: OptionalNumber;
  dimensionsM?: AisDimensions;
  draughtM?: OptionalNumber;
  destination?: string | null;
}

/**
 * Tells vessels from the other AIS stations. A `buoy` transmits from its position on the water. A `remote` station
 * transmits from a height, or from another position than it reports.
 */
export function getStationKind(mmsi: number): StationKind {
  if (PHYSICAL_AID_MMSI_PATTERN.test(String(mmsi))) return 'buoy';
  return REMOTE_STATION_MMSI_PATTERN.test(String(mmsi)) ? 'remote' : 'vessel';
}

export function isMmsi(value: number): boolean {
  return Number.isInteger(value) && value > 0 && value <= MAX_MMSI;
}

/** Replaces "not available" codes with null. Returns undefined when the coordinate itself is not available. */
export function normalizePosition(raw: RawPosition): VesselPosition | undefined {
  const { timeMs, lat, lon } = raw;
  if (typeof lat !== 'number' || typeof lon !== 'number') return undefined;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return undefined;
  return {
    timeMs,
    lat,
    lon,
    sog: getValueBelow(raw.sog, UNAVAILABLE_SPEED_KN),
    cog: getValueBelow(raw.cog, 360),
    heading: getValueBelow(raw.heading, 360),
  };
}

export function normalizeAisDetails(raw: RawAisDetails): VesselReport['details'] {
  const { bow = 0, stern = 0, port = 0, starboard = 0 } = raw.dimensionsM ?? {};
  const aisShipType = normalizeAisShipType(raw.shipType);
  const lengthM = normalizeLengthM(bow + stern);
  const beamM = normalizeBeamM(port + starboard);
  return {
    name: normalizeName(raw.name),
    type: aisShipType === null ? undefined : getVesselType(aisShipType),
    aisShipType,
    lengthM,
    beamM,
    // A distance of 0 means that the antenna's position is unknown.
    antennaToBowM: lengthM === null ? null : normalizeLengthM(bow),
    antennaToPortM: beamM === null ? null : normalizeBeamM(port),
    draughtM: normalizeDraughtM(raw.draughtM),
    destination: normalizeName(raw.destination),
  };
}

/** The values 60 to 63 mean that the transmitter has no time. */
export function normalizeUtcSecond(second: OptionalNumber): number | undefined {
  return getValueBelow(second, 60) ?? undefined;
}

export function normalizeLengthM(lengthM: OptionalNumber): number | null {
  return getValueBelow(lengthM, MAX_LENGTH_M) || null;
}

export function normalizeBeamM(beamM: OptionalNumber): number | null {
  return getValueBelow(beamM, MAX_BEAM_M) || null;
}

export function normalizeDraughtM(draughtM: OptionalNumber): number | null {
  return getValueBelow(draughtM, MAX_DRAUGHT_M) || null;
}

export function normalizeNavigationalStatus(code: OptionalNumber): number | null {
  return Number.isInteger(code) ? getValueBelow(code, UNDEFINED_NAVIGATIONAL_STATUS) : null;
}

export function normalizeAisShipType(code: OptionalNumber): number | null {
  return Number.isInteger(code) ? getValueBelow(code, MAX_AIS_SHIP_TYPE + 1) || null : null;
}

/** Removes the "@" padding of AIS, control characters and lone surrogates, which PostgreSQL cannot store. */
export function normalizeName(name: string | null | undefined): string | null {
  const words = name?.slice(0, MAX_NAME_LENGTH).replaceAll(/[\s@\p{Cc}\p{Cs}]+/gu, ' ');
  return words?.trim() || null;
}

/** Maps an AIS ship type code. High-speed craft (40–49) count as passenger vessels, as fast ferries use it. */
export function getVesselType(aisTypeCode: number): VesselType {
  switch (Math.floor(aisTypeCode / 10)) {
    case 4:
    case 6:
      return 'passenger';
    case 7:
      return 'cargo';
    case 8:
      return 'tanker';
    default:
      return 'other';
  }
}

/** Rounds as well, because a `real` column rejects a value such as 1e-300 and with it the whole batch. */
function getValueBelow(value: OptionalNumber, limit: number): number | null {
  const rounded = round(value ?? NaN, DECIMAL_COUNT);
  return rounded >= 0 && rounded < limit ? rounded : null;
}
