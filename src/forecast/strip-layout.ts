import { clamp, maxBy } from 'es-toolkit';
import { MINUTE_MS } from '@/time/durations';
import { FORECAST_HORIZON_MS, getArrivalTimeMs, isRideable, type Prediction } from './prediction';

/** A bar and the gap beside it span this long on a phone's strip. */
const BAR_SPACING_MS = 5 * MINUTE_MS;
const MAX_BAR_SHIFT_MS = 2 * BAR_SPACING_MS;

/** A quality figure is about as wide as this span of a phone's strip. */
const FIGURE_SPACING_MS = 11 * MINUTE_MS;

export interface StripBar {
  prediction: Prediction;
  /** Position along the strip, in [0, 1]. */
  fraction: number;
}

export function getStripFraction(timeMs: number, nowMs: number): number {
  return clamp((timeMs - nowMs) / FORECAST_HORIZON_MS, 0, 1);
}

/** Positions a bar for each of `predictions`, which are sorted by arrival. A bar that would overlap the previous one shifts right. */
export function layOutBars(predictions: readonly Prediction[], nowMs: number): StripBar[] {
  const bars: StripBar[] = [];
  let nextFreeTimeMs = nowMs;
  for (const prediction of predictions) {
    const arrivalTimeMs = getArrivalTimeMs(prediction);
    const barTimeMs = clamp(nextFreeTimeMs, arrivalTimeMs, arrivalTimeMs + MAX_BAR_SHIFT_MS);
    bars.push({ prediction, fraction: getStripFraction(barTimeMs, nowMs) });
    nextFreeTimeMs = barTimeMs + BAR_SPACING_MS;
  }
  return bars;
}

/** Returns whether `bar` shows its quality. Of rideable bars too close for a figure each, the best and earliest does. */
export function hasQualityFigure(bar: StripBar, bars: readonly StripBar[]): boolean {
  const nearbyBars = bars.filter(
    ({ prediction, fraction }) =>
      isRideable(prediction) && Math.abs(fraction - bar.fraction) * FORECAST_HORIZON_MS < FIGURE_SPACING_MS,
  );
  return maxBy(nearbyBars, ({ prediction }) => prediction.quality) === bar;
}

/** Divides the whole strip among `bars`, so that a tap anywhere selects the nearest one. Widths are fractions. */
export function getTapAreas(bars: readonly StripBar[]): { prediction: Prediction; width: number }[] {
  return bars.map(({ prediction, fraction }, index) => {
    const previousBar = bars[index - 1];
    const nextBar = bars[index + 1];
    const start = previousBar ? (previousBar.fraction + fraction) / 2 : 0;
    const end = nextBar ? (fraction + nextBar.fraction) / 2 : 1;
    return { prediction, width: end - start };
  });
}
