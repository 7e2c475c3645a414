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
/** The cost of being at the corridor's edge. It separates two routes that leave a terminal together. */
const CORRIDOR_EDGE_COST_MS = 20 * MINUTE_MS;
/** A crossing in a timetable gap competes for a vessel as a sailing with this lateness would. */
const UNTIMETABLED_COST_MS = 20 * MINUTE_MS;

export interface TrackedFerry {
  vessel: Vessel;
  track: VesselFix[];
}

export interface SailingMatch {
  sailing: ScheduledSailing;
  vessel: Vessel;
}

export interface MatchCandidates {
  sailings: ScheduledSailing[];
  /** Ferries can be sailing these although the timetable lists no departure. */
  untimetabledCrossings: Crossing[];
}

/** Pairs ferries under way with sailings, lowest cost first. A ferry that fits an untimetabled crossing better gets none. */
export function matchSailings(
  ferries: TrackedFerry[],
  { sailings, untimetabledCrossings }: MatchCandidates,
): SailingMatch[] {
  const candidates = ferries.flatMap((ferry) => {
    const maxCostMs = getUntimetabledCostMs(ferry.vessel, untimetabledCrossings);
    return sailings.flatMap((sailing) => {
      const costMs = getMatchCostMs(ferry, sailing);
      return costMs === null || costMs > maxCostMs ? [] : { sailing, vessel: ferry.vessel, costMs };
    });
  });
  const matches: SailingMatch[] = [];
  for (const { sailing, vessel } of sortBy(candidates, ['costMs'])) {
    const isMatched = matches.some((match) => match.sailing === sailing || match.vessel === vessel);
    if (!isMatched) matches.push({ sailing, vessel });
  }
  return matches;
}

/** Returns how far `vessel` is along `crossing` and off it, or null unless it is under way along the crossing. */
export function locateOnCrossing(
  vessel: VesselFix,
  crossing: Crossing,
): { progressRatio: number; offsetRatio: number } | null {
  const { line, corridorBox, corridorHalfWidthM } = getCrossingGeometry(crossing);
  if (!isUnderWay(vessel) || vessel.cog === null || !isInBox(vessel, corridorBox)) return null;
  const { distanceM, offsetM } = line.projectPoint(vessel);
  const courseDifferenceDeg = getBearingDifferenceDeg(vessel.cog, line.getCourseDeg(distanceM));
  if (offsetM > corridorHalfWidthM || courseDifferenceDeg > MAX_COURSE_DIFFERENCE_DEG) return null;
  return { progressRatio: distanceM / line.lengthM, offsetRatio: offsetM / corridorHalfWidthM };
}

/** Whether the last fix of `track` that is under way lies on `crossing`, or the vessel has since docked at its end. */
export function isOnCrossing(track: VesselFix[], crossing: Crossing): boolean {
  // Courses near a berth do not follow the line.
  const fix = track.findLast((point) => isUnderWay(point) && !isAtTerminal(point, crossing, 'destination'));
  return fix !== undefined && locateOnCrossing(fix, crossing) !== null;
}

/** Infinite when `vessel` is on none of `crossings`. */
function getUntimetabledCostMs(vessel: Vessel, crossings: Crossing[]): number {
  const offsetRatios = crossings.map(
    (crossing) => locateOnCrossing(vessel, crossing)?.offsetRatio ?? Infinity,
  );
  return UNTIMETABLED_COST_MS + Math.min(...offsetRatios) * CORRIDOR_EDGE_COST_MS;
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
  // Corridors overlap. A track that starts before the departure identifies the origin terminal.
  const hasSeenDeparture = track.some(({ timeMs }) => timeMs < estimatedDepartureMs - MAX_EARLINESS_MS);
  if (hasSeenDeparture && !track.some((fix) => isAtTerminal(fix, crossing, 'origin'))) return null;
  const timeCostMs = latenessMs >= 0 ? latenessMs : -latenessMs * EARLINESS_COST_FACTOR;
  return timeCostMs + location.offsetRatio * CORRIDOR_EDGE_COST_MS;
}
