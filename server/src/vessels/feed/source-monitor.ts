import { medianBy, round } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, SECOND_MS } from '../../common/units.js';
import type { RejectionCause, SourceHealth } from '../../reception/feed-status.schemas.js';

const MAX_SAMPLED_VESSEL_COUNT = 100;
const MAX_SAMPLE_AGE_MS = 10 * MINUTE_MS;

/** The median of each vessel's latest value, which neither a backlog nor a few wrong clocks change. */
class VesselMedian {
  private readonly samples = new LRUCache<number, { valueMs: number; timeMs: number }>({
    max: MAX_SAMPLED_VESSEL_COUNT,
  });

  setValue(mmsi: number, valueMs: number, nowMs: number): void {
    this.samples.set(mmsi, { valueMs, timeMs: nowMs });
  }

  getSeconds(nowMs: number): number | null {
    const samples = [...this.samples.values()].filter(({ timeMs }) => nowMs - timeMs <= MAX_SAMPLE_AGE_MS);
    return samples.length === 0 ? null : round(medianBy(samples, ({ valueMs }) => valueMs) / SECOND_MS);
  }
}

/** Collects the state of one source, for the status route and `check-feed`. */
export class SourceMonitor {
  isConnected = false;
  lastError: string | null = null;
  readonly delay = new VesselMedian();
  readonly clockLead = new VesselMedian();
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

  getHealth(nowMs: number): SourceHealth {
    return {
      isConnected: this.isConnected,
      lastError: this.lastError,
      delayS: this.delay.getSeconds(nowMs),
      clockLeadS: this.clockLead.getSeconds(nowMs),
      acceptedCount: this.acceptedCount,
      rejectedCounts: { ...this.rejectedCounts },
    };
  }
}
