import type CheapRuler from 'cheap-ruler';
import { clamp } from 'es-toolkit';
import { MINUTE_MS } from '../common/units.js';
import { MIN_UNDER_WAY_SPEED_KN } from '../vessels/vessel.js';
import { isShuttle } from '../vessels/vessel-classes.js';
import { interpolate, interpolatePoint, measureDistanceM, type TrackPoint } from '../wakes/track.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { getTravelTimeMs } from './route-prediction.js';
import { isTimed, type Transit } from './transit.js';
import type { TransitMatch } from './transit-matches.js';

const { continuation: parameters } = ROUTE_PARAMETERS;
/** A recording that ends below this speed ended because the vessel was berthing or anchoring. */
const BERTHING_SPEED_KN = 2 * MIN_UNDER_WAY_SPEED_KN;
// A vessel that takes longer for one step has reached a berth or terminal.
const MAX_SHIP_STEP_MS = 20 * MINUTE_MS;
const MAX_FERRY_STEP_MS = 3 * MINUTE_MS;
/** Extends each continuation, so that a slow one covers the whole distance of the merged route. */
const DURATION_MARGIN_RATIO = 1.3;

/** The vessel's future track if it follows one transit. */
export interface Continuation {
  /** One point for each step of distance after the fix. */
  points: TrackPoint[];
  weight: number;
  /** Logarithm of the vessel's speed divided by the transit's, at the fix. */
  logSpeedRatio: number;
  isTimed: boolean;
  /** True if the vessel berthed or anchored at the last point, false if only the recording ends there. */
  endsVoyage: boolean;
}

/** Follows the matched transit, starting with the vessel's own speed and offset and decaying to those of the transit. */
export function continueAlongTransit(fix: TrackPoint, match: TransitMatch, ruler: CheapRuler): Continuation {
  const { transit, point: start, weight, logSpeedRatio } = match;
  const continuation: Continuation = {
    points: [],
    weight,
    logSpeedRatio,
    isTimed: isTimed(transit),
    endsVoyage: false,
  };
  let startSpeedRatio = clamp(
    fix.speedKn / start.speedKn,
    1 / parameters.maxSpeedRatio,
    parameters.maxSpeedRatio,
  );
  let elapsedMs = 0;
  let [beforePrevious, previous] = [start, start];

  for (const sample of sampleTransit(match, ruler)) {
    let speedKn = fix.speedKn;
    if (continuation.isTimed) {
      const stepMs = sample.timeMs - previous.timeMs;
      // Past transits do not predict when a ship leaves a berth or anchorage.
      if (stepMs > MAX_SHIP_STEP_MS && !isShuttle(transit)) return { ...continuation, endsVoyage: true };
      // A ferry's speed ratio does not apply to its stop or to the next crossing.
      if (stepMs > MAX_FERRY_STEP_MS && isShuttle(transit)) startSpeedRatio = 1;
      const speedRatio = getSpeedRatio(startSpeedRatio, elapsedMs, fix.speedKn / sample.speedKn);
      elapsedMs += stepMs / speedRatio;
      speedKn = sample.speedKn * speedRatio;
    } else {
      // A reversal in an untimed route is a stop of unknown duration.
      if (
        beforePrevious !== start &&
        measureDistanceM(ruler, beforePrevious, sample) < ROUTE_PARAMETERS.stepM
      )
        break;
      elapsedMs += getTravelTimeMs(ROUTE_PARAMETERS.stepM, speedKn);
    }

    const offsetFraction = getRemainingFraction(
      elapsedMs,
      parameters.offsetDecayMs,
      parameters.lastingOffsetFraction,
    );
    continuation.points.push({
      timeMs: fix.timeMs + elapsedMs,
      lat: sample.lat + (fix.lat - start.lat) * offsetFraction,
      lon: sample.lon + (fix.lon - start.lon) * offsetFraction,
      speedKn,
    });
    if (elapsedMs > DURATION_MARGIN_RATIO * ROUTE_PARAMETERS.durationMs) return continuation;
    beforePrevious = previous;
    previous = sample;
  }
  return { ...continuation, endsVoyage: endsVoyage(transit) };
}

/**
 * Returns the vessel's speed as a multiple of the transit's. It is clamped near the range from 1 to `presentRatio`,
 * the vessel's present speed, so that the acceleration of a transit is not multiplied by `startRatio`.
 */
function getSpeedRatio(startRatio: number, elapsedMs: number, presentRatio: number): number {
  // A ratio measured at low speed, such as near a berth, applies only in part at a higher speed.
  const fraction =
    Math.min(1, presentRatio) *
    getRemainingFraction(elapsedMs, parameters.speedDecayMs, parameters.lastingSpeedFraction);
  return clamp(
    interpolate(1, startRatio, fraction),
    Math.min(1, presentRatio) / parameters.maxSpeedOvershootRatio,
    Math.max(1, presentRatio) * parameters.maxSpeedOvershootRatio,
  );
}

/** Decays from 1 to `lastingFraction`. */
function getRemainingFraction(elapsedMs: number, decayMs: number, lastingFraction: number): number {
  return interpolate(lastingFraction, 1, Math.exp(-elapsedMs / decayMs));
}

/** An untimed ferry route is one crossing, so its end does not imply the end of the voyage. */
function endsVoyage(transit: Transit): boolean {
  const { track } = transit;
  return isTimed(transit)
    ? track.getPoint(track.length - 1).speedKn < BERTHING_SPEED_KN
    : !isShuttle(transit);
}

/** Yields a point at every step of distance after the matched point. */
function* sampleTransit(
  { transit: { track }, segmentIndex, point }: TransitMatch,
  ruler: CheapRuler,
): Generator<TrackPoint> {
  const { stepM } = ROUTE_PARAMETERS;
  let from = point;
  let nextSampleM = stepM;
  for (let index = segmentIndex + 1; index < track.length; index++) {
    const to = track.getPoint(index);
    const lengthM = measureDistanceM(ruler, from, to);
    for (; nextSampleM <= lengthM; nextSampleM += stepM)
      yield interpolatePoint(from, to, nextSampleM / lengthM);
    nextSampleM -= lengthM;
    from = to;
  }
}
