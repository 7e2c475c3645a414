import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { subscribeToAccountDeletion } from '@/account/hooks/useAccount';
import { getUserId } from '@/api/auth-state';
import { uploadsState } from '@/api/uploads/upload-store';
import {
  recordingsState,
  removeAbandonedRecordings,
  removeUserRecordings,
} from '@/sessions/recording/recording-store';
import { deleteUnusedTracks } from '@/sessions/recording/track-storage';
import { sessionUpload } from '@/sessions/session-uploads';
import { removeUserBlocks } from './useBlockedRiders';

/** Looks at every user's recordings and uploads, since a signed-out user's tracks must stay. */
function isTrackInUse(sessionId: string): boolean {
  return (
    recordingsState.recordings.some(({ id }) => id === sessionId) ||
    uploadsState.uploads.some(({ kind, key }) => kind === sessionUpload.name && key === sessionId)
  );
}

/** Frees a track once it has uploaded, or was discarded or abandoned, or its account was deleted. */
export function useSessionEffects(): void {
  const recordingCount = useSnapshot(recordingsState).recordings.length;
  const uploadCount = useSnapshot(uploadsState).uploads.filter(
    ({ kind }) => kind === sessionUpload.name,
  ).length;
  useEffect(() => subscribeToAccountDeletion(removeUserRecordings), []);
  useEffect(() => subscribeToAccountDeletion(removeUserBlocks), []);

  useEffect(() => {
    removeAbandonedRecordings(getUserId(), Date.now());
    // What cannot be deleted now is found again at the next start.
    deleteUnusedTracks(isTrackInUse).catch(() => undefined);
  }, [recordingCount, uploadCount]);
}
