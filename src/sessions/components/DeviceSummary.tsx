import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { retryUpload } from '@/api/uploads/upload-queue';
import { useIsSendingUploads } from '@/api/uploads/upload-sender';
import type { Upload } from '@/api/uploads/upload-store';
import { readTrack } from '@/sessions/recording/track-storage';
import type { DeviceSession } from '@/sessions/session';
import { removeBadFixes, splitAtGaps } from '@/sessions/track-statistics';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useTheme } from '@/ui/theme';
import { SessionActions } from './SessionActions';
import { SummaryHeader } from './SummaryHeader';
import { SummaryPage } from './SummaryPage';

/** What the device knows of a session that has not uploaded. */
export function DeviceSummary({ upload }: { upload: Upload<DeviceSession> }): ReactElement {
  const theme = useTheme();
  const isSending = useIsSendingUploads();
  const { payload: session, refusal } = upload;
  const { id, chunkCount } = session;
  const { data: lines = [] } = useQuery({
    queryKey: ['device-track', id, chunkCount],
    queryFn: async () => splitAtGaps(removeBadFixes(await readTrack(id, chunkCount))),
    staleTime: Infinity,
  });

  return (
    <SummaryPage track={{ lines }}>
      <SummaryHeader session={session} />
      <ListGroup>
        <ListRow
          icon={refusal ? 'warning' : 'upload'}
          title={refusal ? 'Not uploaded' : 'Wakes will follow'}
          subtitle={refusal ?? 'Saved on this device. The wakes you met appear once it uploads.'}
          trailing={
            isSending ? (
              <ActivityIndicator accessibilityLabel="Uploading" color={theme.accent} />
            ) : (
              <Button isCompact variant="secondary" label="Retry" onPress={() => retryUpload(upload.id)} />
            )
          }
        />
      </ListGroup>
      <SessionActions session={session} loadTrack={() => readTrack(id, chunkCount)} />
    </SummaryPage>
  );
}
