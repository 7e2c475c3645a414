import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { toApiError } from '@/api/api-error';
import { useServices } from '@/services/services';
import { createGpxFile } from '@/sessions/gpx';
import type { TrackPoint } from '@/sessions/recording/track-storage';
import type { SessionOverview, WakeMet } from '@/sessions/session';
import { deleteSession } from '@/sessions/session-actions';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { useTheme } from '@/ui/theme';
import { showToast } from '@/ui/Toast';

interface SessionActionsProps {
  session: SessionOverview & { wakes?: WakeMet[] };
  loadTrack: () => Promise<TrackPoint[]>;
}

export function SessionActions({ session, loadTrack }: SessionActionsProps): ReactElement {
  const theme = useTheme();
  const { dialogs, sharing } = useServices();
  const gpxExport = useMutation({
    mutationFn: async () => sharing.shareFile(createGpxFile(session, await loadTrack(), session.wakes ?? [])),
    onError: (error) => showToast(`Not exported. ${toApiError(error).message}`),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this session?',
      message: 'Its track and verified rides are removed for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveScreen('/log');
    deleteSession(session).then(
      (outcome) =>
        showToast(
          outcome === 'sent'
            ? 'Session deleted'
            : 'Deleted here. It’s removed everywhere once you’re back online.',
        ),
      (error) => showToast(toApiError(error).message),
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon="share"
        title="Export GPX"
        disabled={gpxExport.isPending}
        trailing={gpxExport.isPending ? <ActivityIndicator color={theme.accent} /> : null}
        onPress={() => gpxExport.mutate()}
      />
      <ListRow icon="delete" title="Delete session" isDestructive onPress={confirmDeletion} />
    </ListGroup>
  );
}
