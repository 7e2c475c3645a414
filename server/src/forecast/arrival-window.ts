import { ROUTE_PARAMETERS } from '../route-prediction/route-parameters.js';
import type { PredictedPoint } from '../route-prediction/route-prediction.js';
import type { Pass } from '../wakes/passes.js';
import { interpolate } from '../wakes/track.js';

/** Returns half the width of the arrival window of a pass along `points`. It is 0 for an observed pass. */
export function getArrivalUncertaintyMs(points: readonly PredictedPoint[], pass: Pass): number {
  const [from, to] = [points[pass.endIndex - 1], points[pass.endIndex]];
  if (!from || !to || to.uncertaintyMs === 0) return 0;
  const fraction = (pass.point.timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const passUncertaintyMs = interpolate(from.uncertaintyMs, to.uncertaintyMs, fraction);
  return (
    passUncertaintyMs +
    ROUTE_PARAMETERS.uncertainty.wakeDelayFraction * (pass.arrivalTimeMs - pass.point.timeMs)
  );
}

/** Whether a pass along `points` depends on a fork, or on a departure without a timetable. */
export function isPassPossible(points: readonly PredictedPoint[], pass: Pass): boolean {
  return (points[pass.endIndex]?.probability ?? 1) < ROUTE_PARAMETERS.minLikelyProbability;
}
