import { Column, Entity, PrimaryColumn } from 'typeorm';

/** `refresh` is the background job. The others are downloads for a request inside and outside coverage. */
export type CallPurpose = 'refresh' | 'coverage' | 'worldwide';

/** The weighted calls that all servers made to the forecast source for one purpose on one UTC day. */
@Entity('wind_call_counts')
export class WindCallCount {
  @PrimaryColumn({ type: 'date' })
  day!: string;

  @PrimaryColumn({ type: 'text' })
  purpose!: CallPurpose;

  @Column({ name: 'weighted_count', type: 'double precision' })
  weightedCount!: number;
}
