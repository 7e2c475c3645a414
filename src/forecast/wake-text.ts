import { maxBy } from 'es-toolkit';
import { countClockMinutes, formatDuration, MINUTE_MS } from '@/time/durations';
import { formatClockTime, formatLocalTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { formatCount } from '@/units/counts';
import type { UnitFormat } from '@/units/measurements';
import { formatVesselName } from '@/vessels/vessel-labels';
import { findNextWake, getArrivalTimeMs, type Prediction } from './prediction';

/** A wider arrival window reads better as two clock times. */
const MAX_TOLERANCE_MINUTES = 5;

export const ARRIVING_NOW_TEXT = 'Arriving now';

export const FILTER_REASON_LABELS: Record<NonNullable<Prediction['filterReason']>, string> = {
  direction: 'Wrong direction',
  ferry: 'Ferries are off',
  tide: 'Outside your tide range',
  daylight: 'After dark',
  quality: 'Below your minimum',
};

export function formatCountdown(prediction: Prediction, nowMs: number): string {
  const arrivalTimeMs = getArrivalTimeMs(prediction);
  if (nowMs >= arrivalTimeMs) return ARRIVING_NOW_TEXT;
  const minuteCount = countClockMinutes(nowMs, arrivalTimeMs);
  // At 0 the clock already shows the minute of the arrival.
  return minuteCount === 0 ? 'in <1 min' : `in ${formatDuration(minuteCount * MINUTE_MS)}`;
}

/** Returns "± 2 min", or "2:12–2:31 PM" for a wide window. */
export function formatArrivalWindow(prediction: Prediction, timeZone: string): string {
  const earliestMs = Date.parse(prediction.earliestArrivalTime);
  const latestMs = Date.parse(prediction.latestArrivalTime);
  const toleranceMinutes = Math.max(1, Math.round((latestMs - earliestMs) / 2 / MINUTE_MS));
  if (toleranceMinutes <= MAX_TOLERANCE_MINUTES) return `± ${toleranceMinutes} min`;
  return `${formatLocalTime(earliestMs, timeZone, 'h:mm')}–${formatClockTime(latestMs, timeZone)}`;
}

/** Returns "1.4 ft at 5 s". */
export function formatWakeSize({ heightM, periodS }: Prediction, units: UnitFormat): string {
  return `${units.formatHeight(heightM).text} at ${Math.round(periodS)} s`;
}

export function formatShipName({ vesselName, vesselType }: Prediction): string {
  return formatVesselName(vesselName, vesselType);
}

/** Returns "Pacific Meridian · 1.4 ft at 5 s", led by "Scheduled" for a sailing that has not departed. */
export function describeWake(prediction: Prediction, units: UnitFormat): string {
  const description = `${formatShipName(prediction)} · ${preventLineBreaks(formatWakeSize(prediction, units))}`;
  return prediction.source === 'schedule' ? `Scheduled · ${description}` : description;
}

/** Returns "Last forecast: Pacific Meridian at 2:20 PM", or null when no wake of `predictions` is due. */
export function describeLastForecast(
  predictions: readonly Prediction[],
  nowMs: number,
  timeZone: string,
): string | null {
  const wake = findNextWake(predictions, nowMs);
  if (!wake) return null;
  const clockTime = formatClockTime(getArrivalTimeMs(wake), timeZone);
  return `Last forecast: ${formatShipName(wake)} at ${preventLineBreaks(clockTime)}`;
}

/** Returns what the three-hour strip shows, for a screen reader. */
export function describeWakeStrip(predictions: readonly Prediction[], timeZone: string): string {
  const wakes = predictions.filter(({ filterReason }) => filterReason === null);
  const summary = `${formatCount(wakes.length, 'wake')} in the next 3 hours`;
  const bestWake = maxBy(wakes, ({ quality }) => quality);
  if (!bestWake || wakes.length === 1) return summary;
  const clockTime = formatClockTime(getArrivalTimeMs(bestWake), timeZone);
  return `${summary}. The best is quality ${bestWake.quality} at ${clockTime}`;
}
