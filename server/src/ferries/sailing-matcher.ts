import { sortBy } from 'es-toolkit';
import { getBearingDifferenceDeg } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { isInBox } from '../geography/boxes.js';
import { MIN_UNDER_WAY_SPEED_KN, type Vessel, type VesselFix } from '../vessels/vessel.js';
import { getCrossingGeometry, isAtTerminal } from './crossing-geometry.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import type { Crossing } from './timetable.js';

const MAX_COURSE_DIFFERENCE_DEG = 60;
export const MAX_LATENESS_MS = 60 * MINUTE_MS;
export const MAX_EARLINESS_MS = 10 * MINUTE_MS;
/** Ferries run late far more often than early. */
const EARLINESS_COST_FACTOR = 3;
/** The cost of being at the corridor's edge. It decides between two routes that leave a terminal together. */
const CORRIDOR_EDGE_COST_MS = 20 * MINUTE_MS;

export interface TrackedFerry {
  vessel: Vessel;
  track: VesselFix[];
}

export interface SailingMatch {
  sailing: ScheduledSailing;
  vessel: Vessel;
}

/** Pairs ferries under way with the sailings that they are making, the best fit first. */
export function matchSailings(ferries: TrackedFerry[], sailings: ScheduledSailing[]): SailingMatch[] {
  const candidates = ferries.flatMap((ferry) =>
    sailings.flatMap((sailing) => {
      const costMs = getMatchCostMs(ferry, sailing);
      return costMs === null ? [] : { sailing, vessel: ferry.vessel, costMs };
    }),
  );
  const matches: SailingMatch[] = [];
  for (const { sailing, vessel } of sortBy(candidates, ['costMs'])) {
    const isTaken = matches.some((match) => match.sailing === sailing || match.vessel === vessel);
    if (!isTaken) matches.push({ sailing, vessel });
  }
  return matches;
}

/** Returns how far `vessel` is along `crossing` and off it, or null unless it is under way along the crossing. */
export function locateOnCrossing(
  vessel: Vessel,
  crossing: Crossing,
): { progressRatio: number; offsetRatio: number } | null {
  const { line, corridorBox, corridorHalfWidthM } = getCrossingGeometry(crossing);
  if (!isUnderWay(vessel) || vessel.cog === null || !isInBox(vessel, corridorBox)) return null;
  const { distanceM, offsetM } = line.projectPoint(vessel);
  const courseDifferenceDeg = getBearingDifferenceDeg(vessel.cog, line.getCourseDeg(distanceM));
  if (offsetM > corridorHalfWidthM || courseDifferenceDeg > MAX_COURSE_DIFFERENCE_DEG) return null;
  return { progressRatio: distanceM / line.lengthM, offsetRatio: offsetM / corridorHalfWidthM };
}

export function isDockedAt(fix: VesselFix, crossing: Crossing, end: 'origin' | 'destination'): boolean {
  return !isUnderWay(fix) && isAtTerminal(fix, crossing, end);
}

/** Whether the vessel is docked at the destination of `crossing`, and was docked at its origin before. */
export function hasCompletedCrossing({ vessel, track }: TrackedFerry, crossing: Crossing): boolean {
  return (
    isDockedAt(vessel, crossing, 'destination') && track.some((fix) => isDockedAt(fix, crossing, 'origin'))
  );
}

function isUnderWay({ sog }: VesselFix): boolean {
  return sog !== null && sog >= MIN_UNDER_WAY_SPEED_KN;
}

function getMatchCostMs({ vessel, track }: TrackedFerry, sailing: ScheduledSailing): number | null {
  const { crossing, departureMs, arrivalMs } = sailing;
  const location = locateOnCrossing(vessel, crossing);
  if (!location) return null;
  const estimatedDepartureMs = vessel.timeMs - location.progressRatio * (arrivalMs - departureMs);
  const latenessMs = estimatedDepartureMs - departureMs;
  if (latenessMs > MAX_LATENESS_MS || latenessMs < -MAX_EARLINESS_MS) return null;
  // Routes share water. A track that reaches back to the departure tells which terminal the vessel left.
  const hasSeenDeparture = track.some(({ timeMs }) => timeMs < estimatedDepartureMs - MAX_EARLINESS_MS);
  if (hasSeenDeparture && !track.some((fix) => isAtTerminal(fix, crossing, 'origin'))) return null;
  const timeCostMs = latenessMs >= 0 ? latenessMs : -latenessMs * EARLINESS_COST_FACTOR;
  return timeCostMs + location.offsetRatio * CORRIDOR_EDGE_COST_MS;
}
