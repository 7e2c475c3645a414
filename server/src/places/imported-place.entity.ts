import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { Place } from './places.schemas.js';

/** A GNIS feature near covered water. The operator owns these rows, and importing a feature again replaces it. */
@Entity('imported_places')
export class ImportedPlace {
  @PrimaryColumn({ name: 'feature_id', type: 'integer' })
  featureId!: number;

  @Column({ type: 'text' })
  name!: string;

  @Column({ type: 'text' })
  kind!: Place['kind'];

  @Column({ type: 'double precision' })
  lat!: number;

  @Column({ type: 'double precision' })
  lon!: number;

  @Column({ type: 'text', nullable: true })
  locality!: string | null;

  /** Random for each import, so that a running server can tell that the table has changed. */
  @Column({ name: 'import_id', type: 'uuid' })
  importId!: string;
}
