import { Clock } from '../src/common/clock.js';

/** Runs in real time from `startTimeMs`, and can be moved forward. */
export class AdjustableClock extends Clock {
  private offsetMs: number;

  constructor(startTimeMs: number) {
    super();
    this.offsetMs = startTimeMs - Date.now();
  }

  getTimeMs(): number {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
