import { Injectable } from '@nestjs/common';
import { DataSource, IsNull, LessThan, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { Installation } from './installation.entity.js';
import { RateLimitCounter } from './rate-limit-counter.entity.js';
import { User } from './user.entity.js';

export const PURGE_INTERVAL_MS = HOUR_MS;
/** Over a year, so that a rider who returns each season stays signed in. */
export const INSTALLATION_RETENTION_MS = 400 * DAY_MS;

/** Deletes users, installations and counters. Foreign keys cascade to every row that they own. */
@Injectable()
export class AccountsCleanup {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  @Job({ name: 'purge-accounts', intervalMs: PURGE_INTERVAL_MS, isLeaderOnly: true })
  async purgeRows(): Promise<void> {
    const { manager } = this.dataSource;
    const nowMs = this.clock.getTimeMs();
    await manager.delete(User, { deletedAt: Not(IsNull()) });
    await manager.delete(Installation, { lastSeenAt: LessThan(new Date(nowMs - INSTALLATION_RETENTION_MS)) });
    await manager.delete(RateLimitCounter, { expiresAt: LessThan(new Date(nowMs)) });
  }
}
