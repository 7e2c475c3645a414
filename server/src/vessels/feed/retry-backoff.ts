import { MINUTE_MS, SECOND_MS } from '../../common/units.js';

const MIN_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;

/** Doubles the wait after each consecutive failure. It takes the time as a parameter and sets no timer. */
export class RetryBackoff {
  private delayMs = MIN_DELAY_MS;
  private retryTimeMs = 0;

  isRetryDue(nowMs: number): boolean {
    return nowMs >= this.retryTimeMs;
  }

  recordFailure(nowMs: number): void {
    this.retryTimeMs = nowMs + this.delayMs;
    this.delayMs = Math.min(2 * this.delayMs, MAX_DELAY_MS);
  }

  recordSuccess(): void {
    this.delayMs = MIN_DELAY_MS;
  }
}
