import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** A request waits for one slice at each of its asynchronous steps. */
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
