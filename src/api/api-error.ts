import { isAxiosError } from 'axios';

const NOT_FOUND_STATUS = 404;
const MIN_SERVER_ERROR_STATUS = 500;

/** `unreachable` is no response or a timeout, `rejected` a 4xx and `failed` a 5xx. */
export type ApiErrorKind = 'unreachable' | 'rejected' | 'failed';

/** A failed API call. `message` is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly status: number | null = null,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }
}

interface ErrorBody {
  message?: string;
  fieldErrors?: Record<string, string>;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<ErrorBody | null>(error))
    return new ApiError('failed', 'Something went wrong. Try again.');
  if (!error.response) return new ApiError('unreachable', 'Can’t reach Wakefront. Check your connection.');
  const { status, data } = error.response;
  if (status >= MIN_SERVER_ERROR_STATUS) {
    return new ApiError('failed', 'Wakefront is having trouble. Try again in a moment.', status);
  }
  return new ApiError(
    'rejected',
    data?.message ?? 'Wakefront could not accept that.',
    status,
    data?.fieldErrors,
  );
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'unreachable';
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === NOT_FOUND_STATUS;
}

/** For `catch`, where a change to something that is already deleted has nothing left to do. */
export function ignoreNotFoundError(error: unknown): null {
  if (isNotFoundError(error)) return null;
  throw error;
}
