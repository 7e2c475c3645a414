import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { SailingAssignment } from './sailing-assignments.js';
import type { Timetable } from './timetable.js';

/** One row per agency. A new edition of its feed replaces the row. */
@Entity('ferry_timetables')
export class TimetableEntity {
  @PrimaryColumn('text', { name: 'agency_name' })
  agencyName!: string;

  /** A server reloads the timetable when it changes. */
  @Column('text')
  checksum!: string;

  @Column('json')
  timetable!: Timetable;
}

@Entity('sailing_assignments')
export class SailingAssignmentEntity implements SailingAssignment {
  @PrimaryColumn('text', { name: 'sailing_id' })
  sailingId!: string;

  @Column('text', { name: 'route_id' })
  routeId!: string;

  @Column('integer')
  mmsi!: number;

  @Column('real', { name: 'length_m', nullable: true })
  lengthM!: number | null;

  @Index()
  @Column('timestamptz', { name: 'assigned_at' })
  assignedAt!: Date;

  @Column('boolean', { name: 'is_under_way' })
  isUnderWay!: boolean;
}

/** The vessel length that the operator stated for a route, which applies until a vessel is seen on it. */
@Entity('ferry_route_lengths')
export class RouteLengthEntity {
  @PrimaryColumn('text', { name: 'route_id' })
  routeId!: string;

  @Column('real', { name: 'length_m' })
  lengthM!: number;
}
