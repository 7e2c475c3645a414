import { Column, Entity, PrimaryColumn } from 'typeorm';

/** How often an event was reported on one UTC date, by all riders together. */
@Entity('usage_totals')
export class UsageTotal {
  @PrimaryColumn({ type: 'date' })
  date!: string;

  @PrimaryColumn({ type: 'text' })
  event!: string;

  @Column({ name: 'event_count', type: 'bigint' })
  eventCount!: string;
}
