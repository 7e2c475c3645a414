import { Column, Entity, PrimaryColumn } from 'typeorm';
import type { AccuracyTotals } from './accuracy-totals.js';

const PRIMARY_KEY_NAME = 'PK_accuracy_totals';

@Entity('accuracy_totals')
export class StoredAccuracyTotals implements AccuracyTotals {
  @PrimaryColumn({ type: 'date', primaryKeyConstraintName: PRIMARY_KEY_NAME })
  date!: string;

  @PrimaryColumn({ name: 'region_id', type: 'text', primaryKeyConstraintName: PRIMARY_KEY_NAME })
  regionId!: string;

  @PrimaryColumn({ name: 'lead_min', type: 'integer', primaryKeyConstraintName: PRIMARY_KEY_NAME })
  leadMin!: number;

  @Column({ name: 'forecast_count', type: 'integer' })
  forecastCount!: number;

  @Column({ name: 'accurate_count', type: 'integer' })
  accurateCount!: number;

  @Column({ name: 'unmarked_count', type: 'integer' })
  unmarkedCount!: number;

  @Column({ name: 'unmarked_true_count', type: 'integer' })
  unmarkedTrueCount!: number;

  @Column({ name: 'pass_count', type: 'integer' })
  passCount!: number;

  @Column({ name: 'inside_window_count', type: 'integer' })
  insideWindowCount!: number;

  @Column({ name: 'inside_counts_by_scale', type: 'integer', array: true })
  insideCountsByScale!: number[];
}
