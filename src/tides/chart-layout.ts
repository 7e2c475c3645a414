import { DAY_MS, HOUR_MS } from '@/time/durations';
import { type CurveScale, fitHeights } from './curve-geometry';
import type { TideTimeline } from './tide-timeline';

// All values are in points.

export const PLOT_HEIGHT = 188;
const AXIS_HEIGHT = 32;
export const CHART_HEIGHT = PLOT_HEIGHT + AXIS_HEIGHT;
/** The room for a label above the month's highest tide and below its lowest. */
const LABEL_MARGIN = 42;

/** Fits one day in `width`. An hour is a whole number of points, so that neighboring days meet without a seam. */
export function createChartScale({ startMs, heightsM }: TideTimeline, width: number): CurveScale {
  return {
    startMs,
    pointsPerMs: Math.ceil(width / (DAY_MS / HOUR_MS)) / HOUR_MS,
    ...fitHeights(heightsM.values, LABEL_MARGIN, PLOT_HEIGHT - LABEL_MARGIN),
  };
}
