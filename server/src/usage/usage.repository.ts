import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { UsageTotal } from './usage-total.entity.js';
import type { UsageReport } from './usage.schemas.js';

/** A `date` is YYYY-MM-DD in UTC. */
@Injectable()
export class UsageRepository {
  constructor(@InjectRepository(UsageTotal) private readonly totals: Repository<UsageTotal>) {}

  async addCounts(date: string, counts: UsageReport['counts']): Promise<void> {
    // ORDER BY makes concurrent reports lock their rows in the same order, which rules out a deadlock.
    await this.totals.query(
      `INSERT INTO usage_totals (date, event, event_count)
       SELECT $1::date, event, sum(count) FROM jsonb_to_recordset($2) AS report(event text, count integer)
       GROUP BY event ORDER BY event
       ON CONFLICT (date, event) DO UPDATE SET event_count = usage_totals.event_count + excluded.event_count`,
      [date, JSON.stringify(counts)],
    );
  }

  async deleteTotalsBefore(date: string): Promise<void> {
    await this.totals.delete({ date: LessThan(date) });
  }
}
