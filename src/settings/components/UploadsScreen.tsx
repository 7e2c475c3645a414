import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { sendUploads, useIsSendingUploads } from '@/api/uploads/upload-sender';
import { useListedUploads } from '@/api/uploads/upload-store';
import { formatAge, MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { RejectedUploadCard } from './RejectedUploadCard';

export function UploadsScreen(): ReactElement {
  const uploads = useListedUploads();
  const isSending = useIsSendingUploads();
  const nowMs = useNow(MINUTE_MS);
  const [rejectedUploads, waitingUploads] = partition(uploads, (upload) => upload.rejection !== null);

  return (
    <Screen title="Uploads">
      {uploads.length === 0 && (
        <EmptyState
          icon="checkCircle"
          title="Everything is uploaded"
          message="What you save while offline waits here, then goes out by itself."
        />
      )}
      {rejectedUploads.length > 0 && (
        <Section title="Refused">
          {rejectedUploads.map((upload) => (
            <RejectedUploadCard key={upload.id} upload={upload} />
          ))}
        </Section>
      )}
      {waitingUploads.length > 0 && (
        <>
          <Section title="Waiting" footer="These go out by themselves as soon as Wakefront can be reached.">
            <ListGroup>
              {waitingUploads.map(({ id, label, createdAtMs }) => (
                <ListRow
                  key={id}
                  icon="clock"
                  title={label}
                  subtitle={nowMs - createdAtMs < MINUTE_MS ? 'Just now' : formatAge(nowMs - createdAtMs)}
                />
              ))}
            </ListGroup>
          </Section>
          <Button variant="secondary" label="Upload now" isLoading={isSending} onPress={sendUploads} />
        </>
      )}
    </Screen>
  );
}
