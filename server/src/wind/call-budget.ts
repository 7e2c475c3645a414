import { DAY_MS, HOUR_MS } from '../common/units.js';
import type { CallPurpose } from './wind-call-count.entity.js';

/** Separate shares keep requests from using the calls that refresh stored points. 5% is a margin. */
const BUDGET_SHARES: Record<CallPurpose, number> = { refresh: 0.65, coverage: 0.25, worldwide: 0.05 };
/** The calls of this period can be made in advance. */
const BURST_PERIOD_MS = 2 * HOUR_MS;
/** The global models have a new run this often. */
const MAX_REFRESH_INTERVAL_MS = 6 * HOUR_MS;

/** Returns the weighted calls allowed from midnight UTC to `nowMs`. It grows evenly, so no burst uses up a day. */
export function getCallAllowance(purpose: CallPurpose, dailyLimit: number, nowMs: number): number {
  const dayFraction = Math.min(1, ((nowMs % DAY_MS) + BURST_PERIOD_MS) / DAY_MS);
  return dailyLimit * BUDGET_SHARES[purpose] * dayFraction;
}

/** Returns how many points the budget can refresh once in `MAX_REFRESH_INTERVAL_MS`. */
export function getMaxRefreshedPointCount(dailyLimit: number, callWeight: number): number {
  return Math.floor(((dailyLimit * BUDGET_SHARES.refresh) / callWeight) * (MAX_REFRESH_INTERVAL_MS / DAY_MS));
}
