import { getUserId } from '@/api/auth-state';
import { enqueueUpload } from '@/api/uploads/upload-queue';
import { getOwnBoatMmsi } from '@/safety/own-boat';
import type { DeviceSession, TruncationReason } from '@/sessions/session';
import { formatSessionTitle } from '@/sessions/session-text';
import { sessionUpload } from '@/sessions/session-uploads';
import { measureTrack, removeBadFixes } from '@/sessions/track-statistics';
import { flushWrites } from '@/storage/storage-writer';
import { hideToast, showToast } from '@/ui/Toast';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { type Recording, removeRecording } from './recording-store';
import { readTrack, type TrackPoint } from './track-storage';

/** Moves a recording to the upload queue. Resolves to whether that made a session. */
export async function queueSession(
  recording: Recording,
  truncationReason?: TruncationReason,
): Promise<boolean> {
  const session = createDeviceSession(
    recording,
    removeBadFixes(await readTrack(recording.id, recording.chunkCount)),
  );
  // The queue assigns an upload to the current account, so the recording waits for its own user.
  if (recording.ownerId !== getUserId()) {
    showToast('Sign in again to save your session.');
    return false;
  }
  if (session) {
    // A toast about an earlier recording would appear on this one's summary.
    hideToast();
    enqueueUpload(
      sessionUpload,
      { ...session, truncationReason },
      {
        key: session.id,
        label: `Session: ${formatSessionTitle(session)}`,
      },
    );
    recordUsageEvent('session_recorded');
    // The upload reaches the device first, so that a kill in between leaves one of the two.
    await flushWrites();
  } else {
    showToast('Nothing to save: the recording had no GPS track.');
  }
  removeRecording(recording.id);
  return session !== null;
}

function createDeviceSession(
  { id, chunkCount, clockOffsetMs, fixLeadMs }: Recording,
  track: TrackPoint[],
): DeviceSession | null {
  const [first, last] = [track[0], track.at(-1)];
  if (!first || !last || first === last) return null;
  return {
    ...measureTrack(track),
    id,
    chunkCount,
    clockOffsetMs,
    fixLeadMs,
    ownBoatMmsi: getOwnBoatMmsi() ?? undefined,
    startedAt: new Date(first.timeMs).toISOString(),
    endedAt: new Date(last.timeMs).toISOString(),
    placeName: null,
    lat: first.lat,
    lon: first.lon,
  };
}
