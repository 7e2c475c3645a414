import { Check, Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import { User } from '../accounts/user.entity.js';

/** Applies to every spot of its owner. */
@Entity('muted_ships')
@Unique(['userId', 'mmsi'])
@Unique(['installationId', 'mmsi'])
@Check('muted_ships_one_owner', '(user_id IS NULL) <> (installation_id IS NULL)')
export class MutedShip {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Column({ name: 'user_id', type: 'uuid', nullable: true })
  userId!: string | null;

  @ForeignKey(() => Installation, { onDelete: 'CASCADE' })
  @Column({ name: 'installation_id', type: 'uuid', nullable: true })
  installationId!: string | null;

  @Column({ type: 'integer' })
  mmsi!: number;

  /** Kept for the muted list, because the ship leaves the feed. */
  @Column({ type: 'text', nullable: true })
  name!: string | null;
}
