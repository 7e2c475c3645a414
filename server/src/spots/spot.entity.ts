import { Check, Column, Entity, ForeignKey, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import { User } from '../accounts/user.entity.js';
import type { SpotFilters } from './spot-filters.js';
import type { SpotInput } from './spots.schemas.js';

/** Owned by a user, or by a signed-out installation while the spot's alerts are on. */
@Entity('spots')
@Unique(['userId', 'clientId'])
@Unique(['installationId', 'clientId'])
@Check('spots_one_owner', '(user_id IS NULL) <> (installation_id IS NULL)')
export class Spot {
  /** For foreign keys only. The API uses `clientId`. */
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** The app's id. It is unique only per owner, because an installation can have a copy of an account's spot. */
  @Column({ name: 'client_id', type: 'uuid' })
  clientId!: string;

  @ForeignKey(() => User, { onDelete: 'CASCADE' })
  @Column({ name: 'user_id', type: 'uuid', nullable: true })
  userId!: string | null;

  @ForeignKey(() => Installation, { onDelete: 'CASCADE' })
  @Column({ name: 'installation_id', type: 'uuid', nullable: true })
  installationId!: string | null;

  @Column({ type: 'text' })
  name!: string;

  @Column({ type: 'double precision' })
  lat!: number;

  @Column({ type: 'double precision' })
  lon!: number;

  @Column({ type: 'text' })
  source!: SpotInput['source'];

  @Column({ name: 'tide_station_id', type: 'text', nullable: true })
  tideStationId!: string | null;

  @Column({ name: 'sort_order', type: 'integer' })
  order!: number;

  @Column({ type: 'double precision' })
  correction!: number;

  @Column({ name: 'arrival_offset_minutes', type: 'double precision', default: 0 })
  arrivalOffsetMinutes!: number;

  @Column({ name: 'travel_minutes', type: 'smallint', nullable: true })
  travelMinutes!: number | null;

  @Column({ type: 'jsonb' })
  filters!: SpotFilters;
}
