import type { ThrottlerStorage } from '@nestjs/throttler';
import type { Clock } from '../common/clock.js';
import { SECOND_MS } from '../common/units.js';
import type { AccountsRepository } from './accounts.repository.js';

/** Counts requests in fixed windows in PostgreSQL, so that a limit applies across servers and restarts. */
export class RateLimitStorage implements ThrottlerStorage {
  constructor(
    private readonly repository: AccountsRepository,
    private readonly clock: Clock,
  ) {}

  async increment(key: string, windowMs: number, limit: number): ReturnType<ThrottlerStorage['increment']> {
    const nowMs = this.clock.getTimeMs();
    const { requestCount, expiresAt } = await this.repository.incrementCounter(
      key,
      new Date(nowMs),
      new Date(nowMs + windowMs),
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
