import type { VesselReport } from '../vessel.js';

export interface ReaderListener {
  /** `clockLeadMs` is how far the source's clock is ahead, where a batch of reports shows it. */
  addReport(report: VesselReport, clockLeadMs?: number): void;
  countInvalidRecord(): void;
  recordConnection(): void;
  /** `reason` contains no key. */
  recordFailure(reason: string): void;
}

/** Reads one protocol, and passes what it reads to a `ReaderListener`. It starts no timer of its own. */
export interface FeedReader {
  /** Starts a poll that is due, or checks and restores the connection. Returns without waiting for either. */
  startReading(): void;
  /** Makes the next `startReading` poll, whatever the interval. */
  markDue(): void;
  /** Resolves when no poll is in progress. */
  waitForPoll(): Promise<void>;
  /** Stops reading until the next `startReading`. */
  stopReading(): void;
}
