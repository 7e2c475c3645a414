import type { ReactElement } from 'react';
import { usePublicSessions } from '@/sessions/hooks/useSessionLists';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { SessionCard } from './SessionCard';
import { SessionList } from './SessionList';
import { WakeCounts } from './WakeCounts';

export function PublicSessionList({ onShowOwn }: { onShowOwn: () => void }): ReactElement {
  const query = usePublicSessions();
  return (
    <SessionList
      query={query}
      sessions={query.data?.pages.flatMap((page) => page.sessions) ?? []}
      emptyState={
        <EmptyState
          icon="people"
          title="No public sessions yet"
          message="Turn on Public in one of your sessions to be the first."
          action={{ label: 'See my sessions', onPress: onShowOwn }}
        />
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
