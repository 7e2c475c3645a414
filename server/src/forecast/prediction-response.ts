import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { MOVING_STALE_AGE_MS } from '../vessels/vessel.js';
import type { PredictionResponse, UnsizedShipResponse } from './forecast.schemas.js';
import type { Prediction, UnsizedShip } from './predictions.js';

/** A wave counts as passed, and the rider is asked to rate it, this long after its arrival. */
const PASSED_DELAY_MS = 15 * MINUTE_MS;

/** Rounds to the second, because milliseconds are noise that does not compress. */
function formatTime(timeMs: number): string {
  return new Date(Math.round(timeMs / SECOND_MS) * SECOND_MS).toISOString();
}

/** Lists each field, because a rest pattern and a spread take several times as long. */
export function toPredictionResponse(prediction: Prediction, nowMs: number): PredictionResponse {
  const { lastSeenTimeMs = nowMs } = prediction;
  return {
    id: prediction.id,
    passageId: prediction.passageId,
    mmsi: prediction.mmsi,
    vesselName: prediction.vesselName,
    vesselType: prediction.vesselType,
    lengthM: prediction.lengthM,
    passTime: formatTime(prediction.passTimeMs),
    arrivalTime: formatTime(prediction.arrivalTimeMs),
    earliestArrivalTime: formatTime(prediction.earliestArrivalTimeMs),
    latestArrivalTime: formatTime(prediction.latestArrivalTimeMs),
    endTime: formatTime(prediction.endTimeMs),
    heightM: prediction.heightM,
    periodS: prediction.periodS,
    quality: prediction.quality,
    distanceM: prediction.distanceM,
    courseDeg: prediction.courseDeg,
    speedKn: prediction.speedKn,
    source: prediction.source,
    isPossible: prediction.isPossible,
    filterReason: prediction.filterReason,
    state: nowMs >= prediction.arrivalTimeMs + PASSED_DELAY_MS ? 'passed' : 'upcoming',
    isUnsafe: prediction.isUnsafe,
    destination: prediction.destination,
    lastSeenTime: nowMs - lastSeenTimeMs >= MOVING_STALE_AGE_MS ? formatTime(lastSeenTimeMs) : undefined,
    followingCurrentKn: prediction.followingCurrentKn,
    channel: prediction.channel,
  };
}

export function toUnsizedShipResponse({ arrivalTimeMs, ...ship }: UnsizedShip): UnsizedShipResponse {
  return { ...ship, arrivalTime: formatTime(arrivalTimeMs) };
}
