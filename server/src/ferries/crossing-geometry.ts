import { range } from 'es-toolkit';
import { type BoundingBox, type Coordinate, createRuler, getDistanceM } from '../common/geometry.js';
import { SECOND_MS } from '../common/units.js';
import { getBoundingBox } from '../geography/boxes.js';
import type { TrackPoint } from '../wakes/track.js';
import { createCrossingProfile, getProgress } from './crossing-motion.js';
import { MeasuredLine } from './measured-line.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import type { Crossing } from './timetable.js';

const PATH_STEP_MS = 30 * SECOND_MS;
/** GTFS shapes are approximate, and a ferry deviates for traffic. */
const MAX_CORRIDOR_HALF_WIDTH_M = 2000;
const MAX_TERMINAL_RADIUS_M = 500;

export interface CrossingGeometry {
  line: MeasuredLine;
  /** A vessel within this distance of `line` can be on the crossing. */
  corridorHalfWidthM: number;
  corridorBox: BoundingBox;
  /** A vessel within this distance of a terminal is at it. */
  terminalRadiusM: number;
}

const geometries = new WeakMap<Crossing, CrossingGeometry>();

export function getCrossingGeometry(crossing: Crossing): CrossingGeometry {
  const geometry = geometries.get(crossing) ?? createGeometry(crossing);
  geometries.set(crossing, geometry);
  return geometry;
}

export function isAtTerminal(
  position: Coordinate,
  crossing: Crossing,
  end: 'origin' | 'destination',
): boolean {
  return getDistanceM(position, crossing[end]) <= getCrossingGeometry(crossing).terminalRadiusM;
}

/** Returns the position of an on-time ferry every 30 s from departure to arrival. */
export function createSailingPath({ crossing, departureMs, arrivalMs }: ScheduledSailing): TrackPoint[] {
  const { line } = getCrossingGeometry(crossing);
  const profile = createCrossingProfile(line.lengthM, arrivalMs - departureMs);
  return [...range(departureMs, arrivalMs, PATH_STEP_MS), arrivalMs].map((timeMs) => {
    const { distanceM, speedKn } = getProgress(profile, timeMs - departureMs);
    return { timeMs, ...line.getPoint(distanceM), speedKn };
  });
}

function createGeometry({ origin, waypoints }: Crossing): CrossingGeometry {
  const line = new MeasuredLine(waypoints);
  // The limits shrink for a short crossing, whose terminals would otherwise overlap.
  const corridorHalfWidthM = Math.min(MAX_CORRIDOR_HALF_WIDTH_M, line.lengthM / 4);
  return {
    line,
    corridorHalfWidthM,
    corridorBox: createRuler(origin.lat).bufferBBox(getBoundingBox(waypoints), corridorHalfWidthM),
    terminalRadiusM: Math.min(MAX_TERMINAL_RADIUS_M, line.lengthM / 4),
  };
}
