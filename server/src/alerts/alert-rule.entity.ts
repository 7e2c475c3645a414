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

  /** Has no effect while the spot has no `travelMinutes`. */
  @Column({ name: 'counts_from_leave_time', type: 'boolean', default: false })
  countsFromLeaveTime!: boolean;

  @Column({ name: 'snooze_until', type: 'timestamptz', nullable: true })
  snoozeUntil!: Date | null;

  /** HH:mm in `timeZone`. */
  @Column({ name: 'quiet_start', type: 'text', nullable: true })
  quietStart!: string | null;

  @Column({ name: 'quiet_end', type: 'text', nullable: true })
  quietEnd!: string | null;

  @Column({ name: 'daily_limit', type: 'smallint' })
  dailyLimit!: number;

  /** The IANA zone of the quiet hours and of the daily limit. */
  @Column({ name: 'time_zone', type: 'text' })
  timeZone!: string;
}
