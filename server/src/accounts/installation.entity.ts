import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';
import { User } from './user.entity.js';

/** One copy of the app on one device. It outlives sign-in and sign-out. */
@Entity('installations')
export class Installation {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** SHA-256 of the anonymous token. */
  @Column({ name: 'token_hash', type: 'text', unique: true })
  tokenHash!: string;

  /** The user who is signed in here. */
  @Index()
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  @Column({ name: 'user_id', type: 'uuid', nullable: true })
  userId!: string | null;

  /** SHA-256 of that user's session token. */
  @Column({ name: 'session_token_hash', type: 'text', nullable: true, unique: true })
  sessionTokenHash!: string | null;

  /** The user who last signed in here. It outlives sign-out, for the sign-in limit of that user's handle. */
  @Index()
  @ForeignKey(() => User, { onDelete: 'SET NULL' })
  @Column({ name: 'last_user_id', type: 'uuid', nullable: true })
  lastUserId!: string | null;

  /** Accurate to a day. */
  @Column({ name: 'last_seen_at', type: 'timestamptz' })
  lastSeenAt!: Date;
}
