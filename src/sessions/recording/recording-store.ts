import { array, type InferType, number, object, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';

const recordingSchema = object({
  id: string().required(),
  ownerId: string().required(),
  startedAtMs: number().required(),
  chunkCount: number().integer().min(0).required(),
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
