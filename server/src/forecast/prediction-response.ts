import { MINUTE_MS } from '../common/units.js';
import type { PredictionResponse } from './forecast.schemas.js';
import type { Prediction } from './predictions.js';

/** A wave counts as passed, and the rider is asked to rate it, this long after its arrival. */
const PASSED_DELAY_MS = 15 * MINUTE_MS;

/** Lists each field, because a rest pattern and a spread take several times as long. */
export function toPredictionResponse(prediction: Prediction, nowMs: number): PredictionResponse {
  return {
    id: prediction.id,
    passageId: prediction.passageId,
    mmsi: prediction.mmsi,
    vesselName: prediction.vesselName,
    vesselType: prediction.vesselType,
    lengthM: prediction.lengthM,
    passTime: new Date(prediction.passTimeMs).toISOString(),
    arrivalTime: new Date(prediction.arrivalTimeMs).toISOString(),
    earliestArrivalTime: new Date(prediction.earliestArrivalTimeMs).toISOString(),
    latestArrivalTime: new Date(prediction.latestArrivalTimeMs).toISOString(),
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
  };
}
