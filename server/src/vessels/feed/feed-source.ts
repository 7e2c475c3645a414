import type { VesselReport } from '../vessel.js';

export interface ReportSink {
  addReport(report: VesselReport): void;
  countInvalidRecord(): void;
}

/** One form of the vessel feed. It hands what it reads to a `ReportSink`. */
export interface FeedSource {
  readonly readIntervalMs: number;
  /** Polls the feed, or checks and restores the connection to it. */
  readReports(signal: AbortSignal): Promise<void> | void;
  /** Stops reading until the next `readReports`. */
  closeConnection(): void;
}
