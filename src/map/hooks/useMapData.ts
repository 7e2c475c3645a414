import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { readClosestMapArea, writeMapArea } from '@/map/map-cache';
import type { BoundingBox } from '@/services/map';
import { SECOND_MS } from '@/time/durations';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Loads one layer's data for `bounds`, which rarely changes. Until the server answers it gives
 * the previous area's data, and when the request fails, the closest area stored on the device.
 */
export function useMapData<Response, Data>(
  layer: string,
  bounds: BoundingBox,
  fetchResponse: (bbox: string) => Promise<Response>,
  toData: (response: Response) => Data,
): Data | null {
  const { data: result } = useQuery({
    queryKey: ['map-data', layer, bounds],
    async queryFn() {
      const response = await fetchResponse(bounds.join(',')).catch(() => null);
      if (response !== null) void writeMapArea(layer, bounds, response);
      const bestResponse = response ?? (await readClosestMapArea<Response>(layer, bounds));
      return { data: bestResponse === null ? null : toData(bestResponse), isFromServer: response !== null };
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data?.isFromServer && RETRY_INTERVAL_MS,
  });
  return result?.data ?? null;
}
