import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { requestApi } from '@/api/client';
import type { Coordinate } from '@/geometry/coordinates';
import type { Place } from '@/new-spot/draft-pin';
import { HOUR_MS } from '@/time/durations';

/** About 10 km: enough to rank by nearness, without telling the server where the user is looking. */
const NEARNESS_DECIMALS = 1;

/** Searches the gazetteer. The last results stay while the next load, and a superseded request is aborted. */
export function usePlaceSearch(text: string, near: Coordinate | undefined): UseQueryResult<Place[]> {
  const query = {
    query: text,
    lat: near && round(near.lat, NEARNESS_DECIMALS),
    lon: near && round(near.lon, NEARNESS_DECIMALS),
  };
  return useQuery({
    queryKey: ['places', query],
    queryFn: async ({ signal }) => (await requestApi('get', '/places', { query, signal })).places,
    enabled: text.length > 0,
    placeholderData: keepPreviousData,
    staleTime: HOUR_MS,
  });
}
