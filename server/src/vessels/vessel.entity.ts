import { Column, Entity, Index, PrimaryColumn } from 'typeorm';
import type { VesselType } from './vessel.js';

/** The position columns that the latest state and the history share. */
abstract class PositionColumns {
  @Column('double precision')
  lat!: number;

  @Column('double precision')
  lon!: number;

  @Column('real', { nullable: true })
  sog!: number | null;

  @Column('real', { nullable: true })
  cog!: number | null;

  @Column('real', { nullable: true })
  heading!: number | null;
}

@Entity('vessels')
export class VesselEntity extends PositionColumns {
  @PrimaryColumn('integer')
  mmsi!: number;

  @Column('timestamptz')
  time!: Date;

  @Column('text', { nullable: true })
  name!: string | null;

  @Column('text')
  type!: VesselType;

  @Column('real', { name: 'length_m', nullable: true })
  lengthM!: number | null;

  @Column('real', { name: 'beam_m', nullable: true })
  beamM!: number | null;

  @Column('real', { name: 'antenna_to_bow_m', nullable: true })
  antennaToBowM!: number | null;

  @Column('real', { name: 'antenna_to_port_m', nullable: true })
  antennaToPortM!: number | null;

  @Column('smallint', { name: 'ais_ship_type', nullable: true })
  aisShipType!: number | null;

  @Column('real', { name: 'draught_m', nullable: true })
  draughtM!: number | null;

  @Column('text', { nullable: true })
  destination!: string | null;

  @Column('smallint', { name: 'navigational_status', nullable: true })
  navigationalStatus!: number | null;

  /** Whether the vessel was seen to serve an imported ferry route. */
  @Column('boolean', { name: 'serves_ferry_route', default: false })
  servesFerryRoute!: boolean;

  /** Increases with each write, so that a server reads only the rows that changed. */
  @Column({ type: 'bigint', generated: 'increment' })
  revision!: string;
}

@Entity('vessel_fixes')
// On the latitude band, time and longitude. TypeORM cannot declare an index on an expression.
@Index('vessel_fixes_by_area', { synchronize: false })
export class VesselFixEntity extends PositionColumns {
  @PrimaryColumn('integer')
  mmsi!: number;

  @Index()
  @PrimaryColumn('timestamptz')
  time!: Date;
}
