import { chunk } from 'es-toolkit';
import { toApiPoint } from '../../src/sessions/session-responses.js';
import { type BatchUpload, MAX_BATCH_POINT_COUNT } from '../../src/sessions/sessions.schemas.js';
import type { BoatFix } from '../../src/sessions/track-statistics.js';

/** Splits a track into the request bodies that the app would send. */
export function createBatches(id: string, fixes: BoatFix[]): BatchUpload[] {
  const points = fixes.map(toApiPoint);
  return chunk(points, MAX_BATCH_POINT_COUNT).map((batch, batchIndex) => ({ id, batchIndex, points: batch }));
}
