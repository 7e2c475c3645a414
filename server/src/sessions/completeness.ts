import { MINUTE_MS } from '../common/units.js';
import type { TimeInterval } from '../reception/reception.js';

/** A receiver misses a few fixes on any ride, which changes no statistic. */
const MIN_REPORTED_GAP_MS = MINUTE_MS;

export const TRUNCATION_REASONS = ['storage-full', 'time-limit', 'interrupted'] as const;
export type TruncationReason = (typeof TRUNCATION_REASONS)[number];

/** What the summary of a session is missing, and how its times were corrected. */
export interface Completeness {
  /** Periods with no boat fix. */
  gaps: TimeInterval[];
  /** Periods in which the vessel feed did not cover the boat's position. */
  unheardIntervals: TimeInterval[];
  /** Null if the rider ended the recording. */
  truncationReason: TruncationReason | null;
  /** Added to the time of each uploaded fix. */
  clockOffsetMs: number;
}

/** `track` must be in time order. */
export function findGaps(track: { timeMs: number }[]): TimeInterval[] {
  return track
    .map(({ timeMs }, index) => ({ startMs: track[index - 1]?.timeMs ?? timeMs, endMs: timeMs }))
    .filter(({ startMs, endMs }) => endMs - startMs > MIN_REPORTED_GAP_MS);
}
