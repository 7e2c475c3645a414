import { Reflector } from '@nestjs/core';

export interface JobOptions {
  /** Appears in logs and metrics. */
  name: string;
  intervalMs: number;
  /** Whether only the elected leader runs the job, rather than every server. */
  isLeaderOnly: boolean;
}

/**
 * Marks a provider's method as a periodic job. The method receives an `AbortSignal`, which aborts at shutdown and,
 * for a leader-only job, when leadership is lost.
 */
export const Job = Reflector.createDecorator<JobOptions>();
