import { clamp } from 'es-toolkit';
import { MINUTE_MS } from '@/time/durations';
import { FORECAST_HORIZON_MS, getArrivalTimeMs, type Prediction } from './prediction';

/** A bar and the gap beside it span this long on a phone's strip. */
const BAR_SPACING_MS = 5 * MINUTE_MS;
const MAX_BAR_SHIFT_MS = 2 * BAR_SPACING_MS;

interface StripBar {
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
