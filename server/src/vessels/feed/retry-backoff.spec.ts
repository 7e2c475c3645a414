import { describe, expect, it } from 'vitest';
import { RetryBackoff } from './retry-backoff.js';

function createBackoffAfterFailures(failureCount: number) {
  const backoff = new RetryBackoff();
  for (let index = 0; index < failureCount; index += 1) backoff.recordFailure(0);
  return backoff;
}

describe('RetryBackoff', () => {
  it.each([
    [1, 1000],
    [4, 8000],
    [20, 60_000],
  ])('after %i failures waits %i ms', (failureCount, delayMs) => {
    const backoff = createBackoffAfterFailures(failureCount);
    expect([backoff.isRetryDue(delayMs - 1), backoff.isRetryDue(delayMs)]).toEqual([false, true]);
  });

  it('resets the delay after a success', () => {
    const backoff = createBackoffAfterFailures(20);
    backoff.recordSuccess();
    backoff.recordFailure(0);
    expect(backoff.isRetryDue(1000)).toBe(true);
  });
});
