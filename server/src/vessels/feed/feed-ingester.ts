import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Clock } from '../../common/clock.js';
import { MINUTE_MS, SECOND_MS } from '../../common/units.js';
import type { SourceHealth } from '../../reception/feed-status.schemas.js';
import { MAX_LIVE_AGE_MS } from '../../reception/reception.js';
import { ReceptionRepository } from '../../reception/reception-repository.js';
import { Job } from '../../scheduler/job.decorator.js';
import type { Settings } from '../../settings/settings.js';
import { VesselRepository } from '../vessel-repository.js';
import { VesselTracker } from '../vessel-tracker.js';
import { FeedSource } from './feed-source.js';
import { listSourceProblems } from './source-problems.js';

/** Reads every source of the vessel feed into the database while this server is the leader. */
@Injectable()
export class FeedIngester implements BeforeApplicationShutdown {
  private readonly logger = new Logger(FeedIngester.name);
  /** Null while another server leads, because its writes would make this state obsolete. */
  private tracker: VesselTracker | null = null;
  private sources: FeedSource[] = [];

  constructor(
    private readonly config: ConfigService<Settings, true>,
    private readonly vesselRepository: VesselRepository,
    private readonly receptionRepository: ReceptionRepository,
    private readonly clock: Clock,
  ) {}

  /** Runs after the jobs have stopped, so that none reopens a connection. */
  beforeApplicationShutdown(): void {
    this.stopReading();
  }

  /** Does not wait for a poll, so that a slow source delays no other. */
  @Job({ name: 'read-vessel-sources', intervalMs: SECOND_MS, isLeaderOnly: true })
  async readSources(signal: AbortSignal): Promise<void> {
    if (!this.tracker) await this.createSources();
    if (signal.aborted) return;
    for (const { reader } of this.sources) reader.startReading();
  }

  /** Makes the next `readSources` poll every source, whatever its interval. */
  markSourcesDue(): void {
    for (const { reader } of this.sources) reader.markDue();
  }

  async waitForPolls(): Promise<void> {
    await Promise.all(this.sources.map(({ reader }) => reader.waitForPoll()));
  }

  stopReading(): void {
    for (const { reader } of this.sources) reader.stopReading();
    this.sources = [];
    this.tracker = null;
  }

  /** Returns the current state of the sources that this server reads. */
  getSourceHealths(): SourceHealth[] {
    return this.sources.map((source) => source.getHealth());
  }

  /** Writes the reports received since the last call. Vessels come first, so that no water is live without its ships. */
  async saveReports(): Promise<void> {
    const { tracker, sources } = this;
    if (!tracker) return;
    const updates = sources.map((source) => ({
      source,
      update: { name: source.name, health: source.getHealth(), ...source.reception.takeChanges() },
    }));
    const changes = tracker.takeChanges();
    try {
      await this.vesselRepository.saveChanges(changes);
      for (const { update } of updates)
        await this.receptionRepository.saveSource(update, this.clock.getTimeMs());
    } catch (error) {
      tracker.restoreChanges(changes);
      for (const { source, update } of updates) source.reception.restoreCells(update.cells);
      throw error;
    }
  }

  @Job({ name: 'log-vessel-source-problems', intervalMs: MINUTE_MS, isLeaderOnly: true })
  logProblems(): void {
    for (const source of this.sources) {
      const health = source.getHealth();
      // A failed connection is logged when it fails.
      if (!health.isConnected) continue;
      if (source.reception.hasFallenSilent(this.clock.getTimeMs())) {
        this.logger.warn(
          `Vessel source ${source.name}: No new fix inside coverage for ${MAX_LIVE_AGE_MS / MINUTE_MS} min.`,
        );
      }
      for (const problem of listSourceProblems(health))
        this.logger.warn(`Vessel source ${source.name}: ${problem}`);
    }
  }

  private async createSources(): Promise<void> {
    const sourceSettings = this.config.get('VESSEL_FEED_URL', { infer: true });
    if (sourceSettings[0]) await this.receptionRepository.assignMigratedCells(sourceSettings[0].name);
    const tracker = new VesselTracker((await this.vesselRepository.findChangedVessels(0)).vessels);
    this.tracker = tracker;
    this.sources = sourceSettings.map(
      (settings) =>
        new FeedSource(settings, tracker, this.clock, (reason) =>
          this.logger.warn(`Vessel source ${settings.name} failed: ${reason}`),
        ),
    );
  }
}
