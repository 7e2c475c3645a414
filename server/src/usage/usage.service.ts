import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { getLocalDate } from '../common/time-zones.js';
import { DAY_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { UsageTotal } from './usage-total.entity.js';
import type { UsageReport } from './usage.schemas.js';

export const USAGE_RETENTION_MS = 730 * DAY_MS;

@Injectable()
export class UsageService {
  constructor(
    @InjectRepository(UsageTotal) private readonly totals: Repository<UsageTotal>,
    private readonly clock: Clock,
  ) {}

  async addCounts({ counts }: UsageReport): Promise<void> {
    // ORDER BY makes concurrent reports lock their rows in the same order, which rules out a deadlock.
    await this.totals.query(
      `INSERT INTO usage_totals (date, event, event_count)
       SELECT $1::date, event, sum(count) FROM jsonb_to_recordset($2) AS report(event text, count integer)
       GROUP BY event ORDER BY event
       ON CONFLICT (date, event) DO UPDATE SET event_count = usage_totals.event_count + excluded.event_count`,
      [getLocalDate(this.clock.getTimeMs(), 'UTC'), JSON.stringify(counts)],
    );
  }

  @Job({ name: 'purge-usage', intervalMs: DAY_MS, isLeaderOnly: true })
  async purgeTotals(): Promise<void> {
    await this.totals.delete({
      date: LessThan(getLocalDate(this.clock.getTimeMs() - USAGE_RETENTION_MS, 'UTC')),
    });
  }
}
