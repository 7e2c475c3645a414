import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { readClosestMapArea, writeMapArea } from '@/map/map-cache';
import type { BoundingBox } from '@/services/map';
import { SECOND_MS } from '@/time/durations';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
/** Waiting this long spares a fast connection from drawing a stored area just before the requested one. */
const STORED_AREA_DELAY_MS = SECOND_MS / 2;

/**
 * Loads one layer's data for `bounds`, which rarely changes. Until the server responds it gives
 * the previous area's data, and when the request is slow or fails, the closest area stored on the device.
 */
export function useMapData<Response, Data>(
  layer: string,
  bounds: BoundingBox,
  fetchResponse: (bbox: string) => Promise<Response>,
  toData: (response: Response) => Data,
): Data | null {
  const { data: result } = useQuery({
    queryKey: ['map-data', layer, bounds],
    async queryFn({ client, queryKey }) {
      const request = fetchResponse(bounds.join(',')).catch(() => null);
      const promptResponse = await Promise.race([request, delay(STORED_AREA_DELAY_MS)]);
      const stored = promptResponse ? null : await readClosestMapArea<Response>(layer, bounds);
      const fallback = { data: stored === null ? null : toData(stored), isFromServer: false };
      if (stored !== null) client.setQueryData(queryKey, fallback);

      const response = await request;
      if (response === null) return fallback;
      void writeMapArea(layer, bounds, response);
      return { data: toData(response), isFromServer: true };
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data?.isFromServer && RETRY_INTERVAL_MS,
  });
  return result?.data ?? null;
}
