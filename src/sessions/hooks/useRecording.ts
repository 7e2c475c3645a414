import { randomUUID } from 'expo-crypto';
import { proxy, useSnapshot } from 'valtio';
import { useAccount } from '@/account/hooks/useAccount';
import { getUserId } from '@/api/session';
import type { PositionFix } from '@/services/location';
import { MINUTE_MS } from '@/time/durations';
import { type Recording, recordingsState } from '../recording/recording-store';
import { type TrackPoint, writeChunk } from '../recording/track-storage';

const CHUNK_POINT_COUNT = 120;
/** Just under a second, so that jitter in a 1 Hz receiver drops no fix. */
const MIN_FIX_INTERVAL_MS = 900;
const MAX_FIX_ERROR_M = 50;
/** A fix further from the device's clock is a cached position or has a wrong date. */
const MAX_FIX_TIME_OFFSET_MS = 2 * MINUTE_MS;

export type RecordingState =
  | { status: 'idle' }
  /** `interrupted` is a recording that the app was closed on. It can be resumed or ended. */
  | { status: 'recording' | 'interrupted'; startedAtMs: number };

/** Not persisted, which is what marks a stored recording as interrupted after a restart. */
const activeState = proxy<{ recordingId: string | null }>({ recordingId: null });
let openChunk: TrackPoint[] = [];

export function useRecording(): RecordingState {
  const userId = useAccount()?.id ?? null;
  const { recordingId } = useSnapshot(activeState);
  const recording = findRecording(useSnapshot(recordingsState).recordings, recordingId, userId);
  if (!recording) return { status: 'idle' };
  return {
    status: recording.id === recordingId ? 'recording' : 'interrupted',
    startedAtMs: recording.startedAtMs,
  };
}

/** Starts a recording, or resumes the interrupted one. Returns false when signed out. */
export function startRecording(): boolean {
  const ownerId = getUserId();
  if (!ownerId) return false;
  let recording = getRecording();
  if (!recording) {
    recording = { id: randomUUID(), ownerId, startedAtMs: Date.now(), chunkCount: 0 };
    recordingsState.recordings.push(recording);
  }
  openChunk = [];
  activeState.recordingId = recording.id;
  return true;
}

/** Stores a fix. Does nothing unless a recording is running. */
export function recordFix(fix: PositionFix): void {
  const recording = getRecording();
  if (recording?.id !== activeState.recordingId || !isRecordable(fix)) return;
  if (openChunk.length === CHUNK_POINT_COUNT) openChunk = [];
  if (openChunk.length === 0) recording.chunkCount += 1;
  openChunk.push(fix);
  writeChunk(recording.id, recording.chunkCount - 1, openChunk);
}

/** Stops taking fixes and leaves the recording to be resumed or ended. */
export function interruptRecording(): void {
  activeState.recordingId = null;
}

/** Ends the recording. Resolves to the session's id, or to null if there is no session to show. */
export async function endRecording(): Promise<string | null> {
  const recording = getRecording();
  interruptRecording();
  return recording?.id ?? null;
}

function getRecording(): Recording | undefined {
  return findRecording(recordingsState.recordings, activeState.recordingId, getUserId());
}

/** A running recording continues if its user is signed out during the ride. */
function findRecording(
  recordings: readonly Recording[],
  activeId: string | null,
  userId: string | null,
): Recording | undefined {
  return recordings.find(({ id, ownerId }) => (activeId ? id === activeId : ownerId === userId));
}

function isRecordable({ timeMs, accuracyM }: PositionFix): boolean {
  const previous = openChunk.at(-1);
  return (
    (accuracyM === null || accuracyM <= MAX_FIX_ERROR_M) &&
    Math.abs(timeMs - Date.now()) <= MAX_FIX_TIME_OFFSET_MS &&
    (!previous || Math.abs(timeMs - previous.timeMs) >= MIN_FIX_INTERVAL_MS)
  );
}
