import { capitalize } from 'es-toolkit';
import type { Schemas } from '@/api/client';
import { METERS_PER_FOOT } from '@/units/conversions';
import type { UnitFormat } from '@/units/measurements';
import type { Scores } from './scores';

export const SCORE_SCALES = [
  { key: 'size', label: 'Size', minLabel: 'Flat', maxLabel: 'Biggest here' },
  { key: 'shape', label: 'Shape', minLabel: 'Mushy', maxLabel: 'Clean' },
  { key: 'length', label: 'Length of ride', minLabel: 'No ride', maxLabel: 'Leg burner' },
] as const;

export function formatMeanScore({ size, shape, length }: Scores): string {
  return ((size + shape + length) / 3).toFixed(1).replace('.0', '');
}

export function describeCorrectionChange(
  spotName: string,
  { previousCorrection, correction }: Pick<Schemas['Rating'], 'previousCorrection' | 'correction'>,
): string {
  const change = describeCorrection(correction / previousCorrection);
  if (!change) return `Heights at ${spotName} stay as they are.`;
  return `Wakes at ${spotName} are now forecast ${change} than before.`;
}

/** Returns "4% bigger", or null for a factor that rounds to no change. */
export function describeCorrection(factor: number): string | null {
  const changePercent = Math.round((factor - 1) * 100);
  if (changePercent === 0) return null;
  return `${Math.abs(changePercent)}% ${changePercent > 0 ? 'bigger' : 'smaller'}`;
}

/** Returns "4 min later", or null for no offset. */
export function describeArrivalOffset(offsetMinutes: number): string | null {
  if (offsetMinutes === 0) return null;
  return `${Math.abs(offsetMinutes)} min ${offsetMinutes > 0 ? 'later' : 'earlier'}`;
}

export function formatTiming(lateMinutes: number | null): string {
  if (lateMinutes === null) return 'Not sure';
  if (lateMinutes === 0) return 'On time';
  return `${Math.abs(lateMinutes)} min ${lateMinutes > 0 ? 'late' : 'early'}`;
}

/** Returns "Southbound ships with the tide under 5.0 ft". `filterDatumFt` converts a limit to a chart height. */
export function describePatternFilters(
  { direction, includeFerries, minTideFt, maxTideFt }: Schemas['RatingPattern']['filters'],
  filterDatumFt: number,
  units: UnitFormat,
): string {
  const formatTide = (limitFt: number): string =>
    units.formatHeight((limitFt + filterDatumFt) * METERS_PER_FOOT).text;
  const parts = [
    direction === 'any' ? 'Ships' : `${capitalize(direction)}bound ships`,
    !includeFerries && 'other than ferries',
    minTideFt !== null && `with the tide over ${formatTide(minTideFt)}`,
    maxTideFt !== null && `with the tide under ${formatTide(maxTideFt)}`,
  ];
  return parts.filter(Boolean).join(' ');
}
