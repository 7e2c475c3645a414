import { useSnapshot } from 'valtio';
import { array, type InferType, mixed, number, object, string } from 'yup';
import { authState } from '@/api/auth-state';
import { createPersistedStore } from '@/storage/persisted-store';

const uploadSchema = object({
  id: string().required(),
  kind: string().required(),
  /** The user who made it, or null for the installation. */
  ownerId: string().nullable().defined(),
  key: string().nullable().defined(),
  label: string().nullable().defined(),
  payload: mixed().required(),
  createdAtMs: number().required(),
  /** The server's reason. A rejected upload is not retried until the user asks. */
  rejection: string().nullable().defined(),
});

export type Upload<Payload = unknown> = Omit<InferType<typeof uploadSchema>, 'payload'> & {
  payload: Payload;
};

/** Oldest first. */
export const uploadsState = createPersistedStore<{ uploads: Upload[] }>({
  key: 'uploads',
  version: 2,
  migrations: {
    1: ({ uploads }: { uploads: { refusal: string | null }[] }) => ({
      uploads: uploads.map(({ refusal, ...upload }) => ({ ...upload, rejection: refusal })),
    }),
  },
  schema: object({ uploads: array(uploadSchema).required() }),
  initialState: { uploads: [] },
  hasBackup: true,
});

/** Another user's uploads stay on the device, unseen and unsent, until that user signs in again. */
export function isAvailableTo(userId: string | null, upload: Upload): boolean {
  return upload.ownerId === null || upload.ownerId === userId;
}

export function useUploads(): Upload[] {
  const userId = useSnapshot(authState).session?.user.id ?? null;
  return useSnapshot(uploadsState).uploads.filter((upload) => isAvailableTo(userId, upload));
}

export type ListedUpload = Upload & { label: string };

/** Returns the uploads that Settings shows. Housekeeping such as a periodic sync has no label. */
export function useListedUploads(): ListedUpload[] {
  return useUploads().filter((upload): upload is ListedUpload => upload.label !== null);
}

export function removeUploads(predicate: (upload: Upload) => boolean): void {
  uploadsState.uploads = uploadsState.uploads.filter((upload) => !predicate(upload));
}

export function setRejection(id: string, rejection: string | null): void {
  const upload = uploadsState.uploads.find((candidate) => candidate.id === id);
  if (upload) upload.rejection = rejection;
}
