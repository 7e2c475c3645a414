import type { Schemas } from '@/api/client';
import { formatCompassPoint } from '@/geometry/compass';
import { formatClockHour } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { UnitFormat } from '@/units/measurements';
import type { WindHour } from './wind-hours';

type BuoyReading = Schemas['BuoyReading'];

export const UNCORRECTED_NOTE = 'Uncorrected: no recent buoy reading nearby.';

/** Returns "Buoy WPOW1 read 6 kn SW at 1:50 PM". */
export function describeBuoyReading(
  buoy: BuoyReading,
  timeText: string,
  { formatSpeed }: UnitFormat,
): string {
  const direction = buoy.directionDeg === null ? '' : ` ${formatCompassPoint(buoy.directionDeg)}`;
  return `Buoy ${buoy.id} read ${formatSpeed(buoy.speedKn, 0).text}${direction} at ${timeText}`;
}

/** Says which of `hours` the buoy corrects. */
export function describeCorrection(
  buoy: BuoyReading | null,
  hours: WindHour[],
  timeZone: string,
  { formatDistance, formatSpeed }: UnitFormat,
): string {
  const lastHour = hours.findLast(({ isCorrected }) => isCorrected);
  if (!buoy || !lastHour) return UNCORRECTED_NOTE;
  const gusts = buoy.gustKn === null ? '' : `Gusts to ${formatSpeed(buoy.gustKn, 0).text}. `;
  const distance = formatDistance(buoy.distanceM).text;
  const endTime = preventLineBreaks(formatClockHour(lastHour.timeMs, timeZone));
  return `${gusts}The buoy is ${distance} away and corrects the models through ${endTime}. Later hours are outlined, and uncorrected.`;
}
