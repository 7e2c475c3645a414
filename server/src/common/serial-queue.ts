import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Mutex } from 'es-toolkit';

/** Runs CPU-bound tasks one at a time, each in a new event loop turn, so that any number delays other work by one. */
export class SerialQueue {
  private readonly mutex = new Mutex();

  async runTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    try {
      await yieldToEventLoop();
      return await task();
    } finally {
      this.mutex.release();
    }
  }
}
