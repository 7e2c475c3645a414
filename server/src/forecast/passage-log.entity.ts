import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { Passage } from './passages.js';

/** A vessel's passages of the last day. Prediction ids derive from them, so they outlive a restart. */
@Entity('passage_logs')
export class StoredPassageLog {
  @PrimaryColumn({ type: 'integer' })
  mmsi!: number;

  @Column({ type: 'jsonb' })
  passages!: Passage[];

  @Column({ name: 'last_fix_time', type: 'timestamptz' })
  lastFixTime!: Date;

  @Index()
  @Column({ name: 'saved_at', type: 'timestamptz' })
  savedAt!: Date;
}
