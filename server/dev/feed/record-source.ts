import { range } from 'es-toolkit';
import { MINUTE_MS } from '../../src/common/units.js';
import type { JsonFeedRecord } from '../../src/vessels/feed/json-record.js';

/** Returns the records after `fromMs` up to `toMs`, each vessel's in time order. */
export type RecordSource = (fromMs: number, toMs: number) => JsonFeedRecord[];

/**
 * Returns each whole minute between the two times, then `toMs`. A vessel reports at all of them, so that its
 * track has no gap after a start or a jump of the clock.
 */
export function getReportTimes(fromMs: number, toMs: number): number[] {
  const firstMinuteMs = (Math.floor(fromMs / MINUTE_MS) + 1) * MINUTE_MS;
  return [...range(firstMinuteMs, toMs, MINUTE_MS), toMs];
}
