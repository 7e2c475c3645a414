import type { Station } from '@neaps/tide-database';
import { createTidePredictor } from '@neaps/tide-predictor';
import { clamp, range } from 'es-toolkit';
import { interpolateSeries, type TimeSeries } from '../common/time-series.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';

export const CURVE_STEP_MS = 15 * MINUTE_MS;

/** A diurnal station can pass more than a day without an extreme, and a curve needs one on each side. */
const PADDING_MS = 3 * DAY_MS;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface CurvePoint {
  timeMs: number;
  value: number;
}

export interface CurveExtreme extends CurvePoint {
  isMaximum: boolean;
}

/** An event at a subordinate station, with the event at the reference station that it derives from. */
export interface Keyframe extends CurvePoint {
  reference: CurvePoint;
}

export interface HarmonicCurve {
  series: TimeSeries;
  /** Every turning point, however small. */
  extremes: CurveExtreme[];
}

/** Sums the constituents of `station` plus `offset`, over `timeRange` and some days on each side. */
export function predictHarmonicCurve(station: Station, offset: number, timeRange: TimeRange): HarmonicCurve {
  // The library's prominence filter removes single extremes, which leaves two highs in a row.
  const predictor = createTidePredictor(station.harmonic_constituents, {
    offset,
    prominenceThreshold: 0,
    // NOAA's method. The default, IHO's, is about a minute and half a centimeter farther from NOAA's tables.
    nodeCorrections: 'schureman',
  });
  const startMs = Math.floor((timeRange.startMs - PADDING_MS) / CURVE_STEP_MS) * CURVE_STEP_MS;
  const span = { start: new Date(startMs), end: new Date(timeRange.endMs + PADDING_MS) };
  const timeline = predictor.getTimelinePrediction({ ...span, timeFidelity: CURVE_STEP_MS / SECOND_MS });
  return {
    series: { startMs, stepMs: CURVE_STEP_MS, values: timeline.map(({ level }) => level) },
    extremes: mergeRepeatedExtremes(
      predictor
        .getExtremesPrediction(span)
        .map(({ time, level, high }) => ({ timeMs: time.getTime(), value: level, isMaximum: high })),
    ),
  };
}

/** Keeps the greater of two maxima or minima in a row. The library can skip a root where its node corrections step. */
function mergeRepeatedExtremes(extremes: CurveExtreme[]): CurveExtreme[] {
  const merged: CurveExtreme[] = [];
  for (const extreme of extremes) {
    const previous = merged.at(-1);
    if (previous?.isMaximum !== extreme.isMaximum) merged.push(extreme);
    else if (extreme.value > previous.value === extreme.isMaximum) merged.splice(-1, 1, extreme);
  }
  return merged;
}

/** Samples `getValue` over `timeRange`, both ends included. */
function sampleCurve({ startMs, endMs }: TimeRange, getValue: (timeMs: number) => number): TimeSeries {
  return { startMs, stepMs: CURVE_STEP_MS, values: range(startMs, endMs + 1, CURVE_STEP_MS).map(getValue) };
}

function readSeries(series: TimeSeries, timeMs: number): number {
  const value = interpolateSeries(series, timeMs);
  if (value === null) throw new RangeError(`timeMs ${timeMs} is outside the harmonic curve`);
  return value;
}

export function sliceCurve(series: TimeSeries, timeRange: TimeRange): TimeSeries {
  return sampleCurve(timeRange, (timeMs) => readSeries(series, timeMs));
}

/**
 * Draws a subordinate station's curve through `keyframes`, which must be in time order. Between two of them it
 * has the shape of the reference curve, rescaled in time and value. Beyond the first and last it is constant.
 */
export function rescaleCurve(reference: TimeSeries, keyframes: Keyframe[], timeRange: TimeRange): TimeSeries {
  return sampleCurve(timeRange, (timeMs) => {
    const previous = keyframes.findLast((keyframe) => keyframe.timeMs <= timeMs);
    const next = keyframes.find((keyframe) => keyframe.timeMs > timeMs);
    if (!previous || !next) return (previous ?? next)?.value ?? readSeries(reference, timeMs);

    const timeFraction = (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs);
    const referenceTimeMs =
      previous.reference.timeMs + timeFraction * (next.reference.timeMs - previous.reference.timeMs);
    const referenceRange = next.reference.value - previous.reference.value;
    const valueFraction = referenceRange
      ? (readSeries(reference, referenceTimeMs) - previous.reference.value) / referenceRange
      : timeFraction;
    return previous.value + clamp(valueFraction, 0, 1) * (next.value - previous.value);
  });
}

export function isInTimeRange({ timeMs }: CurvePoint, { startMs, endMs }: TimeRange): boolean {
  return timeMs >= startMs && timeMs < endMs;
}
