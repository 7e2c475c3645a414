import { type ReactElement, useState } from 'react';
import type { Schemas } from '@/api/client';
import { blockRider } from '@/sessions/hooks/useBlockedRiders';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ReportSheet } from './ReportSheet';

/** Report and Block, for another rider's public session. */
export function ModerationActions({ session }: { session: Schemas['PublicSession'] }): ReactElement {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow icon="flag" title="Report session" onPress={() => setIsReporting(true)} />
        <ListRow
          icon="block"
          title="Block this rider"
          isDestructive
          onPress={() => blockRider(session.handle)}
        />
      </ListGroup>
      {isReporting && <ReportSheet session={session} onClose={() => setIsReporting(false)} />}
    </>
  );
}
