import { focusManager, onlineManager } from '@tanstack/react-query';
import { proxy, subscribe, useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { ApiError, toApiError } from '@/api/api-error';
import { authState, getUserId } from '@/api/auth-state';
import { logFailure } from '@/storage/failure-log';
import { flushWrites } from '@/storage/storage-writer';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { isAvailableTo, removeUploads, setRejection, type Upload, uploadsState } from './upload-store';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** Signed out, request timeout and rate limit: the same upload can succeed later. */
const RETRYABLE_STATUSES = [401, 408, 429];
/** An exception can be a passing storage fault. One that repeats is a bug, which no retry fixes. */
const MAX_EXCEPTION_COUNT = 3;
const EXCEPTION_MESSAGE =
  'Something went wrong in the app. This is kept, so you can try again after an update.';

export interface UploadContext {
  id: string;
  ownerId: string | null;
  /** Aborts when the account changes. Pass it to every request, so that none goes out under another token. */
  signal: AbortSignal;
}

export interface UploadHandler {
  /** Uploads with the same ordering key are sent in order, and one that fails blocks the rest. */
  orderingKey: string;
  send: (payload: unknown, context: UploadContext) => Promise<unknown>;
}

export const handlersByKind = new Map<string, UploadHandler>();
const exceptionCountByUploadId = new Map<string, number>();

const senderState = proxy({ isSending: false, failureCount: 0 });
let activeRun: Promise<void> | null = null;
let isRunRequested = false;

export function useIsSendingUploads(): boolean {
  return useSnapshot(senderState).isSending;
}

/** Tries every waiting upload, one at a time. Resolves when each is sent, rejected or left for a retry. */
export function sendUploads(): Promise<void> {
  isRunRequested = true;
  activeRun ??= runWhileRequested();
  return activeRun;
}

/** Sends now, with backoff after a failure, and on sign-in, reconnection and return to the app. Returns the cleanup. */
export function startUploadRetries(): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribers = [
    subscribeKey(senderState, 'failureCount', (failureCount) => {
      clearTimeout(retryTimer);
      if (failureCount > 0) retryTimer = setTimeout(sendUploads, getRetryDelayMs(failureCount));
    }),
    subscribeKey(authState, 'session', () => void sendUploads()),
    onlineManager.subscribe((isOnline) => isOnline && sendUploads()),
    focusManager.subscribe((isFocused) => isFocused && sendUploads()),
  ];
  void sendUploads();
  return () => {
    clearTimeout(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

function getRetryDelayMs(failureCount: number): number {
  return Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
}

async function runWhileRequested(): Promise<void> {
  senderState.isSending = true;
  while (isRunRequested) {
    // Also lets the caller of `enqueueUpload` finish its own change before a handler reads the state.
    await flushWrites();
    isRunRequested = false;
    const hasFailure = await sendEachUpload();
    senderState.failureCount = hasFailure ? senderState.failureCount + 1 : 0;
  }
  senderState.isSending = false;
  activeRun = null;
}

/** Resolves to whether an upload failed and needs a retry. */
async function sendEachUpload(): Promise<boolean> {
  const blockedOrderingKeys = new Set<string>();
  let hasFailure = false;
  for (const { id } of [...uploadsState.uploads]) {
    const upload = uploadsState.uploads.find((candidate) => candidate.id === id);
    const handler = upload && handlersByKind.get(upload.kind);
    if (!upload || !handler || upload.rejection || !isAvailableTo(getUserId(), upload)) continue;
    if (blockedOrderingKeys.has(handler.orderingKey)) continue;

    const error = await sendUpload(upload, handler);
    if (!error) {
      removeUploads((candidate) => candidate.id === id);
    } else if (error.kind === 'unreachable') {
      return true;
    } else if (isFinalRejection(error)) {
      logFailure(`Upload ${upload.kind}`, `Rejected with status ${error.status}`);
      setRejection(id, error.message);
    } else {
      blockedOrderingKeys.add(handler.orderingKey);
      hasFailure = true;
    }
  }
  return hasFailure;
}

async function sendUpload(
  { id, kind, ownerId, payload }: Upload,
  handler: UploadHandler,
): Promise<ApiError | null> {
  const userId = getUserId();
  const controller = new AbortController();
  // The last argument makes valtio notify synchronously, before any request can read the new token.
  const unsubscribe = subscribe(authState, () => getUserId() !== userId && controller.abort(), true);
  try {
    await handler.send(payload, { id, ownerId, signal: controller.signal });
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error;
    logFailure(`Upload ${kind}`, error);
    const exceptionCount = (exceptionCountByUploadId.get(id) ?? 0) + 1;
    exceptionCountByUploadId.set(id, exceptionCount);
    return exceptionCount < MAX_EXCEPTION_COUNT
      ? toApiError(error)
      : new ApiError('rejected', EXCEPTION_MESSAGE);
  } finally {
    unsubscribe();
  }
}

function isFinalRejection({ kind, status }: ApiError): boolean {
  return kind === 'rejected' && !RETRYABLE_STATUSES.some((retryableStatus) => retryableStatus === status);
}
