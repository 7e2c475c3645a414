import type { ReactElement } from 'react';
import { retryUpload } from '@/api/uploads/upload-queue';
import { useIsSendingUploads } from '@/api/uploads/upload-sender';
import type { Upload } from '@/api/uploads/upload-store';
import { useDeviceTrack } from '@/sessions/hooks/useDeviceTrack';
import { readTrack } from '@/sessions/recording/track-storage';
import type { DeviceSession } from '@/sessions/session';
import { getSessionNotes } from '@/sessions/session-notes';
import { formatSessionTitle } from '@/sessions/session-text';
import { splitAtGaps } from '@/sessions/track-statistics';
import { useStorageStatus } from '@/storage/storage-writer';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SessionActions } from './SessionActions';
import { SessionNotes } from './SessionNotes';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';

/** What the device knows of a session that has not uploaded. */
export function DeviceSummary({ upload }: { upload: Upload<DeviceSession> }): ReactElement {
  const isSending = useIsSendingUploads();
  const { payload: session, rejection } = upload;
  const { id, chunkCount, truncationReason } = session;
  const lines = splitAtGaps(useDeviceTrack(id, chunkCount) ?? []);
  const { hasFailedWrite } = useStorageStatus();
  const waitingText = hasFailedWrite
    ? 'Storage is full, so keep the app open until this session uploads.'
    : 'Saved on this device. The wakes you met appear once it uploads.';

  return (
    <SummaryPage title={formatSessionTitle(session)} track={{ lines }}>
      <SummaryHeader session={session} />
      <SessionNotes notes={getSessionNotes(session, { truncationReason })} />
      <ListGroup>
        <ListRow
          icon={rejection ? 'warning' : 'upload'}
          title={rejection ? 'Not uploaded' : 'Wakes will follow'}
          subtitle={rejection ?? waitingText}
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
