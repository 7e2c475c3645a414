import { Column, Entity, PrimaryColumn } from 'typeorm';

/** An NDBC station with its latest wind reading. */
@Entity('buoys')
export class Buoy {
  @PrimaryColumn({ type: 'text' })
  id!: string;

  @Column({ type: 'double precision' })
  lat!: number;

  @Column({ type: 'double precision' })
  lon!: number;

  @Column({ name: 'observed_at', type: 'timestamptz' })
  observedAt!: Date;

  @Column({ name: 'speed_kn', type: 'double precision' })
  speedKn!: number;

  @Column({ name: 'gust_kn', type: 'double precision', nullable: true })
  gustKn!: number | null;

  @Column({ name: 'direction_deg', type: 'double precision', nullable: true })
  directionDeg!: number | null;
}
