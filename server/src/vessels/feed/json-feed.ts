import { setImmediate } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import type { Clock } from '../../common/clock.js';
import { downloadBody } from '../../common/download.js';
import { SECOND_MS } from '../../common/units.js';
import type { FeedSource, ReportSink } from './feed-source.js';
import { assertFeedFormat, parseJsonRecord } from './json-record.js';
import { RetryBackoff } from './retry-backoff.js';

/** About 50,000 records. */
export const MAX_FEED_BODY_BYTES = 10_000_000;
const POLL_INTERVAL_MS = 10 * SECOND_MS;
const POLL_TIMEOUT_MS = 20 * SECOND_MS;
/** Requests are answered between batches. */
const BATCH_RECORD_COUNT = 1000;

/** Polls an address that returns a JSON array of vessels. */
export class JsonFeed implements FeedSource {
  readonly readIntervalMs = POLL_INTERVAL_MS;
  private readonly backoff = new RetryBackoff();

  constructor(
    private readonly url: string,
    private readonly sink: ReportSink,
    private readonly clock: Clock,
  ) {}

  async readReports(signal: AbortSignal): Promise<void> {
    if (!this.backoff.isRetryDue(this.clock.getTimeMs())) return;
    const records = await this.fetchRecords(signal).catch((error: unknown) => {
      this.backoff.recordFailure(this.clock.getTimeMs());
      throw error;
    });
    this.backoff.recordSuccess();
    for (const batch of chunk(records, BATCH_RECORD_COUNT)) {
      for (const record of batch) {
        const report = parseJsonRecord(record);
        if (report) this.sink.addReport(report);
        else this.sink.countInvalidRecord();
      }
      await setImmediate();
    }
  }

  /** A poll holds no connection between reads. */
  closeConnection(): void {}

  private async fetchRecords(signal: AbortSignal): Promise<unknown[]> {
    const body = await downloadBody(this.url, {
      maxBytes: MAX_FEED_BODY_BYTES,
      timeoutMs: POLL_TIMEOUT_MS,
      signal,
    });
    const records: unknown = JSON.parse(new TextDecoder().decode(body));
    if (!Array.isArray(records)) throw new Error('Response body is not a JSON array');
    assertFeedFormat(records);
    return records;
  }
}
