import { capitalize } from 'es-toolkit';
import type { SpotFilters } from '@/spots/spot';
import { formatDayAndTime, formatTimeOfDay, getDeviceTimeZone } from '@/time/time-zones';
import { METERS_PER_FOOT } from '@/units/conversions';
import type { UnitFormat } from '@/units/measurements';
import type { AlertRule } from './alert-rule';

export function formatQuietHours({ quietStart, quietEnd }: AlertRule): string {
  if (quietStart === null || quietEnd === null || quietStart === quietEnd) return 'Off';
  return `${formatTimeOfDay(quietStart)} to ${formatTimeOfDay(quietEnd)}`;
}

export function describeQuietHoursZone({ timeZone }: AlertRule): string {
  if (timeZone === null || timeZone === getDeviceTimeZone()) return 'Uses this phone’s time zone.';
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `Set in ${city} time. A change here uses this phone’s time zone.`;
}

export function formatSnoozeEnd(endMs: number, nowMs: number): string {
  return formatDayAndTime(endMs, getDeviceTimeZone(), nowMs);
}

/** Returns "Southbound · No ferries · Tide below 3.0 ft", or "Every wake" when no filter is set. */
export function describeFilters(filters: SpotFilters, units: UnitFormat): string {
  const { direction, includeFerries, daylightOnly, minQuality } = filters;
  const parts = [
    direction !== 'any' && `${capitalize(direction)}bound`,
    !includeFerries && 'No ferries',
    describeTideRange(filters, units),
    daylightOnly && 'Daylight',
    minQuality !== null && `Quality ${minQuality}+`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Every wake';
}

function describeTideRange({ minTideFt, maxTideFt }: SpotFilters, units: UnitFormat): string | null {
  const [min, max] = [minTideFt, maxTideFt].map((heightFt) =>
    heightFt === null ? null : units.formatHeight(heightFt * METERS_PER_FOOT),
  );
  if (min && max) return `Tide ${min.value} to ${max.text}`;
  if (min) return `Tide above ${min.text}`;
  return max ? `Tide below ${max.text}` : null;
}
