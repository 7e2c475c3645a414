import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { VesselType } from '../vessels/vessel.js';

@Entity('transits')
export class StoredTransit {
  /** The MMSI and start time, so that a transit that is saved or imported again replaces itself. */
  @PrimaryColumn({ type: 'text' })
  id!: string;

  @Column({ type: 'integer' })
  mmsi!: number;

  @Column({ type: 'text' })
  type!: VesselType;

  @Column({ name: 'length_m', type: 'double precision', nullable: true })
  lengthM!: number | null;

  @Column({ name: 'beam_m', type: 'double precision', nullable: true })
  beamM!: number | null;

  @Column({ name: 'draught_m', type: 'double precision', nullable: true })
  draughtM!: number | null;

  @Column({ name: 'start_time', type: 'timestamptz' })
  startTime!: Date;

  /** The bytes of a `PackedTrack`. */
  @Column({ type: 'bytea' })
  points!: Buffer;

  /** Retention counts from here, because an imported track is months old on arrival. */
  @Column({ name: 'saved_at', type: 'timestamptz' })
  savedAt!: Date;

  /** Increases with every save, in commit order. */
  @Index({ unique: true })
  @Column({ type: 'bigint' })
  revision!: string;
}
