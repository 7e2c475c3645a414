import { HOUR_MS, MINUTE_MS } from '../common/units.js';

export const FORECAST_HORIZON_MS = 3 * HOUR_MS;

/** The one set of parameters for every waterway. Run the `backtest` command after changing any of them. */
export const ROUTE_PARAMETERS = {
  /** Longer than the horizon, because a route is used until its fix is 20 min old. */
  durationMs: FORECAST_HORIZON_MS + 20 * MINUTE_MS,
  /** Distance between the points of a predicted route. */
  stepM: 500,

  matching: {
    /** A vessel needs a track of this duration before it is matched. */
    minPastMs: 3 * MINUTE_MS,
    /** The duration of its track that is compared with a transit. */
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
    /** Age cost rises toward this limit, because a recent transit had the same current, wind and traffic. */
    maxAgeCost: 6,
    ageDecayMs: 3 * HOUR_MS,
    /** Interpolation between sparse fixes misses turns and changes of speed. */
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
    /** The fraction of the speed difference that never decays, because part of it is a property of the ship. */
    lastingSpeedFraction: 0.35,
    offsetDecayMs: 6 * MINUTE_MS,
    lastingOffsetFraction: 0.1,
  },

  consensus: {
    /** A continuation farther than this from the route has branched off. The radius grows along the route. */
    radiusM: 1500,
    radiusGrowthRatio: 0.03,
    /** The route ends where less than this fraction of the weight follows it. */
    minSupport: 0.4,
    /** If this fraction of the weight is at wake speed, slower continuations do not affect time and speed. */
    minWakeFraction: 0.5,
    /** Weight of an untimed route in the time. It decays, because such a route assumes the present speed. */
    untimedTimingFraction: 0.5,
    untimedTimingDecayMs: 30 * MINUTE_MS,
    /** The time is the mean between these quantiles. Their center is below 0.5, because delays skew the times. */
    fromTimeQuantile: 0.31,
    toTimeQuantile: 0.61,
  },

  speedRegression: {
    /** Ridge penalty: shrinks the slope where the standard deviation of the log speed ratios is below this. */
    minSpread: 0.04,
    /** Each time is clamped to this fraction of the mean, so that one long stop does not set the slope. */
    maxDeviationFraction: 0.2,
    /** Limits the relative change of time for each relative change of speed. */
    maxSlope: 0.5,
  },

  /** Terms of the arrival window's half width, fitted by quantile regression to contain 80% of arrivals. */
  uncertainty: {
    timeSpreadFactor: 1.27,
    offsetSpreadFactor: 0.64,
    elapsedFraction: 0.012,
    untimedElapsedFraction: 0.057,
    /** A ferry can turn or dock between two fixes, so it has larger terms than a ship. */
    ship: {
      smallSampleElapsedFraction: 0.17,
      fixIntervalFraction: 0.11,
      deadReckoningElapsedFraction: 0.28,
    },
    ferry: { smallSampleElapsedFraction: 0.37, fixIntervalFraction: 0.32, deadReckoningElapsedFraction: 0.9 },
    /** An error in the speed at the pass changes the wake's travel time by the same fraction. */
    wakeDelayFraction: 0.005,
    speedSpreadFactor: 0.82,
  },

  deadReckoning: {
    speedSpreadFraction: 0.3,
    /** Any turn is a fork that dead reckoning cannot see. Its wakes are marked as possible from about 25 min ahead. */
    probabilityDecayMs: 90 * MINUTE_MS,
  },

  probability: {
    /** A pass with a lower probability is marked as possible. */
    minUnmarked: 0.75,
    /** The time of a departure without a timetable varies by 10 min or more. */
    afterStop: 0.6,
    maxStoppedSpeedKn: 4,
    maxCrossingMs: 35 * MINUTE_MS,
  },

  /** The previous route is reused while the vessel is within these limits of it, so that noise changes no time. */
  reuse: { maxAgeMs: 3 * MINUTE_MS, maxDistanceM: 40, maxSpeedDifferenceKn: 0.5 },
};
