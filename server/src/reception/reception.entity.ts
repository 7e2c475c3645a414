import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { SourceHealth } from './feed-status.schemas.js';

@Entity('feed_sources')
export class FeedSourceEntity {
  @PrimaryColumn('text')
  name!: string;

  @Column('timestamptz', { name: 'heard_at', nullable: true })
  heardAt!: Date | null;

  @Column('timestamptz', { name: 'continuous_since', nullable: true })
  continuousSince!: Date | null;

  @Column('jsonb')
  health!: SourceHealth;

  @Column('timestamptz', { name: 'updated_at' })
  updatedAt!: Date;
}

@Entity('heard_cells')
export class HeardCellEntity {
  @PrimaryColumn('text', { name: 'source_name' })
  sourceName!: string;

  @PrimaryColumn('integer')
  cell!: number;

  @Column('timestamptz', { name: 'heard_at' })
  heardAt!: Date;

  @Column('timestamptz', { name: 'water_heard_at', nullable: true })
  waterHeardAt!: Date | null;

  @Column('timestamptz', { name: 'buoy_heard_at', nullable: true })
  buoyHeardAt!: Date | null;

  /** Increases with each write, so that a server reads only the rows that changed. */
  @Column({ type: 'bigint', generated: 'increment' })
  revision!: string;
}

/** A period during which a cell was live. */
@Entity('heard_intervals')
export class HeardIntervalEntity {
  @PrimaryColumn('integer')
  cell!: number;

  @PrimaryColumn('timestamptz', { name: 'started_at' })
  startedAt!: Date;

  /** Null while the cell is live. */
  @Index()
  @Column('timestamptz', { name: 'ended_at', nullable: true })
  endedAt!: Date | null;
}

/** The only row gives the first and the latest time at which `heard_intervals` was brought up to date. */
@Entity('reception_recording')
export class ReceptionRecordingEntity {
  @PrimaryColumn('boolean', { default: true })
  id!: boolean;

  @Column('timestamptz', { name: 'started_at' })
  startedAt!: Date;

  @Column('timestamptz', { name: 'updated_at' })
  updatedAt!: Date;
}
