import { Injectable, Logger } from '@nestjs/common';
import { AlertScheduler } from '../alerts/alert-scheduler.js';
import { Clock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { SECOND_MS } from '../common/units.js';
import { SailingTracker } from '../ferries/sailing-tracker.js';
import { ForecastService } from '../forecast/forecast.service.js';
import { PassageStore } from '../forecast/passage-store.js';
import { IntervalTimer } from '../scheduler/interval-timer.js';
import { Job } from '../scheduler/job.decorator.js';
import { LeaderElection } from '../scheduler/leader-election.js';
import { FeedIngester } from '../vessels/feed/feed-ingester.js';
import { VesselStore } from '../vessels/vessel-store.js';

const SAILING_INTERVAL_MS = 5 * SECOND_MS;
const ALERT_INTERVAL_MS = 15 * SECOND_MS;

/**
 * Turns received vessel reports into forecasts and queued alerts. Reading the sources and sending the pushes are
 * independent jobs, so that no step waits for an outside service.
 */
@Injectable()
export class ForecastCycle {
  private readonly logger = new Logger(ForecastCycle.name);
  private readonly sailingTimer = new IntervalTimer(SAILING_INTERVAL_MS);
  private readonly alertTimer = new IntervalTimer(ALERT_INTERVAL_MS);

  constructor(
    private readonly ingester: FeedIngester,
    private readonly vessels: VesselStore,
    private readonly sailings: SailingTracker,
    private readonly forecast: ForecastService,
    private readonly passages: PassageStore,
    private readonly alerts: AlertScheduler,
    private readonly leaderElection: LeaderElection,
    private readonly clock: Clock,
  ) {}

  @Job({ name: 'forecast-cycle', intervalMs: SECOND_MS, isLeaderOnly: false })
  async runCycle(signal: AbortSignal): Promise<void> {
    const isLeader = this.leaderElection.isLeader();
    const nowMs = this.clock.getTimeMs();

    if (isLeader) await this.runStep('save-reports', () => this.ingester.saveReports());
    else this.ingester.stopReading();
    await this.runStep('load-vessels', () => this.vessels.loadChanges());

    if (this.sailingTimer.restartIfDue(nowMs)) {
      if (isLeader) await this.runStep('assign-sailings', () => this.sailings.assignSailings());
      await this.runStep('load-sailings', () => this.sailings.loadAssignments());
    }

    await this.runStep('refresh-forecasts', () => this.forecast.refreshForecasts());
    if (isLeader) await this.runStep('save-passages', () => this.passages.saveChanges());
    else await this.runStep('load-passages', () => this.passages.loadChanges());

    if (isLeader && this.alertTimer.restartIfDue(nowMs)) {
      await this.runStep('decide-alerts', () => this.alerts.decideAlerts(signal));
    }
  }

  /** Makes the next cycle run every step, whatever its interval. */
  markStepsDue(): void {
    this.sailingTimer.markDue();
    this.alertTimer.markDue();
  }

  /** After a failure the later steps use the data in memory, so forecasts continue without the database. */
  private async runStep(name: string, step: () => Promise<void>): Promise<void> {
    try {
      await step();
    } catch (error) {
      this.logger.error(`Step ${name} failed: ${getErrorMessage(error)}`);
    }
  }
}
