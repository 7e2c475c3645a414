import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { Clock } from '../../common/clock.js';
import { MINUTE_MS, SECOND_MS } from '../../common/units.js';
import { findCoverageRegion } from '../../geography/coverage.js';
import { IntervalTimer } from '../../scheduler/interval-timer.js';
import { Job } from '../../scheduler/job.decorator.js';
import type { Settings } from '../../settings/settings.js';
import type { VesselReport } from '../vessel.js';
import { FIX_RETENTION_MS } from '../vessel-history.js';
import { VesselRepository } from '../vessel-repository.js';
import { type ReportOutcome, VesselTracker } from '../vessel-tracker.js';
import type { FeedSource, ReportSink } from './feed-source.js';
import { JsonFeed } from './json-feed.js';
import { NmeaFeed } from './nmea-feed.js';

/** A fix dated later than this would outrank the true fixes that follow it. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const COUNT_LOG_INTERVAL_MS = 5 * MINUTE_MS;

export type RecordCounts = Record<ReportOutcome | 'invalid' | 'uncovered', number>;

/** Reads the vessel feed into the database while this server is the leader. */
@Injectable()
export class FeedIngester implements ReportSink, OnModuleDestroy {
  private readonly logger = new Logger(FeedIngester.name);
  private readonly source: FeedSource;
  private readonly readTimer: IntervalTimer;
  private readonly counts: RecordCounts = { accepted: 0, outdated: 0, jump: 0, invalid: 0, uncovered: 0 };
  /** Null while another server leads, because its writes would make this state obsolete. */
  private tracker: VesselTracker | null = null;

  constructor(
    config: ConfigService<Settings, true>,
    private readonly repository: VesselRepository,
    private readonly clock: Clock,
  ) {
    const url = new URL(config.get('VESSEL_FEED_URL', { infer: true }));
    this.source =
      url.protocol === 'tcp:' ? new NmeaFeed(url, this, clock) : new JsonFeed(url.href, this, clock);
    this.readTimer = new IntervalTimer(this.source.readIntervalMs);
  }

  onModuleDestroy(): void {
    this.source.closeConnection();
  }

  getRecordCounts(): RecordCounts {
    return { ...this.counts };
  }

  addReport(report: VesselReport): void {
    const { position } = report;
    const ageMs = position ? this.clock.getTimeMs() - position.timeMs : 0;
    if (ageMs < -MAX_CLOCK_SKEW_MS || ageMs > FIX_RETENTION_MS) this.counts.invalid += 1;
    else if (position && !findCoverageRegion(position)) this.counts.uncovered += 1;
    else if (this.tracker) this.counts[this.tracker.applyReport(report)] += 1;
  }

  countInvalidRecord(): void {
    this.counts.invalid += 1;
  }

  @Job({ name: 'read-vessel-sources', intervalMs: SECOND_MS, isLeaderOnly: true })
  async readSources(signal: AbortSignal): Promise<void> {
    if (!this.readTimer.restartIfDue(this.clock.getTimeMs())) return;
    this.tracker ??= new VesselTracker((await this.repository.findChangedVessels(0)).vessels);
    if (!signal.aborted) await this.source.readReports(signal);
  }

  /** Makes the next `readSources` read every source, whatever its interval. */
  markSourcesDue(): void {
    this.readTimer.markDue();
  }

  stopReading(): void {
    this.source.closeConnection();
    this.tracker = null;
    this.markSourcesDue();
  }

  @Job({ name: 'log-vessel-feed-counts', intervalMs: COUNT_LOG_INTERVAL_MS, isLeaderOnly: true })
  logRecordCounts(): void {
    this.logger.log(`Vessel feed records since start: ${JSON.stringify(this.counts)}`);
  }

  /** Writes the reports received since the last call. */
  async saveReports(): Promise<void> {
    const { tracker } = this;
    if (!tracker) return;
    const changes = tracker.takeChanges();
    try {
      await this.repository.saveChanges(changes);
    } catch (error) {
      tracker.restoreChanges(changes);
      throw error;
    }
  }
}
