import type CheapRuler from 'cheap-ruler';
import type { Coordinate } from '../common/geometry.js';
import { SECOND_MS } from '../common/units.js';
import { measureDistanceM, type TrackPoint } from '../wakes/track.js';
import { getWakeDelayS, MIN_WAKE_SPEED_KN } from '../wakes/wake-model.js';
import type { Continuation } from './continuation.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { toObservedPoint, getTravelTimeMs, type PredictedPoint } from './route-prediction.js';
import { removeSpeedTrend } from './speed-regression.js';
import {
  getEffectiveCount,
  getQuantileMean,
  getTotalWeight,
  getWeightedMean,
  type WeightedValue,
} from './weighted-statistics.js';

const { consensus: parameters } = ROUTE_PARAMETERS;

/** One continuation's say in one step of the route. */
interface Vote {
  continuation: Continuation;
  point: TrackPoint;
  /** Distance from the route. */
  offsetM: number;
  /** The weight of the continuation, less the farther it runs from the route. */
  weight: number;
}

export interface Consensus {
  points: PredictedPoint[];
  /** Whether the route ends only because its recordings do, with the vessel still under way. */
  isOpenEnded: boolean;
}

/**
 * Merges continuations into one route, step by step. Each point is the weighted mean of the continuations near it,
 * so at a fork the route is drawn to the heavier branch and the other drops out.
 */
export function findConsensus(fix: TrackPoint, continuations: Continuation[], ruler: CheapRuler): Consensus {
  let previous = toObservedPoint(fix);
  const points = [previous];
  let votes: Vote[] = continuations.map((continuation) => ({
    continuation,
    point: fix,
    offsetM: 0,
    weight: continuation.weight,
  }));
  let support = 1;

  for (let step = 0; previous.timeMs - fix.timeMs < ROUTE_PARAMETERS.durationMs; step++) {
    const { movingVotes, voterWeight } = advanceVotes(votes, step);
    if (voterWeight === 0)
      return { points, isOpenEnded: votes.some(({ continuation }) => continuation.isTimed) };

    const center = {
      lat: getWeightedMean(movingVotes, ({ point }) => point.lat),
      lon: getWeightedMean(movingVotes, ({ point }) => point.lon),
    };
    const radiusM = parameters.radiusM + parameters.radiusGrowthRatio * step * ROUTE_PARAMETERS.stepM;
    votes = reweighVotes(movingVotes, center, radiusM, ruler);
    support *= getTotalWeight(votes.map(({ continuation }) => continuation)) / voterWeight;
    if (support < parameters.minSupport) break;

    previous = { ...createPoint(center, votes, previous, fix.timeMs), probability: support };
    points.push(previous);
  }
  return { points, isOpenEnded: false };
}

/** A continuation whose voyage has ended votes against going on. One whose record has ended abstains. */
function advanceVotes(votes: readonly Vote[], step: number): { movingVotes: Vote[]; voterWeight: number } {
  const movingVotes: Vote[] = [];
  let voterWeight = 0;
  for (const { continuation, offsetM, weight } of votes) {
    const point = continuation.points[step];
    if (point) movingVotes.push({ continuation, point, offsetM, weight });
    if (point || continuation.endsVoyage) voterWeight += continuation.weight;
  }
  return { movingVotes, voterWeight };
}

function reweighVotes(
  votes: readonly Vote[],
  center: Coordinate,
  radiusM: number,
  ruler: CheapRuler,
): Vote[] {
  const nearVotes: Vote[] = [];
  for (const { continuation, point } of votes) {
    const offsetM = measureDistanceM(ruler, center, point);
    const nearness = 1 - (offsetM / radiusM) ** 2;
    if (nearness > 0)
      nearVotes.push({ continuation, point, offsetM, weight: continuation.weight * nearness ** 2 });
  }
  return nearVotes;
}

function createPoint(
  { lat, lon }: Coordinate,
  votes: readonly Vote[],
  previous: PredictedPoint,
  startMs: number,
): Omit<PredictedPoint, 'probability'> {
  const untimedFraction =
    parameters.untimedTimingFraction *
    Math.exp(-(previous.timeMs - startMs) / parameters.untimedTimingDecayMs);
  const allTimings = votes.map(({ continuation, point, weight }) => ({
    value: point.timeMs - startMs,
    speedKn: point.speedKn,
    logSpeedRatio: continuation.logSpeedRatio,
    weight: continuation.isTimed ? weight : weight * untimedFraction,
  }));
  // A prediction matters only if the vessel makes a wake here, and those that are slowing for a berth would make it late.
  const wakeTimings = allTimings.filter(({ speedKn }) => speedKn >= MIN_WAKE_SPEED_KN);
  const isMakingWake = getTotalWeight(wakeTimings) >= parameters.minWakeFraction * getTotalWeight(allTimings);
  const timings = removeSpeedTrend(isMakingWake ? wakeTimings : allTimings).sort((a, b) => a.value - b.value);

  const speedKn = getWeightedMean(timings, (timing) => timing.speedKn);
  // The vote can move back in time when a slow continuation drops out.
  const earliestTimeMs =
    previous.timeMs + getTravelTimeMs(ROUTE_PARAMETERS.stepM, 2 * Math.max(speedKn, MIN_WAKE_SPEED_KN));
  const timeMs = Math.max(
    startMs + getQuantileMean(timings, parameters.fromTimeQuantile, parameters.toTimeQuantile),
    earliestTimeMs,
  );
  const offsetM = Math.sqrt(getWeightedMean(votes, (vote) => vote.offsetM ** 2));
  return {
    timeMs,
    lat,
    lon,
    speedKn,
    uncertaintyMs: getUncertaintyMs(timings, offsetM, speedKn, timeMs - startMs),
  };
}

/** Grows with the votes' disagreement in time and in position, and with the time ahead, the more so on few votes. */
function getUncertaintyMs(
  timings: readonly WeightedValue[],
  offsetM: number,
  speedKn: number,
  elapsedMs: number,
): number {
  const { uncertainty } = ROUTE_PARAMETERS;
  const halfQuartileRangeMs = (getQuantileMean(timings, 0.6, 0.9) - getQuantileMean(timings, 0.1, 0.4)) / 2;
  const offsetDelayMs = getWakeDelayS(Math.max(speedKn, MIN_WAKE_SPEED_KN), offsetM) * SECOND_MS;
  return (
    uncertainty.timeSpreadFactor * halfQuartileRangeMs +
    uncertainty.offsetSpreadFactor * offsetDelayMs +
    (uncertainty.elapsedFraction + uncertainty.singleVoteElapsedFraction / getEffectiveCount(timings)) *
      elapsedMs
  );
}
