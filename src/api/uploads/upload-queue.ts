import { randomUUID } from 'expo-crypto';
import { deepClone } from 'valtio/utils';
import { ApiError } from '@/api/api-error';
import { getUserId } from '@/api/auth-state';
import { flushWrites } from '@/storage/storage-writer';
import { handlersByKind, sendUploads, type UploadContext } from './upload-sender';
import {
  isAvailableTo,
  removeUploads,
  setRejection,
  type Upload,
  uploadsState,
  useUploads,
} from './upload-store';

export interface UploadKind<Payload> {
  name: string;
  /** Defaults to `name`. */
  orderingKey?: string;
  /** Can run more than once for one upload, so its requests must be idempotent. */
  send: (payload: Payload, context: UploadContext) => Promise<unknown>;
}

interface UploadOptions {
  /** Names it in Settings, such as "Rating for West Point". Without a label it is not listed. */
  label?: string;
  /** Replaces the same owner's earlier upload of this kind and key. */
  key?: string;
  /** The user under whose token it is sent, or null for whoever is signed in. Defaults to the current user. */
  ownerId?: string | null;
}

/** Call it at the top level of a module that `shell/upload-kinds.ts` imports. Uploads of an unregistered kind wait. */
export function registerUploadKind<Payload extends object>(kind: UploadKind<Payload>): UploadKind<Payload> {
  handlersByKind.set(kind.name, {
    orderingKey: kind.orderingKey ?? kind.name,
    // Only `enqueueUpload` stores payloads of this kind, and the server validates them.
    send: (payload, context) => kind.send(deepClone(payload) as Payload, context),
  });
  return kind;
}

/** Stores a JSON payload and starts sending it. Returns the upload's id. */
export function enqueueUpload<Payload extends object>(
  kind: UploadKind<Payload>,
  payload: Payload,
  { label, key, ownerId = getUserId() }: UploadOptions = {},
): string {
  const id = randomUUID();
  if (key)
    removeUploads((upload) => upload.kind === kind.name && upload.key === key && upload.ownerId === ownerId);
  uploadsState.uploads.push({
    id,
    kind: kind.name,
    ownerId,
    key: key ?? null,
    label: label ?? null,
    payload: deepClone(payload),
    createdAtMs: Date.now(),
    rejection: null,
  });
  void sendUploads();
  return id;
}

/**
 * Enqueues a form's upload and waits for the first attempt. Rejects, leaving nothing queued, if the server
 * rejects it or if it is neither sent nor on the device, so that the form keeps what was typed.
 */
export async function submitUpload<Payload extends object>(
  kind: UploadKind<Payload>,
  payload: Payload,
  options: UploadOptions,
): Promise<'sent' | 'waiting'> {
  const id = enqueueUpload(kind, payload, options);
  await sendUploads();
  const isStored = await flushWrites();
  const upload = uploadsState.uploads.find((candidate) => candidate.id === id);
  if (!upload) return 'sent';
  if (isStored && !upload.rejection) return 'waiting';
  discardUpload(id);
  throw new ApiError(
    'rejected',
    upload.rejection ?? 'Not saved: storage is full. Free up some space and try again.',
  );
}

/** Returns the current account's unsent uploads of a kind, rejected ones included, oldest first. */
export function getUploads<Payload>(kind: UploadKind<Payload>): Upload<Payload>[] {
  return filterByKind(uploadsState.uploads, kind).filter((upload) => isAvailableTo(getUserId(), upload));
}

export function useUploadsOfKind<Payload>(kind: UploadKind<Payload>): Upload<Payload>[] {
  return filterByKind(useUploads(), kind);
}

export function discardUpload(id: string): void {
  removeUploads((upload) => upload.id === id);
}

export function retryUpload(id: string): Promise<void> {
  setRejection(id, null);
  return sendUploads();
}

function filterByKind<Payload>(uploads: Upload[], kind: UploadKind<Payload>): Upload<Payload>[] {
  return uploads.filter((upload): upload is Upload<Payload> => upload.kind === kind.name);
}
