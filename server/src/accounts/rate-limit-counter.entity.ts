import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('rate_limit_counters')
export class RateLimitCounter {
  /** SHA-256 of the route and the client address, handle or installation. */
  @PrimaryColumn({ type: 'text' })
  key!: string;

  @Column({ name: 'request_count', type: 'integer' })
  requestCount!: number;

  @Column({ name: 'expires_at', type: 'timestamptz' })
  expiresAt!: Date;
}
