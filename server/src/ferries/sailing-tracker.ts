import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { In, LessThan, MoreThan, type Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { VesselRepository } from '../vessels/vessel-repository.js';
import { VesselStore } from '../vessels/vessel-store.js';
import { SailingAssignmentEntity } from './ferry.entity.js';
import { type SailingAssignment, updateAssignments } from './sailing-assignments.js';
import { hasCompletedCrossing, MAX_EARLINESS_MS, MAX_LATENESS_MS } from './sailing-matcher.js';
import { TimetableStore } from './timetable-store.js';

/** Recent assignments tell which route a docked ferry serves. */
const RECENT_ASSIGNMENT_AGE_MS = 6 * HOUR_MS;
/** Older assignments only tell the usual length of a route's vessel. */
const ASSIGNMENT_RETENTION_MS = 7 * DAY_MS;

/** Knows which live vessel makes which sailing. The leader decides, and every server reads the result. */
@Injectable()
export class SailingTracker implements OnModuleInit {
  /** In the order of assignment. */
  private assignmentsBySailingId = new Map<string, SailingAssignment>();
  private usualLengthsMByRouteId = new Map<string, number>();

  constructor(
    @InjectRepository(SailingAssignmentEntity)
    private readonly repository: Repository<SailingAssignmentEntity>,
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

  /** Returns the most frequent length among the vessels that sailed the route in the last week. */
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
    const changes = updateAssignments([...this.assignmentsBySailingId.values()], ferries, sailings, nowMs);
    if (changes.saved.length > 0) {
      await this.repository.manager.transaction(async (manager) => {
        await manager.delete(SailingAssignmentEntity, { sailingId: In(changes.releasedSailingIds) });
        await manager.upsert(SailingAssignmentEntity, changes.saved, ['sailingId']);
      });
    }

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
    const assignments = await this.repository.find({
      where: [
        { assignedAt: MoreThan(new Date(this.clock.getTimeMs() - RECENT_ASSIGNMENT_AGE_MS)) },
        { isUnderWay: true },
      ],
      order: { assignedAt: 'ASC' },
    });
    const usualLengths = await this.repository.query<{ routeId: string; lengthM: number }[]>(
      `SELECT route_id AS "routeId", mode() WITHIN GROUP (ORDER BY length_m) AS "lengthM"
       FROM sailing_assignments WHERE length_m IS NOT NULL GROUP BY route_id`,
    );
    this.assignmentsBySailingId = new Map(
      assignments.map((assignment) => [assignment.sailingId, assignment]),
    );
    this.usualLengthsMByRouteId = new Map(usualLengths.map(({ routeId, lengthM }) => [routeId, lengthM]));
  }

  @Job({ name: 'delete-old-sailing-assignments', intervalMs: HOUR_MS, isLeaderOnly: true })
  async deleteOldAssignments(): Promise<void> {
    await this.repository.delete({
      assignedAt: LessThan(new Date(this.clock.getTimeMs() - ASSIGNMENT_RETENTION_MS)),
    });
  }
}
