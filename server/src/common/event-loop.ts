import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A request waits for one slice in each of its stages. */
const SLICE_DURATION_MS = 2;

/** Runs `handleItem` for each item, and lets waiting requests be served every few milliseconds. */
export async function forEachInSlices<Item>(
  items: Iterable<Item>,
  handleItem: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    handleItem(item);
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
}

/**
 * Lets the other requests of this event loop turn reach the same point. Under load they then run the next stage
 * back to back, with its code and data in the processor's cache. A lone request waits only microseconds.
 */
export function waitForConcurrentRequests(): Promise<void> {
  return yieldToEventLoop();
}
