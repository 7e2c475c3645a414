import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import pg from 'pg';
import { getErrorMessage } from '../common/errors.js';
import { SECOND_MS } from '../common/units.js';
import { CONNECT_TIMEOUT_MS } from '../database/connection-options.js';
import type { Settings } from '../settings/settings.js';

/** PostgreSQL releases the lock of a leader that has sent nothing for this long: a stopped process or a lost host. */
const LEADER_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Elects one leader among the servers that share a database. The leader holds a session-level advisory
 * lock, which PostgreSQL releases when the leader's connection ends.
 */
@Injectable()
export class LeaderElection implements OnApplicationShutdown {
  private readonly logger = new Logger(LeaderElection.name);
  private client: pg.Client | null = null;
  private hasLock = false;
  private pendingAttempt: Promise<void> | null = null;

  constructor(private readonly config: ConfigService<Settings, true>) {}

  isLeader(): boolean {
    return this.hasLock;
  }

  /** Takes the lock if it is free. Concurrent calls share one attempt. */
  tryAcquireLock(): Promise<void> {
    this.pendingAttempt ??= this.queryLock().finally(() => (this.pendingAttempt = null));
    return this.pendingAttempt;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pendingAttempt;
    await this.disconnect();
  }

  private async queryLock(): Promise<void> {
    try {
      const client = this.client ?? (await this.connect());
      // The leader repeats the query too: it fails when the connection, and with it the lock, is gone.
      const { rows } = await client.query<{ hasLock: boolean }>(
        `SELECT $1::boolean OR pg_try_advisory_lock(hashtext('wakefront.leader')) AS "hasLock"`,
        [this.hasLock],
      );
      const hasLock = rows[0]?.hasLock ?? false;
      if (hasLock && !this.hasLock) this.logger.log('This server is now the leader');
      this.hasLock = hasLock;
    } catch (error) {
      this.logger.warn(`Leader lock query failed: ${getErrorMessage(error)}`);
      await this.disconnect();
    }
  }

  private async connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: this.config.get('DATABASE_URL', { infer: true }),
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => {
      if (this.client !== client) return;
      this.logger.warn(`Leader lock connection lost: ${getErrorMessage(error)}`);
      void this.disconnect();
    });
    await client.connect();
    await client.query(`SET idle_session_timeout = ${LEADER_TIMEOUT_MS}`);
    return client;
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.hasLock = false;
    await client?.end();
  }
}
