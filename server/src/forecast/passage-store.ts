import { Injectable, type OnModuleInit } from '@nestjs/common';
import { chunk, isEqual } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import { ForecastRepository } from './forecast.repository.js';
import type { Passage, PassageLog } from './passages.js';

/** Covers the day in which a wave can be rated, and the time that its wake traveled. */
const RETENTION_MS = 26 * HOUR_MS;
/** The time of the last fix is saved at this interval, which is enough to detect an hour's absence. */
const FIX_TIME_SAVE_INTERVAL_MS = 10 * MINUTE_MS;
/** Each load reads this far back again, for a slow commit or a leader whose clock is behind. */
const LOAD_OVERLAP_MS = 15 * SECOND_MS;
const SAVE_BATCH_ROW_COUNT = 200;

/** Every server derives passages from the same tracks. The leader saves them, and the others load its version. */
@Injectable()
export class PassageStore implements OnModuleInit {
  private readonly logs = new Map<number, PassageLog>();
  private readonly savedLogs = new Map<number, PassageLog>();
  private readonly changedMmsis = new Set<number>();
  private loadedAtMs = LOAD_OVERLAP_MS;

  constructor(
    private readonly repository: ForecastRepository,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.loadChanges();
  }

  getLog(mmsi: number): PassageLog | undefined {
    return this.logs.get(mmsi);
  }

  setLog(mmsi: number, passages: Passage[], lastFixTimeMs: number): void {
    const firstKeptIndex = passages.findLastIndex(({ startMs }) => startMs < lastFixTimeMs - RETENTION_MS);
    const log = { passages: passages.slice(Math.max(firstKeptIndex, 0)), lastFixTimeMs };
    this.logs.set(mmsi, log);

    const saved = this.savedLogs.get(mmsi);
    const isSaved =
      saved &&
      isEqual(saved.passages, log.passages) &&
      lastFixTimeMs - saved.lastFixTimeMs < FIX_TIME_SAVE_INTERVAL_MS;
    if (!isSaved) this.changedMmsis.add(mmsi);
  }

  async saveChanges(): Promise<void> {
    const changes = [...this.logs].filter(([mmsi]) => this.changedMmsis.has(mmsi));
    for (const batch of chunk(changes, SAVE_BATCH_ROW_COUNT)) {
      await this.repository.savePassageLogs(batch, this.clock.getTimeMs());
      for (const [mmsi, log] of batch) {
        this.savedLogs.set(mmsi, log);
        if (this.logs.get(mmsi) === log) this.changedMmsis.delete(mmsi);
      }
    }
  }

  async loadChanges(): Promise<void> {
    const nowMs = this.clock.getTimeMs();
    const entries = await this.repository.findPassageLogsSavedSince(this.loadedAtMs - LOAD_OVERLAP_MS);
    for (const [mmsi, log] of entries) {
      this.logs.set(mmsi, log);
      this.savedLogs.set(mmsi, log);
      this.changedMmsis.delete(mmsi);
    }
    this.loadedAtMs = nowMs;
  }

  @Job({ name: 'delete-old-passages', intervalMs: HOUR_MS, isLeaderOnly: false })
  async deleteOldLogs(): Promise<void> {
    const oldestKeptMs = this.clock.getTimeMs() - RETENTION_MS;
    for (const [mmsi, { lastFixTimeMs }] of this.logs) {
      if (lastFixTimeMs >= oldestKeptMs) continue;
      this.logs.delete(mmsi);
      this.savedLogs.delete(mmsi);
      this.changedMmsis.delete(mmsi);
    }
    await this.repository.deletePassageLogsSavedBefore(oldestKeptMs);
  }
}
