import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { DAY_MS, HOUR_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { AccountsRepository } from './accounts.repository.js';

export const PURGE_INTERVAL_MS = HOUR_MS;
/** Over a year, so that a rider who returns each season stays signed in. */
export const INSTALLATION_RETENTION_MS = 400 * DAY_MS;

/** Deletes users, installations and counters. Foreign keys cascade to every row that they own. */
@Injectable()
export class AccountsCleanup {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly clock: Clock,
  ) {}

  @Job({ name: 'purge-accounts', intervalMs: PURGE_INTERVAL_MS, isLeaderOnly: true })
  async purgeRows(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    await this.repository.deleteMarkedUsers();
    await this.repository.deleteInstallationsSeenBefore(new Date(nowMs - INSTALLATION_RETENTION_MS));
    await this.repository.deleteCountersExpiredBefore(new Date(nowMs));
  }
}
