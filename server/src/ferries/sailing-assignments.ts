import type { Vessel } from '../vessels/vessel.js';
import {
  isDockedAt,
  locateOnCrossing,
  type MatchCandidates,
  matchSailings,
  MAX_LATENESS_MS,
  type TrackedFerry,
} from './sailing-matcher.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import { getRouteId } from './timetable.js';

/** Links a sailing to the live vessel that makes it. */
export interface SailingAssignment {
  sailingId: string;
  routeId: string;
  mmsi: number;
  lengthM: number | null;
  assignedAt: Date;
  isUnderWay: boolean;
}

export interface AssignmentChanges {
  /** New assignments, and those that ended. */
  saved: SailingAssignment[];
  /** Sailings whose vessel now matches another sailing or an untimetabled crossing. */
  releasedSailingIds: string[];
  /** Vessels that finished their sailing at its destination. */
  arrivedMmsis: number[];
}

/** Ends the assignments of ferries that have arrived, and assigns the ferries that have left a terminal. */
export function updateAssignments(
  assignments: SailingAssignment[],
  ferries: TrackedFerry[],
  { sailings, untimetabledCrossings }: MatchCandidates,
  nowMs: number,
): AssignmentChanges {
  const changes: AssignmentChanges = { saved: [], releasedSailingIds: [], arrivedMmsis: [] };
  const unmatchedFerries = new Map(ferries.map((ferry) => [ferry.vessel.mmsi, ferry]));
  /** Vessels outside their corridor. A ferry can deviate for a while, so only another match releases the sailing. */
  const unconfirmedSailingIdsByMmsi = new Map<number, string>();

  for (const assignment of assignments.filter(({ isUnderWay }) => isUnderWay)) {
    const sailing = sailings.find(({ id }) => id === assignment.sailingId);
    const ferry = unmatchedFerries.get(assignment.mmsi);
    const hasArrived = sailing && ferry && hasReachedDestination(ferry, sailing, assignment);
    if (hasArrived) changes.arrivedMmsis.push(assignment.mmsi);
    if (!sailing || hasArrived || nowMs > sailing.arrivalMs + MAX_LATENESS_MS) {
      changes.saved.push({ ...assignment, isUnderWay: false });
    } else if (ferry && locateOnCrossing(ferry.vessel, sailing.crossing)) {
      unmatchedFerries.delete(assignment.mmsi);
    } else if (ferry && untimetabledCrossings.some((crossing) => locateOnCrossing(ferry.vessel, crossing))) {
      changes.releasedSailingIds.push(sailing.id);
    } else {
      unconfirmedSailingIdsByMmsi.set(assignment.mmsi, sailing.id);
    }
  }

  const assignedSailingIds = new Set(assignments.map(({ sailingId }) => sailingId));
  const availableSailings = sailings.filter(({ id }) => !assignedSailingIds.has(id));
  for (const { sailing, vessel } of matchSailings([...unmatchedFerries.values()], {
    sailings: availableSailings,
    untimetabledCrossings,
  })) {
    const releasedSailingId = unconfirmedSailingIdsByMmsi.get(vessel.mmsi);
    if (releasedSailingId) changes.releasedSailingIds.push(releasedSailingId);
    changes.saved.push(createAssignment(sailing, vessel));
  }
  return changes;
}

function hasReachedDestination(
  { track }: TrackedFerry,
  { crossing }: ScheduledSailing,
  { assignedAt }: SailingAssignment,
): boolean {
  return track.some((fix) => fix.timeMs > assignedAt.getTime() && isDockedAt(fix, crossing, 'destination'));
}

function createAssignment(sailing: ScheduledSailing, { mmsi, lengthM, timeMs }: Vessel): SailingAssignment {
  const routeId = getRouteId(sailing.crossing);
  return { sailingId: sailing.id, routeId, mmsi, lengthM, assignedAt: new Date(timeMs), isUnderWay: true };
}
