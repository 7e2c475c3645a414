import { DAY_MS, MINUTE_MS } from '../common/units.js';

/** Longer than the 3 min between the reports of a vessel at rest. */
export const MAX_LIVE_AGE_MS = 5 * MINUTE_MS;
/** Covers the four weeks of the weekly forecast. */
export const RECEPTION_RETENTION_MS = 35 * DAY_MS;

export const FEED_STATUSES = ['live', 'delayed', 'uncovered'] as const;
export type FeedStatus = (typeof FEED_STATUSES)[number];

export interface FeedState {
  feedStatus: FeedStatus;
  /** When the water, or a receiver that hears it, was last heard. Null when `feedStatus` is `uncovered`. */
  asOfMs: number | null;
  /** Whether the position is `uncovered` because no source hears it, although it is in a coverage region. */
  isNeverHeard: boolean;
}

export interface HeardCell {
  cell: number;
  heardMs: number;
  /** Null when only a shore station was heard, whose signal carries much further than a ship's. */
  waterHeardMs: number | null;
  buoyHeardMs: number | null;
}

export interface SourceActivity {
  heardMs: number;
  /** The source has had no silence longer than `MAX_LIVE_AGE_MS` since this time. */
  continuousSinceMs: number;
}

export interface TimeInterval {
  startMs: number;
  endMs: number;
}
