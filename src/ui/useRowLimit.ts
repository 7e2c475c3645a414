import { useDeferredValue } from 'react';

/**
 * Returns `initialCount` on mounting, then `Infinity` in a background render. A bounded list inside a scrolling
 * page is sliced by it, so that the screen opens without waiting for the rows that are out of view.
 */
export function useRowLimit(initialCount: number): number {
  return useDeferredValue(Infinity, initialCount);
}
