import { chunk } from 'es-toolkit';
import { ApiError, ignoreNotFoundError } from '@/api/api-error';
import { requestApi } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import { registerUploadKind } from '@/api/uploads/upload-queue';
import { readTrack } from './recording/track-storage';
import type { DeviceSession } from './session';
import { getSessionQueryKey, refreshSessionLists, updateCachedSession } from './session-cache';

/** The server's limit. */
const BATCH_POINT_COUNT = 1000;

/** The payload names the track and does not hold it, which keeps the queue's entry small. */
export const sessionUpload = registerUploadKind<DeviceSession>({
  name: 'session',
  async send({ id, chunkCount }, { ownerId, signal }) {
    const batches = chunk(await readTrack(id, chunkCount), BATCH_POINT_COUNT);
    if (batches.length === 0)
      throw new ApiError('rejected', 'The track of this session is no longer on this device.');

    let storedBatchIndexes: number[] = [];
    for (const [batchIndex, batch] of batches.entries()) {
      if (storedBatchIndexes.includes(batchIndex)) continue;
      const points = batch.map(({ timeMs, lat, lon, speedKn }) => ({
        t: new Date(timeMs).toISOString(),
        lat,
        lon,
        kn: speedKn,
      }));
      ({ storedBatchIndexes } = await requestApi('post', '/sessions', {
        body: { id, batchIndex, points },
        signal,
      }));
    }
    const body = { batchCount: batches.length };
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
