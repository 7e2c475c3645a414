import type { Station } from '@neaps/tide-database';
import { clamp, range } from 'es-toolkit';
import { interpolateSeries, type TimeSeries } from '../common/time-series.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { createStationPredictor } from './station-predictor.js';

const CURVE_STEP_MS = 15 * MINUTE_MS;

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
  const startMs = Math.floor((timeRange.startMs - PADDING_MS) / DAY_MS) * DAY_MS;
  // One call a day keeps the library's objects short-lived. A month of them at once moves into V8's old
  // generation, which then grows by hundreds of megabytes between collections.
  const values = range(startMs, timeRange.endMs + PADDING_MS, DAY_MS).flatMap((dayStartMs) =>
    createStationPredictor(station, offset, dayStartMs + (DAY_MS - CURVE_STEP_MS) / 2)
      .getTimelinePrediction({
        start: new Date(dayStartMs),
        end: new Date(dayStartMs + DAY_MS - CURVE_STEP_MS),
        timeFidelity: CURVE_STEP_MS / SECOND_MS,
      })
      .map(({ level }) => level),
  );
  const series = { startMs, stepMs: CURVE_STEP_MS, values };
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
