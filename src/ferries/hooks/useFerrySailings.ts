import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { requestApi, type Schemas } from '@/api/client';
import { SECOND_MS } from '@/time/durations';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useFerrySailings(
  mmsi: number,
  { isEnabled = true } = {},
): UseQueryResult<Schemas['FerrySailings']> {
  return useQuery({
    queryKey: ['ferry-sailings', mmsi],
    queryFn: ({ signal }) => requestApi('get', '/ferries/{mmsi}/sailings', { path: { mmsi }, signal }),
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
