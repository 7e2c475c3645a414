import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { requestApi, type Schemas } from '@/api/client';
import { deleteCachedResponses, queryPersister } from '@/api/query-client';
import {
  getLogQueryKey,
  getSessionQueryKey,
  PUBLIC_SESSIONS_QUERY_KEY,
  SESSION_QUERY_NAME,
} from '@/sessions/session-cache';

export type PagedQuery<Page extends Schemas['SessionPage']> = UseInfiniteQueryResult<InfiniteData<Page>>;

type LogPage = Schemas['LogPage'];
type Cursor = string | undefined;

const FIRST_CURSOR: Cursor = undefined;

function getNextCursor({ nextCursor }: Schemas['SessionPage']): string | null {
  return nextCursor;
}

export function useLog(userId: string): PagedQuery<LogPage> {
  return useInfiniteQuery<LogPage, Error, InfiniteData<LogPage>, QueryKey, Cursor>({
    queryKey: getLogQueryKey(userId),
    async queryFn({ pageParam: cursor, signal }) {
      const page = await requestApi('get', '/sessions', { query: { cursor }, signal });
      // Only the newest summaries stay on the device, which has little room.
      const keptKeys = page.sessions.map(({ id }) => getSessionQueryKey(userId, id));
      if (!cursor) void deleteCachedResponses(SESSION_QUERY_NAME, keptKeys);
      return page;
    },
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
    // `persisterFn` is typed for a plain query, whose context has no page parameter.
    persister: (queryFn, context, query) =>
      queryPersister.persisterFn(
        () => queryFn({ ...context, pageParam: FIRST_CURSOR, direction: 'forward' }),
        context,
        query,
      ),
  });
}

export function usePublicSessions(): PagedQuery<Schemas['SessionPage']> {
  return useInfiniteQuery({
    queryKey: PUBLIC_SESSIONS_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      requestApi('get', '/public-sessions', { query: { cursor }, signal, tokenKind: 'none' }),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
  });
}
