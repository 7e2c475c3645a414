import { MINUTE_MS } from '../common/units.js';

/** The times from a forecast to its wake's arrival at which forecasts are scored, ascending. */
export const LEADS_MIN = [10, 20, 45] as const;

/** A forecast with at most this error is accurate. */
export const MAX_ACCURATE_ERROR_MS = 2 * MINUTE_MS;
/** A forecast with at most this error came true. */
export const MAX_TRUE_ERROR_MS = 10 * MINUTE_MS;
/** A pass with a larger error is not the one that was forecast. */
export const MAX_MATCH_ERROR_MS = 30 * MINUTE_MS;

/** The number of UTC dates, including today, whose scores are kept. */
export const RECORD_DAY_COUNT = 7;
export const SCORING_INTERVAL_MS = MINUTE_MS;
