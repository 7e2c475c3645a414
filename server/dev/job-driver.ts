import type { INestApplicationContext } from '@nestjs/common';
import { sortBy } from 'es-toolkit';
import { Clock } from '../src/common/clock.js';
import { ForecastCycle } from '../src/forecast-cycle/forecast-cycle.js';
import { type DiscoveredJob, JobRunner } from '../src/scheduler/job-runner.js';
import { LeaderElection } from '../src/scheduler/leader-election.js';
import { FeedIngester } from '../src/vessels/feed/feed-ingester.js';

/** The jobs that supply the forecast cycle, the cycle, and the jobs that use its results. The others run after. */
const DATA_FLOW_JOB_NAMES = [
  'read-vessel-sources',
  'refresh-ferry-timetables',
  'refresh-wind-points',
  'import-buoy-readings',
  'verify-renewals',
  'load-ferry-timetables',
  'load-imported-places',
  'load-transits',
  'forecast-cycle',
  'load-recent-tracks',
  'deliver-pushes',
];

/** Runs the production jobs by the injected clock, which system timers do not follow, and waits for each. */
export class JobDriver {
  private readonly dueTimesMs = new Map<string, number>();

  constructor(private readonly app: INestApplicationContext) {}

  /** Runs each job whose interval has elapsed. */
  async runDueJobs(): Promise<void> {
    const runner = this.app.get(JobRunner);
    const clock = this.app.get(Clock);
    const election = this.app.get(LeaderElection);
    await election.tryAcquireLock();
    const isLeader = election.isLeader();
    // A poll that a timer started has read the feed at an earlier time.
    await this.app.get(FeedIngester).waitForPolls();
    for (const job of sortBy(runner.jobs, [getRunOrder])) {
      await runner.waitForJob(job);
      const isDue = clock.getTimeMs() >= (this.dueTimesMs.get(job.name) ?? -Infinity);
      if (!isDue || (job.isLeaderOnly && !isLeader)) continue;
      this.dueTimesMs.set(job.name, clock.getTimeMs() + job.intervalMs);
      // No timer renews the lock here, so it can time out during a slow job.
      if (isLeader && !election.isLeader()) await election.tryAcquireLock();
      await runner.runJob(job);
      if (job.name === 'read-vessel-sources') await this.app.get(FeedIngester).waitForPolls();
    }
  }

  /** Reads the sources, forecasts and sends alerts now, whatever their intervals. */
  async runCycle(): Promise<void> {
    for (const name of DATA_FLOW_JOB_NAMES) this.dueTimesMs.delete(name);
    this.app.get(FeedIngester).markSourcesDue();
    this.app.get(ForecastCycle).markStepsDue();
    await this.runDueJobs();
  }
}

function getRunOrder({ name }: DiscoveredJob): number {
  return DATA_FLOW_JOB_NAMES.includes(name) ? DATA_FLOW_JOB_NAMES.indexOf(name) : DATA_FLOW_JOB_NAMES.length;
}
