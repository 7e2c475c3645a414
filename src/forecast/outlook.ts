import { MINUTE_MS } from '@/time/durations';
import { findNextWake, getDueWakes, type Prediction } from './prediction';

/** An older response no longer shows that the feed is live. */
const MAX_RESPONSE_AGE_MS = 5 * MINUTE_MS;

export type ForecastState = 'loading' | 'live' | 'delayed' | 'uncovered' | 'offline' | 'error';

export interface Forecast {
  state: ForecastState;
  /** From the last response, whatever the state. */
  predictions: readonly Prediction[];
  receivedTimeMs: number;
}

export type NoWakeReason = Exclude<ForecastState, 'live'> | 'noShips' | 'allFiltered';

/** What a screen says about a spot now: the next wake, or why there is none. */
export type Outlook = { dueWakes: Prediction[] } & (
  | { nextWake: Prediction; isUpdating: boolean; reason?: undefined }
  | { nextWake?: undefined; reason: NoWakeReason }
);

export const NO_WAKE_HEADLINES: Record<NoWakeReason, string> = {
  loading: 'Looking for ships…',
  noShips: 'No ships due for this spot in the next 3 h',
  allFiltered: 'No wakes match this spot’s filters in the next 3 h',
  delayed: 'Waiting for ship positions',
  uncovered: 'Ships aren’t tracked here',
  offline: 'No current ship forecast',
  error: 'The forecast didn’t load',
};

export function getOutlook({ state, predictions, receivedTimeMs }: Forecast, nowMs: number): Outlook {
  const dueWakes = getDueWakes(predictions, nowMs);
  if (state !== 'live') return { dueWakes, reason: state };

  const isUpdating = nowMs - receivedTimeMs > MAX_RESPONSE_AGE_MS;
  const nextWake = findNextWake(predictions, nowMs);
  if (nextWake) return { dueWakes, nextWake, isUpdating };
  if (isUpdating) return { dueWakes, reason: 'loading' };
  return { dueWakes, reason: dueWakes.length > 0 ? 'allFiltered' : 'noShips' };
}
