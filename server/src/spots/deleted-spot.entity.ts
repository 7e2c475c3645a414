import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';

/** A tombstone, which stops another device from adding a deleted spot again. It contains no name or position. */
@Entity('deleted_spots')
export class DeletedSpot {
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @PrimaryColumn({ name: 'user_id', type: 'uuid' })
  userId!: string;

  @PrimaryColumn({ name: 'client_id', type: 'uuid' })
  clientId!: string;

  /** The account's spot at the same position, if this one was merged into it. */
  @Column({ name: 'kept_client_id', type: 'uuid', nullable: true })
  keptClientId!: string | null;
}
