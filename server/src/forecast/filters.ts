import { type Coordinate, getBearingDifferenceDeg } from '../common/geometry.js';
import type { SpotFilters } from '../spots/spot-filters.js';
import { isDaylight } from '../tides/daylight.js';
import type { VesselType } from '../vessels/vessel.js';
import type { Pass } from '../wakes/passes.js';
import type { FilterReason } from './forecast.schemas.js';

const DIRECTION_BEARINGS_DEG = { north: 0, east: 90, south: 180, west: 270 };
/** Wider than a quadrant, so that a ship heading north-west counts as both northbound and westbound. */
const DIRECTION_TOLERANCE_DEG = 67.5;

export interface FilterTarget extends Coordinate {
  filters: SpotFilters;
  tideStationId: string | null;
}

export interface ConditionReader {
  getFilterHeightFt(coordinate: Coordinate, stationId: string | null, timeMs: number): number | null;
}

export interface FilteredWake extends Pick<Pass, 'courseDeg' | 'arrivalTimeMs'> {
  /** Absent for a ship of unknown size, which no minimum excludes. */
  quality?: number;
}

/** Returns the first filter of `target` that excludes the wake, or null. */
export function getFilterReason(
  target: FilterTarget,
  vesselType: VesselType,
  { courseDeg, arrivalTimeMs, quality = Infinity }: FilteredWake,
  conditions: ConditionReader,
): FilterReason | null {
  const { direction, includeFerries, daylightOnly } = target.filters;
  if (!isInDirection(courseDeg, direction)) return 'direction';
  if (!includeFerries && vesselType === 'ferry') return 'ferry';
  if (isOutsideTideRange(target, arrivalTimeMs, conditions)) return 'tide';
  if (daylightOnly && !isDaylight(target, arrivalTimeMs)) return 'daylight';
  if (quality < (target.filters.minQuality ?? 0)) return 'quality';
  return null;
}

export function isInDirection(courseDeg: number, direction: SpotFilters['direction']): boolean {
  return (
    direction === 'any' ||
    getBearingDifferenceDeg(courseDeg, DIRECTION_BEARINGS_DEG[direction]) <= DIRECTION_TOLERANCE_DEG
  );
}

/** An unknown tide excludes nothing. */
export function isOutsideTideRange(
  target: FilterTarget,
  timeMs: number,
  conditions: ConditionReader,
): boolean {
  const { minTideFt, maxTideFt } = target.filters;
  if (minTideFt === null && maxTideFt === null) return false;
  const heightFt = conditions.getFilterHeightFt(target, target.tideStationId, timeMs);
  return heightFt !== null && (heightFt < (minTideFt ?? -Infinity) || heightFt > (maxTideFt ?? Infinity));
}
