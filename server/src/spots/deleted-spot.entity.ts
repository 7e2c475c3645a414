import { Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { User } from '../accounts/user.entity.js';

/** A tombstone, which stops another device from adding a deleted spot again. It holds no name or position. */
@Entity('deleted_spots')
export class DeletedSpot {
  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @PrimaryColumn({ name: 'user_id', type: 'uuid' })
  userId!: string;

  @PrimaryColumn({ name: 'client_id', type: 'uuid' })
  clientId!: string;
}
