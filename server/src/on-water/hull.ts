import { pointRotate } from 'geometric';
import { type Coordinate, getBearingDifferenceDeg, getDestination } from '../common/geometry.js';
import type { Vessel, VesselType } from '../vessels/vessel.js';
import { getOffset, type Offset, rotateToHeading } from './offsets.js';

/** Below this speed a GPS course is noise. */
export const MIN_RELIABLE_COURSE_SPEED_KN = 1;
/** A double-ended ferry reports the same heading in both directions, so past this angle the course wins. */
const MAX_DRIFT_ANGLE_DEG = 45;
const ASSUMED_LENGTH_TO_BEAM_RATIO = 5;
/** Large for each type, so that an unreported length makes a zone too large and not too small. */
const ASSUMED_LENGTHS_M: Record<VesselType, number> = {
  cargo: 370,
  tanker: 290,
  passenger: 330,
  ferry: 170,
  other: 60,
};

const MAX_SMALL_HULL_LENGTH_M = 50;
/** By AIS ship type. Type 31 tows up to 200 m astern, and type 32 further. */
const ASSUMED_TOW_LENGTHS_M: Partial<Record<number, number>> = { 31: 200, 32: 700 };
/** Search aircraft (111), distress beacons (970, 972, 974) and aids to navigation (99). 999 is no country's code, and boats use it as a placeholder. */
const NON_HULL_MMSI_PATTERN = /^(111\d{6}|97[024]\d{6}|99[0-8]\d{6})$/;

export type HullReport = Omit<Vessel, 'mmsi' | 'name' | 'timeMs'>;

export interface Hull {
  center: Coordinate;
  lengthM: number;
  beamM: number;
  speedKn: number;
  /** Direction of the leading end. Null if the hull may point anywhere. */
  bowBearingDeg: number | null;
  /** Under 50 m and reported at rest. Such a hull has no bow zone. */
  isSmallAtRest: boolean;
  /** How far astern a tow may reach. 0 unless the vessel is towing and not at rest. */
  towLengthM: number;
  /** False if the antenna's position is unknown. `center` can then be anywhere on the real hull. */
  isCenterKnown: boolean;
}

export function isHullMmsi(mmsi: number): boolean {
  return !NON_HULL_MMSI_PATTERN.test(String(mmsi));
}

function getBowBearingDeg({ sog, cog, heading }: HullReport): number | null {
  const isCourseReliable = cog !== null && (sog === null || sog >= MIN_RELIABLE_COURSE_SPEED_KN);
  if (!isCourseReliable) return heading;
  return heading !== null && getBearingDifferenceDeg(heading, cog) <= MAX_DRIFT_ANGLE_DEG ? heading : cog;
}

/** Fills each gap in `report` with the cautious value. */
export function createHull(report: HullReport): Hull {
  const lengthM = report.lengthM ?? ASSUMED_LENGTHS_M[report.type];
  const beamM = report.beamM ?? lengthM / ASSUMED_LENGTH_TO_BEAM_RATIO;
  const bowBearingDeg = getBowBearingDeg(report);
  const isAtRest = report.sog !== null && report.sog < MIN_RELIABLE_COURSE_SPEED_KN;
  const state = {
    speedKn: report.sog ?? 0,
    bowBearingDeg,
    isSmallAtRest: isAtRest && lengthM < MAX_SMALL_HULL_LENGTH_M,
    towLengthM: isAtRest ? 0 : (ASSUMED_TOW_LENGTHS_M[report.aisShipType ?? 0] ?? 0),
    isCenterKnown: report.antennaToBowM !== null,
  };
  // A vessel reports the position of its antenna, which on a tanker is near the stern.
  const antenna = { lat: report.lat, lon: report.lon };
  const forwardM = report.antennaToBowM === null ? 0 : report.antennaToBowM - lengthM / 2;
  const starboardM = report.antennaToPortM === null ? 0 : beamM / 2 - report.antennaToPortM;

  if (bowBearingDeg === null) {
    // The hull can swing around its antenna, so it is centered there and reaches as far each way.
    return {
      center: antenna,
      lengthM: lengthM + 2 * Math.abs(forwardM),
      beamM: beamM + 2 * Math.abs(starboardM),
      ...state,
    };
  }
  const headingDeg = report.heading ?? bowBearingDeg;
  const center = getDestination(getDestination(antenna, forwardM, headingDeg), starboardM, headingDeg + 90);
  return { center, lengthM, beamM, ...state };
}

/** Whether the vessel is small enough to be a rider's own boat. */
export function isSmallCraft({ type, lengthM }: Pick<HullReport, 'type' | 'lengthM'>): boolean {
  return lengthM === null ? type === 'other' : lengthM < MAX_SMALL_HULL_LENGTH_M;
}

/** Returns the radius of the circle that contains the hull at any heading. */
export function getHullRadiusM({ lengthM, beamM }: Hull): number {
  return Math.hypot(lengthM, beamM) / 2;
}

/** Measures to the length × beam rectangle, which contains any real hull. Returns 0 inside it. */
export function getDistanceFromHullM(hull: Hull, position: Coordinate): number {
  const offset = getOffset(hull.center, position);
  if (hull.bowBearingDeg === null) return Math.max(0, Math.hypot(...offset) - getHullRadiusM(hull));
  const [starboardM, forwardM] = pointRotate(offset, hull.bowBearingDeg);
  return Math.hypot(
    Math.max(0, Math.abs(starboardM) - hull.beamM / 2),
    Math.max(0, Math.abs(forwardM) - hull.lengthM / 2),
  );
}

/** Starboard side from stem to stern, as fractions of the half beam and the half length. */
const STARBOARD_OUTLINE: Offset[] = [
  [0, 1],
  [0.55, 0.85],
  [0.9, 0.65],
  [1, 0.45],
  [1, -0.9],
  [0.8, -1],
];

/** Returns the true-scale outline to draw. */
export function getHullOutline({ lengthM, beamM, bowBearingDeg }: Hull): Offset[] {
  const starboard = STARBOARD_OUTLINE.map(([x, y]): Offset => [(x * beamM) / 2, (y * lengthM) / 2]);
  const port = starboard.map(([x, y]): Offset => [-x, y]).toReversed();
  return rotateToHeading([...starboard, ...port.slice(0, -1)], bowBearingDeg ?? 0);
}
