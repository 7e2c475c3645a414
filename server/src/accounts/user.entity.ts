import { Column, Entity, Index, PrimaryGeneratedColumn } from 'typeorm';

@Entity('users')
export class User {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** As typed at sign-up. */
  @Column({ type: 'text' })
  handle!: string;

  /** Deletion frees a handle at once, so the index leaves out deleted users. */
  @Index('users_normalized_handle_key', { unique: true, where: 'deleted_at IS NULL' })
  @Column({ name: 'normalized_handle', type: 'text' })
  normalizedHandle!: string;

  @Column({ name: 'password_hash', type: 'text' })
  passwordHash!: string;

  @Column({ name: 'created_at', type: 'timestamptz' })
  createdAt!: Date;

  /** Set from deletion until the purge. A query that shows one user's data to another must exclude these rows. */
  @Column({ name: 'deleted_at', type: 'timestamptz', nullable: true })
  deletedAt!: Date | null;
}
