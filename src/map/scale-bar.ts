import { METERS_PER_UNIT, type UnitPreferences } from '@/units/measurements';

/** Below this many miles or kilometers, the scale is in feet or meters. */
const MIN_LONG_UNIT_AMOUNT = 0.5;

export interface ScaleBarLayout {
  label: string;
  widthPt: number;
}

/** Returns the largest 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function getRoundAmount(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((step) => step * magnitude <= limit) ?? 1);
}

/** Returns the longest round distance in the rider's units that fits in `maxWidthPt`. */
export function layOutScaleBar(
  metersPerPoint: number,
  maxWidthPt: number,
  units: UnitPreferences,
): ScaleBarLayout {
  const maxDistanceM = metersPerPoint * maxWidthPt;
  const shortUnit = units.distance === 'km' ? 'm' : units.height;
  const isShort = maxDistanceM < MIN_LONG_UNIT_AMOUNT * METERS_PER_UNIT[units.distance];
  const unit = isShort ? shortUnit : units.distance;
  const amount = getRoundAmount(maxDistanceM / METERS_PER_UNIT[unit]);
  return { label: `${amount} ${unit}`, widthPt: (amount * METERS_PER_UNIT[unit]) / metersPerPoint };
}
