import { countClockMinutes, formatDuration, MINUTE_MS } from '@/time/durations';
import { formatClockTime, formatLocalTime } from '@/time/time-zones';
import type { UnitFormat } from '@/units/measurements';
import { formatVesselName } from '@/vessels/vessel-labels';
import { getArrivalTimeMs, type Prediction } from './prediction';

/** A wider arrival window reads better as two clock times. */
const MAX_TOLERANCE_MINUTES = 5;

export const ARRIVING_NOW_TEXT = 'Arriving now';

export const FILTER_REASON_LABELS: Record<NonNullable<Prediction['filterReason']>, string> = {
  direction: 'Wrong direction',
  ferry: 'Ferries are off',
  tide: 'Outside your tide range',
  daylight: 'After dark',
};

export function formatCountdown(prediction: Prediction, nowMs: number): string {
  const arrivalTimeMs = getArrivalTimeMs(prediction);
  if (nowMs >= arrivalTimeMs) return ARRIVING_NOW_TEXT;
  const minuteCount = countClockMinutes(nowMs, arrivalTimeMs);
  return `in ${formatDuration(Math.max(1, minuteCount) * MINUTE_MS)}`;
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
  const description = `${formatShipName(prediction)} · ${formatWakeSize(prediction, units)}`;
  return prediction.source === 'schedule' ? `Scheduled · ${description}` : description;
}
