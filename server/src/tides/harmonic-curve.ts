import type { Station } from '@neaps/tide-database';
import { clamp, range } from 'es-toolkit';
import { interpolateSeries, type TimeSeries } from '../common/time-series.js';
import { CURVE_STEP_MS, sumConstituents, type TimeRange } from './harmonic-days.js';

export type { TimeRange };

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
  const series = sumConstituents(station, offset, timeRange);
  return { series, extremes: findTurningPoints(series) };
}

/**
 * Returns the vertex of the parabola through each turning sample and its neighbors. Maxima and minima alternate
 * by construction, which they do not in the library's `getExtremesPrediction`.
 */
function findTurningPoints({ startMs, stepMs, values }: TimeSeries): CurveExtreme[] {
  const extremes: CurveExtreme[] = [];
  for (const [index, value] of values.entries()) {
    const previous = values[index - 1];
    const next = values[index + 1];
    if (previous === undefined || next === undefined || value > previous === next > value) continue;
    const shift = (previous - next) / (2 * (previous - 2 * value + next));
    extremes.push({
      timeMs: startMs + (index + shift) * stepMs,
      value: value - ((previous - next) * shift) / 4,
      isMaximum: value > previous,
    });
  }
  return extremes;
}

/** Samples `getValue` in time order over `timeRange`, both ends included. */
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
  let nextIndex = 0;
  return sampleCurve(timeRange, (timeMs) => {
    while ((keyframes[nextIndex]?.timeMs ?? Infinity) <= timeMs) nextIndex++;
    const previous = keyframes[nextIndex - 1];
    const next = keyframes[nextIndex];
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
