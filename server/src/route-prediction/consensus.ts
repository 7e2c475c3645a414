import type CheapRuler from 'cheap-ruler';
import type { Coordinate } from '../common/geometry.js';
import { measureDistanceM, type TrackPoint } from '../wakes/track.js';
import { MIN_WAKE_SPEED_KN } from '../wakes/wake-model.js';
import type { Continuation } from './continuation.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { getTravelTimeMs, type PredictedPoint, toObservedPoint } from './route-prediction.js';
import { removeSpeedTrend, type Timing } from './speed-regression.js';
import { getSpeedSpreadFraction, getTimeUncertaintyMs, type VesselUncertainty } from './uncertainty.js';
import { getQuantileMean, getTotalWeight, getWeightedMean } from './weighted-statistics.js';

const { consensus: parameters } = ROUTE_PARAMETERS;

/** One continuation's point at one step of the route. */
interface Candidate {
  continuation: Continuation;
  point: TrackPoint;
  /** Distance from `point` to the merged route. */
  offsetM: number;
  /** The weight of `continuation`, reduced as `offsetM` grows. */
  weight: number;
}

interface RouteStart {
  fix: TrackPoint;
  uncertainty: VesselUncertainty;
}

export interface Consensus {
  points: PredictedPoint[];
  /** Whether the route ends only because the recordings end, with the vessel still under way. */
  isOpenEnded: boolean;
}

/**
 * Merges continuations into one route, step by step. Each point is the weighted mean of the continuations near it,
 * so at a fork the route converges on the branch with more weight and the other branch is discarded.
 */
export function findConsensus(
  start: RouteStart,
  continuations: Continuation[],
  ruler: CheapRuler,
): Consensus {
  const { fix } = start;
  let previous = toObservedPoint(fix);
  const points = [previous];
  let candidates: Candidate[] = continuations.map((continuation) => ({
    continuation,
    point: fix,
    offsetM: 0,
    weight: continuation.weight,
  }));
  // The fraction of the weight that has followed the route so far.
  let support = 1;

  for (let step = 0; previous.timeMs - fix.timeMs < ROUTE_PARAMETERS.durationMs; step++) {
    const { movingCandidates, knownWeight } = advanceCandidates(candidates, step);
    if (knownWeight === 0)
      return { points, isOpenEnded: candidates.some(({ continuation }) => continuation.isTimed) };

    const center = {
      lat: getWeightedMean(movingCandidates, ({ point }) => point.lat),
      lon: getWeightedMean(movingCandidates, ({ point }) => point.lon),
    };
    const radiusM = parameters.radiusM + parameters.radiusGrowthRatio * step * ROUTE_PARAMETERS.stepM;
    candidates = selectNearCandidates(movingCandidates, center, radiusM, ruler);
    support *= getTotalWeight(candidates.map(({ continuation }) => continuation)) / knownWeight;
    if (support < parameters.minSupport) break;

    previous = createPoint(candidates, { center, support, previous, start });
    points.push(previous);
  }
  return { points, isOpenEnded: false };
}

/**
 * `knownWeight` is the denominator of the route's support. It includes a continuation whose vessel berthed, which
 * lowers the support, and excludes one whose recording merely ended.
 */
function advanceCandidates(
  candidates: readonly Candidate[],
  step: number,
): { movingCandidates: Candidate[]; knownWeight: number } {
  const movingCandidates: Candidate[] = [];
  let knownWeight = 0;
  for (const { continuation, offsetM, weight } of candidates) {
    const point = continuation.points[step];
    if (point) movingCandidates.push({ continuation, point, offsetM, weight });
    if (point || continuation.endsVoyage) knownWeight += continuation.weight;
  }
  return { movingCandidates, knownWeight };
}

/** Weights each candidate with a biweight kernel around `center`, and discards those beyond `radiusM`. */
function selectNearCandidates(
  candidates: readonly Candidate[],
  center: Coordinate,
  radiusM: number,
  ruler: CheapRuler,
): Candidate[] {
  const nearCandidates: Candidate[] = [];
  for (const { continuation, point } of candidates) {
    const offsetM = measureDistanceM(ruler, center, point);
    const proximity = 1 - (offsetM / radiusM) ** 2;
    if (proximity > 0)
      nearCandidates.push({ continuation, point, offsetM, weight: continuation.weight * proximity ** 2 });
  }
  return nearCandidates;
}

function createPoint(
  candidates: readonly Candidate[],
  step: { center: Coordinate; support: number; previous: PredictedPoint; start: RouteStart },
): PredictedPoint {
  const { center, support, previous, start } = step;
  const startMs = start.fix.timeMs;
  const allTimings = getTimings(candidates, startMs, previous.timeMs - startMs);
  // Only a vessel at wake speed produces a prediction, and the transits that slow for a berth would bias it late.
  const wakeTimings = allTimings.filter(({ speedKn }) => speedKn >= MIN_WAKE_SPEED_KN);
  const wakeFraction = getTotalWeight(wakeTimings) / getTotalWeight(allTimings);
  const isMakingWake = wakeFraction >= parameters.minWakeFraction;
  const timings = removeSpeedTrend(isMakingWake ? wakeTimings : allTimings).sort((a, b) => a.value - b.value);

  const speedKn = getWeightedMean(timings, (timing) => timing.speedKn);
  // Discarding a slow continuation can make the mean time earlier than that of `previous`.
  const earliestTimeMs =
    previous.timeMs + getTravelTimeMs(ROUTE_PARAMETERS.stepM, 2 * Math.max(speedKn, MIN_WAKE_SPEED_KN));
  const timeMs = Math.max(
    startMs + getQuantileMean(timings, parameters.fromTimeQuantile, parameters.toTimeQuantile),
    earliestTimeMs,
  );
  return {
    timeMs,
    lat: center.lat,
    lon: center.lon,
    speedKn,
    uncertaintyMs: getTimeUncertaintyMs(
      timings,
      {
        speedKn,
        elapsedMs: timeMs - startMs,
        offsetSpreadM: Math.sqrt(getWeightedMean(candidates, ({ offsetM }) => offsetM ** 2)),
        untimedFraction: getWeightedMean(candidates, ({ continuation }) => Number(!continuation.isTimed)),
      },
      start.uncertainty,
    ),
    speedSpreadFraction: getSpeedSpreadFraction(timings, speedKn),
    probability: support * wakeFraction,
  };
}

function getTimings(candidates: readonly Candidate[], startMs: number, elapsedMs: number): Timing[] {
  const untimedWeightFraction =
    parameters.untimedTimingFraction * Math.exp(-elapsedMs / parameters.untimedTimingDecayMs);
  return candidates.map(({ continuation, point, weight }) => ({
    value: point.timeMs - startMs,
    speedKn: point.speedKn,
    logSpeedRatio: continuation.logSpeedRatio,
    weight: continuation.isTimed ? weight : weight * untimedWeightFraction,
  }));
}
