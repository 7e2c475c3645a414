import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Spot } from '../spots/spot.entity.js';

/** Exists while a spot's alerts are on, also through a lapse. */
@Entity('alert_rules')
export class AlertRule {
  @ForeignKey(() => Spot, { onDelete: 'CASCADE' })
  @PrimaryColumn({ name: 'spot_id', type: 'uuid' })
  spotId!: string;

  @Column({ name: 'min_quality', type: 'smallint' })
  minQuality!: number;

  @Column({ name: 'lead_mins', type: 'smallint', array: true })
  leadMins!: number[];

  @Column({ name: 'snooze_until', type: 'timestamptz', nullable: true })
  snoozeUntil!: Date | null;

  /** HH:mm in `timeZone`. */
  @Column({ name: 'quiet_start', type: 'text', nullable: true })
  quietStart!: string | null;

  @Column({ name: 'quiet_end', type: 'text', nullable: true })
  quietEnd!: string | null;

  @Column({ name: 'daily_limit', type: 'smallint' })
  dailyLimit!: number;

  /** The device's IANA zone. */
  @Column({ name: 'time_zone', type: 'text' })
  timeZone!: string;
}
