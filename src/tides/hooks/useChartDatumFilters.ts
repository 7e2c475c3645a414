import { pick } from 'es-toolkit';
import type { Spot, SpotFilters } from '@/spots/spot';
import { shiftTideLimits } from '@/tides/tide-filter';
import { type TideTarget, useTides } from './useTides';

/** Returns the height above chart datum of the zero of the spot's stored tide limits. It is 0 outside Canada. */
export function useFilterDatumFt(spot: TideTarget): number {
  return useTides(spot).timeline?.station.filterDatumFt ?? 0;
}

/** Returns the spot's filters for display, with tide limits above chart datum like every other height. */
export function useChartDatumFilters(spot: Spot): SpotFilters {
  const datumFt = useFilterDatumFt(spot);
  return { ...spot.filters, ...shiftTideLimits(pick(spot.filters, ['minTideFt', 'maxTideFt']), datumFt) };
}
