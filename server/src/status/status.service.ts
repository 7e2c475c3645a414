import { Injectable, Logger } from '@nestjs/common';
import { withTimeout } from 'es-toolkit';
import { AccuracyService } from '../accuracy/accuracy.service.js';
import { AlertMonitor } from '../alerts/alert-monitor.js';
import { getErrorMessage } from '../common/errors.js';
import { SECOND_MS } from '../common/units.js';
import { TimetableStore } from '../ferries/timetable-store.js';
import { FeedStatusService } from '../reception/feed-status.service.js';
import { JobRunner } from '../scheduler/job-runner.js';
import { WindService } from '../wind/wind.service.js';
import { findProblems } from './problems.js';
import type { ServerStatus, StatusReport } from './status.schemas.js';

/** Under the 10 s after which Prometheus abandons a scrape. */
const QUERY_TIMEOUT_MS = 5 * SECOND_MS;

@Injectable()
export class StatusService {
  private readonly logger = new Logger(StatusService.name);

  constructor(
    private readonly feed: FeedStatusService,
    private readonly timetables: TimetableStore,
    private readonly wind: WindService,
    private readonly alerts: AlertMonitor,
    private readonly accuracy: AccuracyService,
    private readonly jobRunner: JobRunner,
  ) {}

  async getStatus(): Promise<ServerStatus> {
    const [wind, alerts] = await Promise.all([
      this.queryStatus(() => this.wind.getStatus()),
      this.queryStatus(() => this.alerts.getStatus()),
    ]);
    const { isLeader, jobs } = this.jobRunner.getStatus();
    const report: StatusReport = {
      isLeader,
      ...this.feed.getStatus(),
      timetables: this.timetables.getStatus(),
      wind,
      // A former leader's last cycle says nothing about the current leader.
      alerts: alerts && { ...alerts, lastCycleAgeS: isLeader ? alerts.lastCycleAgeS : null },
      accuracy: this.accuracy.getReport(),
      jobs,
    };
    const problems = findProblems(report);
    return { status: problems.length === 0 ? 'ok' : 'degraded', problems, ...report };
  }

  /** Returns null on a failure, so that the rest is still reported during a database outage. */
  private queryStatus<Status>(query: () => Promise<Status>): Promise<Status | null> {
    return withTimeout(query, QUERY_TIMEOUT_MS).catch((error: unknown) => {
      this.logger.warn(`Status query failed: ${getErrorMessage(error)}`);
      return null;
    });
  }
}
