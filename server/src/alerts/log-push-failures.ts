import type { Logger } from '@nestjs/common';
import { countBy } from 'es-toolkit';
import type { PushReceipt, PushTicket } from './push-sender.js';

/** Logs one line per reason, however large the batch. */
export function logPushFailures(logger: Logger, results: (PushTicket | PushReceipt)[]): void {
  const failures = results.filter((result) => 'reason' in result);
  for (const [reason, count] of Object.entries(countBy(failures, (failure) => failure.reason))) {
    logger.warn(`${count} pushes failed: ${reason}`);
  }
}
