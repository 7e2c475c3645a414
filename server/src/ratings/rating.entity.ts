import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';
import type { VesselType } from '../vessels/vessel.js';

@Entity('ratings')
export class Rating {
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @PrimaryColumn({ name: 'user_id', type: 'uuid' })
  userId!: string;

  @PrimaryColumn({ name: 'prediction_id', type: 'uuid' })
  predictionId!: string;

  /** The spot's `clientId`. Sign-in can replace the spot's row, so this is no foreign key. */
  @Column({ name: 'spot_client_id', type: 'uuid' })
  spotId!: string;

  @Column({ name: 'vessel_name', type: 'text', nullable: true })
  vesselName!: string | null;

  @Column({ name: 'arrival_time', type: 'timestamptz' })
  arrivalTime!: Date;

  @Column({ name: 'height_m', type: 'double precision' })
  heightM!: number;

  @Column({ name: 'predicted_quality', type: 'smallint' })
  predictedQuality!: number;

  @Column({ type: 'smallint' })
  size!: number;

  @Column({ type: 'smallint' })
  shape!: number;

  @Column({ type: 'smallint' })
  length!: number;

  /** At the arrival, on the datum of the tide filters. Null where the spot has no tide. */
  @Column({ name: 'tide_ft', type: 'real', nullable: true })
  tideFt!: number | null;

  /** Null, like `speedKn` and `vesselType`, for a rating that was sent without its pass. */
  @Column({ name: 'course_deg', type: 'real', nullable: true })
  courseDeg!: number | null;

  @Column({ name: 'speed_kn', type: 'real', nullable: true })
  speedKn!: number | null;

  @Column({ name: 'vessel_type', type: 'text', nullable: true })
  vesselType!: VesselType | null;

  /** How long after the wake model's arrival the first wave came. Null unless the rider said. */
  @Column({ name: 'observed_offset_minutes', type: 'double precision', nullable: true })
  observedOffsetMinutes!: number | null;

  /** The spot's correction before this rating. */
  @Column({ name: 'previous_correction', type: 'double precision' })
  previousCorrection!: number;

  @Column({ name: 'created_at', type: 'timestamptz' })
  createdAt!: Date;
}
