import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';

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

  /** The spot's correction before this rating. */
  @Column({ name: 'previous_correction', type: 'double precision' })
  previousCorrection!: number;

  @Column({ name: 'created_at', type: 'timestamptz' })
  createdAt!: Date;
}
