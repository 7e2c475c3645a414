import { Column, Entity, Index, PrimaryColumn } from 'typeorm';

/** A push that the gateway accepted and whose receipt has not been read. */
@Entity('pending_receipts')
export class PendingReceipt {
  /** The gateway's receipt id. */
  @PrimaryColumn({ type: 'text' })
  id!: string;

  @Column({ type: 'text' })
  token!: string;

  @Index()
  @Column({ name: 'sent_at', type: 'timestamptz' })
  sentAt!: Date;

  /** From the decision to `sentAt`. */
  @Column({ name: 'delay_s', type: 'real', default: 0 })
  delayS!: number;
}
