import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { Vessel } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { VesselRepository } from '../vessels/vessel-repository.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { FerriesRepository } from './ferries.repository.js';
import { type SailingAssignment, updateAssignments } from './sailing-assignments.js';
import { hasCompletedCrossing, isOnCrossing, MAX_EARLINESS_MS, MAX_LATENESS_MS } from './sailing-matcher.js';
import type { Crossing } from './timetable.js';
import { TimetableStore } from './timetable-store.js';

/** Recent assignments identify the route that a docked ferry serves. */
const RECENT_ASSIGNMENT_AGE_MS = 6 * HOUR_MS;
/** Older assignments are used only for the usual length of a route's vessel. */
const ASSIGNMENT_RETENTION_MS = 7 * DAY_MS;

/** Assigns live vessels to sailings on the leader, and keeps the stored assignments in memory on every server. */
@Injectable()
export class SailingTracker implements OnModuleInit {
  /** In the order of assignment. */
  private assignmentsBySailingId = new Map<string, SailingAssignment>();
  private usualLengthsMByRouteId = new Map<string, number>();
  private untimetabledCrossings: Crossing[] = [];

  constructor(
    private readonly repository: FerriesRepository,
    private readonly timetableStore: TimetableStore,
    private readonly vesselStore: VesselStore,
    private readonly vesselRepository: VesselRepository,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.loadAssignments();
  }

  getAssignment(sailingId: string): SailingAssignment | null {
    return this.assignmentsBySailingId.get(sailingId) ?? null;
  }

  findLatestAssignment(mmsi: number): SailingAssignment | null {
    return (
      [...this.assignmentsBySailingId.values()].findLast((assignment) => assignment.mmsi === mmsi) ?? null
    );
  }

  /** Whether `vessel` has no recent assignment, and was last under way on a route that is in a timetable gap. */
  isOnUntimetabledRoute({ mmsi }: Vessel): boolean {
    if (this.untimetabledCrossings.length === 0 || this.findLatestAssignment(mmsi)) return false;
    const track = this.vesselStore.getRecentTrack(mmsi);
    return this.untimetabledCrossings.some((crossing) => isOnCrossing(track, crossing));
  }

  /** Returns the most frequent length among the vessels that sailed the route in the last week, else the stated one. */
  getUsualLengthM(routeId: string): number | null {
    return this.usualLengthsMByRouteId.get(routeId) ?? null;
  }

  async assignSailings(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const ferries = this.vesselStore
      .getVessels()
      .filter(isShuttle)
      .map((vessel) => ({ vessel, track: this.vesselStore.getRecentTrack(vessel.mmsi) }));
    const sailings = this.timetableStore.getSailings(nowMs - MAX_LATENESS_MS, nowMs + MAX_EARLINESS_MS);
    const changes = updateAssignments(
      [...this.assignmentsBySailingId.values()],
      ferries,
      { sailings, untimetabledCrossings: this.timetableStore.getUntimetabledCrossings(nowMs) },
      nowMs,
    );
    await this.repository.saveAssignmentChanges(changes);

    const crossings = this.timetableStore.getCrossings();
    const newFerryMmsis = ferries
      .filter(({ vessel }) => vessel.type === 'passenger')
      .filter(
        (ferry) =>
          changes.arrivedMmsis.includes(ferry.vessel.mmsi) ||
          crossings.some((crossing) => hasCompletedCrossing(ferry, crossing)),
      )
      .map(({ vessel }) => vessel.mmsi);
    if (newFerryMmsis.length > 0) await this.vesselRepository.markFerries(newFerryMmsis);
  }

  async loadAssignments(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const assignments = await this.repository.findAssignments(nowMs - RECENT_ASSIGNMENT_AGE_MS);
    this.assignmentsBySailingId = new Map(
      assignments.map((assignment) => [assignment.sailingId, assignment]),
    );
    this.usualLengthsMByRouteId = await this.repository.findLengthsMByRouteId();
    this.untimetabledCrossings = this.timetableStore.getUntimetabledCrossings(nowMs);
  }

  @Job({ name: 'delete-old-sailing-assignments', intervalMs: HOUR_MS, isLeaderOnly: true })
  async deleteOldAssignments(): Promise<void> {
    await this.repository.deleteAssignmentsBefore(this.clock.getTimeMs() - ASSIGNMENT_RETENTION_MS);
  }
}
