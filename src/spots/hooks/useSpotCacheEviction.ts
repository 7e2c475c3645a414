import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useSnapshot } from 'valtio';
import { deleteCachedResponses, queryClient } from '@/api/query-client';
import type { Spot } from '@/spots/spot';
import { spotsState } from './useSpots';

/**
 * Deletes the stored responses of a query whose key changes with a spot's settings. Each spot also keeps its last
 * loaded response, so that an edit or a deletion that is undone offline loses nothing. A change of owner ends that.
 */
export function useSpotCacheEviction(
  queryName: string,
  createQuery: (spot: Spot) => { queryKey: QueryKey },
): void {
  const { spots, ownerId } = useSnapshot(spotsState);
  const loadedKeysBySpotId = useRef(new Map<string, QueryKey>());

  useEffect(() => loadedKeysBySpotId.current.clear(), [ownerId]);

  useEffect(() => {
    const loadedKeys = loadedKeysBySpotId.current;
    const entries = spots.map((spot) => ({ id: spot.id, queryKey: createQuery(spot).queryKey }));
    void deleteCachedResponses(queryName, [
      ...entries.map(({ queryKey }) => queryKey),
      ...loadedKeys.values(),
    ]);
    return () => {
      for (const { id, queryKey } of entries) {
        if (queryClient.getQueryData(queryKey) !== undefined) loadedKeys.set(id, queryKey);
      }
    };
  }, [spots, ownerId, queryName, createQuery]);
}
