import type { Schemas } from '@/api/client';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import type { FeedState } from '@/vessels/feed-state';
import { findNextWake, getDueWakes, getListedWakes, type Prediction, type UnsizedShip } from './prediction';

/** An older response has missed several polls, and is shown with its age. */
const MAX_FRESH_AGE_MS = 90 * SECOND_MS;
/** An older response no longer shows that no ship is due. */
const MAX_NO_SHIPS_AGE_MS = 5 * MINUTE_MS;
/** The times of an older response are no longer counted down. */
const MAX_COUNTDOWN_AGE_MS = 15 * MINUTE_MS;

export type ForecastState = FeedState | 'loading' | 'offline' | 'error';

/** Every field but `state` is from the last response, whatever has become of the requests since. */
export interface Forecast {
  state: ForecastState;
  feedState: FeedState | null;
  predictions: readonly Prediction[];
  unsizedShips: readonly UnsizedShip[];
  noWakeHint?: Schemas['NoWakeHint'];
  pinHazard?: Schemas['PinHazard'];
  /** Time of the newest ship fix. */
  asOfMs: number | null;
  /** 0 before the first response. */
  receivedTimeMs: number;
}

export type NoWakeReason =
  Exclude<ForecastState, 'live'> | 'outdated' | 'noShips' | 'allFiltered' | 'allUnsafe' | 'sizeUnknown';

interface OutlookDetails extends Pick<Forecast, 'state' | 'noWakeHint' | 'pinHazard' | 'asOfMs'> {
  nowMs: number;
  dueWakes: Prediction[];
  listedWakes: Prediction[];
  unsizedShips: UnsizedShip[];
  /** Whether the times are from a live feed, and recent enough to count down. */
  isCurrent: boolean;
  /** The age of the response once it is stale or a request has failed, else null. */
  staleAgeMs: number | null;
}

/** What a screen says about a spot now: the next wake, or why there is none. */
export type Outlook = OutlookDetails &
  ({ nextWake: Prediction; reason?: undefined } | { nextWake?: undefined; reason: NoWakeReason });

export function getOutlook(forecast: Forecast, nowMs: number): Outlook {
  const { state, feedState, predictions, noWakeHint, pinHazard, asOfMs } = forecast;
  const ageMs = nowMs - forecast.receivedTimeMs;
  const isStale = ageMs > MAX_FRESH_AGE_MS || state === 'offline' || state === 'error';
  const hasTimes = feedState === 'live' || predictions.length > 0;
  const details: OutlookDetails = {
    state,
    noWakeHint,
    pinHazard,
    asOfMs,
    nowMs,
    dueWakes: getDueWakes(predictions, nowMs),
    listedWakes: getListedWakes(predictions, nowMs),
    unsizedShips: getDueWakes(forecast.unsizedShips, nowMs),
    isCurrent: feedState === 'live' && ageMs <= MAX_COUNTDOWN_AGE_MS,
    staleAgeMs: hasTimes && isStale ? Math.max(0, ageMs) : null,
  };
  const nextWake = details.isCurrent ? findNextWake(predictions, nowMs) : undefined;
  return nextWake ? { ...details, nextWake } : { ...details, reason: getNoWakeReason(details, ageMs) };
}

/** Returns no wake once the forecast is too old to count down, for a view that has no room for its age. */
export function getCurrentWakes(forecast: Forecast, nowMs: number): Prediction[] {
  const { isCurrent, dueWakes } = getOutlook(forecast, nowMs);
  return isCurrent ? dueWakes : [];
}

function getNoWakeReason(details: OutlookDetails, ageMs: number): NoWakeReason {
  const { state, isCurrent, dueWakes, unsizedShips, nowMs } = details;
  if (isCurrent && findNextWake(unsizedShips, nowMs)) return 'sizeUnknown';
  if (state !== 'live') return state;
  if (ageMs > MAX_NO_SHIPS_AGE_MS) return 'outdated';
  const wakes = [...dueWakes, ...unsizedShips];
  if (wakes.length === 0) return 'noShips';
  return wakes.every(({ isUnsafe }) => isUnsafe) ? 'allUnsafe' : 'allFiltered';
}
