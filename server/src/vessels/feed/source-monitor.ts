import { median, round } from 'es-toolkit';
import { SECOND_MS } from '../../common/units.js';
import type { RejectionCause, SourceHealth } from '../../reception/feed-status.schemas.js';

const SAMPLE_COUNT = 101;

/** The median of the latest values, which a few vessels with wrong clocks do not change. */
class RecentMedian {
  private readonly valuesMs: number[] = [];
  private addedCount = 0;

  addValue(valueMs: number): void {
    this.valuesMs[this.addedCount % SAMPLE_COUNT] = valueMs;
    this.addedCount += 1;
  }

  getSeconds(): number | null {
    return this.addedCount === 0 ? null : round(median(this.valuesMs) / SECOND_MS);
  }
}

/** Collects the state of one source, for the status route and `check-feed`. */
export class SourceMonitor {
  isConnected = false;
  lastError: string | null = null;
  readonly delay = new RecentMedian();
  readonly clockLead = new RecentMedian();
  private acceptedCount = 0;
  private readonly rejectedCounts: Record<RejectionCause, number> = {
    duplicate: 0,
    outdated: 0,
    jump: 0,
    sharedMmsi: 0,
    uncovered: 0,
    wrongDate: 0,
    invalid: 0,
  };

  countRecord(outcome: 'accepted' | RejectionCause): void {
    if (outcome === 'accepted') this.acceptedCount += 1;
    else this.rejectedCounts[outcome] += 1;
  }

  getHealth(): SourceHealth {
    return {
      isConnected: this.isConnected,
      lastError: this.lastError,
      delayS: this.delay.getSeconds(),
      clockLeadS: this.clockLead.getSeconds(),
      acceptedCount: this.acceptedCount,
      rejectedCounts: { ...this.rejectedCounts },
    };
  }
}
