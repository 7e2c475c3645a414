import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LessThan, MoreThanOrEqual, Repository } from 'typeorm';
import { StoredPassageLog } from './passage-log.entity.js';
import type { PassageLog } from './passages.js';

export type PassageLogEntry = [mmsi: number, log: PassageLog];

@Injectable()
export class ForecastRepository {
  constructor(
    @InjectRepository(StoredPassageLog) private readonly passageLogs: Repository<StoredPassageLog>,
  ) {}

  async savePassageLogs(entries: readonly PassageLogEntry[], nowMs: number): Promise<void> {
    const rows = entries.map(([mmsi, { passages, lastFixTimeMs }]) => ({
      mmsi,
      passages,
      lastFixTime: new Date(lastFixTimeMs),
      savedAt: new Date(nowMs),
    }));
    await this.passageLogs.upsert(rows, ['mmsi']);
  }

  async findPassageLogsSavedSince(timeMs: number): Promise<PassageLogEntry[]> {
    const rows = await this.passageLogs.findBy({ savedAt: MoreThanOrEqual(new Date(timeMs)) });
    return rows.map(({ mmsi, passages, lastFixTime }) => [
      mmsi,
      { passages, lastFixTimeMs: lastFixTime.getTime() },
    ]);
  }

  async deletePassageLogsSavedBefore(timeMs: number): Promise<void> {
    await this.passageLogs.delete({ savedAt: LessThan(new Date(timeMs)) });
  }
}
