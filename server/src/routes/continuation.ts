import type CheapRuler from 'cheap-ruler';
import { clamp } from 'es-toolkit';
import { MINUTE_MS } from '../common/units.js';
import { interpolate, interpolatePoint, measureDistanceM, type TrackPoint } from '../wakes/track.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { getTravelTimeMs, MIN_UNDER_WAY_SPEED_KN } from './route-prediction.js';
import { isShuttle, isTimed, type Transit } from './transit.js';
import type { TransitMatch } from './transit-matches.js';

const { continuation: parameters } = ROUTE_PARAMETERS;
/** A recording that ends below this speed ended because the vessel was berthing or anchoring. */
const BERTHING_SPEED_KN = 2 * MIN_UNDER_WAY_SPEED_KN;
/** A ship that takes longer for one step has stopped. */
const MAX_SHIP_STEP_MS = 20 * MINUTE_MS;
/** A slow continuation has to reach as far as the consensus does. */
const DURATION_MARGIN_RATIO = 1.3;

/** What a vessel would do if it followed one transit. */
export interface Continuation {
  /** One point for each step of distance after the fix. */
  points: TrackPoint[];
  weight: number;
  isTimed: boolean;
  /** Whether the voyage ends at the last point. If not, only the record ends, which says nothing about the vessel. */
  endsVoyage: boolean;
}

/** Follows the matched transit, starting with the vessel's own speed and offset and fading to those of the transit. */
export function continueAlongTransit(fix: TrackPoint, match: TransitMatch, ruler: CheapRuler): Continuation {
  const { transit, point: start, weight } = match;
  const hasTimes = isTimed(transit);
  const startSpeedRatio = clamp(
    fix.speedKn / start.speedKn,
    1 / parameters.maxSpeedRatio,
    parameters.maxSpeedRatio,
  );
  const points: TrackPoint[] = [];
  let elapsedMs = 0;
  let previous = start;
  for (const sample of sampleTransit(match, ruler)) {
    // A ship's departure from a berth or anchorage follows no pattern.
    if (!isShuttle(transit) && sample.timeMs - previous.timeMs > MAX_SHIP_STEP_MS) {
      return { points, weight, isTimed: hasTimes, endsVoyage: true };
    }
    const speedShare = getRemainingShare(elapsedMs, parameters.speedDecayMs, parameters.lastingSpeedShare);
    const speedRatio = interpolate(1, startSpeedRatio, speedShare);
    elapsedMs += hasTimes
      ? (sample.timeMs - previous.timeMs) / speedRatio
      : getTravelTimeMs(ROUTE_PARAMETERS.stepM, fix.speedKn);
    const offsetShare = getRemainingShare(elapsedMs, parameters.offsetDecayMs, parameters.lastingOffsetShare);
    points.push({
      timeMs: fix.timeMs + elapsedMs,
      lat: sample.lat + (fix.lat - start.lat) * offsetShare,
      lon: sample.lon + (fix.lon - start.lon) * offsetShare,
      speedKn: hasTimes ? sample.speedKn * speedRatio : fix.speedKn,
    });
    if (elapsedMs > DURATION_MARGIN_RATIO * ROUTE_PARAMETERS.durationMs) {
      return { points, weight, isTimed: hasTimes, endsVoyage: false };
    }
    previous = sample;
  }
  return { points, weight, isTimed: hasTimes, endsVoyage: endsVoyage(transit) };
}

/** Decays from 1 to `lastingShare`. */
function getRemainingShare(elapsedMs: number, decayMs: number, lastingShare: number): number {
  return interpolate(lastingShare, 1, Math.exp(-elapsedMs / decayMs));
}

/** An untimed ferry route is one crossing, which does not tell whether the ferry sails again. */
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
