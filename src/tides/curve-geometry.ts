import { round } from 'es-toolkit';
import type { Curve } from './tide-timeline';

/** Keeps a nearly level tide from being stretched into a large one. */
const MIN_RANGE_M = 0.3;

/** Maps time and tide height to points. */
export interface CurveScale {
  startMs: number;
  pointsPerMs: number;
  maxHeightM: number;
  /** The y of `maxHeightM`. */
  topY: number;
  pointsPerMeter: number;
}

export function getX({ startMs, pointsPerMs }: CurveScale, timeMs: number): number {
  'worklet';
  return (timeMs - startMs) * pointsPerMs;
}

export function getY({ maxHeightM, topY, pointsPerMeter }: CurveScale, heightM: number): number {
  'worklet';
  return topY + (maxHeightM - heightM) * pointsPerMeter;
}

/** Returns the vertical half of a scale that fits `heightsM` between `topY` and `bottomY`. */
export function fitHeights(
  heightsM: number[],
  topY: number,
  bottomY: number,
): Omit<CurveScale, 'startMs' | 'pointsPerMs'> {
  const maxHeightM = Math.max(...heightsM);
  const rangeM = Math.max(MIN_RANGE_M, maxHeightM - Math.min(...heightsM));
  return { maxHeightM, topY, pointsPerMeter: (bottomY - topY) / rangeM };
}

/** Returns the samples from `startMs` to `endMs`, with one more on each side so that a stroke reaches the edges. */
export function sliceCurve(curve: Curve, startMs: number, endMs: number): Curve {
  const firstIndex = Math.max(0, Math.floor((startMs - curve.startMs) / curve.stepMs) - 1);
  const lastIndex = Math.ceil((endMs - curve.startMs) / curve.stepMs) + 1;
  return {
    startMs: curve.startMs + firstIndex * curve.stepMs,
    stepMs: curve.stepMs,
    values: curve.values.slice(firstIndex, lastIndex + 1),
  };
}

/** Returns SVG path data for the curve, and for the area between it and `baselineY`. */
export function createCurvePaths(
  curve: Curve,
  scale: CurveScale,
  baselineY: number,
): { line: string; area: string } {
  const getSampleX = (index: number): number => round(getX(scale, curve.startMs + index * curve.stepMs), 2);
  const line = `M${curve.values.map((heightM, index) => `${getSampleX(index)} ${round(getY(scale, heightM), 2)}`).join('L')}`;
  return { line, area: `${line}V${baselineY}H${getSampleX(0)}Z` };
}
