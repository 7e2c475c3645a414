import { minBy } from 'es-toolkit';
import { type Coordinate, getBearingDeg, getDestination } from '../common/geometry.js';
import { MINUTE_MS, SECOND_MS } from '../common/units.js';
import { getArrivalUncertaintyMs, isPassPossible } from '../route-prediction/arrival-window.js';
import type { PredictedPoint } from '../route-prediction/route-prediction.js';
import { PassFinder } from '../wakes/passes.js';
import { getWakeDelayS, MIN_WAKE_SPEED_KN } from '../wakes/wake-model.js';
import { LEADS_MIN } from './accuracy-parameters.js';

const MAX_LEAD_ERROR_MS = 2.5 * MINUTE_MS;

/** A vessel's observed points, followed by its predicted ones. */
export interface IssuedTrack {
  points: readonly PredictedPoint[];
  observedUntilMs: number;
}

/** The forecast that a spot at `samplePoint` would have been given. */
export interface SampleForecast {
  samplePoint: Coordinate;
  leadMin: number;
  passTimeMs: number;
  arrivalTimeMs: number;
  /** Half the width of the arrival window, before calibration. */
  uncertaintyMs: number;
  isPossible: boolean;
}

/**
 * Returns a forecast for each of `LEADS_MIN` at which `track` predicts a pass. Each sample point lies `offsetM` to
 * starboard of the track, or to port if that is negative.
 */
export function createSampleForecasts(track: IssuedTrack, offsetM: number): SampleForecast[] {
  const passFinder = new PassFinder(track.points);
  return LEADS_MIN.flatMap((leadMin) => {
    const targetArrivalMs = track.observedUntilMs + leadMin * MINUTE_MS;
    const samplePoint = findSamplePoint(track, targetArrivalMs, offsetM);
    if (!samplePoint) return [];
    const pass = passFinder
      .findPasses(samplePoint)
      .find(({ arrivalTimeMs }) => Math.abs(arrivalTimeMs - targetArrivalMs) <= MAX_LEAD_ERROR_MS);
    if (!pass || pass.point.timeMs <= track.observedUntilMs) return [];
    return {
      samplePoint,
      leadMin,
      passTimeMs: pass.point.timeMs,
      arrivalTimeMs: pass.arrivalTimeMs,
      uncertaintyMs: getArrivalUncertaintyMs(track.points, pass),
      isPossible: isPassPossible(track.points, pass),
    };
  });
}

/** Returns the position abeam of the predicted point whose wake arrives nearest to `arrivalTimeMs`. */
function findSamplePoint(
  { points, observedUntilMs }: IssuedTrack,
  arrivalTimeMs: number,
  offsetM: number,
): Coordinate | null {
  const point = minBy(
    points.filter(({ timeMs, speedKn }) => timeMs > observedUntilMs && speedKn >= MIN_WAKE_SPEED_KN),
    ({ timeMs, speedKn }) =>
      Math.abs(timeMs + getWakeDelayS(speedKn, Math.abs(offsetM)) * SECOND_MS - arrivalTimeMs),
  );
  const previous = point && points[points.indexOf(point) - 1];
  return previous ? getDestination(point, offsetM, getBearingDeg(previous, point) + 90) : null;
}
