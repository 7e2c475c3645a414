import { useQuery } from '@tanstack/react-query';
import { requestApi } from '@/api/client';
import { queryPersister } from '@/api/query-client';

/** Returns the operator's credit line for the ship positions, or null when there is none or it has never loaded. */
export function useFeedCredit(): string | null {
  const { data } = useQuery({
    queryKey: ['vessel-feed'],
    queryFn: ({ signal }) => requestApi('get', '/vessels/feed', { signal }),
    persister: queryPersister.persisterFn,
  });
  return data?.credit ?? null;
}
