import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import type { BoundingBox } from '@/services/map';
import { snapBounds } from '../bounds';
import { loadThroughMapCache, MAP_DATA_QUERY_OPTIONS } from '../map-cache';
import { createShorelinePath, type ShorelinePath } from '../shoreline-path';

/** Returns the land in and around `bounds`, or null while there is none to draw. */
export function useShoreline(bounds: BoundingBox): ShorelinePath | null {
  const bbox = snapBounds(bounds).join(',');
  const { data } = useQuery({
    ...MAP_DATA_QUERY_OPTIONS,
    queryKey: ['shoreline', bbox],
    async queryFn() {
      const { polygons } = await loadThroughMapCache(`shoreline/${bbox}`, () =>
        requestApi('get', '/shoreline', { query: { bbox } }),
      );
      return createShorelinePath(polygons);
    },
    placeholderData: keepPreviousData,
  });
  return data ?? null;
}
