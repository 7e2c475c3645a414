import { randomUUID } from 'expo-crypto';
import { proxy, useSnapshot } from 'valtio';
import { useAccount } from '@/account/hooks/useAccount';
import { getUserId } from '@/api/auth-state';
import type { PositionFix } from '@/services/location';
import { getFixClockOffsetMs } from '@/sessions/recording/fix-clock';
import { queueSession } from '@/sessions/recording/queue-session';
import { type Recording, recordingsState } from '@/sessions/recording/recording-store';
import { type TrackPoint, writeChunk } from '@/sessions/recording/track-storage';
import type { TruncationReason } from '@/sessions/session';
import { flushWrites } from '@/storage/storage-writer';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/time/durations';

export const MAX_RECORDING_DURATION_MS = 12 * HOUR_MS;
const CHUNK_POINT_COUNT = 120;
/** Just under a second, so that jitter in a 1 Hz receiver drops no fix. */
const MIN_FIX_INTERVAL_MS = 900;
const MAX_FIX_ERROR_M = 50;
/** A fix further than this outside the time of the recording is a cached position, or has a wrong date. */
const MAX_FIX_TIME_OFFSET_MS = 2 * MINUTE_MS;
/** Successive measurements differ by network latency, which is no reason to write the store. */
const MIN_CLOCK_OFFSET_CHANGE_MS = SECOND_MS;
// A fix's lead is its time minus the device's time at its receipt.
const MAX_LEAD_JITTER_MS = 500;
const MIN_LEAD_CHANGE_MS = 5 * SECOND_MS;
const MAX_LEAD_MS = 2 * HOUR_MS;

export type RecordingState =
  | { status: 'idle' }
  /** `interrupted` is a recording that the app was closed on. It can be resumed or ended. */
  | { status: 'recording' | 'interrupted'; startedAtMs: number; id: string; chunkCount: number };

/** `storage-full`: the latest fixes are only in memory. `time-limit`: the recording ended by itself. */
export type RecordingFault = 'storage-full' | 'time-limit';

interface ActivityState {
  runningId: string | null;
  /** Recordings on their way to the upload queue. */
  endingIds: readonly string[];
}

/** Not persisted, which is what marks a stored recording as interrupted after a restart. */
const activityState = proxy<ActivityState>({ runningId: null, endingIds: [] });
let openChunk: TrackPoint[] = [];
let lastFixTimeMs = -Infinity;
let previousFix: { timeMs: number; leadMs: number } | null = null;
let fault: RecordingFault | null = null;

export function useRecording(): RecordingState {
  const userId = useAccount()?.id ?? null;
  const activity = useSnapshot(activityState);
  const recording = findRecording(useSnapshot(recordingsState).recordings, activity, userId);
  if (!recording) return { status: 'idle' };
  const status = recording.id === activity.runningId ? 'recording' : 'interrupted';
  const { id, startedAtMs, chunkCount } = recording;
  return { status, startedAtMs, id, chunkCount };
}

/** Starts a recording, or resumes the interrupted one. Returns false when signed out. */
export function startRecording(): boolean {
  const ownerId = getUserId();
  if (!ownerId) return false;
  endExpiredRecording();
  let recording = getRecording();
  if (!recording) {
    recording = { id: randomUUID(), ownerId, startedAtMs: Date.now(), chunkCount: 0 };
    recordingsState.recordings.push(recording);
  }
  openChunk = [];
  lastFixTimeMs = -Infinity;
  previousFix = null;
  fault = null;
  activityState.runningId = recording.id;
  return true;
}

/** Stores a fix. Does nothing unless a recording is running. `serverClockOffsetMs` is server time minus device time. */
export function recordFix(fix: PositionFix, serverClockOffsetMs?: number): void {
  endExpiredRecording();
  const recording = getRecording();
  if (recording?.id !== activityState.runningId) return;
  updateFixLead(recording, fix);
  if (!isRecordable(fix, recording, serverClockOffsetMs ?? recording.fixLeadMs)) return;
  if (serverClockOffsetMs !== undefined) updateClockOffset(recording, fix, serverClockOffsetMs);
  if (openChunk.length === CHUNK_POINT_COUNT) openChunk = [];
  if (openChunk.length === 0) recording.chunkCount += 1;
  // Android reports an unknown speed and course as two zeros.
  openChunk.push(fix.speedKn === 0 && fix.courseDeg === 0 ? { ...fix, speedKn: null } : fix);
  lastFixTimeMs = fix.timeMs;
  writeChunk(recording.id, recording.chunkCount - 1, openChunk);
  void flushWrites().then((isWritten) => {
    if (activityState.runningId !== recording.id) return;
    fault = isWritten ? null : 'storage-full';
    recording.hasFailedWrite = !isWritten;
  });
}

/** Two successive fixes with one lead come from a live stream, unlike a cached position or one with a wrong date. */
function updateFixLead(recording: Recording, { timeMs }: PositionFix): void {
  const leadMs = timeMs - Date.now();
  const isSteady =
    previousFix !== null &&
    timeMs > previousFix.timeMs &&
    Math.abs(leadMs - previousFix.leadMs) <= MAX_LEAD_JITTER_MS;
  previousFix = { timeMs, leadMs };
  const hasChanged = Math.abs(leadMs - (recording.fixLeadMs ?? 0)) >= MIN_LEAD_CHANGE_MS;
  if (isSteady && hasChanged && Math.abs(leadMs) <= MAX_LEAD_MS) recording.fixLeadMs = Math.round(leadMs);
}

function updateClockOffset(recording: Recording, fix: PositionFix, serverClockOffsetMs: number): void {
  const clockOffsetMs = getFixClockOffsetMs(fix.timeMs - Date.now(), serverClockOffsetMs);
  if (Math.abs(clockOffsetMs - (recording.clockOffsetMs ?? Infinity)) >= MIN_CLOCK_OFFSET_CHANGE_MS)
    recording.clockOffsetMs = clockOffsetMs;
}

/** On-water mode reads this on each update, also while the phone is locked and nothing renders. */
export function getRecordingFault(): RecordingFault | null {
  return fault;
}

/** Stops taking fixes and leaves the recording to be resumed or ended. */
export function interruptRecording(): void {
  activityState.runningId = null;
  fault = null;
}

/** Ends the recording. Resolves to the session's id, or to null if there is no session to show. */
export async function endRecording(): Promise<string | null> {
  const recording = getRecording();
  const truncationReason = recording && getTruncationReason(recording);
  interruptRecording();
  if (!recording) return null;
  activityState.endingIds = [...activityState.endingIds, recording.id];
  try {
    return (await queueSession(recording, truncationReason)) ? recording.id : null;
  } finally {
    activityState.endingIds = activityState.endingIds.filter((id) => id !== recording.id);
  }
}

function isExpired({ startedAtMs }: Recording): boolean {
  return Date.now() - startedAtMs > MAX_RECORDING_DURATION_MS;
}

/** A running recording has its whole track in memory, also when storage is full. */
function getTruncationReason(recording: Recording): TruncationReason | undefined {
  if (recording.id === activityState.runningId) return isExpired(recording) ? 'time-limit' : undefined;
  return recording.hasFailedWrite ? 'storage-full' : 'interrupted';
}

function endExpiredRecording(): void {
  const recording = getRecording();
  if (!recording || !isExpired(recording)) return;
  const wasRunning = recording.id === activityState.runningId;
  void endRecording();
  if (wasRunning) fault = 'time-limit';
}

function getRecording(): Recording | undefined {
  return findRecording(recordingsState.recordings, activityState, getUserId());
}

/** A running recording continues if its user is signed out during the ride. */
function findRecording(
  recordings: readonly Recording[],
  { runningId, endingIds }: ActivityState,
  userId: string | null,
): Recording | undefined {
  return recordings.find(({ id, ownerId }) =>
    runningId ? id === runningId : ownerId === userId && !endingIds.includes(id),
  );
}

/** The time of the fix must be plausible by the device's clock, or by that clock plus `offsetMs`. */
function isRecordable({ timeMs, accuracyM }: PositionFix, { startedAtMs }: Recording, offsetMs = 0): boolean {
  return (
    (accuracyM === null || accuracyM <= MAX_FIX_ERROR_M) &&
    timeMs >= startedAtMs + Math.min(0, offsetMs) - MAX_FIX_TIME_OFFSET_MS &&
    timeMs <= Date.now() + Math.max(0, offsetMs) + MAX_FIX_TIME_OFFSET_MS &&
    Math.abs(timeMs - lastFixTimeMs) >= MIN_FIX_INTERVAL_MS
  );
}
