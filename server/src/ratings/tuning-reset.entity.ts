import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';
import type { TuningField } from './ratings.schemas.js';

/** The latest reset of one learned value of a spot. Ratings made until `resetAt` no longer affect that value. */
@Entity('tuning_resets')
export class TuningReset {
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @PrimaryColumn({ name: 'user_id', type: 'uuid' })
  userId!: string;

  /** The spot's `clientId`, as in `Rating`. */
  @PrimaryColumn({ name: 'spot_client_id', type: 'uuid' })
  spotId!: string;

  @PrimaryColumn({ type: 'text' })
  field!: TuningField;

  @Column({ name: 'reset_at', type: 'timestamptz' })
  resetAt!: Date;
}
