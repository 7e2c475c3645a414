import { applyDecorators, UseGuards } from '@nestjs/common';
import { SkipThrottle, Throttle, ThrottlerGuard, type ThrottlerModuleOptions } from '@nestjs/throttler';
import type { DataSource } from 'typeorm';
import type { Clock } from '../common/clock.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { AccountsRepository } from './accounts.repository.js';
import { RateLimitStorage } from './rate-limit-storage.js';
import { getSignInTracker } from './sign-in-tracker.js';

export const MAX_SIGN_IN_COUNT_PER_HANDLE = 20;
export const HANDLE_WINDOW_MS = 15 * MINUTE_MS;

interface RateLimitOptions {
  /** Requests an hour from one client address. Mobile carriers put many riders behind one address. */
  perHour: number;
  /** Also counts by the `handle` of the body, against password guessing from many addresses. */
  isLimitedByHandle?: boolean;
}

/** Limits one route. The guard is not global, so the read routes never wait for a counter. */
export function RateLimit({ perHour, isLimitedByHandle = false }: RateLimitOptions): MethodDecorator {
  return applyDecorators(
    UseGuards(ThrottlerGuard),
    Throttle({ default: { limit: perHour } }),
    SkipThrottle({ handle: !isLimitedByHandle }),
  );
}

export function createThrottlerOptions(dataSource: DataSource, clock: Clock): ThrottlerModuleOptions {
  const repository = new AccountsRepository(dataSource.manager);
  return {
    storage: new RateLimitStorage(repository, clock),
    throttlers: [
      // RateLimit replaces this limit on every route that it guards.
      { name: 'default', ttl: HOUR_MS, limit: 0 },
      {
        name: 'handle',
        ttl: HANDLE_WINDOW_MS,
        limit: MAX_SIGN_IN_COUNT_PER_HANDLE,
        // Guards run before validation, so the body can have any shape.
        getTracker: ({ body, headers }) =>
          getSignInTracker(
            repository,
            typeof body?.handle === 'string' ? body.handle : '',
            headers.authorization,
          ),
      },
    ],
    errorMessage: (_context, { timeToExpire }) =>
      `Too many attempts. Try again in ${Math.ceil((timeToExpire * SECOND_MS) / MINUTE_MS)} min.`,
  };
}
