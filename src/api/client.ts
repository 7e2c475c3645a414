import { logFailure } from '@/storage/failure-log';
import { toApiError } from './api-error';
import { sendRequest, type TokenKind } from './http-client';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined;

interface CommonOptions {
  signal?: AbortSignal;
  tokenKind?: TokenKind;
}

type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never) & {
  body?: Operation extends { requestBody: infer Request } ? JsonContent<Request> : never;
} & CommonOptions;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type ApiResponse<M extends Method, Path extends PathWith<M>> = SuccessBody<paths[Path][M]>;

/** Calls a route of the OpenAPI file, with its parameters and response typed from it. Rejects with an `ApiError`. */
export async function requestApi<M extends Method, Path extends PathWith<M>>(
  method: M,
  route: Path,
  options?: RequestOptions<paths[Path][M]>,
): Promise<ApiResponse<M, Path>> {
  const {
    path,
    query,
    body,
    signal,
    tokenKind = 'current',
  }: { path?: unknown; query?: unknown; body?: unknown } & CommonOptions = options ?? {};
  try {
    const url = fillPathParameters(route, path ?? {});
    return await sendRequest({ method, url, params: query, data: body, signal }, tokenKind);
  } catch (error) {
    const apiError = toApiError(error);
    if (apiError.kind === 'failed') logFailure(`${method.toUpperCase()} ${route}`, error);
    throw apiError;
  }
}

function fillPathParameters(route: string, parameters: object): string {
  return Object.entries(parameters).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    route,
  );
}
