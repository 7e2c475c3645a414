import { MINUTE_MS } from '../common/units.js';
import type { Sailing } from '../ferries/ferry-schedule.js';
import type { ForecastTrack } from './forecast-track.js';
import { createSailingPassageId } from './passages.js';

/** An estimate of how closely ferries keep their timetable. */
const SCHEDULE_UNCERTAINTY_MS = 3 * MINUTE_MS;
/** A ferry that is still at the dock this long after the departure time is a spare, or waits for a later sailing. */
const MAX_DOCKED_DELAY_MS = 30 * MINUTE_MS;
/** On a live feed, a sailing that no ferry has begun by this long after its time is not running. */
const MAX_UNSEEN_DELAY_MS = 10 * MINUTE_MS;

export interface TerminalState {
  isFerryDocked: boolean;
  isFeedLive: boolean;
}

/** Returns how much later than timetabled an overdue sailing is expected to leave, or null if it is not expected. */
export function getOverdueDelayMs(
  overdueMs: number,
  { isFerryDocked, isFeedLive }: TerminalState,
): number | null {
  if (!isFeedLive) return 0;
  if (isFerryDocked && overdueMs <= MAX_DOCKED_DELAY_MS) return Math.ceil(overdueMs / MINUTE_MS) * MINUTE_MS;
  return overdueMs <= MAX_UNSEEN_DELAY_MS ? 0 : null;
}

export function toTrackSailing({ id, crossing }: Sailing): ForecastTrack['sailing'] {
  return { passageId: createSailingPassageId(id), destination: crossing.destination.name };
}

export function createScheduledTrack(sailing: Sailing, delayMs: number): ForecastTrack {
  const { id, name, lengthM, path } = sailing;
  return {
    mmsi: null,
    details: { name, type: 'ferry', lengthM, beamM: null, draughtM: null },
    sailing: toTrackSailing(sailing),
    points: path.map(({ timeMs, lat, lon, speedKn }) => ({
      timeMs: timeMs + delayMs,
      lat,
      lon,
      speedKn,
      uncertaintyMs: SCHEDULE_UNCERTAINTY_MS,
      speedSpreadFraction: 0,
      probability: 1,
    })),
    observedUntilMs: -Infinity,
    source: 'schedule',
    passages: [{ id: createSailingPassageId(id), startMs: -Infinity }],
  };
}
