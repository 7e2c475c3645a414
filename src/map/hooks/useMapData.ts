import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SECOND_MS } from '@/time/durations';
import { loadThroughMapCache } from '../map-cache';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Loads map data that changes only with a server release, from the device when offline. While a new `key` loads or
 * fails it keeps the last data, so that a pan never blanks the map.
 */
export function useMapData<Response, Data>(
  key: string,
  fetchResponse: () => Promise<Response>,
  toData: (response: Response) => Data,
): Data | undefined {
  const { data } = useQuery({
    queryKey: ['map-data', key],
    queryFn: async () => toData(await loadThroughMapCache(key, fetchResponse)),
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.data === undefined && RETRY_INTERVAL_MS,
  });
  const [lastData, setLastData] = useState(data);
  if (data !== undefined && data !== lastData) setLastData(data);
  return lastData;
}
