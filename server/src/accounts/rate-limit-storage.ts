import type { ThrottlerStorage } from '@nestjs/throttler';
import type { DataSource } from 'typeorm';
import type { Clock } from '../common/clock.js';
import { SECOND_MS } from '../common/units.js';

/** Counts requests in fixed windows in PostgreSQL, so that a limit holds across servers and restarts. */
export class RateLimitStorage implements ThrottlerStorage {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async increment(key: string, windowMs: number, limit: number): ReturnType<ThrottlerStorage['increment']> {
    const nowMs = this.clock.getTimeMs();
    const [{ requestCount, expiresAt }] = await this.dataSource.query<
      [{ requestCount: number; expiresAt: Date }]
    >(
      `INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         request_count = CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
       RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
      [key, new Date(nowMs), new Date(nowMs + windowMs)],
    );
    const remainingS = Math.ceil((expiresAt.getTime() - nowMs) / SECOND_MS);
    return {
      totalHits: requestCount,
      timeToExpire: remainingS,
      isBlocked: requestCount > limit,
      timeToBlockExpire: remainingS,
    };
  }
}
