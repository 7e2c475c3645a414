import { array, boolean, type InferType, number, object, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';
import { DAY_MS } from '@/time/durations';

export const ABANDONED_RECORDING_RETENTION_MS = 30 * DAY_MS;

const recordingSchema = object({
  id: string().required(),
  ownerId: string().required(),
  startedAtMs: number().required(),
  chunkCount: number().integer().min(0).required(),
  /** Server time minus the time of the fixes, as last measured during the ride. */
  clockOffsetMs: number().integer(),
  /** The time of the fixes minus the device's time. Absent while they agree. */
  fixLeadMs: number().integer(),
  /** Whether the latest fixes are only in memory. Full storage can also prevent this field from being written. */
  hasFailedWrite: boolean(),
});

export type Recording = InferType<typeof recordingSchema>;

/** The recordings that have not ended, at most one per user. An ended one moves to the upload queue. */
export const recordingsState = createPersistedStore<{ recordings: Recording[] }>({
  key: 'recordings',
  version: 1,
  schema: object({ recordings: array(recordingSchema).required() }),
  initialState: { recordings: [] },
  hasBackup: true,
});

export function removeRecording(id: string): void {
  recordingsState.recordings = recordingsState.recordings.filter((recording) => recording.id !== id);
}

/** Removes the old recordings of users other than `userId`, whose accounts may no longer exist. */
export function removeAbandonedRecordings(userId: string | null, nowMs: number): void {
  for (const { id, ownerId, startedAtMs } of recordingsState.recordings) {
    if (ownerId !== userId && nowMs - startedAtMs > ABANDONED_RECORDING_RETENTION_MS) removeRecording(id);
  }
}

export function removeUserRecordings(userId: string): void {
  recordingsState.recordings = recordingsState.recordings.filter(({ ownerId }) => ownerId !== userId);
}
