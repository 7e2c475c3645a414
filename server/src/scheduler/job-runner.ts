import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { DiscoveryService, MetadataScanner, Reflector } from '@nestjs/core';
import { SchedulerRegistry } from '@nestjs/schedule';
import { getErrorMessage } from '../common/errors.js';
import { SECOND_MS } from '../common/units.js';
import { Job, type JobOptions } from './job.decorator.js';
import { LeaderElection } from './leader-election.js';

const ELECTION_INTERVAL_MS = SECOND_MS;

export interface DiscoveredJob extends JobOptions {
  handler: (signal: AbortSignal) => Promise<void> | void;
}

interface ActiveRun {
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs each `@Job` method on its own interval. A job never overlaps itself, and a slow one delays no other. */
@Injectable()
export class JobRunner implements OnModuleInit, OnModuleDestroy {
  readonly jobs: DiscoveredJob[] = [];
  private readonly logger = new Logger(JobRunner.name);
  private readonly activeRuns = new Map<DiscoveredJob, ActiveRun>();
  private readonly failureCounts = new Map<string, number>();
  private wasLeader = false;
  private isShuttingDown = false;

  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly reflector: Reflector,
    private readonly registry: SchedulerRegistry,
    private readonly leaderElection: LeaderElection,
  ) {}

  onModuleInit(): void {
    for (const { instance } of this.discovery.getProviders()) {
      if (!(instance instanceof Object)) continue;
      for (const methodName of this.scanner.getAllMethodNames(Object.getPrototypeOf(instance))) {
        const method = Reflect.get(instance, methodName);
        const options: JobOptions | undefined = this.reflector.get(Job, method);
        if (options) this.jobs.push({ ...options, handler: method.bind(instance) });
      }
    }
  }

  async onModuleDestroy(): Promise<void> {
    this.isShuttingDown = true;
    this.stopTimers();
    const runs = [...this.activeRuns.values()];
    for (const { controller } of runs) controller.abort();
    await Promise.all(runs.map(({ completion }) => completion));
  }

  getStatus(): { isLeader: boolean; jobs: { name: string; failureCount: number }[] } {
    return {
      isLeader: this.leaderElection.isLeader(),
      jobs: this.jobs.map(({ name }) => ({ name, failureCount: this.failureCounts.get(name) ?? 0 })),
    };
  }

  /** Runs every job now, and then on its interval. */
  startJobs(): void {
    this.startTimers();
    for (const job of this.jobs) void this.runJob(job);
  }

  startTimers(): void {
    if (this.isShuttingDown) return;
    this.addInterval('elect-leader', ELECTION_INTERVAL_MS, () => this.updateLeadership());
    for (const job of this.jobs) this.addInterval(job.name, job.intervalMs, () => this.runJob(job));
  }

  stopTimers(): void {
    for (const name of this.registry.getIntervals()) this.registry.deleteInterval(name);
  }

  /** Logs a failure and never rejects. While `job` is running, returns the completion of that run. */
  async runJob(job: DiscoveredJob): Promise<void> {
    if (this.isShuttingDown || (job.isLeaderOnly && !this.leaderElection.isLeader())) return;
    if (!this.activeRuns.has(job)) {
      const controller = new AbortController();
      const completion = this.callHandler(job, controller.signal).finally(() => this.activeRuns.delete(job));
      this.activeRuns.set(job, { controller, completion });
    }
    await this.waitForJob(job);
  }

  async waitForJob(job: DiscoveredJob): Promise<void> {
    await this.activeRuns.get(job)?.completion;
  }

  private addInterval(name: string, intervalMs: number, callback: () => Promise<void>): void {
    this.registry.addInterval(name, setInterval(callback, intervalMs));
  }

  /** A new leader runs its jobs at once, since a daily one would otherwise never run on a server restarted daily. */
  private async updateLeadership(): Promise<void> {
    await this.leaderElection.tryAcquireLock();
    const isLeader = this.leaderElection.isLeader();
    if (isLeader === this.wasLeader) return;
    this.wasLeader = isLeader;
    for (const job of this.jobs.filter(({ isLeaderOnly }) => isLeaderOnly)) {
      if (isLeader) void this.runJob(job);
      else this.activeRuns.get(job)?.controller.abort();
    }
  }

  private async callHandler(job: DiscoveredJob, signal: AbortSignal): Promise<void> {
    try {
      await job.handler(signal);
    } catch (error) {
      if (signal.aborted) return;
      this.failureCounts.set(job.name, (this.failureCounts.get(job.name) ?? 0) + 1);
      this.logger.error(`Job ${job.name} failed: ${getErrorMessage(error)}`);
    }
  }
}
