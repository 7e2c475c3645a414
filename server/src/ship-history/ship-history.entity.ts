import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { VesselType } from '../vessels/vessel.js';

/** A section of a transit, with few enough points to keep for weeks at any traffic volume, which the route library cannot. */
@Entity('history_tracks')
@Index('history_tracks_cells', { synchronize: false })
export class HistoryTrackEntity {
  /** The id of the transit and the index of the section. */
  @PrimaryColumn('text')
  id!: string;

  @Column('integer')
  mmsi!: number;

  @Column('text')
  type!: VesselType;

  @Column('real', { name: 'length_m', nullable: true })
  lengthM!: number | null;

  @Column('real', { name: 'beam_m', nullable: true })
  beamM!: number | null;

  @Column('real', { name: 'draught_m', nullable: true })
  draughtM!: number | null;

  @Column('timestamptz', { name: 'start_time' })
  startTime!: Date;

  /** The bytes of a `PackedTrack`. */
  @Column('bytea')
  points!: Buffer;

  /** The grid cells that contain a point. They have a GIN index. */
  @Column('integer', { array: true })
  cells!: number[];

  @Index()
  @Column('timestamptz', { name: 'saved_at' })
  savedAt!: Date;
}

/** A time during which an imported file recorded the traffic of a grid cell. */
@Entity('imported_periods')
export class ImportedPeriodEntity {
  @PrimaryColumn('integer')
  cell!: number;

  @PrimaryColumn('timestamptz', { name: 'start_time' })
  startTime!: Date;

  @PrimaryColumn('timestamptz', { name: 'end_time' })
  endTime!: Date;

  @Column('timestamptz', { name: 'saved_at' })
  savedAt!: Date;
}
