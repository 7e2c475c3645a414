import type { ReactElement } from 'react';
import type { OwnSession } from '@/sessions/session';
import { downloadTrack } from '@/sessions/session-actions';
import { formatSessionTitle } from '@/sessions/session-text';
import { getTimeZone } from '@/time/time-zones';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useRowLimit } from '@/ui/useRowLimit';
import { PublicSwitch } from './PublicSwitch';
import { SessionActions } from './SessionActions';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';
import { decodeTrackShapes } from './TrackMap';
import { INITIAL_WAKE_ROW_COUNT } from './WakeMetRow';
import { WakeTickRow } from './WakeTickRow';

export function UploadedSummary({ session }: { session: OwnSession }): ReactElement {
  const { wakes, isArchiveExpired } = session;
  const rowLimit = useRowLimit(INITIAL_WAKE_ROW_COUNT);
  return (
    <SummaryPage title={formatSessionTitle(session)} track={decodeTrackShapes(session)}>
      <SummaryHeader session={session} />
      <Section
        footer={
          wakes.length > 0
            ? 'A ride is verified when you kept out of every keep-out zone as you met the wake.'
            : undefined
        }
      >
        <ListGroup>
          {wakes.slice(0, rowLimit).map((wake) => (
            <WakeTickRow key={wake.id} sessionId={session.id} wake={wake} timeZone={getTimeZone(session)} />
          ))}
          {isArchiveExpired && (
            <ListRow
              icon="clock"
              title="Uploaded too late for wakes"
              subtitle="Waves are archived for 14 days, and this session arrived after that."
            />
          )}
          {wakes.length === 0 && !isArchiveExpired && (
            <ListRow
              icon="wave"
              title="No wakes met"
              subtitle="No tracked ship’s wake crossed your track this time."
            />
          )}
        </ListGroup>
      </Section>
      <PublicSwitch session={session} />
      <SessionActions session={session} loadTrack={() => downloadTrack(session)} />
    </SummaryPage>
  );
}
