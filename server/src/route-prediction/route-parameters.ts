import { HOUR_MS, MINUTE_MS } from '../common/units.js';

export const FORECAST_HORIZON_MS = 3 * HOUR_MS;

/** The one set of parameters for every waterway. Run the `backtest` command after changing any of them. */
export const ROUTE_PARAMETERS = {
  /** Longer than the horizon, because a route is used until its fix is 20 min old. */
  durationMs: FORECAST_HORIZON_MS + 20 * MINUTE_MS,
  /** Distance between the points of a predicted route. */
  stepM: 500,

  matching: {
    /** A vessel must have been seen for this long before it counts as following a route. */
    minPastMs: 3 * MINUTE_MS,
    /** How far back its track is compared with a transit. */
    pastMs: 8 * MINUTE_MS,
    visitsPerBucket: 100,
    timedCount: 20,
    untimedCount: 8,
    maxOffsetM: 1200,
    maxPastOffsetM: 2000,
    maxCourseDifferenceDeg: 55,
    maxLogSpeedRatio: 1.2,

    // A difference of one scale adds 1 to the cost of a match.
    offsetScaleM: 400,
    pastOffsetScaleM: 1000,
    courseScaleDeg: 15,
    logSpeedScale: 0.2,
    logAccelerationScale: 0.12,
    logLengthScale: 0.4,

    unknownLengthCost: 2,
    otherVesselCost: 4,
    otherTypeCost: 1,
    untimedCost: 6,
    /** A transit of the last few hours met the same current, wind and traffic. An older one approaches this cost. */
    maxAgeCost: 6,
    ageDecayMs: 3 * HOUR_MS,
    /** Sparse fixes cut corners and blur the speed. */
    costPerFixIntervalMin: 0.3,
    /** The weight of a match is (1 + cost / costScale) to the power of minus `weightExponent`. */
    costScale: 2,
    weightExponent: 4.5,
  },

  /** A vessel on a steady course matches an untimed route only if it is on the route or converging on it. */
  steadyCourse: {
    /** The course is steady if the fixes of this duration lie within `toleranceDeg` of it. */
    durationMs: 15 * MINUTE_MS,
    toleranceDeg: 1,
    /** Within this offset the vessel is on the route. */
    maxOffsetM: 300,
    maxDivergenceDeg: 4,
    /** At a larger angle the vessel is crossing the route. */
    maxConvergenceDeg: 10,
    /** A converging vessel must be on the route within this distance of travel. */
    convergenceDistanceM: 5000,
  },

  continuation: {
    maxSpeedOvershootRatio: 1.08,
    maxSpeedRatio: 2,
    speedDecayMs: 30 * MINUTE_MS,
    /** The share of the speed difference that never decays, because a fast ship stays somewhat fast. */
    lastingSpeedFraction: 0.35,
    offsetDecayMs: 6 * MINUTE_MS,
    lastingOffsetFraction: 0.1,
  },

  consensus: {
    /** A continuation farther than this from the route has branched off. The radius grows along the route. */
    radiusM: 1500,
    radiusGrowthRatio: 0.03,
    /** The route ends where less than this share of the weight still follows it. */
    minSupport: 0.4,
    /** With this share of the weight at wake speed, only that share sets time and speed. */
    minWakeFraction: 0.5,
    /** Untimed routes vote for the present speed, which soon says less than timed transits do. */
    untimedTimingFraction: 0.5,
    untimedTimingDecayMs: 30 * MINUTE_MS,
    /** The time is the mean of the votes between these quantiles. Delays skew the votes, so their mode is early. */
    fromTimeQuantile: 0.31,
    toTimeQuantile: 0.61,
  },

  speedRegression: {
    /** Where the log speed ratios of the votes spread by less than this, their slope is mostly noise and shrinks. */
    minSpread: 0.04,
    /** A vote counts as at most this share away from the mean time, so that one long stop does not set the slope. */
    maxDeviationFraction: 0.2,
    /** Limits the relative change of time for each relative change of speed. */
    maxSlope: 0.5,
  },

  /** Terms of the arrival window's half width, fitted so that it holds about 80% of arrivals. */
  uncertainty: {
    timeSpreadFactor: 1.1,
    offsetSpreadFactor: 0.7,
    elapsedFraction: 0.02,
    singleVoteElapsedFraction: 0.24,
    /** An error in the speed at the pass changes the time that the wake travels. */
    wakeDelayFraction: 0.04,
    deadReckoningElapsedFraction: 0.25,
  },

  /** A pass with a lower probability is marked as possible. */
  minLikelyProbability: 0.8,

  /** A route stands while the vessel keeps within these limits of it, so that noise does not move the times. */
  hold: { maxAgeMs: 3 * MINUTE_MS, maxDistanceM: 40, maxSpeedDifferenceKn: 0.5 },
};
