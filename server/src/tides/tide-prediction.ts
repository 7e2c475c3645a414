import type { Station } from '@neaps/tide-database';
import type { TimeSeries } from '../common/time-series.js';
import { MINUTE_MS } from '../common/units.js';
import { getDatumOffsetM } from './chart-datum.js';
import {
  type CurveExtreme,
  isInTimeRange,
  type Keyframe,
  predictHarmonicCurve,
  rescaleCurve,
  sliceCurve,
  type TimeRange,
} from './harmonic-curve.js';

/** A smaller rise or fall is a stand of the tide, not a high and a low. */
const MIN_RANGE_M = 0.01;
const MIN_EXTREME_INTERVAL_MS = 30 * MINUTE_MS;

/** Heights in meters above the station's chart datum. */
export interface TidePrediction {
  curve: TimeSeries;
  /** Highs and lows, alternating and in time order. */
  extremes: CurveExtreme[];
}

export function predictTide(station: Station, timeRange: TimeRange): TidePrediction {
  const datumOffsetM = getDatumOffsetM(station);
  if (datumOffsetM === null) throw new Error(`Station ${station.id} has no chart datum`);
  const reference = predictHarmonicCurve(station, datumOffsetM, timeRange);
  const extremes = removeMinorPairs(reference.extremes.map((extreme) => applyOffsets(extreme, station)));
  return {
    curve: station.offsets
      ? rescaleCurve(reference.series, extremes, timeRange)
      : sliceCurve(reference.series, timeRange),
    extremes: extremes.filter((extreme) => isInTimeRange(extreme, timeRange)),
  };
}

function applyOffsets(reference: CurveExtreme, { offsets }: Station): CurveExtreme & Keyframe {
  if (!offsets) return { ...reference, reference };
  const side = reference.isMaximum ? 'high' : 'low';
  const heightOffset = offsets.height[side];
  return {
    isMaximum: reference.isMaximum,
    timeMs: reference.timeMs + offsets.time[side] * MINUTE_MS,
    value: offsets.height.type === 'fixed' ? reference.value + heightOffset : reference.value * heightOffset,
    reference,
  };
}

/**
 * Removes neighboring highs and lows that are too close in height or time, the smallest range first. Unequal
 * offsets can put a high before or below the low that precedes it, as in Texas. Removing pairs keeps the alternation.
 */
export function removeMinorPairs<Extreme extends CurveExtreme>(extremes: Extreme[]): Extreme[] {
  let minorPair: { index: number; rangeM: number } | null = null;
  for (const [index, first] of extremes.entries()) {
    const second = extremes[index + 1];
    if (!second) break;
    const rangeM = first.isMaximum ? first.value - second.value : second.value - first.value;
    const isMinor = rangeM < MIN_RANGE_M || second.timeMs - first.timeMs < MIN_EXTREME_INTERVAL_MS;
    if (isMinor && (!minorPair || rangeM < minorPair.rangeM)) minorPair = { index, rangeM };
  }
  return minorPair ? removeMinorPairs(extremes.toSpliced(minorPair.index, 2)) : extremes;
}
