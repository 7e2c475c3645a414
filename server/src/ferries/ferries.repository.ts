import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DataSource, In, LessThan, MoreThan } from 'typeorm';
import { RouteLengthEntity, SailingAssignmentEntity, TimetableEntity } from './ferry.entity.js';
import type { AssignmentChanges, SailingAssignment } from './sailing-assignments.js';
import type { Timetable } from './timetable.js';

@Injectable()
export class FerriesRepository {
  constructor(private readonly dataSource: DataSource) {}

  /** Replaces the timetables of the same agencies, in one statement. */
  async saveTimetables(timetables: Timetable[]): Promise<void> {
    const rows = timetables.map((timetable) => ({
      agencyName: timetable.agencyName,
      checksum: createHash('sha256').update(JSON.stringify(timetable)).digest('hex'),
      timetable,
    }));
    await this.dataSource.manager.upsert(TimetableEntity, rows, ['agencyName']);
  }

  /** Returns false if `agencyName` has no timetable. */
  async deleteTimetable(agencyName: string): Promise<boolean> {
    const { affected } = await this.dataSource.manager.delete(TimetableEntity, { agencyName });
    return Boolean(affected);
  }

  async findTimetableChecksums(): Promise<string[]> {
    const rows = await this.dataSource.manager.find(TimetableEntity, {
      select: { checksum: true },
      order: { agencyName: 'ASC' },
    });
    return rows.map(({ checksum }) => checksum);
  }

  async getTimetable(checksum: string): Promise<Timetable> {
    return (await this.dataSource.manager.findOneByOrFail(TimetableEntity, { checksum })).timetable;
  }

  async saveAssignmentChanges({ saved, releasedSailingIds }: AssignmentChanges): Promise<void> {
    if (saved.length === 0 && releasedSailingIds.length === 0) return;
    await this.dataSource.transaction(async (manager) => {
      await manager.delete(SailingAssignmentEntity, { sailingId: In(releasedSailingIds) });
      await manager.upsert(SailingAssignmentEntity, saved, ['sailingId']);
    });
  }

  /** Returns the assignments that are under way or were made after `sinceMs`, oldest first. */
  findAssignments(sinceMs: number): Promise<SailingAssignment[]> {
    return this.dataSource.manager.find(SailingAssignmentEntity, {
      where: [{ assignedAt: MoreThan(new Date(sinceMs)) }, { isUnderWay: true }],
      order: { assignedAt: 'ASC' },
    });
  }

  async deleteAssignmentsBefore(timeMs: number): Promise<void> {
    await this.dataSource.manager.delete(SailingAssignmentEntity, { assignedAt: LessThan(new Date(timeMs)) });
  }

  async saveStatedLength(routeId: string, lengthM: number): Promise<void> {
    await this.dataSource.manager.upsert(RouteLengthEntity, { routeId, lengthM }, ['routeId']);
  }

  /** Returns each route's vessel length: the most frequent among its assignments, else the one that the operator stated. */
  async findLengthsMByRouteId(): Promise<Map<string, number>> {
    const statedLengths = await this.dataSource.manager.find(RouteLengthEntity);
    const observedLengths = await this.dataSource.query<RouteLengthEntity[]>(
      `SELECT route_id AS "routeId", mode() WITHIN GROUP (ORDER BY length_m) AS "lengthM"
       FROM sailing_assignments WHERE length_m IS NOT NULL GROUP BY route_id`,
    );
    return new Map([...statedLengths, ...observedLengths].map(({ routeId, lengthM }) => [routeId, lengthM]));
  }
}
