import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { retryUpload } from '@/api/uploads/upload-queue';
import { useIsSendingUploads } from '@/api/uploads/upload-sender';
import type { Upload } from '@/api/uploads/upload-store';
import { readTrack } from '@/sessions/recording/track-storage';
import type { DeviceSession } from '@/sessions/session';
import { formatSessionTitle } from '@/sessions/session-text';
import { removeBadFixes, splitAtGaps } from '@/sessions/track-statistics';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SessionActions } from './SessionActions';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';

/** What the device knows of a session that has not uploaded. */
export function DeviceSummary({ upload }: { upload: Upload<DeviceSession> }): ReactElement {
  const isSending = useIsSendingUploads();
  const { payload: session, rejection } = upload;
  const { id, chunkCount } = session;
  const { data: lines = [] } = useQuery({
    queryKey: ['device-track', id, chunkCount],
    queryFn: async () => splitAtGaps(removeBadFixes(await readTrack(id, chunkCount))),
    staleTime: Infinity,
  });

  return (
    <SummaryPage title={formatSessionTitle(session)} track={{ lines }}>
      <SummaryHeader session={session} />
      <ListGroup>
        <ListRow
          icon={rejection ? 'warning' : 'upload'}
          title={rejection ? 'Not uploaded' : 'Wakes will follow'}
          subtitle={rejection ?? 'Saved on this device. The wakes you met appear once it uploads.'}
        />
        <Button
          variant="plain"
          label={rejection ? 'Try again' : 'Upload now'}
          isLoading={isSending}
          onPress={() => retryUpload(upload.id)}
        />
      </ListGroup>
      <SessionActions session={session} loadTrack={() => readTrack(id, chunkCount)} />
    </SummaryPage>
  );
}
