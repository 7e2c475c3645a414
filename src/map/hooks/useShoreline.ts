import { requestApi } from '@/api/client';
import { snapBounds } from '@/map/bounds';
import { createShorelinePath, type ShorelinePath } from '@/map/shoreline-path';
import type { BoundingBox } from '@/services/map';
import { useMapData } from './useMapData';

/** Returns the land in and around `bounds`, or null while there is none to draw. */
export function useShoreline(bounds: BoundingBox): ShorelinePath | null {
  return useMapData(
    'shoreline',
    snapBounds(bounds),
    (bbox) => requestApi('get', '/shoreline', { query: { bbox } }),
    ({ polygons }) => createShorelinePath(polygons),
  );
}
