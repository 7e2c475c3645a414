import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { Installation } from '../accounts/installation.entity.js';
import type { HeightUnit } from './alert-message.js';

@Entity('push_devices')
export class PushDevice {
  @ForeignKey(() => Installation, { onDelete: 'CASCADE' })
  @PrimaryColumn({ name: 'installation_id', type: 'uuid' })
  installationId!: string;

  @Column({ type: 'text', unique: true })
  token!: string;

  @Column({ name: 'height_unit', type: 'text' })
  heightUnit!: HeightUnit;

  @Column({ name: 'registered_at', type: 'timestamptz' })
  registeredAt!: Date;
}
