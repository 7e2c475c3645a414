import { type ReactElement, useEffect } from 'react';
import { useBlockedRiders } from '@/sessions/hooks/useBlockedRiders';
import { usePublicSessions } from '@/sessions/hooks/useSessionLists';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { BlockedRidersRow } from './BlockedRidersRow';
import { SessionCard } from './SessionCard';
import { SessionList } from './SessionList';
import { WakeCounts } from './WakeCounts';

export function PublicSessionList({ onShowOwn }: { onShowOwn: () => void }): ReactElement {
  const query = usePublicSessions();
  const blockedHandles = useBlockedRiders();
  const pages = (query.data?.pages ?? []).map((page) =>
    page.sessions.filter(({ handle }) => !blockedHandles.includes(handle)),
  );
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  // A page of only blocked riders does not lengthen the list, so the list would never request the next one.
  const shouldSkipPage = pages.at(-1)?.length === 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (shouldSkipPage) void fetchNextPage();
  }, [shouldSkipPage, fetchNextPage]);

  return (
    <SessionList
      query={query}
      sessions={pages.flat()}
      header={blockedHandles.length > 0 && <BlockedRidersRow handles={blockedHandles} />}
      emptyState={
        hasNextPage ? null : (
          <EmptyState
            icon="people"
            title={blockedHandles.length > 0 ? 'No other public sessions' : 'No public sessions yet'}
            message="Turn on Public in one of your sessions to share it here."
            action={{ label: 'See my sessions', onPress: onShowOwn }}
          />
        )
      }
      renderSession={(session) => (
        <SessionCard
          session={session}
          href={`/sessions/public/${session.id}`}
          status={
            <>
              <Text weight="semibold">{session.handle}</Text> · <WakeCounts session={session} />
            </>
          }
        />
      )}
    />
  );
}
