import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { isNotFoundError } from '@/api/api-error';
import { requestApi, type Schemas } from '@/api/client';
import { formatSessionTitle } from '@/sessions/session-text';
import { getTimeZone } from '@/time/time-zones';
import { ListGroup } from '@/ui/ListGroup';
import { Section } from '@/ui/Section';
import { useRowLimit } from '@/ui/useRowLimit';
import { RideBadge } from './RideBadge';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';
import { SummaryPlaceholder } from './SummaryPlaceholder';
import { decodeTrackShapes } from './TrackMap';
import { INITIAL_WAKE_ROW_COUNT, WakeMetRow } from './WakeMetRow';

export function PublicSessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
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
  return <PublicSummary session={session} />;
}

function PublicSummary({ session }: { session: Schemas['PublicSession'] }): ReactElement {
  const rowLimit = useRowLimit(INITIAL_WAKE_ROW_COUNT);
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
    </SummaryPage>
  );
}
