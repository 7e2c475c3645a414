import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

/** One route uses the event loop for about this long before the others get a turn. */
const SLICE_DURATION_MS = 3;
/** A slice that overran this is followed by a pause of its own length, which leaves half the time to other routes. */
const SLOW_SLICE_DURATION_MS = 8;
const MAX_PAUSE_MS = 100;
const MICROSECONDS_PER_MS = 1000;

/** Starts the requests of one route in time slices, round-robin by client. */
export class RouteQueue {
  /** The order of insertion is the round-robin order. */
  private readonly waitersByClient = new Map<string, (() => void)[]>();
  private isDraining = false;

  /** Resolves when the request may start. */
  waitForTurn(client: string): Promise<void> {
    return new Promise((resolve) => {
      this.waitersByClient.set(client, [...(this.waitersByClient.get(client) ?? []), resolve]);
      if (!this.isDraining) void this.drainQueue();
    });
  }

  private async drainQueue(): Promise<void> {
    this.isDraining = true;
    while (this.waitersByClient.size > 0) {
      await yieldToEventLoop();
      const durationMs = await this.runSlice();
      if (durationMs > SLOW_SLICE_DURATION_MS) await sleep(Math.min(durationMs, MAX_PAUSE_MS));
    }
    this.isDraining = false;
  }

  /** Returns the time that the started requests took until they finished or began to wait for I/O. */
  private async runSlice(): Promise<number> {
    const startMs = performance.now();
    const startUsage = process.cpuUsage();
    // A client that is inserted again comes up again at the end of this iteration.
    for (const [client, [startRequest, ...laterWaiters]] of this.waitersByClient) {
      this.waitersByClient.delete(client);
      if (laterWaiters.length > 0) this.waitersByClient.set(client, laterWaiters);
      startRequest?.();
      await waitForMicrotasks();
      if (performance.now() - startMs >= SLICE_DURATION_MS) break;
    }
    // Elapsed time includes other processes, and CPU time includes other threads.
    const { user, system } = process.cpuUsage(startUsage);
    return Math.min(performance.now() - startMs, (user + system) / MICROSECONDS_PER_MS);
  }
}

/** Nest runs a handler and serializes its response in promise callbacks, all of which precede the next tick. */
function waitForMicrotasks(): Promise<void> {
  return new Promise((resolve) => process.nextTick(resolve));
}
