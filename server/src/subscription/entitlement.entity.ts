import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import { User } from '../accounts/user.entity.js';
import type { Plan } from './plans.js';

/** A purchase belongs to the installation that made it, and an operator's grant to a user. A lapse keeps the row. */
@Entity('entitlements')
@Check('entitlements_one_owner', '(user_id IS NULL) <> (installation_id IS NULL)')
export class Entitlement {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Column({ name: 'user_id', type: 'uuid', nullable: true, unique: true })
  userId!: string | null;

  @ForeignKey(() => Installation, { onDelete: 'CASCADE' })
  @Column({ name: 'installation_id', type: 'uuid', nullable: true, unique: true })
  installationId!: string | null;

  @Column({ type: 'text' })
  plan!: Plan;

  @Column({ name: 'expires_at', type: 'timestamptz' })
  expiresAt!: Date;

  /** Null for a grant. */
  @Column({ type: 'text', nullable: true })
  receipt!: string | null;

  /** When to verify the receipt with the store again. */
  @Index()
  @Column({ name: 'verify_at', type: 'timestamptz', nullable: true })
  verifyAt!: Date | null;
}
