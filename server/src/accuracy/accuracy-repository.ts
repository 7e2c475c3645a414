import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, Repository } from 'typeorm';
import { StoredAccuracyTotals } from './accuracy-totals.entity.js';
import type { AccuracyTotals } from './accuracy-totals.js';

@Injectable()
export class AccuracyRepository {
  constructor(
    @InjectRepository(StoredAccuracyTotals) private readonly totals: Repository<StoredAccuracyTotals>,
  ) {}

  findTotals(): Promise<AccuracyTotals[]> {
    return this.totals.find();
  }

  /** Replaces the rows with the same date, region and lead. */
  async saveTotals(totals: AccuracyTotals[]): Promise<void> {
    await this.totals.upsert(totals, ['date', 'regionId', 'leadMin']);
  }

  async deleteTotalsBefore(date: string): Promise<void> {
    await this.totals.delete({ date: LessThan(date) });
  }
}
