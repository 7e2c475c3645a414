import { SECOND_MS } from '../common/units.js';
import { isShuttle, type VesselKind } from '../vessels/vessel-classes.js';
import { MAX_FIX_GAP_MS } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';
import { getWakeDelayS, MIN_WAKE_SPEED_KN } from '../wakes/wake-model.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import type { Timing } from './speed-regression.js';
import { getEffectiveCount, getQuantileMean, getWeightedMean } from './weighted-statistics.js';

const { uncertainty: parameters } = ROUTE_PARAMETERS;

interface StepStatistics {
  speedKn: number;
  /** Time since the fix. */
  elapsedMs: number;
  /** Root mean square distance of the continuations from the route. */
  offsetSpreadM: number;
  /** The fraction of the weight that belongs to untimed routes. */
  untimedFraction: number;
}

/** The terms of the uncertainty that depend on the vessel and not on the matched transits. */
export interface VesselUncertainty {
  smallSampleElapsedFraction: number;
  deadReckoningElapsedFraction: number;
  /** Grows with the interval between the vessel's last two fixes. */
  fixUncertaintyMs: number;
}

export function getVesselUncertainty(vessel: VesselKind, track: readonly TrackPoint[]): VesselUncertainty {
  const { fixIntervalFraction, ...fractions } = isShuttle(vessel) ? parameters.ferry : parameters.ship;
  const [previous, latest] = track.slice(-2);
  const fixIntervalMs = previous && latest ? Math.min(latest.timeMs - previous.timeMs, MAX_FIX_GAP_MS) : 0;
  return { ...fractions, fixUncertaintyMs: fixIntervalFraction * fixIntervalMs };
}

/** Returns half the width of the time range at one step of a route. `sortedTimings` ascend by time. */
export function getTimeUncertaintyMs(
  sortedTimings: readonly Timing[],
  { speedKn, elapsedMs, offsetSpreadM, untimedFraction }: StepStatistics,
  { smallSampleElapsedFraction, fixUncertaintyMs }: VesselUncertainty,
): number {
  const halfQuartileRangeMs =
    (getQuantileMean(sortedTimings, 0.6, 0.9) - getQuantileMean(sortedTimings, 0.1, 0.4)) / 2;
  const offsetDelayMs = getWakeDelayS(Math.max(speedKn, MIN_WAKE_SPEED_KN), offsetSpreadM) * SECOND_MS;
  // The spread of a small sample underestimates the error, and that of a single transit is 0.
  const smallSampleMs =
    (smallSampleElapsedFraction * elapsedMs + fixUncertaintyMs) / getEffectiveCount(sortedTimings);
  return (
    parameters.timeSpreadFactor * halfQuartileRangeMs +
    parameters.offsetSpreadFactor * offsetDelayMs +
    (parameters.elapsedFraction + parameters.untimedElapsedFraction * untimedFraction) * elapsedMs +
    smallSampleMs
  );
}

/** Returns the standard deviation of the speeds of `timings`, as a fraction of their mean. */
export function getSpeedSpreadFraction(timings: readonly Timing[], meanSpeedKn: number): number {
  const variance = getWeightedMean(timings, ({ speedKn }) => (speedKn - meanSpeedKn) ** 2);
  return Math.sqrt(variance) / Math.max(meanSpeedKn, MIN_WAKE_SPEED_KN);
}
