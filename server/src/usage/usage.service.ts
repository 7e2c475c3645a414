import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/time-zones.js';
import { DAY_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { UsageRepository } from './usage.repository.js';
import type { UsageReport } from './usage.schemas.js';

export const USAGE_RETENTION_MS = 730 * DAY_MS;

@Injectable()
export class UsageService {
  constructor(
    private readonly repository: UsageRepository,
    private readonly clock: Clock,
  ) {}

  async addCounts({ counts }: UsageReport): Promise<void> {
    await this.repository.addCounts(getLocalDate(this.clock.getTimeMs(), 'UTC'), counts);
  }

  @Job({ name: 'purge-usage', intervalMs: DAY_MS, isLeaderOnly: true })
  async purgeTotals(): Promise<void> {
    await this.repository.deleteTotalsBefore(
      getLocalDate(this.clock.getTimeMs() - USAGE_RETENTION_MS, 'UTC'),
    );
  }
}
