import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Schemas } from '@/api/client';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import { useRecording } from '@/sessions/hooks/useRecording';
import { useLog } from '@/sessions/hooks/useSessionLists';
import { applyPendingChanges } from '@/sessions/log-totals';
import { formatElapsedTime } from '@/sessions/session-text';
import { deletionUpload, sessionUpload } from '@/sessions/session-uploads';
import { EmptyState } from '@/ui/EmptyState';
import { StatGrid } from '@/ui/StatGrid';
import { Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { InterruptedRecordingCard } from './InterruptedRecordingCard';
import { SessionCard } from './SessionCard';
import { SessionList } from './SessionList';
import { WakeCounts } from './WakeCounts';

function LogTotals({ totals }: { totals: Schemas['SessionTotals'] }): ReactElement {
  const { formatDistance } = useUnitFormat();
  return (
    <StatGrid
      stats={{
        Sessions: { value: String(totals.sessionCount) },
        Time: formatElapsedTime(totals.durationS),
        Distance: formatDistance(totals.distanceM),
        'On wave': formatElapsedTime(totals.onWaveSec),
        Wakes: { value: String(totals.wakeCount) },
        Verified: { value: String(totals.verifiedCount) },
      }}
    />
  );
}

export function OwnSessionList({ userId }: { userId: string }): ReactElement {
  const query = useLog(userId);
  const isInterrupted = useRecording().status === 'interrupted';
  const deletedIds = useUploadsOfKind(deletionUpload).map(({ payload }) => payload.sessionId);
  const pages = query.data?.pages ?? [];
  const [deletedSessions, sessions] = partition(
    pages.flatMap((page) => page.sessions),
    ({ id }) => deletedIds.includes(id),
  );
  const uploads = useUploadsOfKind(sessionUpload)
    .filter(({ payload }) => !sessions.some(({ id }) => id === payload.id))
    .reverse();
  const waitingSessions = uploads.map(({ payload }) => payload);
  const totals = pages[0] && applyPendingChanges(pages[0].totals, waitingSessions, deletedSessions);

  return (
    <SessionList
      query={query}
      sessions={sessions}
      header={
        <>
          <InterruptedRecordingCard />
          {totals && totals.sessionCount > 0 && <LogTotals totals={totals} />}
          {uploads.map(({ payload, rejection }) => (
            <SessionCard
              key={payload.id}
              session={payload}
              href={`/sessions/${payload.id}`}
              status={<Text color="warning">{rejection ? 'Not uploaded' : 'Waiting to upload'}</Text>}
            />
          ))}
        </>
      }
      emptyState={
        uploads.length > 0 || isInterrupted ? null : (
          <EmptyState
            icon="wave"
            title="No sessions yet"
            message="Tap Record in on-water mode, and your track and the wakes you met land here."
            action={{ label: 'Open on-water mode', onPress: () => router.push('/on-water') }}
          />
        )
      }
      renderSession={(session) => (
        <SessionCard
          session={session}
          href={`/sessions/${session.id}`}
          status={
            <>
              <WakeCounts session={session} />
              {session.public && ' · Public'}
            </>
          }
        />
      )}
    />
  );
}
