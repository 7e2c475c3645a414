import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { isNotFoundError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { unblockRider, useBlockedRiders } from '@/sessions/hooks/useBlockedRiders';
import { formatSessionTitle } from '@/sessions/session-text';
import { getTimeZone } from '@/time/time-zones';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { useRowLimit } from '@/ui/useRowLimit';
import { ModerationActions } from './ModerationActions';
import { RideBadge } from './RideBadge';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';
import { SummaryPlaceholder } from './SummaryPlaceholder';
import { decodeTrackShapes } from './TrackMap';
import { INITIAL_WAKE_ROW_COUNT, WakeMetRow } from './WakeMetRow';

export function PublicSessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const blockedHandles = useBlockedRiders();
  const {
    data: session,
    error,
    refetch,
  } = useQuery({
    queryKey: ['public-session', id],
    queryFn: ({ signal }) =>
      requestApi('get', '/public-sessions/{id}', { path: { id }, signal, tokenKind: 'none' }),
  });
  if (!session || isNotFoundError(error))
    return <SummaryPlaceholder error={error} onRetry={() => void refetch()} />;
  if (blockedHandles.includes(session.handle)) return <BlockedSession handle={session.handle} />;
  return <PublicSummary session={session} />;
}

function BlockedSession({ handle }: { handle: string }): ReactElement {
  return (
    <SummaryPage>
      <EmptyState
        icon="block"
        title="Rider blocked"
        message={`You won’t see sessions by ${handle} on this device. They aren’t told.`}
        action={{ label: 'Unblock', onPress: () => unblockRider(handle) }}
      />
    </SummaryPage>
  );
}

function PublicSummary({ session }: { session: Schemas['PublicSession'] }): ReactElement {
  const rowLimit = useRowLimit(INITIAL_WAKE_ROW_COUNT);
  const isOwnSession = useAccount()?.handle === session.handle;
  return (
    <SummaryPage title={formatSessionTitle(session)} track={decodeTrackShapes(session)}>
      <SummaryHeader session={session} riderHandle={session.handle} />
      <Section footer="The start and end of a public session are left out of its map and numbers.">
        {session.wakes.length > 0 && (
          <ListGroup>
            {session.wakes.slice(0, rowLimit).map((wake) => (
              <WakeMetRow
                key={wake.id}
                wake={wake}
                timeZone={getTimeZone(session)}
                trailing={wake.verified && <RideBadge rodeIt verified />}
              />
            ))}
          </ListGroup>
        )}
      </Section>
      {!isOwnSession && <ModerationActions session={session} />}
    </SummaryPage>
  );
}
