import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import { User } from '../accounts/user.entity.js';
import { Session } from './session.entity.js';

export const REPORT_REASONS = ['offensive', 'dangerous', 'privacy', 'fake'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A complaint about a public session, at most one from each installation. */
@Entity('session_reports')
export class SessionReport {
  @ForeignKey(() => Session, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid', { name: 'session_id' })
  sessionId!: string;

  @Index()
  @ForeignKey(() => Installation, { onDelete: 'CASCADE' })
  @PrimaryColumn('uuid', { name: 'installation_id' })
  installationId!: string;

  /** Null if the reporter was signed out. */
  @Index()
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Column('uuid', { name: 'user_id', nullable: true })
  userId!: string | null;

  @Column('text')
  reason!: ReportReason;

  @Column('timestamptz', { name: 'reported_at' })
  reportedAt!: Date;
}
