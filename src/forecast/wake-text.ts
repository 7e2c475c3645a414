import { compact, maxBy } from 'es-toolkit';
import { countClockMinutes, formatAge, formatDuration, MINUTE_MS } from '@/time/durations';
import { formatBareClockTime, formatClockTime, formatLocalTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { formatCount } from '@/units/counts';
import type { UnitFormat } from '@/units/measurements';
import { formatVesselName } from '@/vessels/vessel-labels';
import {
  getArrivalTimeMs,
  getEndTimeMs,
  getReadyTimeMs,
  isRideable,
  type Prediction,
  type UnsizedShip,
} from './prediction';

/** A wider arrival window reads better as two clock times. */
const MAX_TOLERANCE_MINUTES = 5;

const COMPASS_DIRECTION_LABELS = ['Northbound', 'Eastbound', 'Southbound', 'Westbound'];
const CHANNEL_DIRECTION_LABELS = { inbound: 'Inbound', outbound: 'Outbound' };

export const ARRIVING_NOW_TEXT = 'Arriving now';

export const FILTER_REASON_LABELS: Record<NonNullable<Prediction['filterReason']>, string> = {
  direction: 'Wrong direction',
  ferry: 'Ferries are off',
  tide: 'Outside your tide range',
  daylight: 'After dark',
  quality: 'Below your minimum',
};

export function formatCountdown(prediction: Prediction | UnsizedShip, nowMs: number): string {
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
  return `${formatLocalTime(earliestMs, timeZone, 'h:mm')}–${formatBareClockTime(latestMs, timeZone)}`;
}

/** Returns "about 1.4 ft". */
export function formatWakeHeight({ heightM }: Prediction, units: UnitFormat): string {
  return `about ${units.formatHeight(heightM).text}`;
}

/** Returns "lasts 6 min". */
export function formatSetDuration(prediction: Prediction): string {
  return `lasts ${formatDuration(getEndTimeMs(prediction) - getArrivalTimeMs(prediction))}`;
}

/** Returns "Inbound" or "Outbound" along a channel, and elsewhere a direction such as "Southbound". */
export function formatDirection({ courseDeg, channel }: Prediction | UnsizedShip): string {
  if (channel?.direction) return CHANNEL_DIRECTION_LABELS[channel.direction];
  return COMPASS_DIRECTION_LABELS[Math.round(courseDeg / 90) % COMPASS_DIRECTION_LABELS.length] ?? '';
}

/** Returns the ship's name, or "Ferry to Kingston" for a timetabled sailing. */
export function formatShipName(wake: Pick<Prediction, 'vesselName' | 'vesselType' | 'destination'>): string {
  return wake.destination
    ? `Ferry to ${wake.destination}`
    : formatVesselName(wake.vesselName, wake.vesselType);
}

/** Returns "Pacific Meridian · about 1.4 ft", led by "Possible" or "Scheduled" where that applies. A ferry of unknown size has no height. */
export function describeWake(prediction: Prediction, units: UnitFormat): string {
  return compact([
    prediction.isPossible && 'Possible',
    prediction.source === 'schedule' && 'Scheduled',
    formatShipName(prediction),
    prediction.lengthM === null ? 'size unknown' : preventLineBreaks(formatWakeHeight(prediction, units)),
  ]).join(' · ');
}

/** Returns "Be ready from 8:52 AM" until the wake arrives in a channel, else null. */
export function describeReadyTime(prediction: Prediction, nowMs: number, timeZone: string): string | null {
  const readyTimeMs = getReadyTimeMs(prediction);
  if (readyTimeMs === null || nowMs >= getArrivalTimeMs(prediction)) return null;
  return `Be ready from ${preventLineBreaks(formatClockTime(readyTimeMs, timeZone))}`;
}

/** Returns "Ship last heard 15 min ago" for a wake predicted from a stale fix, else null. */
export function describeSilence({ lastSeenTime }: Prediction, nowMs: number): string | null {
  if (!lastSeenTime) return null;
  return `Ship last heard ${preventLineBreaks(formatAge(nowMs - Date.parse(lastSeenTime)))}`;
}

/** Returns what the three-hour strip shows, for a screen reader. */
export function describeWakeStrip(predictions: readonly Prediction[], timeZone: string): string {
  const wakes = predictions.filter(isRideable);
  const summary = `${formatCount(wakes.length, 'wake')} in the next 3 hours`;
  const bestWake = maxBy(wakes, ({ quality }) => quality);
  if (!bestWake || wakes.length === 1) return summary;
  const clockTime = formatClockTime(getArrivalTimeMs(bestWake), timeZone);
  return `${summary}. The best is quality ${bestWake.quality} at ${clockTime}`;
}
