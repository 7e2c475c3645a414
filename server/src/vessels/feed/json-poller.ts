import { attempt } from 'es-toolkit';
import type { Clock } from '../../common/clock.js';
import { downloadBody } from '../../common/download.js';
import { getErrorMessage } from '../../common/errors.js';
import { forEachInSlices } from '../../common/event-loop.js';
import { SECOND_MS } from '../../common/units.js';
import { IntervalTimer } from '../../scheduler/interval-timer.js';
import type { VesselReport } from '../vessel.js';
import type { FeedReader, ReaderListener } from './feed-reader.js';
import { estimateClockLeadMs } from './fix-timer.js';
import { assertFeedFormat, parseJsonRecord } from './json-record.js';
import { RetryBackoff } from './retry-backoff.js';
import type { SourceSettings } from './source-settings.js';

/** About 50,000 records. */
export const MAX_FEED_BODY_BYTES = 10_000_000;
const POLL_TIMEOUT_MS = 20 * SECOND_MS;

/** Polls an address that returns a JSON array of vessels. */
export class JsonPoller implements FeedReader {
  private readonly backoff = new RetryBackoff();
  private readonly timer: IntervalTimer;
  private activePoll: { controller: AbortController; completion: Promise<void> } | null = null;

  constructor(
    private readonly settings: SourceSettings,
    private readonly listener: ReaderListener,
    private readonly clock: Clock,
  ) {
    this.timer = new IntervalTimer(settings.pollIntervalMs);
  }

  startReading(): void {
    const nowMs = this.clock.getTimeMs();
    if (this.activePoll || !this.backoff.isRetryDue(nowMs) || !this.timer.restartIfDue(nowMs)) return;
    const controller = new AbortController();
    const completion = this.poll(controller.signal).finally(() => (this.activePoll = null));
    this.activePoll = { controller, completion };
  }

  markDue(): void {
    this.timer.markDue();
  }

  async waitForPoll(): Promise<void> {
    await this.activePoll?.completion;
  }

  stopReading(): void {
    this.activePoll?.controller.abort();
    this.markDue();
  }

  private async poll(signal: AbortSignal): Promise<void> {
    try {
      const reports = await this.fetchReports(signal);
      this.backoff.recordSuccess();
      this.listener.recordConnection();
      const clockLeadMs = estimateClockLeadMs(reports, this.clock.getTimeMs());
      await forEachInSlices(reports, (report) => this.listener.addReport(report, clockLeadMs));
    } catch (error) {
      if (signal.aborted) return;
      this.backoff.recordFailure(this.clock.getTimeMs());
      this.listener.recordFailure(getErrorMessage(error));
    }
  }

  private async fetchReports(signal: AbortSignal): Promise<VesselReport[]> {
    const limits = { maxBytes: MAX_FEED_BODY_BYTES, timeoutMs: POLL_TIMEOUT_MS, signal };
    const records = parseArray(await downloadBody(this.settings.url, limits));
    assertFeedFormat(records);
    const reports: VesselReport[] = [];
    await forEachInSlices(records, (record) => {
      const report = parseJsonRecord(record);
      if (report) reports.push(report);
      else this.listener.countInvalidRecord();
    });
    return reports;
  }
}

/** The error of `JSON.parse` quotes the body, which can contain the key. */
function parseArray(body: Buffer): unknown[] {
  const [, value] = attempt((): unknown => JSON.parse(new TextDecoder().decode(body)));
  if (!Array.isArray(value)) throw new Error('Response body is not a JSON array');
  return value;
}
