/** Spaces work that a more frequent job calls. It takes the time as a parameter and starts no system timer. */
export class IntervalTimer {
  private dueTimeMs = -Infinity;

  constructor(private readonly intervalMs: number) {}

  /** Returns whether the interval has elapsed, and if so starts the next one. */
  restartIfDue(nowMs: number): boolean {
    if (nowMs < this.dueTimeMs) return false;
    this.dueTimeMs = nowMs + this.intervalMs;
    return true;
  }

  markDue(): void {
    this.dueTimeMs = -Infinity;
  }
}
