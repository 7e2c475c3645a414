import type { Vessel } from '../vessels/vessel.js';
import {
  isDockedAt,
  locateOnCrossing,
  matchSailings,
  MAX_LATENESS_MS,
  type TrackedFerry,
} from './sailing-matcher.js';
import type { ScheduledSailing } from './scheduled-sailings.js';
import { getRouteId } from './timetable.js';

/** The record that a live vessel has taken a sailing over. */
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
  /** Sailings whose vessel turned out to be making another. */
  releasedSailingIds: string[];
  /** Vessels that finished their sailing at its destination. */
  arrivedMmsis: number[];
}

/** Ends the assignments of ferries that have arrived, and assigns the ferries that have left a terminal. */
export function updateAssignments(
  assignments: SailingAssignment[],
  ferries: TrackedFerry[],
  sailings: ScheduledSailing[],
  nowMs: number,
): AssignmentChanges {
  const changes: AssignmentChanges = { saved: [], releasedSailingIds: [], arrivedMmsis: [] };
  const unmatchedFerries = new Map(ferries.map((ferry) => [ferry.vessel.mmsi, ferry]));
  /** These stand until the vessel fits another sailing, because a ferry can leave its line for a while. */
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
    } else {
      unconfirmedSailingIdsByMmsi.set(assignment.mmsi, sailing.id);
    }
  }

  const assignedSailingIds = new Set(assignments.map(({ sailingId }) => sailingId));
  const availableSailings = sailings.filter(({ id }) => !assignedSailingIds.has(id));
  for (const { sailing, vessel } of matchSailings([...unmatchedFerries.values()], availableSailings)) {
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
