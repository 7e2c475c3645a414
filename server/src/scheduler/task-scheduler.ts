import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { SECOND_MS } from '../common/units.js';
import { LeaderElection } from './leader-election.js';

const TICK_INTERVAL_MS = SECOND_MS;

/** The order in which data flows through the server. */
const TASK_STAGES = ['ingest', 'load', 'forecast', 'notify', 'cleanup'] as const;

export interface PeriodicTask {
  name: string;
  stage: (typeof TASK_STAGES)[number];
  intervalMs: number;
  /** Whether only the elected leader runs the task, rather than every server. */
  isLeaderOnly: boolean;
  /** `signal` aborts at shutdown. */
  run: (signal: AbortSignal) => Promise<void> | void;
}

interface TaskState {
  task: PeriodicTask;
  dueTimeMs: number;
  activeRun: Promise<void> | null;
}

/** Runs periodic tasks by the injected clock. A task never overlaps itself, and a slow one delays no other. */
@Injectable()
export class TaskScheduler implements OnModuleDestroy {
  private readonly logger = new Logger(TaskScheduler.name);
  private readonly shutdownController = new AbortController();
  private readonly states: TaskState[] = [];
  private timer: NodeJS.Timeout | undefined;
  private orderedRunCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly leaderElection: LeaderElection,
  ) {}

  registerTask(task: PeriodicTask): void {
    this.states.push({ task, dueTimeMs: -Infinity, activeRun: null });
    this.states.sort((a, b) => TASK_STAGES.indexOf(a.task.stage) - TASK_STAGES.indexOf(b.task.stage));
  }

  startTimer(): void {
    this.timer = setInterval(() => {
      void this.leaderElection.tryAcquireLock();
      // A task that the timer started now would run ahead of the earlier stages of `runDueTasks`.
      if (this.orderedRunCount > 0) return;
      for (const state of this.states) {
        if (this.isDue(state)) void this.startRun(state);
      }
    }, TICK_INTERVAL_MS);
  }

  /** Runs the due tasks one after another in stage order, so that each reads the results of those before it. */
  async runDueTasks(): Promise<void> {
    this.orderedRunCount += 1;
    try {
      await this.leaderElection.tryAcquireLock();
      for (const state of this.states) {
        while (state.activeRun) await state.activeRun;
        if (this.isDue(state)) await this.startRun(state);
      }
    } finally {
      this.orderedRunCount -= 1;
    }
  }

  /** Makes the tasks of the given stages due now, whatever their interval. */
  markStagesDue(stages: PeriodicTask['stage'][]): void {
    for (const state of this.states) {
      if (stages.includes(state.task.stage)) state.dueTimeMs = -Infinity;
    }
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.timer);
    this.shutdownController.abort();
    await Promise.all(this.states.map((state) => state.activeRun));
  }

  private isDue({ task, dueTimeMs, activeRun }: TaskState): boolean {
    const isAllowed = !task.isLeaderOnly || this.leaderElection.isLeader();
    return (
      isAllowed &&
      !activeRun &&
      !this.shutdownController.signal.aborted &&
      this.clock.getTimeMs() >= dueTimeMs
    );
  }

  private startRun(state: TaskState): Promise<void> {
    state.dueTimeMs = this.clock.getTimeMs() + state.task.intervalMs;
    state.activeRun = this.runTask(state.task).finally(() => (state.activeRun = null));
    return state.activeRun;
  }

  private async runTask(task: PeriodicTask): Promise<void> {
    try {
      await task.run(this.shutdownController.signal);
    } catch (error) {
      if (this.shutdownController.signal.aborted) return;
      this.logger.error(`Task ${task.name} failed: ${getErrorMessage(error)}`);
    }
  }
}
