import type { ReactElement } from 'react';
import type { OwnSession } from '@/sessions/session';
import { downloadTrack } from '@/sessions/session-actions';
import { getSessionNotes } from '@/sessions/session-notes';
import { formatSessionTitle } from '@/sessions/session-text';
import { getTimeZone } from '@/time/time-zones';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useRowLimit } from '@/ui/useRowLimit';
import { PublicSwitch } from './PublicSwitch';
import { SessionActions } from './SessionActions';
import { SessionNotes } from './SessionNotes';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';
import { decodeTrackShapes } from './TrackMap';
import { INITIAL_WAKE_ROW_COUNT } from './WakeMetRow';
import { WakeTickRow } from './WakeTickRow';

export function UploadedSummary({ session }: { session: OwnSession }): ReactElement {
  const { wakes, isArchiveExpired, completeness } = session;
  const mayMissWakes = isArchiveExpired || (completeness?.unheardIntervals.length ?? 0) > 0;
  const rowLimit = useRowLimit(INITIAL_WAKE_ROW_COUNT);
  return (
    <SummaryPage title={formatSessionTitle(session)} track={decodeTrackShapes(session)}>
      <SummaryHeader session={session} areWakesUnknown={wakes.length === 0 && mayMissWakes} />
      <SessionNotes notes={getSessionNotes(session, completeness)} />
      {wakes.length > 0 && (
        <Section footer="A ride is verified when you kept out of every keep-out zone each time you crossed the wake.">
          <ListGroup>
            {wakes.slice(0, rowLimit).map((wake) => (
              <WakeTickRow key={wake.id} sessionId={session.id} wake={wake} timeZone={getTimeZone(session)} />
            ))}
          </ListGroup>
        </Section>
      )}
      {isArchiveExpired && (
        <ListGroup>
          <ListRow
            icon="clock"
            title="Uploaded too late for wakes"
            subtitle="Waves are archived for 14 days, and this session arrived after that."
          />
        </ListGroup>
      )}
      {wakes.length === 0 && !mayMissWakes && (
        <ListGroup>
          <ListRow
            icon="wave"
            title="No wakes met"
            subtitle="No tracked ship’s wake crossed your recorded track."
          />
        </ListGroup>
      )}
      <PublicSwitch session={session} />
      <SessionActions session={session} loadTrack={() => downloadTrack(session)} />
    </SummaryPage>
  );
}
