import { getUserId } from '@/api/auth-state';
import { requestApi } from '@/api/client';
import { discardUpload, enqueueUpload, getUploads, submitUpload } from '@/api/uploads/upload-queue';
import { formatVesselName } from '@/vessels/vessel-labels';
import type { TrackPoint } from './recording/track-storage';
import type { OwnSession, ReportReason, SessionOverview, WakeMet } from './session';
import { refreshSessionLists, updateCachedSession } from './session-cache';
import { formatSessionTitle } from './session-text';
import { deletionUpload, reportUpload, sessionUpload, tickUpload } from './session-uploads';

export function tickWake(sessionId: string, wake: WakeMet, rodeIt: boolean): void {
  const label = `Ride on the wake of ${formatVesselName(wake.vesselName, wake.vesselType)}`;
  enqueueUpload(tickUpload, { sessionId, wakeId: wake.id, rodeIt }, { key: wake.id, label });
}

/** Not queued, so that the switch never shows a session as private while others can still see it. */
export async function setSessionPublic(id: string, isPublic: boolean): Promise<void> {
  const userId = getUserId();
  const session = await requestApi('patch', '/sessions/{id}', { path: { id }, body: { public: isPublic } });
  await updateCachedSession(userId, id, () => session);
  void refreshSessionLists(userId);
}

/** Also asks the server for a session that has not finished uploading, since some of its batches may be there. */
export function deleteSession(session: SessionOverview): Promise<'sent' | 'waiting'> {
  for (const upload of getUploads(sessionUpload))
    if (upload.payload.id === session.id) discardUpload(upload.id);
  return submitUpload(
    deletionUpload,
    { sessionId: session.id },
    { label: `Deletion of ${formatSessionTitle(session)}` },
  );
}

export function reportSession(session: SessionOverview, reason: ReportReason): Promise<'sent' | 'waiting'> {
  const label = `Report of ${formatSessionTitle(session)}`;
  return submitUpload(reportUpload, { sessionId: session.id, reason }, { key: session.id, label });
}

export async function downloadTrack({ id, batchCount }: OwnSession): Promise<TrackPoint[]> {
  const track: TrackPoint[] = [];
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const { points } = await requestApi('get', '/sessions/{id}/batches/{batchIndex}', {
      path: { id, batchIndex },
    });
    track.push(...points.map(({ t, lat, lon, kn }) => ({ timeMs: Date.parse(t), lat, lon, speedKn: kn })));
  }
  return track;
}
