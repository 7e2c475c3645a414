import type { QueryKey } from '@tanstack/react-query';
import { queryClient, queryPersister } from '@/api/query-client';
import type { OwnSession } from './session';

export const SESSION_QUERY_NAME = 'session';
export const PUBLIC_SESSIONS_QUERY_KEY = ['public-sessions'];
export const RIDER_COUNT_QUERY_NAME = 'rider-count';

export function getLogQueryKey(userId: string | null): QueryKey {
  return ['log', userId];
}

export function getSessionQueryKey(userId: string | null, sessionId: string): QueryKey {
  return [SESSION_QUERY_NAME, userId, sessionId];
}

/** Applies a change that the server has confirmed to the session in memory and on the device. */
export async function updateCachedSession(
  userId: string | null,
  sessionId: string,
  update: (session: OwnSession | undefined) => OwnSession | undefined,
): Promise<void> {
  const queryKey = getSessionQueryKey(userId, sessionId);
  // A fetch that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey });
  if (queryClient.setQueryData<OwnSession>(queryKey, update))
    await queryPersister.persistQueryByKey(queryKey, queryClient);
}

/** Refetches everything that a change to a session can alter. */
export async function refreshSessionLists(userId: string | null): Promise<void> {
  const queryKeys = [getLogQueryKey(userId), PUBLIC_SESSIONS_QUERY_KEY, [RIDER_COUNT_QUERY_NAME]];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
