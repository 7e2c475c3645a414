import type { Pass } from '../wakes/passes.js';
import { interpolate } from '../wakes/track.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import type { PredictedPoint } from './route-prediction.js';

const { probability, uncertainty } = ROUTE_PARAMETERS;

/** Returns half the width of the arrival window of `pass`, before calibration. It is 0 for an observed pass. */
export function getArrivalUncertaintyMs(points: readonly PredictedPoint[], pass: Pass): number {
  const [from, to] = [points[pass.endIndex - 1], points[pass.endIndex]];
  if (!from || !to || to.uncertaintyMs === 0) return 0;
  const fraction = (pass.point.timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const wakeDelayFraction =
    uncertainty.wakeDelayFraction + uncertainty.speedSpreadFactor * to.speedSpreadFraction;
  return (
    interpolate(from.uncertaintyMs, to.uncertaintyMs, fraction) +
    wakeDelayFraction * (pass.arrivalTimeMs - pass.point.timeMs)
  );
}

/** Whether `pass` depends on a fork, or on a departure without a timetable. */
export function isPassPossible(points: readonly PredictedPoint[], pass: Pass): boolean {
  return (points[pass.endIndex]?.probability ?? 1) < probability.minUnmarked;
}
