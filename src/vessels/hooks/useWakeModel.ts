import { useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import { DAY_MS, SECOND_MS } from '@/time/durations';
import type { WakeModel } from '@/vessels/wake-shape';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the figures of the server's wake model that the app draws with, or null until they have loaded once. */
export function useWakeModel(): WakeModel | null {
  const { data } = useQuery({
    queryKey: ['wake-model'],
    queryFn: ({ signal }) => requestApi('get', '/wake-model', { signal }),
    persister: queryPersister.persisterFn,
    staleTime: DAY_MS,
    refetchInterval: ({ state }) => !state.data && RETRY_INTERVAL_MS,
  });
  return data ?? null;
}
