import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Spot } from '../spots/spot.entity.js';
import type { AlertOutcome } from './alert-decision.js';

/** One decided lead of one wake: sent, or suppressed for the reason in `outcome`. */
@Entity('alert_records')
@Index(['spotId', 'mmsi', 'passageId', 'leadMin'], { unique: true })
export class AlertRecord {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Null once the spot's row is deleted. The record stays, because the app can store the same spot again. */
  @ForeignKey(() => Spot, { onDelete: 'SET NULL' })
  @Column({ name: 'spot_id', type: 'uuid', nullable: true })
  spotId!: string | null;

  @Index()
  @Column({ name: 'spot_client_id', type: 'uuid' })
  spotClientId!: string;

  /** The devices for which the lead was decided. */
  @Column({ name: 'installation_ids', type: 'uuid', array: true })
  installationIds!: string[];

  @Column({ type: 'integer' })
  mmsi!: number;

  @Column({ name: 'passage_id', type: 'uuid' })
  passageId!: string;

  @Column({ name: 'lead_min', type: 'smallint' })
  leadMin!: number;

  @Column({ type: 'text' })
  outcome!: AlertOutcome;

  @Index()
  @Column({ name: 'decided_at', type: 'timestamptz' })
  decidedAt!: Date;

  /** The date of `decidedAt` in the rule's zone, by which the daily limit counts. */
  @Column({ name: 'local_date', type: 'date' })
  localDate!: string;

  @Column({ name: 'prediction_id', type: 'uuid' })
  predictionId!: string;

  @Column({ name: 'vessel_name', type: 'text', nullable: true })
  vesselName!: string | null;

  @Column({ name: 'arrival_time', type: 'timestamptz' })
  arrivalTime!: Date;

  /** Null unless the lead counted from the time to leave. */
  @Column({ name: 'leave_time', type: 'timestamptz', nullable: true })
  leaveTime!: Date | null;

  @Column({ type: 'smallint' })
  quality!: number;

  @Column({ name: 'height_m', type: 'double precision' })
  heightM!: number;

  /** Whether the wake depended on a fork or a departure at `decidedAt`. */
  @Column({ name: 'is_possible', type: 'boolean', default: false })
  isPossible!: boolean;
}
