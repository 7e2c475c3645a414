import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { ModelForecast } from './open-meteo.js';

export interface StoredModelForecast extends ModelForecast {
  /** When the server first received these values. Open-Meteo's response has no run time. */
  issuedAtMs: number;
}

/** A grid point with its latest forecast. Nearby spots share one. */
@Entity('wind_points')
export class WindPoint {
  /** `lat,lon` of the grid point. */
  @PrimaryColumn({ type: 'text' })
  id!: string;

  @Column({ type: 'double precision' })
  lat!: number;

  @Column({ type: 'double precision' })
  lon!: number;

  /** Whether a spot in coverage has requested it. Only such a point is refreshed in the background. */
  @Column({ name: 'is_covered', type: 'boolean', default: true })
  isCovered!: boolean;

  @Column({ name: 'created_at', type: 'timestamptz', default: () => 'now()' })
  createdAt!: Date;

  @Column({ name: 'requested_at', type: 'timestamptz' })
  requestedAt!: Date;

  /** The last download, whether or not it succeeded. */
  @Column({ name: 'attempted_at', type: 'timestamptz' })
  attemptedAt!: Date;

  @Column({ name: 'fetched_at', type: 'timestamptz' })
  fetchedAt!: Date;

  @Column({ type: 'jsonb' })
  models!: StoredModelForecast[];
}
