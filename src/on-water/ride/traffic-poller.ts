import type { Coordinate } from '@/geometry/coordinates';
import { getElapsedMs } from '@/on-water/elapsed-time';
import type { Traffic } from '@/on-water/types';
import { logFailure } from '@/storage/failure-log';
import { SECOND_MS } from '@/time/durations';
import { fetchTraffic } from './fetch-traffic';

/** Just under five updates, so that jitter in the fixes does not make it six. */
const POLL_INTERVAL_MS = 4.5 * SECOND_MS;

/** Keeps the latest traffic. It has no timer of its own: each update of the ride calls `pollIfDue`. */
export class TrafficPoller {
  traffic: Traffic | null = null;
  hasRequestFailed = false;
  private readonly abortController = new AbortController();
  private requestedAtMs = -Infinity;
  private isRequesting = false;

  constructor(private readonly onFirstTraffic: () => void) {}

  async pollIfDue(position: Coordinate, nowMs: number): Promise<void> {
    if (this.isRequesting || getElapsedMs(this.requestedAtMs, nowMs) < POLL_INTERVAL_MS) return;
    const { signal } = this.abortController;
    const hadTraffic = this.traffic !== null;
    this.isRequesting = true;
    this.requestedAtMs = nowMs;
    try {
      this.traffic = await fetchTraffic(position, signal);
      this.hasRequestFailed = false;
    } catch (error) {
      // The last ships stay and are advanced. Their age raises the warning.
      if (!signal.aborted && !this.hasRequestFailed) logFailure('Fetch on-water traffic', error);
      this.hasRequestFailed = true;
    } finally {
      this.isRequesting = false;
    }
    if (!hadTraffic && this.traffic && !signal.aborted) this.onFirstTraffic();
  }

  stopPolling(): void {
    this.abortController.abort();
  }
}
