import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { chunk, sortBy } from 'es-toolkit';
import PgBoss from 'pg-boss';
import type { EntityManager } from 'typeorm';
import { getErrorMessage } from '../common/errors.js';
import { MINUTE_MS } from '../common/units.js';
import { createPoolOptions } from '../database/connection-options.js';
import type { QueuedPush } from './alert-rows.js';

const QUEUE_NAME = 'alert-push';
/** One gateway request. */
export const MAX_JOB_PUSH_COUNT = 100;
/** How often pg-boss looks for the jobs of a server that stopped during a send. */
const MAINTENANCE_INTERVAL_S = 10;

const QUEUE_OPTIONS = {
  name: QUEUE_NAME,
  /** Never reached before the wake arrives, which is what ends the retries. */
  retryLimit: 200,
  retryDelay: 5,
  retryBackoff: true,
  /** Exceeds the timeout of a gateway request. */
  expireInSeconds: 30,
  retentionMinutes: 60,
};

export interface DatedPush extends QueuedPush {
  arrivalTime: Date;
}

export type PushJob = PgBoss.Job<{ pushes: QueuedPush[] }>;

export function createPgBoss(databaseUrl: string): PgBoss {
  // pg-boss passes these on to its `pg` pool, although its types omit them.
  const poolOptions: object = createPoolOptions();
  return new PgBoss({
    ...poolOptions,
    max: 2,
    connectionString: databaseUrl,
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_S,
    deleteAfterHours: 1,
  });
}

/** The pg-boss queue of pushes. A method that takes a `manager` joins its transaction. */
@Injectable()
export class PushQueue implements OnApplicationShutdown {
  private readonly logger = new Logger(PushQueue.name);

  constructor(private readonly boss: PgBoss) {
    boss.on('error', (error) => this.logger.warn(`pg-boss failed: ${getErrorMessage(error)}`));
  }

  async startQueue(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE_NAME, QUEUE_OPTIONS);
    // `createQueue` leaves the options of an existing queue unchanged.
    await this.boss.updateQueue(QUEUE_NAME, QUEUE_OPTIONS);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.boss.stop();
  }

  /** Groups the pushes into jobs by arrival time. The job with the soonest wake has the highest priority. */
  async addPushes(manager: EntityManager, pushes: DatedPush[]): Promise<void> {
    if (pushes.length === 0) return;
    const jobs = chunk(sortBy(pushes, ['arrivalTime']), MAX_JOB_PUSH_COUNT).map((jobPushes) => ({
      name: QUEUE_NAME,
      priority: -Math.floor(
        Math.min(...jobPushes.map(({ arrivalTime }) => arrivalTime.getTime())) / MINUTE_MS,
      ),
      data: { pushes: jobPushes.map(({ alertId, installationId }) => ({ alertId, installationId })) },
    }));
    await this.boss.insert(jobs, { db: toDatabase(manager) });
  }

  /** A fetched job that is neither deleted nor failed expires, and is then retried. */
  fetchJobs(batchSize: number, shouldIgnoreBackoff: boolean): Promise<PushJob[]> {
    return this.boss.fetch(QUEUE_NAME, { batchSize, ignoreStartAfter: shouldIgnoreBackoff });
  }

  async deleteJob(manager: EntityManager, jobId: string): Promise<void> {
    await this.boss.deleteJob(QUEUE_NAME, jobId, { db: toDatabase(manager) });
  }

  /** Schedules the job again, with exponential backoff. */
  async failJob(manager: EntityManager, jobId: string): Promise<void> {
    await this.boss.fail(QUEUE_NAME, jobId, {}, { db: toDatabase(manager) });
  }

  countWaitingJobs(): Promise<number> {
    return this.boss.getQueueSize(QUEUE_NAME);
  }
}

function toDatabase({ queryRunner }: EntityManager): PgBoss.Db {
  if (!queryRunner) throw new Error('PushQueue needs the manager of a transaction');
  return {
    executeSql: async (sql, values) => ({ rows: (await queryRunner.query(sql, values, true)).records }),
  };
}
