import { chunk } from 'es-toolkit';
import { ApiError, ignoreNotFoundError } from '@/api/api-error';
import { requestApi } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import { getServerClockOffsetMs } from '@/api/server-clock';
import { registerUploadKind } from '@/api/uploads/upload-queue';
import { getFixClockOffsetMs } from './recording/fix-clock';
import { readTrack, type TrackPoint } from './recording/track-storage';
import type { DeviceSession, ReportReason } from './session';
import { getSessionQueryKey, refreshSessionLists, updateCachedSession } from './session-cache';

/** The server's limit. */
const BATCH_POINT_COUNT = 1000;

/** Sends the batches that the server lacks. Resolves to server time minus device time. */
async function sendBatches(id: string, batches: TrackPoint[][], signal: AbortSignal): Promise<number> {
  let storedBatchIndexes: number[] = [];
  let serverClockOffsetMs = 0;
  for (const [batchIndex, batch] of batches.entries()) {
    if (storedBatchIndexes.includes(batchIndex)) continue;
    const points = batch.map(({ timeMs, lat, lon, speedKn }) => ({
      t: new Date(timeMs).toISOString(),
      lat,
      lon,
      kn: speedKn,
    }));
    const sentAtMs = Date.now();
    const receipt = await requestApi('post', '/sessions', { body: { id, batchIndex, points }, signal });
    storedBatchIndexes = receipt.storedBatchIndexes;
    serverClockOffsetMs = getServerClockOffsetMs(receipt.serverTime, sentAtMs, Date.now());
  }
  return serverClockOffsetMs;
}

/** The payload refers to the track and does not contain it, which keeps the queue's entry small. */
export const sessionUpload = registerUploadKind<DeviceSession>({
  name: 'session',
  async send(
    { id, chunkCount, endedAt, clockOffsetMs, fixLeadMs = 0, ownBoatMmsi, truncationReason },
    { ownerId, signal },
  ) {
    const track = await readTrack(id, chunkCount);
    if (track.length === 0)
      throw new ApiError('rejected', 'The track of this session is no longer on this device.');

    const batches = chunk(track, BATCH_POINT_COUNT);
    const currentClockOffsetMs = await sendBatches(id, batches, signal);
    // With storage full the last chunks are only in memory, so a restart before the upload loses them.
    const hasLastPoint = track.some(({ timeMs }) => timeMs >= Date.parse(endedAt));
    const body = {
      batchCount: batches.length,
      clockOffsetMs: clockOffsetMs ?? getFixClockOffsetMs(fixLeadMs, currentClockOffsetMs),
      ownBoatMmsi,
      truncationReason: hasLastPoint ? truncationReason : 'storage-full',
    };
    const session = await requestApi('post', '/sessions/{id}/end', { path: { id }, body, signal });
    await updateCachedSession(ownerId, id, () => session);
    await refreshSessionLists(ownerId);
  },
});

export const tickUpload = registerUploadKind<{ sessionId: string; wakeId: string; rodeIt: boolean }>({
  name: 'wake-tick',
  async send({ sessionId, wakeId, rodeIt }, { ownerId, signal }) {
    const request = requestApi('post', '/wakes/{id}/tick', {
      path: { id: wakeId },
      body: { rodeIt },
      signal,
    });
    const ticked = await request.catch(ignoreNotFoundError);
    if (!ticked) return;
    await updateCachedSession(
      ownerId,
      sessionId,
      (session) =>
        session && { ...session, wakes: session.wakes.map((wake) => (wake.id === wakeId ? ticked : wake)) },
    );
    void refreshSessionLists(ownerId);
  },
});

export const deletionUpload = registerUploadKind<{ sessionId: string }>({
  name: 'session-deletion',
  async send({ sessionId }, { ownerId, signal }) {
    await requestApi('delete', '/sessions/{id}', { path: { id: sessionId }, signal }).catch(
      ignoreNotFoundError,
    );
    await queryPersister.removeQueries({ queryKey: getSessionQueryKey(ownerId, sessionId) });
    await refreshSessionLists(ownerId);
  },
});

export const reportUpload = registerUploadKind<{ sessionId: string; reason: ReportReason }>({
  name: 'session-report',
  send: ({ sessionId, reason }, { signal }) =>
    requestApi('post', '/public-sessions/{id}/reports', {
      path: { id: sessionId },
      body: { reason },
      signal,
    }).catch(ignoreNotFoundError),
});
